export { findWebBuild } from './build/web-build.ts';
export { type Desktop, startDesktop } from './server/start-desktop.ts';
