// These scripts run before anything is installed, so they keep to plain Node 20.
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const checkout = fileURLToPath(new URL('..', import.meta.url));

const isWindows = process.platform === 'win32';

/** Expo needs a newer Node than a computer may have, so the workspace installs its own. */
export const workspaceNode = join(
  checkout,
  'node_modules/node/bin',
  isWindows ? 'node.exe' : 'node',
);

/** Runs the pinned pnpm in the checkout, and ends this process if it fails. */
export function pnpm(args, stdio = 'inherit') {
  const { status, error } = spawnSync(
    'npx',
    ['--yes', 'pnpm@12.31.0', ...args],
    { cwd: checkout, stdio, shell: isWindows },
  );
  if (error) console.error(`npx could not be started: ${error.message}`);
  if (status !== 0) process.exit(status ?? 1);
}

export function installWhenStale() {
  const installedLock = join(checkout, 'node_modules/.pnpm/lock.yaml');
  const isCurrent =
    existsSync(workspaceNode) &&
    existsSync(installedLock) &&
    readFileSync(installedLock).equals(
      readFileSync(join(checkout, 'pnpm-lock.yaml')),
    );
  if (isCurrent) return;
  console.error('Installing dependencies.');
  // Standard output belongs to the command that follows.
  pnpm(['install'], ['ignore', process.stderr, process.stderr]);
}
