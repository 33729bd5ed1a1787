import { findWebBuild, startDesktop } from '@group-music/desktop';
import { LIMITS } from '@group-music/protocol';
import { chromium } from 'playwright-core';
import { dealLibraries, loadEntries } from '../../bench/src/catalogue.ts';
import { hostAddress, joinWithLibrary } from '../support/crowd.ts';
import { BROWSER_FLAGS, findBrowser } from '../support/find-browser.ts';

const TRACKS = 60_000;
const GUESTS = LIMITS.participants - 1;

/** A full session, hosted in Chromium, with Search open and every library in. */
export async function startBigParty(catalogFile: string | undefined) {
  const webRoot = process.env.GROUP_MUSIC_WEB_ROOT || (await findWebBuild());
  const desktop = await startDesktop({
    port: 0,
    sessionPort: 0,
    lan: false,
    env: {},
    findWebRoot: async () => webRoot,
  });
  if (!desktop.ok) throw new Error(desktop.error);
  const browser = await chromium.launch({
    executablePath: findBrowser(),
    args: BROWSER_FLAGS,
  });
  const page = await browser.newPage({ viewport: { width: 390, height: 844 } });
  page.setDefaultTimeout(120_000);
  await page.goto(desktop.value.url);
  await page.getByLabel('Display name').fill('Host');
  for (const name of ['Continue', 'Host', 'Start']) {
    await page.getByRole('button', { name, exact: true }).click();
  }
  const address = await hostAddress(page);

  const each = Math.ceil(TRACKS / GUESTS);
  const libraries = [
    ...dealLibraries(loadEntries(catalogFile), GUESTS, each).values(),
  ];
  const guests = await Promise.all(
    libraries.map((tracks, index) =>
      joinWithLibrary(address, `Guest ${index + 1}`, tracks),
    ),
  );
  const tracks = libraries.flat();
  await page.getByRole('tab', { name: 'Search' }).click();
  await page
    .getByText(`${tracks.length.toLocaleString('en-US')} songs`)
    .waitFor();
  await page.getByText(/still arriving/).waitFor({ state: 'hidden' });
  // The guests' own downloads would load the host, and the cores, during the measurement.
  while (guests.some(({ session }) => session.view().libraries.size < GUESTS)) {
    await page.waitForTimeout(200);
  }

  return {
    page,
    tracks,
    async close() {
      await Promise.all(guests.map(({ session }) => session.close()));
      await browser.close();
      await desktop.value.close();
    },
  };
}
