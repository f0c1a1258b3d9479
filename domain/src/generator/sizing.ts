import { type Trainee } from '../athlete/trainee';
import { sumOf } from '../model/arithmetic';
import { ROUNDS } from '../model/limits';
import { type Format } from '../model/vocabulary';
import { type Block } from '../model/workout';
import { roundSec } from '../workout/doses';
import { blockSec, expectedRounds, itemSec } from '../workout/estimate';
import { isBarOrSled } from '../workout/fitBlock';
import { unbrokenRunSec } from '../workout/targets';
import { type Chosen, isPiece } from './choose';
import { type BlockDesign, isWithin, type Range, type Variant, whoIs } from './designs/design';
import { isEngine } from './intent';
import { type Making } from './making';
import { type GeneratorRequest, isRunItem } from './request';
import { type Sharing, sharingOf } from './sharing';
import { writeBlock } from './writeBlock';

/** One way to set a block. */
export interface Way {
  written: Block;
  variant: Variant;
  /** Rounds, or an AMRAP's minutes. */
  count: number;
  restSec?: number;
  sec: number;
  /** How many times over, or under, its design's rounds or minutes it is. */
  stretch: number;
}

// Node 20 is many times slower to add fields to a spread copy.
export function blockOf({
  written,
  count,
  restSec,
}: Pick<Way, 'written' | 'count' | 'restSec'>): Block {
  if (written.format === 'amrap') return Object.assign({}, written, { timeCapSec: count * 60 });
  const hasRest = count > 1 || written.format === 'interval';
  return Object.assign({}, written, { rounds: count, restSec: hasRest ? restSec : undefined });
}

/** Where no design fills the time as it is written, its counts may go this far past their range, a step at a time. */
export const STRETCHES = [1.5, 3, 20];

/** Fewer rounds are no test of pace, and more are tedious. */
const AMRAP_ROUNDS: Range = [2.5, 6.5];
const ROUND_MINUTES = [6, 7, 8, 9, 10, 12, 14, 15, 16, 18, 20, 22, 24, 25, 30];
/** Partners who swap places should each take about as long. */
const SWAP_SHARE: Range = [0.4, 0.58];

/** The rests that a set earns. A beginner's sets are short and light, and need less. */
const SET_RESTS_SEC = {
  heavy: { beginner: [90, 120], trained: [120, 150, 180] },
  loaded: { beginner: [60, 90], trained: [90, 120] },
  light: { beginner: [60, 90], trained: [60, 90] },
};
/** A workout shorter than this has time for only the shortest rests. */
const SHORT = { underMin: 30, restsSec: [60, 90], mostAfterListSec: 150 };
const SHORTEST = { underMin: 15, restsSec: [30, 45, 60], heavyRestsSec: [45, 60, 75] };
const TWO_SETS_UP_TO_MIN = 35;
const AFTER_TURNS_RESTS_SEC = [30, 60];
const ANY_RESTS_SEC = [60, 90, 120, 150, 180];
/** A beginner's most sets, and most minutes of an AMRAP. */
const BEGINNER_MOST: Partial<Record<Format, number>> = { straight: 4, amrap: 20 };
/** Two lifts do not earn the longer rest. */
const LONGER_REST_FROM_LIFTS = 3;
/** Shorter runs on a treadmill are all starting and stopping. Only a short workout, or sets with rest, may have them by distance. */
const TREADMILL = { leastSec: 60, leastM: 300, leastInSetsM: 200, fromMin: 35 };

/** Over 1 outside the range. */
const pastRange = (value: number, [least, most]: Range): number =>
  Math.max(value / most, least / value);

function setRestsSec({ items }: Block, { trainee, durationMin }: GeneratorRequest): number[] {
  const isShort = durationMin < SHORT.underMin;
  if (items.some((item) => isBarOrSled(item) && (item.anchor || (item.raceLoadShare && !isShort))))
    return SET_RESTS_SEC.heavy[whoIs(trainee)].filter(
      (sec) => !isShort || items.length === 1 || sec <= SHORT.mostAfterListSec,
    );
  if (durationMin < SHORTEST.underMin)
    return items.some(({ rampSets }) => rampSets) ? SHORTEST.heavyRestsSec : SHORTEST.restsSec;
  const isLongList = items.filter(({ loadKg }) => loadKg).length >= LONGER_REST_FROM_LIFTS;
  if (isShort) return SHORT.restsSec.slice(isLongList && trainee.level !== 'beginner' ? 1 : 0);
  const rests =
    SET_RESTS_SEC[items.some(({ loadKg }) => loadKg) ? 'loaded' : 'light'][whoIs(trainee)];
  return items.length < LONGER_REST_FROM_LIFTS ? rests.slice(0, 1) : rests;
}

function restsOf(
  block: Block,
  sharing: Sharing | undefined,
  request: GeneratorRequest,
  mostStretch: number,
): (number | undefined)[] {
  const { format, items, restSec } = block;
  const { trainee } = request;
  if (format === 'straight' && mostStretch === STRETCHES.at(-1)) return ANY_RESTS_SEC;
  const rests = format === 'straight' ? setRestsSec(block, request) : [restSec];
  // Partners who take turns at each lift have rested already.
  if (format === 'straight' && sharing === 'turns') return AFTER_TURNS_RESTS_SEC;
  if (sharing !== 'sets' && sharing !== 'relay' && sharing !== 'outAndBack') return rests;
  // One's rest lasts as long as the other's set.
  const setSec = roundSec(sumOf(items.map((item) => itemSec(item, trainee))), Math.ceil);
  return [...new Set(rests.map((sec = 0) => Math.max(sec, setSec)))];
}

function countRange(
  { format, count: [least, most] }: BlockDesign,
  { trainee: { level }, durationMin }: GeneratorRequest,
  sharing?: Sharing,
): Range {
  // Sets that partners take in turns last twice as long, so a short workout has room for only two.
  const isDoubled =
    format === 'straight' && sharing === 'turns' && durationMin <= TWO_SETS_UP_TO_MIN;
  const cap = level === 'beginner' ? BEGINNER_MOST[format] : undefined;
  return [isDoubled ? Math.min(least, 2) : least, Math.min(most, cap ?? most)];
}

/** Whether the runs or machines take their due part of a round, beside the other moves. */
function isBalanced(
  block: Block,
  chosen: readonly Chosen[],
  range: Range | undefined,
  trainee: Trainee,
): boolean {
  const pieces = chosen.map((each) => isPiece(each) && isEngine(each.exercise));
  if (!range || !pieces.includes(true)) return true;
  const pieceSec = sumOf(
    block.items.map((item, place) => (pieces[place] ? itemSec(item, trainee) : 0)),
  );
  const roundSec = blockSec(
    { order: 0, role: 'main', format: 'for_time', items: block.items },
    trainee,
  );
  return isWithin(pieceSec / roundSec, range);
}

/** The athlete can do each run without a break, and a treadmill has time to get up to speed. */
function areRunsFit({ items, format }: Block, { trainee, durationMin }: GeneratorRequest): boolean {
  const leastInRoundsM = durationMin >= TREADMILL.fromMin ? TREADMILL.leastM : 0;
  const leastM = format === 'straight' ? TREADMILL.leastInSetsM : leastInRoundsM;
  return items.filter(isRunItem).every((run) => {
    const { exerciseId, distanceM = Infinity, durationSec = Infinity } = run;
    const isBrief = durationSec < TREADMILL.leastSec || distanceM < leastM;
    return itemSec(run, trainee) <= unbrokenRunSec(trainee) && (exerciseId === 'run' || !isBrief);
  });
}

function waysWith(
  design: BlockDesign,
  chosen: readonly Chosen[],
  variant: Variant,
  making: Making,
  mostStretch: number,
): Way[] {
  const { request, partner } = making;
  const stretched = mostStretch > 1;
  const { trainee } = making.setting;
  const sharing = partner && sharingOf(design, chosen, variant, making.setting);
  if (partner && !sharing) return [];
  const written = writeBlock(design, chosen, variant, sharing, making);
  const pieceShare = sharing === 'swap' ? SWAP_SHARE : design.pieceShare;
  if (
    !areRunsFit(written, request) ||
    (!stretched && !isBalanced(written, chosen, pieceShare, trainee))
  )
    return [];

  const range = countRange(design, request, sharing);
  const [from, to] = [
    Math.ceil(range[0] / mostStretch),
    Math.min(ROUNDS.max, range[1] * mostStretch),
  ];
  const isAmrap = design.format === 'amrap';
  const roundsAMinute = isAmrap && expectedRounds(blockOf({ written, count: 1 }), trainee);
  const ways: Way[] = [];
  for (const restSec of restsOf(written, sharing, request, mostStretch)) {
    // Each round adds the same time, so two estimates give them all.
    const firstSec = blockSec(blockOf({ written, count: 1, restSec }), trainee);
    const eachSec = blockSec(blockOf({ written, count: 2, restSec }), trainee) - firstSec;
    for (let count = from; count <= to; count++) {
      const sec = firstSec + (count - 1) * eachSec;
      if (sec > request.durationMin * 60) break;
      const stretch = Math.max(
        pastRange(count, range),
        roundsAMinute ? pastRange(count * roundsAMinute, AMRAP_ROUNDS) : 0,
      );
      if (stretch <= mostStretch && (stretched || !isAmrap || ROUND_MINUTES.includes(count)))
        ways.push({ written, variant, count, restSec, sec, stretch });
    }
  }
  return ways;
}

/** Every way to set a block with these exercises. A `mostStretch` over 1 also gives those that a coach would not choose. */
export function waysOf(
  design: BlockDesign,
  menu: readonly Chosen[],
  making: Making,
  mostStretch: number,
): Way[] {
  const { trainee, durationMin } = making.request;
  const variants = (design.variants ?? [{}]).filter(
    ({ who, minutes, forPartners }) =>
      (!forPartners || making.partner) &&
      (!who || who === whoIs(trainee)) &&
      (!minutes || mostStretch > 1 || isWithin(durationMin, minutes)),
  );
  const ways: Way[] = [];
  const isLastResort =
    design.format === 'straight' && !menu.some(isPiece) && mostStretch === STRETCHES.at(-1);
  const fewest = isLastResort ? 1 : Math.min(design.fewest ?? Infinity, menu.length);
  for (let take = fewest; take <= menu.length; take++)
    for (const variant of variants)
      ways.push(...waysWith(design, menu.slice(0, take), variant, making, mostStretch));
  return ways;
}
