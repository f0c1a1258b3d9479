import type { Block } from '../model/workout';
import { blockSec } from '../workout/estimate';
import { type Caster, casterFor } from './casting';
import { itemsFor } from './dosing';
import { type Candidate } from './pool';
import { pickWeighted, type Random, shuffled } from './random';
import { type Recipe } from './recipes/recipe';
import { shapesFor, timingsFor } from './shapes';
import { withLength } from './sizing';
import { type Casting, type SlotNeeds } from './slotNeeds';
import { capUsed, volumeOf } from './volume';

const TRIES = 30;
/** A block holds out for the athlete's kit for this many tries. */
const KIT_TRIES = 15;
/** A shape that has failed is less likely to work than one not yet tried. */
const FAILED_ODDS = 0.5;

function sizedBlock(
  cast: readonly Candidate[],
  casting: Casting,
  random: Random,
): Block | undefined {
  const { recipe, effort, targetSec, toleranceSec } = casting;
  const { trainee } = casting.request;
  const { title, note, format, rounds } = recipe;
  for (const { pieceSec, workSec, restSec } of shuffled(timingsFor(cast, casting), random)) {
    const items = itemsFor(cast, { recipe, effort, trainee, pieceSec, workSec });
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
    const casting = { ...needs, recipe: shape.recipe };
    const caster = casters.get(shape.recipe) ?? casterFor(casting);
    casters.set(shape.recipe, caster);

    const cast = caster.cast(shape.roles, random);
    if (!cast) continue;
    if (needs.wantsKit && tries < KIT_TRIES && !cast.some(({ exercise }) => exercise.equipment))
      continue;
    const block = sizedBlock(cast, casting, random);
    if (!block) continue;
    const volume = volumeOf([block], needs.request.trainee, needs.tally.volume);
    const overdone = cast.filter(({ exercise }) => capUsed(exercise, volume) > 1);
    if (overdone.length === 0) return block;
    // What broke a cap in this recipe would mostly break it again.
    caster.ruleOut(overdone);
  }
  return undefined;
}
