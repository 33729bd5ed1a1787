import type { OpenLink } from '@group-music/desktop-link';
import { attempt, type Socket } from '@group-music/protocol';
import { wrapWebSocket } from '@group-music/websocket';

/** A browser throws at an address or port that it won't call, where a phone just fails to connect. */
export function openWebSocket(url: string): Socket {
  const opened = attempt(() => new WebSocket(url));
  if (opened.ok) return wrapWebSocket(opened.value);
  const failure = setTimeout(() => failed.onclose?.());
  const failed: Socket = {
    onmessage: null,
    onclose: null,
    send() {},
    close: () => clearTimeout(failure),
  };
  return failed;
}

export const openDesktopLink: OpenLink = (path) =>
  openWebSocket(`ws://${location.host}${path}`);
