import { exerciseOf } from '../catalog/exercises';
import { sumOf } from '../model/arithmetic';
import { type WorkoutBody } from '../model/workout';
import { itemsOf, mainBlocksOf } from '../workout/items';
import { type DerivedPlan } from './derivePlan';
import { isOpen } from './sessionStatus';
import { summariseWeek, type WeekSummary } from './weekSummary';
import { lastWeekOf, weekOn } from '../program/planDates';

/** One rating is a bad or a good day; two make a week. */
const FEWEST_RATINGS = 2;
/** A smaller gap between felt and planned effort is within what one athlete's ratings vary. */
const NOTABLE_RPE_GAP = 1.5;

export interface WeekReview {
  summary: WeekSummary;
  verdict: string;
  /** What the scheduler changed in the week that follows. */
  changes: DerivedPlan['changes'];
  /** Why that week's loads and paces differ from last time's. Today's session gives its own. */
  reasons: string[];
}

/** "Back squat · Up 2.5 kg: you had 3 reps left", for each target that the logs have moved. */
export function reasonsIn(workout: Pick<WorkoutBody, 'blocks'>): string[] {
  const lines = itemsOf(mainBlocksOf(workout)).flatMap(({ exerciseId, reason }) =>
    reason ? `${exerciseOf(exerciseId).name} · ${reason}` : [],
  );
  return [...new Set(lines)];
}

function effortGap(plan: DerivedPlan, { asked }: WeekSummary): number {
  const gaps = asked.flatMap(({ id }) => {
    const { rpe, plannedRpe } = plan.logs.get(id) ?? {};
    return rpe && plannedRpe ? rpe - plannedRpe : [];
  });
  return gaps.length < FEWEST_RATINGS ? 0 : sumOf(gaps) / gaps.length;
}

function verdictOn(plan: DerivedPlan, week: WeekSummary): string {
  const { asked, doneCount } = week;
  const gap = effortGap(plan, week);
  if (asked.length === 0) return 'A week off. Nothing to make up.';
  if (doneCount < asked.length / 2) return 'That week got away from you.';
  if (gap >= NOTABLE_RPE_GAP) return 'That was harder than planned.';
  if (doneCount < asked.length) return 'Leave what you missed, and carry on.';
  return gap <= -NOTABLE_RPE_GAP ? 'That was easier than planned.' : 'Every session done.';
}

/** A week closes on its last day's end, or as soon as nothing in it is left to do. */
function isClosed(week: WeekSummary, today: string): boolean {
  return week.to < today || (week.from <= today && !week.asked.some(isOpen) && week.doneCount > 0);
}

/** The review of the week that has just closed, until the athlete has answered it. */
export function dueReview(plan: DerivedPlan): WeekReview | undefined {
  const { enrollment } = plan;
  const { today } = plan.inputs;
  if (today >= enrollment.raceDate) return undefined;
  const current = weekOn(enrollment, today);
  const week = isClosed(summariseWeek(plan, current), today) ? current : current - 1;
  if (week < 1 || week === lastWeekOf(enrollment) || enrollment.reviewedWeeks.includes(week))
    return undefined;
  const summary = summariseWeek(plan, week);
  const ahead = plan.sessions.filter(
    (session) => session.week === week + 1 && isOpen(session) && session.scheduledDate > today,
  );
  return {
    summary,
    verdict: verdictOn(plan, summary),
    changes: plan.changes.filter((change) => change.week === week + 1),
    reasons: reasonsIn({
      blocks: ahead.flatMap(({ workoutId }) => plan.workouts[workoutId]?.blocks ?? []),
    }),
  };
}
