import { AUDIO_EXTENSIONS } from '@group-music/protocol';
import type { CacheFile, SessionCache } from '@group-music/session';
import { MEDIA_TYPES } from './player/media-types';

const files = new Set<CacheFile>();

function createCacheFile(fileName: string): CacheFile {
  const extension = AUDIO_EXTENSIONS.find((it) => fileName.endsWith(`.${it}`));
  /** Blobs, so that the bytes leave the JavaScript heap. Null once removed. */
  let parts: Blob[] | null = [];
  let uri: string | null = null;

  function heldParts(): Blob[] {
    if (!parts) throw new Error('The song was deleted.');
    return parts;
  }

  const file: CacheFile = {
    async append(bytes) {
      heldParts().push(new Blob([bytes.slice()]));
    },
    async finish() {
      const type = extension && MEDIA_TYPES[extension];
      uri = URL.createObjectURL(new Blob(heldParts(), { type }));
      return uri;
    },
    async remove() {
      parts = null;
      files.delete(file);
      if (uri) URL.revokeObjectURL(uri);
    },
  };
  files.add(file);
  return file;
}

export const sessionCache: SessionCache = {
  // A browser pages blobs to disk and does not say how much room is left, so only the session's own limit applies.
  freeBytes: () => Number.MAX_SAFE_INTEGER,
  create: createCacheFile,
  async clear() {
    await Promise.all([...files].map((file) => file.remove()));
  },
};
