import { LEVEL_SCALE } from '../athlete/levels';
import { LIGHT_SHARE } from '../athlete/loads';
import { type Exercise } from '../model/exercise';
import { DURATION_MIN } from '../model/limits';
import { type Block, type Item } from '../model/workout';
import { capitalised, listOf } from '../text/words';
import { doseText, implementText, pacePart } from '../workout/describe';
import { roundDose, roundSec } from '../workout/doses';
import { suitedToFormat } from '../workout/fitBlock';
import { sidesOf } from '../workout/lifting';
import { type Setting } from '../workout/setting';
import { withPace } from '../workout/targets';
import { type Chosen, isPiece, type Turn } from './choose';
import { type BlockDesign, type Variant } from './designs/design';
import { isEngine } from './intent';
import { type Making } from './making';
import { mostRpe, RPE } from './request';
import { needsTurns, type Sharing, SHARING_NOTES } from './sharing';
import { tempoOf, withRampSets } from './strengthSets';

/** A bike shows no useful distance, so a piece in metres becomes the whole minutes that running it takes. */
const METRES_PER_MIN = 200;
const WALK_RPE = { rest: 2, brisk: 3 };
/** The times that a coach would write for a turn of floor work. */
const TURNS_SEC = [30, 45, 60, 75, 90];
const TURN_ROUNDS_DOWN_SEC = 7;
/** From this many usual sets in a row, breaks add a share of the time. A station's time from races has them already. */
const LONG_SET = { sets: 1.9, breaksShare: 0.35 };
const AT_ONE_PACE: readonly Sharing[] = ['together', 'runAndFloor', 'alongside'];
const NOTES = {
  sides: 'Half the time on each side.',
  hands: 'Change hands halfway.',
  sled: 'Warm up with a length at half this load.',
};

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
  { exercise, loadShare, move }: Chosen,
  design: BlockDesign,
  { request }: Making,
): number {
  const { movement, pattern, equipment } = exercise;
  if (movement === 'walk') return equipment || move.piece ? WALK_RPE.brisk : WALK_RPE.rest;
  const isSets = design.format === 'straight';
  const isHard = isSets && pattern !== 'core' && pattern !== 'cardio' && loadShare >= LIGHT_SHARE;
  return Math.min(mostRpe(request, isSets), design.rpe ?? (isHard ? RPE.hard : RPE.steady));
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
  if (sharing && AT_ONE_PACE.includes(sharing) && own.paceSecPerKm)
    return (theirs.paceSecPerKm ?? 0) > own.paceSecPerKm ? theirs : own;
  const [ownPace, theirPace] = [own, theirs].map((each) => pacePart(each, setting.trainee.units));
  return ownPace === theirPace ? own : { ...own, note: `Partner: ${theirPace}` };
}

/** What a partner does in a set, where it differs by more than the load. */
function partnerNote(
  own: Item,
  { exercise, item, amount }: Turn,
  { trainee }: Setting,
): string | undefined {
  const { id, name, measure } = exercise;
  const dose = roundDose(exercise, measure, amount, trainee);
  const isSame = id === own.exerciseId;
  if (isSame && (measure !== 'reps' || dose === own.reps)) return undefined;
  const parts = [
    !isSame && name,
    doseText({ exerciseId: id, [measure]: dose }),
    !isSame && item.loadKg && implementText(id, item.loadKg, trainee.units),
  ];
  return `Partner: ${parts.filter(Boolean).join(', ')}.`;
}

function itemOf(
  chosen: Chosen,
  design: BlockDesign,
  variant: Variant,
  amount: Partial<Item>,
  sharing: Sharing | undefined,
  making: Making,
): Item {
  const { move, exercise, partner } = chosen;
  const { request } = making;
  const { loadKg, raceLoadShare } = chosen.item;
  const item: Item = { exerciseId: exercise.id, ...amount };
  if (move.part && move.part !== exercise.id)
    Object.assign(item, { replaces: move.part, standsInFor: move.part });
  const takesTurns = sharing === 'turns' || sharing === 'together';
  if (takesTurns && needsTurns(chosen)) item.inTurns = true;
  if (isEngine(exercise)) {
    // A short turn on a machine between other moves is quicker than a long piece.
    const zone = move.piece || move.part ? (variant.zone ?? design.zone ?? 'race') : 'threshold';
    item.paceZone = request.ease ? 'easy' : zone;
    return paced(item, sharing, making);
  }
  item.rpe = effortOf(chosen, design, making);
  if (loadKg) item.loadKg = loadKg;
  if (raceLoadShare) item.raceLoadShare = raceLoadShare;
  if (partner?.exercise === exercise && partner.item.loadKg)
    item.partnerLoadKg = partner.item.loadKg;
  if (move.anchor && loadKg) item.anchor = true;
  if (item.reps && item.reps >= LONG_SET.sets * chosen.amount && !variant.ladder)
    Object.assign(item, inSets(chosen));
  if (item.durationSec && changesSides(exercise)) item.note = NOTES.sides;
  else if (exercise.pattern === 'carry' && exercise.grip === 'one_hand') item.note = NOTES.hands;
  else if (exercise.equipment === 'sled' && design.format === 'straight') item.note = NOTES.sled;
  if (design.format !== 'straight') return item;
  if (!request.ease && !(move.part && request.durationMin === DURATION_MIN.min))
    Object.assign(item, tempoOf(chosen, making.setting));
  const theirs =
    !move.part && partner && making.partner && partnerNote(item, partner, making.partner);
  if (theirs) item.note = item.note ? `${item.note} ${theirs}` : theirs;
  return item;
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
  const written = ladder.flatMap((rung) =>
    chosen.map((each) =>
      itemOf(each, design, variant, amountOf(each, variant, rung, making), sharing, making),
    ),
  );
  const items = format === 'straight' ? withRampSets(written, making) : written;
  const title = design.title ?? (format === 'straight' ? liftsTitle(chosen) : undefined);
  const note = sharing ? SHARING_NOTES[sharing] : design.note;
  return suitedToFormat(
    { order: 0, role: 'main', title, note, format, workSec, restSec, items },
    making.setting,
  );
}
