import { attempt } from '@group-music/protocol';
import type { CacheFile, SessionCache } from '@group-music/session';
import {
  Directory,
  File,
  type FileHandle,
  FileMode,
  Paths,
} from 'expo-file-system';

const folder = () => new Directory(Paths.cache, 'session');

function createCacheFile(fileName: string): CacheFile {
  const file = new File(folder(), fileName);
  let handle: FileHandle | null = null;
  let isRemoved = false;

  function open(): FileHandle {
    if (isRemoved) throw new Error('The song was deleted.');
    if (!handle) {
      // iOS opens only a file that exists.
      file.create({ intermediates: true, overwrite: true });
      handle = file.open(FileMode.Append);
    }
    return handle;
  }

  return {
    append: async (bytes) => open().writeBytes(bytes),
    async finish() {
      open().close();
      return file.uri;
    },
    async remove() {
      isRemoved = true;
      attempt(() => handle?.close());
      attempt(() => file.delete());
    },
  };
}

export const sessionCache: SessionCache = {
  freeBytes: () => Paths.availableDiskSpace,
  create: createCacheFile,
  async clear() {
    attempt(() => folder().delete());
  },
};
