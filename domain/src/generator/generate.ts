import { Refusal } from '../model/origin';
import { type WorkoutBody } from '../model/workout';
import { askedOf, mainBlocksOf } from '../workout/items';
import { designedIdeas } from './fromDesigns';
import { raceIdeas } from './raceStyle';
import { seededRandom } from './random';
import { checkRequest, type GeneratorRequest } from './request';
import { makingOf } from './sizing';
import { volumeShare } from './volume';
import { wholeWorkout } from './whole';

/** After this many workouts that are on time but overdo something, the one that overdoes it least is taken. */
const MOST_OVERDONE = 8;

/** A regeneration differs from this many drafts before it. */
export const REGENERATIONS_APART = 4;

const workOf = (workout: WorkoutBody): string =>
  JSON.stringify(mainBlocksOf(workout).map(({ format, items }) => [format, items.map(askedOf)]));

/** Differs from each of `earlier`, if it can. Throws a `Refusal` when the athlete's limits leave too little to fill the time. */
export function generateWorkout(
  request: GeneratorRequest,
  earlier: readonly WorkoutBody[] = [],
): WorkoutBody {
  checkRequest(request);
  const making = makingOf(request, seededRandom(request.seed));
  const isRace = request.style === 'race';
  const seen = new Set(earlier.map(workOf));
  let repeat: WorkoutBody | undefined;
  const overdone: { workout: WorkoutBody; share: number }[] = [];
  for (const idea of isRace ? raceIdeas(making) : designedIdeas(making)) {
    const workout = wholeWorkout(idea, making);
    if (!workout) continue;
    if (seen.has(workOf(workout))) {
      repeat ??= workout;
      continue;
    }
    // The race sets its own amounts.
    const share = isRace ? 0 : volumeShare(idea.main, making.setting.trainee);
    if (share <= 1) return workout;
    if (overdone.push({ workout, share }) >= MOST_OVERDONE) break;
  }
  const nearest = overdone.sort((a, b) => a.share - b.share)[0]?.workout ?? repeat;
  if (nearest) return nearest;
  throw new Refusal(
    `Too few exercises are left to fill ${request.durationMin} minutes. Choose less time, add some kit or allow more exercises.`,
  );
}
