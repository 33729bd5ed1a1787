import type { AudioExtension, AudioFile } from '@group-music/protocol';
import type { OwnLibrary } from '../shared/own-library.ts';
import { WHY } from '../shared/words.ts';
import type { Item } from './queue.ts';
import { CLOSED, type Source } from './source.ts';

export interface OwnSongsOptions {
  library(): OwnLibrary | null;
  supports(extension: AudioExtension): boolean;
  onChange(): void;
}

export type OwnSongs = ReturnType<typeof createOwnSongs>;

/** The host's own songs play in place. Opening one may mean an export, so only two are ever open. */
export function createOwnSongs({
  library,
  supports,
  onChange,
}: OwnSongsOptions) {
  /** Null while opening. */
  const open = new Map<Item, { file: AudioFile | null }>();
  const faults = new WeakMap<Item, string>();

  return {
    sourceOf(item: Item): Source {
      const file = open.get(item)?.file;
      if (file) return { kind: 'ready', uri: file.uri };
      const why =
        faults.get(item) ??
        (library()?.find(item.track.id) ? null : WHY.notShared);
      return why ? { kind: 'lost', why } : CLOSED;
    },

    async open(item: Item): Promise<void> {
      const from = library();
      if (!from || open.has(item)) return;
      const slot: { file: AudioFile | null } = { file: null };
      open.set(item, slot);
      const opened = await from.open(item.track.id);

      if (!opened.ok) faults.set(item, WHY[opened.error]);
      else if (!supports(opened.value.extension)) {
        faults.set(item, WHY.unsupported(opened.value.extension));
        opened.value.close();
      } else if (open.get(item) === slot) slot.file = opened.value;
      else opened.value.close();
      onChange();
    },

    keepOnly(items: readonly (Item | null)[]): void {
      for (const [item, { file }] of open) {
        if (items.includes(item)) continue;
        file?.close();
        open.delete(item);
      }
    },
  };
}
