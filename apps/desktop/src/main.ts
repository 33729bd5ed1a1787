// The `group-music` command in a checkout, where the web app is built on demand.
import { findWebBuild } from './build/web-build.ts';
import { runCommand } from './command.ts';

await runCommand(findWebBuild);
