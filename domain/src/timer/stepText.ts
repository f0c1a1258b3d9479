import { exerciseOf } from '../catalog/exercises';
import type { Units } from '../model/vocabulary';
import type { Block } from '../model/workout';
import { itemTarget } from '../workout/describe';
import { setCount } from './sets';
import { isRest, nextSet, nextStep, type Step } from './steps';

export function stepName(step: Step): string {
  if (isRest(step)) return step.isChangeover ? 'Get ready' : 'Rest';
  return exerciseOf(step.set.item.exerciseId).name;
}

/** "Round 2/5". An AMRAP has no total. */
export function roundText({ block, set }: Step): string {
  return block.format === 'amrap'
    ? `Round ${set.round}`
    : `Round ${set.round}/${block.rounds ?? 1}`;
}

/** "Minute 4/10", in an EMOM. */
export function minuteText({ block, setIndex }: Step): string | undefined {
  return block.format === 'emom' ? `Minute ${setIndex + 1}/${setCount(block)}` : undefined;
}

/** The next work after this step, whatever rest lies between. */
export function nextWork(blocks: readonly Block[], step: Step): Step | undefined {
  const next = nextSet(blocks, step, step.fromMs);
  return next?.isChangeover ? nextStep(blocks, next, next.fromMs) : next;
}

/** "Wall balls · 20 reps · 6 kg". */
export function workText(step: Step, units: Units): string {
  return [stepName(step), itemTarget(step.set.item, units)].filter(Boolean).join(' · ');
}

/** What a locked phone, a watch or a screen reader says when a step begins. */
export function announcement(
  blocks: readonly Block[],
  step: Step | undefined,
  units: Units,
): { title: string; body: string } {
  if (!step) return { title: 'Workout done', body: 'Open the app to save it.' };
  const title = stepName(step);
  if (!isRest(step))
    return {
      title,
      body: [itemTarget(step.set.item, units), roundText(step)].filter(Boolean).join(' · '),
    };
  const next = nextWork(blocks, step);
  return { title, body: next ? `Next: ${workText(next, units)}` : 'That was the last exercise.' };
}
