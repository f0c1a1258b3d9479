import type { Exercise, Use } from '../model/exercise';
import { type Group } from './pool';

/** A place in a block's line-up. */
export type Role =
  | 'power'
  | 'lowerLift'
  | 'upperLift'
  | 'trunk'
  | 'accessory'
  | 'engine'
  | 'run'
  | 'longEasy'
  | 'cardio'
  | 'burst'
  | 'station'
  | 'lower'
  | 'upper'
  | 'support'
  | 'loosener';

export interface RoleRule {
  /** Without one, it takes circuit work, or easy work in an easy block. */
  use?: Use;
  /** A later tier is tried only when nothing in the earlier ones fits. */
  tiers: readonly (readonly Group[])[];
  /** The block makes no sense without it. */
  essential?: boolean;
  /** Takes the group that the workout has used least, so that push meets pull and squat meets hinge. */
  balanced?: boolean;
  /** Narrows its groups. */
  takes?: (exercise: Exercise) => boolean;
}

// prettier-ignore
const RACE_LIKE_MOVEMENTS = [
  'burpee', 'lunge', 'thruster', 'squat', 'carry', 'sled', 'swing', 'ski_pull', 'wall_drive', 'row',
];

/** The race's own movements, and their nearest stand-ins. */
const isRaceLike = ({ station, movement }: Exercise): boolean =>
  station !== undefined || RACE_LIKE_MOVEMENTS.includes(movement);

const RHYTHMIC_MOVEMENTS = ['burpee', 'climber', 'boxing'];

/** It keeps a rhythm and the heart rate up, so it can take running's place. */
const isRunLike = ({ uses, serves, movement }: Exercise): boolean =>
  uses.includes('engine') || serves[0] === 'run' || RHYTHMIC_MOVEMENTS.includes(movement);

export const ROLES: Record<Role, RoleRule> = {
  power: { use: 'power', tiers: [['legs', 'hinge', 'push', 'burst']], essential: true },
  lowerLift: { use: 'lift', tiers: [['legs', 'hinge']], balanced: true },
  upperLift: { use: 'lift', tiers: [['push', 'pull']], balanced: true },
  trunk: { use: 'accessory', tiers: [['core', 'carry'], ['small']] },
  accessory: { use: 'accessory', tiers: [['small', 'hinge', 'pull', 'legs', 'push']] },
  engine: { tiers: [['engine']], essential: true },
  run: { tiers: [['engine']], essential: true },
  longEasy: { tiers: [['engine', 'walk']], essential: true },
  cardio: { tiers: [['engine'], ['burst']], takes: isRunLike },
  burst: { tiers: [['burst']] },
  station: { tiers: [['legs', 'hinge', 'pull', 'carry', 'burst', 'engine']], takes: isRaceLike },
  lower: { tiers: [['legs', 'hinge']] },
  upper: { tiers: [['push', 'pull']] },
  support: { tiers: [['core', 'carry']] },
  loosener: { use: 'easy', tiers: [['mobility', 'small']] },
};
