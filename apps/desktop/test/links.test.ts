import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  borrowPort,
  createLinkedDirectory,
  decodePacket,
  encodePacket,
  LINK_PATHS,
  PACKET,
} from '@group-music/desktop-link';
import { LIMITS } from '@group-music/protocol';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import {
  closeOf,
  openTcp,
  pageLink,
  pageSocket,
  runDesktop,
} from './support.ts';

const soon = (read) => expect.poll(read, { timeout: 20_000 });
const echo = (socket) => {
  socket.onmessage = (frame) => socket.send(frame);
};

async function host(desktop, accept = echo) {
  const { value: listener } = await borrowPort(pageLink(desktop), accept);
  onTestFinished(listener.close);
  return { listener, port: listener.addresses()[0].port };
}

async function guestOf(port, options = {}) {
  const guest = new WebSocket(`ws://127.0.0.1:${port}`, options);
  await once(guest, 'open');
  return guest.on('error', () => {});
}

async function expectEcho(guest, bytes = randomBytes(8)) {
  guest.send(bytes);
  expect((await once(guest, 'message'))[0].equals(bytes)).toBe(true);
}

describe('the borrowed port', () => {
  test('carries several guests at once, with messages at the limit', async () => {
    const { listener, port } = await host(await runDesktop());
    expect(listener.addresses()).toEqual([{ host: '127.0.0.1', port }]);
    const guests = await Promise.all([1, 2, 3].map(() => guestOf(port)));
    for (let round = 0; round < 3; round++) {
      await Promise.all(
        guests.map((guest) =>
          expectEcho(guest, randomBytes(LIMITS.messageBytes)),
        ),
      );
    }
  });

  test('is another when the preferred one is busy', async () => {
    const busy = (await runDesktop()).port;
    const { port } = await host(await runDesktop({ sessionPort: busy }));
    expect(port).not.toBe(busy);
    await expectEcho(await guestOf(port));
  });

  test('closes with its desktop, and is borrowed again after a restart', async () => {
    const first = await runDesktop();
    const onclose = vi.fn();
    const { listener, port } = await host(first, (socket) =>
      echo(Object.assign(socket, { onclose })),
    );
    const changed = vi.fn();
    listener.subscribe(changed);
    const dropped = closeOf(await guestOf(port));
    await first.close();
    await dropped;
    await soon(() => [listener.addresses(), onclose.mock.calls.length]).toEqual(
      [[], 1],
    );

    await runDesktop({ port: first.port, sessionPort: port });
    await soon(listener.addresses).toEqual([{ host: '127.0.0.1', port }]);
    expect(changed).toHaveBeenCalledTimes(2);
    await expectEcho(await guestOf(port));
  });

  test('drops a guest that never reads, while another carries on', async () => {
    const sockets = [];
    const { port } = await host(await runDesktop(), (socket) => {
      echo(socket);
      sockets.push(socket);
    });
    (await guestOf(port)).pause();
    const reader = await guestOf(port);
    const [stalled] = sockets;
    stalled.onclose = vi.fn();
    for (
      let sent = 0;
      sent < 64 && !stalled.onclose.mock.calls.length;
      sent++
    ) {
      stalled.send(new Uint8Array(LIMITS.messageBytes));
      await expectEcho(reader);
    }
    expect(stalled.onclose).toHaveBeenCalledOnce();
  });

  test('hands the tab an idle connection, so that the host can drop it', async () => {
    const accept = vi.fn((socket) => socket.close());
    const { port } = await host(await runDesktop(), accept);
    await closeOf((await openTcp(port)).resume());
    expect(accept).toHaveBeenCalledOnce();
  });

  test('holds a sender back until the tab has read, and frees the port when the tab goes', async () => {
    const link = pageSocket(await runDesktop(), LINK_PATHS.port);
    const [{ port }] = JSON.parse((await once(link, 'message'))[0]).addresses;
    const unanswered = [];
    let received = 0;
    link.on('message', (data) => {
      const { kind, connection, bytes } = decodePacket(data);
      if (kind === PACKET.data) unanswered.push(connection);
      received += bytes.length;
    });
    const size = 8 * LIMITS.messageBytes;
    const sender = await openTcp(port);
    sender.write(Buffer.alloc(size));
    await soon(() => unanswered.length).toBe(16);
    while (received < size) {
      await sleep(5);
      expect(unanswered.length).toBeLessThanOrEqual(16);
      for (const connection of unanswered.splice(0))
        link.send(encodePacket(PACKET.done, connection));
    }
    link.terminate();
    await closeOf(sender.resume());
    await expect(openTcp(port)).rejects.toThrow('ECONNREFUSED');
  });

  test('refuses a guest from a named site', async () => {
    const { port } = await host(await runDesktop());
    await expect(
      guestOf(port, { origin: 'https://example.com' }),
    ).rejects.toThrow('403');
  });

  test('is not lent to a page that was opened as another device would', async () => {
    const desktop = await runDesktop();
    const { error } = await borrowPort(
      pageLink(desktop, `192.168.1.20:${desktop.port}`),
      echo,
    );
    expect(error.message).toContain(
      'can host only on the computer that runs Group Music',
    );
  });

  test('cannot be had from a desktop that has stopped, and says so', async () => {
    const desktop = await runDesktop();
    await desktop.close();
    expect((await borrowPort(pageLink(desktop), echo)).error.message).toContain(
      'is not running',
    );
  });
});

test.each(Object.values(LINK_PATHS))(
  '%s is closed to all but the own page',
  async (path) => {
    const desktop = await runDesktop();
    const own = `localhost:${desktop.port}`;
    const rebound = `example.com:${desktop.port}`;
    for (const [name, origin] of [
      [own, 'https://example.com'],
      [own, 'http://localhost:1'],
      [own, 'null'],
      [own, ''],
      [rebound, `http://${rebound}`],
    ]) {
      await expect(
        once(pageSocket(desktop, path, name, origin), 'open'),
      ).rejects.toThrow('403');
    }
  },
);

describe('the directory', () => {
  const listing = {
    sessionId: 'party',
    address: { host: '10.1.1.1', port: 8471 },
  };

  function watch(openLink) {
    const listener = vi.fn();
    onTestFinished(createLinkedDirectory(openLink).browse(listener));
    return () => listener.mock.lastCall?.[0];
  }

  test('gives another device the address by which it reached this computer', async () => {
    const desktop = await runDesktop();
    const directory = createLinkedDirectory(pageLink(desktop));
    onTestFinished(directory.stop);
    directory.publish(listing);
    await soon(watch(pageLink(desktop))).toEqual([listing]);
    await soon(watch(pageLink(desktop, 'laptop.local'))).toEqual([
      { sessionId: 'party', address: { host: '127.0.0.1', port: 8471 } },
    ]);
  });

  test('is filled again after the desktop restarts', async () => {
    const first = await runDesktop();
    const directory = createLinkedDirectory(pageLink(first));
    onTestFinished(directory.stop);
    directory.publish(listing);
    const listed = watch(pageLink(first));
    await soon(listed).toEqual([listing]);
    await first.close();
    await soon(listed).toEqual([]);
    await runDesktop({ port: first.port });
    await soon(listed).toEqual([listing]);
  });

  test.each([
    ['another device', 'laptop.local', JSON.stringify(listing)],
    [
      'a malformed id',
      undefined,
      JSON.stringify({ ...listing, sessionId: '../x' }),
    ],
    ['broken JSON', undefined, '{'],
  ])('takes no listing from %s', async (_name, name, message) => {
    const desktop = await runDesktop();
    const link = pageSocket(desktop, LINK_PATHS.directory, name);
    await once(link, 'open');
    link.send(message);
    await closeOf(link);
    await soon(watch(pageLink(desktop))).toEqual([]);
  });
});
