import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { deleteQuietly, fileIn, openPhoneFile } from './phone-file';
import type { ImportStore, PickedFile } from './sources';

// Only file names are stored: iOS moves the app's folder at each update.
const folder = () => new Directory(Paths.document, 'imported-songs');

function picked({ uri, name }: { uri: string; name: string }): PickedFile {
  return {
    key: uri,
    name,
    path: name,
    open: async () => openPhoneFile(uri),
    async keep(fileName) {
      const copy = fileIn(folder(), fileName);
      if (!copy.exists) await new File(uri).move(copy);
      return true;
    },
  };
}

/** The picker copies each file to the cache, and a song moves on from there: the right to read the original soon lapses. */
export const phoneStore: ImportStore = {
  kinds: ['files'],

  async pick() {
    const { assets } = await getDocumentAsync({
      type: ['audio/*', 'application/ogg'],
      multiple: true,
      copyToCacheDirectory: true,
    });
    return (assets ?? []).map(picked);
  },

  discard(files) {
    for (const { key } of files) deleteQuietly(new File(key));
  },

  fileNames: async () =>
    folder().exists
      ? folder()
          .list()
          .map(({ name }) => name)
      : [],

  // The name comes from the content, so it serves as the version.
  open: async (fileName) =>
    openPhoneFile(new File(folder(), fileName).uri, fileName),

  remove: async (fileName) => deleteQuietly(new File(folder(), fileName)),
};
