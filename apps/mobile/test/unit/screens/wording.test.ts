import { expect, test } from 'vitest';
import { count, formatDuration, sessionName } from '@/components/wording';

test.for([
  [0, '0:00'],
  [59_999, '0:59'],
  [187_000, '3:07'],
  [3_787_000, '1:03:07'],
])('%i ms reads %s', ([ms, text]) => {
  expect(formatDuration(ms)).toBe(text);
});

test('counts agree with their noun', () => {
  expect([0, 1, 1204].map((amount) => count(amount, 'song'))).toEqual([
    '0 songs',
    '1 song',
    '1,204 songs',
  ]);
});

test('only a right-to-left name is fenced off from the sentence around it', () => {
  expect(sessionName('Zoë')).toBe('Zoë’s session');
  expect(sessionName('ليلى')).toBe('\u200e\u2068ليلى\u2069’s session');
});
