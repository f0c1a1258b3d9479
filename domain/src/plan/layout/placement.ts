import type { Kit } from '../../model/profile';
import type { WorkoutSpec } from '../../model/workoutSpec';
import {
  BIGGEST_SIMULATION_DAYS,
  EASY_DAYS_AFTER_SIMULATION,
  HALF,
  HALF_SIMULATION_DAYS,
  isEasyKind,
  isTest,
  isWithin,
  tiresLegs,
} from '../../program/coachingLimits';
import { kitFitScore } from '../../workout/standIns';

import { isWeekend, type TrainingDay } from './trainingDays';

/** What a placement gives up, from the worst to the slightest. Kit costs are for a kit that has none of it. */
const COST = {
  simulationOutOfWindow: 5000,
  simulationsTogether: 2000,
  simulationLost: 2000,
  simulationKit: 1000,
  workOnEve: 500,
  sledKit: 400,
  testAfterTest: 200,
  firstSimulationKit: 180,
  lateBenchmark: 120,
  hardAfterHard: 100,
  workAfterSimulation: 60,
  testLeftOut: 50,
  testsTogether: 30,
  otherKit: 24,
  sameAgain: 12,
  longOnWeekday: 10,
  hardOffRhythm: 6,
  tiredStart: 4,
  countdownOrder: 4,
  weekOrder: 1,
};

/** A session that already has its day. */
export interface Placed {
  daysOut: number;
  spec: Pick<WorkoutSpec, 'kind' | 'hard' | 'long' | 'raceShare'> & { family?: string };
  /** It is history or the athlete's choice, so it cannot be softened. */
  kept?: boolean;
}

export interface Week {
  /** Each with its place in the week's order. */
  sessions: { spec: WorkoutSpec; rank: number }[];
  /** In date order, each with the place in that order that suits it. */
  days: (TrainingDay & { rank: number })[];
  countsDown: boolean;
  neighbours: readonly Placed[];
  hardWeekdays: readonly number[];
}

/** Weekdays that are never next to each other, so that hard sessions keep one rhythm across weeks. */
export function hardWeekdaysOf(trainingDays: readonly number[], keyWeekday: number): number[] {
  const chosen: number[] = [];
  for (let ahead = 0; ahead < 7; ahead++) {
    const weekday = ((keyWeekday - 1 + ahead) % 7) + 1;
    const touches = chosen.some((other) => [1, 6].includes(Math.abs(other - weekday)));
    if (trainingDays.includes(weekday) && !touches) chosen.push(weekday);
  }
  return chosen;
}

export const isBigSimulation = ({ kind, raceShare = 0 }: Placed['spec']): boolean =>
  kind === 'simulation' && raceShare > HALF;

export const isRestful = (spec: Placed['spec']): boolean =>
  isEasyKind(spec) && !spec.long && !spec.hard;

const takesLong = ({ long, raceShare = 0 }: WorkoutSpec): boolean =>
  long === true || raceShare >= HALF;

function kitCost(spec: WorkoutSpec, kit: Kit): number {
  const simulationKit = (spec.raceShare ?? 0) < HALF ? COST.firstSimulationKit : COST.simulationKit;
  const weight =
    spec.kind === 'simulation'
      ? simulationKit
      : spec.kind === 'sled'
        ? COST.sledKit
        : COST.otherKit;
  return weight * (1 - kitFitScore(spec, kit));
}

export function missesWindow(
  spec: WorkoutSpec,
  day: TrainingDay,
  days: readonly TrainingDay[],
): boolean {
  if (spec.kind !== 'simulation' || (spec.raceShare ?? 0) < HALF) return false;
  const window = isBigSimulation(spec) ? BIGGEST_SIMULATION_DAYS : HALF_SIMULATION_DAYS;
  return !isWithin(day.daysOut, window) && days.some(({ daysOut }) => isWithin(daysOut, window));
}

/** What each day costs a session, over the best that it could have had. */
function dayCosts({ spec, rank }: Week['sessions'][number], week: Week): number[] {
  const { days, countsDown, hardWeekdays, sessions } = week;
  const hasOneKit = days.every(({ kit }) => kit === days[0]?.kit);
  const kitCosts = days.map(({ kit }) => (hasOneKit ? 0 : kitCost(spec, kit)));
  const leastKitCost = Math.min(...kitCosts);
  const countdownCost = spec.kind === 'benchmark' ? COST.lateBenchmark : COST.countdownOrder;
  const orderCost = countsDown ? countdownCost : COST.weekOrder;
  return days.map(
    (day, index) =>
      (kitCosts[index] ?? 0) -
      leastKitCost +
      Math.abs(rank - day.rank) * orderCost +
      (day.daysOut === 1 && !isRestful(spec) ? COST.workOnEve : 0) +
      (missesWindow(spec, day, days) ? COST.simulationOutOfWindow : 0) +
      (spec.hard && !hardWeekdays.includes(day.weekday) ? COST.hardOffRhythm : 0) +
      (!countsDown && takesLong(spec) && !isWeekend(day) ? COST.longOnWeekday : 0) +
      (sessions.length > days.length && !isTest(spec) ? COST.testLeftOut : 0),
  );
}

function startsTired(yesterday: Placed['spec'], spec: Placed['spec']): boolean {
  if (spec.long) return yesterday.hard;
  return yesterday.long ? spec.hard : tiresLegs(yesterday) && (isTest(spec) || tiresLegs(spec));
}

/** Of two hard days running, one is softened. Beside a kept session, that would be the other. */
function hardPairCost(first: Placed, second: Placed): number {
  const losesSimulation =
    (first.kept && second.spec.kind === 'simulation') ||
    (second.kept && first.spec.kind === 'simulation');
  return losesSimulation ? COST.simulationLost : COST.hardAfterHard;
}

function pairCost(first: Placed, second: Placed): number {
  if (first.daysOut < second.daysOut) return pairCost(second, first);
  const gap = first.daysOut - second.daysOut;
  if (gap > EASY_DAYS_AFTER_SIMULATION) return 0;
  const testsCost = gap === 1 ? COST.testAfterTest : COST.testsTogether;
  return (
    (first.spec.kind === 'simulation' && second.spec.kind === 'simulation'
      ? COST.simulationsTogether
      : 0) +
    (isTest(first.spec) && isTest(second.spec) ? testsCost : 0) +
    (gap === 1 && first.spec.hard && second.spec.hard ? hardPairCost(first, second) : 0) +
    (isBigSimulation(first.spec) && !isRestful(second.spec) ? COST.workAfterSimulation : 0) +
    (first.spec.family === second.spec.family && !isEasyKind(first.spec) ? COST.sameAgain : 0) +
    (gap === 1 && startsTired(first.spec, second.spec) ? COST.tiredStart : 0)
  );
}

/** The cheapest session for each day, found by trying every order. A spare day gets none. */
export function placeWeek(week: Week): (WorkoutSpec | undefined)[] {
  const { sessions, days, neighbours } = week;
  const options = sessions.map((session) => ({
    spec: session.spec,
    costs: dayCosts(session, week),
    taken: false,
  }));
  const chosen: (WorkoutSpec | undefined)[] = [];
  const placed = [...neighbours];
  let best = { cost: Infinity, chosen };

  const fill = (index: number, cost: number, spareDays: number): void => {
    const day = days[index];
    if (cost >= best.cost) return;
    if (!day) {
      best = { cost, chosen: [...chosen] };
      return;
    }
    for (const option of options) {
      if (option.taken) continue;
      let added = option.costs[index] ?? 0;
      if (cost + added >= best.cost) continue;
      const here = { daysOut: day.daysOut, spec: option.spec };
      for (const other of placed) added += pairCost(other, here);
      option.taken = true;
      chosen[index] = option.spec;
      placed.push(here);
      fill(index + 1, cost + added, spareDays);
      placed.pop();
      option.taken = false;
    }
    chosen[index] = undefined;
    if (spareDays > 0) fill(index + 1, cost, spareDays - 1);
  };

  fill(0, 0, days.length - sessions.length);
  return best.chosen;
}
