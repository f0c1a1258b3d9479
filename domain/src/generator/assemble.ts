import { type BlockRole } from '../model/vocabulary';
import type { Block, WorkoutBody } from '../model/workout';
import { bookend } from '../workout/bookends';
import { type Setting as BookendSetting } from '../workout/setting';
const warmUp = (main: readonly Block[], setting: BookendSetting, sec: number): Block =>
  bookend('warmup', main, Math.round(sec / 60), setting);
const coolDown = (main: readonly Block[], setting: BookendSetting, sec: number): Block =>
  bookend('cooldown', main, Math.round(sec / 60), setting);
import { BLOCK_CHANGE_SEC, blockSec, estimateMin, estimateSec } from '../workout/estimate';
import { mainBlocksOf } from '../workout/items';
import { bookendSec } from './outline';
import { type Candidate, isAllowed } from './pool';
import { type GeneratorRequest } from './request';
import { exercisesOf } from './tally';
import { wishNotices } from './wishes';
import { easeNotices, purposeFor, reworded, titleFor } from './wording';

/** The warm-up takes up what the main blocks leave over, between these shares of its usual length. */
const WARM_UP_RANGE = { min: 0.85, max: 1.25 };
const WARM_UP_STEP_SEC = 30;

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

function bookendSetting(request: GeneratorRequest): BookendSetting {
  const { trainee, kit } = request;
  return {
    trainee,
    kit,
    division: { raceCategory: 'open', sex: trainee.sex },
    allows: (exercise) => isAllowed(exercise, request),
  };
}

function noticesFor(
  main: readonly Block[],
  request: GeneratorRequest,
  pool: readonly Candidate[],
): string[] {
  return [...easeNotices(request), ...wishNotices(exercisesOf(main), request, pool)];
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
  ].map((block, order) => ({ ...block, order }));
  return {
    title: titleFor(main, request),
    purpose: purposeFor(main, request),
    notices: noticesFor(main, request, pool),
    focus,
    level: trainee.level,
    estDurationMin: estimateMin(blocks, trainee),
    blocks,
  };
}

/**
 * The workout with other main blocks in their places. Its blocks of `staleRoles` are made again to
 * suit them, and a title that the athlete wrote is kept.
 */
export function withMain(
  workout: WorkoutBody,
  main: readonly Block[],
  staleRoles: readonly BlockRole[],
  request: GeneratorRequest,
  pool: readonly Candidate[],
): WorkoutBody {
  const { trainee } = request;
  const waiting = [...main];
  const successorOf = (block: Block): Block => {
    if (block.role === 'main') return waiting.shift() ?? block;
    if (!staleRoles.includes(block.role)) return block;
    const remake = block.role === 'warmup' ? warmUp : coolDown;
    return remake(main, bookendSetting(request), blockSec(block, trainee));
  };
  const blocks = workout.blocks.map((block) => ({ ...successorOf(block), order: block.order }));
  const before = noticesFor(mainBlocksOf(workout), request, pool);
  return {
    ...reworded(workout, { ...workout, blocks }, request),
    notices: [
      ...(workout.notices ?? []).filter((notice) => !before.includes(notice)),
      ...noticesFor(main, request, pool),
    ],
    estDurationMin: estimateMin(blocks, trainee),
  };
}
