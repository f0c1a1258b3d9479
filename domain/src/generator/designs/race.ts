import { type StationId, type TrainingFocus } from '../../model/vocabulary';
import { type BlockDesign, each, metres, type Move, move, piece, type Range } from './design';
import { LOADED_LUNGES, ROW, SQUAT } from './lifts';
import { CLIMBERS, SHUFFLES, SKATERS, SKIPPING } from './moves';
import { DEADLIFT_AND_PULL, DEADLIFT_AND_PUSH } from './strength';

/** Each station and the stand-ins that feel like it, with about a quarter of the race's work. */
// prettier-ignore
const STATIONS: Record<StationId, Move> = {
  ski: move({ ski: 250, kb_swing: 25, db_snatch: 20, sandbag_clean: 15, band_ski_pull: 40 }),
  sled_push: move({ sled_push: 25, kb_double_front_squat: 12, db_front_squat: 15, kb_goblet_squat: 20, sandbag_squat: 20, bear_crawl: 40 }),
  sled_pull: move({ sled_pull: 25, kb_gorilla_row: 24, kb_two_hand_row: 20, sandbag_row: 20, db_row: 30, band_row: 30, doorway_row: 20 }),
  burpee_broad_jump: move({ burpee_broad_jump: 22, step_back_burpee: 12 }),
  row: move({ row: 250, bike: 90, db_deadlift: 20, kb_deadlift: 20, sandbag_deadlift: 20 }),
  farmers_carry: move({ farmers_carry: 100, db_farmers_carry: 100, kb_suitcase_carry: 100, sandbag_carry: 100 }),
  sandbag_lunge: move({ sandbag_lunge: 25, kb_walking_lunge: 24, db_lunge: 24, db_goblet_lunge: 24, kb_goblet_lunge: 24, walking_lunge: 30, reverse_lunge: 30 }),
  wall_ball: move({ wall_ball: 25, db_thruster: 20, kb_thruster: 20, kb_goblet_squat: 20, db_goblet_squat: 20, sandbag_squat: 20, air_squat: 30 }),
};

/** For strength: short and heavy, and lifts as the stand-ins. */
// prettier-ignore
const HEAVY_STATIONS: Partial<Record<StationId, Move>> = {
  sled_push: move({ sled_push: 25 }, SQUAT),
  sled_pull: move({ sled_pull: 25, barbell_row: 10 }, ROW),
  farmers_carry: move({ farmers_carry: 50, db_farmers_carry: 50, kb_suitcase_carry: 50, sandbag_carry: 50 }),
  sandbag_lunge: move({ sandbag_lunge: 20 }, LOADED_LUNGES, move({ wall_split_squat: 20, split_squat: 24 })),
  burpee_broad_jump: move({ burpee_broad_jump: 15 }),
  wall_ball: move({ wall_ball: 15, db_thruster: 10, kb_thruster: 12, sandbag_push_press: 10, tempo_push_up: 8, knee_push_up: 15 }),
};

export const stationsFor = (focus: TrainingFocus): Partial<Record<StationId, Move>> =>
  focus === 'strength' ? HEAVY_STATIONS : STATIONS;

// prettier-ignore
const BEST_FIRST: readonly StationId[] = ['wall_ball', 'burpee_broad_jump', 'ski', 'sandbag_lunge', 'farmers_carry', 'sled_pull', 'sled_push', 'row'];
/** When not all stations fit, those with the best stand-ins, or the heaviest, come first. */
export const STATION_ORDER: Record<TrainingFocus, readonly StationId[]> = {
  endurance: BEST_FIRST,
  stamina: BEST_FIRST,
  strength: [
    'sled_push',
    'sled_pull',
    'farmers_carry',
    'sandbag_lunge',
    'wall_ball',
    'burpee_broad_jump',
  ],
};

const POOR_CARRIES = move({ kb_suitcase_march: 60, db_suitcase_march: 60, side_plank: 60 });
const POOR_MACHINES = move({ fast_hinge: 40, mountain_climber: 45 });

/** For a station that the athlete asked for by name, when nothing better is at hand. */
export const lastResort = (station: StationId): Move =>
  move(STATIONS[station].options, station === 'farmers_carry' ? POOR_CARRIES : POOR_MACHINES);

/** With nowhere to run and no machine, these take the runs' place: a pair for each block, in turn. */
export const FLOOR_RUNS = [
  [SKIPPING, SHUFFLES],
  [SKATERS, CLIMBERS],
].map((pair) => pair.map(piece));

/** A workout has a station for each this many minutes, if the kit has that many. */
export const MINUTES_A_STATION: Record<TrainingFocus, number> = {
  endurance: 13,
  stamina: 11,
  strength: 14,
};

/** How many stations each block has, and how often it is gone through. */
export interface Shape {
  stations: readonly number[];
  minutes: Range;
  rounds: Range;
}

// prettier-ignore
export const SHAPES: readonly Shape[] = [
  { stations: [1],       minutes: [10, 25], rounds: [2, 5] },
  { stations: [2],       minutes: [10, 35], rounds: [2, 4] },
  { stations: [3],       minutes: [15, 45], rounds: [1, 4] },
  { stations: [4],       minutes: [20, 70], rounds: [1, 3] },
  { stations: [5],       minutes: [25, 90], rounds: [1, 2] },
  { stations: [6],       minutes: [30, 90], rounds: [1, 2] },
  { stations: [7],       minutes: [35, 90], rounds: [1, 1] },
  { stations: [8],       minutes: [35, 90], rounds: [1, 1] },
  { stations: [2, 2],    minutes: [35, 75], rounds: [3, 4] },
  { stations: [3, 2],    minutes: [40, 90], rounds: [2, 4] },
  { stations: [3, 3],    minutes: [50, 90], rounds: [2, 4] },
  { stations: [4, 4],    minutes: [60, 90], rounds: [2, 3] },
  { stations: [2, 2, 2], minutes: [60, 90], rounds: [3, 4] },
  { stations: [3, 3, 2], minutes: [70, 90], rounds: [2, 4] },
];

type Way = Omit<BlockDesign, 'menus' | 'count'> & { purpose: string };

const RACE_PACE = 'Go at a pace that you could hold for the whole race. Press Lap after each part.';

// prettier-ignore
export const WAYS: Record<TrainingFocus, Way> = {
  endurance: {
    purpose: 'The race’s rhythm, with the weight on the running: find your pace again after each station.',
    format: 'for_time', zone: 'race', note: RACE_PACE, pieceShare: [0.55, 1],
    variants: [
      ...each({ size: 0.6, minutes: [10, 15] }, metres(250, 300, 400)),
      ...each({ restSec: 60 }, [...metres(400, 500, 600, 800, 1000), ...each({ size: 2 }, metres(800, 1000, 1200))]),
      ...each({ restSec: 180, size: 1.3, who: 'beginner', minutes: [65, 90] }, metres(400, 500, 600)),
    ],
  },
  stamina: {
    purpose: 'Rehearses the race’s rhythm: run, station, and straight back to running.',
    format: 'for_time', zone: 'race', note: RACE_PACE, pieceShare: [0.35, 0.6],
    variants: [
      ...each({ size: 0.6, minutes: [10, 15] }, metres(200, 250)),
      ...each({ restSec: 60, minutes: [10, 30] }, metres(200, 300, 400)),
      ...each({ restSec: 90, minutes: [30, 90] }, [...metres(200, 250, 300, 400), ...each({ size: 2 }, metres(400, 500, 600))]),
    ],
  },
  strength: {
    purpose: 'Stations as strength sets, straight off a short run, with rest to keep every round strong.',
    format: 'straight', zone: 'race', variants: [{ distanceM: 200 }, { distanceM: 100, minutes: [10, 10] }],
    note: 'Go straight from the run to the station, and rest only at the end of the round.',
  },
};

/** From this length, heavy stations alone would be too many runs, so a lift comes first. */
export const LIFT_FIRST = {
  fromMin: 40,
  takesMin: 18,
  title: 'Lift, then stations',
  purpose: 'Strength while you are fresh, then the loaded stations with your heart rate up.',
  /** It has whichever of the two the stations lack. */
  blocks: { push: DEADLIFT_AND_PUSH, pull: DEADLIFT_AND_PULL },
};

const SMALL_SPACE = {
  purpose: 'The race’s rhythm in a small space: cardio, a station, and straight back to cardio.',
  note: 'Keep one steady effort, and rest only at the end of the round.',
};

/** Floor cardio cannot be kept up as a run can. */
// prettier-ignore
export const FLOOR_WAYS: Record<TrainingFocus, Partial<Way>> = {
  endurance: {
    ...SMALL_SPACE,
    variants: [
      { durationSec: 60, restSec: 60, size: 0.8, who: 'trained' }, { durationSec: 45, restSec: 90, size: 0.8, who: 'beginner' },
      { durationSec: 45, restSec: 30, size: 0.6, minutes: [10, 20] }, { durationSec: 45, restSec: 15, size: 0.5, minutes: [10, 10] },
    ],
  },
  stamina: {
    ...SMALL_SPACE,
    variants: [
      { durationSec: 45, restSec: 60, who: 'trained' }, { durationSec: 30, restSec: 90, who: 'beginner' },
      { durationSec: 30, restSec: 30, size: 0.6, minutes: [10, 20] },
    ],
  },
  strength: {
    purpose: 'Stations as strength sets, with your heart rate up and rest to keep every round strong.',
    variants: [{ durationSec: 30 }, { durationSec: 20, minutes: [10, 10] }],
    note: 'Go straight from the cardio to the station, and rest only at the end of the round.',
  },
};
