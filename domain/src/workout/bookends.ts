import { canDo } from '../athlete/loads';
import { isPacedRun } from '../athlete/speeds';
import { type Trainee } from '../athlete/trainee';
import { exerciseOf, EXERCISES } from '../catalog/exercises';
import { type Exercise, type Use } from '../model/exercise';
import { type Kit } from '../model/profile';
import { type Pattern } from '../model/vocabulary';
import { type Block, type Item } from '../model/workout';
import { itemsOf } from './items';
import { primersFor } from './primers';
import { withPace } from './targets';

export interface BookendSetting {
  trainee: Trainee;
  kit: Kit;
  /** Rules out exercises, as for a quiet room or a spared joint. */
  allows?: (exercise: Exercise) => boolean;
}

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

const FLOOR_PULSE_RAISERS = {
  beginner: ['step_jack', 'march_on_spot'],
  trained: ['jog_on_spot', 'step_jack', 'march_on_spot'],
};
const DRILL_SEC = 30;
/** Where drills are most of a long warm-up, they are longer rather than many. */
const LONG_DRILL = { fromSec: 4 * 60, sec: 45 };
const STRETCH_SEC = 60;
const MAX_DRILLS = 10;
/** With a run or a machine to warm up on, the drills need no longer than this. */
const MAX_DRILLS_SEC = 180;
const MAX_STRETCHES = 4;

/** Marching on the spot is a warm-up for this long, and a chore after it. */
const MAX_FLOOR_PULSE_SEC = 120;
/** Shorter than this, the time is better spent on drills than on setting off. */
const MIN_ENGINE_PULSE_SEC = 90;
const RPE = { pulse: 4, drill: 3, cooling: 2 };

function demandOf({ category, pattern, id }: Exercise): Demand {
  if (category === 'run') return 'run';
  // It is filed as a push, but the legs do the work.
  return id === 'sled_push' ? 'lunge' : pattern;
}

function isUsable(id: string, { kit, allows }: BookendSetting): boolean {
  const exercise = exerciseOf(id);
  return canDo(exercise, kit) && (allows?.(exercise) ?? true);
}

/** Each demand's first choice, then each one's second, so that a short list still covers the main work. */
function pick(
  table: Record<Demand, readonly string[]>,
  main: readonly Block[],
  count: number,
  setting: BookendSetting,
): string[] {
  const demands = new Set(itemsOf(main).map((item) => demandOf(exerciseOf(item.exerciseId))));
  const picked = new Set<string>();
  const add = (id: string | undefined): void => {
    if (id && picked.size < count && isUsable(id, setting)) picked.add(id);
  };
  for (let choice = 0; choice < 4; choice++)
    for (const demand of demands) add(table[demand][choice]);
  table.mobility.forEach(add);
  return [...picked];
}

const isEngine = ({ exerciseId }: Item): boolean => exerciseOf(exerciseId).uses.includes('engine');

/** The run or machine that the main work opens on, else any at hand. */
function engineOf(main: readonly Block[], setting: BookendSetting): string | undefined {
  const opening = main.find(({ items }) => items.some(isEngine));
  const inMain = (opening?.items ?? []).filter(isEngine).map((item) => item.exerciseId);
  const runsFirst = inMain.filter((id) => isPacedRun(exerciseOf(id)));
  return [...runsFirst, ...inMain, 'row', 'bike', 'ski'].find((id) => isUsable(id, setting));
}

function timed(exerciseId: string, durationSec: number, rpe: number, trainee: Trainee): Item {
  return withPace({ exerciseId, durationSec, rpe }, trainee);
}

/** When the athlete has ruled out every usual choice: any other easy move, or else the main work done gently. */
function lastResort(use: Use, main: readonly Block[], sec: number, setting: BookendSetting): Item {
  const open = EXERCISES.filter(({ id, baseKg }) => !baseKg && isUsable(id, setting));
  const other =
    open.find(({ uses }) => uses.includes(use)) ?? open.find(({ uses }) => uses.includes('easy'));
  const rpe = use === 'warmup' ? RPE.drill : RPE.cooling;
  const [first] = itemsOf(main);
  if (other || !first) return timed(other?.id ?? 'walk', sec, rpe, setting.trainee);
  const gently = timed(first.exerciseId, sec, rpe, setting.trainee);
  return { ...gently, ...(first.loadKg && { loadKg: first.loadKg }), note: 'Slowly, with breaks.' };
}

/** Whole multiples of 5 s that come as near as they can to `sec` between them. */
const eachSec = (sec: number, count: number): number =>
  Math.max(5, Math.floor(sec / count / 5) * 5);

/** Raises the pulse, moves the joints that `main` will use, then rehearses it. Every item runs by the clock. */
export function warmUp(main: readonly Block[], setting: BookendSetting, sec: number): Block {
  const { trainee, kit } = setting;
  const canStride = isUsable('strides', setting);
  const primers = primersFor(itemsOf(main), sec, { trainee, kit, canStride });
  const leftSec = primers.reduce((left, { durationSec = 0 }) => left - durationSec, sec);
  const engine = leftSec / 2 >= MIN_ENGINE_PULSE_SEC ? engineOf(main, setting) : undefined;
  const drillsSec = engine
    ? Math.min(leftSec / 2, MAX_DRILLS_SEC)
    : Math.max(leftSec / 2, leftSec - MAX_FLOOR_PULSE_SEC);
  const drillCount = Math.min(
    MAX_DRILLS,
    Math.max(
      1,
      Math.floor(drillsSec / (engine || leftSec < LONG_DRILL.fromSec ? DRILL_SEC : LONG_DRILL.sec)),
    ),
  );
  const drills = pick(DRILLS, main, drillCount, setting);
  const spareSec = leftSec - drills.length * DRILL_SEC;
  const floorRaisers = FLOOR_PULSE_RAISERS[trainee.level === 'beginner' ? 'beginner' : 'trained'];
  const raiser = engine ?? floorRaisers.find((id) => isUsable(id, setting));
  const pulseSec = eachSec(engine ? spareSec : Math.min(spareSec, MAX_FLOOR_PULSE_SEC), 1);
  const drillSec = eachSec(leftSec - (raiser ? pulseSec : 0), drills.length);
  const items = [
    ...(raiser ? [timed(raiser, pulseSec, RPE.pulse, trainee)] : []),
    ...drills.map((id) => timed(id, drillSec, RPE.drill, trainee)),
  ];
  if (items.length === 0) items.push(lastResort('warmup', main, leftSec, setting));
  items.push(...primers);
  return { order: 0, role: 'warmup', format: 'straight', rounds: 1, items };
}

/** Brings the pulse down, then stretches what `main` worked. */
export function coolDown(main: readonly Block[], setting: BookendSetting, sec: number): Block {
  const count = Math.min(MAX_STRETCHES, Math.max(1, Math.floor(sec / STRETCH_SEC) - 1));
  const stretches = pick(STRETCHES, main, count, setting);
  const walkSec = sec - stretches.length * STRETCH_SEC;
  const walks = walkSec >= DRILL_SEC && isUsable('walk', setting);
  const stretchSec = walks ? STRETCH_SEC : eachSec(sec, stretches.length);
  const items = [
    ...(walks ? [timed('walk', eachSec(walkSec, 1), RPE.cooling, setting.trainee)] : []),
    ...stretches.map((id) => timed(id, stretchSec, RPE.cooling, setting.trainee)),
  ];
  if (items.length === 0) items.push(lastResort('cooldown', main, sec, setting));
  return { order: main.length + 1, role: 'cooldown', format: 'straight', rounds: 1, items };
}
