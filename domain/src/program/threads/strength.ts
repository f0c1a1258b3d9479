import { type Threads } from '../../model/threads';
import { type BlockSpec, type WorkoutSpec } from '../../model/workoutSpec';
import { intervals, reps, sets } from '../notation';
import { type Day } from '../seasonDays';
import { type Occasion, type Slot } from '../course';
import { STATION_TEST, stationTest } from './benchmarks';
import { runWalkBlock } from './easySessions';
import {
  circuitBlock,
  gymStationBlocks,
  isSled,
  raceLoadBlocks,
  wallBallBlocks,
  weakSpotBlocks,
} from './mixed';
import { usualKilometres } from './qualityRun';
import { inFives, type RunWalk } from './runningVolume';
import { strengthAfter } from './strengthGain';
import {
  isLight,
  liftStepOf,
  repStepsOf,
  stepOf,
  suffixOf,
  type ThreadWeek,
  topLoadShareOf,
  turnOf,
} from './week';

const THREAD = 'strength';
/** A lighter week keeps the reps, with fewer sets and less weight. Where no set can go, the weight falls further. */
const LIGHT = { setsLess: 1, shareLess: 0.05, shareLessAlone: 0.09, repsLess: 2 };
const LEAST_SETS = 2;
/** When time is short the rest of the session gives way first, down to these. */
const KEPT_SETS = 3;

const setsOf = (sets: number, week: ThreadWeek): number =>
  week.phase === 'taper'
    ? LEAST_SETS
    : week.lighter
      ? Math.max(LEAST_SETS, sets - LIGHT.setsLess)
      : sets;

const REST_SEC = { lift: 120, sled: 90 };

/** With less time than this, the lifts come first and the rest only as time allows. */
export const ROOMY_FROM_MIN = 45;
const THREE_SETS_FROM_MIN = 30;
const ALL_SETS_FROM_MIN = 70;

function anchorBlock(
  title: string,
  lift: Threads['squat'],
  week: ThreadWeek,
  mostSets: number,
): BlockSpec {
  const step = liftStepOf(lift.steps, THREAD, week);
  const light = isLight(week);
  const shareLess = week.lighter && mostSets <= LEAST_SETS ? LIGHT.shareLessAlone : LIGHT.shareLess;
  const share = step.oneRepMaxShare - (light ? shareLess : 0);
  // A week that holds the step gains nothing either.
  const gainWeeks = week.unshownWeeks + Math.min(0, week.shiftOf(THREAD));
  const oneRepMaxShare = Math.round(1000 * share * strengthAfter(gainWeeks)) / 1000;
  const repSteps = repStepsOf(THREAD, week) - (light ? LIGHT.repsLess : 0);
  const rounds = setsOf(Math.min(step.sets, mostSets), week);
  const note = light
    ? 'Crisp reps, well short of failure.'
    : 'End each set with about two good reps still in you.';
  return sets(
    title,
    { rounds, minRounds: Math.min(KEPT_SETS, rounds), restSec: REST_SEC.lift, note },
    [
      reps(lift.exerciseId, step.reps, {
        anchor: true,
        oneRepMaxShare,
        repSteps,
        rpe: light ? 7 : 8,
      }),
    ],
  );
}

export const anchorBlocks = (week: ThreadWeek, mostSets: number): BlockSpec[] => [
  anchorBlock('Squat', week.threads.squat, week, mostSets),
  anchorBlock('Hinge', week.threads.hinge, week, mostSets),
];

/** With no sled there are no lengths to count, so its stand-ins go by the clock. */
const NO_SLED_SEC = 40;

function sledBlock(week: ThreadWeek, hasSled: boolean): BlockSpec {
  const step = stepOf(week.threads.sled, THREAD, week);
  const raceLoadShare = isLight(week) ? Math.min(1, step.raceLoadShare) : step.raceLoadShare;
  const note =
    raceLoadShare > 1
      ? 'Heavier than the race, so that race weight feels light. Take it a length at a time, with a breather at each turn.'
      : 'Floors differ. If you cannot finish a length without stopping, take weight off.';
  const rounds = setsOf(step.sets, week);
  const work = hasSled ? { distanceM: step.distanceM } : { durationSec: NO_SLED_SEC };
  const restSec = hasSled ? REST_SEC.sled : NO_SLED_SEC;
  return intervals(
    'Sled',
    { rounds, minRounds: hasSled ? 1 : LEAST_SETS, restSec, note },
    ['sled_push', 'sled_pull'].map((exerciseId) => ({
      exerciseId,
      ...work,
      raceLoadShare,
      rpe: 8,
    })),
  );
}

/** What the session takes on besides, when the week has no other day for it. */
export interface StrengthExtras {
  stations: boolean;
  test: boolean;
  runWalk: RunWalk | undefined;
  spareMin: number;
}

/** The opening sessions end in a circuit, while the lifts are still light. */
export const CIRCUIT_WEEKS = 2;
const FINISHER_MIN = 8;
/** After lifting, a longer run would be a second session. */
const MOST_EASY_RUN_MIN = 20;

const optional = (block: BlockSpec): BlockSpec => ({ ...block, optional: true });

/** Time decides the sets once, so that they stay the same from week to week and the loads can be compared. */
function mostSetsOn({ minutes, kit }: Day): number {
  const spendsTimeOnRamps = kit.equipment.includes('barbell');
  if (minutes < ROOMY_FROM_MIN)
    return spendsTimeOnRamps || minutes < THREE_SETS_FROM_MIN ? LEAST_SETS : 3;
  return minutes < ALL_SETS_FROM_MIN ? 3 : Infinity;
}

function strengthSpec(extras: StrengthExtras, week: ThreadWeek, occasion: Occasion): WorkoutSpec {
  const { day, maxMin, outing, raceLoadStations } = occasion;
  const isRoomy = maxMin >= ROOMY_FROM_MIN;
  const hasSled = day.kit.equipment.includes('sled');
  const lifts = anchorBlocks(week, mostSetsOn(day));
  const sled = sledBlock(week, hasSled);
  const runWalk = extras.runWalk ? [runWalkBlock(extras.runWalk, maxMin / 2)] : [];
  const weakSpots = extras.stations ? weakSpotBlocks(week) : [];
  const keepsSled = hasSled && isRoomy && (!extras.runWalk || maxMin >= ALL_SETS_FROM_MIN);
  const isSledHeavy = keepsSled && (sled.items[0]?.raceLoadShare ?? 0) >= topLoadShareOf(week);
  const raceLoads = raceLoadBlocks(
    raceLoadStations.filter((id) => !(isSledHeavy && isSled(id))),
    week,
  );
  const easyRun = usualKilometres(
    Math.min(extras.spareMin, MOST_EASY_RUN_MIN, inFives(maxMin - ROOMY_FROM_MIN)),
  );
  const gymStations = raceLoads.length > 0 ? [] : gymStationBlocks(occasion.gymStations, week);
  const [accessory = turnOf(week.threads.accessories, week.week)] = gymStations;
  const circuit = (): BlockSpec => circuitBlock(week, FINISHER_MIN, outing + 1);
  const heading = {
    family: THREAD,
    titleSuffix: suffixOf(week),
    focus: 'strength',
    hard: true,
  } as const;
  const isOpening = outing < CIRCUIT_WEEKS;
  if (extras.test)
    return {
      title: 'Test, then squat and deadlift',
      blocks: [
        stationTest(false, day),
        ...lifts,
        ...raceLoads,
        ...runWalk,
        isOpening ? circuit() : optional(circuit()),
      ],
      ...heading,
      ...STATION_TEST,
    };
  if (week.lighter)
    return {
      title: isRoomy ? 'Sled and light lifts' : 'Light lifts',
      purpose: 'A few crisp sets keep your strength while you recover.',
      kind: isRoomy ? 'sled' : 'strength',
      blocks: [
        ...(isRoomy ? [sled, ...lifts] : [...lifts, optional(sled)]),
        ...raceLoads,
        ...runWalk,
        ...weakSpots.map(optional),
        ...(extras.stations ? [isOpening ? circuit() : optional(circuit())] : []),
        optional(accessory),
        ...easyRun,
      ],
      ...heading,
    };
  const isTaper = week.phase === 'taper';
  const hasCircuit = isOpening || isTaper;
  const hasWallBalls = isRoomy && raceLoads.length + gymStations.length === 0;
  const finisher = hasCircuit
    ? [circuit()]
    : hasWallBalls
      ? wallBallBlocks(week).map(optional)
      : [];
  return {
    title: keepsSled ? 'Squat, deadlift and sled' : 'Squat and deadlift',
    purpose: 'The stronger your legs, the smaller the share of them that each station takes.',
    kind: 'strength',
    blocks: [
      ...lifts,
      keepsSled ? sled : optional(sled),
      ...raceLoads,
      ...runWalk,
      ...(isRoomy ? weakSpots : weakSpots.map(optional)),
      ...(extras.stations ? finisher : []),
      ...(isRoomy && !isTaper ? [optional(accessory)] : []),
      ...easyRun,
    ],
    ...heading,
  };
}

const TAPER_WEIGHT = 0.4;

export function strengthSlot(extras: StrengthExtras, week: ThreadWeek): Slot {
  const { squat, hinge } = week.threads;
  const lifts = [squat.exerciseId, hinge.exerciseId];
  return {
    thread: THREAD,
    efforts: ['hard', 'moderate'],
    needs: [
      ...lifts,
      ...lifts,
      ...lifts,
      'sled_push',
      'sled_pull',
      'sled_push',
      'wall_ball',
      ...week.focusStations,
    ],
    wishMin: 65,
    // By the taper the strength is built, so a pinned long run comes first.
    weight: week.phase === 'taper' ? TAPER_WEIGHT : 1,
    keyMin: 30,
    leastMin: extras.test ? 30 : 20,
    tiresLegs: true,
    why: isLight(week)
      ? 'A little lifting keeps the strength that you have built.'
      : 'These two lifts come back each week, with a little more.',
    spec: (occasion) => strengthSpec(extras, week, occasion),
  };
}
