import { type OpenFile, readPicture } from '@group-music/library';
import { attemptAsync, LIMITS } from '@group-music/protocol';
import type { Cover, CoverReader } from '@group-music/session';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const SIDE = 512;
/** The first fits nearly every cover; the others are for noise. */
const QUALITIES = [0.8, 0.5, 0.2];
const MAX_BASE64_LENGTH = (LIMITS.coverBytes / 3) * 4;

/** A platform's way with files. `remove` never throws. */
export interface CoverFiles {
  open(audioUri: string): Promise<OpenFile>;
  /** Gives the picture an address that the image library can load. */
  save(picture: Uint8Array): Promise<string>;
  remove(uri: string): void;
}

export function createCoverReader(files: CoverFiles): CoverReader {
  async function scaleDown(pictureUri: string): Promise<Cover | null> {
    const context = ImageManipulator.manipulate(pictureUri, {
      maxWidth: SIDE,
      maxHeight: SIDE,
    });
    const image = await context.renderAsync().finally(() => context.release());
    try {
      for (const compress of QUALITIES) {
        const { uri, base64 } = await image.saveAsync({
          format: SaveFormat.JPEG,
          compress,
          base64: true,
        });
        if (base64 && base64.length <= MAX_BASE64_LENGTH) {
          return { uri, jpegBase64: base64, release: () => files.remove(uri) };
        }
        files.remove(uri);
      }
      return null;
    } finally {
      image.release();
    }
  }

  async function read(audioUri: string): Promise<Cover | null> {
    const song = await files.open(audioUri);
    const picture = await readPicture(song);
    song.close();
    if (!picture) return null;
    const pictureUri = await files.save(picture);
    return scaleDown(pictureUri).finally(() => files.remove(pictureUri));
  }

  return async (audioUri) => {
    const cover = await attemptAsync(() => read(audioUri));
    return cover.ok ? cover.value : null;
  };
}
