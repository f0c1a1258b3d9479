import { raceWork } from '../catalog/raceStandards';
import { STATION_IDS } from '../model/vocabulary';
import { type Block, type Item } from '../model/workout';

/** An item whose load is fixed, for women and for men. A station without one has its Open race load. */
export type BenchmarkItem = Item & { kg?: readonly [women: number, men: number] };

export interface Benchmark {
  /** Stored in logs, so it never changes, and nor does the work. */
  id: string;
  name: string;
  tests: string;
  block: Pick<Block, 'format' | 'rounds' | 'timeCapSec'> & { items: readonly BenchmarkItem[] };
}

const reps = (exerciseId: string, count: number, kg?: BenchmarkItem['kg']): BenchmarkItem => ({
  exerciseId,
  reps: count,
  kg,
});
const metres = (
  exerciseId: string,
  distanceM: number,
  kg?: BenchmarkItem['kg'],
): BenchmarkItem => ({ exerciseId, distanceM, kg });
const forTime = (rounds: number, ...items: BenchmarkItem[]): Benchmark['block'] => ({
  format: 'for_time',
  rounds,
  items,
});
const amrap = (min: number, ...items: BenchmarkItem[]): Benchmark['block'] => ({
  format: 'amrap',
  timeCapSec: min * 60,
  items,
});

// prettier-ignore
export const BENCHMARKS: readonly Benchmark[] = [
  { id: 'fifty', name: 'The Fifty', tests: 'How fast you get off the floor, fifty times.',
    block: forTime(1, reps('burpee', 50)) },
  { id: 'living-room', name: 'Living Room', tests: 'All-round stamina, with nothing but a floor.',
    block: amrap(12, reps('burpee', 6), reps('sit_up', 12), reps('air_squat', 18)) },
  { id: 'lamp-post', name: 'Lamp Post', tests: 'Running on tired legs, with no kit.',
    block: forTime(4, metres('run', 400), reps('walking_lunge', 30), reps('burpee', 10)) },
  { id: 'one-bell', name: 'One Bell', tests: 'Hips, legs and grip, with a single kettlebell.',
    block: amrap(15, reps('kb_swing', 15, [16, 24]), reps('kb_goblet_squat', 10, [16, 24]), reps('burpee', 5)) },
  { id: 'late-checkout', name: 'Late Checkout', tests: 'The wall-ball and lunge muscles, with one pair of dumbbells.',
    block: forTime(5, reps('db_thruster', 12, [6, 10]), reps('db_lunge', 12, [6, 10]), reps('burpee', 8)) },
  { id: 'dead-weight', name: 'Dead Weight', tests: 'Strength endurance under one sandbag.',
    block: forTime(3, metres('sandbag_lunge', 30), reps('sandbag_clean', 12, [10, 20]), metres('burpee_broad_jump', 15)) },
  { id: 'century', name: 'Century', tests: 'The race’s last station, done fresh.',
    block: forTime(1, reps('wall_ball', 100)) },
  { id: 'twin-engines', name: 'Twin Engines', tests: 'Both machines at race distance, back to back.',
    block: forTime(1, metres('ski', 1000), metres('row', 1000)) },
  { id: 'tug-of-war', name: 'Tug of War', tests: 'Both sleds at race load, and running off them.',
    block: forTime(2, metres('sled_push', 25), metres('run', 400), metres('sled_pull', 25), metres('run', 400)) },
  { id: 'home-straight', name: 'Home Straight', tests: 'The last three stations, where races are lost.',
    block: forTime(1, ...(['farmers_carry', 'sandbag_lunge', 'wall_ball'] as const).flatMap((id) => [metres('run', 1000), { exerciseId: id, ...raceWork(id) }])) },
  { id: 'eight-by-four', name: 'Eight by Four', tests: 'A taste of every station, with 400 m before each.',
    block: forTime(1, ...[
      metres('ski', 400), metres('sled_push', 25), metres('sled_pull', 25), metres('burpee_broad_jump', 30),
      metres('row', 400), metres('farmers_carry', 100), metres('sandbag_lunge', 40), reps('wall_ball', 40),
    ].flatMap((station) => [metres('run', 400), station])) },
  { id: 'dress-rehearsal', name: 'Dress Rehearsal', tests: 'The whole race, at Open loads.',
    block: forTime(1, ...STATION_IDS.flatMap((id) => [metres('run', 1000), { exerciseId: id, ...raceWork(id) }])) },
];
