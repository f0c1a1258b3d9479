import type { Block, WorkoutBody } from '../model/workout';
import { type BookendSetting, coolDown, warmUp } from '../workout/bookends';
import { BLOCK_CHANGE_SEC, estimateMin, estimateSec } from '../workout/estimate';
import { bookendSec } from './outline';
import { type Candidate, isAllowed } from './pool';
import { type GeneratorRequest } from './request';
import { exercisesIn } from './tally';
import { wishNotices } from './wishes';
import { easeNotices, purposeFor, titleFor } from './wording';

/** The warm-up takes up what the main blocks leave over, between these shares of its usual length. */
const WARM_UP_RANGE = { min: 0.85, max: 1.25 };
const WARM_UP_STEP_SEC = 30;

export const mainBlocksOf = ({ blocks }: WorkoutBody): Block[] =>
  blocks.filter(({ role }) => role === 'main');

/** The time that a workout has for its main blocks. */
export function mainSecOf(durationMin: number): number {
  const { warmUp: warmUpSec, coolDown: coolDownSec } = bookendSec(durationMin);
  return durationMin * 60 - warmUpSec - coolDownSec - 2 * BLOCK_CHANGE_SEC;
}

function warmUpSecFor(main: readonly Block[], { durationMin, trainee }: GeneratorRequest): number {
  const usualSec = bookendSec(durationMin).warmUp;
  const leftSec = usualSec + mainSecOf(durationMin) - estimateSec(main, trainee);
  const sec = Math.min(
    usualSec * WARM_UP_RANGE.max,
    Math.max(usualSec * WARM_UP_RANGE.min, leftSec),
  );
  return Math.round(sec / WARM_UP_STEP_SEC) * WARM_UP_STEP_SEC;
}

export function bookendSetting(request: GeneratorRequest): BookendSetting {
  const { trainee, kit } = request;
  return { trainee, kit, allows: (exercise) => isAllowed(exercise, request) };
}

export function describeMain(
  main: readonly Block[],
  request: GeneratorRequest,
  pool: readonly Candidate[],
): { title: string; purpose: string; notices: string[] } {
  return {
    title: titleFor(main, request),
    purpose: purposeFor(main, request),
    notices: [...easeNotices(request), ...wishNotices(main.flatMap(exercisesIn), request, pool)],
  };
}

/** Puts a warm-up and a cool-down round the main blocks, and describes the whole. */
export function assemble(
  main: readonly Block[],
  request: GeneratorRequest,
  pool: readonly Candidate[],
): WorkoutBody {
  const { trainee, focus, durationMin } = request;
  const setting = bookendSetting(request);
  const blocks = [
    warmUp(main, setting, warmUpSecFor(main, request)),
    ...main,
    coolDown(main, setting, bookendSec(durationMin).coolDown),
  ]
    .filter(({ items }) => items.length > 0)
    .map((block, order) => ({ ...block, order }));
  return {
    ...describeMain(main, request, pool),
    focus,
    level: trainee.level,
    estDurationMin: estimateMin(blocks, trainee),
    blocks,
  };
}
