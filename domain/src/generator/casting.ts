import type { Exercise, Use } from '../model/exercise';
import { type EquipmentId } from '../model/vocabulary';
import { oddsBeside, oddsInRole } from './odds';
import { fitsBeside, fitsRecipe, loadsSameAs } from './pairing';
import { type Candidate, type Group, groupOf, inGroup } from './pool';
import { pickWeighted, type Random } from './random';
import { type Role, ROLES } from './roles';
import { type Casting } from './slotNeeds';
import { isMakeshift, MAKESHIFT_ODDS } from './standards';
import { capUsed } from './volume';
import { trains } from './wishes';

interface Option {
  candidate: Candidate;
  odds: number;
  /** Chosen only by a caster that makes do. */
  lastResort: boolean;
}

/** Casts line-ups for one recipe in one slot. It works out who can play each role only once. */
export interface Caster {
  casting: Casting;
  /** An exercise for each role. A role that nothing fits is left out, while two exercises remain. */
  cast: (roles: readonly Role[], makesDo: boolean, random: Random) => Candidate[] | undefined;
  ruleOut: (candidates: readonly Candidate[]) => void;
}

/** A movement this close to its cap cannot fill another block. */
const NEARLY_CAPPED = 0.75;
/** A shorter workout's warm-up is too brief for them. */
const MAXIMAL_JUMPS_FROM_MIN = 15;

const isDemanding = ({ equipment, minLevel, uses }: Exercise): boolean =>
  equipment === 'barbell' ||
  equipment === 'sled' ||
  minLevel === 'advanced' ||
  (uses.includes('power') && minLevel !== 'beginner');

/** Two pieces of kit, and one more for each quarter of an hour. */
const maxEquipment = (durationMin: number): number => 2 + Math.floor(durationMin / 15);

const jobOf = (role: Role, { effort }: Casting): Use =>
  ROLES[role].use ?? (effort === 'easy' ? 'easy' : 'circuit');

function canPlay({ exercise }: Candidate, role: Role, casting: Casting): boolean {
  const { recipe, late, tally, request } = casting;
  return (
    exercise.uses.includes(jobOf(role, casting)) &&
    (ROLES[role].takes?.(exercise) ?? true) &&
    fitsRecipe(exercise, recipe) &&
    // Among lifts it would get a lift's load, which is too heavy to move fast.
    !(role === 'power' && recipe.kind === 'lift' && exercise.uses.includes('lift')) &&
    !(late && recipe.kind !== 'lift' && isDemanding(exercise)) &&
    !(
      role === 'power' &&
      exercise.movement === 'jump' &&
      request.durationMin < MAXIMAL_JUMPS_FROM_MIN
    ) &&
    capUsed(exercise, tally.volume) < NEARLY_CAPPED
  );
}

/** Only cardio and the race's stations are worth coming back to, and a movement is lifted once. */
function isRepeat({ exercise }: Candidate, use: Use, { tally }: Casting): boolean {
  if (use === 'lift' && exercise.movement !== 'sled')
    return tally.exercises.some(({ movement }) => movement === exercise.movement);
  return exercise.pattern !== 'cardio' && !exercise.station && tally.exercises.includes(exercise);
}

function optionOf(candidate: Candidate, role: Role, casting: Casting): Option {
  const use = jobOf(role, casting);
  const repeats = isRepeat(candidate, use, casting);
  const makeshift = repeats || isMakeshift(candidate, use, casting);
  // A wall sit is a poor choice for a circuit, unless it stands in for a sled that was asked for.
  const isWished =
    makeshift && use !== 'lift' && casting.wishes.some((part) => trains(candidate.exercise, part));
  return {
    candidate,
    odds: oddsInRole(candidate, role, casting) * (makeshift ? MAKESHIFT_ODDS : 1),
    lastResort: repeats ? casting.effort !== 'easy' : makeshift && !isWished,
  };
}

function tiersFor(role: Role, casting: Casting): Option[][] {
  return ROLES[role].tiers.map((groups) => {
    const options: Option[] = [];
    for (const group of groups)
      for (const candidate of inGroup(casting.pool, group))
        if (canPlay(candidate, role, casting)) options.push(optionOf(candidate, role, casting));
    return options;
  });
}

/** Undefined while there is room for more kit. */
function onlyEquipment(
  cast: readonly Candidate[],
  { tally, request }: Casting,
): EquipmentId[] | undefined {
  const inUse = [...tally.equipment];
  for (const {
    exercise: { equipment },
  } of cast)
    if (equipment && !inUse.includes(equipment)) inUse.push(equipment);
  return inUse.length < maxEquipment(request.durationMin) ? undefined : inUse;
}

function ofLeastUsedGroup(
  options: Option[],
  cast: readonly Candidate[],
  { tally }: Casting,
): Option[] {
  const timesUsed: Partial<Record<Group, number>> = {};
  for (const exercise of [...tally.exercises, ...cast.map((each) => each.exercise)]) {
    const group = groupOf(exercise);
    if (exercise.uses.includes('lift')) timesUsed[group] = (timesUsed[group] ?? 0) + 1;
  }
  const usesOf = ({ candidate }: Option): number => timesUsed[candidate.group] ?? 0;
  const least = Math.min(...options.map(usesOf));
  return options.filter((option) => usesOf(option) === least);
}

interface Turn {
  isLast: boolean;
  makesDo: boolean;
}

function fitting(
  tiers: readonly Option[][],
  cast: readonly Candidate[],
  { isLast, makesDo }: Turn,
  casting: Casting,
): Option[] {
  const previous = cast.at(-1)?.exercise ?? casting.before;
  // The last exercise is followed by the first of the next round, and in the end by the next block.
  const neighbours = isLast ? [previous, cast[0]?.exercise, casting.after] : [previous];
  const allowedKit = onlyEquipment(cast, casting);
  const fits = ({ candidate, lastResort }: Option): boolean => {
    const { equipment } = candidate.exercise;
    return (
      (makesDo || !lastResort) &&
      (!equipment || !allowedKit || allowedKit.includes(equipment)) &&
      fitsBeside(candidate, cast, neighbours, casting.recipe)
    );
  };
  for (const tier of tiers) {
    const options = tier.filter(fits);
    if (options.length > 0) return options;
  }
  return [];
}

/** Leaving a role out can bring two exercises of one pattern together across the end of a round. */
function wrapsSoundly(cast: readonly Candidate[], { after }: Casting): boolean {
  const [first, last] = [cast[0]?.exercise, cast.at(-1)?.exercise];
  return !last || !(loadsSameAs(last, after) || (first !== last && loadsSameAs(last, first)));
}

export function casterFor(casting: Casting): Caster {
  const tiersByRole = new Map<Role, Option[][]>();

  function choose(
    role: Role,
    cast: readonly Candidate[],
    turn: Turn,
    random: Random,
  ): Candidate | undefined {
    const tiers = tiersByRole.get(role) ?? tiersFor(role, casting);
    tiersByRole.set(role, tiers);
    const options = fitting(tiers, cast, turn, casting);
    return pickWeighted(
      ROLES[role].balanced ? ofLeastUsedGroup(options, cast, casting) : options,
      ({ candidate, odds }) => odds * oddsBeside(candidate, cast, casting),
      random,
    )?.candidate;
  }

  return {
    casting,
    cast(roles, makesDo, random) {
      const cast: Candidate[] = [];
      for (const [index, role] of roles.entries()) {
        const chosen = choose(role, cast, { isLast: index === roles.length - 1, makesDo }, random);
        if (chosen) cast.push(chosen);
        else if (ROLES[role].essential || (ROLES[role].use === 'lift' && !makesDo))
          return undefined;
      }
      return cast.length >= Math.min(roles.length, 2) && wrapsSoundly(cast, casting)
        ? cast
        : undefined;
    },
    ruleOut(candidates) {
      for (const [role, tiers] of tiersByRole)
        tiersByRole.set(
          role,
          tiers.map((tier) => tier.filter(({ candidate }) => !candidates.includes(candidate))),
        );
    },
  };
}
