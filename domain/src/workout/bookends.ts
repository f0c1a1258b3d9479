import { canDo, chooseLoad } from '../athlete/loads';
import { isPacedRun } from '../athlete/speeds';
import { type Trainee } from '../athlete/trainee';
import { exerciseOf } from '../catalog/exercises';
import { type Exercise } from '../model/exercise';
import { type Kit } from '../model/profile';
import { type Pattern } from '../model/vocabulary';
import { type Block, type Item } from '../model/workout';
import { itemsOf } from './items';
import { isEasy, withPace } from './targets';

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

const FLOOR_PULSE_RAISERS = ['step_jack', 'march_on_spot'];
const DRILL_SEC = 30;
/** Where drills are most of the warm-up, they are longer rather than many. */
const FLOOR_DRILL_SEC = 45;
const STRETCH_SEC = 60;
const MAX_DRILLS = 10;
/** With a run or a machine to warm up on, the drills need no longer than this. */
const MAX_DRILLS_SEC = 180;
const MAX_STRETCHES = 4;

/** Marching on the spot is a warm-up for this long, and a chore after it. */
const MAX_FLOOR_PULSE_SEC = 120;
/** Shorter than this, the time is better spent on drills than on setting off. */
const MIN_ENGINE_PULSE_SEC = 90;
/** A warm-up this long has room to rehearse the first hard effort. */
const PRIMER_FROM_SEC = 4 * 60;
const PRIMER_LOAD_SHARE = 0.55;
const RPE = { pulse: 4, drill: 3, primer: 5, strides: 7, cooling: 2 };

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

/** The run or machine of the main work, else any at hand. */
function engineOf(main: readonly Block[], setting: BookendSetting): string | undefined {
  const inMain = itemsOf(main)
    .map((item) => item.exerciseId)
    .filter((id) => exerciseOf(id).uses.includes('engine'));
  const runsFirst = inMain.filter((id) => isPacedRun(exerciseOf(id)));
  return [...runsFirst, ...inMain, 'row', 'bike', 'ski'].find((id) => isUsable(id, setting));
}

/** Strides before fast running, or a light set of the first loaded exercise. */
function primerOf(main: readonly Block[], setting: BookendSetting): Item | undefined {
  const first = itemsOf(main).find(
    (item) => item.loadKg ?? (isPacedRun(exerciseOf(item.exerciseId)) && !isEasy(item)),
  );
  if (!first) return undefined;
  if (!first.loadKg) {
    const exerciseId = isUsable('strides', setting) ? 'strides' : first.exerciseId;
    const note = 'Twice: build to today’s pace over 15 s, then ease off.';
    return withPace(
      { exerciseId, durationSec: 2 * DRILL_SEC, rpe: RPE.strides, note },
      setting.trainee,
    );
  }
  const { exerciseId } = first;
  const lighter = chooseLoad(exerciseOf(exerciseId), first.loadKg * PRIMER_LOAD_SHARE, setting);
  const loadKg = Math.min(lighter?.loadKg ?? first.loadKg, first.loadKg);
  const note = 'A few smooth reps or steps, to rehearse it.';
  return { exerciseId, durationSec: DRILL_SEC, loadKg, rpe: RPE.primer, note };
}

function timed(exerciseId: string, durationSec: number, rpe: number, trainee: Trainee): Item {
  return withPace({ exerciseId, durationSec, rpe }, trainee);
}

/** Whole multiples of 5 s that come as near as they can to `sec` between them. */
const eachSec = (sec: number, count: number): number =>
  Math.max(5, Math.floor(sec / count / 5) * 5);

/** Raises the pulse, moves the joints that `main` will use, then rehearses it. Every item runs by the clock. */
export function warmUp(main: readonly Block[], setting: BookendSetting, sec: number): Block {
  const { trainee } = setting;
  const primer = sec >= PRIMER_FROM_SEC ? primerOf(main, setting) : undefined;
  const leftSec = sec - (primer?.durationSec ?? 0);
  const engine = leftSec / 2 >= MIN_ENGINE_PULSE_SEC ? engineOf(main, setting) : undefined;
  const drillsSec = engine
    ? Math.min(leftSec / 2, MAX_DRILLS_SEC)
    : Math.max(leftSec / 2, leftSec - MAX_FLOOR_PULSE_SEC);
  const drillCount = Math.min(
    MAX_DRILLS,
    Math.max(1, Math.floor(drillsSec / (engine ? DRILL_SEC : FLOOR_DRILL_SEC))),
  );
  const drills = pick(DRILLS, main, drillCount, setting);
  const spareSec = leftSec - drills.length * DRILL_SEC;
  const raiser = engine ?? FLOOR_PULSE_RAISERS.find((id) => isUsable(id, setting));
  const pulseSec = eachSec(engine ? spareSec : Math.min(spareSec, MAX_FLOOR_PULSE_SEC), 1);
  const drillSec = eachSec(leftSec - (raiser ? pulseSec : 0), drills.length);
  const items = [
    ...(raiser ? [timed(raiser, pulseSec, RPE.pulse, trainee)] : []),
    ...drills.map((id) => timed(id, drillSec, RPE.drill, trainee)),
    ...(primer ? [primer] : []),
  ];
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
  return { order: main.length + 1, role: 'cooldown', format: 'straight', rounds: 1, items };
}
