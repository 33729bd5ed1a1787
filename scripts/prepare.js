// npm runs this before it packs, and when it installs from git. pnpm runs it at every install, for no use.
import { spawnSync } from 'node:child_process';
import { checkout, installWhenStale, workspaceNode } from './workspace.js';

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
  process.exit(status ?? 1);
}
