import { installWhenStale, pnpm } from './workspace.js';

installWhenStale();
pnpm(['run', 'check']);
