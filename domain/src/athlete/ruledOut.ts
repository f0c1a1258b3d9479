import { type Exercise } from '../model/exercise';
import { type Joint } from '../model/vocabulary';

/** What an athlete has asked never to be given. */
export interface ExerciseLimits {
  sparedJoints?: readonly Joint[];
  excludedExerciseIds?: readonly string[];
}

/** The spared joints that an exercise loads. */
export function jointsAtRisk({ stresses }: Exercise, { sparedJoints }: ExerciseLimits): Joint[] {
  return sparedJoints?.filter((joint) => stresses.includes(joint)) ?? [];
}

/** Whoever never wants to run outdoors does not want strides or shuttles there either. */
const isOutdoorRunning = ({ equipment, movement }: Exercise): boolean =>
  equipment === 'running_space' && movement !== 'walk';

export function isRuledOut(exercise: Exercise, limits: ExerciseLimits): boolean {
  const { sparedJoints, excludedExerciseIds: excluded } = limits;
  if (sparedJoints?.length && jointsAtRisk(exercise, limits).length > 0) return true;
  if (!excluded?.length) return false;
  return excluded.includes(exercise.id) || (isOutdoorRunning(exercise) && excluded.includes('run'));
}
