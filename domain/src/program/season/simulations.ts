import { STATION_IDS } from '../../model/vocabulary';
import {
  EASY_DAYS_AFTER_SIMULATION,
  HALF,
  isWithin,
  maxHardPerWeek,
  PRE_TAPER,
  TUNE_UP,
} from '../coachingLimits';
import { type Day, restrict } from '../seasonDays';
import { type Booking, keyOf, shareOf, type SimulationWish } from '../course';
import { fixedSlot } from './fixtures';
import { standInsNeeded } from './placeWeek';
import { type SeasonRequest } from '../seasonTypes';

const THREAD = 'simulation';
const RACE_NEEDS = ['run', 'run', 'run', 'run', ...STATION_IDS];

/** Roughly, with the warm-up and cool-down. */
const minutesFor = (raceShare: number): number => 15 + 100 * raceShare;

/** A simulation covers at most this much more of the race than the biggest that was done before it. */
const MOST_STEP_UP = 0.5;

function byRanks(a: readonly number[], b: readonly number[]): number {
  const index = a.findIndex((value, at) => value !== b[at]);
  return (a[index] ?? 0) - (b[index] ?? 0);
}

/** The longest day with the best kit, away from the athlete's own hard days where there is a choice. */
function bestDay(days: readonly Day[], raceShare: number, request: SeasonRequest): Day | undefined {
  const { commitments = [], longRunDay } = request.trainee;
  const { trainingDays } = request;
  const daysAfter = (day: Day, weekday: number): number => (weekday - day.weekday + 7) % 7;
  const isRestDayAfter = (day: Day, weekday: number): boolean =>
    raceShare > HALF &&
    isWithin(daysAfter(day, weekday), { least: 1, most: EASY_DAYS_AFTER_SIMULATION });
  const clashes = (day: Day): number =>
    commitments.filter(
      ({ weekday, hard }) =>
        isRestDayAfter(day, weekday) || (hard && [1, 6].includes(daysAfter(day, weekday))),
    ).length;
  const ranks = (day: Day): number[] => [
    Number(commitments.some(({ weekday }) => weekday === day.weekday)),
    standInsNeeded(RACE_NEEDS, day.kit),
    Math.max(0, minutesFor(raceShare) - day.minutes),
    clashes(day),
    -day.minutes,
    trainingDays.length <= FEW_DAYS
      ? trainingDays.filter((weekday) => isRestDayAfter(day, weekday)).length
      : 0,
    Number(day.weekday === longRunDay),
    Number(day.weekday < 6),
  ];
  return [...days].sort((a, b) => byRanks(ranks(a), ranks(b)))[0];
}

function mostShareOn(day: Day, booked: readonly Booking[], request: SeasonRequest): number {
  const done = booked
    .filter(
      ({ role, day: { offset } }) => offset < day.offset && (role === THREAD || role === 'race'),
    )
    .filter(({ kept, day: { date } }) => wasOrWillBeDone(kept?.status, date, request))
    .map((booking) => (booking.role === 'race' ? 1 : shareOf(booking)));
  const isCapped = day.share < 1 || day.daysOut <= PRE_TAPER.days;
  return Math.min(isCapped ? HALF : 1, Math.max(0, ...done) + MOST_STEP_UP);
}

function wasOrWillBeDone(
  status: string | undefined,
  date: string,
  request: SeasonRequest,
): boolean {
  if (status === 'done' || status === 'skipped') return status === 'done';
  return date >= request.today || request.logs.some(({ localDate }) => localDate === date);
}

function isReplacedByTuneUp(day: Day, raceShare: number, booked: readonly Booking[]): boolean {
  const days = raceShare > HALF ? TUNE_UP.replacesWithinDays : 7;
  return booked.some(
    ({ role, day: { offset } }) => role === 'race' && Math.abs(offset - day.offset) <= days,
  );
}

/** Latest first, since each simulation is timed by the one that it leads to. */
function chooseDays(
  wishes: readonly SimulationWish[],
  fixed: readonly Booking[],
  request: SeasonRequest,
): [SimulationWish, Day][] {
  const chosen: [SimulationWish, Day][] = [];
  const isFree = (day: Day): boolean =>
    day.trains &&
    day.ceiling === 'hard' &&
    !day.sparesLegs &&
    day.date >= request.from &&
    fixed.filter((other) => other.effort === 'hard' && other.day.week === day.week).length <
      maxHardPerWeek(request.template.level) &&
    chosen.every(([, other]) => other.week !== day.week && other.offset - day.offset > 1) &&
    fixed.every(
      (other) =>
        other.key !== keyOf(day.week, THREAD) &&
        Math.abs(other.day.offset - day.offset) > Number(other.effort === 'hard'),
    );
  const later: Day[] = [];
  for (const wish of [...wishes].reverse()) {
    const options = wish.days(later);
    const { raceShare = HALF } = wish.spec(1);
    const keptDates = request.kept
      .filter((kept) => (kept.raceShare ?? 0) >= Math.min(raceShare, HALF))
      .map((kept) => kept.plannedDate ?? kept.scheduledDate);
    const keptDay = options.find(({ date }) => keptDates.includes(date));
    const day = keptDay ?? bestDay(options.filter(isFree), raceShare, request);
    const isBooked = day && !keptDay && !isReplacedByTuneUp(day, raceShare, fixed);
    if (isBooked) chosen.unshift([wish, day]);
    const mark = isBooked ? day : (keptDay ?? options[0]);
    if (mark) later.unshift(mark);
  }
  return chosen;
}

/** A week of this many days or fewer cannot give one up without losing a key session. */
const FEW_DAYS = 3;

function restAround(booking: Booking, days: readonly Day[], hasFewDays: boolean): void {
  const { offset } = booking.day;
  const raceShare = shareOf(booking);
  if (raceShare >= HALF) restrict(days, offset - 1, offset + 1, { nearsSimulation: true });
  if (raceShare <= HALF) return;
  const reason = 'Your big simulation is close, so keep your legs fresh.';
  // It is the week's long session.
  restrict(days, offset - 5, offset - 1, { nearsSimulation: true });
  restrict(days, offset - 2, offset - 1, { ceiling: 'moderate', reason });
  if (!hasFewDays) restrict(days, offset - 1, offset - 1, { ceiling: 'easy', reason });
  restrict(days, offset + 1, offset + EASY_DAYS_AFTER_SIMULATION, {
    ceiling: 'easy',
    reason: 'Two easy days follow your big simulation.',
  });
}

/** Books each simulation on the best of its days, and eases the days around the big ones. */
export function bookSimulations(
  wishes: readonly SimulationWish[],
  days: readonly Day[],
  fixed: readonly Booking[],
  request: SeasonRequest,
): Booking[] {
  const booked = [...fixed];
  for (const [wish, day] of chooseDays(wishes, fixed, request)) {
    const spec = wish.spec(mostShareOn(day, booked, request), day.week);
    const why =
      spec.raceShare === wish.spec(1).raceShare
        ? 'A rehearsal shows what race day will feel like, while there is time to act on it.'
        : 'Shorter than first planned, since you have not yet built up to the whole of it.';
    const slot = fixedSlot(THREAD, why, spec);
    booked.push({ key: keyOf(day.week, THREAD), day, effort: 'hard', role: THREAD, slot });
  }
  for (const booking of booked)
    if (booking.role === THREAD) restAround(booking, days, request.trainingDays.length <= FEW_DAYS);
  return booked.slice(fixed.length);
}
