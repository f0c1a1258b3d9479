import { loadText } from '../athlete/units';
import { exerciseOf } from '../catalog/exercises';
import type { Units } from '../model/vocabulary';
import type { Block, Item } from '../model/workout';
import { capitalised, countOf } from '../text/words';
import {
  blockHeading,
  blockName,
  doseText,
  implementText,
  intensityText,
  itemTarget,
} from '../workout/describe';
import type { SetFigures } from './liveWorkout';
import { setCount } from './sets';
import { isRest, nextSet, nextStep, type Step } from './steps';

export function stepName(step: Step): string {
  if (isRest(step)) return step.isChangeover ? 'Get ready' : 'Rest';
  return exerciseOf(step.set.item.exerciseId).name;
}

/** "Round 2/5". An AMRAP has no total, and a warm-up or cool-down done once goes by its name. */
export function roundText({ block, set }: Step): string {
  if (block.role !== 'main' && block.format !== 'amrap' && (block.rounds ?? 1) === 1)
    return blockName(block);
  return block.format === 'amrap'
    ? `Round ${set.round}`
    : `Round ${set.round}/${block.rounds ?? 1}`;
}

/** "Minute 4/10" in an EMOM, and "3 of 16" in any other round of several exercises. */
export function placeText({ block, set, setIndex }: Step): string | undefined {
  if (block.format === 'emom') return `Minute ${setIndex + 1}/${setCount(block)}`;
  return block.items.length > 1 ? `${set.itemIndex + 1} of ${block.items.length}` : undefined;
}

/** "Warm-up · Once through". A name that is only the format's would repeat the heading. */
export function blockText(block: Block): string {
  const isNamed = Boolean(block.title) || block.role !== 'main';
  return isNamed ? `${blockName(block)} · ${blockHeading(block)}` : blockHeading(block);
}

/** The target split for reading at a distance: `lead` is how much and how heavy, `detail` the rest. */
export function targetParts(item: Item, units: Units): { lead: string; detail: string } {
  const load = item.loadKg && implementText(item.exerciseId, item.loadKg, units);
  return {
    lead: [doseText(item), load].filter(Boolean).join(' · '),
    detail: capitalised(intensityText({ ...item, loadKg: undefined }, units)),
  };
}

/** The next work after this step, whatever rest lies between. */
export function nextWork(blocks: readonly Block[], step: Step): Step | undefined {
  const next = nextSet(blocks, step, step.fromMs);
  return next?.isChangeover ? nextStep(blocks, next, next.fromMs) : next;
}

/** A lift's own sets are in view as rows, so what comes next is the work after them. */
export function lastSetInRow(lift: Step): Step {
  return lift.block.items.length > 1 ? lift : { ...lift, setIndex: setCount(lift.block) - 1 };
}

/** "Wall balls · 20 reps · 6 kg". */
export function workText(item: Item, units: Units): string {
  return [exerciseOf(item.exerciseId).name, itemTarget(item, units)].filter(Boolean).join(' · ');
}

/** "70 kg × 8", or "12 reps" without a load. One-sided work counts one side. */
export function setText(
  exerciseId: string,
  { loadKg, reps = 0 }: SetFigures,
  units: Units,
): string {
  const count = exerciseOf(exerciseId).perSide ? reps / 2 : reps;
  return loadKg ? `${loadText(loadKg, units)} × ${count}` : countOf(count, 'rep');
}

/** "+2.5 kg", or at the same load "+1 rep". Undefined for a set that was no better. */
export function setGainText(set: SetFigures, last: SetFigures, units: Units): string | undefined {
  const [gainKg, gainReps] = [
    (set.loadKg ?? 0) - (last.loadKg ?? 0),
    (set.reps ?? 0) - (last.reps ?? 0),
  ];
  if (gainKg > 0) return `+${loadText(gainKg, units)}`;
  return gainKg === 0 && gainReps > 0 ? `+${countOf(gainReps, 'rep')}` : undefined;
}

const SPOKEN_UNITS: Record<string, string> = {
  s: 'seconds',
  min: 'minutes',
  m: 'metres',
  km: 'kilometres',
  kg: 'kilos',
  lb: 'pounds',
};

function spokenWork(item: Item, units: Units): string {
  const target = targetParts(item, units)
    .lead.replace(
      /(\d) (s|min|m|km|kg|lb)\b/g,
      (_, digit, unit: string) => `${digit} ${SPOKEN_UNITS[unit]}`,
    )
    .replaceAll(' · ', ', ');
  return [exerciseOf(item.exerciseId).name, target].filter(Boolean).join(', ');
}

/** What the voice says as a step begins: short, and with its units as words. */
export function spokenText(blocks: readonly Block[], step: Step | undefined, units: Units): string {
  if (!step) return 'Workout done.';
  if (!isRest(step)) return `${spokenWork(step.set.item, units)}.`;
  const next = nextWork(blocks, step);
  return `${stepName(step)}.${next ? ` Next: ${spokenWork(next.set.item, units)}.` : ''}`;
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
  return {
    title,
    body: next ? `Next: ${workText(next.set.item, units)}` : 'That was the last exercise.',
  };
}
