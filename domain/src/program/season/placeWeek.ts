import { canDo } from '../../athlete/loads';
import { exerciseOf } from '../../catalog/exercises';
import { type Kit } from '../../model/profile';
import { type Day, type Effort, EFFORTS } from './calendar';
import { type Slot } from './course';

/** What each shortcoming of a day costs. Any one outweighs all those below it. */
const COST = {
  awayFromPinnedDay: 1e7,
  keySessionLost: 1e6,
  standIn: 1e4,
  /** For each minute that a long run would lose. */
  longRunMinute: 50,
  longRunLost: 3000,
  moderate: 600,
  sessionLost: 500,
  minute: 5,
  longRunMidweek: 20,
};

/** The run into stations keeps the hard day when one of two key sessions must be moderate. */
const STATIONS_WEIGHT = 1.5;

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

function dayCost(slot: Slot, day: Day, longRunDay: number | undefined): number {
  const lostMin = Math.max(0, slot.wishMin - day.minutes);
  if (slot.isLongRun)
    return (
      (longRunDay && day.weekday !== longRunDay ? COST.awayFromPinnedDay : 0) +
      lostMin * COST.longRunMinute +
      (day.weekday < SATURDAY ? COST.longRunMidweek : 0)
    );
  const untimely = slot.hasStations && day.sparesLegs && day.daysOut <= 7;
  // Lifting early in the week leaves the legs time to recover for the weekend.
  const late = slot.tiresLegs && slot.isKey ? day.weekday : 0;
  return lostMin * COST.minute + (untimely ? Math.abs(day.daysOut - SHARPENER_DAYS_OUT) : late);
}

function optionsOf(slot: Slot, days: readonly Day[], longRunDay: number | undefined): Option[] {
  const lostCost = slot.isKey
    ? COST.keySessionLost
    : (slot.isLongRun ? COST.longRunLost : COST.sessionLost) +
      (slot.isLongRun && longRunDay ? COST.awayFromPinnedDay : 0);
  const leastKit = Math.min(...days.map(({ kit }) => standInsNeeded(slot.needs, kit)));
  return days
    .flatMap((day): Option[] => {
      const kitCost = (standInsNeeded(slot.needs, day.kit) - leastKit) * COST.standIn;
      const isBarred = slot.tiresLegs && (day.sparesLegs || day.ceiling === 'easy');
      const allowed = slot.efforts.filter(
        (effort) => !isBarred && EFFORTS.indexOf(effort) <= EFFORTS.indexOf(day.ceiling),
      );
      const options = allowed.map((effort): Option => {
        const eased = effort === slot.efforts[0] ? 0 : COST.moderate;
        const weight = slot.hasStations ? STATIONS_WEIGHT : 1;
        return {
          slot,
          day,
          effort,
          cost: kitCost + dayCost(slot, day, longRunDay) + eased * weight,
        };
      });
      const needsWayOut = allowed.every((effort) => effort === 'hard');
      return needsWayOut
        ? [...options, { slot, day, effort: undefined, cost: kitCost + lostCost }]
        : options;
    })
    .sort((a, b) => a.cost - b.cost);
}

interface WeekRoom {
  days: readonly Day[];
  /** The offsets of days that already hold something hard, in this week or next to it. */
  hardDays: ReadonlySet<number>;
  hardLeft: number;
  longRunDay: number | undefined;
}

/** Gives each slot a day, at the least cost that keeps hard days few and apart. */
export function placeWeek(slots: readonly Slot[], room: WeekRoom): Placing[] {
  const options = slots.map((slot) => optionsOf(slot, room.days, room.longRunDay));
  const leastFrom = options.map((_, index) =>
    options.slice(index).reduce((sum, [cheapest]) => sum + (cheapest?.cost ?? 0), 0),
  );
  const hardDays = new Set(room.hardDays);
  const chosen: Option[] = [];
  let best = { cost: Infinity, placings: chosen };

  function search(cost: number, hardLeft: number): void {
    const index = chosen.length;
    if (cost + (leastFrom[index] ?? 0) >= best.cost) return;
    if (index === slots.length) best = { cost, placings: [...chosen] };
    for (const option of options[index] ?? []) {
      const { offset } = option.day;
      const isHard = option.effort === 'hard';
      if (chosen.some(({ day }) => day === option.day)) continue;
      if (isHard && (hardLeft <= 0 || hardDays.has(offset - 1) || hardDays.has(offset + 1)))
        continue;
      chosen.push(option);
      if (isHard) hardDays.add(offset);
      search(cost + option.cost, hardLeft - Number(isHard));
      if (isHard) hardDays.delete(offset);
      chosen.pop();
    }
  }
  search(0, room.hardLeft);
  return best.placings;
}
