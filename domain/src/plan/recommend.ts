import { daysBetween, shiftDay } from '../calendar/days';
import { type LogSummary } from '../log/logSummary';
import { clamp } from '../model/arithmetic';
import { type TemplateSummary } from '../model/program';
import { type RaceEvent } from '../model/race';
import { type Level, LEVELS, RACE_CATEGORIES, type RaceCategory } from '../model/vocabulary';
import { countOf } from '../text/words';
import { lastWeekOf, MIN_PLAN_DAYS } from '../program/planDates';
import { suggestedStart } from './afterRace';

/** With no race to aim at: long enough for all four phases, and short enough to commit to. */
const USUAL_WEEKS = 12;
/** How far back the athlete's training counts as a habit. */
const HABIT_DAYS = 28;

interface Wish {
  level: Level;
  today: string;
  /** Today unless given. */
  startDate?: string;
  raceDate?: string;
  /** The day of each logged or ticked workout. */
  trainedDays: readonly string[];
}

export interface Recommendation {
  template: TemplateSummary;
  reasons: string[];
  /** Set when the athlete is looking at programs above or below their own level. */
  caution: string | undefined;
}

/** Editors type an event's categories freely, as in "Pro Women". If none is known, all are offered. */
export function categoriesOf(event: RaceEvent | undefined): RaceCategory[] {
  const named = RACE_CATEGORIES.filter((category) =>
    event?.categories.some((name) => name.toLowerCase().includes(category)),
  );
  return named.length > 0 ? named : [...RACE_CATEGORIES];
}

export function isTooClose(startDate: string, raceDate: string): boolean {
  return daysBetween(startDate, raceDate) < MIN_PLAN_DAYS;
}

/** The suggested Monday, unless waiting for it leaves too little time. */
export function usualStart(logs: readonly LogSummary[], today: string, raceDate?: string): string {
  const monday = suggestedStart(logs, today);
  return raceDate && isTooClose(monday, raceDate) ? today : monday;
}

/** The weeks before an athlete's first log say nothing of their habit. */
function weeklyHabit({ trainedDays, today }: Wish): number {
  const since = shiftDay(today, -HABIT_DAYS);
  const recent = trainedDays.filter((day) => day > since && day <= today);
  const first = trainedDays.reduce((earliest, day) => (day < earliest ? day : earliest), today);
  const days = clamp(daysBetween(first, today), 7, HABIT_DAYS);
  return Math.min(7, Math.round((7 * new Set(recent).size) / days));
}

function lengthReason(weeks: number, weeksLeft: number | undefined): string {
  if (weeksLeft === undefined) return `${weeks} weeks is time to build, peak and taper.`;
  const away = `You have ${countOf(weeksLeft, 'week')} to train`;
  if (weeks === weeksLeft) return `${away}, so this one fits whole.`;
  if (weeks < weeksLeft) return `${away}. Start this one later, or put base weeks in front.`;
  return `${away}, so you join this one at week ${weeks - weeksLeft + 1} and ease in.`;
}

function daysReason(days: number, habit: number): string {
  if (habit === 0) return `${days} days a week is the easiest to keep up.`;
  const lately = `You have trained about ${countOf(habit, 'day')} a week lately`;
  return days <= habit
    ? `${lately}, so ${days} will fit.`
    : `${lately}, so ${days} is the smallest step up.`;
}

function levelCaution(program: Level, own: Level): string | undefined {
  if (program === own) return undefined;
  return LEVELS.indexOf(program) > LEVELS.indexOf(own)
    ? `Your level is ${own}. This asks for more, so take it only if you already train this much.`
    : `Your level is ${own}. This is gentler, which suits a return after a break.`;
}

/**
 * The program nearest in length to the time left. Of two as near, the shorter, which loses no weeks.
 * It asks for more days a week only of an athlete who already trains them.
 */
export function recommendProgram(
  templates: readonly TemplateSummary[],
  wish: Wish,
): Recommendation | undefined {
  const { raceDate, today, startDate = today } = wish;
  if (raceDate && isTooClose(today, raceDate)) return undefined;
  const weeksLeft = raceDate ? lastWeekOf({ startDate, raceDate }) : undefined;
  const habit = weeklyHabit(wish);
  const weeksOff = ({ weeks }: TemplateSummary): number =>
    Math.abs(weeks - (weeksLeft ?? USUAL_WEEKS));
  const daysOff = ({ sessionsPerWeek }: TemplateSummary): number =>
    Math.abs(sessionsPerWeek - habit);

  const [template] = [...templates].sort(
    (a, b) => weeksOff(a) - weeksOff(b) || a.weeks - b.weeks || daysOff(a) - daysOff(b),
  );
  return (
    template && {
      template,
      caution: levelCaution(template.level, wish.level),
      reasons: [
        lengthReason(template.weeks, weeksLeft),
        daysReason(template.sessionsPerWeek, habit),
      ],
    }
  );
}
