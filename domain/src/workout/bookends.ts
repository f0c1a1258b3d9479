import { runningOf } from '../athlete/running';
import { exerciseOf, EXERCISES } from '../catalog/exercises';
import { isPacedRun } from '../log/splits';
import { type Exercise } from '../model/exercise';
import { type BlockRole, type Pattern } from '../model/vocabulary';
import { type Block, type Item } from '../model/workout';
import { type BookendMin } from './bookendTime';
import { roundSec } from './doses';
import { itemsOf } from './items';
import { remembered } from './remember';
import { isWithinReach, type Setting } from './setting';
import { isEasy, withPace } from './targets';

/** What the main work asks of the body: running, or a movement pattern. */
type Demand = Pattern | 'run';

// prettier-ignore
const DRILLS: Record<Demand, readonly string[]> = {
  run:      ['leg_swing', 'a_skip', 'ankle_rock', 'hip_opener'],
  cardio:   ['inchworm', 'good_morning', 'air_squat'],
  squat:    ['squat_pry', 'air_squat', 'ankle_rock'],
  hinge:    ['good_morning', 'glute_bridge', 'cat_cow'],
  lunge:    ['lunge_rotation', 'reverse_lunge', 'hip_opener'],
  push:     ['arm_circle', 'inchworm', 'wall_slide'],
  pull:     ['open_book', 'wall_slide', 'bird_dog'],
  carry:    ['dead_bug', 'arm_circle'],
  core:     ['cat_cow', 'bird_dog'],
  mobility: ['leg_swing', 'cat_cow', 'hip_opener', 'arm_circle', 'open_book', 'ankle_rock'],
};

// prettier-ignore
const STRETCHES: Record<Demand, readonly string[]> = {
  run:      ['calf_stretch', 'hip_flexor_stretch', 'hamstring_stretch'],
  cardio:   ['hamstring_stretch', 'lat_stretch'],
  squat:    ['quad_stretch', 'glute_stretch'],
  hinge:    ['hamstring_stretch', 'glute_stretch'],
  lunge:    ['hip_flexor_stretch', 'calf_stretch'],
  push:     ['chest_stretch', 'childs_pose'],
  pull:     ['lat_stretch', 'childs_pose'],
  carry:    ['supine_twist'],
  core:     ['supine_twist', 'childs_pose'],
  mobility: ['childs_pose', 'supine_twist', 'slow_breathing'],
};

const MACHINES = ['row', 'bike', 'ski'];
const WALKS = ['brisk_walk', 'treadmill_incline_walk'];
const FLOOR_PULSE_RAISERS = ['jog_on_spot', 'step_jack', 'march_on_spot'];

/** Each drill takes half a minute. With a run or a machine to warm up on, these minutes of them are enough. */
const MOST_DRILL_MIN = 3;
const MOST_DRILLS = 10;
const FLOOR_TWICE_FROM_MIN = 6;
/** A shorter warm-up has no room to rehearse fast running. */
const STRIDES_FROM_MIN = 4;
const STRIDES_NOTE = 'Twice: build to today’s pace over 15 s, then ease off.';
/** Someone whose longest run is shorter walks to warm up, and saves their running for the work. */
const JOGS_FROM_LONGEST_MIN = 15;
const MOST_STRETCHES = 4;
const RPE = { pulse: 4, drill: 3, strides: 7, cooling: 2 };

type Routine = Pick<Block, 'rounds' | 'items'>;

function demandOf({ category, pattern, id }: Exercise): Demand {
  if (category === 'run') return 'run';
  // It is filed as a push, but the legs do the work.
  return id === 'sled_push' ? 'lunge' : pattern;
}

const firstUsable = (ids: readonly string[], setting: Setting): string | undefined =>
  ids.find((id) => isWithinReach(exerciseOf(id), setting));

/** Each demand's first choice, then each one's second, so that a short list still covers the main work. */
function pick(
  table: Record<Demand, readonly string[]>,
  work: readonly Item[],
  count: number,
  setting: Setting,
): string[] {
  const demands = new Set(work.map((item) => demandOf(exerciseOf(item.exerciseId))));
  const picked = new Set<string>();
  const add = (id: string | undefined): void => {
    if (id && picked.size < count && isWithinReach(exerciseOf(id), setting)) picked.add(id);
  };
  for (let choice = 0; choice < 4; choice++)
    for (const demand of demands) add(table[demand][choice]);
  table.mobility.forEach(add);
  return [...picked];
}

/** These exercises, sharing the minutes between them. */
function timed(
  ids: readonly (string | undefined)[],
  minutes: number,
  rpe: number,
  { trainee }: Setting,
): Item[] {
  const durationSec = roundSec((minutes * 60) / ids.length, Math.floor);
  return ids.flatMap((exerciseId) =>
    exerciseId && minutes > 0 ? withPace({ exerciseId, durationSec, rpe }, trainee) : [],
  );
}

/** Pulse and drills in turn. A long one is done twice, which beats a long list. */
function floorWarmUp(work: readonly Item[], minutes: number, setting: Setting): Routine {
  const rounds = minutes >= FLOOR_TWICE_FROM_MIN ? 2 : 1;
  const drillMin = minutes / rounds - 1;
  const items = [
    ...timed([firstUsable(FLOOR_PULSE_RAISERS, setting)], 1, RPE.pulse, setting),
    ...timed(
      pick(DRILLS, work, Math.min(MOST_DRILLS, 2 * drillMin), setting),
      drillMin,
      RPE.drill,
      setting,
    ),
  ];
  return { rounds, items };
}

/** Raises the pulse, moves the joints that the work will use, and rehearses any fast running. Lifts have their own ramp sets. */
function warmUp(work: readonly Item[], minutes: number, setting: Setting): Routine {
  const isRunWalk = work.some(({ exerciseId }) => WALKS.includes(exerciseId));
  const jogs = !isRunWalk && runningOf(setting.trainee).longestRunMin >= JOGS_FROM_LONGEST_MIN;
  const run = work.find(({ exerciseId }) => isPacedRun(exerciseOf(exerciseId)));
  const onFoot = run ? (jogs ? [run.exerciseId] : WALKS) : [];
  const inWork = work.map(({ exerciseId }) => exerciseId).filter((id) => MACHINES.includes(id));
  const engine = firstUsable([...onFoot, ...inWork, ...MACHINES], setting);
  if (!engine) return floorWarmUp(work, minutes, setting);
  const isFast = jogs && work.some((item) => item.exerciseId === run?.exerciseId && !isEasy(item));
  const stridesMin = isFast && minutes >= STRIDES_FROM_MIN ? 1 : 0;
  const drillMin = Math.min(MOST_DRILL_MIN, Math.floor((minutes - stridesMin) / 2));
  const strides = firstUsable(['strides', run?.exerciseId ?? ''], setting);
  const items = [
    ...timed([engine], minutes - stridesMin - drillMin, RPE.pulse, setting),
    ...timed(pick(DRILLS, work, 2 * drillMin, setting), drillMin, RPE.drill, setting),
    ...timed([strides], stridesMin, RPE.strides, setting).map((item) => ({
      ...item,
      note: STRIDES_NOTE,
    })),
  ];
  return { rounds: 1, items };
}

/** Brings the pulse down, then stretches what was worked. */
function coolDown(work: readonly Item[], minutes: number, setting: Setting): Item[] {
  const stretches = pick(
    STRETCHES,
    work,
    Math.min(MOST_STRETCHES, Math.max(1, minutes - 1)),
    setting,
  );
  const walk = firstUsable(['walk'], setting);
  const stretchMin = walk ? stretches.length : minutes;
  return [
    ...timed([walk], minutes - stretchMin, RPE.cooling, setting),
    ...timed(stretches, stretchMin, RPE.cooling, setting),
  ];
}

/** A warm-up or cool-down for this main work, all by the clock. Empty for an athlete who has ruled out every easy move. */
export function bookend(
  role: Exclude<BlockRole, 'main'>,
  main: readonly Block[],
  minutes: number,
  setting: Setting,
): Block {
  const work = itemsOf(main);
  // Only what the work demands shapes them, and which run or machine it uses at what effort.
  const traits = work.map((item) => {
    const exercise = exerciseOf(item.exerciseId);
    const isEngine = isPacedRun(exercise) || MACHINES.includes(exercise.id);
    return role === 'warmup' && isEngine ? exercise.id + isEasy(item) : demandOf(exercise);
  });
  const key = role + minutes + [...new Set(traits)].join();
  return remembered(setting, key, () => bookendFor(role, work, minutes, setting));
}

function bookendFor(
  role: BlockRole,
  work: readonly Item[],
  minutes: number,
  setting: Setting,
): Block {
  const { rounds, items } =
    role === 'warmup'
      ? warmUp(work, minutes, setting)
      : { rounds: 1, items: coolDown(work, minutes, setting) };
  if (items.length === 0) {
    const easyIds = EXERCISES.filter(({ uses, baseKg }) => !baseKg && uses.includes('easy')).map(
      ({ id }) => id,
    );
    items.push(
      ...timed([firstUsable(easyIds, setting)], minutes / (rounds ?? 1), RPE.drill, setting),
    );
  }
  return { order: 0, role, format: 'straight', rounds, items };
}

export const inOrder = (blocks: readonly Block[]): Block[] =>
  blocks.filter(({ items }) => items.length > 0).map((block, order) => ({ ...block, order }));

/** The whole workout's blocks, numbered. */
export function withBookends(
  main: readonly Block[],
  ends: BookendMin | undefined,
  setting: Setting,
): Block[] {
  if (!ends) return inOrder(main);
  return inOrder([
    bookend('warmup', main, ends.warmUp, setting),
    ...main,
    bookend('cooldown', main, ends.coolDown, setting),
  ]);
}
