import { once } from 'node:events';
import { createServer } from 'node:http';
import { borrowPort } from '@group-music/desktop-link';
import { LIMITS } from '@group-music/protocol';
import { wrapWebSocket } from '@group-music/websocket';
import { expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import { newPhone, openPhone, serveApp } from './support/harness.ts';

/** Our WebSocket server on a desktop's port. It echoes, and leaves at "bye". */
async function serveEcho() {
  const desktop = await serveApp();
  const { value: listener } = await borrowPort(
    (path) =>
      wrapWebSocket(
        new WebSocket(`ws://127.0.0.1:${desktop.port}${path}`, {
          origin: `http://127.0.0.1:${desktop.port}`,
        }),
      ),
    (socket) => {
      socket.onmessage = (frame) => {
        socket.send(frame);
        if (frame === 'bye') socket.close();
      };
    },
  );
  onTestFinished(listener.close);
  return { desktop, url: `ws://127.0.0.1:${listener.addresses()[0].port}` };
}

/** Runs in the page: sends each text, or a pattern of each size, and tells what came back and how it ended. */
function exchange({ url, messages }) {
  return new Promise((resolve) => {
    const socket = new globalThis.WebSocket(url);
    socket.binaryType = 'arraybuffer';
    const echoes = [];
    let opened = false;
    socket.onopen = () => {
      opened = true;
      for (const message of messages) {
        socket.send(
          typeof message === 'string'
            ? message
            : Uint8Array.from({ length: message }, (_, at) => at % 251),
        );
      }
    };
    socket.onmessage = ({ data }) =>
      echoes.push(
        typeof data === 'string'
          ? data
          : new Uint8Array(data).every((byte, at) => byte === at % 251) &&
              data.byteLength,
      );
    socket.onclose = ({ code, wasClean }) =>
      resolve({ opened, echoes, code, wasClean });
  });
}

test('Chromium exchanges text and its own fragments with the server, and closes cleanly', async () => {
  const { desktop, url } = await serveEcho();
  const page = await openPhone(desktop.url);
  const messages = [
    '',
    'Sigur Rós 🎧'.repeat(20_000),
    0,
    125,
    126,
    65_536,
    LIMITS.messageBytes,
    'bye',
  ];
  expect(await page.evaluate(exchange, { url, messages })).toEqual({
    opened: true,
    echoes: messages,
    code: 1000,
    wasClean: true,
  });
});

test('Chromium is told that a message is too big', async () => {
  const { desktop, url } = await serveEcho();
  const page = await openPhone(desktop.url);
  expect(
    await page.evaluate(exchange, { url, messages: [LIMITS.messageBytes + 1] }),
  ).toMatchObject({ echoes: [], code: 1009 });
});

test('a page from a named site can neither join nor borrow', async () => {
  const { desktop, url } = await serveEcho();
  const site = createServer((_request, response) => response.end('A site'));
  await once(site.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void site.close());
  const page = await newPhone();

  // The same page gets in by address, so it is the name that keeps it out.
  await page.goto(`http://127.0.0.1:${site.address().port}`);
  expect(
    await page.evaluate(exchange, { url, messages: ['bye'] }),
  ).toMatchObject({ opened: true });

  // Chromium itself takes any name under localhost to be loopback.
  await page.goto(`http://site.localhost:${site.address().port}`);
  const link = `ws://localhost:${desktop.port}/desktop`;
  for (const target of [url, `${link}/port`, `${link}/directory`]) {
    expect(
      await page.evaluate(exchange, { url: target, messages: ['bye'] }),
    ).toMatchObject({ opened: false });
  }
  expect(
    (await page.goto(`http://site.localhost:${desktop.port}`)).status(),
  ).toBe(403);
});
