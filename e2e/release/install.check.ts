// Installs the last commit as a newcomer would, on the computer's own Node, and plays a party with it.
import { execFileSync } from 'node:child_process';
import { cpSync, readdirSync } from 'node:fs';
import { delimiter, join, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { expect, test } from 'vitest';
import { runProgram } from '../../apps/desktop/test/run-program.ts';
import { folderWith } from '../../apps/desktop/test/support.ts';
import {
  host,
  listenIn,
  nowPlaying,
  openParticipants,
  sees,
  songFile,
  soundsOf,
} from '../support/party.ts';

const CHECKOUT = resolve(import.meta.dirname, '../..');

/** Without the workspace's Node, and without what npm, pnpm and the test runner have set. */
const env = {
  ...Object.fromEntries(
    Object.entries(process.env).filter(
      ([name]) =>
        !/^(npm_(?!config_registry)|pnpm_|vitest|NODE_(ENV|PATH)|INIT_CWD)/i.test(
          name,
        ),
    ),
  ),
  PATH: process.env.PATH.split(delimiter)
    .filter((folder) => !folder.includes('node_modules'))
    .join(delimiter),
};
const run = (cwd, command, ...args) =>
  execFileSync(command, args, { cwd, env, stdio: 'inherit' });

const PACKAGES = {
  'npm pack'(folder) {
    run(folder, 'git', 'clone', '--quiet', CHECKOUT, 'clone');
    run(join(folder, 'clone'), 'npm', 'pack', '--pack-destination', folder);
    return join(
      folder,
      readdirSync(folder).find((name) => name.endsWith('.tgz')),
    );
  },
  'a git URL': () => `git+${pathToFileURL(CHECKOUT)}`,
};

test.for([
  ['npm pack', '--global'],
  ['a git URL', '--global'],
  ['a git URL', '--no-save'],
])(
  'installed from %s with %s, group-music hosts a party and joins it',
  async ([source, scope]) => {
    const folder = folderWith();
    run(folder, 'node', '--version');
    run(
      folder,
      'npm',
      'install',
      scope,
      '--prefix',
      join(folder, 'home'),
      PACKAGES[source](folder),
    );
    const command = join(
      folder,
      'home',
      scope === '--global' ? 'bin' : 'node_modules/.bin',
      'group-music',
    );

    const desktop = runProgram(
      command,
      ['--port', '0', '--session-port', '0'],
      { cwd: folder, env },
    );
    await desktop.prints(/http:\S+\n/);
    const ada = await host(/http:\S+/.exec(desktop.output())[0], {
      name: 'Ada',
      prepare: listenIn,
    });
    const sheet = await openParticipants(ada);
    const address = await sheet.getByText(/^127\.0\.0\.1:\d+$/).textContent();

    cpSync(songFile('Long Haul'), join(folder, 'music/song.mp3'));
    const guest = runProgram(
      command,
      ['guest', '--name', 'Bo', '--music', 'music', '--join', address],
      { cwd: folder, env },
    );
    await sees(sheet, '1 song');
    guest.type('list\nadd 1');
    await sees(nowPlaying(ada), 'Long Haul');
    await expect
      .poll(async () => (await soundsOf(ada))[0]?.seconds)
      .toBeGreaterThan(1);
    guest.type('leave');
    expect(await guest.status).toBe(0);
  },
);
