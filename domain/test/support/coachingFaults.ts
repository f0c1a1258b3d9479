import { exerciseOf } from '../../src/catalog/exercises';
import { type GeneratorRequest } from '../../src/generator/request';
import type { Exercise } from '../../src/model/exercise';
import type { Block, WorkoutBody } from '../../src/model/workout';
import { itemsOf, mainOf, secOn } from './generatorFaults';

// What a coach would strike out of a fresh workout for an athlete without limits or wishes.

// prettier-ignore
const PLAIN_VERSIONS = [
  'push_up', 'knee_push_up', 'hand_release_push_up', 't_push_up', 'air_squat', 'lateral_lunge', 'glute_bridge',
];
// prettier-ignore
const TOO_EASY_FOR_ADVANCED = [
  'bird_dog', 'heel_tap', 'calf_raise', 'prone_y_raise', 'prone_angel', 'tempo_squat', 'sumo_squat', 'split_squat',
];
// prettier-ignore
const LYING_STILL = [
  'glute_bridge', 'single_leg_bridge', 'kb_bridge', 'dead_bug', 'heel_tap', 'back_extension', 'elbow_bridge', 'prone_pull', 'wall_sit',
];
const ENGINE_KIT = ['running_space', 'treadmill', 'rower', 'ski_erg', 'bike'];

const exercisesOf = (blocks: readonly Block[]): Exercise[] =>
  itemsOf(blocks).map(({ exerciseId }) => exerciseOf(exerciseId));
const holdsNone = (blocks: readonly Block[], ids: readonly string[]): boolean =>
  !exercisesOf(blocks).some(({ id }) => ids.includes(id));
const isWorked = ({ items }: Block): boolean => items.some(({ rpe = 0 }) => rpe > 5);
const isHeavyKit = ({ equipment }: Exercise): boolean =>
  equipment === 'barbell' || equipment === 'sled';

const isBentOverWithLoad = ({ id }: Exercise): boolean =>
  /^(kb|db|sandbag|barbell)_.*(deadlift|swing)|two_hand_row|sandbag_row|barbell_row/.test(id);

function twiceRunning(main: readonly Block[], counts: (exercise: Exercise) => unknown): boolean {
  const exercises = exercisesOf(main);
  return exercises.some((exercise, index) => {
    const next = exercises[index + 1];
    return next && counts(exercise) && counts(next);
  });
}

function repeatsExercise(main: readonly Block[]): boolean {
  const ids = main.flatMap((block) => [
    ...new Set(
      exercisesOf([block]).filter(({ pattern, station }) => pattern !== 'cardio' && !station),
    ),
  ]);
  return new Set(ids).size < ids.length;
}

function rehearsesHeavyKit({ blocks }: WorkoutBody): boolean {
  const heavy = exercisesOf(blocks.slice(1)).find(isHeavyKit);
  return !heavy || exercisesOf(blocks.slice(0, 1)).includes(heavy);
}

/** The rules of good practice that a workout breaks, by name. */
export function coachingFaultsOf(workout: WorkoutBody, request: GeneratorRequest): string[] {
  const { trainee, focus, durationMin, kit } = request;
  const main = mainOf(workout);
  const sets = main.filter(({ format }) => format === 'straight');
  const raced = main.filter((block) => block.format !== 'straight' && isWorked(block));
  const isFixedTime = ({ measure }: Exercise): boolean => measure === 'durationSec';
  const kept = {
    hardVersions: holdsNone(sets, PLAIN_VERSIONS),
    advancedStrength: trainee.level !== 'advanced' || holdsNone(sets, TOO_EASY_FOR_ADVANCED),
    threeLifts:
      focus !== 'strength' ||
      durationMin < 25 ||
      exercisesOf(sets).filter(({ uses }) => uses.includes('lift')).length >= 3,
    beginnerSets:
      trainee.level !== 'beginner' ||
      durationMin >= 50 ||
      sets.every(({ rounds = 1 }) => rounds <= 4),
    heartRate: holdsNone(raced, LYING_STILL),
    scorable: raced.every((block) => {
      const share = secOn([block], isFixedTime, trainee) / secOn([block], () => true, trainee);
      return share <= ({ for_time: 0, amrap: 0.5 }[block.format as string] ?? 1);
    }),
    opensOnEngine:
      focus !== 'endurance' ||
      !kit.equipment.some((id) => ENGINE_KIT.includes(id)) ||
      secOn(main.slice(0, 1), ({ uses }) => uses.includes('engine'), trainee) >=
        secOn(main.slice(0, 1), () => true, trainee) / 3,
    jumpsApart: !twiceRunning(main, ({ jumps }) => jumps),
    backRested: !twiceRunning(main, isBentOverWithLoad),
    noRepeats: !repeatsExercise(main.filter(isWorked)),
    rehearsed: rehearsesHeavyKit(workout),
  };
  return Object.entries(kept).flatMap(([rule, isKept]) => (isKept ? [] : rule));
}
