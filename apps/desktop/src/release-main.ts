// The `group-music` command as released, with the web app built beside it.
import { fileURLToPath } from 'node:url';
import { runCommand } from './command.ts';

await runCommand(async () => fileURLToPath(new URL('web', import.meta.url)));
