import { formatAddress, systemClock } from '@group-music/protocol';
import { type StandardWebSocket, wrapWebSocket } from '@group-music/websocket';
import TcpSocket from 'react-native-tcp-socket';
import type { Connect } from './ports';

const NAME_OR_IPV4 = /^[a-z\d-]{1,63}(?:\.[a-z\d-]{1,63})*$/i;

const UNREACHABLE: StandardWebSocket = {
  send() {},
  close() {},
  addEventListener(type, listener) {
    if (type === 'error') systemClock.after(0, () => listener({}));
  },
};

export const connect: Connect = (address) => {
  // Android crashes, where JavaScript cannot catch it, on a slip such as 192.168..1.
  const isWellFormed =
    NAME_OR_IPV4.test(address.host) || TcpSocket.isIPv6(address.host);
  return wrapWebSocket(
    isWellFormed
      ? new WebSocket(`ws://${formatAddress(address)}`)
      : UNREACHABLE,
  );
};
