import { canDo, chooseLoad, type LoadChoice } from '../athlete/loads';
import { isRuledOut } from '../athlete/ruledOut';
import { isPacedRun } from '../athlete/speeds';
import { EXERCISES } from '../catalog/exercises';
import type { Exercise } from '../model/exercise';
import { LEVELS } from '../model/vocabulary';
import { type Ease, type GeneratorRequest, LEVEL_SCALE } from './request';

/** What an exercise tires, which is coarser than its pattern: squats, lunges and the sled push are all legs. */
export type Group =
  | 'engine'
  | 'walk'
  | 'burst'
  | 'legs'
  | 'hinge'
  | 'push'
  | 'pull'
  | 'core'
  | 'carry'
  | 'small'
  | 'mobility';

/** An exercise that this athlete can do today, with its loads. */
export interface Candidate {
  exercise: Exercise;
  group: Group;
  load?: LoadChoice;
  /** The load for strength sets. */
  heavyLoad?: LoadChoice;
  /** The load for easy conditioning. */
  lightLoad?: LoadChoice;
  /** Under 1 when the weight at hand is lighter than the exercise calls for, or is only a band. */
  loadFit: number;
}

/** A circuit's load is one that stays safe when tired, so the same lift goes heavier in rested sets. */
const HEAVY_SHARE = 1.2;
const HEAVY_REPS_SHARE = 0.8;
const EASED_LOAD_SHARE = 0.8;
const LIGHT_SHARE = 0.7;
const BAND_LOAD_FIT = 0.5;

/** These leave the legs sore for a day or two. */
const POUNDING_MOVEMENTS = ['sled', 'burpee', 'hamstring', 'wall_sit', 'wall_drive'];

export function groupOf({ id, pattern, movement, uses }: Exercise): Group {
  if (uses.includes('engine')) return 'engine';
  if (movement === 'walk') return 'walk';
  if (movement === 'calf' || movement === 'hip') return 'small';
  if (pattern === 'squat' || pattern === 'lunge' || id === 'sled_push') return 'legs';
  return pattern === 'cardio' ? 'burst' : pattern;
}

/** Running, walking or a machine: its dose is set by the block, not by the exercise. */
export const isPiece = ({ group }: Candidate): boolean => group === 'engine' || group === 'walk';

function isHardOnLegs(exercise: Exercise, ease: Ease): boolean {
  const group = groupOf(exercise);
  return (
    exercise.jumps === true ||
    POUNDING_MOVEMENTS.includes(exercise.movement) ||
    (group === 'legs' &&
      (ease === 'tired_legs' ||
        !exercise.uses.includes('easy') ||
        exercise.baseKg !== undefined)) ||
    (group === 'hinge' && exercise.equipment === 'barbell')
  );
}

/** The limits that hold in every block, the warm-up and cool-down too. */
export function isAllowed(exercise: Exercise, request: GeneratorRequest): boolean {
  const { kit, trainee, quiet, ease } = request;
  return (
    canDo(exercise, kit) &&
    LEVELS.indexOf(exercise.minLevel) <= LEVELS.indexOf(trainee.level) &&
    (exercise.quiet || !quiet) &&
    !isRuledOut(exercise, request) &&
    !(ease && isHardOnLegs(exercise, ease))
  );
}

function heavyLoadOf(
  exercise: Exercise,
  targetKg: number,
  load: LoadChoice,
  request: GeneratorRequest,
): LoadChoice {
  const { uses } = exercise;
  if (request.ease || !uses.includes('lift') || !uses.includes('circuit')) return load;
  const heavier = chooseLoad(exercise, targetKg * HEAVY_SHARE, request);
  return heavier && heavier.loadKg > load.loadKg
    ? { loadKg: heavier.loadKg, repsFactor: Math.min(heavier.repsFactor, HEAVY_REPS_SHARE) }
    : load;
}

/** Undefined when every weight at hand is too heavy for it. */
function candidateOf(exercise: Exercise, request: GeneratorRequest): Candidate | undefined {
  const group = groupOf(exercise);
  if (!exercise.baseKg)
    return { exercise, group, loadFit: exercise.equipment === 'band' ? BAND_LOAD_FIT : 1 };
  const { sex, level } = request.trainee;
  const targetKg =
    exercise.baseKg[sex] * LEVEL_SCALE[level] * (request.ease ? EASED_LOAD_SHARE : 1);
  const load = chooseLoad(exercise, targetKg, request);
  if (!load) return undefined;
  const heavyLoad = heavyLoadOf(exercise, targetKg, load, request);
  const lighter =
    exercise.uses.includes('easy') && chooseLoad(exercise, targetKg * LIGHT_SHARE, request);
  const lightLoad = lighter && lighter.loadKg < load.loadKg ? { ...lighter, repsFactor: 1 } : load;
  return {
    exercise,
    group,
    load,
    heavyLoad,
    lightLoad,
    loadFit: Math.min(1, load.loadKg / targetKg),
  };
}

const WEIGHTED_ROWS = ['kb_row', 'db_row', 'band_row'];

/** A stand-in is pointless beside any of the real things. */
const SUPERSEDED_BY = new Map(
  Object.entries({
    band_ski_pull: ['ski'],
    fast_hinge: ['ski', 'row', 'kb_swing', 'band_ski_pull'],
    squat_reach: ['wall_ball', 'kb_thruster', 'db_thruster', 'band_thruster'],
    shadow_skipping: ['skipping'],
    band_backward_walk: ['sled_pull'],
    wall_drive: ['sled_push'],
    ball_thruster: ['wall_ball'],
    band_thruster: ['wall_ball'],
    burpee_long_step: ['burpee_broad_jump'],
    knee_push_up: ['push_up'],
    negative_push_up: ['push_up'],
    negative_pull_up: ['pull_up'],
    prone_pull: WEIGHTED_ROWS,
    elbow_bridge: WEIGHTED_ROWS,
  }),
);

const isForMainWork = ({ uses }: Exercise): boolean =>
  uses.some((use) => use !== 'warmup' && use !== 'cooldown');

let mainExercises: readonly Exercise[] | undefined;

/** Every exercise that the main blocks may use. */
export function poolFor(request: GeneratorRequest): Candidate[] {
  mainExercises ??= EXERCISES.filter(isForMainWork);
  const doable: Candidate[] = [];
  for (const exercise of mainExercises) {
    const candidate = isAllowed(exercise, request) && candidateOf(exercise, request);
    if (candidate) doable.push(candidate);
  }
  const ids = new Set(doable.map(({ exercise }) => exercise.id));
  // One way of running is enough: nobody moves between the road and the treadmill mid-workout.
  const runsOn = doable.find(({ exercise }) => isPacedRun(exercise))?.exercise.equipment;
  const walks =
    request.trainee.level === 'beginner' || !doable.some(({ group }) => group === 'engine');
  return doable.filter(
    ({ exercise: { id, category, equipment }, group }) =>
      (category !== 'run' || !runsOn || equipment === runsOn) &&
      (walks || group !== 'walk') &&
      !SUPERSEDED_BY.get(id)?.some((other) => ids.has(other)),
  );
}

const groupsByPool = new WeakMap<readonly Candidate[], Partial<Record<Group, Candidate[]>>>();

export function inGroup(pool: readonly Candidate[], group: Group): readonly Candidate[] {
  let groups = groupsByPool.get(pool);
  if (!groups) {
    groups = {};
    for (const candidate of pool) (groups[candidate.group] ??= []).push(candidate);
    groupsByPool.set(pool, groups);
  }
  return groups[group] ?? [];
}
