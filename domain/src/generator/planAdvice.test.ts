import { describe, expect, it } from 'vitest';
import { summariseLog } from '../log/logSummary';
import { beginWorkout, logOf } from '../timer/liveWorkout';
import { adviceFor, replaceableSession } from './planAdvice';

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
const advice = (fields) => adviceFor({ logs: [], workouts, ...fields }, TODAY);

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
      advice({ logs: [{ localDate, workoutId, kind }] })?.ease;
    expect(after('2027-01-12', 'legs')).toBe('tired_legs');
    expect(after('2027-01-12', 'gone', 'simulation')).toBe('tired_legs');
    expect([
      after('2027-01-11', 'legs'),
      after('2027-01-12', 'arms'),
      after('2027-01-12', 'light'),
    ]).toEqual([undefined, undefined, undefined]);
  });

  it('goes by the work that a log holds, even for a draft that was never saved', () => {
    const origin = { now: '2027-01-12T12:00:00Z', userId: 'me', newId: () => 'new' };
    const easeAfter = (blocks, blocksDone, activeSec = 600) => {
      const live = beginWorkout({ workout: { title: 'Draft', blocks } }, origin);
      const splits = blocksDone.map((blockOrder) => ({ blockOrder, elapsedSec: 60 }));
      const log = logOf(live, { splits, activeSec, startedAt: origin.now }, {}, origin);
      return advice({ logs: [{ ...summariseLog(log), localDate: '2027-01-12' }] })?.ease;
    };
    const blocks = [workouts.arms, workouts.legs].map(({ blocks: [block] }, order) => ({
      ...block,
      order,
    }));
    expect(easeAfter(blocks, [0, 1])).toBe('tired_legs');
    expect(easeAfter(blocks, [0])).toBeUndefined();
    expect(easeAfter(blocks, [], 1800)).toBe('tired_legs');

    const wallBalls = (rounds) => [
      {
        order: 0,
        role: 'main',
        format: 'for_time',
        rounds,
        items: [{ exerciseId: 'wall_ball', reps: 20, loadKg: 6 }],
      },
    ];
    expect([easeAfter(wallBalls(5), [0]), easeAfter(wallBalls(4), [0])]).toEqual([
      'tired_legs',
      undefined,
    ]);
  });

  it('counts a leg day that was ticked off, but not one that was skipped', () => {
    expect(advice({ plan: planOf([session('2027-01-12', { status: 'done' })]) }).ease).toBe(
      'tired_legs',
    );
    expect(
      advice({ plan: planOf([session('2027-01-12', { status: 'skipped' })]) }),
    ).toBeUndefined();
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
