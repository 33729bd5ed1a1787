export type * from './options.ts';
export type * from './ports/directory.ts';
export type * from './ports/files.ts';
export type * from './ports/player.ts';
export type * from './session.ts';
