import { type Format, type PaceZone } from '../../model/vocabulary';
import { type Role } from '../roles';

export type Effort = 'hard' | 'steady' | 'easy';

/** The job that a block does in a workout. `mixed` is an AMRAP or an EMOM. */
export type BlockKind = 'power' | 'lift' | 'support' | 'mixed' | 'for_time' | 'intervals';

export interface Timing {
  /** About how long a run or machine piece lasts. It becomes a round distance for the athlete. */
  pieceSec?: number;
  workSec?: number;
  restSec?: number;
  /** Too long, or too little rest, for a beginner. */
  trained?: boolean;
}

/** One shape of main block. It names roles, and the exercises are cast for each athlete and kit. */
export interface Recipe {
  title: string;
  /** How to pace it, and how it is scored. */
  note: string;
  kind: BlockKind;
  format: Format;
  efforts: readonly Effort[];
  lineUps: readonly (readonly Role[])[];
  timings: readonly Timing[];
  /** The fewest and most; for an AMRAP, the rounds that the athlete is likely to do. */
  rounds: readonly [number, number];
  /** The line-up is repeated once for each of these shares of its usual dose. */
  ladder?: readonly number[];
  /** For runs and machines; without it, the block's effort sets the pace. */
  zone?: PaceZone;
  /** Only for a workout of at most this length, which has no time for more rounds. */
  maxWorkoutMin?: number;
  /** Only as the first block, since it needs fresh legs. */
  opens?: boolean;
  /** Mostly floor work, so a poor use of endurance time when there is running or a machine. */
  onFloor?: boolean;
  /** The least of the working time that goes to running or a machine. */
  minEngineShare?: number;
  /** How often it is chosen, against 1. */
  weight?: number;
}

export const rests = (...restsSec: number[]): Timing[] => restsSec.map((restSec) => ({ restSec }));

export const pieces = (piecesSec: number[], restSec?: number): Timing[] =>
  piecesSec.map((pieceSec) => ({ pieceSec, ...(restSec && { restSec }) }));
