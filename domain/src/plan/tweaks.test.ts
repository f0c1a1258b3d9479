import { describe, expect, it } from 'vitest';
import { mainItems, once, ONE_BELL, specOf } from '../../test/support/fitting';
import { NOW, smallPlan, TRAINEE } from '../../test/support/smallPlan';
import { FULL_GYM } from '../athlete/kits';
import { Refusal } from '../model/origin';
import { refitPlan, withOwnWorkout, withSession } from './personalise';
import { sessionOf } from './sessionStatus';
import { nextSwap, otherPlaces, swapChoices, swapTweak, timeLimits, tweakSession } from './tweaks';

const trainee = { ...TRAINEE, kits: [FULL_GYM, ONE_BELL] };
const items = [
  { exerciseId: 'sled_push', distanceM: 25 },
  { exerciseId: 'kb_goblet_squat', reps: 12 },
];
const spec = specOf([{ format: 'straight', rounds: 10, restSec: 90, items }]);

const base = smallPlan();
const plan = refitPlan(
  withSession(base, { ...sessionOf(base, 'wed1'), spec }),
  trainee,
  '2027-03-01',
);
const workoutOf = (each) => each.workouts[sessionOf(each, 'wed1').workoutId];
const tweaked = (change, from = plan) => tweakSession(from, 'wed1', change, trainee);

function tapSwap(from, index, id = 'wed1') {
  const session = sessionOf(from, id);
  const item = mainItems(from.workouts[session.workoutId])[index];
  const choices = swapChoices(from, session, item, trainee);
  return tweakSession(
    from,
    id,
    swapTweak(session, choices.planned, nextSwap(choices, item)),
    trainee,
  );
}

describe('one-tap changes', () => {
  it.each([{ kitId: 'kit' }, { kitId: 'no-kit' }, { maxMin: 20 }, { easier: true }])(
    '%o keeps the purpose, and undoing it restores the session exactly',
    (change) => {
      const changed = tweaked(change);
      expect(workoutOf(changed).blocks).not.toEqual(workoutOf(plan).blocks);
      expect(workoutOf(changed).purpose).toBe('A purpose.');
      expect(tweaked({ [Object.keys(change)[0]]: undefined }, changed)).toEqual(plan);
    },
  );

  it('add up, and outlast a refit', () => {
    const both = refitPlan(
      tweaked({ maxMin: 20 }, tweaked({ kitId: 'kit' })),
      { ...trainee, fiveKmSec: 1300 },
      '2027-03-01',
    );
    expect(workoutOf(both).estDurationMin).toBeLessThanOrEqual(20);
    expect(mainItems(workoutOf(both))[0].standsInFor).toBe('sled_push');
  });

  it('offer the other kits, and the same shorter lengths before and after a cut', () => {
    expect(otherPlaces(sessionOf(plan, 'wed1'), trainee).map((kit) => kit.name)).toEqual([
      'Kit',
      'Outdoors',
      'No kit',
    ]);
    for (const each of [plan, tweaked({ maxMin: 20 })])
      expect(timeLimits(each, sessionOf(each, 'wed1'), trainee)).toEqual([15, 20, 30, 40, 45]);
  });

  it('swap through exercises of the same pattern, and come back to the planned one', () => {
    const seen = [];
    let current = plan;
    for (let taps = 0; taps < 6; taps++) {
      current = tapSwap(current, 1);
      seen.push(mainItems(workoutOf(current))[1].exerciseId);
    }
    expect(new Set(seen).size).toBe(6);
    expect(seen.filter((id) => !/squat/.test(id))).toEqual([]);
    expect(current).toEqual(plan);
  });

  it('swap a long run only for what can be kept up as long', () => {
    const [item] = mainItems(plan.workouts['workout-sat1']);
    const { options } = swapChoices(plan, sessionOf(plan, 'sat1'), item, trainee);
    expect(options.map(({ id }) => id)).toEqual([
      'treadmill_run',
      'bike',
      'row',
      'ski',
      'treadmill_incline_walk',
    ]);
  });

  it('swap a stand-in for another way to do the station’s job, not for a slow lift', () => {
    const ski = specOf([once({ exerciseId: 'ski', distanceM: 1000 })]);
    const skiing = withSession(plan, { ...sessionOf(plan, 'wed1'), spec: ski });
    const home = tweaked({ kitId: 'kit' }, skiing);
    const [item] = mainItems(workoutOf(home));
    const { options } = swapChoices(home, sessionOf(home, 'wed1'), item, trainee);
    expect([item.exerciseId, options[0].id]).toEqual(['kb_swing', 'shadow_boxing']);
    expect(options.filter(({ uses }) => !uses.includes('circuit'))).toEqual([]);
  });

  it('let go of a swap that the new kit cannot do', () => {
    const moved = tweaked(
      { kitId: 'kit' },
      tweaked({ swaps: [{ fromExerciseId: 'kb_goblet_squat', toExerciseId: 'back_squat' }] }),
    );
    expect(mainItems(workoutOf(moved)).at(-1).exerciseId).toBe('kb_goblet_squat');
  });

  it('never overwrite a hand edit', () => {
    const edited = withOwnWorkout(plan, 'wed1', workoutOf(plan), {
      userId: 'sam',
      now: NOW,
      newId: () => 'own',
    });
    expect(() => tweaked({ easier: true }, edited)).toThrow(Refusal);
  });
});
