import type { Exercise } from '../model/exercise';
import { type RacePart } from '../model/vocabulary';
import { type Candidate } from './pool';
import { type BlockKind, type Effort, type Recipe } from './recipes/recipe';
import { type GeneratorRequest } from './request';
import { type Tally } from './tally';

/** Everything that bears on choosing one main block. */
export interface SlotNeeds {
  request: GeneratorRequest;
  pool: readonly Candidate[];
  kind: BlockKind;
  effort: Effort;
  targetSec: number;
  toleranceSec: number;
  tally: Tally;
  /** The parts of the race that were asked for and are still missing. */
  wishes: readonly RacePart[];
  /** The exercises just before and after this block. */
  before?: Exercise;
  after?: Exercise;
  /** In the second half of the workout, when the athlete is too tired for skill or heavy work. */
  late: boolean;
  /** How many main blocks the workout has. */
  blockCount: number;
  /** The athlete's limits have left too little, so a makeshift is better than no workout. */
  mayMakeDo: boolean;
  /** No other block of the workout lifts. */
  liftsAlone: boolean;
  /** No block uses the athlete's kit yet, and this one could. */
  wantsKit: boolean;
}

export interface Casting extends SlotNeeds {
  recipe: Recipe;
}
