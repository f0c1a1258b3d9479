import { WEEKLY_STRENGTH_GAIN } from '../../athlete/learning/lifts';
import { weekOn } from '../planDates';
import { type SeasonRequest } from '../seasonTypes';

/** With no set logged, the plan counts on no more than this. */
const MOST_ASSUMED_GAIN = 0.05;

/** For a week, counts those before it and since the last logged lift that were trained or are still to come. */
export function unshownWeeksOf(request: SeasonRequest): (week: number) => number {
  const { logs, kept, startDate, today } = request;
  const lifted = logs.filter(
    ({ localDate, evidence }) => evidence?.lifts && localDate >= startDate,
  );
  const shownIn = Math.max(0, ...lifted.map(({ localDate }) => weekOn(request, localDate)));
  const trained = new Set(kept.filter(({ status }) => status === 'done').map(({ week }) => week));
  const thisWeek = weekOn(request, today);
  return (week) => {
    let count = 0;
    for (let each = shownIn + 1; each < week; each += 1)
      if (each >= thisWeek || trained.has(each)) count += 1;
    return count;
  };
}

/** How much stronger than their logs show the athlete should be by then. */
export const strengthAfter = (unshownWeeks: number): number =>
  1 + Math.min(MOST_ASSUMED_GAIN, WEEKLY_STRENGTH_GAIN * Math.max(0, unshownWeeks));
