import { kitOn, kitsOf } from '../athlete/kits';
import { availableWeightsKg, nearestKg } from '../athlete/loads';
import type { Trainee } from '../athlete/trainee';
import { fromKg, weightUnitOf } from '../athlete/units';
import { exerciseOf } from '../catalog/exercises';
import type { Units } from '../model/vocabulary';
import type { Item } from '../model/workout';
import { type LiveWorkout, type SetFigures, setKey } from './liveWorkout';
import { isWorkDone } from './replay';
import { isRest, type Step } from './steps';
import { replayOf } from './timer';

/** Loads typed in pounds and listed in kilograms differ in their last digits. */
const SAME_KG = 0.01;

// prettier-ignore
const BARBELLS = {
  kg: { bars: [20, 15], plates: [25, 20, 15, 10, 5, 2.5, 1.25] },
  lb: { bars: [45, 35], plates: [45, 35, 25, 10, 5, 2.5] },
};

export interface LiftSet extends SetFigures {
  round: number;
  state: 'done' | 'skipped' | 'now' | 'later';
}

type Lifting = Pick<LiveWorkout, 'timer' | 'blocks' | 'sets'>;

/** Every set of the lift that `lift` is a set of, with its target or what the athlete made of it. */
export function liftSetsOf({ timer, blocks, sets = {} }: Lifting, lift: Step): LiftSet[] {
  const { block, set } = lift;
  const past = replayOf(timer, blocks).past.filter(
    ({ step }) => step.block === block && step.set.itemIndex === set.itemIndex && !isRest(step),
  );
  return Array.from({ length: block.rounds ?? 1 }, (_, index) => {
    const round = index + 1;
    const over = past.find(({ step }) => step.set.round === round);
    const ahead = round === set.round ? 'now' : 'later';
    return {
      round,
      loadKg: set.item.loadKg,
      reps: set.item.reps,
      ...sets[setKey(block.order, round, set.itemIndex)],
      state: over ? (isWorkDone(over) ? 'done' : 'skipped') : ahead,
    };
  });
}

/** The bar stays loaded, so a new load holds for the sets still to come. Reps and reps left are one set's. */
export function withSetChanged(
  live: Lifting,
  lift: Step,
  round: number,
  change: SetFigures,
): NonNullable<LiveWorkout['sets']> {
  const sets = { ...live.sets };
  const rows = liftSetsOf(live, lift);
  const carriesLoad = 'loadKg' in change && rows[round - 1]?.state === 'now';
  for (const row of rows) {
    const key = setKey(lift.block.order, row.round, lift.set.itemIndex);
    if (row.round === round) sets[key] = { ...sets[key], ...change };
    else if (carriesLoad && row.round > round) sets[key] = { ...sets[key], loadKg: change.loadKg };
  }
  return sets;
}

/**
 * The weights that a lift's stepper goes through, lightest first, or none for bodyweight work.
 * They are those of the day's kit, unless the planned load shows that another kit is in use.
 */
export function weightsAtHandKg(item: Item, trainee: Trainee, day: string): number[] {
  const { equipment, grip, baseKg } = exerciseOf(item.exerciseId);
  if (!item.loadKg && !baseKg) return [];
  const implement = equipment ?? 'dumbbell';
  const kits = [kitOn(trainee, day), ...kitsOf(trainee)];
  const owning = kits.filter((kit) => kit.equipment.includes(implement));
  const racks = (owning.length > 0 ? owning : kits).map((kit) =>
    availableWeightsKg(implement, kit, trainee.units, grip === 'pair'),
  );
  const isPlanned = (kg: number): boolean => Math.abs(kg - (item.loadKg ?? kg)) < SAME_KG;
  const rack =
    racks.find((one) => one.some(isPlanned)) ?? [...(racks[0] ?? []), item.loadKg ?? []].flat();
  return [...new Set(rack)].sort((a, b) => a - b);
}

/** The next weight up or down, if there is one. A lift without a load starts near `usualKg`. */
export function steppedKg(
  weightsKg: readonly number[],
  loadKg: number | undefined,
  direction: 1 | -1,
  usualKg = 0,
): number | undefined {
  if (!loadKg) return direction > 0 ? nearestKg(usualKg, weightsKg) : undefined;
  return direction > 0
    ? weightsKg.find((kg) => kg > loadKg + SAME_KG)
    : weightsKg.filter((kg) => kg < loadKg - SAME_KG).at(-1);
}

/** In the athlete's unit: the bar, and the plates on each side, heaviest first. Undefined if none make the load. */
export function barLoading(
  loadKg: number,
  units: Units,
): { bar: number; plates: number[] } | undefined {
  const unit = weightUnitOf(units);
  const load = fromKg(loadKg, unit);
  const bar = BARBELLS[unit].bars.find((weight) => weight <= load);
  if (bar === undefined) return undefined;
  const plates: number[] = [];
  let left = (load - bar) / 2;
  for (const plate of BARBELLS[unit].plates)
    for (; left >= plate; left -= plate) plates.push(plate);
  return left < SAME_KG ? { bar, plates } : undefined;
}
