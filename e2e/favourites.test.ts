import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { serveApp } from './support/harness.ts';
import {
  arrive,
  button,
  expectQueue,
  holdPlayback,
  leave,
  openTab,
  search,
  sees,
  startParty,
} from './support/party.ts';

const rows = (page: Page) => page.getByTestId('favourite-row');

async function favourite(page: Page, title: string) {
  await openTab(page, 'Search');
  await search(page, title);
  const heart = button(page, `Favourite: ${title}`);
  await heart.click();
  await expect.poll(() => heart.getAttribute('aria-pressed')).toBe('true');
}

test('acceptance 9: a favourite outlasts the session, with its owner’s name', async () => {
  const [ada, bo] = await startParty(
    { name: 'Ada', songs: ['Long Haul'] },
    { name: 'Bo' },
  );
  await favourite(bo, 'Long Haul');
  await leave(ada, 'End session');
  await sees(bo, 'Session ended');

  await button(bo, 'Favourites').click();
  await sees(rows(bo), 'Long Haul');
  await bo.reload();
  await sees(rows(bo), /^From Ada · \d{1,2} \w{3,4} \d{4}$/);
  expect(await button(bo, /^Add to queue/).count()).toBe(0);

  const { x, y, width, height } = await rows(bo).boundingBox();
  await bo.mouse.move(x + width * 0.7, y + height / 2);
  await bo.mouse.down();
  await bo.mouse.move(x, y + height / 2, { steps: 12 });
  await bo.mouse.up();
  await sees(bo, /^No favourites yet/);
});

test('a favourite can be queued while someone present has it', async () => {
  const [ada, bo] = await startParty(
    { name: 'Ada', songs: ['Long Haul'] },
    { name: 'Bo', songs: ['Cover Story'] },
  );
  await holdPlayback(ada, 'Long Haul');
  await favourite(ada, 'Cover Story');
  await button(ada, 'Favourites and Bookmarks').click();
  await button(rows(ada), 'Add to queue: Cover Story').click();
  await expectQueue([bo], ['Cover Story 0']);

  await leave(bo, 'Leave');
  await sees(rows(ada), 'Nobody here has this song');
  expect(await button(rows(ada), /^Add to queue/).count()).toBe(0);
});

test('damaged favourites are not shown as none, and are kept when a new list starts', async () => {
  const { url } = await serveApp();
  const page = await arrive(url, {
    name: 'Ada',
    prepare: (blank) =>
      blank.addInitScript(() => localStorage.setItem('favourites', '{"ver')),
  });
  await button(page, 'Favourites').click();
  await sees(page, 'The saved data is damaged.');
  expect(await page.getByText(/No favourites yet/).count()).toBe(0);

  await button(page, 'Start a new list').click();
  await sees(page, /^No favourites yet/);
  expect(await page.evaluate(() => Object.values(localStorage))).toContain(
    '{"ver',
  );
});
