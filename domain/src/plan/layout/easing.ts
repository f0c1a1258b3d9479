import { daysBetween, earliestFirst, shiftDay } from '../../calendar/days';
import type { PlanEnrollment } from '../../model/plan';
import type { WorkoutSpec } from '../../model/workoutSpec';
import { isTest } from '../../program/coachingLimits';
import { eased, gentle, recoveryRun, withLoads } from '../../program/rescale';
import { isDone, isOpen } from '../sessionStatus';
import { timeOffOn } from '../weekSummary';
import type { Context, Draft } from './draft';

/** The minutes that the first two weeks of a shortened plan keep. */
const EASE_IN_SHARES = [0.75, 0.85];
const SECOND_WEEK_LOAD = 0.9;

/** A shorter break costs too little fitness to need a way back. */
const LONG_BREAK_DAYS = 7;
const RETURN_SHARES = [0.6, 0.6, 0.8];
const LEAST_TOP_UP_MIN = 2;
const RETURN_PURPOSE = 'An easy way back after time off. Stop if you do not feel right.';

/** The athlete joins mid-program, without the weeks that led up to these. A lighter week is short enough, but not light enough. */
export function easeIn(drafts: readonly Draft[], lighterWeeks: readonly number[]): void {
  for (const draft of drafts) {
    const {
      openSpec: spec,
      session: { week },
    } = draft;
    const share = EASE_IN_SHARES[week - 1];
    if (!spec || !share || isTest(spec)) continue;
    const budgetMin = Math.round(draft.minutes * share);
    draft.rewrite(week === 1 ? eased(spec) : withLoads(spec, SECOND_WEEK_LOAD));
    if (!lighterWeeks.includes(week)) draft.limitTo(budgetMin);
  }
}

/** The race itself is never skipped for the athlete. */
export function skipTimeOff(drafts: readonly Draft[], { enrollment }: Context): void {
  for (const draft of drafts) {
    const { session } = draft;
    if (isOpen(session) && draft.counts && timeOffOn(enrollment, session.scheduledDate))
      draft.session = { ...session, status: 'skipped' };
  }
}

/** The last day of each long break. Ranges that touch are one break. */
function longBreakEnds({ timeOff }: PlanEnrollment): string[] {
  const breaks: { from: string; to: string }[] = [];
  for (const { from, to } of [...timeOff].sort((a, b) => earliestFirst(a.from, b.from))) {
    const last = breaks.at(-1);
    if (!last || from > shiftDay(last.to, 1)) breaks.push({ from, to });
    else if (to > last.to) last.to = to;
  }
  return breaks
    .filter(({ from, to }) => daysBetween(from, to) + 1 >= LONG_BREAK_DAYS)
    .map(({ to }) => to);
}

function returnSpec(spec: WorkoutSpec, plannedMin: number): WorkoutSpec {
  if (spec.kind === 'run_intervals' || spec.kind === 'benchmark')
    return recoveryRun(plannedMin, RETURN_PURPOSE);
  const easy = { ...gentle(spec), purpose: RETURN_PURPOSE };
  if (spec.kind !== 'simulation') return easy;
  return {
    ...easy,
    family: 'easy-course',
    title: 'Easy lap of the course',
    kind: 'station_run',
    raceShare: undefined,
    long: true,
  };
}

function bringBack(draft: Draft, returnShare: number): void {
  const { openSpec: spec, session } = draft;
  if (!spec || (session.returnShare ?? 1) <= returnShare) return;
  const plannedMin = Math.round(draft.minutes / (session.returnShare ?? 1));
  if (!session.returnShare) draft.rewrite(returnSpec(spec, plannedMin));
  draft.change({ returnShare });
  const targetMin = Math.round(plannedMin * returnShare);
  draft.limitTo(targetMin);
  // Whole rounds can leave a session well short of its share, and easy running makes that up.
  const spareMin = targetMin - draft.minutes - 1;
  const easy = draft.openSpec;
  if (!easy || spareMin < LEAST_TOP_UP_MIN) return;
  draft.rewrite({ ...easy, blocks: [...easy.blocks, ...recoveryRun(spareMin, '').blocks] });
  draft.change({ budgetMin: targetMin });
}

/** Makes the first three sessions after each long break short and easy. A missed one is not a session back. */
export function easeBack(drafts: readonly Draft[], { enrollment, today }: Context): void {
  for (const end of longBreakEnds(enrollment)) {
    const back = drafts.filter(
      ({ counts, session }) =>
        counts &&
        session.scheduledDate > end &&
        (isDone(session) || session.scheduledDate >= today),
    );
    RETURN_SHARES.forEach((share, index) => back[index] && bringBack(back[index], share));
  }
}
