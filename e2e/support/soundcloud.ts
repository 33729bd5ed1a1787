import { startSoundCloudServer } from '@group-music/soundcloud/test-server';
import type { Page } from 'playwright-core';
import { expect, onTestFinished } from 'vitest';
import { serveApp } from './harness.ts';
import { button } from './party.ts';

export const OFFLINE = 'SoundCloud needs internet; local libraries still work.';

/** A desktop whose key is for a SoundCloud of the test's own. */
export async function serveWithSoundCloud() {
  const soundCloud = await startSoundCloudServer();
  onTestFinished(soundCloud.close);
  const { url } = await serveApp({ env: soundCloud.env });
  return { url, soundCloud };
}

/** A `prepare` step: the desktop answers as it does to a page on another computer. */
export function withoutKey(page: Page) {
  return page.route('**/soundcloud/*', (route) =>
    route.fulfill({ status: 403 }),
  );
}

export const soundCloudBox = (page: Page) =>
  page.getByRole('searchbox', { name: 'Search SoundCloud' });

export async function searchSoundCloud(page: Page, query: string) {
  await soundCloudBox(page).fill(query);
  await soundCloudBox(page).press('Enter');
}

export function trackRow(page: Page, title: string) {
  return page
    .getByTestId('soundcloud-row')
    .filter({ hasText: title, visible: true });
}

export function offlineBanner(page: Page) {
  return page.getByRole('alert').filter({ hasText: OFFLINE });
}

export async function bookmark(page: Page, title: string) {
  const toggle = button(page, `Bookmark: ${title}`);
  await toggle.click();
  await expect.poll(() => toggle.getAttribute('aria-pressed')).toBe('true');
}

/** The address that `press` opens in a new tab, which is noted and never requested. */
export async function pageOpenedBy(page: Page, press: () => Promise<unknown>) {
  await page.evaluate(() => {
    globalThis.opened = null;
    globalThis.open = (url) => {
      globalThis.opened = String(url);
    };
  });
  await press();
  return (await page.waitForFunction(() => globalThis.opened)).jsonValue();
}

/** After `listenIn`: how far the page is into each sound that it has started, and whether it can be heard. */
export function streamsOf(page: Page) {
  return page.evaluate(() =>
    [...globalThis.sounds].map(([address, { media }]) => ({
      isStream: address.includes('.m3u8'),
      hasMoved: media.currentTime > 0.2,
      isAudible: !media.paused,
    })),
  );
}

/** After `listenIn`: each sound that the page starts goes round until `letSongEnd`, however slow the machine. */
export function loopSongs(page: Page) {
  return page.evaluate(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      this.loop = true;
      globalThis.looping = this;
      return play.call(this);
    };
  });
}

export function letSongEnd(page: Page) {
  return page.evaluate(() => {
    globalThis.looping.loop = false;
  });
}
