import { shortDay } from '../calendar/dayLabels';
import { earliestFirst } from '../calendar/days';
import { type Plan, type PlanSession } from '../model/plan';
import { listOf, countOf } from '../text/words';
import { type WorkoutBody } from '../model/workout';
import { itemsOf, mainBlocksOf } from '../workout/items';
import { openSessions, plannedMinOf, titleOf } from './sessionStatus';

export interface SessionChange {
  id: string;
  day: string;
  how: 'dropped' | 'added' | 'changed';
  /** A race, simulation or test, which the athlete would most want to know of. */
  landmark: boolean;
  text: string;
}

const isLandmark = ({ kind }: PlanSession): boolean =>
  kind === 'race' || kind === 'simulation' || kind === 'benchmark';

function workText(plan: Plan, session: PlanSession): string {
  const title = titleOf(plan, session);
  return session.kind === 'race' ? title : `${title}, ${plannedMinOf(plan, session)} min`;
}

export const exercisesIn = ({ blocks }: Pick<WorkoutBody, 'blocks'>): string =>
  itemsOf(mainBlocksOf({ blocks }))
    .map(({ exerciseId }) => exerciseId)
    .join();

const exercisesOf = (plan: Plan, { workoutId }: PlanSession): string =>
  exercisesIn(plan.workouts[workoutId] ?? { blocks: [] });

const openById = (plan: Plan): Map<string, PlanSession> =>
  new Map(openSessions(plan).map((session) => [session.id, session]));

/** Every session still to do that differs between two versions of a plan, in date order. */
export function changedSessions(before: Plan, after: Plan): SessionChange[] {
  const [was, is] = [openById(before), openById(after)];
  const changes: SessionChange[] = [];
  const note = (how: SessionChange['how'], sessions: PlanSession[], text: string): void => {
    for (const { id, scheduledDate: day } of sessions.slice(0, 1))
      changes.push({
        id,
        day,
        how,
        landmark: sessions.some(isLandmark),
        text: `${shortDay(day)}: ${text}.`,
      });
  };
  for (const old of was.values())
    if (!is.has(old.id)) note('dropped', [old], `${titleOf(before, old)} is dropped`);
  for (const now of is.values()) {
    const old = was.get(now.id);
    const [title, work] = [titleOf(after, now), workText(after, now)];
    if (!old) note('added', [now], `${work}, is added`);
    else if (titleOf(before, old) !== title)
      note('changed', [now, old], `${work}, in place of ${titleOf(before, old)}`);
    else if (old.scheduledDate !== now.scheduledDate)
      note('changed', [now], `${work}, moves from ${shortDay(old.scheduledDate)}`);
    else if (workText(before, old) !== work)
      note('changed', [now], `${work} in place of ${plannedMinOf(before, old)}`);
    else if (exercisesOf(before, old) !== exercisesOf(after, now))
      note('changed', [now], `${title} gets other exercises`);
  }
  return changes.sort((a, b) => earliestFirst(a.day, b.day));
}

/** "3 sessions dropped and 2 changed." */
export function changesText(changes: readonly SessionChange[]): string {
  const parts = (['dropped', 'added', 'changed'] as const)
    .map((how) => ({ how, count: changes.filter((each) => each.how === how).length }))
    .filter(({ count }) => count > 0)
    .map(({ how, count }, at) => `${at === 0 ? countOf(count, 'session') : count} ${how}`);
  return parts.length > 0 ? `${listOf(parts)}.` : 'No session changed.';
}
