// Free of zod, so that screens can list these words without loading the validator.

export const LEVELS = ['beginner', 'intermediate', 'advanced'] as const;
export type Level = (typeof LEVELS)[number];

/** Which set of loads an athlete trains and races with. */
export const SEXES = ['women', 'men'] as const;
export type Sex = (typeof SEXES)[number];

export const TEAM_SEXES = [...SEXES, 'mixed'] as const;
export type TeamSex = (typeof TEAM_SEXES)[number];

export const RACE_CATEGORIES = ['open', 'pro', 'doubles', 'relay'] as const;
export type RaceCategory = (typeof RACE_CATEGORIES)[number];

/** In race order. */
export const STATION_IDS = [
  'ski',
  'sled_push',
  'sled_pull',
  'burpee_broad_jump',
  'row',
  'farmers_carry',
  'sandbag_lunge',
  'wall_ball',
] as const;
export type StationId = (typeof STATION_IDS)[number];

export const RACE_PARTS = [...STATION_IDS, 'run'] as const;
export type RacePart = (typeof RACE_PARTS)[number];

export const EQUIPMENT_IDS = [
  'running_space',
  'sled',
  'ski_erg',
  'rower',
  'kettlebell',
  'dumbbell',
  'barbell',
  'wall_ball',
  'sandbag',
  'treadmill',
  'bike',
  'pull_up_bar',
  'box',
  'jump_rope',
  'band',
] as const;
export type EquipmentId = (typeof EQUIPMENT_IDS)[number];

export const EXERCISE_CATEGORIES = [
  'run',
  'sled',
  'ski',
  'row',
  'kettlebell',
  'station',
  'bodyweight',
  'other',
] as const;
export type ExerciseCategory = (typeof EXERCISE_CATEGORIES)[number];

export const PATTERNS = [
  'squat',
  'hinge',
  'lunge',
  'push',
  'pull',
  'carry',
  'core',
  'cardio',
  'mobility',
] as const;
export type Pattern = (typeof PATTERNS)[number];

export const JOINTS = ['knees', 'shoulders', 'back'] as const;
export type Joint = (typeof JOINTS)[number];

export const FORMATS = ['amrap', 'emom', 'for_time', 'interval', 'straight'] as const;
export type Format = (typeof FORMATS)[number];

export const BLOCK_ROLES = ['warmup', 'main', 'cooldown'] as const;
export type BlockRole = (typeof BLOCK_ROLES)[number];

export const PACE_ZONES = ['easy', 'threshold', 'interval', 'race'] as const;
export type PaceZone = (typeof PACE_ZONES)[number];

export const TRAINING_FOCUSES = ['endurance', 'stamina', 'strength'] as const;
export type TrainingFocus = (typeof TRAINING_FOCUSES)[number];

export const FOCUSES = [...TRAINING_FOCUSES, 'mixed'] as const;

export const PHASES = ['base', 'build', 'specific', 'taper'] as const;
export type Phase = (typeof PHASES)[number];

export const SESSION_KINDS = [
  'endurance',
  'functional',
  'run_intervals',
  'strength',
  'sled',
  'station_run',
  'simulation',
  'benchmark',
  'recovery',
  'commitment',
  'race',
] as const;
export type SessionKind = (typeof SESSION_KINDS)[number];

/** Distance and weight are chosen apart, so the one stored value has four forms. */
export const UNITS = ['metric', 'imperial', 'km_lb', 'mi_kg'] as const;
export type Units = (typeof UNITS)[number];

export const SHARE_STATUSES = ['none', 'pending', 'done', 'failed'] as const;
export type ShareStatus = (typeof SHARE_STATUSES)[number];

export const RECORD_TYPES = [
  'profile',
  'planEnrollment',
  'planProgram',
  'planSession',
  'workout',
  'workoutLog',
  'pacePlan',
  'supportMessage',
] as const;
export type RecordType = (typeof RECORD_TYPES)[number];

export const MEASURES = ['reps', 'distanceM', 'durationSec'] as const;

export const COMMITMENT_KINDS = ['sport', 'class', 'run'] as const;
