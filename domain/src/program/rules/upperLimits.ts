import { minutesOn } from '../../athlete/kits';
import { runningOf } from '../../athlete/running';
import { daysBetween, weekdayOf } from '../../calendar/days';
import {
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
  RUN_WALK_MIN,
  TAPER,
  tiresLegs,
  TUNE_UP,
} from '../coachingLimits';
import { type Judged, labelOf, percent, type Rule, totalMin } from './planView';

// The rules against too much. They alone bind after time off or a changed date, and only on what is ahead.

const isAhead = (session: Judged): boolean => session.isAhead;

/** A span is over its limit through what is still ahead, unless history had used the limit up. */
function isOver(sessions: readonly Judged[], limitMin: number): boolean {
  const aheadMin = totalMin(sessions.filter(isAhead));
  return aheadMin > 0 && totalMin(sessions) > limitMin && totalMin(sessions) - aheadMin <= limitMin;
}

const raceDay: Rule = ({ training, commitments }) =>
  [...training, ...commitments].filter(isAhead).map((session) => {
    const { daysOut, minutes, hard } = session;
    if (daysOut <= 0) return `${labelOf(session)} is on or after race day.`;
    const isGentle = isEasyKind(session) && !hard && minutes <= DAY_BEFORE_MAX_MIN;
    return (
      daysOut === 1 &&
      !isGentle &&
      `${labelOf(session)} is the day before the race, which allows only ${DAY_BEFORE_MAX_MIN} easy minutes.`
    );
  });

const taper: Rule = ({ training, peakMin, isFull, slack }) =>
  [
    { name: 'The last 7 days', after: 0, ...TAPER },
    ...(isFull ? [{ name: 'Days 8 to 14 before the race', after: TAPER.days, ...PRE_TAPER }] : []),
  ].map(({ name, after, days, most }) => {
    const sessions = training.filter(({ daysOut }) => daysOut > after && daysOut <= days);
    return (
      isOver(sessions, peakMin * most * slack) &&
      `${name} hold ${percent(totalMin(sessions) / peakMin)} of the peak week; the most is ${percent(most)}.`
    );
  });

const freshLegs: Rule = ({ training }) =>
  training.filter(isAhead).map((session) => {
    const { daysOut, kind, raceShare = 0, spec } = session;
    if (daysOut <= NO_STRENGTH_DAYS && tiresLegs(session))
      return `${labelOf(session)} is a ${kind} session in the last ${NO_STRENGTH_DAYS} days.`;
    if (daysOut <= TAPER.days && spec?.long)
      return `${labelOf(session)} is a long run in race week.`;
    return (
      raceShare > HALF &&
      daysOut <= PRE_TAPER.days &&
      `${labelOf(session)} is over half distance in the last ${PRE_TAPER.days} days.`
    );
  });

const growth: Rule = ({ weeks, timeOff, startDate, slack }) =>
  weeks.map((week, index) => {
    // Weeks cut short by time off say nothing of what the athlete can take.
    const hadWholeWeek = timeOff.every(({ from }) => daysBetween(startDate, from) >= 7);
    const biggestMin = Math.max(0, ...weeks.slice(0, index).map(totalMin));
    const ordinary = week.filter((session) => !isTest(session));
    return (
      hadWholeWeek &&
      biggestMin > 0 &&
      isOver(ordinary, biggestMin * MAX_GROWTH * slack) &&
      `Week ${index + 1} is ${percent(totalMin(ordinary) / biggestMin - 1)} above the biggest week before it; the most is ${percent(MAX_GROWTH - 1)}.`
    );
  });

const hardSessions: Rule = ({ weeks, training, commitments, tuneUps, template }) => {
  const most = maxHardPerWeek(template.level);
  const hard = [...training, ...commitments, ...tuneUps]
    .filter((session) => session.hard)
    .sort((a, b) => a.offset - b.offset);
  // The athlete's own commitments and races are not the plan's to move.
  const isMovable = (session: Judged): boolean => session.isAhead && training.includes(session);
  const crowded = weeks.map((_, index) => {
    const own = hard.filter(({ offset }) => Math.floor(offset / 7) === index);
    return (
      own.length > most &&
      own.some(isMovable) &&
      `Week ${index + 1} has ${own.length} hard sessions; the most is ${most}.`
    );
  });
  const adjacent = hard.map((session, index) => {
    const before = hard[index - 1];
    return (
      !!before &&
      session.offset - before.offset <= 1 &&
      [before, session].some(isMovable) &&
      `${labelOf(before)} and ${labelOf(session)} are hard sessions on adjacent days.`
    );
  });
  return [...crowded, ...adjacent];
};

const longRun: Rule = ({ training, trainee, slack }) => {
  const runs = training.filter(({ kind }) => kind === 'endurance');
  return runs.filter(isAhead).map((session) => {
    const { offset, minutes } = session;
    const recent = runs.filter(
      (run) => run.offset < offset && run.offset >= offset - LONG_RUN_MEMORY_DAYS,
    );
    const ownMin = offset < LONG_RUN_MEMORY_DAYS ? runningOf(trainee).longestRunMin : 0;
    const longestMin = Math.max(ownMin, ...recent.map((run) => run.minutes));
    return (
      recent.length > 0 &&
      minutes > slack * longRunLimitMin(Math.max(RUN_WALK_MIN, longestMin)) &&
      `${labelOf(session)} is ${minutes} min, and the longest of the ${LONG_RUN_MEMORY_DAYS} days before is ${longestMin}.`
    );
  });
};

const aroundTuneUps: Rule = ({ training, weeks, commitments, tuneUps }) =>
  tuneUps.flatMap((race) => {
    const weekFrom = (daysBefore: number): Judged[] =>
      weeks
        .flat()
        .filter(
          ({ offset }) =>
            race.offset - offset <= daysBefore && race.offset - offset > daysBefore - 7,
        );
    const usualMin = totalMin([...weekFrom(21), ...weekFrom(14)]) / 2;
    const tooHard = [...training, ...commitments].filter(
      ({ hard, offset, isAhead: ahead }) =>
        hard &&
        ahead &&
        offset >= race.offset - TUNE_UP.daysBefore &&
        offset <= race.offset + TUNE_UP.daysAfter,
    );
    return [
      ...tooHard.map((session) => `${labelOf(session)} is hard, and too near ${labelOf(race)}.`),
      race.offset >= 21 &&
        usualMin > 0 &&
        isOver(weekFrom(7), TUNE_UP.most * usualMin) &&
        `The week before ${labelOf(race)} holds over ${percent(TUNE_UP.most)} of the two before it.`,
    ];
  });

const dayMinutes: Rule = ({ training, trainee }) =>
  training.filter(isAhead).map((session) => {
    const dayMin = minutesOn(trainee, weekdayOf(session.scheduledDate));
    return (
      session.kind !== 'simulation' &&
      session.minutes > dayMin &&
      `${labelOf(session)} takes ${session.minutes} min, and its day has ${dayMin}.`
    );
  });

export const UPPER_LIMITS: Record<string, Rule> = {
  race_day: raceDay,
  taper,
  fresh_legs: freshLegs,
  growth,
  hard_sessions: hardSessions,
  long_run: longRun,
  tune_up: aroundTuneUps,
  day_minutes: dayMinutes,
};
