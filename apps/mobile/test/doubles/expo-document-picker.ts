// expo-document-picker: each pick is a new copy in the cache, under a name that says nothing.
import { disk } from './expo-file-system';

let copies = 0;

export const picker = {
  /** The `{ name, bytes }` that the person picks next. None cancels. */
  next: [],
  isOpen: false,
  reset: () => Object.assign(picker, { next: [], isOpen: false }),
};

export async function getDocumentAsync({ multiple, copyToCacheDirectory }) {
  if (picker.isOpen) throw new Error('Different document picking in progress');
  picker.isOpen = true;
  await Promise.resolve();
  picker.isOpen = false;
  const picked = picker.next.splice(0).slice(0, multiple ? undefined : 1);
  if (picked.length === 0) return { canceled: true, assets: null };

  const assets = picked.map(({ name, bytes }) => {
    const uri = `file:///app/cache/DocumentPicker/${copies++}`;
    if (copyToCacheDirectory !== false) disk.put(uri, bytes);
    return { uri, name, size: bytes.length, lastModified: Date.now() };
  });
  return { canceled: false, assets };
}
