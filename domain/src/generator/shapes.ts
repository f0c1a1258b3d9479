const isBarOrSled = ({ equipment }: { equipment?: string }): boolean =>
  equipment === 'barbell' || equipment === 'sled';
import { isForPower } from './dosing';
import { type Candidate, inGroup } from './pool';
import { type Recipe, type Timing } from './recipes/recipe';
import { RECIPES } from './recipes/recipes';
import { type Role, ROLES } from './roles';
import { type Casting, type SlotNeeds } from './slotNeeds';
import { MAKESHIFT_ODDS } from './standards';
import { capUsed } from './volume';

/** A recipe with one of its line-ups, and the chance of trying it next. */
export interface Shape {
  recipe: Recipe;
  roles: readonly Role[];
  odds: number;
}

/** A recipe that the workout already has is a last resort. */
const REPEAT_ODDS = 0.01;
/** One or two exercises allow few variations, so such a block is rarer in a workout of one block, or of two. */
const FEW_EXERCISES_ODDS = [0.05, 0.28];
const FLOOR_BESIDE_ENGINE_ODDS = 0.03;
/** With this much of its cap used, a run or machine cannot carry another block. */
const ENGINE_SPENT = 0.6;

/** The rest between sets, by how much the heaviest lift takes out of the athlete. */
const LIFT_REST_SEC = {
  barOrSled: [90, 150],
  heavy: [90, 120],
  loaded: [60, 120],
  light: [45, 90],
} as const;
/** With less, the next set is no longer fast. */
const POWER_REST_SEC = 60;
/** A shorter workout has so few sets that it can do with less rest. */
const FULL_REST_FROM_MIN = 20;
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

/** From this length, two lifts are too few for a whole strength workout. */
const THREE_LIFTS_FROM_MIN = 25;

function liftsTooLittle(roles: readonly Role[], { kind, liftsAlone, request }: SlotNeeds): boolean {
  if (kind !== 'lift' || !liftsAlone || request.durationMin < THREE_LIFTS_FROM_MIN) return false;
  return roles.filter((role) => ROLES[role].use === 'lift').length < 3;
}

/** A long list in a short block is two hurried sets of everything. */
const LONG_LIST = { from: 5, secEach: 130 };

function hasTimeFor({ format }: Recipe, { length }: readonly Role[], needs: SlotNeeds): boolean {
  return (
    format !== 'straight' ||
    length < LONG_LIST.from ||
    length * LONG_LIST.secEach <= needs.targetSec
  );
}

export function shapesFor(needs: SlotNeeds): Shape[] {
  const { tally, pool, blockCount, request, effort } = needs;
  const isFresh = ({ exercise }: Candidate): boolean =>
    capUsed(exercise, tally.volume) < ENGINE_SPENT;
  const [engines, walks] = [inGroup(pool, 'engine'), inGroup(pool, 'walk')];
  const hasEngine = engines.some(isFresh);
  const canLeaveFloor = hasEngine || (effort === 'easy' && walks.some(isFresh));
  const opensOnEngine = hasEngine && request.focus === 'endurance' && tally.titles.length === 0;
  const longPieces = engines.length + walks.length;
  const canCast = (roles: readonly Role[]): boolean =>
    longPieces >= roles.filter((role) => role === 'longEasy').length &&
    (hasEngine || !(roles.includes('engine') || roles.includes('run')));

  const shapes: Shape[] = [];
  for (const recipe of RECIPES) {
    if (!suits(recipe, needs)) continue;
    const { weight = 1, title, lineUps, onFloor } = recipe;
    const recipeOdds =
      (weight / lineUps.length) *
      (tally.titles.includes(title) ? REPEAT_ODDS : 1) *
      (onFloor && canLeaveFloor ? FLOOR_BESIDE_ENGINE_ODDS : 1);
    for (const roles of lineUps) {
      if (!canCast(roles) || !hasTimeFor(recipe, roles, needs) || !canLast(recipe, roles, needs))
        continue;
      const isMakeshift = (opensOnEngine && onFloor) || liftsTooLittle(roles, needs);
      if (isMakeshift && !needs.mayMakeDo) continue;
      const sizeOdds = roles.length < 3 ? (FEW_EXERCISES_ODDS[blockCount - 1] ?? 1) : 1;
      shapes.push({
        recipe,
        roles,
        odds: recipeOdds * sizeOdds * (isMakeshift ? MAKESHIFT_ODDS : 1),
      });
    }
  }
  return shapes;
}

function liftRestSec(
  cast: readonly Candidate[],
  { effort, request }: Casting,
): readonly [number, number] {
  if (effort === 'easy' || request.trainee.level === 'beginner') return LIFT_REST_SEC.light;
  if (cast.some(({ exercise }) => isBarOrSled(exercise))) return LIFT_REST_SEC.barOrSled;
  const isLoaded = cast.some(({ load, loadFit }) => load && loadFit >= FULL_LOAD_FIT);
  if (!isLoaded) return LIFT_REST_SEC.light;
  const isHeavy = effort === 'hard' && request.durationMin >= FULL_REST_FROM_MIN;
  return isHeavy ? LIFT_REST_SEC.heavy : LIFT_REST_SEC.loaded;
}

/** The recipe's timings that suit this athlete and these exercises. */
export function timingsFor(cast: readonly Candidate[], casting: Casting): Timing[] {
  const { recipe, request } = casting;
  const [liftLeast, most] = recipe.kind === 'lift' ? liftRestSec(cast, casting) : [0, Infinity];
  const isExplosive =
    recipe.format === 'straight' && cast.some(({ exercise }) => isForPower(exercise));
  const least = isExplosive ? Math.max(liftLeast, POWER_REST_SEC) : liftLeast;
  return recipe.timings.filter(
    ({ trained, restSec = 0 }) =>
      !(trained && request.trainee.level === 'beginner') && least <= restSec && restSec <= most,
  );
}
