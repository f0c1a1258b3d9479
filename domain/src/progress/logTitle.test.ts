import { expect, it } from 'vitest';
import { logTitle, trainedText } from './logTitle';

const log = { title: 'Two kilometres' };

it('a log says so once its workout is known to be deleted', () => {
  expect(logTitle(log, undefined, true)).toBe('(deleted workout)');
  expect(logTitle(log, undefined, false)).toBe('Two kilometres');
});

it('a log keeps its title for a draft that was never saved, and after a renaming', () => {
  expect(logTitle({ ...log, oneOff: true }, undefined, true)).toBe('Two kilometres');
  expect(logTitle(log, { title: 'Renamed' }, true)).toBe('Two kilometres');
});

it('a log of 20 s is never "0 min"', () => {
  expect(trainedText({ activeSec: 20 })).toBe('1 min');
});
