import { expect, test } from 'vitest';
import { parseNumber, plainDigits } from './numbers';
import { clockText, parseClock, spelledTimeText } from './time';

test.each(['22,5', '22.5', ' 22.5 ', '22.50', '٢٢٫٥', '２２．５', '22.5 kg', '22,5KGS'])(
  'a load typed as "%s" is 22.5',
  (typed) => expect(parseNumber(typed, { unit: 'kg' })).toBe(22.5),
);

test.each(['1000', '1,000', '1.000', '1 000', '١٬٠٠٠', '1000m'])(
  'a distance typed as "%s" is 1000',
  (typed) => expect(parseNumber(typed, { whole: true, unit: 'm' })).toBe(1000),
);

test.each(['٢٤', '۲۴', '２４', '२४'])('"%s" is 24 as a number, a time and a code', (typed) => {
  expect(parseNumber(typed, { whole: true })).toBe(24);
  expect(parseClock(typed)).toBe(24 * 60);
  expect(plainDigits(typed)).toBe('24');
});

test('a count may end in a times sign', () => {
  expect(parseNumber('4x', { whole: true })).toBe(4);
});

test('what could be misread is refused', () => {
  for (const typed of ['1.5', '0.100', '', '-3', '1e3', '5 km'])
    expect(parseNumber(typed, { whole: true, unit: 'm' }), typed).toBeUndefined();
  for (const typed of ['1,000', '1.2.3', '', 'ten', '35 lb'])
    expect(parseNumber(typed, { unit: 'kg' }), typed).toBeUndefined();
  for (const typed of ['25:61', '25.5', '', '1:2:3:4', '2575', '1234567', 'h', '1h75', '5 km'])
    expect(parseClock(typed), typed).toBeUndefined();
});

test.each([
  ['25:30', ['25:30', '25.30', ' 25,30 ', "25'30", '25’30”', '2530', '25m30', '25 min 30 s']],
  ['1:25:30', ['12530', '012530', '1.25.30', '1h25m30', '1h25:30', '85:30', '١:٢٥:٣٠']],
  ['1:25:00', ['1h25', '1 H 25', '1 hr 25 min', '85', '85 min']],
  ['1:30:00', ['1.5h', '1,5 hours']],
  ['5:05', [' 00:05:05', '305s']],
  ['2:00:00', ['120']],
])('%s can be typed in each of its forms', (time, forms) => {
  for (const typed of forms) expect(clockText(parseClock(typed)), typed).toBe(time);
});

test.each([
  ['1:15', 4000, '1 h 15 min'],
  ['0:58', 4000, '58 min'],
  ['58:00', 4000, '58 min'],
  ['1:15', 90, '1 min 15 s'],
  ['530', 300, '5 min 30 s'],
  ['105', 5400, '1 h 45 min'],
  ['75s', 4000, '1 min 15 s'],
  ['0:00', 4000, '0 s'],
])('"%s", where %i s is usual, is %s', (typed, usualSec, time) => {
  expect(spelledTimeText(parseClock(typed, usualSec))).toBe(time);
});

test('a time shows hours only when it has them', () => {
  expect([7, 59.6, 3599, 5405].map(clockText)).toEqual(['0:07', '1:00', '59:59', '1:30:05']);
});
