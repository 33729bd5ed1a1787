import type { Downloads } from './downloads.ts';
import type { OwnSongs } from './own-songs.ts';
import type { Item } from './queue.ts';
import type { SongFiles } from './song-files.ts';
import { ARRIVING, type Source } from './source.ts';
import type { Streams } from './streams.ts';

export interface SourcesOptions {
  readonly hostId: string;
  readonly ownSongs: OwnSongs;
  readonly streams: Streams;
  readonly files: SongFiles;
  readonly downloads: Downloads;
}

export type Sources = ReturnType<typeof createSources>;

/** One face for the three places that a song comes from: the host, a guest and SoundCloud. */
export function createSources({
  hostId,
  ownSongs,
  streams,
  files,
  downloads,
}: SourcesOptions) {
  return {
    keepOnly: ownSongs.keepOnly,
    needsLink: (item: Item) =>
      item.track.source === 'soundcloud' && streams.needsLink(item),
    forgetLink: streams.forget,

    of(item: Item): Source {
      const ownerId = item.track.ownerDeviceId;
      if (ownerId === null) return streams.sourceOf(item);
      if (ownerId === hostId) return ownSongs.sourceOf(item);
      const uri = files.uriOf(item);
      if (uri) return { kind: 'ready', uri };
      const why = downloads.obstacleTo(item, ownerId);
      return why ? { kind: 'lost', why } : ARRIVING;
    },

    isPreparing(item: Item): boolean {
      const ownerId = item.track.ownerDeviceId;
      return ownerId !== null && ownerId !== hostId && !files.uriOf(item);
    },

    /** Safe to repeat. */
    open(item: Item): void {
      if (item.track.ownerDeviceId === null) void streams.open(item);
      else if (item.track.ownerDeviceId === hostId) void ownSongs.open(item);
    },
  };
}
