import { hash } from './hash';

/** A drawn cover is this many pixels a side. */
export const COVER_SIZE = 16;

const BAR_WIDTH = 2;
const SUNS = ['#ffd166', '#ff9f6e', '#ffb3da', '#8ff3ff', '#fff1c9'] as const;
const SUN_ROWS = [4, 6, 8, 8, 8, 8, 6, 4];

/** A sun behind an equaliser, in colours and heights that a name decides. Back layer first. */
export function coverArt(name: string): { fill: string; path: string }[] {
  const pick = (part: string, choices: number) =>
    hash(`${name}:${part}`) % choices;
  // From teal through violet to red: the rest turn muddy when darkened.
  const hue = 170 + pick('hue', 200);
  const color = (turn: number, saturation: number, lightness: number) =>
    `hsl(${(hue + turn) % 360}, ${saturation}%, ${lightness}%)`;

  const sunX = 5 + pick('sun x', 7);
  const sunY = 2 + pick('sun y', 3);
  const sun = SUN_ROWS.map((width, row) =>
    box(sunX - width / 2, sunY + row, width, 1),
  );
  const bars = Array.from({ length: COVER_SIZE / BAR_WIDTH }, (_, bar) => ({
    x: bar * BAR_WIDTH,
    top: COVER_SIZE - 3 - pick(`bar ${bar}`, 6),
  }));

  return [
    { fill: color(0, 62, 34), path: box(0, 0, COVER_SIZE, COVER_SIZE) },
    { fill: color(20, 66, 44), path: box(0, 7, COVER_SIZE, COVER_SIZE - 7) },
    { fill: SUNS[pick('sun', SUNS.length)] ?? SUNS[0], path: sun.join('') },
    {
      fill: color(340, 60, 13),
      path: bars
        .map(({ x, top }) => box(x, top, BAR_WIDTH, COVER_SIZE - top))
        .join(''),
    },
    {
      fill: color(0, 95, 70),
      path: bars.map(({ x, top }) => box(x, top, BAR_WIDTH, 1)).join(''),
    },
  ];
}

/** A rectangle as an SVG path. */
export function box(x: number, y: number, width: number, height: number) {
  return `M${x} ${y}h${width}v${height}h${-width}z`;
}
