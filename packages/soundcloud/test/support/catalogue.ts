export type Row = Record<string, unknown>;

/** A track as the API describes it. Ids are past 32 bits, as real ones are. */
export function row(number: number, fields: Row = {}): Row {
  return {
    kind: 'track',
    urn: `soundcloud:tracks:${3_000_000_000 + number}`,
    title: `Tone ${number}`,
    user: { username: 'Test Tones' },
    duration: 3_900,
    artwork_url: null,
    permalink_url: `https://soundcloud.com/test-tones/tone-${number}`,
    access: 'playable',
    streamable: true,
    ...fields,
  };
}

/** No row has artwork, so a page that shows them fetches nothing from outside. */
export const CATALOGUE = [
  row(1, { title: 'Night Drive' }),
  row(2, { title: 'Night Market' }),
  row(3, { title: 'Night Snippet', access: 'preview', duration: 30_000 }),
  row(4, { title: 'Night Blocked', access: 'blocked' }),
  row(5, { title: 'Morning Tide' }),
];
