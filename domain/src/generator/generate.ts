import { Refusal } from '../model/origin';
import { type Block, type WorkoutBody } from '../model/workout';
import { askedOf, mainBlocksOf } from '../workout/items';
import { designsFor, ideasFrom } from './fromDesigns';
import { makingOf } from './making';
import { raceIdeas } from './raceStyle';
import { checkRequest, type GeneratorRequest } from './request';
import { type Idea, wholeWorkout } from './whole';

/** After this many ideas that are strained, the least strained is taken. */
const MOST_STRAINED = 5;
/** Having an earlier draft's exercises is a slight strain. Having its amounts too is the last resort. */
const REPEAT_STRAIN = { exercises: 1.05, work: 100 };

/** A regeneration differs from this many drafts before it. */
export const REGENERATIONS_APART = 4;

const exercisesOf = (main: readonly Block[]): string =>
  main.map(({ format, items }) => [format, ...items.map(({ exerciseId }) => exerciseId)]).join();
const workOf = (main: readonly Block[]): string =>
  JSON.stringify(main.map(({ format, items }) => [format, items.map(askedOf)]));

function repeatStrain({ main }: Idea, earlier: readonly Block[][]): number {
  const alike = earlier.filter((other) => exercisesOf(other) === exercisesOf(main));
  if (alike.some((other) => workOf(other) === workOf(main))) return REPEAT_STRAIN.work;
  return alike.length > 0 ? REPEAT_STRAIN.exercises : 0;
}

/** Differs from each of `earlier`, if it can. Throws a `Refusal` when the athlete's limits leave too little to fill the time. */
export function generateWorkout(
  request: GeneratorRequest,
  earlier: readonly WorkoutBody[] = [],
): WorkoutBody {
  checkRequest(request);
  const making = makingOf(request);
  const earlierMains = earlier.map(mainBlocksOf);
  const ideas =
    request.style === 'race' ? raceIdeas(making) : ideasFrom(designsFor(making), making);
  let best: Idea | undefined;
  let strained = 0;
  for (const idea of ideas) {
    const strain = Math.max(idea.strain, repeatStrain(idea, earlierMains));
    if (strain < (best?.strain ?? Infinity)) best = { ...idea, strain };
    if (strain <= 1 || (strain < REPEAT_STRAIN.work && ++strained >= MOST_STRAINED)) break;
  }
  if (best) return wholeWorkout(best, making);
  throw new Refusal(
    `Too few exercises are left to fill ${request.durationMin} minutes. Choose less time, add some kit or allow more exercises.`,
  );
}
