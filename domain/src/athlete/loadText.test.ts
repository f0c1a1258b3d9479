import { expect, test } from 'vitest';
import { fromKg, loadText, toKg } from './units';

test('a load shows as it was typed, and a converted one to a tenth', () => {
  expect([62.75, 1.25].map((kg) => loadText(kg, 'metric'))).toEqual(['62.75 kg', '1.25 kg']);
  expect(fromKg(toKg(1.25, 'lb'), 'lb')).toBe(1.25);
  expect(loadText(20, 'imperial')).toBe('44.1 lb');
});
