import { Refusal } from '../model/origin';
import { type BlockRole } from '../model/vocabulary';
import type { Block, WorkoutBody } from '../model/workout';
import { blockSec, estimateSec } from '../workout/estimate';
import { askedOf, mainBlocksOf } from '../workout/items';
import { withMain } from './assemble';
import { isInProportion } from './compose';
import { bestOf, isOnTime } from './generate';
import { poolFor } from './pool';
import { seededRandom } from './random';
import { effortOf, recipeOf } from './recipes/recipes';
import { type GeneratorRequest } from './request';
import { exercisesOf } from './tally';

/** What the athlete wants kept in a draft. */
export interface Kept {
  /** The `order` of each locked block. */
  lockedOrders: readonly number[];
  /** The warm-up or cool-down, once it has been changed by hand. */
  editedRoles?: readonly BlockRole[];
}

const BOOKEND_ROLES = ['warmup', 'cooldown'] as const;

/** The editor rewrites a block's fields, so only what the athlete would see is compared. */
function contentOf({ blocks }: WorkoutBody, role: BlockRole): string {
  return JSON.stringify(
    blocks
      .filter((block) => block.role === role)
      .map(({ title, format, rounds = 1, workSec, restSec, timeCapSec, items }) => [
        [title, format, rounds, workSec, restSec, timeCapSec].map((field) => field || null),
        items.map(askedOf),
      ]),
  );
}

/** Which of the warm-up and cool-down have been changed by hand, once an edit has turned `before` into `after`. */
export function editedRolesAfter(
  before: WorkoutBody,
  after: WorkoutBody,
  editedRoles: readonly BlockRole[] = [],
): BlockRole[] {
  return BOOKEND_ROLES.filter(
    (role) => editedRoles.includes(role) || contentOf(before, role) !== contentOf(after, role),
  );
}

const exerciseIdsOf = (blocks: readonly Block[]): string =>
  exercisesOf(blocks)
    .map(({ id }) => id)
    .join();

/**
 * New exercises in every main block that is not locked. Each keeps its job and about its length, so
 * a draft that was edited or shortened keeps its own time.
 */
export function regenerateAround(
  workout: WorkoutBody,
  { lockedOrders, editedRoles = [] }: Kept,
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
  const bookendsSec = estimateSec(workout.blocks, trainee) - estimateSec(main, trainee);
  const pool = poolFor(request);
  const brief = {
    request: { ...request, durationMin },
    pool,
    mainSec: durationMin * 60 - bookendsSec,
  };
  const staleRoles = BOOKEND_ROLES.filter((role) => !editedRoles.includes(role));
  const next = bestOf([layout], brief, seededRandom(request.seed), (blocks) =>
    exerciseIdsOf(blocks) !== exerciseIdsOf(main) &&
    (isInProportion(blocks, request) || !isInProportion(main, request))
      ? withMain(workout, blocks, staleRoles, request, pool)
      : undefined,
  );
  if (!next)
    throw new Refusal('Nothing else fits round the locked blocks. Unlock one and try again.');
  return next;
}
