import { forecast, trainingWeeks, type Verdict } from '../race/forecast';
import { clockText } from '../text/time';
import { type DerivedPlan } from './derivePlan';
import { isDone } from './sessionStatus';
import { askedOf } from './weekSummary';

/** The forecast takes the training as done, which no longer holds below this share of it. */
const KEEPING_UP_SHARE = 0.7;
/** Fewer misses than this, in the first days or in a row, are no trend. */
const FEWEST_DUE = 3;

const ON_GOAL: Record<Verdict, string> = {
  realistic: 'is realistic',
  stretch: 'is a stretch',
  out_of_reach: 'is out of reach for now',
};

/** "Am I on track?", in a line. */
export function trackText(plan: DerivedPlan): string {
  const { enrollment } = plan;
  const { trainee, today } = plan.inputs;
  const due = askedOf(plan).filter((session) => session.scheduledDate < today || isDone(session));
  const doneCount = due.filter(isDone).length;
  const weeks = trainingWeeks(trainee, enrollment);
  const { todaySec, raceDaySec, verdict } = forecast(trainee, enrollment.division, weeks);
  const asOfToday = `Today you would race about ${clockText(todaySec)}.`;
  const hasStopped = !due.slice(-FEWEST_DUE).some(isDone);
  if (due.length >= FEWEST_DUE && (hasStopped || doneCount < due.length * KEEPING_UP_SHARE))
    return `Behind the plan: ${doneCount} of ${due.length} sessions done. ${asOfToday}`;
  if (enrollment.noRace) return asOfToday;
  const ahead = `On course for about ${clockText(raceDaySec)}.`;
  return verdict && trainee.goalSec
    ? `${ahead} Your goal of ${clockText(trainee.goalSec)} ${ON_GOAL[verdict]}.`
    : ahead;
}
