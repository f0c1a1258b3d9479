import { DURATION_MIN } from '../model/limits';
import { Refusal } from '../model/origin';
import type { Block, WorkoutBody } from '../model/workout';
import { estimateSec } from '../workout/estimate';
import { assemble, mainSecOf } from './assemble';
import { type Brief, composeMain, isInProportion, type Layout } from './compose';
import { outlinesFor } from './outline';
import { poolFor } from './pool';
import { type Random, seededRandom, shuffled } from './random';
import { checkRequest, type GeneratorRequest, nearestDurationMin } from './request';
import { hasLimits } from './standards';
import { exercisesOf } from './tally';
import { shortfall } from './wishes';

const MAX_TRIES = 24;
/** After this many sound workouts, the one that grants the most wishes is taken. */
const MAX_SOUND_TRIES = 12;
/** Under limits, makeshifts are allowed once this many tries have given nothing. */
const CHOOSY_TRIES = 3;
/** Tighter than the promised tenth, since real athletes differ from the estimate. */
const TIME_TOLERANCE = 0.055;
/** A workout that cannot be filled is tried again at this share of its length. */
const SHORTER_SHARE = 0.7;

export function isOnTime(
  { blocks }: WorkoutBody,
  { durationMin, trainee }: GeneratorRequest,
): boolean {
  return Math.abs(estimateSec(blocks, trainee) / (durationMin * 60) - 1) <= TIME_TOLERANCE;
}

/** The sound workout that grants the most wishes. `finish` completes the main blocks, or turns them down. */
export function bestOf(
  layouts: readonly Layout[],
  brief: Brief,
  random: Random,
  finish: (main: Block[]) => WorkoutBody | undefined,
): WorkoutBody | undefined {
  const { request, pool } = brief;
  let best: { workout: WorkoutBody; missed: number } | undefined;
  for (let tries = 0, sound = 0; tries < MAX_TRIES && sound < MAX_SOUND_TRIES; tries++) {
    const mayMakeDo = tries - sound >= CHOOSY_TRIES && hasLimits(request);
    const main = composeMain(layouts[tries % layouts.length] ?? [], brief, mayMakeDo, random);
    const workout = main && finish(main);
    if (!workout || !isOnTime(workout, request)) continue;
    const missed = shortfall(exercisesOf(main), request, pool);
    if (missed === 0) return workout;
    if (!best || missed < best.missed) best = { workout, missed };
    sound++;
  }
  return best?.workout;
}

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
    return bestOf(outlines, brief, random, (main) =>
      isInProportion(main, brief.request) ? assemble(main, brief.request, pool) : undefined,
    );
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
