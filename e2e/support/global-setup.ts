import { findWebBuild } from '@group-music/desktop';
import type { TestProject } from 'vitest/node';
import { findBrowser } from './find-browser.ts';

export default async function setup(project: TestProject) {
  project.provide('browserPath', findBrowser());
  // Naming a finished build skips the export, which helps while writing a test.
  project.provide(
    'webRoot',
    process.env.GROUP_MUSIC_WEB_ROOT || (await findWebBuild()),
  );
}
