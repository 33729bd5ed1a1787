import { readFileSync } from 'node:fs';
import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import {
  addToQueue,
  button,
  holdPlayback,
  nowPlaying,
  openParticipants,
  openTab,
  queueRow,
  search,
  sees,
  songFile,
  startParty,
} from './support/party.ts';

const NAME = {
  typed: '<img src=x>\u0007../\u202e..',
  shown: '<img src=x> ../..',
};
const TITLE = {
  tagged: 'Odd <script>alert(1)</script>\u001b[31m',
  shown: 'Odd <script>alert(1)</script> [31m',
};
const ARTIST = '<img src=x onerror=alert(1)>';
const ALBUM = '../../favourites?a=%2e&amp;#b';

/** A playable MP3 with these ID3v2.4 frames, each shorter than 128 bytes, in place of its own. */
function taggedSong(frames: Record<string, string>): Buffer {
  const UTF_8 = 3;
  const body = Buffer.concat(
    Object.entries(frames).flatMap(([id, text]) => [
      Buffer.from(id),
      Buffer.of(0, 0, 0, Buffer.byteLength(text) + 1, 0, 0, UTF_8),
      Buffer.from(text),
    ]),
  );
  const size = [0, 0, body.length >> 7, body.length & 127];
  const song = readFileSync(songFile('Long Haul'));
  const ownSize = song.subarray(6, 10).reduce((sum, part) => sum * 128 + part);
  return Buffer.concat([
    Buffer.from('ID3'),
    Buffer.of(4, 0, 0, ...size),
    body,
    song.subarray(10 + ownSize),
  ]);
}

/** Each text is on show letter for letter, and none became an element or kept a control character. */
async function expectPlain(page: Page, ...texts: string[]) {
  for (const text of texts) await sees(page, text);
  expect(await page.locator('#root script, img[src=x]').count()).toBe(0);
  expect(await page.locator('body').innerText()).not.toMatch(
    /[^\P{Cc}\n]|\u202e/u,
  );
}

test('markup, control characters and ../ in a name and in tags stay text on another phone', async () => {
  const [ada, odd] = await startParty(
    { name: 'Ada', songs: ['Long Haul'] },
    { name: NAME.typed },
  );
  await holdPlayback(ada, 'Long Haul');
  await button(odd, 'Your music').click();
  const chooser = odd.waitForEvent('filechooser');
  await button(odd, 'Import audio files').click();
  await (await chooser).setFiles({
    name: '<b>..song.mp3',
    mimeType: 'audio/mpeg',
    buffer: taggedSong({ TIT2: TITLE.tagged, TPE1: ARTIST, TALB: ALBUM }),
  });
  await expectPlain(odd, TITLE.shown, ARTIST);

  const sheet = await openParticipants(ada);
  await sees(sheet, NAME.shown);
  await expectPlain(ada);
  await button(sheet, 'Close').click();

  await addToQueue(ada, 'Odd');
  await queueRow(ada, TITLE.shown).getByText(ARTIST).click();
  await expectPlain(ada, TITLE.shown, ARTIST, ALBUM, `From ${NAME.shown}`);
  await button(sheet, 'Close').click();
  await ada.getByText('preparing').waitFor({ state: 'detached' });
  await button(ada, 'Skip').click();
  await sees(nowPlaying(ada), TITLE.shown);

  // An artist's and an album's page have an address made from the name.
  await openTab(ada, 'Search');
  await search(ada, ARTIST);
  await ada.getByTestId('artist-row').getByText(ARTIST).click();
  await sees(ada, 'Songs (1)');
  await ada.getByTestId('album-row').filter({ visible: true }).click();
  await ada.getByRole('heading', { name: ALBUM }).waitFor();
  await expectPlain(ada, TITLE.shown, ARTIST);
  expect(new URL(ada.url()).pathname).toMatch(/^\/search\/album\/[^/]+$/);

  await button(ada, `Favourite: ${TITLE.shown}`).click();
  await button(ada, 'Favourites and Bookmarks').click();
  await sees(ada.getByTestId('favourite-row'), `From ${NAME.shown}`);
  await expectPlain(ada, TITLE.shown, ARTIST);
});
