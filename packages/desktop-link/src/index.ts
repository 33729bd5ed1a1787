// How a browser tab borrows a port and the session directory from the desktop that serves it.
export { type BorrowedPort, borrowPort } from './borrow-port.ts';
export { createLinkedDirectory } from './linked-directory.ts';
export * from './wire.ts';
