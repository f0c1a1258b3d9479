import { canDo } from '../../athlete/loads';
import { isRuledOut } from '../../athlete/ruledOut';
import { exerciseOf } from '../../catalog/exercises';
import { clamp } from '../../model/arithmetic';
import { type BlockSpec, type WorkoutSpec } from '../../model/workoutSpec';
import { TAPER } from '../coachingLimits';
import { easyRunning, intervals, run, seconds, sets } from '../notation';
import { type Occasion, type Slot } from '../course';
import { inFives, type RunWalk } from './runningVolume';

const EASY = { focus: 'endurance', hard: false } as const;

export function runWalkBlock({ bouts, runMin, walkMin }: RunWalk, maxMin: number): BlockSpec {
  const fitting = Math.min(bouts, Math.floor((maxMin + walkMin) / (runMin + walkMin)));
  if (fitting < 2)
    return easyRunning('Easy run', Math.max(1, Math.min(runMin, Math.floor(maxMin))));
  const runWalk = { runSec: 60 * runMin, walkSec: 60 * walkMin };
  const note = 'Run slowly enough to talk. The walks are part of the training.';
  return sets('Run and walk', { rounds: 1, note }, [
    seconds('run', fitting * (runWalk.runSec + runWalk.walkSec), { paceZone: 'easy', runWalk }),
  ]);
}

export interface EasyRun {
  runMin: number;
  runWalk?: RunWalk;
  /** It stands in for a faster session, so it keeps a little speed. */
  hasPickUps?: boolean;
}

const easyBlock = (
  { runMin, runWalk }: EasyRun,
  maxMin: number,
  title: string,
  note?: string,
): BlockSpec =>
  runWalk
    ? runWalkBlock(runWalk, maxMin)
    : easyRunning(title, Math.min(runMin, inFives(maxMin)), { note });

const LONG_RUN_KEPT = { leastMin: 25, share: 0.6 };

const hasWalks = ({ runWalk }: EasyRun): boolean => (runWalk?.bouts ?? 1) > 1;

const RUN_WALK_HEADING = {
  title: 'Run and walk',
  purpose: 'Bouts of running that grow each week, until you no longer need the walks.',
};

export function longRunSlot(long: EasyRun, titleSuffix: string): Slot {
  const note =
    long.runMin > 75
      ? 'Keep it conversational, and practise the drink or gel that you will race with.'
      : 'Start slower than feels right, and finish with something left.';
  return {
    thread: 'long',
    efforts: ['easy'],
    needs: RUN_NEEDS,
    wishMin: 240,
    isLongRun: true,
    isEndurance: true,
    tiresLegs: true,
    // It matters more than the extras of other days.
    keyMin: Math.max(LONG_RUN_KEPT.leastMin, LONG_RUN_KEPT.share * long.runMin),
    why: 'Half of the race is running, and easy distance is what builds it.',
    spec: ({ maxMin }) => ({
      ...EASY,
      family: 'long-run',
      title: 'Long run',
      purpose: 'Time on your feet, so that the last kilometres of the race feel like the first.',
      ...(hasWalks(long) && RUN_WALK_HEADING),
      titleSuffix,
      kind: 'endurance',
      long: true,
      blocks: [easyBlock(long, maxMin, 'Long run', note)],
    }),
  };
}

/** Nowhere to run is worse than any other missing kit. */
export const RUN_NEEDS = ['run', 'run', 'run', 'run'];

const PICK_UP_M = 200;
/** With their warm-up and cool-down, and the least easy running that is worth adding them to. */
const PICK_UPS_MIN = 16;
const PICK_UPS_FROM_MIN = PICK_UPS_MIN + 10;
const RACE_WEEK_RUN_MIN = 35;
const RECOVERY_MIN = { dayBefore: 20, other: 30 };

export const pickUps = (rounds: number): BlockSpec =>
  intervals(
    'Race-pace pick-ups',
    { rounds, restSec: 60, minRounds: 2, note: 'Race pace and no faster. Walk between.' },
    [run(PICK_UP_M, 'race')],
  );

function runWithPickUps(easy: EasyRun, { maxMin }: Occasion): WorkoutSpec {
  const easyMin = inFives(clamp(maxMin - PICK_UPS_MIN, 5, RACE_WEEK_RUN_MIN));
  return {
    ...EASY,
    family: 'race-week-run',
    title: 'Easy run with pick-ups',
    purpose: 'A little race pace keeps you sharp, without making the day hard.',
    kind: 'run_intervals',
    blocks: [easyBlock(easy, Math.min(easy.runMin, easyMin), 'Easy run'), pickUps(4)],
  };
}

function easyRun(easy: EasyRun, occasion: Occasion): WorkoutSpec {
  const { day, maxMin } = occasion;
  const keepsSpeed = easy.hasPickUps || (day.daysOut <= TAPER.days && maxMin >= PICK_UPS_FROM_MIN);
  if (keepsSpeed && day.ceiling !== 'easy') return runWithPickUps(easy, occasion);
  const isShakeOut = day.sparesLegs && day.ceiling === 'easy';
  const mostMin =
    day.ceiling === 'easy' ? RECOVERY_MIN[isShakeOut ? 'dayBefore' : 'other'] : Infinity;
  const title = isShakeOut ? 'Shake-out run' : day.ceiling === 'easy' ? 'Recovery run' : 'Easy run';
  return {
    ...EASY,
    family: 'easy-run',
    title,
    purpose: 'Slow enough to talk. It builds your engine and leaves you fresh.',
    ...(hasWalks(easy) && RUN_WALK_HEADING),
    kind: day.ceiling === 'easy' ? 'recovery' : 'endurance',
    blocks: [easyBlock(easy, Math.min(maxMin, mostMin), title)],
  };
}

export function easyRunSlot(thread: string, easy: EasyRun): Slot {
  return {
    thread,
    efforts: ['easy'],
    needs: RUN_NEEDS,
    wishMin: easy.runMin,
    isEndurance: true,
    why: 'Easy days between the hard ones are when you get fitter.',
    spec: (occasion) => easyRun(easy, occasion),
  };
}

const OFF_FEET = ['bike', 'row', 'ski', 'treadmill_incline_walk'];
const OFF_FEET_MIN = 30;

/** An easy day that adds no running: on a machine, or a walk. */
export function offFeetSlot(thread: string, limits: Parameters<typeof isRuledOut>[1]): Slot {
  return {
    thread,
    efforts: ['easy'],
    needs: [],
    wishMin: OFF_FEET_MIN,
    why: 'Your legs have had their running for the week, so today spares them.',
    spec: ({ day, maxMin }) => {
      const exercise =
        OFF_FEET.map(exerciseOf).find(
          (each) => canDo(each, day.kit) && !isRuledOut(each, limits),
        ) ?? exerciseOf('brisk_walk');
      const minutes = Math.max(3, Math.min(OFF_FEET_MIN, inFives(maxMin - 6)));
      return {
        ...EASY,
        family: 'easy-cardio',
        title: 'Easy cardio',
        purpose: 'Gentle work that helps you recover, with no pounding.',
        kind: 'recovery',
        blocks: [
          sets(exercise.name, { rounds: 1 }, [seconds(exercise.id, 60 * minutes, { rpe: 3 })]),
        ],
      };
    },
  };
}
