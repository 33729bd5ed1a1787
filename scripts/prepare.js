// npm runs this before it packs, and when it installs from git. pnpm runs it at every install, for no use.
import { spawnSync } from 'node:child_process';
import {
  existsSync,
  lstatSync,
  mkdirSync,
  realpathSync,
  unlinkSync,
} from 'node:fs';
import { join } from 'node:path';
import { checkout, installWhenStale, workspaceNode } from './workspace.js';

/**
 * During `npm install --global GIT_URL`, npm prepares a temporary clone with an install that is global too.
 * That swaps the package's new folder for a link to the clone, which npm then deletes. This swaps it back.
 */
function restoreGlobalFolder() {
  const { _PACOTE_NO_PREPARE_: isGitClone, npm_config_global_prefix: prefix } =
    process.env;
  if (!isGitClone || !prefix) return;
  const lib = process.platform === 'win32' ? '' : 'lib';
  const folder = join(prefix, lib, 'node_modules/group-music');
  const isLinkToClone =
    existsSync(folder) &&
    lstatSync(folder).isSymbolicLink() &&
    realpathSync(folder) === realpathSync(checkout);
  if (!isLinkToClone) return;
  unlinkSync(folder);
  mkdirSync(folder);
}

if (!process.env.npm_config_user_agent?.startsWith('pnpm/')) {
  installWhenStale();
  const { status } = spawnSync(
    workspaceNode,
    ['apps/desktop/src/build/release.ts'],
    {
      cwd: checkout,
      stdio: ['ignore', process.stderr, process.stderr],
    },
  );
  restoreGlobalFolder();
  process.exit(status ?? 1);
}
