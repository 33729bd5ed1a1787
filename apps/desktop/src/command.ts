import { ok, type Result } from '@group-music/protocol';
import { readFlags, type ServeFlags, USAGE } from './flags.ts';
import { lanHosts } from './server/network.ts';
import { startDesktop } from './server/start-desktop.ts';
import { stopSignal } from './stop-signal.ts';

type FindWebRoot = () => Promise<string>;

async function serve(
  flags: ServeFlags,
  findWebRoot: FindWebRoot,
): Promise<Result<void, string>> {
  const started = await startDesktop({
    ...flags,
    env: process.env,
    findWebRoot,
  });
  if (!started.ok) return started;
  const { url, port, close } = started.value;
  const stopped = stopSignal();
  console.log(`Group Music is at ${url}`);
  if (flags.lan) {
    for (const host of lanHosts()) {
      console.log(`Other devices can open http://${host}:${port}`);
    }
  } else {
    console.log('Only this computer can reach it. Add --lan to let others in.');
  }
  await stopped;
  return ok(await close());
}

/** Runs `group-music` with this process's arguments. Exits with 2 for bad flags, and 1 for any other failure. */
export async function runCommand(findWebRoot: FindWebRoot): Promise<void> {
  const flags = readFlags(process.argv.slice(2));
  if (!flags.ok) {
    console.error(`${flags.error.message}\n\n${USAGE}`);
    process.exitCode = 2;
  } else if (flags.value.command === 'help') {
    console.log(USAGE);
  } else {
    const outcome = await (flags.value.command === 'serve'
      ? serve(flags.value, findWebRoot)
      : (await import('./guest/run-guest.ts')).runGuest(flags.value));
    if (outcome.ok) return;
    console.error(outcome.error);
    process.exitCode = 1;
  }
}
