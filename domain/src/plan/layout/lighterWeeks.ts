import {
  isWithin,
  LIGHTER_WEEK,
  MAX_LOADING_WEEKS,
  unrelievedWeeks,
} from '../../program/coachingLimits';
import { withDoses } from '../../program/rescale';
import { attempt, type Draft, minutesOf } from './draft';
import { limitLongRuns, trimTo } from './trimming';

/** Inside the rule's limit, so that a new pace or a swapped exercise does not tip a week over it. */
const AIMED_SHARE = 0.8;

/** Trimming one week's run can shorten the next week's, so it may take a few goes. */
const TRIMS = 3;

/** History can make the rhythm impossible to keep, and the search for it must still end soon. */
const MAX_GOES = 12;

const shareOf = (week: readonly Draft[], before: readonly Draft[]): number =>
  minutesOf(week) / minutesOf(before);

function lengthenLongRun(week: readonly Draft[], byMin: number, endurance: readonly Draft[]): void {
  const longRun = week.find(({ openSpec }) => openSpec?.long);
  const spec = longRun?.openSpec;
  if (!longRun || !spec) return;
  const wantedMin = longRun.minutes + byMin;
  longRun.change({ budgetMin: undefined });
  if (longRun.minutes < wantedMin)
    longRun.rewrite(withDoses(spec, (wantedMin + 1) / longRun.minutes));
  longRun.limitTo(wantedMin + 1);
  limitLongRuns([longRun], endurance);
}

/**
 * After a test, short sessions can leave a lighter week too light. Its long run then makes up what it
 * may, and the week before gives the rest. If that is not enough, both weeks are left alone.
 */
export function lighten(
  week: readonly Draft[],
  before: readonly Draft[],
  endurance: readonly Draft[],
): void {
  trimTo(week, minutesOf(before) * AIMED_SHARE);
  if (shareOf(week, before) >= LIGHTER_WEEK.least) return;
  attempt([...before, ...week], () => {
    lengthenLongRun(
      week,
      Math.ceil(minutesOf(before) * LIGHTER_WEEK.least) - minutesOf(week),
      endurance,
    );
    for (let trim = 0; trim < TRIMS; trim++) {
      trimTo(before, minutesOf(week) / LIGHTER_WEEK.least);
      limitLongRuns(week, endurance);
    }
    return isWithin(shareOf(week, before), LIGHTER_WEEK);
  });
}

/** Where the program's own lighter week could not be made one, the week nearest to being one takes its place. */
export function keepRhythm(weeks: readonly Draft[][], endurance: readonly Draft[]): void {
  const firstFault = (): number => unrelievedWeeks(weeks.map(minutesOf))[0] ?? Infinity;
  const pair = (index: number): [Draft[], Draft[]] => [weeks[index] ?? [], weeks[index - 1] ?? []];
  const distance = (index: number): number => Math.abs(shareOf(...pair(index)) - AIMED_SHARE);
  let goesLeft = MAX_GOES;

  /** A lighter week early in a run leaves the next run too long, so it stays only if that can be mended too. */
  const mend = (): boolean => {
    const fault = firstFault();
    if (fault === Infinity) return true;
    return Array.from({ length: MAX_LOADING_WEEKS + 1 }, (_, back) => fault - back)
      .filter((index) => index > 0)
      .sort((a, b) => distance(a) - distance(b))
      .some((index) =>
        attempt(weeks.flat(), () => {
          lighten(...pair(index), endurance);
          limitLongRuns(endurance, endurance);
          return firstFault() > fault && --goesLeft > 0 && mend();
        }),
      );
  };
  mend();
}
