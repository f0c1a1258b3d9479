import { shortDay } from '../calendar/dayLabels';
import { earliestFirst } from '../calendar/days';
import { sumOf } from '../model/arithmetic';
import { type SessionKind } from '../model/vocabulary';
import { type Plan } from '../model/plan';
import { listOf, countOf } from '../text/words';
import { type WorkoutBody } from '../model/workout';
import { itemsOf, mainBlocksOf } from '../workout/items';
import { openSessions, plannedMinOf, titleOf } from './sessionStatus';

export interface SessionChange {
  day: string;
  how: 'dropped' | 'added' | 'changed';
  /** A race, simulation or test, which the athlete would most want to know of. */
  landmark: boolean;
  text: string;
}

/** What a day asks of the athlete. */
interface DayWork {
  title: string;
  /** Undefined for a race, whose time is the result. */
  minutes: number | undefined;
  exercises: string;
  landmark: boolean;
}

const LANDMARKS: readonly SessionKind[] = ['race', 'simulation', 'benchmark'];

/** A smaller difference is within an estimate's error, and would bury the changes that matter. */
const NOTABLE_MIN = 3;

export const exercisesIn = ({ blocks }: Pick<WorkoutBody, 'blocks'>): string =>
  itemsOf(mainBlocksOf({ blocks }))
    .map(({ exerciseId }) => exerciseId)
    .join();

function workOn(plan: Plan, day: string): DayWork | undefined {
  const sessions = openSessions(plan).filter(({ scheduledDate }) => scheduledDate === day);
  if (sessions.length === 0) return undefined;
  const minutes = sumOf(sessions.map((session) => plannedMinOf(plan, session)));
  return {
    title: listOf(sessions.map((session) => titleOf(plan, session))),
    minutes: sessions.some(({ kind }) => kind === 'race') ? undefined : minutes,
    exercises: exercisesIn({
      blocks: sessions.flatMap(({ workoutId }) => plan.workouts[workoutId]?.blocks ?? []),
    }),
    landmark: sessions.some(({ kind }) => LANDMARKS.includes(kind)),
  };
}

function differenceOf(
  was?: DayWork,
  is?: DayWork,
): Pick<SessionChange, 'how' | 'text'> | undefined {
  if (!is) return was && { how: 'dropped', text: `${was.title} is dropped` };
  const work = is.minutes ? `${is.title} (${is.minutes} min)` : is.title;
  if (!was) return { how: 'added', text: `${work} is added` };
  if (was.title !== is.title) return { how: 'changed', text: `${work} in place of ${was.title}` };
  if (Math.abs((was.minutes ?? 0) - (is.minutes ?? 0)) >= NOTABLE_MIN)
    return { how: 'changed', text: `${is.title} goes from ${was.minutes} to ${is.minutes} min` };
  const isSame = was.exercises === is.exercises;
  return isSame ? undefined : { how: 'changed', text: `${is.title} gets other exercises` };
}

/** Each day whose training differs between two versions of a plan, in date order. */
export function changedSessions(before: Plan, after: Plan): SessionChange[] {
  const days = [before, after].flatMap(openSessions).map(({ scheduledDate }) => scheduledDate);
  return [...new Set(days)].sort(earliestFirst).flatMap((day) => {
    const [was, is] = [workOn(before, day), workOn(after, day)];
    const difference = differenceOf(was, is);
    const landmark = Boolean(was?.landmark || is?.landmark);
    return difference
      ? { ...difference, day, landmark, text: `${shortDay(day)}: ${difference.text}.` }
      : [];
  });
}

/** "3 sessions dropped and 2 changed." */
export function changesText(changes: readonly SessionChange[]): string {
  const parts = (['dropped', 'added', 'changed'] as const)
    .map((how) => ({ how, count: changes.filter((each) => each.how === how).length }))
    .filter(({ count }) => count > 0)
    .map(({ how, count }, at) => `${at === 0 ? countOf(count, 'session') : count} ${how}`);
  return parts.length > 0 ? `${listOf(parts)}.` : 'No session changed.';
}
