import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { runInNewContext } from 'node:vm';
import { beforeAll, describe, expect, test } from 'vitest';
import { dependencyOf, expo, run, scratchFolder } from './project';

const HERMES_MAGIC = 'c61fbc03c103191f';
const HERMES_COMPILERS = {
  'darwin arm64': 'osx-bin/hermesc',
  'darwin x64': 'osx-bin/hermesc',
  'linux x64': 'linux64-bin/hermesc',
  'win32 x64': 'win64-bin/hermesc.exe',
};
/** Hermes ships no compiler for Linux on Arm. */
const compiler = HERMES_COMPILERS[`${process.platform} ${process.arch}`];
const output = scratchFolder();

// Exported as JavaScript and compiled below, so that one export can be both read and compiled.
beforeAll(() =>
  expo('cli', [
    'export',
    '-p',
    'ios',
    '-p',
    'android',
    '--no-bytecode',
    '--output-dir',
    output,
  ]),
);

/** The modules that a bundle defines. None of them is run. */
function modulesOf(bundle) {
  const modules = [];
  const definitions = bundle.slice(bundle.indexOf('\n__d('));
  runInNewContext(definitions, {
    __d: (factory, id, imports) =>
      modules.push({
        id,
        code: String(factory),
        imports: Object.values(imports ?? []),
      }),
    __r() {},
  });
  return modules;
}

const gettersOf = ({ code }) =>
  [...code.matchAll(/\bget (\w+)\(\)/g)].map(([, name]) => name);

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  function bundlePath() {
    const { fileMetadata } = JSON.parse(
      readFileSync(join(output, 'metadata.json'), 'utf8'),
    );
    return join(output, fileMetadata[platform].bundle);
  }
  const bundle = () => readFileSync(bundlePath(), 'utf8');

  test.runIf(compiler)('compiles to Hermes bytecode', async () => {
    const hermesc = join(
      dependencyOf('react-native', 'hermes-compiler'),
      'hermesc',
      compiler,
    );
    const bytecode = join(output, `${platform}.hbc`);
    await run(hermesc, [
      '-emit-binary',
      '-O',
      '-w',
      '-out',
      bytecode,
      bundlePath(),
    ]);
    expect(readFileSync(bytecode).toString('hex', 0, 8)).toBe(HERMES_MAGIC);
  });

  test("nothing reads from NativeWind's stand-in for react-native what it lacks", () => {
    const modules = modulesOf(bundle());
    const indexes = modules.filter((it) =>
      gettersOf(it).includes('KeyboardAvoidingView'),
    );
    const real = indexes.find((it) => gettersOf(it).includes('AssetRegistry'));
    const standIn = indexes.find((it) => it !== real);
    const lacking = gettersOf(real).filter(
      (name) => !gettersOf(standIn).includes(name),
    );
    const importers = modules.filter(({ imports }) =>
      imports.includes(standIn.id),
    );

    expect(lacking).toContain('NativeComponentRegistry');
    // With no importer, `className` would do nothing.
    expect(importers).not.toEqual([]);
    const isRead = (name) =>
      importers.some(({ code }) => new RegExp(`\\.${name}\\b`).test(code));
    expect(lacking.filter(isRead)).toEqual([]);
  });

  test("holds the phone's adapters and none of the browser's", () => {
    const has = (text) => bundle().includes(text);
    expect(
      ['TcpSockets', 'RNZeroconf', 'RNBackgroundActions'].filter(
        (it) => !has(it),
      ),
    ).toEqual([]);
    expect(['canPlayType', 'indexedDB'].filter(has)).toEqual([]);
    // Importing a module that the iOS build leaves out would throw at launch.
    expect(has('ExpoMediaLibrary')).toBe(platform === 'android');
  });
});
