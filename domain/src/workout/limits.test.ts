import { describe, expect, it } from 'vitest';
import {
  fitted,
  FULL_SIMULATION,
  kitOf,
  mainItems,
  once,
  traineeOf,
} from '../../test/support/fitting';
import { FULL_GYM } from '../athlete/kits';
import { exerciseOf, EXERCISES } from '../catalog/exercises';
import { JOINTS, RACE_PARTS } from '../model/vocabulary';
import { standInText } from './describe';
import { planLimitsNotice } from './notices';
import { validateWorkout } from './validate';

const KNEES = { sparedJoints: ['knees'] };
const SQUATS = [{ format: 'straight', rounds: 4, items: [{ exerciseId: 'back_squat', reps: 5 }] }];

describe('an athlete’s limits', () => {
  it('replace an unwanted exercise with a labelled stand-in, and say why', () => {
    const workout = fitted(SQUATS, { trainee: { excludedExerciseIds: ['back_squat'] } });
    expect(mainItems(workout).map((item) => [item.exerciseId, standInText(item)])).toEqual([
      ['front_squat', 'In place of Back squat'],
    ]);
    expect(workout.notices).toEqual(['Changed as you asked. Your limits are in Settings.']);
  });

  it('turn to the hips when sore knees rule out every squat and lunge', () => {
    const [item] = mainItems(fitted(SQUATS, { trainee: KNEES }));
    expect(exerciseOf(item.exerciseId)).toMatchObject({ pattern: 'hinge', equipment: 'barbell' });
  });

  it('keep running when only the knees are spared', () => {
    const [item] = mainItems(fitted([once({ exerciseId: 'run' })], { trainee: KNEES }));
    expect(item.exerciseId).toBe('run');
  });

  it('keep a quiet home free of jumps, but not of its door or of the gym', () => {
    const blocks = [once({ exerciseId: 'run' }, { exerciseId: 'burpee' })];
    const home = kitOf(['running_space']);
    const idsWith = (kit) =>
      mainItems(fitted(blocks, { kit, trainee: { quiet: true, kits: [home, FULL_GYM] } })).map(
        ({ exerciseId }) => exerciseId,
      );
    expect([idsWith(home), idsWith(FULL_GYM)]).toEqual([
      ['run', 'step_back_burpee'],
      ['run', 'burpee'],
    ]);
  });

  it('name the parts of the race that a session no longer rehearses', () => {
    const blocks = [once({ exerciseId: 'wall_ball', reps: 20 }, { exerciseId: 'run' })];
    expect(fitted(blocks, { trainee: KNEES }).notices).toEqual([
      'Changed to spare your knees. Stand-ins do not rehearse the race’s wall balls. Your limits are in Settings.',
    ]);
  });

  it('leave every part of the race a stand-in, with no kit and every joint spared', () => {
    const workout = fitted(FULL_SIMULATION, { kit: kitOf(), trainee: { sparedJoints: JOINTS } });
    expect(new Set(mainItems(workout).map((item) => item.standsInFor))).toEqual(
      new Set(RACE_PARTS),
    );
    const all = workout.blocks.flatMap(({ items }) => items);
    expect(all.flatMap(({ exerciseId }) => exerciseOf(exerciseId).stresses)).toEqual([]);
  });

  it('take strides away with running, and let a treadmill stand in at no cost', () => {
    const trainee = { excludedExerciseIds: ['run'], kits: [FULL_GYM] };
    const workout = fitted([once({ exerciseId: 'run' }, { exerciseId: 'strides' })], { trainee });
    const all = workout.blocks.flatMap(({ items }) => items);
    expect(all.map(({ exerciseId }) => exerciseOf(exerciseId).equipment)).not.toContain(
      'running_space',
    );
    expect(mainItems(workout)[0].exerciseId).toBe('treadmill_run');
    expect(planLimitsNotice(traineeOf(trainee))).toBeUndefined();
  });

  it('still give a session that opens when they rule out everything', () => {
    const excludedExerciseIds = EXERCISES.map(({ id }) => id);
    expect(validateWorkout(fitted(SQUATS, { trainee: { excludedExerciseIds } }))).toEqual([]);
  });

  it('do not change the race itself', () => {
    const race = { ...FULL_SIMULATION, kind: 'race' };
    expect(mainItems(fitted(race, { trainee: KNEES }))).toEqual(mainItems(fitted(race)));
  });

  it('give the plan a warning only when they cost a part of the race', () => {
    expect(planLimitsNotice(traineeOf({ excludedExerciseIds: ['deadlift'] }))).toBeUndefined();
    expect(planLimitsNotice(traineeOf({ excludedExerciseIds: ['burpee_broad_jump'] }))).toMatch(
      /^This plan leaves out burpee broad jump, as you asked\..*do not prepare you for it/,
    );
  });
});
