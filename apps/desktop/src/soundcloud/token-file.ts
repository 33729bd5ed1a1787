import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { homedir } from 'node:os';
import { dirname, isAbsolute, join } from 'node:path';
import type { TokenStore } from '@group-music/soundcloud';

function stateFolder(env: NodeJS.ProcessEnv): string {
  const named = env.XDG_STATE_HOME || env.LOCALAPPDATA;
  if (named && isAbsolute(named)) return named;
  return join(homedir(), '.local', 'state');
}

/** A file in the user's state folder that only they can read. */
export function tokenFile(env: NodeJS.ProcessEnv, name: string): TokenStore {
  const path = join(stateFolder(env), 'group-music', name);
  return {
    read: () => readFile(path, 'utf8'),
    async write(text) {
      await mkdir(dirname(path), { recursive: true, mode: 0o700 });
      // Renamed into place, so that a crash or a second process never meets half a file.
      const draft = `${path}.${process.pid}`;
      await writeFile(draft, text, { mode: 0o600 });
      await rename(draft, path);
    },
  };
}
