import { formatAddress } from '@group-music/protocol';
import { openWebSocket } from './desktop/open-web-socket';
import type { Connect } from './ports';

export const connect: Connect = (address) =>
  openWebSocket(`ws://${formatAddress(address)}`);
