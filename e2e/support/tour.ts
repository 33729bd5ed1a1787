// Walks through every screen, sheet and state that a browser can show, and stops at each.
import { LIMITS } from '@group-music/protocol';
import type { Page } from 'playwright-core';
import { hostAddress } from './crowd.ts';
import { addSongs, inviteGuest, numberedSongs } from './guests.ts';
import { newPhone, serveApp } from './harness.ts';
import {
  arrive,
  arrow,
  button,
  holdPlayback,
  host,
  importFiles,
  inSession,
  nearbySession,
  openParticipants,
  openTab,
  type Person,
  queueRow,
  search,
  sees,
  songFile,
} from './party.ts';
import {
  bookmark,
  offlineBanner,
  searchSoundCloud,
  serveWithSoundCloud,
  trackRow,
  withoutKey,
} from './soundcloud.ts';

type Phone = Pick<Person, 'device' | 'prepare'>;
type Stop = (page: Page, place: string) => Promise<void>;

const WIDEST_NAME = 'W'.repeat(24);
const RIGHT_TO_LEFT_NAME = 'المقعد الخلفي';
const BAND = 'The Harbour Lights and the Lighthouse Keepers’ Orchestra';
const ALBUM = 'Low Tide (Twentieth Anniversary Deluxe Edition)';
const AWKWARD_SONGS = [
  'Tide Tables for the Northern Approaches (Live, 2004 Remaster)',
  `Tide${'water'.repeat(20)}`,
  'أغنية الطريق (Tide Mix)',
  'Tide 潮の歌',
  'Tide Pool',
  'Tide Line',
  'Tide Mill',
].map((title) => ({ title, artist: BAND, album: ALBUM }));

async function closeSheet(page: Page) {
  await button(page.getByRole('dialog'), 'Close').click();
}

/** Presses a button, and stops once `text` is on show. */
function presser(page: Page, stop: Stop) {
  return async (
    name: string | RegExp,
    text: string | RegExp,
    place: string,
  ) => {
    await button(page, name).first().click();
    await sees(page, text);
    await stop(page, place);
  };
}

async function alone(phone: Phone, stop: Stop) {
  const { url } = await serveWithSoundCloud();
  const page = await newPhone(phone.device);
  const open = presser(page, stop);
  const back = () => button(page, 'Back').click();
  await phone.prepare?.(page);
  await page.goto(url);
  await open('Continue', 'Enter a name.', 'Welcome');
  await page.getByLabel('Display name').fill(WIDEST_NAME);
  await open('Continue', 'Listen together', 'Opening');
  await open('Edit name', 'Your name', 'Your name');
  await closeSheet(page);
  await open('Favourites', /^No favourites/, 'Favourites, empty');
  await back();

  await open('SoundCloud', /^SoundCloud$/, 'SoundCloud, alone');
  await searchSoundCloud(page, 'night');
  await bookmark(page, 'Night Drive');
  await stop(page, 'SoundCloud, results');
  await back();
  await open('Bookmarks', 'Night Drive', 'Bookmarks');
  await back();

  await open('Join', /^No sessions nearby/, 'Join, empty');
  await button(page, 'Type an address').click();
  await page.getByLabel('Host’s address').press('Enter');
  await stop(page, 'Join by address');
  await closeSheet(page);
  await back();

  await open('Host', 'Host a session', 'Host setup');
  const song = songFile('Long Haul');
  await importFiles(page, [song, song.replace('long.mp3', 'video.mp4')]);
  await sees(page, /^1 song$/);
  await open('Manage your music', 'Could not be read (1)', 'Your music');
  await open('Remove all imported songs', 'Never mind', 'Remove all imports');

  await withoutKey(page);
  await page.goto(`${url}/solo-soundcloud`);
  await offlineBanner(page).waitFor();
  await stop(page, 'SoundCloud, no key');

  await page.evaluate(() => localStorage.setItem('profile', '{"vers'));
  await page.goto(url);
  await sees(page, 'The saved data is damaged.');
  await stop(page, 'Damaged profile');
}

async function hosting(phone: Phone, stop: Stop) {
  const { url } = await serveWithSoundCloud();
  const page = await host(url, { ...phone, name: 'DJ', songs: ['Long Haul'] });
  const open = presser(page, stop);
  const back = () => button(page, 'Back').click();
  await stop(page, 'Queue, empty');
  await holdPlayback(page, 'Long Haul');
  const address = await hostAddress(page);
  const wide = await inviteGuest(address, WIDEST_NAME, AWKWARD_SONGS);
  const other = await inviteGuest(address, RIGHT_TO_LEFT_NAME, AWKWARD_SONGS);
  await addSongs(other.session, wide.session.selfId, 3);
  await arrow(page, 'up', AWKWARD_SONGS[0].title).click();
  await stop(page, 'Queue');
  await open(/^Tide Tables/, 'In the queue', 'A queued song');
  await closeSheet(page);

  await open(/^Participants/, 'Invite friends', 'Participants');
  await open(`Remove ${RIGHT_TO_LEFT_NAME}`, 'Never mind', 'Remove a person');
  await button(page, 'Never mind').click();
  await open('End session', 'Never mind', 'End the session');
  await closeSheet(page);

  await openTab(page, 'Search');
  await sees(page, 'Libraries');
  await stop(page, 'Search, libraries');
  await open(/^Everyone’s music/, BAND, 'A library');
  await open('Jump to a letter', 'Jump to', 'Jump to a letter');
  await closeSheet(page);
  await open(/^The Harbour Lights/, 'Albums (1)', 'An artist');
  await open(/^Low Tide/, ALBUM, 'An album');
  for (let depth = 3; depth > 0; depth--) await back();
  await search(page, 'polka');
  await sees(page, 'No results');
  await stop(page, 'Search, no results');
  await search(page, 'tide');
  await open(/^Favourite: /, 'Tracks (7)', 'Search, results');
  await open('Show all tracks', '7 tracks for', 'All matches');
  await open('Favourites and Bookmarks', /^From /, 'Favourites');
  await back();

  await openTab(page, 'SoundCloud');
  await searchSoundCloud(page, 'night');
  await trackRow(page, 'Night Drive').waitFor();
  await stop(page, 'SoundCloud, in a session');
}

/** A `prepare` step, after which `cutNetwork()` in the page drops its sockets and any that follow. */
function withCuttableNetwork(page: Page) {
  return page.addInitScript(() => {
    const sockets = [];
    let isCut = false;
    globalThis.WebSocket = class extends WebSocket {
      constructor(...address) {
        super(...address);
        sockets.push(this);
        if (isCut) this.close();
      }
    };
    globalThis.cutNetwork = () => {
      isCut = true;
      for (const socket of sockets) socket.close();
    };
  });
}

async function joining(phone: Phone, stop: Stop) {
  const { url } = await serveApp();
  const hostPage = await host(url, { name: RIGHT_TO_LEFT_NAME });
  const link = `${url}/join?address=${await hostAddress(hostPage)}`;
  const page = await arrive(link, {
    name: 'Driver',
    device: phone.device,
    prepare: (blank) =>
      Promise.all([phone.prepare?.(blank), withCuttableNetwork(blank)]),
  });
  const open = presser(page, stop);
  await sees(page, /session\?$/);
  await stop(page, 'Invitation');
  await button(page, 'Not now').click();
  await open('Join', /1 person/, 'Join');
  await nearbySession(page).click();
  await inSession(page);
  await open(/^Participants/, 'Here (2 of 12)', 'Participants, as a guest');
  await closeSheet(page);

  await page.evaluate(() => globalThis.cutNetwork());
  await sees(page, 'Reconnecting…');
  await stop(page, 'Reconnecting');
  await button(await openParticipants(page), 'Leave').click();
  await sees(page, 'Leave the session?');
  await stop(page, 'Leave the session');
}

async function inTrouble(phone: Phone, stop: Stop) {
  const { url } = await serveApp();
  const page = await host(url, { ...phone, name: 'DJ', songs: ['Long Haul'] });
  const address = await hostAddress(page);
  const songs = numberedSongs(LIMITS.queueItems);
  const owner = await inviteGuest(address, 'Driver', songs);
  const sleeper = await inviteGuest(address, 'Back seat', AWKWARD_SONGS);

  // None of these files is music. Three fail, after some seconds each, and the fourth waits.
  await addSongs(owner.session, owner.session.selfId, 4);
  await button(page, 'Play').waitFor({ timeout: 60_000 });
  await stop(page, 'Playback problem');

  sleeper.fallAsleep();
  await addSongs(owner.session, sleeper.session.selfId, 1);
  await queueRow(page, 'preparing').scrollIntoViewIfNeeded();
  await stop(page, 'Preparing');

  await addSongs(owner.session, owner.session.selfId, LIMITS.queueItems);
  await openTab(page, 'Search');
  await search(page, 'Long Haul');
  await presser(page, stop)(/^Add to queue/, 'The queue is full', 'Full queue');

  await (await openParticipants(page))
    .getByText('Away')
    .scrollIntoViewIfNeeded();
  await stop(page, 'Someone away');
}

export const TOURS = { alone, hosting, joining, 'in trouble': inTrouble };
