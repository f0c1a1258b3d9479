import { runningOf } from '../../athlete/running';
import { exerciseOf } from '../../catalog/exercises';
import { type Pattern } from '../../model/vocabulary';
import { type Item } from '../../model/workout';
import { LIGHTER_WEEK, MODERATE_RPE, TUNE_UP } from '../coachingLimits';
import { isStation } from '../notation';
import {
  isRun,
  type Judged,
  labelOf,
  partOf,
  percent,
  type PlanView,
  type Rule,
  totalMin,
} from './planView';

// The rules on the threads: what comes back every week, with a little more.

const ANCHOR = { weeksOf: 4, leastWeeks: 3, leastStepUps: 0.6 };
const ANCHOR_PATTERNS: Record<string, Pattern[]> = { squat: ['squat', 'lunge'], hinge: ['hinge'] };

interface Outing extends Item {
  week: number;
  isModerate: boolean;
  totalReps: number;
}

function outingsOf(training: readonly Judged[], patterns: readonly Pattern[]): Outing[] {
  return training.flatMap(({ week, main, phase }) =>
    main.flatMap(({ items: [item], rounds = 1 }) =>
      item?.anchor &&
      phase !== 'taper' &&
      patterns.includes(exerciseOf(item.replaces ?? item.exerciseId).pattern)
        ? {
            ...item,
            week,
            isModerate: (item.rpe ?? Infinity) <= MODERATE_RPE,
            totalReps: rounds * (item.reps ?? 0),
          }
        : [],
    ),
  );
}

/** Each outing is set against the last of the same exercise and effort. A lighter week is meant to step down. */
function stepUpShare(outings: readonly Outing[], weeks: PlanView['weeks']): number {
  const steps = outings.flatMap((outing, index) => {
    const last = outings
      .slice(0, index)
      .filter(
        ({ exerciseId, isModerate }) =>
          exerciseId === outing.exerciseId && isModerate === outing.isModerate,
      )
      .at(-1);
    const [before = [], own = []] = weeks.slice(outing.week - 2);
    if (!last || totalMin(own) <= LIGHTER_WEEK.most * totalMin(before)) return [];
    return (outing.loadKg ?? 0) > (last.loadKg ?? 0) || outing.totalReps > last.totalReps;
  });
  return steps.length < ANCHOR.weeksOf ? 1 : steps.filter(Boolean).length / steps.length;
}

/** A tune-up's week has no key session, and nor has the next if all its days are the easy ones after it. */
const tuneUpWeeks = ({ tuneUps, weeks }: PlanView): number[] =>
  tuneUps.flatMap(({ week, offset }) =>
    weeks[week]?.every((session) => session.offset - offset <= TUNE_UP.easyDaysAfter)
      ? [week, week + 1]
      : week,
  );

const anchorLifts: Rule = (plan) => {
  const { training } = plan;
  const lastWeek = Math.max(
    0,
    ...training.map(({ week, phase }) => (phase === 'taper' ? 0 : week)),
  );
  return Object.entries(ANCHOR_PATTERNS).flatMap(([name, patterns]) => {
    const outings = outingsOf(training, patterns);
    const weeks = new Set([...outings.map(({ week }) => week), ...tuneUpWeeks(plan)]);
    const firstWeeks = Array.from(
      { length: lastWeek - ANCHOR.weeksOf + 1 },
      (_, index) => index + 1,
    );
    const thin = firstWeeks.find(
      (first) =>
        [...weeks].filter((week) => week >= first && week < first + ANCHOR.weeksOf).length <
        ANCHOR.leastWeeks,
    );
    const share = stepUpShare(outings, plan.weeks);
    return [
      !!thin &&
        `The ${name} comes in fewer than ${ANCHOR.leastWeeks} of the ${ANCHOR.weeksOf} weeks from week ${thin}.`,
      share < ANCHOR.leastStepUps &&
        `The ${name} steps up on ${percent(share)} of its outings; the least is ${percent(ANCHOR.leastStepUps)}.`,
    ];
  });
};

const RUN_INTO_STATION = { fromWeek: 3, leastM: 400 };

function runsIntoStations({ kind, main }: Judged): boolean {
  const isRaceRun = (item: Item): boolean =>
    isRun(item) &&
    item.paceZone !== 'easy' &&
    (!!item.standsInFor || (item.distanceM ?? 0) >= RUN_INTO_STATION.leastM);
  return (
    kind === 'simulation' ||
    main.some(({ items }) =>
      items.some(
        (item, index) =>
          isRaceRun(item) &&
          items
            .slice(index + 1)
            .map(partOf)
            .some(isStation),
      ),
    )
  );
}

const runIntoStations: Rule = (plan) =>
  plan.weeks
    .slice(0, -1)
    .map(
      (week, index) =>
        index + 1 >= RUN_INTO_STATION.fromWeek &&
        !week.some(runsIntoStations) &&
        !tuneUpWeeks(plan).includes(index + 1) &&
        `Week ${index + 1} has no runs into stations.`,
    );

const isUsualDistance = (metres: number): boolean =>
  metres < 200 || metres % 100 === 0 || metres % 250 === 0;
const isUsualTime = (sec: number): boolean => sec < 180 || sec % 60 === 0;

const amounts: Rule = ({ training }) =>
  training.flatMap((session) =>
    session.items
      .filter(
        (item) =>
          (isRun(item) && !isUsualDistance(item.distanceM ?? 0)) ||
          !isUsualTime(item.durationSec ?? 0),
      )
      .map(
        ({ exerciseId }) =>
          `${labelOf(session)} has an odd amount of ${exerciseOf(exerciseId).name}.`,
      ),
  );

const NEW_RUNNER = { firstBoutSec: 180, mostRpe: 7 };

const newRunner: Rule = ({ weeks: [first = []], trainee }) =>
  runningOf(trainee).longestRunMin > 0
    ? []
    : first.map(
        (session) =>
          session.items.some(
            (item) =>
              (item.rpe ?? 0) > NEW_RUNNER.mostRpe ||
              (isRun(item) &&
                !item.standsInFor &&
                (item.durationSec ?? 0) > NEW_RUNNER.firstBoutSec),
          ) && `${labelOf(session)} is too much for someone who does not run yet.`,
      );

export const PROGRESSION_RULES: Record<string, Rule> = {
  anchor_lifts: anchorLifts,
  run_into_stations: runIntoStations,
  amounts,
  new_runner: newRunner,
};
