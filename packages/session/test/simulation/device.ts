import { compose, shelve } from './music.ts';

/** What every simulated phone has: songs, a wall clock that can be set, and an app that can be frozen. */
export function createDevice(world, id) {
  const timers = world.clock.device();
  const hardware = world.clock.device();
  const device = {
    id,
    session: null,
    songs: Array.from({ length: world.chance.between(0, 7) }, () =>
      compose(world, id),
    ),
    isSharing: true,
    isAsleep: false,
    skewMs: 0,
    diskMs: 0,
    /** This device's ends of its connections. */
    sockets: [],
    timers,
    hardware,
    clock: { now: () => timers.now() + device.skewMs, after: timers.after },

    /** Work outside the app, which goes on when only timers are stopped. */
    busy: (ms) => ms && new Promise((resolve) => hardware.after(ms, resolve)),

    share: () =>
      device.session?.share(device.isSharing ? shelve(world, device) : null),

    sleep() {
      device.isAsleep = true;
      timers.timersStopped = true;
      hardware.timersStopped = true;
      for (const socket of device.sockets) socket.isHeld = true;
    },

    wake() {
      device.isAsleep = false;
      timers.timersStopped = false;
      hardware.timersStopped = false;
      device.sockets = device.sockets.filter(({ isClosed }) => !isClosed);
      for (const socket of device.sockets) {
        socket.isHeld = false;
        hardware.after(0, socket.pump);
      }
      device.session?.wake();
    },
  };
  return device;
}
