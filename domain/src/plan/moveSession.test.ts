import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { NOW, smallPlan, TRAINEE, withTimeOff } from '../../test/support/smallPlan';
import { FULL_GYM } from '../athlete/kits';
import { moveOptions, moveSession } from './moveSession';
import { isOpen, markDone, sessionOf, skipSession } from './sessionStatus';

const START = '2027-03-01';
const warningsOn = (plan, id, day, today = START, trainee = TRAINEE) =>
  moveOptions(plan, id, trainee, today).find((option) => option.day === day).warnings;

describe('moving a session', () => {
  test('into the next week renumbers both weeks', () => {
    const plan = moveSession(smallPlan(), 'sat1', '2027-03-09', TRAINEE, START);
    expect(plan.sessions.slice(0, 6).map(({ id, week, day }) => `${id} ${week}.${day}`)).toEqual([
      'mon1 1.1',
      'wed1 1.2',
      'mon2 2.1',
      'sat1 2.2',
      'wed2 2.3',
      'sat2 2.4',
    ]);
    expect(sessionOf(plan, 'sat1')).toMatchObject({ dayOffset: 1 });
  });

  test('onto another session swaps the two', () => {
    const plan = moveSession(smallPlan(), 'mon1', '2027-03-06', TRAINEE, START);
    expect(['mon1', 'sat1'].map((id) => sessionOf(plan, id).scheduledDate)).toEqual([
      '2027-03-06',
      START,
    ]);
  });

  test('fits it to the new day’s kit, and says so first', () => {
    const home = { id: 'home', name: 'Home', equipment: ['running_space'], weightsKg: {} };
    const trainee = {
      ...TRAINEE,
      kits: [home, FULL_GYM],
      weekdayKits: [{ weekday: 3, kitId: 'gym' }],
    };
    expect(warningsOn(smallPlan(), 'wed1', '2027-03-04', START, trainee)).toEqual([
      'Sleds would need stand-ins with your Home kit.',
    ]);
    const { blocks } = moveSession(smallPlan(), 'wed1', '2027-03-04', trainee, START).workouts[
      'workout-wed1'
    ];
    const items = blocks.flatMap((block) => block.items);
    expect(items.map((item) => item.exerciseId)).not.toContain('sled_push');
    expect(items.map((item) => item.standsInFor)).toContain('sled_push');
  });

  test('leaves "only 20 minutes" behind with the old day, and keeps "easier"', () => {
    const plan = smallPlan();
    plan.sessions[0].tweaks = { maxMin: 20, easier: true };
    const moved = moveSession(plan, 'mon1', '2027-03-05', TRAINEE, START);
    expect(sessionOf(moved, 'mon1').tweaks).toEqual({ easier: true });
  });

  test.each([
    ['race', '2027-04-02', 'change the race date'],
    ['wed5', '2027-04-03', 'on or after race day'],
    ['wed2', '2027-03-07', 'has passed'],
    ['wed2', '2027-03-08', 'already trained'],
    ['wed2', '2027-03-12', 'time off'],
    ['mon2', '2027-03-09', 'Undo this session'],
  ])('%s to %s is refused: %s', (id, day, cause) => {
    const plan = withTimeOff(markDone(smallPlan(), 'mon2', NOW), '2027-03-12', '2027-03-14');
    expect(() => moveSession(plan, id, day, TRAINEE, '2027-03-08')).toThrow(cause);
  });

  test('any run of offered moves keeps one session a day, and the race last', () => {
    const picks = fc.array(fc.tuple(fc.nat(), fc.nat()), { maxLength: 8 });
    const property = fc.property(picks, (moves) => {
      let plan = skipSession(smallPlan(), 'wed2', NOW);
      for (const [which, where] of moves) {
        const open = plan.sessions.filter(isOpen).slice(0, -1);
        const { id } = open[which % open.length];
        const options = moveOptions(plan, id, TRAINEE, '2027-03-05');
        plan = moveSession(plan, id, options[where % options.length].day, TRAINEE, '2027-03-05');
      }
      expect(new Set(plan.sessions.map((each) => each.scheduledDate)).size).toBe(15);
      expect(plan.sessions.at(-1)).toMatchObject({ id: 'race', scheduledDate: '2027-04-03' });
    });
    fc.assert(property, { seed: 3, numRuns: 30 });
  });
});

describe('warnings', () => {
  test('two hard days back to back are named in order', () => {
    expect(warningsOn(smallPlan(), 'wed1', '2027-03-02')).toEqual([
      'Hard days back to back: Intervals, then Sleds.',
    ]);
    expect(warningsOn(smallPlan(), 'wed1', '2027-03-04')).toEqual([]);
  });

  test('a hard day that was skipped or missed is no hard day', () => {
    expect(warningsOn(skipSession(smallPlan(), 'mon1', NOW), 'wed1', '2027-03-02')).toEqual([]);
    expect(warningsOn(smallPlan(), 'wed1', '2027-03-02', '2027-03-02')).toEqual([]);
  });

  test('the session that is swapped away is checked too', () => {
    const plan = moveSession(smallPlan(), 'sat1', '2027-03-07', TRAINEE, START);
    expect(warningsOn(plan, 'sat1', '2027-03-03')).toEqual([
      'Hard days back to back: Sleds, then Intervals.',
    ]);
  });

  test('a long run on the eve of the race is too close', () => {
    expect(warningsOn(smallPlan(), 'sat4', '2027-04-02')).toEqual([
      'Long run would be too close to your race to recover from.',
    ]);
  });

  test('a missed session is offered the days from today, and a swap says what it costs', () => {
    const options = moveOptions(smallPlan(), 'mon1', TRAINEE, '2027-03-06');
    expect(options[0]).toEqual({
      day: '2027-03-06',
      swapsWith: 'Long run',
      warnings: ['Long run would count as missed instead.'],
    });
    expect(options.at(-1).day).toBe('2027-03-12');
  });
});
