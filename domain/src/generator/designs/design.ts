import { type Exercise } from '../../model/exercise';
import { type Format, type PaceZone, type TrainingFocus } from '../../model/vocabulary';
import { type Role } from '../roles';

export type Range = readonly [least: number, most: number];

/** One place in a block. Its role says which exercises can fill it. */
export interface Move {
  role: Role;
  /** How many of the exercise's usual sets make one turn; 1 unless given. */
  sets?: number;
  /** A main lift, built up to and logged set by set. These are its reps with a barbell. */
  mainReps?: number;
  /** It takes the variant's distance or time, and is the same exercise throughout the block. */
  piece?: boolean;
}

export interface Chosen extends Move {
  exercise: Exercise;
}

/** One way to set a block. The generator takes one that fills the time. */
export interface Variant {
  distanceM?: number;
  durationSec?: number;
  workSec?: number;
  restSec?: number;
  /** Multiplies every move's `sets`. */
  size?: number;
  /** The moves come once for each rung: these reps, or this many times the piece. */
  ladder?: readonly number[];
}

export interface BlockDesign {
  title?: string;
  note?: string;
  format: Format;
  moves: readonly Move[];
  /** How many of the first moves may be used; all of them unless given. */
  takes?: readonly number[];
  /** Rounds, or an AMRAP's minutes. */
  count: Range;
  variants?: readonly Variant[];
  /** For runs and machines. */
  zone?: PaceZone;
  /** Its part of the main time, against the other blocks'; 1 unless given. */
  share?: number;
  /** Only in a workout of at least this length. */
  fromMin?: number;
  /** Past this many minutes it comes again, up to three times, with a rest and other exercises. */
  splitsAtMin?: number;
}

/** One idea for a session. */
export interface Design {
  /** "{lead}" becomes a word for the first exercise, such as Run or Deadlift. */
  title: string;
  purpose: string;
  focus: TrainingFocus;
  minutes: Range;
  /** How often it comes up, against the other designs that suit. */
  turns: number;
  blocks: readonly BlockDesign[];
  /** It is only worth doing hard: never on an eased day, and shorter for a beginner. */
  hard?: boolean;
  /** It works as "you go, I go". */
  partner?: boolean;
  /** `weights` are any to squat with; `barbell` also means past beginner level. */
  onlyFor?: 'weights' | 'barbell' | 'no_engine' | 'eased_day';
}

export const move = (role: Role, sets?: number): Move => ({ role, sets });
export const piece = (role: Role): Move => ({ role, piece: true });
export const mainLift = (role: Role, mainReps: number): Move => ({ role, mainReps });

export const metres = (...distances: number[]): Variant[] =>
  distances.map((distanceM) => ({ distanceM }));
export const minutes = (...lengths: number[]): Variant[] =>
  lengths.map((min) => ({ durationSec: min * 60 }));
export const rests = (...seconds: number[]): Variant[] => seconds.map((restSec) => ({ restSec }));
export const resting = (restSec: number, variants: readonly Variant[]): Variant[] =>
  variants.map((variant) => ({ ...variant, restSec }));
