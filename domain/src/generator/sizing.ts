import { zonesOf } from '../athlete/paces';
import { type Trainee, traineeOf } from '../athlete/trainee';
import { exerciseOf } from '../catalog/exercises';
import { sumOf } from '../model/arithmetic';
import { type Format } from '../model/vocabulary';
import { type Block, type Item } from '../model/workout';
import { type BlockSpec } from '../model/workoutSpec';
import { blockSec, expectedRounds, itemSec } from '../workout/estimate';
import { type BlockSetting, fitBlock, isBarOrSled } from '../workout/fitBlock';
import { itemsOf } from '../workout/items';
import { idealItem, prescribe } from '../workout/prescribe';
import { type Setting } from '../workout/setting';
import { unbrokenRunSec, withPace } from '../workout/targets';
import { chooseExercises } from './choose';
import { type BlockDesign, type Chosen, type Variant } from './designs/design';
import { blockIntent, isLight, loadShares } from './intent';
import { oneOf, type Random } from './random';
import { type GeneratorRequest, isRunItem, settingOf } from './request';

/** What every block of one workout is made with. */
export interface Making {
  request: GeneratorRequest;
  setting: BlockSetting;
  partnerSetting?: BlockSetting;
  random: Random;
}

export function makingOf(request: GeneratorRequest, random: Random): Making {
  const { trainee, style, partner } = request;
  const setting = settingOf(request);
  if (style !== 'partner') return { request, setting, random };
  const { level, sex, units } = trainee;
  // With no logs, the day changes nothing.
  const partnerSetting = settingOf(
    request,
    traineeOf({ level, sex, units, ...partner }, [], '2000-01-01'),
  );
  return { request, setting, partnerSetting, random };
}

/** The item with the partner's load beside the athlete's. `baseLoadShare` is its intent, for a lift. */
export function withPartnerLoad(
  item: Item,
  format: Format,
  partner: Setting,
  light = false,
  baseLoadShare?: number,
): Item {
  const { exerciseId } = item;
  const shares = loadShares(exerciseOf(exerciseId), partner.trainee, light);
  const ideal = idealItem(
    { exerciseId, ...shares, ...(baseLoadShare && { baseLoadShare }) },
    format,
    partner,
  );
  const partnerLoadKg = ideal.loadKg && prescribe(ideal, format, partner)?.loadKg;
  return partnerLoadKg ? { ...item, partnerLoadKg } : item;
}

/** With a partner, runs go at the slower one's pace. */
function fitForBoth(
  spec: BlockSpec,
  light: boolean,
  { setting, partnerSetting: partner }: Making,
): Block {
  const own = fitBlock(spec, setting);
  if (!partner) return own;
  const isSlower = zonesOf(partner.trainee).fiveKm > zonesOf(setting.trainee).fiveKm;
  const items = own.items.map((item, index) =>
    isRunItem(item) && isSlower && !spec.workSec
      ? withPace(item, partner.trainee)
      : withPartnerLoad(item, spec.format, partner, light, spec.items[index]?.baseLoadShare),
  );
  return { ...own, items };
}

/** A block may miss its time by this share of the whole workout's. An AMRAP's minutes are free, so it has no need to. */
const SLACK = 0.045;
const AMRAP_ROUNDS = { least: 1.4, good: 2.3, most: 6.5 };
const USUAL_SETS = { least: 3, most: 5, mostOfSupport: 4 };
/** The most rest that a set earns without a bar or sled. */
const MOST_REST_SEC = { handWeights: 120, bodyweight: 90 };
/** From this length, two moves are too few for a conditioning block. */
const THREE_MOVES_FROM_SEC = 10 * 60;

/** In a long block, shorter runs than this are all starting and stopping. */
const LONG_BLOCK = { fromSec: 25 * 60, leastM: 400 };

/** Easy work needs no rest, so it is broken up as little as may be. */
const MOST_EASY_PIECES = 2;

const formOf = ({ items, workSec, rounds }: Block): string =>
  [items.length, items[0]?.distanceM, workSec, rounds].join();

/** Endurance work is mostly running or machines. Stamina work needs stations that are more than tokens. */
const ENGINE_SHARE = { leastOfEndurance: 0.5, mostOfStamina: 0.62 };

function engineShare(block: Block, trainee: Trainee): number {
  const engineSec = sumOf(block.items.map((item) => (item.paceZone ? itemSec(item, trainee) : 0)));
  return (engineSec * expectedRounds(block, trainee)) / blockSec(block, trainee);
}

/** How many things a coach would rather change. `like` is an earlier part, whose form this one should keep. */
function awkwardness(block: Block, trainee: Trainee, like?: Block): number {
  const { format, items, rounds = 1, restSec = 0 } = block;
  const isLoaded = items.some(({ loadKg }) => loadKg);
  const faults =
    format === 'straight'
      ? [
          rounds < USUAL_SETS.least || rounds > USUAL_SETS.most,
          !items.some(isBarOrSled) &&
            restSec > MOST_REST_SEC[isLoaded ? 'handWeights' : 'bodyweight'],
          items.some(isBarOrSled) && restSec < MOST_REST_SEC.bodyweight,
          !items[0]?.anchor && rounds > USUAL_SETS.mostOfSupport,
          !!items[0]?.anchor && rounds > USUAL_SETS.mostOfSupport && items.length > 2,
          items.length === 1 && !items.some(isBarOrSled),
        ]
      : [
          items.length === 2 && blockSec(block, trainee) >= THREE_MOVES_FROM_SEC,
          format === 'amrap' && expectedRounds(block, trainee) < AMRAP_ROUNDS.good,
          format === 'amrap' && expectedRounds(block, trainee) > AMRAP_ROUNDS.most,
          format === 'amrap' && engineShare(block, trainee) > ENGINE_SHARE.mostOfStamina,
          format === 'interval' &&
            !block.workSec &&
            engineShare(block, trainee) < ENGINE_SHARE.leastOfEndurance,
          format === 'interval' &&
            (items[0]?.distanceM ?? Infinity) < LONG_BLOCK.leastM &&
            items.length > 1 &&
            blockSec(block, trainee) >= LONG_BLOCK.fromSec,
          items.length === 1 && items[0]?.paceZone === 'easy' && rounds > MOST_EASY_PIECES,
          !!like && formOf(block) !== formOf(like),
        ];
  return faults.filter(Boolean).length;
}

/** Each way to set the block with one variant. */
function waysOf(
  design: BlockDesign,
  chosen: readonly Chosen[],
  variant: Variant,
  making: Making,
): Block[] {
  const { trainee } = making.setting;
  const ways: Block[] = [];
  const [least, most] = design.count;
  const takes = (design.takes ?? [design.moves.length]).filter((take) => take <= chosen.length);
  const whole =
    takes.length > 0 &&
    fitForBoth(
      blockIntent(design, chosen, variant, making.request),
      isLight(design, making.request),
      making,
    );
  if (
    !whole ||
    whole.items.some((item) => isRunItem(item) && itemSec(item, trainee) > unbrokenRunSec(trainee))
  )
    return ways;
  for (const take of takes) {
    const items = whole.items.filter((_, index) => index % chosen.length < take);
    for (let count = least; count <= most; count++)
      ways.push(
        design.format === 'amrap'
          ? { ...whole, items, timeCapSec: count * 60 }
          : { ...whole, items, rounds: count },
      );
  }
  return ways;
}

function lowest(blocks: readonly Block[], scoreOf: (block: Block) => number): Block[] {
  const scores = blocks.map(scoreOf);
  const least = Math.min(...scores);
  return blocks.filter((_, index) => scores[index] === least);
}

/** A designed block with exercises, set to take about `sec`. */
export function sizedBlock(
  design: BlockDesign,
  sec: number,
  others: readonly Block[],
  making: Making,
  like?: Block,
): Block | undefined {
  const { setting, partnerSetting, random } = making;
  const elsewhere = itemsOf(others).map(({ exerciseId }) => exerciseOf(exerciseId));
  const settings = partnerSetting ? [setting, partnerSetting] : [setting];
  const chosen = chooseExercises(design, {
    settings,
    elsewhere,
    sec,
    light: isLight(design, making.request),
    random,
  });
  const { trainee } = setting;
  const ways = (design.variants ?? [{}])
    .flatMap((variant) => waysOf(design, chosen, variant, making))
    .filter(
      (block) => block.format !== 'amrap' || expectedRounds(block, trainee) >= AMRAP_ROUNDS.least,
    );
  const slackSec = design.format === 'amrap' ? 0 : SLACK * making.request.durationMin * 60;
  const onTime = lowest(ways, (block) =>
    Math.max(slackSec, Math.abs(blockSec(block, trainee) - sec)),
  );
  return oneOf(
    lowest(onTime, (block) => awkwardness(block, trainee, like)),
    random,
  );
}
