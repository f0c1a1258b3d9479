import { isErg, isPacedRun } from '../athlete/speeds';
import { exerciseOf } from '../catalog/exercises';
import { type Exercise } from '../model/exercise';
import { type EquipmentId, type SessionKind } from '../model/vocabulary';
import { type Block } from '../model/workout';
import { type BlockSpec, type ItemSpec, type WorkoutSpec } from '../model/workoutSpec';
import { itemsOf } from './items';

/** Words in a session's text that promise an exercise, and the exercises that keep the promise. */
type Mention = readonly [words: RegExp, keptBy: (exercise: Exercise) => boolean];

const RUNNING: Mention = [/\b(runs?|running|jog|km|kilometres?|fartlek)\b/i, isPacedRun];

const MENTIONS: readonly Mention[] = [
  RUNNING,
  [/\bstrides\b/i, ({ id }) => id === 'strides'],
  [/\bsleds?\b/i, ({ equipment }) => equipment === 'sled'],
  [/\bski\b/i, ({ category }) => category === 'ski'],
  [/\brow\b/i, ({ category }) => category === 'row'],
  [/\bmachine\b/i, (exercise) => isErg(exercise) || exercise.equipment === 'bike'],
  [/\bwall.balls?\b/i, ({ station }) => station === 'wall_ball'],
  [/\bburpees?\b/i, ({ movement }) => movement === 'burpee'],
  [/\bkettlebell\b/i, ({ equipment }) => equipment === 'kettlebell'],
  [/\bdeadlift\b/i, ({ movement }) => movement === 'deadlift'],
  [/\bsquat\b/i, ({ pattern }) => pattern === 'squat'],
];

// Strength, sled work and simulations are missing, since their aims hold whatever the exercises.
const PURPOSES: Partial<Record<SessionKind, string>> = {
  endurance: 'Builds the aerobic base that the whole race rests on, at a talking effort.',
  recovery: 'Keeps you loose without adding fatigue. Easier is better today.',
  run_intervals: 'Trains your heart and lungs to hold a hard effort and recover from it.',
  station_run: 'Teaches you to keep moving straight after hard station work.',
  functional: 'Builds the stamina to keep working through the stations.',
  benchmark: 'A hard, even effort. Note what you did, and compare it next time.',
};

const CARDIO_NOUNS: Partial<Record<string, string>> = {
  run: 'run',
  bike: 'ride',
  rowing: 'row',
  ski: 'ski',
  walk: 'walk',
};

const LIFTED_WITH: Partial<Record<EquipmentId, string>> = {
  kettlebell: 'Kettlebell',
  dumbbell: 'Dumbbell',
  barbell: 'Barbell',
  sandbag: 'Sandbag',
};

function cardioNoun(done: readonly Exercise[]): string {
  const [movement = '', ...others] = new Set(done.map((exercise) => exercise.movement));
  return (others.length === 0 && CARDIO_NOUNS[movement]) || 'cardio';
}

function strengthTitle(done: readonly Exercise[]): string {
  const [implement, ...others] = new Set(
    done.flatMap(({ equipment, baseKg }) => (baseKg && equipment) ?? []),
  );
  if (!implement) return 'Bodyweight strength';
  return `${(others.length === 0 && LIFTED_WITH[implement]) || 'All-round'} strength`;
}

function plainTitle({ kind, long, title }: WorkoutSpec, done: readonly Exercise[]): string {
  switch (kind) {
    case 'endurance':
      return `${long ? 'Long' : 'Easy'} ${cardioNoun(done)}`;
    case 'recovery':
      return `Recovery ${cardioNoun(done)}`;
    case 'run_intervals':
      return 'Cardio intervals';
    case 'station_run':
      return 'Stations and cardio';
    case 'sled':
      return done.some(({ equipment }) => equipment === 'sled')
        ? 'Sled conditioning'
        : 'Push and pull, no sled';
    case 'strength':
      return strengthTitle(done);
    case 'functional':
      return 'Station conditioning';
    case 'benchmark':
      return 'Test with stand-ins';
    case 'simulation':
    case 'race':
      return title;
  }
}

const exercisesOf = (blocks: readonly (Block | BlockSpec)[]): Exercise[] =>
  itemsOf<ItemSpec>(blocks).map(({ exerciseId }) => exerciseOf(exerciseId));

const isAsWritten = (spec: WorkoutSpec, main: readonly Block[]): boolean =>
  main.length === spec.blocks.length &&
  main.every(({ items }) => items.every(({ replaces }) => !replaces));

/** A block of several exercises keeps its title, since each row says what it replaces. */
function truthfulBlock(block: Block, misleads: (text?: string) => boolean): Block {
  const [only, ...others] = block.items;
  const named =
    only && others.length === 0 && misleads(block.title)
      ? { ...block, title: exerciseOf(only.exerciseId).name }
      : block;
  // A note may name a station as part of the race, but advice on running needs running.
  const [runningWords] = RUNNING;
  if (!misleads(block.note?.match(runningWords)?.[0])) return named;
  const { note: _note, ...unnoted } = named;
  return unnoted;
}

interface Wording {
  title: string;
  purpose: string;
  main: readonly Block[];
}

/** A session's words, changed where they would promise an exercise that the fitted work no longer has. */
export function truthfulWording(spec: WorkoutSpec, main: readonly Block[]): Wording {
  const { title, purpose, kind } = spec;
  if (isAsWritten(spec, main)) return { title, purpose, main };
  const [written, done] = [exercisesOf(spec.blocks), exercisesOf(main)];
  const gone = MENTIONS.filter(([, keptBy]) => written.some(keptBy) && !done.some(keptBy));
  if (gone.length === 0) return { title, purpose, main };
  const misleads = (text = ''): boolean => gone.some(([words]) => words.test(text));
  const lostItsRunning =
    kind !== 'station_run' &&
    gone.includes(RUNNING) &&
    exercisesOf(spec.blocks.filter(({ optional }) => !optional)).some(isPacedRun);
  const repurposed = lostItsRunning || misleads(title) || misleads(purpose);
  return {
    title: misleads(title) ? plainTitle(spec, done) : title,
    purpose: (repurposed && PURPOSES[kind]) || purpose,
    main: main.map((block) => truthfulBlock(block, misleads)),
  };
}
