import { LEVEL_SCALE } from '../athlete/levels';
import { LIGHT_SHARE } from '../athlete/loads';
import { type Trainee } from '../athlete/trainee';
import { type Exercise } from '../model/exercise';
import { DURATION_MIN } from '../model/limits';
import { type Pattern } from '../model/vocabulary';
import { type Block, type Item } from '../model/workout';
import { capitalised, listOf } from '../text/words';
import { doseText, pacePart } from '../workout/describe';
import { roundDose, roundSec } from '../workout/doses';
import { suitedToFormat } from '../workout/fitBlock';
import { sidesOf } from '../workout/lifting';
import { withPace } from '../workout/targets';
import { type Chosen, isPiece } from './choose';
import { type BlockDesign, type Variant } from './designs/design';
import { isEngine } from './intent';
import { type Making } from './making';
import { mostRpe, RPE } from './request';
import { type Sharing, SHARING_NOTES } from './sharing';

/** A bike shows no useful distance, so a piece in metres becomes the whole minutes that running it takes. */
const METRES_PER_MIN = 200;
const WALK_RPE = { rest: 2, brisk: 3 };
/** The times that a coach would write for a turn of floor work. */
const TURNS_SEC = [30, 45, 60, 75, 90];
const TURN_ROUNDS_DOWN_SEC = 7;
/** A rep that takes this long already has its tempo. */
const SLOW_FORM_SEC = 4;
const TEMPOS = {
  slow: { note: 'Take 3 s to lower each rep.', slowSec: 1.5 },
  light: {
    note: 'Your weight is light for this, so take 3 s to lower it and pause for 1 s.',
    slowSec: 2.5,
  },
};
/** From this many usual sets in a row, breaks add a share of the time. A station's time from races has them already. */
const LONG_SET = { sets: 1.9, breaksShare: 0.35 };
const FULL_LOAD_SHARE = 0.9;
const NOTES = {
  sides: 'Half the time on each side.',
  hands: 'Change hands halfway.',
  sled: 'Warm up with a length at half this load.',
};
const LEG_PATTERNS: readonly Pattern[] = ['squat', 'hinge', 'lunge'];

function amountOf(
  chosen: Chosen,
  variant: Variant,
  rung: number,
  { setting }: Making,
): Partial<Item> {
  const { exercise, amount } = chosen;
  const { measure } = exercise;
  const { distanceM, durationSec, workSec, size = 1 } = variant;
  if (workSec) return { durationSec: workSec };
  if (variant.ladder && !durationSec)
    return {
      reps:
        sidesOf(exercise) *
        Math.round((rung * LEVEL_SCALE[setting.trainee.level]) / sidesOf(exercise)),
    };
  if (isPiece(chosen) && durationSec) return { durationSec: durationSec * rung };
  if (isPiece(chosen) && distanceM)
    return measure === 'distanceM'
      ? { distanceM }
      : { durationSec: 60 * Math.max(1, Math.round(distanceM / METRES_PER_MIN)) };
  if (measure === 'durationSec')
    return {
      durationSec:
        TURNS_SEC.find((sec) => sec >= amount * size - TURN_ROUNDS_DOWN_SEC) ??
        roundSec(amount * size),
    };
  // A carry goes by whole lengths. So does a sled, whose one length is already half the race's.
  const lengths = exercise.equipment === 'sled' ? size / 2 : size;
  const isByLength = exercise.equipment === 'sled' || exercise.pattern === 'carry';
  const times = isByLength ? Math.max(1, Math.round(lengths)) : size;
  return { [measure]: roundDose(exercise, measure, amount * times, setting.trainee) };
}

function effortOf(
  { exercise, loadShare }: Chosen,
  design: BlockDesign,
  { request }: Making,
): number {
  const { movement, pattern, equipment } = exercise;
  if (movement === 'walk') return equipment ? WALK_RPE.brisk : WALK_RPE.rest;
  const isSets = design.format === 'straight';
  const isHard = isSets && pattern !== 'core' && pattern !== 'cardio' && loadShare >= LIGHT_SHARE;
  return Math.min(mostRpe(request, isSets), design.rpe ?? (isHard ? RPE.hard : RPE.steady));
}

/** A slow descent keeps a set hard when the weight is light, as hand weights soon are for the legs. */
function tempoOf({ exercise, loadShare }: Chosen, { level }: Trainee): Partial<Item> | undefined {
  const { pattern, equipment, uses, secPerUnit, station, perSide, grip } = exercise;
  if (!uses.includes('lift') || station || secPerUnit >= SLOW_FORM_SEC) return undefined;
  if (loadShare < LIGHT_SHARE) return TEMPOS.light;
  // One leg, or two weights past a beginner's, make it hard enough once the load is right.
  const isFullyLoaded =
    !!equipment &&
    (perSide || (grip === 'pair' && level !== 'beginner')) &&
    loadShare >= FULL_LOAD_SHARE;
  const isEasyForLegs = LEG_PATTERNS.includes(pattern) && equipment !== 'barbell' && !isFullyLoaded;
  return isEasyForLegs ? TEMPOS.slow : undefined;
}

function inSets({ exercise, item }: Chosen): Partial<Item> {
  const note = `In sets of about ${doseText(item)}, with a few breaths between.`;
  return exercise.station
    ? { note }
    : { note, slowSec: exercise.secPerUnit * LONG_SET.breaksShare };
}

/** Timed work that is done one side after the other, and not by turns. */
const changesSides = ({ perSide, measure, grip }: Exercise): boolean =>
  !!perSide && (measure === 'durationSec' || grip === 'one_hand');

/** A run or machine at the athlete's pace, with a partner's beside it. Those who run together go at the slower one. */
function paced(item: Item, sharing: Sharing | undefined, { setting, partner }: Making): Item {
  const own = withPace(item, setting.trainee);
  if (!partner) return own;
  const theirs = withPace(item, partner.trainee);
  if ((sharing === 'together' || sharing === 'alongside') && own.paceSecPerKm)
    return (theirs.paceSecPerKm ?? 0) > own.paceSecPerKm ? theirs : own;
  const [ownPace, theirPace] = [own, theirs].map((each) => pacePart(each, setting.trainee.units));
  return ownPace === theirPace ? own : { ...own, note: `Partner: ${theirPace}` };
}

function itemOf(
  chosen: Chosen,
  design: BlockDesign,
  variant: Variant,
  amount: Partial<Item>,
  sharing: Sharing | undefined,
  making: Making,
): Item {
  const { move, exercise, partnerLoadKg } = chosen;
  const { request } = making;
  const { loadKg, raceLoadShare } = chosen.item;
  const item: Item = { exerciseId: exercise.id, ...amount };
  if (move.part && move.part !== exercise.id)
    Object.assign(item, { replaces: move.part, standsInFor: move.part });
  const takesTurns = sharing === 'turns' || sharing === 'together';
  if (takesTurns && !isPiece(chosen) && (!item.durationSec || exercise.equipment))
    item.inTurns = true;
  if (isEngine(exercise)) {
    // A short turn on a machine between other moves is quicker than a long piece.
    const zone = move.piece || move.part ? (variant.zone ?? design.zone ?? 'race') : 'threshold';
    item.paceZone = request.ease ? 'easy' : zone;
    return paced(item, sharing, making);
  }
  item.rpe = effortOf(chosen, design, making);
  if (loadKg) item.loadKg = loadKg;
  if (raceLoadShare) item.raceLoadShare = raceLoadShare;
  if (partnerLoadKg) item.partnerLoadKg = partnerLoadKg;
  if (move.anchor && loadKg) item.anchor = true;
  if (item.reps && item.reps >= LONG_SET.sets * chosen.amount && !variant.ladder)
    Object.assign(item, inSets(chosen));
  if (item.durationSec && changesSides(exercise)) item.note = NOTES.sides;
  else if (exercise.pattern === 'carry' && exercise.grip === 'one_hand') item.note = NOTES.hands;
  else if (exercise.equipment === 'sled' && design.format === 'straight') item.note = NOTES.sled;
  return design.format === 'straight' &&
    !request.ease &&
    !(move.part && request.durationMin === DURATION_MIN.min)
    ? Object.assign(item, tempoOf(chosen, request.trainee))
    : item;
}

/** "Squat, pull and core". */
function liftsTitle(chosen: readonly Chosen[]): string {
  const words = chosen.map(({ exercise: { movement, pattern } }) =>
    movement === 'calf' ? 'calves' : pattern,
  );
  return capitalised(listOf([...new Set(words)]));
}

/** The block as it goes on the whiteboard, but for its rounds or minutes. */
export function writeBlock(
  design: BlockDesign,
  chosen: readonly Chosen[],
  variant: Variant,
  sharing: Sharing | undefined,
  making: Making,
): Block {
  const { format } = design;
  const { workSec, restSec, ladder = [1] } = variant;
  const items = ladder.flatMap((rung) =>
    chosen.map((each) =>
      itemOf(each, design, variant, amountOf(each, variant, rung, making), sharing, making),
    ),
  );
  const title = design.title ?? (format === 'straight' ? liftsTitle(chosen) : undefined);
  const note = sharing ? SHARING_NOTES[sharing] : design.note;
  return suitedToFormat(
    { order: 0, role: 'main', title, note, format, workSec, restSec, items },
    making.setting,
  );
}
