import type { Trainee } from '../athlete/trainee';
import type { Block } from '../model/workout';
import { blockSec } from '../workout/estimate';
import { capMs, setCount } from './sets';
import { isRest, type Step } from './steps';

function fractionOfBlock(step: Step): number {
  const { block, setIndex, fromMs, blockFromMs } = step;
  if (step.isChangeover) return 0;
  if (block.format === 'amrap') return (fromMs - blockFromMs) / (capMs(block) ?? Infinity);
  return (setIndex + (isRest(step) ? 1 : 0)) / setCount(block);
}

/** How much of the workout lay behind when this step began, from 0 to 1, by estimated time. */
export function fractionDone(blocks: readonly Block[], step: Step, trainee: Trainee): number {
  const secs = blocks.map((block) => blockSec(block, trainee));
  const sum = (parts: number[]): number => parts.reduce((total, sec) => total + sec, 0);
  const doneSec =
    sum(secs.slice(0, step.blockIndex)) + (secs[step.blockIndex] ?? 0) * fractionOfBlock(step);
  return doneSec / (sum(secs) || 1);
}
