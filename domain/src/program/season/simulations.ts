import { STATION_IDS } from '../../model/vocabulary';
import { EASY_DAYS_AFTER_SIMULATION, HALF, PRE_TAPER, TUNE_UP } from '../coachingLimits';
import { type Day, restrict } from './calendar';
import { type Booking, keyOf, type SimulationWish } from './course';
import { fixedSlot } from './fixtures';
import { standInsNeeded } from './placeWeek';
import { type SeasonRequest } from './types';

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
  const clashes = (day: Day): number =>
    commitments.filter(({ weekday, hard }) => {
      const after = (weekday - day.weekday + 7) % 7;
      const needsRest = raceShare === 1 && after <= EASY_DAYS_AFTER_SIMULATION;
      return needsRest || (hard && (after === 1 || after === 6));
    }).length;
  const ranks = (day: Day): number[] => [
    Number(commitments.some(({ weekday }) => weekday === day.weekday)),
    standInsNeeded(RACE_NEEDS, day.kit),
    Math.max(0, minutesFor(raceShare) - day.minutes),
    clashes(day),
    -day.minutes,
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

export function shareOf({ kept, slot, day, effort }: Booking): number {
  const spec = kept ?? slot?.spec({ day, effort, maxMin: Infinity, needsAllStations: true });
  return spec?.raceShare ?? 0;
}

function isReplacedByTuneUp(day: Day, raceShare: number, booked: readonly Booking[]): boolean {
  const days = raceShare > HALF ? TUNE_UP.replacesWithinDays : TUNE_UP.daysAfter + 2;
  return booked.some(
    ({ role, day: { offset } }) => role === 'race' && Math.abs(offset - day.offset) <= days,
  );
}

/** Books each simulation, earliest first, on the best of its days. Easy days follow a full one. */
export function bookSimulations(
  wishes: readonly SimulationWish[],
  days: readonly Day[],
  fixed: readonly Booking[],
  request: SeasonRequest,
): Booking[] {
  const booked = [...fixed];
  const isFree = (day: Day): boolean =>
    day.trains &&
    day.ceiling === 'hard' &&
    !day.sparesLegs &&
    day.date >= request.from &&
    !booked.some(
      (other) =>
        other.key === keyOf(day.week, THREAD) ||
        Math.abs(other.day.offset - day.offset) <= (other.effort === 'hard' ? 1 : 0),
    );
  for (const wish of wishes) {
    const isKept = booked.some(
      ({ kept, role }) =>
        role === THREAD &&
        wish.days.some(({ date }) => date === (kept?.plannedDate ?? kept?.scheduledDate)),
    );
    const { raceShare = HALF } = wish.spec(1);
    const day = isKept ? undefined : bestDay(wish.days.filter(isFree), raceShare, request);
    if (!day || isReplacedByTuneUp(day, raceShare, booked)) continue;
    const spec = wish.spec(mostShareOn(day, booked, request), day.week);
    const why =
      (spec.raceShare ?? HALF) < raceShare
        ? 'Shorter than first planned, since you have not yet built up to the whole of it.'
        : 'A rehearsal shows what race day will feel like, while there is time to act on it.';
    const slot = fixedSlot(THREAD, why, spec);
    booked.push({ key: keyOf(day.week, THREAD), day, effort: 'hard', role: THREAD, slot });
  }
  for (const booking of booked.filter(({ role }) => role === THREAD)) {
    const { offset } = booking.day;
    if (shareOf(booking) > HALF && booking.kept?.status !== 'skipped')
      restrict(days, offset + 1, offset + EASY_DAYS_AFTER_SIMULATION, {
        ceiling: 'easy',
        reason: 'Two easy days follow your big simulation.',
      });
  }
  return booked.slice(fixed.length);
}
