import { canDo } from '../../athlete/loads';
import { exerciseOf } from '../../catalog/exercises';
import { type Kit } from '../../model/profile';
import { TAPER } from '../coachingLimits';
import { allows, type Day, type Effort } from '../seasonDays';
import { type Slot } from '../course';

/** What each shortcoming of a day costs. The order matters more than the figures. */
const COST = {
  awayFromPinnedDay: 1e7,
  keySessionLost: 1e6,
  pinnedLongRunLost: 5e5,
  standIn: 1e4,
  /** For each minute that a long run would lose. */
  longRunMinute: 50,
  longRunLost: 9000,
  /** Race week's days hold only a small version of the run into stations. */
  sharpener: 9500,
  moderate: 600,
  sessionLost: 500,
  minute: 5,
  longRunMidweek: 20,
};

/** A long run this soon after the last is one too many. */
const LONG_RUN_GAP_DAYS = 3;

/** Race week's sharpest session leaves time to recover, and is still remembered. */
const SHARPENER_DAYS_OUT = 4;

const SATURDAY = 6;

const hasKitFor = (exerciseId: string, kit: Kit): boolean =>
  canDo(exerciseOf(exerciseId), kit) ||
  (exerciseId === 'run' && kit.equipment.includes('treadmill'));

export const standInsNeeded = (needs: readonly string[], kit: Kit): number =>
  needs.filter((exerciseId) => !hasKitFor(exerciseId, kit)).length;

export interface Placing {
  slot: Slot;
  day: Day;
  /** Absent when the day cannot hold the slot, and an easy session takes its place. */
  effort: Effort | undefined;
}

interface Option extends Placing {
  cost: number;
}

function dayCost(slot: Slot, day: Day, longestMin: number, { longRunDay }: WeekRoom): number {
  const lostMin = Math.max(0, Math.min(slot.wishMin, longestMin) - day.minutes);
  if (slot.isLongRun)
    return (
      (longRunDay && day.weekday !== longRunDay ? COST.awayFromPinnedDay : 0) +
      lostMin * COST.longRunMinute +
      (day.weekday < SATURDAY ? COST.longRunMidweek : 0)
    );
  const isSharpener = slot.hasStations && day.daysOut <= TAPER.days;
  // Lifting early in the week leaves the legs time to recover for the weekend.
  const late = slot.tiresLegs && slot.keyMin ? day.weekday : 0;
  return (
    lostMin * COST.minute +
    (isSharpener ? COST.sharpener + Math.abs(day.daysOut - SHARPENER_DAYS_OUT) : late)
  );
}

function lostCostOf({ keyMin, isLongRun, weight = 1 }: Slot, { longRunDay }: WeekRoom): number {
  if (isLongRun) return longRunDay ? COST.pinnedLongRunLost : COST.longRunLost;
  return keyMin ? COST.keySessionLost * weight : COST.sessionLost;
}

function optionsOf(slot: Slot, room: WeekRoom): Option[] {
  const longestMin = Math.max(...room.days.map(({ minutes }) => minutes));
  const easedCost = COST.moderate * (slot.weight ?? 1);
  const kitCosts = new Map<Kit, number>();
  const options: Option[] = [];
  for (const day of room.days) {
    const kitCost = kitCosts.get(day.kit) ?? standInsNeeded(slot.needs, day.kit) * COST.standIn;
    kitCosts.set(day.kit, kitCost);
    const isBarred =
      (slot.tiresLegs && (day.sparesLegs || day.ceiling === 'easy')) ||
      (slot.isLongRun &&
        (day.nearsSimulation || day.offset - room.lastLongRun < LONG_RUN_GAP_DAYS));
    const allowed = isBarred ? [] : slot.efforts.filter((effort) => allows(day, effort));
    const cost = kitCost + dayCost(slot, day, longestMin, room);
    for (const effort of allowed)
      options.push({
        slot,
        day,
        effort,
        cost: cost + (effort === slot.efforts[0] ? 0 : easedCost),
      });
    if (slot.isLongRun || allowed.every((effort) => effort === 'hard'))
      options.push({ slot, day, effort: undefined, cost: kitCost + lostCostOf(slot, room) });
  }
  return options.sort((a, b) => a.cost - b.cost);
}

interface WeekRoom {
  days: readonly Day[];
  /** The offsets of days that already hold something hard, in this week or next to it. */
  hardDays: ReadonlySet<number>;
  /** Of those, the days of this week's kept sessions. */
  keptHardDays: readonly number[];
  hardLeft: number;
  /** The offset of the long run before this week. */
  lastLongRun: number;
  longRunDay: number | undefined;
}

/** Gives each slot a day, at the least cost that keeps hard days few and apart. */
export function placeWeek(slots: readonly Slot[], room: WeekRoom): Placing[] {
  const options = slots.map((slot) => optionsOf(slot, room));
  const leastFrom = options.map((_, index) =>
    options.slice(index).reduce((sum, [cheapest]) => sum + (cheapest?.cost ?? 0), 0),
  );
  const isClear = (offset: number, ownHardDays: readonly number[]): boolean =>
    !room.hardDays.has(offset - 1) &&
    !room.hardDays.has(offset + 1) &&
    // Weeks repeat, so the last day of one is also next to the first.
    ownHardDays.every((other) => ![1, 6].includes(Math.abs(other - offset)));
  const chosen: Option[] = [];
  let best = { cost: Infinity, placings: chosen };

  function search(cost: number, ownHardDays: readonly number[]): void {
    const index = chosen.length;
    if (index === slots.length) best = { cost, placings: [...chosen] };
    const hasHardLeft = ownHardDays.length - room.keptHardDays.length < room.hardLeft;
    for (const option of options[index] ?? []) {
      // Options come cheapest first, so once one is too dear the rest are too.
      if (cost + option.cost + (leastFrom[index + 1] ?? 0) >= best.cost) return;
      const { offset } = option.day;
      const isHard = option.effort === 'hard';
      if (chosen.some(({ day }) => day === option.day)) continue;
      if (isHard && !(hasHardLeft && isClear(offset, ownHardDays))) continue;
      chosen.push(option);
      search(cost + option.cost, isHard ? [...ownHardDays, offset] : ownHardDays);
      chosen.pop();
    }
  }
  search(0, room.keptHardDays);
  return best.placings;
}
