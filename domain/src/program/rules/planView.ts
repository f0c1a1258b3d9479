import type { Trainee } from '../../athlete/trainee';
import { shortDay } from '../../calendar/dayLabels';
import { daysBetween } from '../../calendar/days';
import type { Plan, PlanEnrollment, PlanSession } from '../../model/plan';
import type { Level } from '../../model/vocabulary';
import type { Block, Item } from '../../model/workout';
import { lastWeekOf } from '../../plan/weeks';
import { itemsOf, mainBlocksOf } from '../../workout/items';
import { FULL_PLAN_WEEKS } from '../coachingLimits';

/** A session with what the rules ask about its fitted workout. */
export interface Judged extends PlanSession {
  daysOut: number;
  minutes: number;
  main: Block[];
  items: Item[];
  title: string;
  /** False for history, which no rule can change. */
  isAhead: boolean;
}

export interface PlanView {
  enrollment: PlanEnrollment;
  trainee: Trainee;
  level: Level;
  /** In date order, without the race and what was skipped. */
  training: Judged[];
  skipped: Judged[];
  /** From week 1, at index 0. */
  weeks: Judged[][];
  peakMin: number;
  /** Eight weeks or more. */
  isFull: boolean;
  /** The program's opening weeks were dropped. */
  isShortened: boolean;
}

/** Gives a message for each way that the plan breaks it. */
export type Rule = (plan: PlanView) => string[];

export const totalMin = (sessions: readonly Judged[]): number =>
  sessions.reduce((total, { minutes }) => total + minutes, 0);

/** Names a session in a message: "Long run on Sat 6 Feb". */
export const labelOf = ({ title, scheduledDate }: Judged): string =>
  `${title} on ${shortDay(scheduledDate)}`;

export const percent = (share: number): string => `${Math.round(share * 100)}%`;

export function viewOf(
  { enrollment, sessions, workouts }: Plan,
  trainee: Trainee,
  today: string,
): PlanView {
  const judged = sessions
    .filter(({ kind }) => kind !== 'race')
    .map((session): Judged => {
      const workout = workouts[session.workoutId];
      const main = workout ? mainBlocksOf(workout) : [];
      return {
        daysOut: daysBetween(session.scheduledDate, enrollment.raceDate),
        minutes: workout?.estDurationMin ?? 0,
        main,
        items: itemsOf(main),
        title: workout?.title ?? '',
        isAhead: session.status === 'upcoming' && session.scheduledDate >= today,
        ...session,
      };
    });
  const training = judged.filter(({ status }) => status !== 'skipped');
  const weeks = Array.from({ length: lastWeekOf(enrollment) }, (_, index) =>
    training.filter(({ week }) => week === index + 1),
  );
  return {
    enrollment,
    trainee,
    level: enrollment.template?.level ?? trainee.level,
    training,
    skipped: judged.filter(({ status }) => status === 'skipped'),
    weeks,
    // The first week counts as planned even if it was skipped, since anyone may start from there.
    peakMin: Math.max(totalMin(judged.filter(({ week }) => week === 1)), ...weeks.map(totalMin)),
    isFull: weeks.length >= FULL_PLAN_WEEKS,
    isShortened: weeks.length < (enrollment.template?.weeks ?? 0),
  };
}
