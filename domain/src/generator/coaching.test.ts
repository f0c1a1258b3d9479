import { describe, expect, it } from 'vitest';
import { kitOf, mainItems, mainOf, traineeOf } from '../../test/support/fitting';
import { FULL_GYM } from '../athlete/kits';
import { exerciseOf } from '../catalog/exercises';
import { median, sumOf } from '../model/arithmetic';
import { LEVELS, TRAINING_FOCUSES } from '../model/vocabulary';
import { generateWorkout } from './generate';

const BELL = kitOf(['running_space', 'kettlebell'], { kettlebell: [16] });
const TREADMILL = kitOf(['treadmill', 'dumbbell'], { dumbbell: [7, 7, 12.5, 12.5, 20] });
const DUMBBELLS = kitOf(['dumbbell'], { dumbbell: [10, 10] });
const KITS = [FULL_GYM, BELL, TREADMILL, DUMBBELLS, kitOf(['running_space']), kitOf()];

/** A workout for each combination. */
function across({
  kits = KITS,
  levels = LEVELS,
  focuses = TRAINING_FOCUSES,
  lengths = [20, 35, 45, 60],
  sex = 'women',
  seeds = 1,
  ...fields
}) {
  const workouts = [];
  for (const level of levels) {
    const trainee = traineeOf({ level, sex });
    for (const kit of kits)
      for (const focus of focuses)
        for (const durationMin of lengths)
          for (let count = 0; count < seeds; count++)
            workouts.push(
              generateWorkout({
                trainee,
                kit,
                focus,
                durationMin,
                seed: workouts.length,
                ...fields,
              }),
            );
  }
  return workouts;
}

const exercisesOf = (items) => items.map(({ exerciseId }) => exerciseOf(exerciseId));
const idsOf = (workouts) => new Set(workouts.flatMap(mainItems).map((item) => item.exerciseId));

describe('any workout', () => {
  it('has no movement in two blocks, cardio aside', () => {
    for (const workout of across({ lengths: [45, 60, 80] })) {
      const movements = mainOf(workout).flatMap(({ items }) => [
        ...new Set(
          exercisesOf(items)
            .filter(({ pattern, movement }) => pattern !== 'cardio' || movement === 'burpee')
            .map(({ id, equipment, movement }) => (equipment === 'sled' ? id : movement)),
        ),
      ]);
      expect(movements, workout.title).toEqual([...new Set(movements)]);
    }
  });

  it('gives a trained athlete no marching, shadow boxing or kneeling', () => {
    const ids = idsOf(
      [undefined, 'race'].flatMap((style) => across({ levels: LEVELS.slice(1), style })),
    );
    const easyIds = ['fast_march', 'step_jack', 'shadow_boxing', 'jog_on_spot', 'knee_push_up'];
    expect(easyIds.filter((id) => ids.has(id))).toEqual([]);
  });

  it('never runs over by more than two minutes in an hour', () => {
    expect(Math.max(...across({ lengths: [60] }).map((each) => each.estDurationMin))).toBeLessThan(
      63,
    );
  });

  it('starts a treadmill at most 11 times, and never for under a minute', () => {
    for (const workout of across({
      kits: [TREADMILL],
      focuses: ['endurance'],
      lengths: [10, 30, 60],
      seeds: 4,
    })) {
      const runs = mainOf(workout).flatMap(({ items, rounds }) =>
        items
          .filter(({ exerciseId }) => exerciseId === 'treadmill_run')
          .map((run) => ({ rounds, ...run })),
      );
      expect(sumOf(runs.map(({ rounds }) => rounds))).toBeLessThanOrEqual(11);
      expect(runs.filter(({ durationSec }) => durationSec < 60)).toEqual([]);
    }
  });
});

describe('a heavy squat or deadlift', () => {
  it('is built up to in the shortest workouts, and as a second lift', () => {
    const lifts = across({
      kits: [FULL_GYM, kitOf(['kettlebell'])],
      levels: ['advanced'],
      focuses: ['strength'],
      lengths: [10, 15, 55],
      seeds: 4,
    })
      .flatMap(mainItems)
      .filter(({ exerciseId }) => /front_squat|double_deadlift|db_romanian/.test(exerciseId));
    expect(lifts.length).toBeGreaterThan(15);
    expect(lifts.filter(({ rampSets }) => !rampSets)).toEqual([]);
  });
});

describe('a beginner', () => {
  it('ends a long workout with easy aerobic work, not a third circuit', () => {
    for (const workout of across({ levels: ['beginner'], focuses: ['stamina'], lengths: [70, 90] }))
      expect(mainOf(workout).at(-1).title).toBe('Easy finish');
  });

  it('squats or lunges, hinges, pushes and pulls in strength work, in at most four sets', () => {
    for (const workout of across({
      levels: ['beginner'],
      focuses: ['strength'],
      lengths: [25, 35, 45, 60],
      seeds: 2,
    })) {
      const patterns = exercisesOf(mainItems(workout)).map(({ pattern }) =>
        pattern.replace('lunge', 'squat'),
      );
      expect(patterns).toEqual(expect.arrayContaining(['squat', 'hinge', 'push', 'pull']));
      expect(Math.max(...mainOf(workout).map(({ rounds }) => rounds))).toBeLessThanOrEqual(4);
    }
  });

  it('does more reps when the only weight is light', () => {
    const bag = kitOf(['sandbag'], { sandbag: [15] });
    const squatReps = (sex) =>
      across({ sex, kits: [bag], levels: ['beginner'], focuses: ['strength'], lengths: [45] })
        .flatMap(mainItems)
        .find(({ exerciseId }) => exerciseId === 'sandbag_squat').reps;
    expect(['women', 'men'].map(squatReps)).toEqual([6, 10]);
  });

  it('does at most 150 squats and lunges in a race-style workout without kit', () => {
    for (const workout of across({
      levels: ['beginner'],
      kits: [kitOf()],
      lengths: [20, 30, 45],
      style: 'race',
      seeds: 3,
    })) {
      const reps = mainOf(workout).flatMap(({ items, rounds }) =>
        items
          .filter(({ exerciseId }) => ['squat', 'lunge'].includes(exerciseOf(exerciseId).pattern))
          .map((item) => rounds * item.reps),
      );
      expect(sumOf(reps)).toBeLessThanOrEqual(150);
    }
  });
});

describe('the kit at hand', () => {
  const strength = { levels: ['intermediate'], focuses: ['strength'], seeds: 2 };

  it('is used in full: both dumbbells for squats, and a row', () => {
    for (const workout of across({ ...strength, kits: [DUMBBELLS], lengths: [35, 45] }))
      expect([...idsOf([workout])]).toEqual(expect.arrayContaining(['db_front_squat', 'db_row']));
  });

  it('is held in the form that makes its load right', () => {
    const itemsFor = (fields) =>
      across({ ...strength, lengths: [35], kits: [DUMBBELLS], ...fields }).flatMap(mainItems);
    const squats = itemsFor({ levels: ['beginner'] }).filter(({ exerciseId }) =>
      exerciseId.includes('squat'),
    );
    expect(squats.map(({ exerciseId }) => exerciseId)).toEqual([
      'db_goblet_squat',
      'db_goblet_squat',
    ]);
    const hinge = itemsFor({ sex: 'men' }).find(({ exerciseId }) =>
      exerciseId.includes('deadlift'),
    );
    expect(hinge.note).toContain('in each hand');
    const bag = itemsFor({
      sex: 'men',
      levels: ['advanced'],
      kits: [kitOf(['sandbag'], { sandbag: [15] })],
    });
    expect(bag.map(({ exerciseId }) => exerciseId)).toContain('hamstring_bridge');
  });

  it('is worked on one leg when it is light for the athlete', () => {
    const ids = idsOf(
      across({ ...strength, levels: ['advanced'], sex: 'men', kits: [BELL], lengths: [35] }),
    );
    expect([...ids]).toEqual(expect.arrayContaining(['kb_split_squat', 'kb_single_leg_deadlift']));
    expect(ids).not.toContain('kb_deadlift');
  });
});

describe('the race style', () => {
  const race = (focus) =>
    across({
      style: 'race',
      kits: [FULL_GYM],
      levels: ['intermediate'],
      focuses: [focus],
      lengths: [30, 45, 60],
      seeds: 4,
    });
  const runM = (focus) =>
    median(
      race(focus)
        .flatMap(mainItems)
        .filter(({ exerciseId }) => exerciseId === 'run')
        .map(({ distanceM }) => distanceM),
    );

  it('has long runs for endurance and short ones for strength', () => {
    expect(runM('endurance')).toBeGreaterThanOrEqual(500);
    expect(runM('strength')).toBeLessThanOrEqual(300);
  });

  it('repeats its stations at race load or more for strength', () => {
    const blocks = race('strength').flatMap(mainOf);
    expect(Math.min(...blocks.map(({ rounds }) => rounds))).toBeGreaterThanOrEqual(2);
    const sleds = blocks
      .flatMap(({ items }) => items)
      .filter(({ exerciseId }) => exerciseId === 'sled_push');
    // The Open women's sled is 102 kg.
    expect(Math.min(...sleds.map(({ loadKg }) => loadKg))).toBe(110);
  });
});

describe('a race-style workout in a park', () => {
  it('has no station that needs a door frame', () => {
    const park = across({ style: 'race', kits: [kitOf(['running_space'])], lengths: [20, 35] });
    expect([...idsOf(park)].filter((id) => id.includes('doorway'))).toEqual([]);
  });
});

describe('partners', () => {
  const conditioning = { style: 'partner', focuses: ['endurance', 'stamina'], seeds: 2 };

  it('are not asked to run together on a treadmill', () => {
    const notes = across({ ...conditioning, kits: [TREADMILL] })
      .flatMap(mainOf)
      .map(({ note }) => note);
    expect(notes.filter((note) => note.includes('together'))).toEqual([]);
  });

  it('each get their own lift and reps from one bell', () => {
    const notes = across({
      style: 'partner',
      partner: { sex: 'men', level: 'beginner' },
      levels: ['beginner'],
      focuses: ['strength'],
      kits: [BELL],
      lengths: [45],
    })
      .flatMap(mainItems)
      .map(({ note }) => note)
      .join();
    expect(notes).toContain('Partner: Goblet squat, 6 reps, 16 kg.');
    expect(notes).toContain('Partner: 12 reps.');
  });

  it('do not wait for each other’s floor work', () => {
    const items = across({ ...conditioning, kits: [kitOf(), kitOf(['running_space'])] }).flatMap(
      mainItems,
    );
    expect(
      items.filter(({ inTurns, exerciseId }) => inTurns && !exerciseOf(exerciseId).station),
    ).toEqual([]);
  });

  it('never need their one bell at the same time', () => {
    const circuits = across({
      ...conditioning,
      kits: [kitOf(['kettlebell'], { kettlebell: [16] })],
    })
      .flatMap(mainOf)
      .filter(({ note }) => note.includes('apart'));
    expect(circuits.length).toBeGreaterThan(10);
    for (const { items, note } of circuits) {
      const apart = note.includes('one exercise') ? 1 : 2;
      expect(
        items.filter((item, place) => item.loadKg && items[(place + apart) % items.length].loadKg),
      ).toEqual([]);
    }
  });
});

describe('limits', () => {
  it('leave a workout of every length, whatever they rule out together', () => {
    const trainee = traineeOf({ level: 'beginner', sparedJoints: ['knees', 'shoulders', 'back'] });
    for (const style of [undefined, 'race', 'partner'])
      for (const workout of across({
        trainee,
        style,
        quiet: true,
        levels: ['beginner'],
        kits: [kitOf()],
        lengths: [10, 45, 90],
      }))
        expect(exercisesOf(mainItems(workout)).flatMap(({ stresses }) => stresses)).toEqual([]);
  });
});
