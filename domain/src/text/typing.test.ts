import { expect, test } from 'vitest';
import { parseDecimal, parseWhole } from './numbers';
import { clockText, parseClock } from './time';

test.each(['22,5', '22.5', ' 22.5 ', '22.50'])('a load typed as "%s" is 22.5', (typed) => {
  expect(parseDecimal(typed)).toBe(22.5);
});

test.each(['1000', '1,000', '1.000', '1 000'])('a distance typed as "%s" is 1000', (typed) => {
  expect(parseWhole(typed)).toBe(1000);
});

test('what could be misread is refused', () => {
  expect(['1.5', '0.100', '', '-3', '1e3'].map(parseWhole)).toEqual(Array(5).fill(undefined));
  expect(['1,000', '1.2.3', '', 'ten'].map(parseDecimal)).toEqual(Array(4).fill(undefined));
  expect(['25:61', '25.5', '', '1:2:3:4'].map(parseClock)).toEqual(Array(4).fill(undefined));
});

test('a time is read with colons or with a number pad’s marks', () => {
  expect(['25:30', '25.30', ' 25,30 ', '25', '1:30:05'].map(parseClock)).toEqual([
    1530, 1530, 1530, 1500, 5405,
  ]);
});

test('a time shows hours only when it has them', () => {
  expect([7, 59.6, 3599, 5405].map(clockText)).toEqual(['0:07', '1:00', '59:59', '1:30:05']);
});
