// music-metadata loads each parser with `import()`, which Metro compiles and Jest refuses.
// Import this before the app, and the same real parsers are loaded with `require`.
import { realpathSync } from 'node:fs';
import { join } from 'node:path';

const LIB = realpathSync(
  join(
    __dirname,
    '../../../../packages/library/node_modules/music-metadata/lib',
  ),
);
const PARSERS = [
  ['aiff/AiffLoader', 'aiff/AiffParser', 'AIFFParser'],
  ['flac/FlacLoader', 'flac/FlacParser', 'FlacParser'],
  ['mp4/Mp4Loader', 'mp4/MP4Parser', 'MP4Parser'],
  ['mpeg/MpegLoader', 'mpeg/MpegParser', 'MpegParser'],
  ['ogg/OggLoader', 'ogg/OggParser', 'OggParser'],
  ['wav/WaveLoader', 'wav/WaveParser', 'WaveParser'],
];

for (const [loaderFile, parserFile, className] of PARSERS) {
  const path = join(LIB, `${loaderFile}.js`);
  jest.doMock(path, () => {
    const exported = jest.requireActual(path);
    for (const loader of Object.values(exported)) {
      loader.load = async () => require(join(LIB, parserFile))[className];
    }
    return exported;
  });
}
