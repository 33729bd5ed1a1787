import type { SessionCache } from '../ports/files.ts';

export interface MemoryCache extends SessionCache {
  /** A write past it fails, as on a full disk. */
  diskBytes: number;
  usedBytes(): number;
  fileCount(): number;
  has(uri: string): boolean;
  /** A finished file's content. */
  read(uri: string): Uint8Array | undefined;
}

export function createMemoryCache(): MemoryCache {
  const files = new Map<string, { chunks: Uint8Array[]; size: number }>();

  const cache: MemoryCache = {
    diskBytes: Number.POSITIVE_INFINITY,
    usedBytes: () =>
      [...files.values()].reduce((sum, { size }) => sum + size, 0),
    freeBytes: () => Math.max(0, cache.diskBytes - cache.usedBytes()),
    fileCount: () => files.size,
    has: (uri) => files.has(uri),
    clear: async () => files.clear(),

    read(uri) {
      const file = files.get(uri);
      if (!file) return undefined;
      const bytes = new Uint8Array(file.size);
      let offset = 0;
      for (const chunk of file.chunks) {
        bytes.set(chunk, offset);
        offset += chunk.length;
      }
      return bytes;
    },

    create(fileName) {
      const uri = `memory:///${fileName}`;
      return {
        async append(bytes) {
          if (bytes.length > cache.freeBytes())
            throw new Error('The disk is full.');
          const file = files.get(uri) ?? { chunks: [], size: 0 };
          file.chunks.push(bytes);
          file.size += bytes.length;
          files.set(uri, file);
        },
        finish: async () => uri,
        async remove() {
          files.delete(uri);
        },
      };
    },
  };
  return cache;
}
