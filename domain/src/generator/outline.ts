import { type Format, type TrainingFocus } from '../model/vocabulary';
import { type BlockKind, type Effort } from './recipes/recipe';

/** A main block still to be filled. `share` is its part of the main time. */
export interface Slot {
  kind: BlockKind;
  effort: Effort;
  share: number;
}

export const FOCUS_FORMATS: Record<TrainingFocus, readonly Format[]> = {
  endurance: ['interval'],
  stamina: ['amrap', 'emom'],
  strength: ['straight'],
};

/** From and to in minutes, then each main block's kind, effort and percentage of the main time. */
type Row = readonly [number, number, ...(readonly [BlockKind, Effort, number])[]];

// prettier-ignore
const OUTLINES: Record<TrainingFocus, readonly Row[]> = {
  strength: [
    [10, 20, ['lift', 'hard', 100]],
    [20, 35, ['lift', 'hard', 62], ['support', 'steady', 38]],
    [25, 40, ['lift', 'hard', 54], ['lift', 'steady', 46]],
    [25, 35, ['lift', 'hard', 68], ['for_time', 'steady', 32]],
    [35, 55, ['power', 'steady', 20], ['lift', 'hard', 43], ['lift', 'steady', 37]],
    [35, 65, ['lift', 'hard', 39], ['lift', 'steady', 35], ['support', 'easy', 26]],
    [35, 60, ['lift', 'hard', 39], ['lift', 'steady', 35], ['for_time', 'steady', 26]],
    [55, 70, ['power', 'steady', 14], ['lift', 'hard', 31], ['lift', 'steady', 28], ['intervals', 'easy', 27]],
    [65, 90, ['lift', 'hard', 23], ['lift', 'steady', 21], ['support', 'easy', 21], ['intervals', 'easy', 35]],
    [65, 90, ['lift', 'hard', 24], ['lift', 'steady', 21], ['support', 'easy', 23], ['mixed', 'easy', 32]],
  ],
  stamina: [
    [10, 20, ['mixed', 'hard', 100]],
    [25, 35, ['mixed', 'steady', 68], ['for_time', 'hard', 32]],
    [20, 40, ['mixed', 'steady', 52], ['mixed', 'hard', 48]],
    [30, 40, ['mixed', 'hard', 52], ['mixed', 'easy', 48]],
    [40, 50, ['mixed', 'steady', 37], ['mixed', 'steady', 37], ['for_time', 'hard', 26]],
    [40, 65, ['mixed', 'steady', 34], ['mixed', 'hard', 29], ['mixed', 'easy', 37]],
    [45, 65, ['mixed', 'steady', 36], ['for_time', 'hard', 25], ['mixed', 'easy', 39]],
    [65, 90, ['mixed', 'steady', 24], ['mixed', 'hard', 19], ['mixed', 'easy', 28], ['mixed', 'easy', 29]],
    [65, 90, ['mixed', 'steady', 24], ['mixed', 'hard', 19], ['mixed', 'easy', 27], ['intervals', 'easy', 30]],
    [65, 90, ['mixed', 'steady', 26], ['for_time', 'hard', 17], ['mixed', 'easy', 28], ['mixed', 'easy', 29]],
  ],
  endurance: [
    [10, 20, ['intervals', 'hard', 100]],
    [10, 20, ['intervals', 'steady', 100]],
    [25, 40, ['intervals', 'hard', 55], ['intervals', 'steady', 45]],
    [25, 45, ['intervals', 'hard', 56], ['intervals', 'easy', 44]],
    [25, 35, ['intervals', 'steady', 68], ['for_time', 'hard', 32]],
    [40, 65, ['intervals', 'hard', 34], ['intervals', 'steady', 28], ['intervals', 'easy', 38]],
    [45, 65, ['intervals', 'steady', 34], ['for_time', 'hard', 24], ['intervals', 'easy', 42]],
    [65, 90, ['intervals', 'hard', 22], ['intervals', 'steady', 21], ['intervals', 'easy', 30], ['intervals', 'easy', 27]],
    [65, 90, ['intervals', 'steady', 25], ['for_time', 'hard', 17], ['intervals', 'easy', 30], ['intervals', 'easy', 28]],
  ],
};

/** The shapes that a workout of this focus and length can take. */
export function outlinesFor(focus: TrainingFocus, durationMin: number): Slot[][] {
  return OUTLINES[focus]
    .filter(([fromMin, toMin]) => fromMin <= durationMin && durationMin <= toMin)
    .map(([, , ...slots]) => slots.map(([kind, effort, share]) => ({ kind, effort, share })));
}

/** 2 + 1 minutes of ten, growing to 9 + 5 of ninety. */
export function bookendSec(durationMin: number): { warmUp: number; coolDown: number } {
  return {
    warmUp: Math.round(1.2 + durationMin * 0.09) * 60,
    coolDown: Math.round(0.5 + durationMin * 0.055) * 60,
  };
}
