import {
  FULL_PLAN_WEEKS,
  isEasyKind,
  isTest,
  LIGHTER_WEEK,
  LONG_RUN_MEMORY_DAYS,
  longRunLimitMin,
  MAX_GROWTH,
  PRE_TAPER,
  TAPER,
} from '../../program/coachingLimits';
import { recoveryRun, withDoses } from '../../program/rescale';
import { usualCeilingMin } from '../personalise';
import { lastWeekOf } from '../weeks';
import { type Context, type Draft, minutesOf } from './draft';

/** Inside the rules' limits, so that a new pace or a swapped exercise does not tip a week over them. */
const AIM = { lighterWeek: 0.8, preTaper: 0.82, taper: 0.55 };

const counted = (drafts: readonly Draft[]): Draft[] => drafts.filter(({ counts }) => counts);

/** A session with a warm-up and a structure needs this long, so it goes below only when nothing else can give. */
const SHORTEST_STRUCTURED_MIN = 11;

/**
 * Takes the same share from each open session. Easy ones go last, because they shorten to the
 * minute and so can keep what a dropped round left over.
 */
function shareOut(drafts: readonly Draft[], maxMin: number, structuredMin: number): void {
  const trimmable = drafts
    .filter(({ openSpec }) => openSpec && !isTest(openSpec))
    .sort((a, b) => Number(isEasyKind(a.session)) - Number(isEasyKind(b.session)));
  let wantedMin = minutesOf(trimmable);
  let allowedMin = Math.floor(maxMin) - (minutesOf(drafts) - wantedMin);
  for (const draft of trimmable) {
    if (wantedMin <= allowedMin) return;
    const plannedMin = draft.minutes;
    const shareMin = Math.round((plannedMin * allowedMin) / wantedMin);
    draft.limitTo(isEasyKind(draft.session) ? shareMin : Math.max(structuredMin, shareMin));
    wantedMin -= plannedMin;
    allowedMin -= draft.minutes;
  }
}

function trimTo(drafts: readonly Draft[], maxMin: number): void {
  if (minutesOf(drafts) <= maxMin) return;
  shareOut(drafts, maxMin, SHORTEST_STRUCTURED_MIN);
  shareOut(drafts, maxMin, 0);
}

/** A test may pass the athlete's usual length, but its optional extras may not. */
function dropExtras(draft: Draft, usualMin: number): void {
  const spec = draft.openSpec;
  if (!spec || !isTest(spec) || draft.minutes <= usualMin) return;
  const blocks = spec.blocks.filter(({ optional }) => !optional);
  if (blocks.length > 0 && blocks.length < spec.blocks.length) draft.rewrite({ ...spec, blocks });
}

/** After a month without an endurance session, the plan's first one is the measure again. */
function limitLongRuns(week: readonly Draft[], endurance: readonly Draft[]): void {
  for (const draft of week.filter(({ openSpec }) => openSpec?.kind === 'endurance')) {
    const recent = counted(
      endurance.filter(
        ({ daysOut }) => daysOut > draft.daysOut && daysOut <= draft.daysOut + LONG_RUN_MEMORY_DAYS,
      ),
    );
    const measures = recent.length > 0 ? recent : endurance.slice(0, 1);
    draft.limitTo(longRunLimitMin(Math.max(...measures.map(({ minutes }) => minutes))));
  }
}

/** The first week counts as planned even if it was skipped, since anyone may start from there. */
function biggestMin(weeks: readonly Draft[][]): number {
  return Math.max(0, ...weeks.map((week, index) => minutesOf(index === 0 ? week : counted(week))));
}

/**
 * After a simulation, short sessions can leave a lighter week too light. Its long run then makes up
 * what it may, and the week before gives the rest.
 */
function lighten(
  week: readonly Draft[],
  before: readonly Draft[],
  endurance: readonly Draft[],
): void {
  trimTo(week, minutesOf(before) * AIM.lighterWeek);
  const lackingMin = Math.ceil(minutesOf(before) * LIGHTER_WEEK.least) - minutesOf(week);
  const longRun = week.find(({ openSpec }) => openSpec?.long);
  if (lackingMin > 0 && longRun?.openSpec) {
    const wantedMin = longRun.minutes + lackingMin;
    longRun.rewrite(withDoses(longRun.openSpec, wantedMin / longRun.minutes));
    longRun.change({ budgetMin: wantedMin + 1 });
    limitLongRuns([longRun], endurance);
  }
  trimTo(before, minutesOf(week) / LIGHTER_WEEK.least);
}

const TEST_STAND_IN_MIN = 20;

function taper(weeks: readonly Draft[][]): void {
  const peakMin = biggestMin(
    weeks.map((week) => week.filter(({ daysOut }) => daysOut > PRE_TAPER.days)),
  );
  const lastDays = counted(weeks.flat()).filter(({ daysOut }) => daysOut <= PRE_TAPER.days);
  trimTo(
    lastDays.filter(({ daysOut }) => daysOut <= TAPER.days),
    peakMin * AIM.taper,
  );
  if (weeks.length < FULL_PLAN_WEEKS) return;

  const preTaper = lastDays.filter(({ daysOut }) => daysOut > TAPER.days);
  trimTo(preTaper, peakMin * AIM.preTaper);
  if (minutesOf(preTaper) <= biggestMin(weeks) * PRE_TAPER.most) return;
  // When the race moves closer, what is already done can leave no room for a whole test.
  for (const draft of preTaper.filter(({ openSpec }) => openSpec && isTest(openSpec)))
    draft.rewrite(
      recoveryRun(TEST_STAND_IN_MIN, 'Easy, because the taper has no room for a test.'),
    );
  trimTo(preTaper, peakMin * AIM.preTaper);
}

/**
 * Holds open sessions to the rules on minutes: growth, the long run and the taper. `lighterWeeks`
 * are also held to a share of the week before.
 */
export function holdToBudgets(
  drafts: readonly Draft[],
  { enrollment, trainee }: Context,
  lighterWeeks: readonly number[] = [],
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
    if (mostMin > 0) trimTo(ordinary, mostMin);
    if (lighterWeeks.includes(index + 1)) lighten(week, before, endurance);
    limitLongRuns(week, endurance);
  }
  taper(weeks);
  limitLongRuns(training, endurance);
}
