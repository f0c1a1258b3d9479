import { loadText } from '../../athlete/units';
import { raceLoadKg } from '../../catalog/raceStandards';
import type { ProgramTemplate } from '../../model/program';
import { PEAK_GUIDE_MIN } from '../../program/coachingLimits';
import { minutesText } from '../../text/time';
import { countOf, listOf } from '../../text/words';
import { noRunningNotice, planLimitsNotice } from '../../workout/notices';
import { mayRunLong } from '../personalise';
import type { Course } from './course';
import { type Context, type Draft, minutesOf } from './draft';

function lengthNotice(
  { dropped, baseWeeks, weeks }: Course,
  template: ProgramTemplate,
): string | undefined {
  if (baseWeeks > 0)
    return `${countOf(baseWeeks, 'base week')} in front of the ${template.weeks}-week program will fill the time to your race.`;
  if (dropped.length === 0) return undefined;
  if (weeks.length === template.weeks)
    return 'Your race falls early in its week, so you join the program at its week 2 to keep the rehearsal and taper on time.';
  const phases = listOf([...new Set(dropped.map(({ phase }) => phase))]);
  const which = dropped.length === 1 ? 'Week 1' : `Weeks 1 to ${dropped.length}`;
  return `${which} of the program (${phases} work) had to go, so that it ends on your race. Your first two weeks are eased to make up for it.`;
}

function loadGapNotice(
  drafts: readonly Draft[],
  { enrollment, trainee }: Context,
): string | undefined {
  const { division } = enrollment;
  if (division.raceCategory !== 'pro') return undefined;
  const shares = drafts
    .filter(({ session }) => session.kind === 'simulation')
    .flatMap(({ session }) => session.spec?.blocks.flatMap(({ items }) => items) ?? [])
    .flatMap(({ raceLoadShare }) => raceLoadShare ?? []);
  const share = Math.max(0, ...shares);
  if (share === 0 || share >= 1) return undefined;
  const sledText = loadText(raceLoadKg('sled_push', division) ?? 0, trainee.units);
  return `This plan rehearses the stations at ${Math.round(share * 100)}% of Pro loads, so the race will be heavier than your training: its sled push is ${sledText}. Consider racing Open first.`;
}

/** A few minutes under the guide is not worth a warning. */
const NEAR_THE_GUIDE = 0.95;

function shortTimeNotice(
  drafts: readonly Draft[],
  { enrollment, trainee }: Context,
  { level }: ProgramTemplate,
): string | undefined {
  const training = drafts.filter(({ session }) => session.kind !== 'race');
  const peakMin = Math.max(
    ...enrollment.weeks.map(({ week }) =>
      minutesOf(training.filter(({ session }) => session.week === week)),
    ),
  );
  const { least } = PEAK_GUIDE_MIN[level];
  const { defaultDurationMin = Infinity } = trainee;
  const isHeldBack = training.some(
    ({ session: { spec }, minutes }) => spec && !mayRunLong(spec) && minutes >= defaultDurationMin,
  );
  if (peakMin >= least * NEAR_THE_GUIDE || !isHeldBack) return undefined;
  return `With ${defaultDurationMin}-minute sessions, your biggest week is ${minutesText(peakMin)}, short of the ${minutesText(least)} that is usual at this level. Train longer when you can, or set a gentler race goal.`;
}

/** What the athlete should know before trusting this plan. */
export function noticesOf(
  course: Course,
  template: ProgramTemplate,
  drafts: readonly Draft[],
  context: Context,
  isUnderWay: boolean,
): string[] {
  return [
    isUnderWay ? undefined : lengthNotice(course, template),
    noRunningNotice(context.trainee),
    planLimitsNotice(context.trainee),
    loadGapNotice(drafts, context),
    shortTimeNotice(drafts, context, template),
  ].filter((notice) => notice !== undefined);
}
