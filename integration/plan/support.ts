import { FULL_GYM } from '@hyrox/domain/athlete/kits';
import { builtInPrograms } from '../../backend/content/programs/catalogue';
import { startedPlan } from '../../domain/test/support/livedPlan';
import { aProfile } from '../../domain/test/support/profile';

export const HOME = {
  id: 'home',
  name: 'Home',
  equipment: ['running_space', 'kettlebell'],
  weightsKg: { kettlebell: [12] },
};

export const TEMPLATE = builtInPrograms().find(({ id }) => id === 'open-intermediate-12w-4d');

/** Twelve weeks from Monday 1 March 2027 to Saturday 22 May, on Monday, Wednesday, Friday and Saturday. */
export const aPlan = (answers = {}, request = {}) =>
  startedPlan(TEMPLATE, {
    profile: aProfile({ kits: [FULL_GYM, HOME], fiveKmSec: 1500, ...answers }),
    trainingDays: [1, 3, 5, 6],
    ...request,
  });

export const sessionOn = (plan, day) => plan.sessions.find((each) => each.scheduledDate === day);

export const workoutOn = (plan, day) => plan.workouts[sessionOn(plan, day).workoutId];

export const exercisesOn = (plan, day) =>
  workoutOn(plan, day).blocks.flatMap(({ items }) => items.map(({ exerciseId }) => exerciseId));

/** What the athlete sees of the sessions from `from` up to `before`. */
export const shown = (plan, from = '', before = '9') =>
  plan.sessions
    .filter(({ scheduledDate }) => from <= scheduledDate && scheduledDate < before)
    .map(({ id, scheduledDate, status, phase, workoutId }) => {
      const { title, estDurationMin, blocks } = plan.workouts[workoutId];
      return { id, scheduledDate, status, phase, title, estDurationMin, blocks };
    });
