import { daysBetween } from '../../calendar/days';
import { clamp, sumOf } from '../../model/arithmetic';
import {
  FULL_PLAN_WEEKS,
  LIGHTER_WEEK,
  MAX_GROWTH,
  PRE_TAPER,
  TAPER,
  TUNE_UP,
} from '../coachingLimits';
import { type Bookings } from './bookSeason';
import { type Room } from './shareMinutes';
import { daysOfWeek } from '../seasonDays';
import { type Booking } from '../course';
import { type SeasonRequest } from '../seasonTypes';

/** The most minutes that some seven days of the program's sessions may take. */
export interface Budget {
  within: readonly Booking[];
  /** Simulations and benchmarks are left out of the count. */
  sparesTests?: boolean;
  /** Asked for once the days before them are fitted. */
  room: () => Room;
}

/**
 * Shares of another week. The aim is far enough inside the limit that rounding keeps a week clear of
 * both ends. However much the athlete's own commitments take, the program keeps the least.
 */
// prettier-ignore
const SHARES = {
  lighter:      { least: 0.76, aim: 0.82, most: LIGHTER_WEEK.most },
  preTaper:     { least: 0.55, aim: 0.8,  most: PRE_TAPER.most },
  taper:        { least: 0.4,  aim: 0.54, most: TAPER.most },
  beforeTuneUp: { least: 0.5,  aim: 0.74, most: TUNE_UP.most },
};
const GROWTH_AIM = 1.13;
const UNLIMITED: Room = { aimMin: Infinity, mostMin: Infinity };

interface Load {
  ownMin: number;
  committedMin: number;
}

export function budgetsOf(
  { days, course, bookings }: Bookings,
  request: SeasonRequest,
  minutesOf: (booking: Booking) => number,
): Budget[] {
  const spans = new Map<number, Booking[]>();
  function weekFrom(first: number, ...roles: Booking['role'][]): Booking[] {
    const span =
      spans.get(first) ??
      bookings.filter(({ day }) => first <= day.offset && day.offset < first + 7);
    spans.set(first, span);
    return span.filter(({ role }) => roles.includes(role));
  }
  const ownFrom = (first: number): Booking[] => weekFrom(first, 'session', 'simulation');
  const committedFrom = (first: number): number =>
    sumOf(weekFrom(first, 'commitment').map(minutesOf));
  const loadFrom = (first: number): Load => ({
    ownMin: sumOf(ownFrom(first).map(minutesOf)),
    committedMin: committedFrom(first),
  });

  /** A week cut short by time off or recovery says nothing of what the athlete can take. */
  const usualWeeks = course.weeks
    .filter(({ week }) =>
      daysOfWeek(days, week).every(
        ({ trains, weekday, share }) =>
          !request.trainingDays.includes(weekday) || (trains && share === 1),
      ),
    )
    .map(({ week }) => 7 * (week - 1));
  const knownLoads = new Map<number, Load>();
  function biggestBefore(day: number, weeks = usualWeeks): Load | undefined {
    let biggest: Load | undefined;
    for (const first of weeks.filter((offset) => offset + 7 <= day)) {
      const load = knownLoads.get(first) ?? loadFrom(first);
      knownLoads.set(first, load);
      if (load.ownMin > (biggest?.ownMin ?? 0)) biggest = load;
    }
    return biggest;
  }

  /** Seven days at a share of another load, both with the athlete's commitments and without. */
  const weekAt = (
    first: number,
    name: keyof typeof SHARES,
    loadOf: () => Load | undefined,
  ): Budget => ({
    within: ownFrom(first),
    room: () => {
      const load = loadOf();
      if (!load?.ownMin) return UNLIMITED;
      const { ownMin, committedMin } = load;
      const { least, aim, most } = SHARES[name];
      const leftMin = aim * (ownMin + committedMin) - committedFrom(first);
      return { aimMin: clamp(leftMin, least * ownMin, aim * ownMin), mostMin: most * ownMin };
    },
  });

  const tuneUps = bookings.filter(({ role }) => role === 'race');
  const isNearTuneUp = (week: number): boolean =>
    tuneUps.some(({ day }) => day.week === week || day.week === week + 1);
  const weekly = course.weeks.flatMap(({ week, lighter }): Budget[] => {
    const first = 7 * (week - 1);
    let biggestMin: number | undefined;
    const room = (): Room => {
      biggestMin ??= biggestBefore(first)?.ownMin ?? Infinity;
      return { aimMin: GROWTH_AIM * biggestMin, mostMin: MAX_GROWTH * biggestMin };
    };
    const growth = { within: ownFrom(first), sparesTests: true, room };
    const before = (): Load | undefined =>
      usualWeeks.includes(first - 7) && !isNearTuneUp(week - 1)
        ? loadFrom(first - 7)
        : biggestBefore(first);
    return lighter ? [growth, weekAt(first, 'lighter', before)] : [growth];
  });
  const beforeTuneUps = request.tuneUps.map(({ date }) => {
    const first = daysBetween(request.startDate, date) - 7;
    return weekAt(first, 'beforeTuneUp', () => {
      if (first < 14) return undefined;
      const [one, two] = [loadFrom(first - 14), loadFrom(first - 7)];
      return {
        ownMin: (one.ownMin + two.ownMin) / 2,
        committedMin: (one.committedMin + two.committedMin) / 2,
      };
    });
  });
  const [preTaper, taper] = [days.length - PRE_TAPER.days, days.length - TAPER.days];
  const allWeeks = course.weeks.map(({ week }) => 7 * (week - 1));
  const tapers = [
    // A short plan's only simulation falls in these days, and must not cost them their training.
    {
      ...weekAt(preTaper, 'preTaper', () => biggestBefore(preTaper, allWeeks)),
      sparesTests: allWeeks.length < FULL_PLAN_WEEKS,
    },
    weekAt(taper, 'taper', () => biggestBefore(taper, allWeeks)),
  ];
  return [...weekly, ...beforeTuneUps, ...(request.hasRace ? tapers : [])];
}
