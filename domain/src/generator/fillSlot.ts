import type { Block, Item } from '../model/workout';
import { blockSec } from '../workout/estimate';
import { type Caster, casterFor } from './casting';
import { itemsFor } from './dosing';
import { type Candidate, isPiece } from './pool';
import { pickWeighted, type Random, shuffled } from './random';
import { type Recipe } from './recipes/recipe';
import { shapesFor, timingsFor } from './shapes';
import { roundsFor, withLength } from './sizing';
import { type Casting, type SlotNeeds } from './slotNeeds';
import { capUsed, volumeOf } from './volume';

const TRIES = 30;
/** A block holds out for the athlete's kit for this many tries. */
const KIT_TRIES = 15;
/** Where it may make do, it holds out against makeshifts for this many. */
const CHOOSY_TRIES = 8;
/** A shape that has failed is less likely to work than one not yet tried. */
const FAILED_ODDS = 0.5;

function sizedBlock(
  cast: readonly Candidate[],
  casting: Casting,
  random: Random,
): Block | undefined {
  const { recipe, effort, targetSec, toleranceSec } = casting;
  const { trainee, durationMin } = casting.request;
  const { title, note, format } = recipe;
  const rounds = roundsFor(recipe, casting.request);
  // Timings that differ only in their rest, or in a piece that this cast lacks, share their items.
  const hasPiece = cast.some(isPiece);
  const itemsByTiming = new Map<number, Item[] | undefined>();
  for (const { pieceSec, workSec, restSec } of shuffled(timingsFor(cast, casting), random)) {
    const key = (hasPiece && pieceSec) || 0;
    if (!itemsByTiming.has(key))
      itemsByTiming.set(
        key,
        itemsFor(cast, { recipe, effort, trainee, durationMin, pieceSec, workSec }),
      );
    const items = itemsByTiming.get(key);
    if (!items) continue;
    const unsized: Block = { order: 0, role: 'main', title, note, format, items };
    if (workSec) unsized.workSec = workSec;
    if (restSec) unsized.restSec = restSec;
    const block = withLength(unsized, targetSec, rounds, trainee);
    if (block && Math.abs(blockSec(block, trainee) - targetSec) <= toleranceSec) return block;
  }
  return undefined;
}

/** A main block of the asked kind and length that keeps the workout within its caps. */
export function fillSlot(needs: SlotNeeds, random: Random): Block | undefined {
  const shapes = shapesFor(needs);
  const casters = new Map<Recipe, Caster>();
  for (let tries = 0; tries < TRIES; tries++) {
    const shape = pickWeighted(shapes, ({ odds }) => odds, random);
    if (!shape) return undefined;
    shape.odds *= FAILED_ODDS;
    const caster = casters.get(shape.recipe) ?? casterFor({ recipe: shape.recipe, ...needs });
    casters.set(shape.recipe, caster);

    const cast = caster.cast(shape.roles, needs.mayMakeDo && tries >= CHOOSY_TRIES, random);
    if (!cast) continue;
    if (needs.wantsKit && tries < KIT_TRIES && !cast.some(({ exercise }) => exercise.equipment))
      continue;
    const block = sizedBlock(cast, caster.casting, random);
    if (!block) continue;
    const volume = volumeOf([block], needs.request, needs.tally.volume);
    const overdone = cast.filter(({ exercise }) => capUsed(exercise, volume) > 1);
    if (overdone.length === 0) return block;
    // What broke a cap in this recipe would mostly break it again.
    caster.ruleOut(overdone);
  }
  return undefined;
}
