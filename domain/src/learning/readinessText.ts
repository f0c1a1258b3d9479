import { loadText, targetDistanceText } from '../athlete/units';
import { dayAndMonth } from '../calendar/dayLabels';
import { type RacePart, type Units } from '../model/vocabulary';
import { RACE_PART_LABELS } from '../text/labels';
import { countOf, listOf } from '../text/words';
import { implementText } from '../workout/describe';
import { type PartReadiness } from './readiness';

export const partsText = (parts: readonly RacePart[]): string =>
  listOf(parts.map((part) => RACE_PART_LABELS[part]));

/** Rounded down, so that 100% is never claimed for less. */
export const percentText = (share: number): string => `${Math.floor(share * 100 + 1e-9)}%`;

function amountText({ measure }: PartReadiness, amount: number): string {
  if (measure === 'reps') return countOf(amount, 'rep');
  return targetDistanceText(amount > 1000 ? Math.floor(amount / 100) * 100 : amount);
}

/** "50 m at 102 kg" */
export function demandText(readiness: PartReadiness, units: Units): string {
  const { part, amount, loadKg } = readiness;
  const load = loadKg ? ` at ${implementText(part, loadKg, units)}` : '';
  return amountText(readiness, amount) + load;
}

/** "Best: 40 m at 80 kg on 2 Jan (80% of the distance, 78% of the load)." */
export function rehearsalText(readiness: PartReadiness, units: Units): string {
  const { best, standInsOnly, measure, loadKg } = readiness;
  if (!best)
    return standInsOnly
      ? 'Stand-ins only so far. Try the real thing before race day.'
      : 'Not rehearsed yet.';
  const work = `${percentText(best.workShare)} of the ${measure === 'reps' ? 'reps' : 'distance'}`;
  const shares = loadKg ? `${work}, ${percentText(best.loadShare)} of the load` : work;
  const load = best.loadKg ? ` at ${loadText(best.loadKg, units)}` : '';
  const gap = readiness.share < 1 ? ` (${shares})` : '';
  return `Best: ${amountText(readiness, best.amount)}${load} on ${dayAndMonth(best.day)}${gap}.`;
}
