import { kitOn, minutesOn } from '../athlete/kits';
import { daysBetween, shiftDay, weekdayOf } from '../calendar/days';
import { type Kit } from '../model/profile';
import { DAY_BEFORE_MAX_MIN, TAPER, TUNE_UP } from './coachingLimits';
import { type SeasonRequest } from './seasonTypes';

const EFFORTS = ['easy', 'moderate', 'hard'] as const;
export type Effort = (typeof EFFORTS)[number];

/** A day of the plan, with all that limits a session on it. */
export interface Day {
  /** Days from the start. */
  offset: number;
  date: string;
  week: number;
  weekday: number;
  /** Days to the race; infinite without one. */
  daysOut: number;
  kit: Kit;
  /** What the athlete has on this weekday, and what the plan allows of it. */
  usualMinutes: number;
  minutes: number;
  isOff: boolean;
  /** A training day, outside time off. */
  trains: boolean;
  ceiling: Effort;
  /** A race is near: no lifting, intervals or long run. */
  sparesLegs: boolean;
  /** A big simulation is near: no long run, and fewer repeats. */
  nearsSimulation: boolean;
  /** The share of its planned minutes that a session keeps, on the way back to training. */
  share: number;
  /** Why the ceiling is below hard, for the athlete. */
  reason?: string;
}

export const allows = ({ ceiling }: Day, effort: Effort): boolean =>
  EFFORTS.indexOf(effort) <= EFFORTS.indexOf(ceiling);

type Restriction = Partial<
  Pick<Day, 'ceiling' | 'sparesLegs' | 'nearsSimulation' | 'share' | 'minutes' | 'reason'>
>;

/** Tightens the days from `first` to `last`, which may lie outside the plan. */
export function restrict(days: readonly Day[], first: number, last: number, to: Restriction): void {
  for (const day of days.slice(Math.max(0, first), Math.max(0, last + 1))) {
    if (to.ceiling && to.ceiling !== day.ceiling && allows(day, to.ceiling)) {
      day.ceiling = to.ceiling;
      day.reason = to.reason;
    }
    day.sparesLegs ||= to.sparesLegs ?? false;
    day.nearsSimulation ||= to.nearsSimulation ?? false;
    day.share = Math.min(day.share, to.share ?? 1);
    day.minutes = Math.min(day.minutes, to.minutes ?? Infinity);
  }
}

function restrictBefore(days: readonly Day[], race: number, freshDays: number): void {
  restrict(days, race - freshDays, race - 1, { sparesLegs: true });
  restrict(days, race - TUNE_UP.daysBefore, race - 1, {
    ceiling: 'moderate',
    reason: 'Your race is close, so nothing is hard.',
  });
  restrict(days, race - 1, race - 1, {
    ceiling: 'easy',
    minutes: DAY_BEFORE_MAX_MIN,
    reason: 'You race tomorrow. Loosen up, or rest if you prefer.',
  });
}

const EASY_DAYS_AFTER_RACE = 7;
const AFTER_RACE = { reason: 'You are recovering from your race.' };

function restrictAroundRaces(days: readonly Day[], request: SeasonRequest): void {
  const { startDate, tuneUps, logs, hasRace } = request;
  if (hasRace) restrictBefore(days, days.length, TAPER.days);
  for (const { date } of tuneUps) {
    const race = daysBetween(startDate, date);
    restrictBefore(days, race, TUNE_UP.daysBefore);
    restrict(days, race + 1, race + TUNE_UP.daysAfter, { ...AFTER_RACE, ceiling: 'moderate' });
    restrict(days, race + 1, race + TUNE_UP.easyDaysAfter, { ...AFTER_RACE, ceiling: 'easy' });
  }
  for (const { kind, localDate } of logs) {
    if (kind !== 'race' || tuneUps.some(({ date }) => date === localDate)) continue;
    const race = daysBetween(startDate, localDate);
    restrict(days, race + 1, race + EASY_DAYS_AFTER_RACE, {
      ...AFTER_RACE,
      ceiling: 'easy',
      share: 0.8,
    });
  }
}

/** Every day from the start to the eve of the race. */
export function calendarOf(request: SeasonRequest): Day[] {
  const { trainee, startDate, raceDate, hasRace, trainingDays, timeOff } = request;
  const length = daysBetween(startDate, raceDate);
  const days = Array.from({ length }, (_, offset): Day => {
    const date = shiftDay(startDate, offset);
    const weekday = weekdayOf(date);
    const isOff = timeOff.some(({ from, to }) => from <= date && date <= to);
    return {
      offset,
      date,
      week: Math.floor(offset / 7) + 1,
      weekday,
      daysOut: hasRace ? length - offset : Infinity,
      kit: kitOn(trainee, date),
      usualMinutes: minutesOn(trainee, weekday),
      minutes: minutesOn(trainee, weekday),
      isOff,
      trains: !isOff && trainingDays.includes(weekday),
      ceiling: 'hard',
      sparesLegs: false,
      nearsSimulation: false,
      share: 1,
    };
  });
  restrictAroundRaces(days, request);
  return days;
}

export const daysOfWeek = (days: readonly Day[], week: number): Day[] =>
  days.slice(7 * (week - 1), 7 * week);
