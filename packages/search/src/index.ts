export { createCatalog } from './catalog.ts';
export { type Availability, copyToAdd } from './copy-to-add.ts';
export { letterOf } from './text/words.ts';
export type * from './types.ts';
