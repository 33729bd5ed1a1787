// Usage: node scripts/launch.js FILE [ARGUMENT…]
// Runs one of the workspace's programs on its own Node, in the folder where npm was called.
import { spawn } from 'node:child_process';
import { join } from 'node:path';
import { checkout, installWhenStale, workspaceNode } from './workspace.js';

const [file, ...args] = process.argv.slice(2);
installWhenStale();

const program = spawn(workspaceNode, [join(checkout, file), ...args], {
  cwd: process.env.INIT_CWD,
  stdio: 'inherit',
});
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => program.kill(signal));
}
program.on('exit', (status) => process.exit(status ?? 1));

// npm passes a signal only to the shell between it and this script, and some shells just die.
const parent = process.ppid;
setInterval(() => process.ppid !== parent && program.kill(), 500);
