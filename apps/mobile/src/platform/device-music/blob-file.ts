import type { OpenFile } from '@group-music/library';

export function openBlob(blob: Blob, version = ''): OpenFile {
  let uri: string | undefined;
  return {
    // A scan never asks, and so makes no address for each of thousands of files.
    get uri() {
      uri ??= URL.createObjectURL(blob);
      return uri;
    },
    size: blob.size,
    version,
    read: async (offset, length) =>
      new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
    close() {
      if (uri) URL.revokeObjectURL(uri);
    },
  };
}

export async function fetchBlob(uri: string): Promise<Blob> {
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`${uri} answered ${response.status}.`);
  return response.blob();
}
