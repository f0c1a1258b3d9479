import { expect, test } from 'vitest';
import { shareMinutes } from './shareMinutes';

const STATIONS = { leastMin: 25, keyMin: 35, wishMin: 55 };
const LIFTS = { leastMin: 20, keyMin: 30, wishMin: 50 };
const EASY_RUN = { leastMin: 20, wishMin: 40 };

test.each([
  ['all that they wish, with room to spare', 200, 200, [55, 50, 40]],
  ['the same share of the rest, once key sessions have theirs', 115, 120, [45, 40, 30]],
  ['the key sessions first', 75, 80, [30, 25, 20]],
  ['nothing to the least worthy, in place of a stub', 55, 70, [30, 25, 0]],
  ['past the aim to keep a key session, but never past the limit', 35, 41, [25, 16, 0]],
])('a budget gives %s', (_, aimMin, mostMin, minutes) => {
  expect(shareMinutes([STATIONS, LIFTS, EASY_RUN], { aimMin, mostMin })).toEqual(minutes);
});
