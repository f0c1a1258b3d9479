import { countOf } from '../../text/words';
import {
  BIGGEST_SIMULATION_DAYS,
  EASY_DAYS_AFTER_SIMULATION,
  firstBenchmarkWeek,
  HALF,
  HALF_SIMULATION_DAYS,
  isEasyKind,
  isWithin,
  LIGHTER_WEEK,
  MAX_BENCHMARK_GAP_WEEKS,
  MAX_LOADING_WEEKS,
  QUARTER,
  TAPER,
  unrelievedWeeks,
} from '../coachingLimits';
import { type Judged, labelOf, percent, type PlanView, type Rule, totalMin } from './planView';

// The rules on when things happen.

const taperFloor: Rule = ({ training, peakMin }) => {
  const last = training.filter(({ daysOut }) => daysOut <= TAPER.days);
  // Read from the intent, because a stand-in on the floor has an effort in place of a pace.
  const keepsPace = last.some(({ spec }) =>
    spec?.blocks.some(({ items }) => items.some(({ paceZone }) => paceZone === 'race')),
  );
  return [
    totalMin(last) < peakMin * TAPER.least &&
      `The last 7 days hold ${percent(totalMin(last) / peakMin)} of the peak week; the least is ${percent(TAPER.least)}.`,
    !keepsPace && 'The last 7 days have no race-pace work.',
  ].filter((message) => message !== false);
};

const lighterWeeks: Rule = ({ weeks }) =>
  unrelievedWeeks(weeks.map(totalMin)).map(
    (index) =>
      `Weeks ${index + 1 - MAX_LOADING_WEEKS} to ${index + 1} have no lighter week, at ${percent(LIGHTER_WEEK.least)} to ${percent(LIGHTER_WEEK.most)} of the week before.`,
  );

const shareOf = (session: Judged | undefined): number => session?.raceShare ?? 0;

function unrested({ training }: PlanView, simulation: Judged): string[] {
  return training
    .filter(({ daysOut }) =>
      isWithin(simulation.daysOut - daysOut, { least: 1, most: EASY_DAYS_AFTER_SIMULATION }),
    )
    .filter((session) => session.hard || !isEasyKind(session))
    .map(
      (session) => `${labelOf(session)} is within two days of a full simulation, and is not easy.`,
    );
}

const simulations: Rule = (plan) => {
  if (!plan.isFull) return [];
  const all = plan.training.filter(({ kind }) => kind === 'simulation');
  const biggest = all.find((each) => shareOf(each) === Math.max(...all.map(shareOf)));
  if (!biggest) return ['The plan has no simulation.'];
  const leadUp = all.slice(0, all.indexOf(biggest) + 1);
  const grows =
    shareOf(all[0]) <= QUARTER &&
    leadUp.every((each, index) => shareOf(each) >= shareOf(leadUp[index - 1]));
  const hasHalf = all.some(
    (each) => shareOf(each) === HALF && isWithin(each.daysOut, HALF_SIMULATION_DAYS),
  );
  const needsFull = plan.level !== 'beginner' && plan.enrollment.division.raceCategory !== 'relay';
  return [
    !grows && 'The simulations do not grow from a quarter.',
    !hasHalf && 'No half simulation comes 5 to 6 weeks out.',
    !isWithin(biggest.daysOut, BIGGEST_SIMULATION_DAYS) &&
      `The biggest simulation is ${countOf(biggest.daysOut, 'day')} out, not 3 to 4 weeks.`,
    needsFull && shareOf(biggest) < 1 && 'The biggest simulation is not a full one.',
    ...all.filter((each) => shareOf(each) === 1).flatMap((each) => unrested(plan, each)),
  ].filter((message) => message !== false);
};

const benchmarks: Rule = ({ weeks, isShortened }) => {
  const tested = weeks.flatMap((week, index) =>
    week.some(({ kind }) => kind === 'benchmark') ? index + 1 : [],
  );
  const marks = [1, ...tested, weeks.length];
  const gaps = marks.flatMap((week, index) => {
    const before = marks[index - 1] ?? week;
    return week - before > MAX_BENCHMARK_GAP_WEEKS
      ? `There is no benchmark between weeks ${before} and ${week}.`
      : [];
  });
  const latest = firstBenchmarkWeek(isShortened);
  return (tested[0] ?? Infinity) <= latest
    ? gaps
    : [`There is no benchmark by week ${latest}.`, ...gaps];
};

export const RHYTHM_RULES: Record<string, Rule> = {
  taper: taperFloor,
  lighter_weeks: lighterWeeks,
  simulations,
  benchmarks,
};
