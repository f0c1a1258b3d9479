import { exerciseOf } from '../catalog/exercises';
import type { Exercise, Use } from '../model/exercise';
import { type BlockRole } from '../model/vocabulary';
import type { Block, Item, WorkoutBody } from '../model/workout';
import { blockSec, estimateSec, itemSec } from '../workout/estimate';
import { mainBlocksOf } from '../workout/items';
import { withMain } from './assemble';
import { isInProportion } from './compose';
import { fitsMinute, itemFor } from './dosing';
import { fitsBeside, fitsRecipe } from './pairing';
import { type Candidate, groupOf, isPiece, poolFor } from './pool';
import { type Recipe } from './recipes/recipe';
import { effortOf, recipeOf } from './recipes/recipes';
import { type GeneratorRequest } from './request';
import { roundsFor, withLength } from './sizing';
import { hasLimits, isMakeshift } from './standards';
import { exercisesIn } from './tally';
import { capUsed, volumeOf } from './volume';

export interface Place {
  blockIndex: number;
  itemIndex: number;
}

/** A fitting exercise with its dose, and the block as it would then be. */
export interface Swap {
  item: Item;
  block: Block;
}

const MAX_OPTIONS = 8;
/** With fewer than this of the same kind, other kinds are offered too. */
const ENOUGH_OPTIONS = 4;
/** No floor exercise can take the place of a longer run or machine piece. */
const LONGEST_FLOOR_PIECE_SEC = 75;
const TIME_TOLERANCE = 0.1;

/** What an exercise is in its block for. */
function jobOf({ uses }: Exercise, block: Block, { kind, format }: Recipe): Use {
  if (format !== 'straight') return effortOf(block) === 'easy' ? 'easy' : 'circuit';
  if (kind === 'lift' && uses.includes('lift')) return 'lift';
  return (['power', 'accessory', 'easy'] as const).find((use) => uses.includes(use)) ?? 'lift';
}

function likeness({ exercise, group, loadFit }: Candidate, old: Exercise): number {
  const sharedParts = exercise.serves.filter((part) => old.serves.includes(part)).length;
  return (
    (group === groupOf(old) ? 10 : 0) +
    (exercise.pattern === old.pattern ? 2 : 0) +
    (exercise.equipment === old.equipment ? 2 : 0) +
    (exercise.equipment ? loadFit : 0) +
    (exercise.gentle === old.gentle ? 1 : 0) +
    sharedParts
  );
}

/** A ladder holds an exercise several times, and each step is swapped at its own size. */
function blockWith(
  candidate: Candidate,
  old: Exercise,
  block: Block,
  recipe: Recipe,
  request: GeneratorRequest,
): Block | undefined {
  const { trainee, durationMin } = request;
  let step = 0;
  const items = block.items.map((item) => {
    if (item.exerciseId !== old.id) return item;
    const share = recipe.ladder?.[step++] ?? 1;
    const pieceSec = itemSec(item, trainee) / share;
    return itemFor(
      candidate,
      { recipe, effort: effortOf(block), trainee, durationMin, pieceSec, workSec: block.workSec },
      share,
    );
  });
  const isNew = (item: Item): boolean => item.exerciseId === candidate.exercise.id;
  if (
    block.format === 'emom' &&
    !block.workSec &&
    !items.filter(isNew).every((item) => fitsMinute(item, trainee))
  )
    return undefined;
  if (block.format === 'amrap' || block.format === 'emom' || block.workSec)
    return { ...block, items };
  const { rounds = 1 } = block;
  const [fewest, most] = roundsFor(recipe, request);
  const range = [Math.min(rounds, fewest), Math.max(rounds, most)] as const;
  return withLength({ ...block, items }, blockSec(block, trainee), range, trainee);
}

function neighboursOf({ id }: Exercise, items: readonly Item[]): Exercise[] {
  return items
    .filter(
      ({ exerciseId }, index) =>
        exerciseId !== id &&
        [items[index - 1], items[index + 1]].some((item) => item?.exerciseId === id),
    )
    .map(({ exerciseId }) => exerciseOf(exerciseId));
}

function fittingCandidates(
  workout: WorkoutBody,
  block: Block,
  item: Item,
  recipe: Recipe,
  request: GeneratorRequest,
): Candidate[] {
  const old = exerciseOf(item.exerciseId);
  const pool = poolFor(request);
  const others = exercisesIn(block).filter(({ id }) => id !== old.id);
  const cast = pool.filter(({ exercise }) => others.includes(exercise));
  // Within the block a round wraps round; outside it, the blocks before and after are neighbours too.
  const neighbours = [
    ...neighboursOf(old, [...block.items, ...block.items]),
    ...neighboursOf(
      old,
      mainBlocksOf(workout).flatMap(({ items }) => items),
    ),
  ];
  const inUse = mainBlocksOf(workout).flatMap(exercisesIn);
  const needsEngine =
    groupOf(old) === 'engine' &&
    (others.length === 0 ||
      (block.workSec ?? itemSec(item, request.trainee)) > LONGEST_FLOOR_PIECE_SEC);
  const job = jobOf(old, block, recipe);
  const post = { request, pool, recipe, effort: effortOf(block) };
  return pool
    .filter((candidate) => {
      const { exercise } = candidate;
      return (
        exercise !== old &&
        (isPiece(candidate) || (!needsEngine && !inUse.includes(exercise))) &&
        exercise.uses.includes(job) &&
        (hasLimits(request) || !isMakeshift(candidate, job, post)) &&
        fitsRecipe(exercise, recipe) &&
        fitsBeside(candidate, cast, neighbours, recipe)
      );
    })
    .map((candidate) => ({
      candidate,
      score: isMakeshift(candidate, job, post) ? 0 : 1 + likeness(candidate, old),
    }))
    .sort((a, b) => b.score - a.score)
    .map(({ candidate }) => candidate);
}

/** The exercises that could take this one's place with the workout still on kit, on time and within its caps; most alike first. */
export function swapOptions(
  workout: WorkoutBody,
  { blockIndex, itemIndex }: Place,
  request: GeneratorRequest,
): Swap[] {
  const { trainee, durationMin } = request;
  const block = workout.blocks[blockIndex];
  const item = block?.items[itemIndex];
  const recipe = block && recipeOf(block);
  if (!block || !item || !recipe) return [];
  const old = exerciseOf(item.exerciseId);
  const nowSec = estimateSec(workout.blocks, trainee);
  const isNear = (sec: number, goalSec: number): boolean =>
    Math.abs(sec / goalSec - 1) <= TIME_TOLERANCE;
  const goalSec = isNear(nowSec, durationMin * 60) ? durationMin * 60 : nowSec;
  const main = mainBlocksOf(workout);
  const wasInProportion = isInProportion(main, request);
  const elsewhere = volumeOf(
    main.filter((other) => other !== block),
    request,
  );
  const nowVolume = volumeOf([block], request, elsewhere);

  const swaps: Swap[] = [];
  for (const candidate of fittingCandidates(workout, block, item, recipe, request)) {
    if (swaps.length >= (candidate.group === groupOf(old) ? MAX_OPTIONS : ENOUGH_OPTIONS)) break;
    const next = blockWith(candidate, old, block, recipe, request);
    const nextItem = next?.items[itemIndex];
    if (!next || !nextItem) continue;
    const volume = volumeOf([next], request, elsewhere);
    const withinCaps = exercisesIn(next).every(
      (exercise) => capUsed(exercise, volume) <= Math.max(1, capUsed(exercise, nowVolume)),
    );
    const sec = nowSec - blockSec(block, trainee) + blockSec(next, trainee);
    const inProportion =
      !wasInProportion ||
      isInProportion(
        main.map((other) => (other === block ? next : other)),
        request,
      );
    if (withinCaps && inProportion && isNear(sec, goalSec))
      swaps.push({ item: nextItem, block: next });
  }
  return swaps;
}

/** The workout with a swap made. The warm-up rehearses the main work, so it follows unless the athlete has edited it. */
export function withSwap(
  workout: WorkoutBody,
  { blockIndex }: Place,
  swap: Swap,
  request: GeneratorRequest,
  editedRoles: readonly BlockRole[] = [],
): WorkoutBody {
  const blocks = workout.blocks.map((block, index) => (index === blockIndex ? swap.block : block));
  const staleRoles: BlockRole[] = editedRoles.includes('warmup') ? [] : ['warmup'];
  return withMain(
    workout,
    mainBlocksOf({ ...workout, blocks }),
    staleRoles,
    request,
    poolFor(request),
  );
}
