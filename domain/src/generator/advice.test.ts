import { describe, expect, it } from 'vitest';
import { isLegDay } from '../workout/legDay';
import { adviceFor, replaceableSession } from './advice';

const TODAY = '2027-01-13';
const sets = (exerciseId, rpe = 8) => ({
  title: 'Heavy day',
  blocks: [{ role: 'main', format: 'straight', items: [{ exerciseId, reps: 8, rpe }] }],
});
const workouts = { legs: sets('back_squat'), arms: sets('kb_press'), light: sets('back_squat', 5) };
const session = (scheduledDate, fields) => ({
  scheduledDate,
  status: 'upcoming',
  kind: 'functional',
  hard: false,
  workoutId: 'legs',
  ...fields,
});
const planOf = (sessions, raceDate = '2027-04-01') => ({
  enrollment: { raceDate },
  sessions,
  workouts,
});
const advice = (fields) => adviceFor({ logs: [], ...fields }, TODAY);

describe('knowing the plan', () => {
  it('eases off in the last seven days before the race, with or without a plan', () => {
    expect(advice({ plan: planOf([], '2027-01-19') })).toMatchObject({
      ease: 'race_week',
      reason: expect.stringContaining('in 6 days'),
    });
    expect(advice({ raceDate: '2027-01-14' }).reason).toContain('Your race is tomorrow');
    expect(advice({ raceDate: '2027-01-20' })).toBeUndefined();
    expect(advice({ raceDate: '2027-01-12' })).toBeUndefined();
  });

  it('spares the legs the day after heavy leg work or a simulation', () => {
    const after = (localDate, workoutId, kind) =>
      advice({ plan: planOf([]), logs: [{ localDate, workoutId, kind }] })?.ease;
    expect(after('2027-01-12', 'legs')).toBe('tired_legs');
    expect(after('2027-01-12', 'gone', 'simulation')).toBe('tired_legs');
    expect([
      after('2027-01-11', 'legs'),
      after('2027-01-12', 'arms'),
      after('2027-01-12', 'light'),
    ]).toEqual([undefined, undefined, undefined]);
  });

  it('goes by what a log says of the work done, where a hundred wall balls make a leg day', () => {
    const after = (rounds) => {
      const items = [{ exerciseId: 'wall_ball', reps: 20, loadKg: 6 }];
      const legDay = isLegDay([{ role: 'main', format: 'for_time', rounds, items }]);
      return advice({
        plan: planOf([]),
        logs: [{ localDate: '2027-01-12', workoutId: 'legs', legDay }],
      })?.ease;
    };
    expect([after(5), after(4)]).toEqual(['tired_legs', undefined]);
  });

  it('keeps the athlete fresh for tomorrow’s key session, and names it', () => {
    expect(advice({ plan: planOf([session('2027-01-14', { hard: true })]) }).reason).toContain(
      'Heavy day',
    );
    expect(
      advice({ plan: planOf([session('2027-01-14'), session('2027-01-15', { hard: true })]) }),
    ).toBeUndefined();
  });

  it('stands in only for an open session today, and never for the race', () => {
    const replaceable = (fields) =>
      replaceableSession(planOf([session(TODAY, fields)]), TODAY) !== undefined;
    expect([{}, { status: 'done' }, { kind: 'race' }].map(replaceable)).toEqual([
      true,
      false,
      false,
    ]);
  });
});
