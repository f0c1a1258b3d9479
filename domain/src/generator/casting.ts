import type { Exercise } from '../model/exercise';
import { type EquipmentId } from '../model/vocabulary';
import { oddsBeside, oddsInRole } from './odds';
import { fitsBeside, fitsRecipe, loadsSameAs } from './pairing';
import { type Candidate, type Group, groupOf } from './pool';
import { pickWeighted, type Random } from './random';
import { isRaceLike, type Role, ROLES } from './roles';
import { type Casting } from './slotNeeds';
import { capUsed } from './volume';

interface Option {
  candidate: Candidate;
  odds: number;
}

/** Casts line-ups for one recipe in one slot. It works out who can play each role only once. */
export interface Caster {
  /** An exercise for each role. A role that nothing fits is left out, while two exercises remain. */
  cast: (roles: readonly Role[], random: Random) => Candidate[] | undefined;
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

function canPlay(
  { exercise }: Candidate,
  role: Role,
  { effort, recipe, late, tally, request }: Casting,
): boolean {
  const { use = effort === 'easy' ? 'easy' : 'circuit', raceLike } = ROLES[role];
  return (
    exercise.uses.includes(use) &&
    (!raceLike || isRaceLike(exercise)) &&
    fitsRecipe(exercise, recipe) &&
    !(late && recipe.kind !== 'lift' && isDemanding(exercise)) &&
    !(
      role === 'power' &&
      exercise.movement === 'jump' &&
      request.durationMin < MAXIMAL_JUMPS_FROM_MIN
    ) &&
    capUsed(exercise, tally.volume) < NEARLY_CAPPED
  );
}

function tiersFor(role: Role, casting: Casting): Option[][] {
  return ROLES[role].tiers.map((groups) =>
    casting.pool
      .filter((candidate) => groups.includes(candidate.group) && canPlay(candidate, role, casting))
      .map((candidate) => ({ candidate, odds: oddsInRole(candidate, role, casting) })),
  );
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

function fitting(
  tiers: readonly Option[][],
  cast: readonly Candidate[],
  isLast: boolean,
  casting: Casting,
): Option[] {
  const previous = cast.at(-1)?.exercise ?? casting.before;
  // The last exercise is followed by the first of the next round, and in the end by the next block.
  const neighbours = isLast ? [previous, cast[0]?.exercise, casting.after] : [previous];
  const allowedKit = onlyEquipment(cast, casting);
  const fits = ({ candidate }: Option): boolean => {
    const { equipment } = candidate.exercise;
    return (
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
    isLast: boolean,
    random: Random,
  ): Candidate | undefined {
    const tiers = tiersByRole.get(role) ?? tiersFor(role, casting);
    tiersByRole.set(role, tiers);
    const options = fitting(tiers, cast, isLast, casting);
    return pickWeighted(
      ROLES[role].balanced ? ofLeastUsedGroup(options, cast, casting) : options,
      ({ candidate, odds }) => odds * oddsBeside(candidate, cast, casting),
      random,
    )?.candidate;
  }

  return {
    cast(roles, random) {
      const cast: Candidate[] = [];
      for (const [index, role] of roles.entries()) {
        const chosen = choose(role, cast, index === roles.length - 1, random);
        if (chosen) cast.push(chosen);
        else if (ROLES[role].essential) return undefined;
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
