const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');

/** Native libraries that are replaced whole. Those with logic of their own run on `test/native/set-up.ts`. */
const DOUBLES = [
  'expo-audio',
  'expo-file-system',
  'expo-keep-awake',
  'expo-network',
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
    // Many dependencies ship only ES modules, so all are compiled but the compiler's own.
    transformIgnorePatterns: [
      '/node_modules/(?:@babel|@react-native/babel-preset|react-native-reanimated/plugin|ws)/',
    ],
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
