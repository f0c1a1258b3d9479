import {
  FULL_PLAN_WEEKS,
  isTest,
  MAX_GROWTH,
  PRE_TAPER,
  TAPER,
} from '../../program/coachingLimits';
import { recoveryRun } from '../../program/rescale';
import { usualCeilingMin } from '../personalise';
import { lastWeekOf } from '../weeks';
import { type Context, counted, type Draft, minutesOf } from './draft';
import { keepRhythm, lighten } from './lighterWeeks';
import { limitLongRuns, restBeyond, trimTo } from './trimming';

/** Inside the rules' limits, so that a new pace or a swapped exercise does not tip a week over them. */
const AIM = { preTaper: 0.82, taper: 0.55 };

/** A test may pass the athlete's usual length, but its optional extras may not. */
function dropExtras(draft: Draft, usualMin: number): void {
  const spec = draft.openSpec;
  if (!spec || !isTest(spec) || draft.minutes <= usualMin) return;
  const blocks = spec.blocks.filter(({ optional }) => !optional);
  if (blocks.length > 0 && blocks.length < spec.blocks.length) draft.rewrite({ ...spec, blocks });
}

/** The first week counts as planned even if it was skipped, since anyone may start from there. */
function biggestMin(weeks: readonly Draft[][]): number {
  return Math.max(0, ...weeks.map((week, index) => minutesOf(index === 0 ? week : counted(week))));
}

const TEST_STAND_IN_MIN = 20;

function holdPreTaper(
  preTaper: readonly Draft[],
  weeks: readonly Draft[][],
  peakMin: number,
): void {
  if (minutesOf(preTaper) <= biggestMin(weeks) * AIM.preTaper) return;
  trimTo(preTaper, peakMin * AIM.preTaper);
  if (minutesOf(preTaper) <= biggestMin(weeks) * PRE_TAPER.most) return;
  // When the race moves closer, what is already done can leave no room for a whole test.
  for (const draft of preTaper.filter(({ openSpec }) => openSpec && isTest(openSpec)))
    draft.rewrite(
      recoveryRun(TEST_STAND_IN_MIN, 'Easy, because the taper has no room for a test.'),
    );
  trimTo(preTaper, peakMin * AIM.preTaper);
  restBeyond(preTaper, biggestMin(weeks) * PRE_TAPER.most);
}

function taper(weeks: readonly Draft[][]): void {
  // Without the last fortnight, whose own trimming would lower it.
  const peakMin = biggestMin(
    weeks.map((week) => week.filter(({ daysOut }) => daysOut > PRE_TAPER.days)),
  );
  const lastDays = counted(weeks.flat()).filter(({ daysOut }) => daysOut <= PRE_TAPER.days);
  const raceWeek = lastDays.filter(({ daysOut }) => daysOut <= TAPER.days);
  trimTo(raceWeek, peakMin * AIM.taper);
  if (weeks.length >= FULL_PLAN_WEEKS)
    holdPreTaper(
      lastDays.filter(({ daysOut }) => daysOut > TAPER.days),
      weeks,
      peakMin,
    );
  restBeyond(raceWeek, biggestMin(weeks) * TAPER.most);
}

/**
 * Holds open sessions to the rules on minutes: growth, the long run and the taper. `lighterWeeks`
 * are also held to a share of the week before.
 */
export function holdToBudgets(
  drafts: readonly Draft[],
  { enrollment, trainee }: Context,
  lighterWeeks?: readonly number[],
): void {
  const training = drafts.filter(({ session }) => session.kind !== 'race');
  for (const draft of training) dropExtras(draft, usualCeilingMin(trainee));
  const endurance = training.filter(({ session }) => session.kind === 'endurance');
  const weeks = Array.from({ length: lastWeekOf(enrollment) }, (_, index) =>
    training.filter(({ session }) => session.week === index + 1),
  );
  for (const [index, week] of weeks.entries()) {
    limitLongRuns(week, endurance);
    const before = weeks[index - 1];
    if (!before) continue;
    const ordinary = counted(week).filter(({ session }) => !isTest(session));
    const mostMin = biggestMin(weeks.slice(0, index)) * MAX_GROWTH;
    if (mostMin > 0) {
      trimTo(ordinary, mostMin);
      restBeyond(ordinary, mostMin);
    }
    if (lighterWeeks?.includes(index + 1)) lighten(week, before, endurance);
    limitLongRuns(week, endurance);
  }
  taper(weeks);
  limitLongRuns(training, endurance);
  if (lighterWeeks) keepRhythm(weeks, endurance);
}
