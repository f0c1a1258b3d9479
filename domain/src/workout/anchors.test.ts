import { describe, expect, it } from 'vitest';
import { fitted, kitOf, mainItems } from '../../test/support/fitting';
import { FULL_GYM } from '../athlete/kits';
import { JOINTS, LEVELS, SEXES } from '../model/vocabulary';

const anchor = (exerciseId, oneRepMaxShare, reps, options) => {
  const items = [{ exerciseId, reps, oneRepMaxShare, anchor: true }];
  return mainItems(fitted([{ format: 'straight', rounds: 4, restSec: 150, items }], options))[0];
};
const SQUATS_75_FOR_5 = { lifts: [{ id: 'back_squat', loadKg: 75, reps: 5 }] };

const squatLog = (outing) => ({
  id: 'log',
  localDate: '2027-01-04',
  startedAt: '2027-01-04T09:00:00.000Z',
  scores: [],
  secByCategory: {},
  evidence: {
    lifts: [
      {
        exerciseId: 'back_squat',
        sets: 4,
        reps: 8,
        missedReps: 0,
        loadKg: 60,
        leastKg: 60,
        mostKg: 60,
        plannedLoadKg: 60,
        ...outing,
      },
    ],
  },
});

describe('an anchor lift', () => {
  it('is a share of the athlete’s own 1RM, reached by ramp sets', () => {
    // 75 kg × 5 is a 1RM of 87.5 kg, and 80% of that is 70.
    expect(anchor('back_squat', 0.8, 5, { trainee: SQUATS_75_FOR_5 })).toMatchObject({
      loadKg: 70,
      reps: 5,
      rampSets: [
        { loadKg: 20, reps: 8 },
        { loadKg: 35, reps: 5 },
        { loadKg: 50, reps: 3 },
      ],
    });
  });

  it('with bells of 16 and 24 kg adds reps until the next is in reach, then takes it with fewer', () => {
    const options = {
      kit: kitOf(['kettlebell'], { kettlebell: [16, 24] }),
      trainee: { lifts: [{ id: 'kb_goblet_squat', loadKg: 16, reps: 19 }] },
    };
    const sets = [0.65, 0.7, 0.75, 0.8, 0.875].map((share) =>
      anchor('back_squat', share, 8, options),
    );
    expect(sets.map(({ loadKg, reps }) => `${reps} × ${loadKg}`)).toEqual([
      '10 × 16',
      '13 × 16',
      '17 × 16',
      '20 × 16',
      '6 × 24',
    ]);
  });

  it('with bells of 8 and 24 kg, and the 24 out of reach, takes a form that the 8 can build', () => {
    const options = { kit: kitOf(['kettlebell'], { kettlebell: [8, 24] }) };
    const sets = [0.68, 0.73, 0.78].map((share) => anchor('back_squat', share, 8, options));
    expect(sets.map(({ exerciseId, loadKg }) => [exerciseId, loadKg])).toEqual(
      Array(3).fill(['kb_split_squat', 8]),
    );
    expect(sets[2].reps).toBeGreaterThan(sets[0].reps);
  });

  const KITS = {
    'a gym': FULL_GYM,
    'light dumbbells': kitOf(['dumbbell'], { dumbbell: [5, 5] }),
    'a pair of 8s': kitOf(['dumbbell'], { dumbbell: [8, 8] }),
    'a pair of 12s': kitOf(['dumbbell'], { dumbbell: [12, 12] }),
    'heavy dumbbells': kitOf(['dumbbell'], { dumbbell: [24, 24] }),
    'one bell': kitOf(['kettlebell'], { kettlebell: [16] }),
    'no kit': kitOf(),
  };
  const athletes = LEVELS.flatMap((level) =>
    SEXES.flatMap((sex) =>
      [[], ...JOINTS.map((joint) => [joint])].map((sparedJoints) => ({ level, sex, sparedJoints })),
    ),
  );

  it.each(Object.keys(KITS))('with %s stays one exercise, and rises on most steps', (name) => {
    for (const trainee of athletes)
      for (const lift of ['back_squat', 'deadlift']) {
        const weeks = [0.625, 0.65, 0.675, 0.7, 0.725, 0.75, 0.775, 0.8, 0.825, 0.85].map((share) =>
          anchor(lift, share, 8, { kit: KITS[name], trainee }),
        );
        const label = JSON.stringify([trainee, weeks]);
        const rises = weeks
          .slice(1)
          .filter(
            ({ loadKg = 0, reps }, index) =>
              loadKg > (weeks[index].loadKg ?? 0) || reps > weeks[index].reps,
          );
        expect(new Set(weeks.map(({ exerciseId }) => exerciseId)).size, label).toBe(1);
        expect(rises.length, label).toBeGreaterThanOrEqual(7);
      }
  });

  it('turns to one leg and a slow tempo when the weights are light for the athlete', () => {
    const item = anchor('deadlift', 0.7, 8, {
      kit: KITS['light dumbbells'],
      trainee: { sex: 'men' },
    });
    expect(item).toMatchObject({
      exerciseId: 'db_single_leg_deadlift',
      loadKg: 5,
      note: expect.stringContaining('3 s'),
    });
  });

  it('says why its load changed, and keeps the last one when the athlete declines', () => {
    const after = (outing, tweaks?) =>
      anchor('back_squat', 0.7, 8, { trainee: SQUATS_75_FOR_5, logs: [squatLog(outing)], tweaks });
    expect(
      after({ repsLeft: 3, loadKg: 57.5, leastKg: 57.5, mostKg: 57.5, plannedLoadKg: 57.5 }).reason,
    ).toBe('Up 2.5 kg: you had 3 reps left');
    expect(after({ reps: 6, missedReps: 5 }).reason).toMatch(
      /^Down .*: you missed 5 reps last time$/,
    );
    expect(after({ reps: 6, missedReps: 5 }, { keepLast: true })).toMatchObject({
      loadKg: 60,
      reps: 8,
    });
  });
});
