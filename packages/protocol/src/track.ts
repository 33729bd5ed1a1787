/** What everyone may know about a song. It holds no path. */
export interface Track {
  /** `ownerDeviceId:assetId`, or `sc:urn` for SoundCloud. */
  readonly id: string;
  readonly source: 'local' | 'soundcloud';
  readonly ownerDeviceId: string | null;
  readonly title: string;
  readonly artist: string;
  /** Empty when the song is on no album. */
  readonly album: string;
  /** 0 when unknown. */
  readonly durationMs: number;
  readonly artworkUri: string | null;
  readonly streamable: boolean;
  readonly albumArtist?: string | undefined;
  readonly discNumber?: number | undefined;
  readonly trackNumber?: number | undefined;
  /** A hash of the song's folder. Files picked one by one have none. */
  readonly folderKey?: string | undefined;
  /** The SoundCloud page to link back to. */
  readonly permalinkUrl?: string | undefined;
}

/** A song of one's own, before it has an owner. Text has been through `cleanText`. */
export interface LibraryEntry
  extends Pick<
    Track,
    | 'title'
    | 'artist'
    | 'album'
    | 'durationMs'
    | 'albumArtist'
    | 'discNumber'
    | 'trackNumber'
    | 'folderKey'
  > {
  /** Fits `idSchema`, is the same at each launch, and reveals no path. Short ids keep `state` small. */
  readonly assetId: string;
}

export function localTrack(ownerDeviceId: string, entry: LibraryEntry): Track {
  return {
    id: `${ownerDeviceId}:${entry.assetId}`,
    source: 'local',
    ownerDeviceId,
    title: entry.title,
    artist: entry.artist,
    album: entry.album,
    durationMs: entry.durationMs,
    artworkUri: null,
    streamable: true,
    albumArtist: entry.albumArtist,
    discNumber: entry.discNumber,
    trackNumber: entry.trackNumber,
    folderKey: entry.folderKey,
  };
}

/** Splits a track id into its owner (`sc` for SoundCloud) and the asset id or URN. */
export function splitTrackId(trackId: string): { owner: string; key: string } {
  const colon = trackId.indexOf(':');
  return { owner: trackId.slice(0, colon), key: trackId.slice(colon + 1) };
}
