import { type Exercise } from '../model/exercise';
import { MEASURES } from '../model/vocabulary';
import { metres, reps, seconds } from './library/entries';

type Measure = Exercise['measure'];

/** The id holds the measure and the name, so workouts and logs stay readable with nothing to look up. */
const OWN_ID = /^own:(\w+):(.+)$/;

const USUAL_WORK = { reps: reps(10, 3), distanceM: metres(100, 0.5), durationSec: seconds(30) };

export const ownExerciseId = (name: string, measure: Measure): string =>
  `own:${measure}:${name.trim().replace(/\s+/g, ' ')}`;

function readOwnId(id: string): { name: string; measure: Measure } | undefined {
  const [, typed, name] = OWN_ID.exec(id) ?? [];
  const measure = MEASURES.find((option) => option === typed);
  return name && measure ? { name, measure } : undefined;
}

export const isOwnExercise = (id: string): boolean => readOwnId(id) !== undefined;

/** What can be said of an id that the catalog lacks: the athlete's own, or one from a newer release. */
export function unlistedExercise(id: string): Exercise {
  const own = readOwnId(id);
  return {
    id,
    name: own?.name ?? 'Unknown exercise',
    category: 'other',
    pattern: 'core',
    movement: id,
    uses: [],
    serves: [],
    quiet: true,
    minLevel: 'beginner',
    stresses: [],
    ...USUAL_WORK[own?.measure ?? 'reps'],
    instructions: own
      ? 'This is your own exercise.'
      : 'This exercise comes from a newer version of the app. Update to see it.',
    cues: ['Move with control', 'Keep breathing'],
    easier: 'Do less, or go slower',
    harder: 'Do more, or go faster',
  };
}
