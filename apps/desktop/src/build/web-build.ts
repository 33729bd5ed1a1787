import { spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, globSync, readFileSync, rmSync, statSync } from 'node:fs';
import {
  mkdir,
  mkdtemp,
  readdir,
  rename,
  rm,
  stat,
  utimes,
} from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { attemptAsync } from '@group-music/protocol';

export const CHECKOUT = resolve(import.meta.dirname, '../../../..');

const SOURCES = [
  'pnpm-lock.yaml',
  'apps/mobile/*.{js,cjs,mjs,ts,json,css}',
  'apps/mobile/{src,assets,public,modules,plugins}/**',
  'packages/*/src/**',
];
const BUILD_NAME = /^web-[\da-f]{16}(?:-\w{6})?$/;
/** Another process may be making or loading a newer one. */
const PRUNE_AFTER_MS = 30 * 60_000;

export interface BuildOptions {
  readonly checkout: string;
  /** Holds one folder for each recent build. */
  readonly buildsFolder: string;
  exportTo(folder: string): Promise<void>;
}

function hashSources(checkout: string): string {
  const hash = createHash('sha256');
  for (const path of globSync(SOURCES, { cwd: checkout }).sort()) {
    const file = join(checkout, path);
    if (!statSync(file, { throwIfNoEntry: false })?.isFile()) continue;
    const bytes = readFileSync(file);
    hash.update(`${path}\0${bytes.length}\0`).update(bytes);
  }
  return hash.digest('hex').slice(0, 16);
}

async function pruneOldBuilds(buildsFolder: string) {
  for (const name of await readdir(buildsFolder)) {
    if (!BUILD_NAME.test(name)) continue;
    const folder = join(buildsFolder, name);
    const age = Date.now() - (await stat(folder)).mtimeMs;
    if (age > PRUNE_AFTER_MS) await rm(folder, { recursive: true });
  }
}

/** A build is named by its sources and renamed into place whole, so any number of processes may ask at once. */
export async function buildWhenStale(options: BuildOptions): Promise<string> {
  const { checkout, buildsFolder, exportTo } = options;
  const build = join(buildsFolder, `web-${hashSources(checkout)}`);
  const isBuilt = () => existsSync(join(build, 'index.html'));
  if (!isBuilt()) {
    await mkdir(buildsFolder, { recursive: true });
    const draft = await mkdtemp(`${build}-`);
    const built = await attemptAsync(async () => {
      await exportTo(draft);
      // Only a damaged folder is cleared. Clearing a missing one could catch another's build as it lands.
      if (existsSync(build) && !isBuilt()) rmSync(build, { recursive: true });
      await rename(draft, build);
    });
    await rm(draft, { recursive: true, force: true });
    if (!built.ok && !isBuilt()) throw built.error;
  }
  await utimes(build, new Date(), new Date());
  // Fails only when another process is pruning too.
  await attemptAsync(() => pruneOldBuilds(buildsFolder));
  return build;
}

async function exportWithExpo(folder: string) {
  console.error('Building the web app. The first time takes a minute or two.');
  const app = join(CHECKOUT, 'apps/mobile');
  const cli = join(app, 'node_modules/expo/bin/cli');
  const expo = spawn(
    process.execPath,
    [cli, 'export', '--platform', 'web', '--output-dir', folder],
    {
      cwd: app,
      stdio: ['ignore', 'pipe', 'pipe'],
      env: {
        ...process.env,
        // A test runner's `test` would give a different build from the same sources.
        NODE_ENV: 'production',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
    },
  );
  let log = '';
  for (const output of [expo.stdout, expo.stderr]) {
    output.setEncoding('utf8').on('data', (text) => {
      log += text;
    });
  }
  const [status] = await once(expo, 'close');
  if (status !== 0) throw new Error(`The web app did not build.\n\n${log}`);
}

/** The folder of this checkout's web build. */
export function findWebBuild(): Promise<string> {
  return buildWhenStale({
    checkout: CHECKOUT,
    buildsFolder: resolve(
      CHECKOUT,
      process.env.GROUP_MUSIC_BUILD_DIR || 'dist',
    ),
    exportTo: exportWithExpo,
  });
}
