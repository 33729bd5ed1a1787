import { beforeEach, describe, expect, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { connect } from '@/platform/connect.web';
import { directory } from '@/platform/directory.web';
import { listen } from '@/platform/listen.web';
import { runDesktop } from '../../../desktop/test/support.ts';
import { directoryContract } from '../contracts/directory';
import { socketsContract } from '../contracts/sockets';

/** As in a page, it names the page's origin. */
class PageWebSocket extends WebSocket {
  constructor(url) {
    super(url, { origin: `http://${location.host}` });
  }
}

beforeEach(async () => {
  const { port } = await runDesktop();
  vi.stubGlobal('location', { host: `127.0.0.1:${port}` });
  vi.stubGlobal('WebSocket', PageWebSocket);
});

describe("a browser's sockets", () => {
  socketsContract({ test, expect }, () => ({
    listen,
    connect,
    reach: (address) => address,
  }));

  test('an address that the browser rejects fails like any other', async () => {
    const socket = connect({ host: '999.1.1.1', port: 8471 });
    socket.onclose = vi.fn();
    socket.send('hello');
    await expect.poll(() => socket.onclose).toHaveBeenCalledOnce();
  });
});

describe("a browser's directory", () => {
  directoryContract({ test, expect }, () => ({
    host: directory,
    guest: directory,
  }));
});
