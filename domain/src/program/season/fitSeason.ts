import { sumOf } from '../../model/arithmetic';
import { type WorkoutBody } from '../../model/workout';
import { type WorkoutSpec } from '../../model/workoutSpec';
import { LONG_RUN_MEMORY_DAYS, longRunLimitMin, RUN_WALK_MIN } from '../coachingLimits';
import { fitSession } from '../fitSession';
import { startingVolume } from '../threads/runningVolume';
import { type Bookings } from './bookSeason';
import { type Budget, budgetsOf } from './budgets';
import { type Booking, type Slot } from '../course';
import { isMissed } from './lessons';
import { specWriter } from './occasions';
import { type Claim, LAST_RESORT_MIN, shareMinutes } from './shareMinutes';
import { type SeasonRequest } from '../seasonTypes';

export interface Fitted {
  spec: WorkoutSpec;
  workout: WorkoutBody;
  budgetMin?: number;
}

/** A session that its week leaves less than this for is better as a rest day. */
const LEAST_SESSION_MIN = 20;

/** With no run in the last 30 days to go by, a runner starts again from this at most. */
const RESTART_RUN_MIN = 30;

/** Fits the sessions in date order, each to its share of the budgets that it falls in. */
export function fitSeason(season: Bookings, request: SeasonRequest): Map<Booking, Fitted> {
  const { bookings, diary } = season;
  const specOf = specWriter(season, request);
  const fitted = new Map<Booking, Fitted>();
  const wishes = new Map<Booking, Fitted>();
  const settled = new Set<Booking>();
  const ownLongestMin = Math.max(RUN_WALK_MIN, startingVolume(request).longestRunMin);
  const runs: { offset: number; minutes: number; isLong: boolean }[] = [];

  function longRunLimitOn(offset: number): number {
    const startsFromOwn = offset < LONG_RUN_MEMORY_DAYS && !runs.some(({ isLong }) => isLong);
    const longestMin = runs.reduce(
      (most, run) =>
        offset - run.offset <= LONG_RUN_MEMORY_DAYS ? Math.max(most, run.minutes) : most,
      startsFromOwn ? ownLongestMin : 0,
    );
    return longRunLimitMin(longestMin || Math.min(ownLongestMin, RESTART_RUN_MIN));
  }

  function fit(booking: Booking, slot: Slot, budgetMin?: number): Fitted {
    const { date, week, minutes } = booking.day;
    const spec = specOf(booking, slot, budgetMin ?? minutes);
    return {
      spec,
      budgetMin,
      workout: fitSession({ spec, scheduledDate: date, week, budgetMin }, request),
    };
  }

  const dayLimitOf = ({ day, slot }: Booking): number =>
    Math.min(day.minutes, slot?.isEndurance ? longRunLimitOn(day.offset) : Infinity);

  /** The minutes that a booking would take with no budget to keep to. */
  function wishMinOf(booking: Booking): number {
    const { slot, kept, role } = booking;
    if (!slot || (kept && role !== 'session')) return kept?.workout.estDurationMin ?? 0;
    let wish = wishes.get(booking);
    if (!wish) {
      wish = fit(booking, slot, role === 'session' ? dayLimitOf(booking) : undefined);
      wishes.set(booking, wish);
    }
    return wish.workout.estDurationMin;
  }

  const minutesOf = (booking: Booking): number =>
    booking.kept?.workout.estDurationMin ??
    (settled.has(booking)
      ? (fitted.get(booking)?.workout.estDurationMin ?? 0)
      : wishMinOf(booking));

  function isTest(booking: Booking): boolean {
    if (!booking.kept) wishMinOf(booking);
    const { kind } = booking.kept ?? wishes.get(booking)?.spec ?? {};
    return kind === 'simulation' || kind === 'benchmark';
  }

  const claimOf = (booking: Booking): Claim => ({
    leastMin: booking.slot?.leastMin ?? LEAST_SESSION_MIN,
    keyMin: booking.slot?.keyMin,
    wishMin: wishMinOf(booking),
  });

  function shareOf(booking: Booking, { sparesTests, room, within }: Budget): number {
    if (sparesTests && isTest(booking)) return Infinity;
    const members = sparesTests ? within.filter((each) => !isTest(each)) : within;
    const gives = (each: Booking): boolean => !settled.has(each) && each.role === 'session';
    const open = members.filter(gives).sort((a, b) => (a.worth ?? 0) - (b.worth ?? 0));
    const spentMin = sumOf(members.filter((each) => !gives(each)).map(minutesOf));
    const { aimMin, mostMin } = room();
    const left = { aimMin: aimMin - spentMin, mostMin: mostMin - spentMin };
    // A later session that was kept has a share like any other, so keeping it changes nothing else.
    const keptMin = sumOf(open.map(({ kept }) => kept?.workout.estDurationMin ?? 0));
    const shareMin = shareMinutes(open.map(claimOf), left)[open.indexOf(booking)] ?? 0;
    return Math.min(left.mostMin - keptMin, shareMin);
  }

  const budgets = new Map<Booking, Budget[]>();
  for (const budget of budgetsOf(season, request, minutesOf))
    for (const booking of budget.within)
      budgets.set(booking, [...(budgets.get(booking) ?? []), budget]);

  function fitWithinBudgets(booking: Booking, slot: Slot): Fitted | undefined {
    const { day, role } = booking;
    const wishMin = wishMinOf(booking);
    if (role !== 'session') return wishes.get(booking);
    const shares = (budgets.get(booking) ?? []).map((budget) => shareOf(booking, budget));
    const wayBackMin = day.share < 1 ? Math.max(RUN_WALK_MIN, day.share * wishMin) : Infinity;
    const budgetMin = Math.floor(Math.min(dayLimitOf(booking), wayBackMin, ...shares));
    if (budgetMin >= wishMin) return wishes.get(booking);
    return budgetMin < Math.min(LAST_RESORT_MIN, day.minutes / 2)
      ? undefined
      : fit(booking, slot, budgetMin);
  }

  for (const booking of bookings) {
    const { slot, kept, day } = booking;
    const result = !kept && slot ? fitWithinBudgets(booking, slot) : undefined;
    if (result) fitted.set(booking, result);
    settled.add(booking);
    if ((kept ?? result?.spec)?.kind === 'endurance' && !isMissed(booking, diary, request.today))
      runs.push({
        offset: day.offset,
        minutes: minutesOf(booking),
        isLong: !!(kept?.spec ?? result?.spec)?.long,
      });
  }
  return fitted;
}
