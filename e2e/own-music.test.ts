import { expect, test } from 'vitest';
import { serveApp } from './support/harness.ts';
import {
  addToQueue,
  arrive,
  button,
  inSession,
  nowPlaying,
  sees,
  startParty,
} from './support/party.ts';

const coverWidth = (page) =>
  nowPlaying(page)
    .locator('img')
    .evaluateAll((images) => images.at(-1)?.naturalWidth);

test('sample tunes outlive a reload, and play with their cover', async () => {
  const page = await arrive((await serveApp()).url, { name: 'Ada' });
  await button(page, 'Host').click();
  await button(page, /sample/i).click();
  await sees(page, /^4 songs$/);

  await page.goto(new URL('/', page.url()).href);
  await button(page, 'Host').click();
  await sees(page, /^4 songs$/);
  await button(page, 'Start').click();
  await inSession(page);
  await addToQueue(page, 'Porch Light');
  await expect.poll(() => coverWidth(page)).toBe(512);
});

test("a guest's 800 px cover reaches everyone scaled down", async () => {
  const pages = await startParty(
    { name: 'Ada' },
    { name: 'Bo', songs: ['Cover Story'] },
  );
  await addToQueue(pages[1], 'Cover Story');
  for (const page of pages) await expect.poll(() => coverWidth(page)).toBe(512);
});
