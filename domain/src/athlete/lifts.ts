import { type Exercise } from '../model/exercise';
import { type LearnedLift } from './learning/lifts';
import { relatedOneRepMaxKg } from './relatedLifts';
import { type Trainee } from './trainee';

export { loadForReps } from '../log/liftOutings';

export type Lift = Pick<LearnedLift, 'oneRepMaxKg' | 'known' | 'last'>;

function workedOut(exercise: Exercise, trainee: Trainee): Lift | undefined {
  const { lifts } = trainee.ability;
  const own = lifts[exercise.id];
  if (own?.known || own?.doubtedKg) return own;
  const related = relatedOneRepMaxKg(exercise, trainee, lifts);
  return related && { ...related, last: own?.last };
}

// A plan asks for the same few lifts hundreds of times.
const asked = new WeakMap<Trainee, Map<string, Lift | undefined>>();

/** What the athlete can lift in an exercise, for one implement. Undefined for unloaded work. */
export function liftOf(exercise: Exercise, trainee: Trainee): Lift | undefined {
  const lifts = asked.get(trainee) ?? new Map<string, Lift | undefined>();
  if (!lifts.has(exercise.id))
    asked.set(trainee, lifts.set(exercise.id, workedOut(exercise, trainee)));
  return lifts.get(exercise.id);
}
