import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll } from 'vitest';

export const APP = join(import.meta.dirname, '../..');
export const fromApp = createRequire(join(APP, 'package.json'));

/** The folder of the last package, where each is a dependency of the one before. */
export function dependencyOf(...names) {
  return names.reduce(
    (folder, name) =>
      dirname(fromApp.resolve(`${name}/package.json`, { paths: [folder] })),
    APP,
  );
}

export async function run(file, args, cwd = APP) {
  // Vitest's NODE_ENV would make Babel compile for tests.
  const { NODE_ENV, ...inherited } = process.env;
  const env = {
    ...inherited,
    CI: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
  };
  const { stdout } = await promisify(execFile)(file, args, {
    cwd,
    env,
    maxBuffer: 2 ** 28,
  });
  return stdout;
}

/** Runs one of the `expo` package's commands: `cli` or `autolinking`. */
export function expo(command, args, cwd) {
  return run(
    process.execPath,
    [join(APP, 'node_modules/expo/bin', command), ...args],
    cwd,
  );
}

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'group-music-'));
  afterAll(() => rmSync(folder, { recursive: true }));
  return folder;
}
