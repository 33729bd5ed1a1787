import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { text } from 'node:stream/consumers';
import { wrapWebSocket } from '@group-music/websocket';
import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { startDesktop } from '../src/index.ts';

export function folderWith(files = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'group-music-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  for (const [path, content] of Object.entries(files)) {
    mkdirSync(dirname(join(folder, path)), { recursive: true });
    writeFileSync(join(folder, path), content);
  }
  return folder;
}

export function tryDesktop(options = {}) {
  const webRoot = folderWith({ 'index.html': 'the app' });
  return startDesktop({
    port: 0,
    sessionPort: 0,
    lan: false,
    env: {},
    findWebRoot: async () => webRoot,
    ...options,
  });
}

export async function runDesktop(options = {}) {
  const desktop = await tryDesktop(options);
  if (!desktop.ok) throw new Error(desktop.error);
  onTestFinished(desktop.value.close);
  return desktop.value;
}

/** A WebSocket to the desktop, with the headers of a page that was opened at `host`. */
export function pageSocket(
  { port },
  path,
  host = `localhost:${port}`,
  origin = `http://${host}`,
) {
  return new WebSocket(`ws://127.0.0.1:${port}${path}`, {
    origin,
    headers: { host },
  });
}

export const pageLink = (desktop, host?) => (path) =>
  wrapWebSocket(pageSocket(desktop, path, host));

/** Sends the path as it is, where `fetch` would tidy it. */
export async function ask({ port }, path, headers = {}, method = 'GET') {
  const sent = request({
    host: '127.0.0.1',
    port,
    path,
    headers,
    method,
    agent: false,
  }).end();
  const [response] = await once(sent, 'response');
  return {
    status: response.statusCode,
    headers: response.headers,
    body: await text(response),
  };
}

export async function openTcp(port) {
  const tcp = connect(port, '127.0.0.1');
  onTestFinished(() => void tcp.destroy());
  await once(tcp, 'connect');
  return tcp.on('error', () => {});
}

export const closeOf = (emitter) =>
  new Promise((resolve) => emitter.once('close', resolve));
