import type { BlockSpec, WorkoutSpec } from '@hyrox/domain/model/workoutSpec';

/** What a family may ask about the program that it is placed in. */
export interface Setting {
  /** Picks the figure for this program's level. */
  by: <T>(beginner: T, intermediate: T, advanced: T) => T;
  /** Doubles: true when writing the version for training without the partner. */
  alone: boolean;
}

type Heading = Omit<WorkoutSpec, 'family' | 'blocks'>;

interface Definition<Step> extends Heading {
  id: string;
  /** The progression. Each time a program places the family it takes the next step, and then holds the last. */
  steps: readonly [Step, ...Step[]];
  /** The main blocks of a step. A block that this level does without is `undefined`. */
  blocks: (step: Step, setting: Setting) => (BlockSpec | undefined)[];
  /** What a step changes of the heading, such as a simulation's title and share of the race. */
  heading?: (step: Step, setting: Setting) => Partial<Heading>;
  /** Relay: the index of the block whose two stations give way to the athlete's own legs. */
  legBlock?: number;
}

export interface Family {
  id: string;
  legBlock?: number;
  stepCount: number;
  /** The session at a step, from 0. */
  specAt: (index: number, setting: Setting) => WorkoutSpec;
}

export function family<Step>(definition: Definition<Step>): Family {
  const { id, steps, blocks, heading, legBlock, ...usual } = definition;
  return {
    id,
    legBlock,
    stepCount: steps.length,
    specAt: (index, setting) => {
      const step = steps[Math.min(index, steps.length - 1)] ?? steps[0];
      return {
        family: id,
        ...usual,
        ...heading?.(step, setting),
        blocks: blocks(step, setting).filter((block) => block !== undefined),
      };
    },
  };
}
