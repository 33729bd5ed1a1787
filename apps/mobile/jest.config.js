const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');

/** Native libraries that are replaced whole. Those with logic of their own run on `test/native/set-up.ts`. */
const DOUBLES = [
  'expo-audio',
  'expo-file-system',
  'expo-keep-awake',
  'expo-network',
];

/** Dependencies that ship only as ES modules, beyond those that the preset compiles. */
const ES_MODULES = [
  '@borewit',
  '@noble',
  '@shopify',
  '@tokenizer',
  'fast-check',
  'file-type',
  'media-typer',
  'music-metadata',
  'nanoid',
  'strtok3',
  'token-types',
  'uint8array-extras',
  'win-guid',
];

function project(preset) {
  const { watchPlugins, passWithNoTests, maxWorkers, ...config } = preset;
  const otherPlatform =
    preset.haste.defaultPlatform === 'ios' ? 'android' : 'ios';
  return {
    ...config,
    testMatch: ['<rootDir>/test/native/**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: [`\\.${otherPlatform}\\.test\\.`],
    resolver: '<rootDir>/test/native/resolver.js',
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/doubles/stylesheet.ts',
      ...Object.fromEntries(
        DOUBLES.map((name) => [
          `^${name}$`,
          `<rootDir>/test/doubles/${name}.ts`,
        ]),
      ),
      // The `react-native` export condition would give the browser's stub.
      '^ws$': require.resolve('ws'),
      ...config.moduleNameMapper,
    },
    transformIgnorePatterns: config.transformIgnorePatterns.map((pattern) =>
      pattern.replace('.pnpm|', `.pnpm|${ES_MODULES.join('|')}|`),
    ),
    transform: {
      ...config.transform,
      '\\.mjs$': config.transform['\\.[jt]sx?$'],
    },
    setupFilesAfterEnv: ['<rootDir>/test/native/set-up.ts'],
  };
}

module.exports = {
  projects: [project(getIOSPreset()), project(getAndroidPreset())],
  testTimeout: 300_000,
  maxWorkers: 2,
};
