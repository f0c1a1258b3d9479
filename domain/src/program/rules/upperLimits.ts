import {
  CATCH_UP_WEEKS,
  DAY_BEFORE_MAX_MIN,
  HALF,
  isEasyKind,
  isTest,
  LONG_RUN_MEMORY_DAYS,
  longRunLimitMin,
  MAX_GROWTH,
  maxHardPerWeek,
  NO_STRENGTH_DAYS,
  PRE_TAPER,
  TAPER,
  tiresLegs,
} from '../coachingLimits';
import { type Judged, labelOf, percent, type Rule, totalMin } from './planView';

// The rules against too much. They alone bind after time off or a changed date, and only on what is ahead.

const isAhead = (session: Judged): boolean => session.isAhead;

/** A span is over its limit through what is still ahead, unless history had used the limit up. */
function isOver(sessions: readonly Judged[], limitMin: number): boolean {
  const ahead = sessions.filter(isAhead);
  return (
    ahead.length > 0 &&
    totalMin(sessions) > limitMin &&
    totalMin(sessions) - totalMin(ahead) <= limitMin
  );
}

const raceDay: Rule = ({ training }) =>
  training.filter(isAhead).flatMap((session) => {
    const { daysOut, minutes, hard } = session;
    if (daysOut <= 0) return `${labelOf(session)} is on or after race day.`;
    const isGentle = isEasyKind(session) && !hard && minutes <= DAY_BEFORE_MAX_MIN;
    return daysOut === 1 && !isGentle
      ? `${labelOf(session)} is the day before the race, which allows only ${DAY_BEFORE_MAX_MIN} easy minutes.`
      : [];
  });

const taper: Rule = ({ training, peakMin, isFull }) =>
  [
    { name: 'The last 7 days', after: 0, ...TAPER },
    ...(isFull ? [{ name: 'Days 8 to 14 before the race', after: TAPER.days, ...PRE_TAPER }] : []),
  ].flatMap(({ name, after, days, most }) => {
    const sessions = training.filter(({ daysOut }) => daysOut > after && daysOut <= days);
    return isOver(sessions, peakMin * most)
      ? `${name} hold ${percent(totalMin(sessions) / peakMin)} of the peak week; the most is ${percent(most)}.`
      : [];
  });

const freshLegs: Rule = ({ training }) =>
  training.filter(isAhead).flatMap((session) => {
    const { daysOut, kind, raceShare = 0 } = session;
    if (daysOut <= NO_STRENGTH_DAYS && tiresLegs(session))
      return `${labelOf(session)} is a ${kind} session in the last ${NO_STRENGTH_DAYS} days.`;
    return kind === 'simulation' && raceShare > HALF && daysOut <= PRE_TAPER.days
      ? `${labelOf(session)} is over half distance in the last ${PRE_TAPER.days} days.`
      : [];
  });

const growth: Rule = ({ weeks, skipped, isShortened }) => {
  const firstMin = totalMin([...(weeks[0] ?? []), ...skipped.filter(({ week }) => week === 1)]);
  return weeks.flatMap((week, index) => {
    if (index < (isShortened ? CATCH_UP_WEEKS : 1)) return [];
    const biggestMin = Math.max(firstMin, ...weeks.slice(0, index).map(totalMin));
    const ordinary = week.filter((session) => !isTest(session));
    return biggestMin > 0 && isOver(ordinary, biggestMin * MAX_GROWTH)
      ? `Week ${index + 1} is ${percent(totalMin(ordinary) / biggestMin - 1)} above the biggest week before it; the most is ${percent(MAX_GROWTH - 1)}.`
      : [];
  });
};

const hardSessions: Rule = ({ weeks, training, level }) => {
  const most = maxHardPerWeek(level);
  const crowded = weeks.flatMap((week, index) => {
    const hard = week.filter((session) => session.hard);
    return hard.length > most && hard.some(isAhead)
      ? `Week ${index + 1} has ${hard.length} hard sessions; the most is ${most}.`
      : [];
  });
  const hard = training.filter((session) => session.hard);
  const adjacent = hard.flatMap((session, index) => {
    const before = hard[index - 1];
    return before && before.daysOut - session.daysOut <= 1 && (before.isAhead || session.isAhead)
      ? `${labelOf(before)} and ${labelOf(session)} are hard sessions on adjacent days.`
      : [];
  });
  return [...crowded, ...adjacent];
};

const longRun: Rule = ({ training }) => {
  const runs = training.filter(({ kind }) => kind === 'endurance');
  return runs.filter(isAhead).flatMap((session) => {
    const { daysOut, minutes } = session;
    const recent = runs.filter(
      (run) => run.daysOut > daysOut && run.daysOut <= daysOut + LONG_RUN_MEMORY_DAYS,
    );
    const longestMin = Math.max(...recent.map((run) => run.minutes));
    return recent.length > 0 && minutes > longRunLimitMin(longestMin)
      ? `${labelOf(session)} is ${minutes} min, and the longest of the ${LONG_RUN_MEMORY_DAYS} days before is ${longestMin}; the most is ${longRunLimitMin(longestMin)}.`
      : [];
  });
};

export const UPPER_LIMITS: Record<string, Rule> = {
  race_day: raceDay,
  taper,
  fresh_legs: freshLegs,
  growth,
  hard_sessions: hardSessions,
  long_run: longRun,
};
