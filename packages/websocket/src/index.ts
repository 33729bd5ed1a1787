export { acceptWebSocket } from './accept.ts';
export type { ByteStream } from './byte-stream.ts';
export { isLocalHostName } from './origin.ts';
export { type StandardWebSocket, wrapWebSocket } from './wrap.ts';
