import { apiError } from '@group-music/soundcloud/test-server';
import { expect, test } from 'vitest';
import { serveApp } from './support/harness.ts';
import { arrive, button, listenIn, sees } from './support/party.ts';
import {
  bookmark,
  loopSongs,
  offlineBanner,
  pageOpenedBy,
  searchSoundCloud,
  serveWithSoundCloud,
  soundCloudBox,
  streamsOf,
  trackRow,
  withoutKey,
} from './support/soundcloud.ts';

const NIGHT_DRIVE_PAGE = 'https://soundcloud.com/test-tones/tone-1';

async function browseAlone() {
  const { url, soundCloud } = await serveWithSoundCloud();
  const page = await arrive(url, { name: 'Ada', prepare: listenIn });
  await button(page, 'SoundCloud').click();
  await searchSoundCloud(page, 'night');
  await trackRow(page, 'Night Drive').waitFor();
  return { url, soundCloud, page };
}

const audible = async (page) =>
  (await streamsOf(page)).filter(({ isAudible }) => isAudible);

test('acceptance 8: a bookmark is listed after a restart', async () => {
  const { url, page } = await browseAlone();
  await bookmark(page, 'Night Drive');

  await page.goto(url);
  await button(page, 'Bookmarks').click();
  const row = trackRow(page, 'Night Drive');
  await sees(row, 'Test Tones');
  await sees(row, '0:03 · SoundCloud');
  expect(await page.getByTestId('soundcloud-row').count()).toBe(1);

  await button(page, 'Remove Night Drive').click();
  await sees(page, /^No bookmarks yet/);
});

test('results credit and link back, a snippet can only be bookmarked, and typing spends no search', async () => {
  const { page, soundCloud } = await browseAlone();
  const row = trackRow(page, 'Night Drive');
  await sees(row, 'Test Tones');
  expect(
    await pageOpenedBy(page, () => button(row, /SoundCloud/).click()),
  ).toBe(NIGHT_DRIVE_PAGE);
  await sees(trackRow(page, 'Night Snippet'), 'Snippet only');
  await bookmark(page, 'Night Snippet');
  expect(await button(page, /^Preview/).count()).toBe(2);
  expect(await button(page, /^Add to queue/).count()).toBe(0);

  await soundCloudBox(page).press('End');
  await soundCloudBox(page).pressSequentially(' owl');
  await soundCloudBox(page).press('Enter');
  await sees(page, 'SoundCloud found nothing.');
  const queries = soundCloud.requests.flatMap(
    ({ url }) => url.searchParams.get('q') ?? [],
  );
  expect([...new Set(queries)]).toEqual(['night', 'night owl']);
});

test('one preview plays at a time, and stops on leaving the screen', async () => {
  const { page } = await browseAlone();
  await loopSongs(page);
  await bookmark(page, 'Night Market');
  for (const title of ['Night Drive', 'Night Market']) {
    await button(page, `Preview: ${title}`).click();
    await sees(trackRow(page, title), 'Playing');
    expect(await audible(page)).toMatchObject([{ isStream: true }]);
  }
  await button(page, 'Back').click();
  await expect.poll(() => audible(page)).toEqual([]);

  await button(page, 'Bookmarks').click();
  await trackRow(page, 'Night Market').getByText('Night Market').click();
  await sees(trackRow(page, 'Night Market'), 'Playing');
  await button(page, 'Remove Night Market').click();
  await expect.poll(() => audible(page)).toEqual([]);
});

test('a refusal or a lost connection shows the message with its cause, and can be tried again', async () => {
  const { page, soundCloud } = await browseAlone();
  soundCloud.setOffline(true);
  await button(page, 'Preview: Night Drive').click();
  await sees(page.getByRole('status'), 'SoundCloud could not be reached.');

  soundCloud.setOffline(false);
  soundCloud.override(/^\/tracks$/, apiError(500));
  await searchSoundCloud(page, 'morning');
  await offlineBanner(page).waitFor();
  await sees(page, 'SoundCloud answered with an error.');
  await button(page, 'Try again').click();
  await trackRow(page, 'Morning Tide').waitFor();
});

test('with no key, the screen says how to get one and a bookmark opens its page', async () => {
  const { url, page } = await browseAlone();
  await bookmark(page, 'Night Drive');
  await withoutKey(page);
  await page.goto(url);

  await button(page, 'SoundCloud').click();
  await offlineBanner(page).waitFor();
  await sees(page, /Artist Pro.*SOUNDCLOUD_CLIENT_ID/);
  await button(page, 'Back').click();
  await button(page, 'Bookmarks').click();
  await button(page, /^Open on SoundCloud/).waitFor({ state: 'detached' });
  const press = () =>
    trackRow(page, 'Night Drive').getByText('Night Drive').click();
  expect(await pageOpenedBy(page, press)).toBe(NIGHT_DRIVE_PAGE);
});

test('a page may play plain http only when the desktop is pointed at a test server', async () => {
  const mediaRule = async ({ url }) =>
    (await fetch(url)).headers
      .get('content-security-policy')
      .match(/media-src[^;]*/)[0];
  expect(await mediaRule(await serveApp())).not.toContain('http:');
  expect(await mediaRule(await serveWithSoundCloud())).toContain(
    'http://127.0.0.1:*',
  );
});
