import { describe, expect, test } from 'vitest';
import { shiftDay } from '../calendar/days';
import { categoriesOf, recommendProgram } from './recommend';

const TODAY = '2027-03-01';
const TEMPLATES = [16, 12, 8].flatMap((weeks) =>
  [4, 3].map((sessionsPerWeek) => ({
    id: `${weeks}w-${sessionsPerWeek}d`,
    weeks,
    sessionsPerWeek,
    level: 'intermediate',
  })),
);
const inDays = (days, trainedDays = []) =>
  recommendProgram(TEMPLATES, {
    level: 'intermediate',
    today: TODAY,
    raceDate: days && shiftDay(TODAY, days),
    trainedDays,
  });

describe('the recommendation', () => {
  test.each([
    [undefined, '12w-3d', 'time to build'],
    [28, '8w-3d', 'join this one at week 5'],
    [56, '8w-3d', 'fits whole'],
    [70, '8w-3d', 'base weeks in front'],
    [75, '12w-3d', '11 weeks to train, so you join this one at week 2'],
    [200, '16w-3d', '29 weeks to train'],
  ])('for a race in %s days is %s', (days, id, reason) => {
    const { template, reasons } = inDays(days);
    expect(template.id).toBe(id);
    expect(reasons[0]).toContain(reason);
  });

  test('comes with a caution only when the programs are not of the athlete’s level', () => {
    const cautionFor = (level) =>
      recommendProgram(TEMPLATES, { level, today: TODAY, trainedDays: [] }).caution;
    expect(cautionFor('beginner')).toContain('asks for more');
    expect(cautionFor('intermediate')).toBeUndefined();
    expect(cautionFor('advanced')).toContain('gentler');
  });

  test('there is none for a race in 27 days', () => {
    expect(inDays(27)).toBeUndefined();
  });

  test('asks for four days only of an athlete who has lately trained on four a week', () => {
    const daysBack = (count) => Array.from({ length: count }, (_, back) => shiftDay(TODAY, -back));
    expect(inDays(84, daysBack(16)).template.id).toBe('12w-4d');
    expect(inDays(84, [...daysBack(8), ...daysBack(8), '2026-12-01']).template.id).toBe('12w-3d');
    expect(inDays(84, daysBack(60).slice(28)).template.id).toBe('12w-3d');
  });

  test('two weeks of four days are four days a week, for an athlete who began two weeks ago', () => {
    const days = [1, 3, 5, 7, 8, 10, 12, 14].map((back) => shiftDay(TODAY, -back));
    expect(inDays(84, days).reasons[1]).toContain('about 4 days a week');
  });
});

test('an event limits the categories, however its editor typed them', () => {
  expect(categoriesOf({ categories: ['Mixed Doubles', 'OPEN'] })).toEqual(['open', 'doubles']);
  expect(categoriesOf({ categories: ['Elite 15'] })).toEqual(['open', 'pro', 'doubles', 'relay']);
});
