import { formatAddress } from '@group-music/protocol';
import { wrapWebSocket } from '@group-music/websocket';
import type { Connect } from './ports';

export const connect: Connect = (address) =>
  wrapWebSocket(new WebSocket(`ws://${formatAddress(address)}`));
