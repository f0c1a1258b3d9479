import { secPerUnit } from '../../src/athlete/speeds';
import { type Trainee } from '../../src/athlete/trainee';
import { exerciseOf, findExercise } from '../../src/catalog/exercises';
import type { Exercise } from '../../src/model/exercise';
import type { Block, Item, WorkoutBody } from '../../src/model/workout';
import { validateWorkout } from '../../src/workout/validate';
import { generateWorkout } from '../../src/generator/generate';
import { type GeneratorRequest } from '../../src/generator/request';

// The checks here use neither the estimator nor the generator's tables, so that they can disagree with both.

const FOCUS_FORMATS = {
  endurance: ['interval'],
  stamina: ['amrap', 'emom'],
  strength: ['straight'],
};
const MAX_BURPEES = { beginner: 50, intermediate: 80, advanced: 110 };
const MAX_HARD_MIN = { beginner: 15, intermediate: 22, advanced: 28 };
const MAX_JUMP_MIN = { beginner: 4, intermediate: 10, advanced: 15 };
const CHANGE_SEC = { sameKit: 5, otherKit: 15, block: 30 };

const sum = (numbers: readonly number[]): number => numbers.reduce((total, one) => total + one, 0);
export const mainOf = ({ blocks }: WorkoutBody): Block[] =>
  blocks.filter(({ role }) => role === 'main');
export const itemsOf = (blocks: readonly Block[]): Item[] => blocks.flatMap(({ items }) => items);

function workSec(item: Item, block: Block, trainee: Trainee): number {
  const amount = item.reps ?? item.distanceM ?? 0;
  return (
    block.workSec ??
    item.durationSec ??
    amount * secPerUnit(exerciseOf(item.exerciseId), trainee, item)
  );
}

function changeSec(from: Item | undefined, to: Item): number {
  if (!from || to.durationSec || from.exerciseId === to.exerciseId) return 0;
  const sameKit = exerciseOf(from.exerciseId).equipment === exerciseOf(to.exerciseId).equipment;
  return sameKit ? CHANGE_SEC.sameKit : CHANGE_SEC.otherKit;
}

/** Without a rest, the first item follows straight on from the last. */
function roundSec(block: Block, trainee: Trainee): number {
  const before = (index: number): Item | undefined =>
    index === 0 && block.restSec ? undefined : block.items.at(index - 1);
  return sum(
    block.items.map(
      (item, index) => workSec(item, block, trainee) + changeSec(before(index), item),
    ),
  );
}

function summedSec(block: Block, trainee: Trainee): number {
  const { format, items, rounds = 1, restSec = 0, timeCapSec = 0 } = block;
  if (format === 'amrap') return timeCapSec;
  if (format === 'emom') return rounds * items.length * 60;
  if (format === 'interval')
    return rounds * sum(items.map((item) => workSec(item, block, trainee) + restSec)) - restSec;
  const beforeFirstSec = restSec || (items[0] ? changeSec(items.at(-1), items[0]) : 0);
  return rounds * (roundSec(block, trainee) + restSec) - beforeFirstSec;
}

const secOf = (blocks: readonly Block[], trainee: Trainee): number =>
  sum(blocks.map((block) => summedSec(block, trainee)));

function isOnKit({ exerciseId, loadKg }: Item, { kit }: GeneratorRequest): boolean {
  const exercise = findExercise(exerciseId);
  if (!exercise?.equipment) return exercise !== undefined;
  const ownedKg = kit.weightsKg[exercise.equipment] ?? [];
  const isOwned =
    ownedKg.length === 0 ||
    ownedKg.filter((kg) => kg === loadKg).length >= (exercise.grip === 'pair' ? 2 : 1);
  return (
    kit.equipment.includes(exercise.equipment) &&
    isOwned &&
    Boolean(loadKg) === Boolean(exercise.baseKg)
  );
}

function isWithinLimits({ exerciseId }: Item, request: GeneratorRequest): boolean {
  const { quiet, stresses } = exerciseOf(exerciseId);
  return (
    (quiet || !request.quiet) &&
    !stresses.some((joint) => request.sparedJoints?.includes(joint)) &&
    !request.excludedExerciseIds?.includes(exerciseId)
  );
}

const roundsOf = (block: Block, trainee: Trainee): number =>
  block.format === 'amrap'
    ? (block.timeCapSec ?? 0) / roundSec(block, trainee)
    : (block.rounds ?? 1);

/** The seconds spent on the exercises that `counts`, over all rounds. */
export function secOn(
  blocks: readonly Block[],
  counts: (exercise: Exercise) => boolean | undefined,
  trainee: Trainee,
): number {
  return sum(
    blocks.map(
      (block) =>
        roundsOf(block, trainee) *
        sum(
          block.items
            .filter(({ exerciseId }) => counts(exerciseOf(exerciseId)))
            .map((item) => workSec(item, block, trainee)),
        ),
    ),
  );
}

function burpeesIn(block: Block, trainee: Trainee): number {
  const rounds = roundsOf(block, trainee);
  const burpees = block.items.filter(
    ({ exerciseId }) => exerciseOf(exerciseId).movement === 'burpee',
  );
  return (
    rounds *
    sum(burpees.map((item) => item.reps ?? item.distanceM ?? workSec(item, block, trainee) / 5))
  );
}

function repeatsPattern(main: readonly Block[]): boolean {
  const twice = main.flatMap(({ items, rounds }) =>
    rounds !== 1 && items.length > 1 ? [...items, ...items] : items,
  );
  const patterns = twice.map(({ exerciseId }) => exerciseOf(exerciseId).pattern);
  return patterns.some(
    (pattern, index) =>
      pattern !== 'cardio' && pattern !== 'mobility' && pattern === patterns[index + 1],
  );
}

/** The promises that a workout breaks, by name. */
export function faultsOf(workout: WorkoutBody, request: GeneratorRequest): string[] {
  const { trainee, durationMin, focus } = request;
  const { blocks } = workout;
  const main = mainOf(workout);
  const totalMin = (secOf(blocks, trainee) + (blocks.length - 1) * CHANGE_SEC.block) / 60;
  const shareOf = (counts: (block: Block) => boolean): number =>
    secOf(main.filter(counts), trainee) / secOf(main, trainee);
  const effortOf = ({ items }: Block): number => Math.max(...items.map(({ rpe = 0 }) => rpe));
  const kept = {
    valid:
      validateWorkout(workout).length === 0 && blocks.every(({ order }, index) => order === index),
    whole: main.length > 0 && blocks[0]?.role === 'warmup' && blocks.at(-1)?.role === 'cooldown',
    kit: itemsOf(blocks).every((item) => isOnKit(item, request)),
    limits: itemsOf(blocks).every((item) => isWithinLimits(item, request)),
    time: [totalMin, workout.estDurationMin].every(
      (min) => Math.abs(min - durationMin) <= durationMin / 10,
    ),
    focus: shareOf(({ format }) => FOCUS_FORMATS[focus].includes(format)) >= 0.6,
    emom: main.every(
      (block) =>
        block.format !== 'emom' || block.items.every((item) => workSec(item, block, trainee) <= 50),
    ),
    burpees: sum(main.map((block) => burpeesIn(block, trainee))) <= MAX_BURPEES[trainee.level],
    impact: secOn(main, ({ jumps }) => jumps, trainee) <= MAX_JUMP_MIN[trainee.level] * 60,
    hardMinutes:
      secOf(
        main.filter((block) => effortOf(block) >= 8),
        trainee,
      ) <=
      MAX_HARD_MIN[trainee.level] * 60,
    patterns: !repeatsPattern(main),
    longAndEasy:
      durationMin < 90 || (blocks.length === 6 && shareOf((block) => effortOf(block) <= 5) > 0.5),
  };
  return Object.entries(kept).flatMap(([promise, isKept]) => (isKept ? [] : promise));
}

/** Two main sets are the same when they have the same formats and exercises, in any order and at any dose. */
function mainSetKey(workout: WorkoutBody): string {
  const main = mainOf(workout);
  return [
    ...new Set([
      ...main.map(({ format }) => format),
      ...itemsOf(main).map(({ exerciseId }) => exerciseId),
    ]),
  ]
    .sort()
    .join();
}

/** How many different main sets 100 regenerations give. */
export function mainSetCount(request: GeneratorRequest): number {
  return new Set(
    Array.from({ length: 100 }, (_, seed) => mainSetKey(generateWorkout({ ...request, seed }))),
  ).size;
}
