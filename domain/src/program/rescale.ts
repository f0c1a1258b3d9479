import { ROUNDS, TIME_CAP_SEC } from '../model/limits';
import type { ItemSpec, WorkoutSpec } from '../model/workoutSpec';
import { scaleDose } from '../workout/doses';
import { easedBlocks } from '../workout/easier';

const STEADY_RPE = 7;
/** Easy enough to talk through. */
const GENTLE_RPE = 5;

export function withItems(spec: WorkoutSpec, change: (item: ItemSpec) => ItemSpec): WorkoutSpec {
  return {
    ...spec,
    blocks: spec.blocks.map((block) => ({ ...block, items: block.items.map(change) })),
  };
}

/** More or less work in every set. */
export function withDoses(spec: WorkoutSpec, factor: number): WorkoutSpec {
  return withItems(spec, (item) => scaleDose(item, factor));
}

/** More or fewer rounds in each block that repeats, and a longer or shorter AMRAP. */
export function withRounds(spec: WorkoutSpec, factor: number): WorkoutSpec {
  const blocks = spec.blocks.map((block) => {
    const { format, rounds = 1, minRounds, timeCapSec = 0 } = block;
    if (format === 'amrap')
      return {
        ...block,
        timeCapSec: Math.min(TIME_CAP_SEC.max, 60 * Math.round((timeCapSec * factor) / 60)),
      };
    if (rounds === 1) return block;
    const scaled = Math.min(ROUNDS.max, Math.max(2, Math.round(rounds * factor)));
    return {
      ...block,
      rounds: scaled,
      ...(minRounds && { minRounds: Math.min(minRounds, scaled) }),
    };
  });
  return { ...spec, blocks };
}

export function withRests(spec: WorkoutSpec, factor: number): WorkoutSpec {
  const blocks = spec.blocks.map((block) =>
    block.restSec ? { ...block, restSec: 5 * Math.ceil((block.restSec * factor) / 5) } : block,
  );
  return { ...spec, blocks };
}

/** Heavier or lighter. No station is pushed further past its race load than it was written. */
export function withLoads(spec: WorkoutSpec, factor: number): WorkoutSpec {
  const scaled = (share: number, most: number): number =>
    Math.min(most, Math.round(share * factor * 100) / 100);
  return withItems(spec, ({ raceLoadShare, baseLoadShare, ...item }) => ({
    ...item,
    ...(raceLoadShare && { raceLoadShare: scaled(raceLoadShare, Math.max(1, raceLoadShare)) }),
    ...(baseLoadShare && { baseLoadShare: scaled(baseLoadShare, 2) }),
  }));
}

/** The same session one gear down, in load, pace and effort. */
export function eased(spec: WorkoutSpec): WorkoutSpec {
  const easyRpe = spec.kind === 'endurance' || spec.kind === 'recovery' ? GENTLE_RPE : STEADY_RPE;
  return { ...spec, blocks: easedBlocks(spec.blocks, spec.hard ? STEADY_RPE + 1 : easyRpe) };
}

/** The same exercises with nothing hard left in them. */
export function gentle(spec: WorkoutSpec): WorkoutSpec {
  const { blocks, ...heading } = withItems(eased(spec), (item) => ({
    ...item,
    ...(item.paceZone && { paceZone: 'easy' }),
    rpe: Math.min(item.rpe ?? GENTLE_RPE, GENTLE_RPE),
  }));
  // The notes coach the session as written, and would urge the athlete on.
  return { ...heading, hard: false, blocks: blocks.map(({ note: _note, ...block }) => block) };
}

export function recoveryRun(minutes: number, purpose: string): WorkoutSpec {
  return {
    family: 'recovery-run',
    title: 'Recovery run',
    purpose,
    kind: 'recovery',
    focus: 'endurance',
    hard: false,
    blocks: [
      {
        title: 'Easy run',
        format: 'straight',
        rounds: 1,
        items: [{ exerciseId: 'run', durationSec: minutes * 60, paceZone: 'easy' }],
      },
    ],
  };
}
