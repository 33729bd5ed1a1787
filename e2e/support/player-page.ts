// Runs in the page: the app's browser player alone, on real audio elements and the real Media Session.
import { createPlayer } from '../../apps/mobile/src/platform/player';

const elements = [];
const buttons = {};

// Neither the elements nor the handlers can be reached from outside, so they are noted as they are made.
window.Audio = class extends Audio {
  constructor(...source) {
    super(...source);
    elements.push(this);
  }
};
navigator.mediaSession.setActionHandler = (action, handler) => {
  buttons[action] = handler;
};

function silence(seconds) {
  const rate = 8_000;
  const size = seconds * rate;
  const words = (...values) => Uint32Array.from(values);
  const format = words(16, 0x0001_0001, rate, rate, 0x0008_0001);
  const samples = new Uint8Array(size).fill(128);
  const parts = [
    'RIFF',
    words(36 + size),
    'WAVEfmt ',
    format,
    'data',
    words(size),
    samples,
  ];
  return URL.createObjectURL(new Blob(parts, { type: 'audio/wav' }));
}

const isSounding = (audio) =>
  !audio.paused && !audio.error && audio.readyState >= 3;
const events = [];
const player = createPlayer();
player.subscribe((event) => events.push(event));

window.rig = {
  silence,
  blob: (text) => URL.createObjectURL(new Blob([text])),
  call: (method, ...args) => player[method](...args),
  events: () => events,
  sounding: () =>
    elements
      .filter(isSounding)
      .map(({ src }) => src)
      .join() || null,
  positionMs: () => (elements.find(isSounding)?.currentTime ?? 0) * 1000,
  finishSong() {
    const audio = elements.find(({ paused }) => !paused);
    audio.currentTime = audio.duration - 0.05;
  },
  press: (button) => buttons[button === 'next' ? 'nexttrack' : button]?.(),
  lockScreen() {
    const shown = navigator.mediaSession.metadata;
    return (
      shown && {
        title: shown.title,
        artist: shown.artist,
        artworkUrl: shown.artwork[0]?.src,
      }
    );
  },
};
