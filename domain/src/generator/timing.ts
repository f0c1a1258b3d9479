import { sumOf } from '../model/arithmetic';
import { type Block } from '../model/workout';
import { mainSecOf } from '../workout/bookendTime';
import { BLOCK_CHANGE_SEC } from '../workout/estimate';
import { type Making } from './making';
import { oneOf, type Random } from './random';
import { blockOf, type Way } from './sizing';
import { volumeShare } from './volume';
import { type Idea, missMin, timeAllowed } from './whole';

/** From each length, the rest between two blocks. */
const BLOCK_RESTS = [
  { fromMin: 60, sec: 180 },
  { fromMin: 40, sec: 120 },
  { fromMin: 30, sec: 60 },
];
/** So many ways to fill the time are drawn, unless one is faultless. */
const MOST_DRAWS = 16;
/** Blocks count as even while the longest is within this of the shortest. */
const EVEN_BLOCKS_RATIO = 1.35;
/** In minutes off the time: each minute of unevenness, and passing a cap or a design's counts twice over. */
const FAULT_MIN = { uneven: 0.5, strain: 60 };

/** One way for each block, within `[least, most]` seconds in all. Each leaves a time that the later ones can fill. */
function drawn(
  blocks: readonly Way[][],
  [leastSec, mostSec]: readonly [number, number],
  random: Random,
): Way[] | undefined {
  const [ways = [], ...later] = blocks;
  if (blocks.length === 0) return [];
  const from = leastSec - sumOf(later.map((each) => each.at(-1)?.sec ?? 0));
  const to = mostSec - sumOf(later.map((each) => each[0]?.sec ?? 0));
  const way = oneOf(
    ways.filter(({ sec }) => sec >= from && sec <= to),
    random,
  );
  if (!way) return undefined;
  // Blocks that have a variant in common are set alike.
  const alike = later.map((each) => {
    const same = each.filter(({ variant }) => variant === way.variant);
    return same.length > 0 ? same : each;
  });
  const others = drawn(alike, [leastSec - way.sec, mostSec - way.sec], random);
  return others && [way, ...others];
}

/** Of each block's ways, those that together fill the time best, within the caps if they can. */
export function bestTimed(
  blocks: Way[][],
  { request, setting, random }: Making,
): Pick<Idea, 'main' | 'strain'> | undefined {
  const { durationMin } = request;
  const restAfterSec = BLOCK_RESTS.find(({ fromMin }) => durationMin >= fromMin)?.sec;
  const sec = mainSecOf(durationMin) - (blocks.length - 1) * (restAfterSec ?? BLOCK_CHANGE_SEC);
  const [under, over] = timeAllowed(durationMin);
  for (const ways of blocks) ways.sort((a, b) => a.sec - b.sec);
  let best: (Pick<Idea, 'main' | 'strain'> & { faults: number }) | undefined;
  for (let draw = 0; draw < MOST_DRAWS && best?.faults !== 0; draw++) {
    const ways = drawn(blocks, [sec - under, sec + over], random);
    if (!ways && blocks.length === 1) break;
    if (!ways) continue;
    const spans = ways.map((way) => way.sec);
    const unevenMin = (Math.max(...spans) - EVEN_BLOCKS_RATIO * Math.min(...spans)) / 60;
    const missedMin = missMin(sumOf(spans) - sec, durationMin);
    const offMin = missedMin + Math.max(0, Math.round(FAULT_MIN.uneven * unevenMin));
    const stretch = Math.max(1, ...ways.map((way) => way.stretch));
    if (best && offMin + FAULT_MIN.strain * (stretch - 1) >= best.faults) continue;
    const main = ways.map((way, place): Block => {
      const block = blockOf(way);
      if (place < ways.length - 1) block.restAfterSec = restAfterSec;
      return block;
    });
    const strain = Math.max(stretch, volumeShare(main, setting.trainee));
    const faults = offMin + FAULT_MIN.strain * (strain - 1);
    if (!best || faults < best.faults)
      best = { main, strain: strain + Math.max(0, missedMin - 1) / FAULT_MIN.strain, faults };
  }
  return best;
}
