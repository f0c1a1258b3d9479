import {
  type EquipmentId,
  type ExerciseCategory,
  type Format,
  type RacePart,
  type SessionKind,
} from '../model/vocabulary';

export const EQUIPMENT_LABELS: Record<EquipmentId, string> = {
  running_space: 'Running space',
  sled: 'Sled',
  ski_erg: 'SkiErg',
  rower: 'Rower',
  kettlebell: 'Kettlebell',
  dumbbell: 'Dumbbells',
  barbell: 'Barbell',
  wall_ball: 'Wall ball',
  sandbag: 'Sandbag',
  treadmill: 'Treadmill',
  bike: 'Bike',
  pull_up_bar: 'Pull-up bar',
  box: 'Box',
  jump_rope: 'Jump rope',
  band: 'Band',
};

export const RACE_PART_LABELS: Record<RacePart, string> = {
  run: 'Running',
  ski: 'SkiErg',
  sled_push: 'Sled push',
  sled_pull: 'Sled pull',
  burpee_broad_jump: 'Burpee broad jump',
  row: 'Row',
  farmers_carry: 'Farmers carry',
  sandbag_lunge: 'Sandbag lunge',
  wall_ball: 'Wall balls',
};

export const FORMAT_LABELS: Record<Format, string> = {
  amrap: 'AMRAP',
  emom: 'EMOM',
  for_time: 'For Time',
  interval: 'Intervals',
  straight: 'Sets',
};

export const CATEGORY_LABELS: Record<ExerciseCategory, string> = {
  run: 'Running',
  sled: 'Sled',
  ski: 'SkiErg',
  row: 'Rowing',
  kettlebell: 'Kettlebell',
  station: 'Stations',
  bodyweight: 'Bodyweight',
  other: 'Weights and other',
};

export const KIND_LABELS: Record<SessionKind, string> = {
  endurance: 'Endurance',
  functional: 'Functional',
  run_intervals: 'Run intervals',
  strength: 'Strength',
  sled: 'Sled',
  station_run: 'Station and run',
  simulation: 'Simulation',
  benchmark: 'Benchmark',
  recovery: 'Recovery',
  race: 'Race',
  commitment: 'Commitment',
};
