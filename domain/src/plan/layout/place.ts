import { daysBetween } from '../../calendar/days';
import type { PlanSession } from '../../model/plan';
import type { Phase } from '../../model/vocabulary';
import type { WorkoutSpec } from '../../model/workoutSpec';
import { EASY_DAYS_AFTER_SIMULATION, isTest, isWithin } from '../../program/coachingLimits';
import type { Context, Draft } from './draft';
import { hardWeekdaysOf, missesWindow, type Placed, placeWeek, type Week } from './placement';
import type { Stretch } from './stretches';
import type { TrainingDay } from './trainingDays';

export interface Appointment {
  day: TrainingDay;
  spec: WorkoutSpec;
  phase: Phase;
}

export const plannedDateOf = (session: PlanSession): string =>
  session.plannedDate ?? session.scheduledDate;

/** Each session that stays takes the place of its own family, or else of the week's first ordinary session. */
function stillToPlace(
  specs: readonly WorkoutSpec[],
  kept: readonly PlanSession[],
): Week['sessions'] {
  const left = specs.map((spec, rank) => ({ spec, rank }));
  const take = (matches: (spec: WorkoutSpec) => boolean): boolean => {
    const index = left.findIndex(({ spec }) => matches(spec));
    if (index >= 0) left.splice(index, 1);
    return index >= 0;
  };
  const strangers = kept.filter(
    (session) => !take(({ family }) => family === session.spec?.family),
  );
  for (let owed = strangers.length; owed > 0; owed--)
    if (!take((spec) => !isTest(spec))) left.shift();
  return left;
}

/** The next week's simulation, on the day it will want, so that this week leaves it room. */
function foreseen(
  next: Stretch | undefined,
  days: readonly TrainingDay[],
  keyWeekday: number,
): Placed[] {
  const spec = next?.week.specs.find(({ kind }) => kind === 'simulation');
  if (!next || !spec) return [];
  const week = days.filter(({ daysOut }) => isWithin(daysOut, next.daysOut));
  const inTime = week.filter((day) => !missesWindow(spec, day, week));
  const day = inTime.find(({ weekday }) => weekday === keyWeekday) ?? inTime.at(-1);
  return day ? [{ daysOut: day.daysOut, spec }] : [];
}

/** Gives each stretch's sessions their days, around the sessions that stay. */
export function placeSessions(
  stretches: readonly Stretch[],
  days: readonly TrainingDay[],
  keyWeekday: number,
  kept: readonly Draft[],
  { enrollment: { trainingDays, raceDate }, today }: Context,
): Appointment[] {
  const hardWeekdays = hardWeekdaysOf(trainingDays, keyWeekday);
  const busy = new Set(
    kept.flatMap(({ session }) => [session.scheduledDate, plannedDateOf(session)]),
  );
  const placed: Placed[] = kept
    .filter(({ counts }) => counts)
    .map(({ daysOut, session }) => ({ daysOut, spec: session.spec ?? session, kept: true }));
  const keptDays = kept.map(({ session }) => ({
    session,
    daysOut: daysBetween(plannedDateOf(session), raceDate),
  }));

  return stretches.flatMap(({ week, daysOut, countsDown }, index) => {
    const free = days
      .filter((day) => isWithin(day.daysOut, daysOut))
      .map((day, index) => ({
        rank: countsDown ? index : trainingDays.indexOf(day.weekday),
        ...day,
      }))
      .filter(({ date }) => date >= today && !busy.has(date));
    const staying = keptDays
      .filter((each) => isWithin(each.daysOut, daysOut))
      .map(({ session }) => session);
    const nearby = {
      least: daysOut.least - EASY_DAYS_AFTER_SIMULATION,
      most: daysOut.most + EASY_DAYS_AFTER_SIMULATION,
    };
    const neighbours = [...placed, ...foreseen(stretches[index + 1], days, keyWeekday)].filter(
      (each) => isWithin(each.daysOut, nearby),
    );
    const specs = placeWeek({
      sessions: stillToPlace(week.specs, staying),
      days: free,
      countsDown,
      neighbours,
      hardWeekdays,
    });
    return free.flatMap((day, nth) => {
      const spec = specs[nth];
      if (spec) placed.push({ daysOut: day.daysOut, spec });
      return spec ? { day, spec, phase: week.phase } : [];
    });
  });
}
