import { DURATION_MIN } from '../model/limits';
import { Refusal } from '../model/origin';
import type { Block, WorkoutBody } from '../model/workout';
import { blockSec, estimateSec } from '../workout/estimate';
import { assemble, mainBlocksOf, mainSecOf } from './assemble';
import { type Brief, composeMain, isInProportion, type Layout } from './compose';
import { outlinesFor } from './outline';
import { poolFor } from './pool';
import { type Random, seededRandom, shuffled } from './random';
import { effortOf, recipeOf } from './recipes/recipes';
import { checkRequest, type GeneratorRequest, nearestDurationMin } from './request';
import { exercisesIn } from './tally';
import { shortfall } from './wishes';

const MAX_TRIES = 24;
/** After this many sound workouts, the one that grants the most wishes is taken. */
const MAX_SOUND_TRIES = 8;
/** Tighter than the promised tenth, since real athletes differ from the estimate. */
const TIME_TOLERANCE = 0.055;
/** A workout that cannot be filled is tried again at this share of its length. */
const SHORTER_SHARE = 0.7;

function isOnTime({ blocks }: WorkoutBody, { durationMin, trainee }: GeneratorRequest): boolean {
  return Math.abs(estimateSec(blocks, trainee) / (durationMin * 60) - 1) <= TIME_TOLERANCE;
}

function bestOf(
  layouts: readonly Layout[],
  brief: Brief,
  random: Random,
  accepts: (main: Block[]) => boolean,
): WorkoutBody | undefined {
  const { request, pool } = brief;
  let best: { workout: WorkoutBody; missed: number } | undefined;
  for (let tries = 0, sound = 0; tries < MAX_TRIES && sound < MAX_SOUND_TRIES; tries++) {
    const main = composeMain(layouts[tries % layouts.length] ?? [], brief, random);
    if (!main || !accepts(main)) continue;
    const workout = assemble(main, request, pool);
    if (!isOnTime(workout, request)) continue;
    const missed = shortfall(main.flatMap(exercisesIn), request, pool);
    if (missed === 0) return workout;
    if (!best || missed < best.missed) best = { workout, missed };
    sound++;
  }
  return best?.workout;
}

const exerciseIdsOf = (blocks: readonly Block[]): string =>
  blocks
    .flatMap(exercisesIn)
    .map(({ id }) => id)
    .join();

function shorterMin(durationMin: number): number {
  const { min, step } = DURATION_MIN;
  return Math.max(min, Math.floor((durationMin * SHORTER_SHARE) / step) * step);
}

/** Throws a `Refusal` when no sound workout of any length meets the athlete's limits. */
export function generateWorkout(request: GeneratorRequest): WorkoutBody {
  checkRequest(request);
  const random = seededRandom(request.seed);
  const pool = poolFor(request);
  const attempt = (durationMin: number): WorkoutBody | undefined => {
    const brief = { request: { ...request, durationMin }, pool, mainSec: mainSecOf(durationMin) };
    const outlines = shuffled(outlinesFor(request.focus, nearestDurationMin(durationMin)), random);
    return bestOf(outlines, brief, random, (main) => isInProportion(main, brief.request));
  };

  const asked = attempt(request.durationMin);
  if (asked) return asked;
  for (let durationMin = request.durationMin; durationMin > DURATION_MIN.min;) {
    durationMin = shorterMin(durationMin);
    const shorter = attempt(durationMin);
    if (!shorter) continue;
    const notice = `Shorter than you asked: too few exercises are left to fill ${request.durationMin} minutes without overdoing one.`;
    return { ...shorter, notices: [notice, ...(shorter.notices ?? [])] };
  }
  throw new Refusal(
    `Too few exercises are left for a sound ${request.focus} workout. Add some kit, allow more exercises or choose another focus.`,
  );
}

/**
 * New exercises in every main block but those whose `order` is locked. Each keeps its job and about
 * its length, so a draft that was edited or shortened keeps its own time.
 */
export function regenerateAround(
  workout: WorkoutBody,
  lockedOrders: readonly number[],
  request: GeneratorRequest,
): WorkoutBody {
  const { trainee } = request;
  const main = mainBlocksOf(workout);
  const layout = main.map((block) => {
    const recipe = lockedOrders.includes(block.order) ? undefined : recipeOf(block);
    return recipe
      ? { kind: recipe.kind, effort: effortOf(block), share: blockSec(block, trainee) }
      : block;
  });
  const durationMin = isOnTime(workout, request) ? request.durationMin : workout.estDurationMin;
  const brief = {
    request: { ...request, durationMin },
    pool: poolFor(request),
    mainSec: mainSecOf(durationMin),
  };
  const next = bestOf(
    [layout],
    brief,
    seededRandom(request.seed),
    (blocks) =>
      exerciseIdsOf(blocks) !== exerciseIdsOf(main) &&
      (isInProportion(blocks, request) || !isInProportion(main, request)),
  );
  if (!next)
    throw new Refusal('Nothing else fits round the locked blocks. Unlock one and try again.');
  return next;
}
