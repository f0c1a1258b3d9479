import { type Threads } from '../../model/threads';
import { type BlockSpec, type WorkoutSpec } from '../../model/workoutSpec';
import { intervals, metres, reps, sets } from '../notation';
import { type Occasion, type Slot } from '../season/course';
import { runWalkBlock } from './easySessions';
import { circuitBlock, wallBallBlock, weakSpotBlocks } from './mixed';
import { type RunWalk } from './runningVolume';
import { isLight, liftStepOf, stepOf, suffixOf, type ThreadWeek, turnOf } from './week';

const THREAD = 'strength';
/** A lighter week keeps the reps, with fewer sets and a little less weight. */
const LIGHT = { sets: 2, shareLess: 0.05 };
const REST_SEC = { lift: 120, sled: 90 };

/** With less time than this, the lifts come first and the rest only as time allows. */
const ROOMY_FROM_MIN = 45;

function anchorBlock(
  title: string,
  lift: Threads['squat'],
  week: ThreadWeek,
  mostSets: number,
): BlockSpec {
  const step = liftStepOf(lift.steps, THREAD, week);
  const light = isLight(week);
  const oneRepMaxShare = step.oneRepMaxShare - (light ? LIGHT.shareLess : 0);
  const rounds = Math.min(step.sets, light ? LIGHT.sets : mostSets);
  const note = light
    ? 'Crisp reps, well short of failure.'
    : 'End each set with about two good reps still in you.';
  return sets(title, { rounds, minRounds: Math.min(2, rounds), restSec: REST_SEC.lift, note }, [
    reps(lift.exerciseId, step.reps, { anchor: true, oneRepMaxShare, rpe: light ? 7 : 8 }),
  ]);
}

export const anchorBlocks = (week: ThreadWeek, mostSets: number): BlockSpec[] => [
  anchorBlock('Squat', week.threads.squat, week, mostSets),
  anchorBlock('Hinge', week.threads.hinge, week, mostSets),
];

function sledBlock(week: ThreadWeek): BlockSpec {
  const step = stepOf(week.threads.sled, THREAD, week);
  const { distanceM } = step;
  const raceLoadShare = isLight(week) ? Math.min(1, step.raceLoadShare) : step.raceLoadShare;
  const note =
    raceLoadShare > 1
      ? 'Heavier than the race, so that race weight feels light. Keep it moving.'
      : 'Floors differ. If you cannot finish a length without stopping, take weight off.';
  const rounds = isLight(week) ? LIGHT.sets : step.sets;
  return intervals('Sled', { rounds, minRounds: 1, restSec: REST_SEC.sled, note }, [
    metres('sled_push', distanceM, { raceLoadShare, rpe: 8 }),
    metres('sled_pull', distanceM, { raceLoadShare, rpe: 8 }),
  ]);
}

/** What the session takes on besides, when the week has no other day for it. */
export interface StrengthExtras {
  stations: boolean;
  runWalk: RunWalk | undefined;
}

/** The opening weeks end in a circuit, while the lifts are still light. */
const CIRCUIT_WEEKS = 2;
const FINISHER_MIN = 8;

const optional = (block: BlockSpec): BlockSpec => ({ ...block, optional: true });

/** Time decides the sets once, so that they stay the same from week to week and the loads can be compared. */
const mostSetsIn = (minutes: number): number =>
  minutes < ROOMY_FROM_MIN ? 2 : minutes < 70 ? 3 : Infinity;

function strengthSpec(
  extras: StrengthExtras,
  week: ThreadWeek,
  { day, maxMin }: Occasion,
): WorkoutSpec {
  const isRoomy = maxMin >= ROOMY_FROM_MIN;
  const hasSled = day.kit.equipment.includes('sled');
  const lifts = anchorBlocks(week, mostSetsIn(day.minutes));
  const heading = {
    family: THREAD,
    titleSuffix: suffixOf(week),
    focus: 'strength',
    hard: true,
  } as const;
  const runWalk = extras.runWalk ? [runWalkBlock(extras.runWalk, maxMin / 2)] : [];
  const weakSpots = extras.stations
    ? weakSpotBlocks(week).map((block) => (isRoomy ? block : optional(block)))
    : [];
  if (week.lighter)
    return {
      ...heading,
      title: 'Sled and light lifts',
      purpose: 'Sharp sled technique and a few easy sets keep your strength while you recover.',
      kind: 'sled',
      blocks: [
        sledBlock(week),
        ...lifts,
        ...runWalk,
        ...weakSpots.map(optional),
        optional(turnOf(week.threads.accessories, week.week)),
      ],
    };
  const hasCircuit = extras.stations && (week.week <= CIRCUIT_WEEKS || week.phase === 'taper');
  const sled = hasSled && isRoomy ? sledBlock(week) : optional(sledBlock(week));
  const finisher = hasCircuit ? circuitBlock(week, FINISHER_MIN) : optional(wallBallBlock(week));
  return {
    ...heading,
    title: hasSled && isRoomy ? 'Squat, deadlift and sled' : 'Squat and deadlift',
    purpose: 'The stronger your legs, the smaller the share of them that each station takes.',
    kind: 'strength',
    blocks: [
      ...lifts,
      sled,
      ...runWalk,
      ...weakSpots,
      ...(extras.stations ? [finisher] : []),
      optional(turnOf(week.threads.accessories, week.week)),
    ],
  };
}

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
    isKey: true,
    tiresLegs: true,
    why: isLight(week)
      ? 'A little lifting keeps the strength that you have built.'
      : 'The same two lifts as last time, with a little more.',
    spec: (occasion) => strengthSpec(extras, week, occasion),
  };
}
