import type { Block } from '../model/workout';
import { blockSec } from '../workout/estimate';
import { type Casting, castLineUp } from './casting';
import { itemsFor } from './dosing';
import { loadsSameAs } from './pairing';
import { type Candidate } from './pool';
import { pickWeighted, type Random, shuffled } from './random';
import { type BlockKind, type Recipe } from './recipes/recipe';
import { RECIPES } from './recipes/recipes';
import { withLength } from './sizing';
import { capUsed, volumeOf } from './volume';

export interface SlotNeeds extends Omit<Casting, 'recipe'> {
  kind: BlockKind;
  targetSec: number;
  toleranceSec: number;
}

const TRIES = 30;
/** A shape that the workout already has is a last resort. */
const REPEAT_ODDS = 0.15;
/** One exercise alone has few variations, so it rarely makes up a whole workout. */
const LONE_EXERCISE_ODDS = 0.25;

function recipeOdds(recipe: Recipe, { tally, request }: SlotNeeds): number {
  const isLone = request.durationMin <= 15 && recipe.lineUps[0]?.length === 1;
  return (
    (recipe.weight ?? 1) *
    (tally.titles.includes(recipe.title) ? REPEAT_ODDS : 1) *
    (isLone ? LONE_EXERCISE_ODDS : 1)
  );
}

function sizedBlock(
  cast: readonly Candidate[],
  casting: Casting,
  needs: SlotNeeds,
  random: Random,
): Block | undefined {
  const {
    recipe,
    effort,
    request: { trainee },
  } = casting;
  const { title, note, format } = recipe;
  for (const { trained, pieceSec, ...clock } of shuffled(recipe.timings, random)) {
    if (trained && trainee.level === 'beginner') continue;
    const items = itemsFor(cast, { recipe, effort, trainee, pieceSec, workSec: clock.workSec });
    const block =
      items &&
      withLength(
        { order: 0, role: 'main', title, note, format, ...clock, items },
        needs.targetSec,
        recipe.rounds,
        trainee,
      );
    if (block && Math.abs(blockSec(block, trainee) - needs.targetSec) <= needs.toleranceSec)
      return block;
  }
  return undefined;
}

/** Leaving a role out can bring two exercises of one pattern together across the end of a round. */
function wrapsSoundly(cast: readonly Candidate[], { after }: Casting): boolean {
  const [first, last] = [cast[0]?.exercise, cast.at(-1)?.exercise];
  return !last || !(loadsSameAs(last, after) || (first !== last && loadsSameAs(last, first)));
}

/** A main block of the asked kind and length that keeps the workout within its caps. */
export function fillSlot(needs: SlotNeeds, random: Random): Block | undefined {
  const recipes = RECIPES.filter(
    ({ kind, efforts }) => kind === needs.kind && efforts.includes(needs.effort),
  );
  for (let tries = 0; tries < TRIES; tries++) {
    const recipe = pickWeighted(recipes, (option) => recipeOdds(option, needs), random);
    const roles = recipe?.lineUps[Math.floor(random() * recipe.lineUps.length)];
    if (!recipe || !roles) return undefined;
    const casting = { ...needs, recipe };
    const cast = castLineUp(roles, casting, random);
    const block = cast && wrapsSoundly(cast, casting) && sizedBlock(cast, casting, needs, random);
    if (!block) continue;
    const volume = volumeOf([block], needs.request.trainee, needs.tally.volume);
    if (cast.every(({ exercise }) => capUsed(exercise, volume) <= 1)) return block;
  }
  return undefined;
}
