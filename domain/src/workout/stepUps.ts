import { loadText, paceText } from '../athlete/units';
import { exerciseOf } from '../catalog/exercises';
import { type Units } from '../model/vocabulary';
import { type Block, type Item } from '../model/workout';
import { doseText, spanText } from './describe';
import { mainBlocksOf } from './items';

const MAX_LINES = 3;

const grew = (before: number | undefined, now: number | undefined): boolean =>
  before !== undefined && now !== undefined && now > before;

function blockSteps(before: Block, now: Block): (string | false)[] {
  if (before.format !== now.format) return [];
  const unit = { straight: 'sets', interval: now.items.length > 1 ? 'rounds' : 'intervals' }[
    now.format as string
  ];
  const [cap, oldCap] = [spanText(now.timeCapSec ?? 0), spanText(before.timeCapSec ?? 0)];
  const [rest, oldRest] = [spanText(now.restSec ?? 0), spanText(before.restSec ?? 0)];
  return [
    grew(before.rounds, now.rounds) &&
      `${now.rounds} ${unit ?? 'rounds'}, up from ${before.rounds}`,
    now.format === 'amrap' &&
      grew(before.timeCapSec, now.timeCapSec) &&
      `AMRAP of ${cap}, up from ${oldCap}`,
    grew(now.restSec, before.restSec) && `${rest} rest, down from ${oldRest}`,
  ];
}

function itemSteps(before: Item, now: Item, units: Units): (string | false)[] {
  const { name } = exerciseOf(now.exerciseId);
  const more = (['reps', 'distanceM', 'durationSec'] as const).some((key) =>
    grew(before[key], now[key]),
  );
  const [load, oldLoad] = [loadText(now.loadKg ?? 0, units), loadText(before.loadKg ?? 0, units)];
  const [pace, oldPace] = [
    paceText(now.paceSecPerKm ?? 0, units),
    paceText(before.paceSecPerKm ?? 0, units),
  ];
  return [
    grew(before.loadKg, now.loadKg) && `${name} at ${load}, up from ${oldLoad}`,
    more &&
      `${name}: ${doseText(now)}, up from ${doseText(before).replace(/ (reps?|a side)$/, '')}`,
    grew(now.paceSecPerKm, before.paceSecPerKm) && `${name} at ${pace}, faster than ${oldPace}`,
  ];
}

/** The ways in which a workout asks more than an earlier one of its family, in a few lines. */
export function stepUps(before: readonly Block[], now: readonly Block[], units: Units): string[] {
  const earlier = mainBlocksOf({ blocks: before });
  const lines = mainBlocksOf({ blocks: now }).flatMap((block, index) => {
    const old = earlier.find(({ title }) => title && title === block.title) ?? earlier[index];
    if (!old) return [];
    const items = block.items.flatMap((item, place) => {
      const same = (other: Item | undefined): boolean => other?.exerciseId === item.exerciseId;
      const match = same(old.items[place]) ? old.items[place] : old.items.find(same);
      return match ? itemSteps(match, item, units) : [];
    });
    return [...blockSteps(old, block), ...items];
  });
  return [...new Set(lines.filter((line) => line !== false))].slice(0, MAX_LINES);
}
