// expo-image-manipulator, which here only renames: a JPEG's size follows from its quality.
import { disk } from './expo-file-system';

export const SaveFormat = { JPEG: 'jpeg' };

let saved = 0;

export const images = {
  bytesAtFullQuality: 40_000,
  /** Native bitmaps that have not been released. */
  held: 0,
  reset: () => Object.assign(images, { bytesAtFullQuality: 40_000, held: 0 }),
};

function held(methods) {
  images.held += 1;
  return { ...methods, release: () => void images.held-- };
}

async function saveAsync({ compress, base64 }) {
  const jpeg = Buffer.alloc(images.bytesAtFullQuality * compress, 0xff);
  const uri = `file:///app/cache/ImageManipulator/${saved++}.jpg`;
  disk.put(uri, jpeg);
  return { uri, base64: base64 ? jpeg.toString('base64') : undefined };
}

export const ImageManipulator = {
  manipulate: (uri) =>
    held({
      async renderAsync() {
        const isImage = [0xff, 0x89].includes(disk.get(uri)?.[0]);
        if (!isImage) throw new Error('Could not load the image');
        return held({ saveAsync });
      },
    }),
};
