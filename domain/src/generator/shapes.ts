import { type Candidate } from './pool';
import { type Recipe, type Timing } from './recipes/recipe';
import { RECIPES } from './recipes/recipes';
import { type Role } from './roles';
import { type Casting, type SlotNeeds } from './slotNeeds';
import { capUsed } from './volume';

/** A recipe with one of its line-ups, and the chance of trying it next. */
export interface Shape {
  recipe: Recipe;
  roles: readonly Role[];
  odds: number;
}

/** A recipe that the workout already has is a last resort. */
const REPEAT_ODDS = 0.08;
/** One or two exercises allow few variations, so such a block is rarer in a workout of one block, or of two. */
const FEW_EXERCISES_ODDS = [0.07, 0.4];
const FLOOR_BESIDE_ENGINE_ODDS = 0.08;
/** With this much of its cap used, a run or machine cannot carry another block. */
const ENGINE_SPENT = 0.6;

/** The rest between sets, by how much the heaviest lift takes out of the athlete. */
const LIFT_REST_SEC = { barOrSled: [90, 150], loaded: [60, 120], light: [45, 90] } as const;
const FULL_LOAD_FIT = 0.75;

function suits(recipe: Recipe, { kind, effort, request, tally }: SlotNeeds): boolean {
  return (
    recipe.kind === kind &&
    recipe.efforts.includes(effort) &&
    request.durationMin <= (recipe.maxWorkoutMin ?? Infinity) &&
    !(recipe.opens && tally.titles.length > 0)
  );
}

/** Where the clock gives each exercise a minute at most, a short line-up cannot fill a long block. */
function canLast(
  { format, timings, rounds }: Recipe,
  roles: readonly Role[],
  { targetSec, toleranceSec }: SlotNeeds,
): boolean {
  const isClocked = format === 'emom' || timings[0]?.workSec !== undefined;
  return !isClocked || rounds[1] * roles.length * 60 >= targetSec - toleranceSec;
}

export function shapesFor(needs: SlotNeeds): Shape[] {
  const { tally, pool, blockCount } = needs;
  const hasEngine = pool.some(
    ({ exercise, group }) => group === 'engine' && capUsed(exercise, tally.volume) < ENGINE_SPENT,
  );
  const hasLongEasy = pool.some(({ group }) => group === 'engine' || group === 'walk');
  const canCast = (roles: readonly Role[]): boolean =>
    (hasLongEasy || !roles.includes('longEasy')) &&
    (hasEngine || !(roles.includes('engine') || roles.includes('run')));
  return RECIPES.filter((recipe) => suits(recipe, needs)).flatMap((recipe) => {
    const { weight = 1, title, lineUps, onFloor } = recipe;
    const odds =
      (weight / lineUps.length) *
      (tally.titles.includes(title) ? REPEAT_ODDS : 1) *
      (onFloor && hasEngine && blockCount > 1 ? FLOOR_BESIDE_ENGINE_ODDS : 1);
    return lineUps
      .filter((roles) => canCast(roles) && canLast(recipe, roles, needs))
      .map((roles) => ({
        recipe,
        roles,
        odds: odds * (roles.length < 3 ? (FEW_EXERCISES_ODDS[blockCount - 1] ?? 1) : 1),
      }));
  });
}

function liftRestSec(
  cast: readonly Candidate[],
  { effort, request }: Casting,
): readonly [number, number] {
  if (effort === 'easy' || request.trainee.level === 'beginner') return LIFT_REST_SEC.light;
  if (
    cast.some(({ exercise }) => exercise.equipment === 'barbell' || exercise.equipment === 'sled')
  )
    return LIFT_REST_SEC.barOrSled;
  const isLoaded = cast.some(({ load, loadFit }) => load && loadFit >= FULL_LOAD_FIT);
  return isLoaded ? LIFT_REST_SEC.loaded : LIFT_REST_SEC.light;
}

/** The recipe's timings that suit this athlete and these exercises. */
export function timingsFor(cast: readonly Candidate[], casting: Casting): Timing[] {
  const { recipe, request } = casting;
  const [least, most] = recipe.kind === 'lift' ? liftRestSec(cast, casting) : [0, Infinity];
  return recipe.timings.filter(
    ({ trained, restSec = 0 }) =>
      !(trained && request.trainee.level === 'beginner') && least <= restSec && restSec <= most,
  );
}
