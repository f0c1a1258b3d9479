import { daysBetween } from '../../calendar/days';
import { sumOf } from '../../model/arithmetic';
import { PRE_TAPER, TAPER } from '../coachingLimits';
import { type Bookings } from './bookSeason';
import { daysOfWeek } from '../seasonDays';
import { type Booking } from '../course';
import { type SeasonRequest } from '../seasonTypes';

/** The most minutes that some seven days of the program's sessions may take. */
export interface Budget {
  within: readonly Booking[];
  /** Simulations and benchmarks are left out of the count. */
  sparesTests?: boolean;
  /** Asked for once the days before them are fitted. */
  maxMin: () => number;
}

/** Inside the coaching limits, by enough that rounding keeps a week clear of both ends. */
const AIM = { growth: 1.13, lighter: 0.82, preTaper: 0.8, taper: 0.54, beforeTuneUp: 0.74 };

/** However much the athlete's own commitments take, the program keeps these shares. */
const LEAST = { lighter: 0.72, preTaper: 0.55, taper: 0.4, beforeTuneUp: 0.5 };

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
    name: keyof typeof LEAST,
    loadOf: () => Load | undefined,
  ): Budget => ({
    within: ownFrom(first),
    maxMin: () => {
      const load = loadOf();
      if (!load?.ownMin) return Infinity;
      const { ownMin, committedMin } = load;
      const [share, least] = [AIM[name], LEAST[name]];
      const leftMin = share * (ownMin + committedMin) - committedFrom(first);
      return Math.max(least * ownMin, Math.min(share * ownMin, leftMin));
    },
  });

  const tuneUps = bookings.filter(({ role }) => role === 'race');
  const isNearTuneUp = (week: number): boolean =>
    tuneUps.some(({ day }) => day.week === week || day.week === week + 1);
  const weekly = course.weeks.flatMap(({ week, lighter }): Budget[] => {
    const first = 7 * (week - 1);
    let mostMin: number | undefined;
    const maxMin = (): number =>
      (mostMin ??= AIM.growth * (biggestBefore(first)?.ownMin ?? Infinity));
    const growth = { within: ownFrom(first), sparesTests: true, maxMin };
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
    weekAt(preTaper, 'preTaper', () => biggestBefore(preTaper, allWeeks)),
    weekAt(taper, 'taper', () => biggestBefore(taper, allWeeks)),
  ];
  return [...weekly, ...beforeTuneUps, ...(request.hasRace ? tapers : [])];
}
