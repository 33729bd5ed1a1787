import { type LeftOut, scanSongs } from '@group-music/library';
import { attemptAsync, fail, ok, type Result } from '@group-music/protocol';
import { admit, type Import } from './admit';
import type { ImportStore, PickedFile, Song } from './sources';
import { isObject, isTags, storedTable } from './stored-table';

function isImport(value: unknown): value is Import {
  return (
    isObject(value) &&
    typeof value.fileName === 'string' &&
    isObject(value.entry) &&
    typeof value.entry.assetId === 'string' &&
    typeof (value.entry.folderKey ?? '') === 'string' &&
    isTags(value.entry)
  );
}

function byTitle({ entry: a }: Import, { entry: b }: Import): number {
  if (a.title === b.title) return a.assetId < b.assetId ? -1 : 1;
  return a.title.toLowerCase() < b.title.toLowerCase() ? -1 : 1;
}

/** The songs that the person added. Call one method at a time. */
export function createImports(store: ImportStore) {
  const index = storedTable({
    key: 'imported-songs',
    version: 1,
    isRow: isImport,
  });
  const imports = new Map<string, Import>();

  /** A copy that will not go now is swept at the next launch. */
  async function deleteCopy(fileName: string): Promise<void> {
    await attemptAsync(() => store.remove(fileName));
  }

  function songs(): Song[] {
    return [...imports.values()].sort(byTitle).map(({ entry, fileName }) => ({
      entry,
      open: () => store.open(fileName),
    }));
  }

  async function load(): Promise<Result<void>> {
    const listed = await attemptAsync(() => store.fileNames());
    if (!listed.ok)
      return fail(new Error('Your added songs could not be read.'));
    const { rows, error } = await index.read();
    const unclaimed = new Set(listed.value);
    for (const [assetId, row] of rows) {
      if (unclaimed.delete(row.fileName)) imports.set(assetId, row);
    }
    // A copy that seems unclaimed may belong to the record that could not be read.
    if (error) return fail(error);
    for (const fileName of unclaimed) await deleteCopy(fileName);
    return ok(undefined);
  }

  async function add(
    picked: readonly PickedFile[],
    room: number,
    onProgress: (done: number, total: number) => void,
  ): Promise<{ unreadable: readonly LeftOut[]; saved: Result<void> }> {
    const claimed = new Set<string>();
    const kept = new Map<PickedFile, { row: Import; lasts: boolean }>();

    async function read(file: PickedFile) {
      const admitted = await admit(file);
      if (!admitted.ok) return admitted;
      const row = admitted.value;
      if (claimed.has(row.fileName)) return ok(row.entry);
      claimed.add(row.fileName);
      // A song from an earlier pick is kept again, which mends a failed save.
      const lasts = await attemptAsync(() => file.keep(row.fileName));
      if (!lasts.ok) return fail('noRoom');
      kept.set(file, { row, lasts: lasts.value });
      return ok(row.entry);
    }

    const scan = await scanSongs(picked, { room, read, onProgress });
    const lasting = new Map<string, Import>();
    for (const { file } of scan.songs) {
      const song = kept.get(file);
      if (song) imports.set(song.row.entry.assetId, song.row);
      if (song?.lasts) lasting.set(song.row.entry.assetId, song.row);
    }
    return { unreadable: scan.unreadable, saved: await index.write(lasting) };
  }

  async function remove(assetIds: readonly string[]): Promise<Result<void>> {
    const rows = assetIds.flatMap((assetId) => imports.get(assetId) ?? []);
    const saved = await index.write(
      new Map(rows.map(({ entry }) => [entry.assetId, null])),
    );
    if (!saved.ok) return saved;
    for (const { entry, fileName } of rows) {
      imports.delete(entry.assetId);
      await deleteCopy(fileName);
    }
    return saved;
  }

  return { songs, load, add, remove };
}
