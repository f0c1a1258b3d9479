import { type Threads } from '../../model/threads';
import {
  BIGGEST_SIMULATION_DAYS,
  FULL_PLAN_WEEKS,
  HALF_SIMULATION_DAYS,
  isWithin,
} from '../coachingLimits';
import { withEffortAtMost } from '../notation';
import { lastWeekOf } from '../planDates';
import { simulationSpec } from '../raceWork';
import { type Day, daysOfWeek } from '../seasonDays';
import { type SimulationWish } from '../course';
import { type SeasonRequest } from '../seasonTypes';
import { NEW_RUNNER_RPE } from './benchmarks';
import { WAVE_WEEKS } from './outline';
import { runWalkAfter, startingVolume } from './runningVolume';

/** A plan too short for the usual rehearsals has one this many days before the race. */
const LATE_SIMULATION_DAYS = { least: 10, most: 20 };

const WALK_NOTE = 'Walk whenever you need to: the aim is to get round, and to learn the order.';

/** A quarter, a half and the biggest, as far as the plan is long enough for them. */
export function simulationWishes(
  threads: Threads,
  days: readonly Day[],
  request: SeasonRequest,
): SimulationWish[] {
  if (!request.hasRace) return [];
  const isFull = lastWeekOf(request) >= FULL_PLAN_WEEKS;
  // Nobody rehearses a race in their first week of training for it.
  const within = (span: { least: number; most: number }): Day[] =>
    days.filter(({ daysOut, week }) => week > 1 && isWithin(daysOut, span)).reverse();
  const biggest = within(BIGGEST_SIMULATION_DAYS);
  const windows: SimulationWish['days'][] = [
    ([half, peak]) => {
      if (!isFull || !half || !peak) return [];
      // It stays out of the lighter week, in which it would leave a small week no room to lift.
      const week = half.week - 2;
      const clear = week === peak.week - WAVE_WEEKS - 1 ? week - 1 : week;
      return daysOfWeek(days, Math.min(half.week - 1, Math.max(2, clear))).reverse();
    },
    ([next]) => {
      // The week before the biggest simulation is a lighter one.
      const early = within(HALF_SIMULATION_DAYS).filter(
        ({ week }) => !next || week < next.week - 1,
      );
      return early.some(({ weekday }) => weekday === next?.weekday)
        ? early
        : within(HALF_SIMULATION_DAYS);
    },
    () => (biggest.length >= 7 ? biggest : within(LATE_SIMULATION_DAYS)),
  ];
  const { longestRunMin } = startingVolume(request);
  return threads.simulations.map((rehearsal, index) => ({
    days: windows[index] ?? (() => []),
    spec: (mostShare, week = Infinity) => {
      const raceShare = Math.min(rehearsal.raceShare, mostShare);
      const spec = simulationSpec({ ...rehearsal, raceShare }, request.division);
      return runWalkAfter(week - 1, longestRunMin)
        ? { ...withEffortAtMost(spec, NEW_RUNNER_RPE), purpose: WALK_NOTE }
        : spec;
    },
  }));
}
