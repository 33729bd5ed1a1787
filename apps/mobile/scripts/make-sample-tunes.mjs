// Writes assets/samples again: `node apps/mobile/scripts/make-sample-tunes.mjs`. Needs ffmpeg with LAME.
import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

const RATE = 44_100;
const BARS = 8;
const FADE_SECONDS = 2.5;

// A chord is semitones above the key. A melody has a character for each half beat:
// a digit is a step of the pentatonic scale, and a dot holds the note before it.
const MAJOR = [0, 2, 4, 7, 9];
const MINOR = [0, 3, 5, 7, 10];
const TUNES = [
  {
    tags: {
      title: 'Tailgate Sunrise',
      artist: 'The Aux Cables',
      album: 'Long Way Round',
      track: 1,
    },
    colors: ['ffb347', 'ff2e97'],
    bpm: 112,
    key: 60,
    scale: MAJOR,
    chords: [
      [0, 4, 7],
      [-5, -1, 2],
      [-3, 0, 4],
      [-7, -3, 0],
    ],
    melody: '2.3.5.3.6.53..1.4.5.7.5.4.54..3.2.3.5.7.6.53..3.4.5.7.6.5.4.5...',
  },
  {
    tags: {
      title: 'Last Exit',
      artist: 'The Aux Cables',
      album: 'Long Way Round',
      track: 2,
    },
    colors: ['ffb347', 'ff2e97'],
    bpm: 124,
    key: 57,
    scale: MINOR,
    chords: [
      [0, 3, 7],
      [-4, 0, 3],
      [3, 7, 10],
      [-2, 2, 5],
    ],
    melody: '5..53.5.6..5..3.4..43.4.7.4.2...5..53.5.6..7..6.8..76.4.4.7.4...',
  },
  {
    tags: {
      title: 'Paper Lanterns',
      artist: 'Rooftop Radio',
      album: 'After Hours',
      track: 1,
    },
    colors: ['00d9ff', '7048e8'],
    bpm: 92,
    key: 62,
    scale: MAJOR,
    chords: [
      [0, 4, 7, 11],
      [-3, 0, 4, 7],
      [-7, -3, 0, 4],
      [-5, -1, 2],
    ],
    melody: '5...3.2.4...2...4.5.7...6...3...7...6.5.4...5.4.2.4.5...6...3...',
  },
  {
    tags: {
      title: 'Porch Light',
      artist: 'Rooftop Radio',
      album: 'After Hours',
      track: 2,
    },
    colors: ['00d9ff', '7048e8'],
    bpm: 84,
    key: 64,
    scale: MINOR,
    chords: [
      [0, 3, 7, 10],
      [-7, -4, 0, 3],
      [-4, 0, 3, 7],
      [-5, -2, 2, 5],
    ],
    melody: '3.4.5...2...1.0.1.3.5...4...3...5.6.5...2...3.2.1.0.1...4...3...',
  },
];

const wave = (hertz, time) => Math.sin(2 * Math.PI * hertz * time);
const keys = (hertz, t) =>
  (wave(hertz, t) +
    0.4 * wave(2 * hertz, t) * Math.exp(-4 * t) +
    0.15 * wave(3 * hertz, t) * Math.exp(-8 * t)) *
  Math.exp(-2.5 * t);
const pad = (hertz, t) =>
  (wave(hertz, t) + wave(hertz * 1.003, t)) * Math.min(1, 4 * t);
const kick = (hertz, t) =>
  wave(hertz, t + 0.06 * (1 - Math.exp(-30 * t))) * Math.exp(-16 * t);
const brush = (_, t) => ((Math.sin(t * 1e7) * 1e4) % 1) * Math.exp(-60 * t);

function render({ bpm, key, scale, chords, melody }) {
  const step = 30 / bpm;
  const samples = new Float32Array(
    Math.ceil((BARS * 8 * step + FADE_SECONDS) * RATE),
  );

  function play(voice, note, start, steps, volume) {
    const hertz = 440 * 2 ** ((note - 69) / 12);
    const first = Math.round(start * step * RATE);
    const length = Math.min(steps * step * RATE, samples.length - first);
    for (let n = 0; n < length; n++) {
      // A note that starts or stops at once clicks.
      const edge = Math.min(1, n / 100, (length - n) / 1500);
      samples[first + n] += volume * edge * voice(hertz, n / RATE);
    }
  }

  for (let bar = 0; bar <= BARS; bar++) {
    const chord = chords[bar % chords.length].map((note) => key + note);
    for (const note of chord) play(pad, note, bar * 8, 8, 0.025);
    for (const at of bar < BARS ? [0, 3, 4, 6] : [0])
      play(keys, chord[0] - 12, bar * 8 + at, 2, 0.16);
  }
  for (let at = 0; at < BARS * 8; at++) {
    if (at % 4 === 0) play(kick, 33, at, 1, 0.3);
    if (at % 4 !== 0) play(brush, 0, at, 1, at % 4 === 2 ? 0.08 : 0.03);
  }
  for (const { 0: held, index } of `${melody}5.....`.matchAll(/\d\.*/g)) {
    const degree = Number(held[0]);
    const note = key + scale[degree % 5] + 12 * Math.floor(degree / 5);
    play(keys, note, index, held.length + 1, 0.22);
    play(keys, note, index + 3, held.length, 0.04);
  }
  return samples;
}

/** A striped sun on a gradient, as an ffmpeg filter. */
function cover([top, bottom]) {
  const isSun =
    'lt(hypot(X-256,Y-240),150)*(lt(Y,240)+gt(mod(Y-240,30),(Y-240)/9))';
  const channel = (at, night) => {
    const [from, to] = [top, bottom].map((color) =>
      Number.parseInt(color.slice(at, at + 2), 16),
    );
    return `'if(${isSun},lerp(${from},${to},(Y-90)/300),lerp(${night},${to},Y*Y/700000))'`;
  };
  return `color=size=512x512:rate=1:duration=1,format=gbrp,geq=r=${channel(0, 18)}:g=${channel(2, 11)}:b=${channel(4, 30)}`;
}

for (const tune of TUNES) {
  const name = tune.tags.title.toLowerCase().replaceAll(' ', '-');
  execFileSync(
    'ffmpeg',
    [
      ...`-v error -y -f f32le -ar ${RATE} -i - -f lavfi -i`.split(' '),
      cover(tune.colors),
      ...'-map 0 -map 1 -b:a 64k -c:v mjpeg -q:v 4 -pix_fmt yuvj420p -fflags +bitexact'.split(
        ' ',
      ),
      ...['-metadata:s:v', 'comment=Cover (front)'],
      ...Object.entries(tune.tags).flatMap((tag) => [
        '-metadata',
        tag.join('='),
      ]),
      join(import.meta.dirname, '../assets/samples', `${name}.mp3`),
    ],
    { input: render(tune) },
  );
}
