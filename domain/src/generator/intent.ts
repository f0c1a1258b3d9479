import { LEVEL_SCALE } from '../athlete/levels';
import { liftOf } from '../athlete/lifts';
import { type Trainee } from '../athlete/trainee';
import { loadForReps } from '../log/liftOutings';
import { type Exercise } from '../model/exercise';
import { LEVELS, type PaceZone } from '../model/vocabulary';
import { type BlockSpec, type ItemSpec } from '../model/workoutSpec';
import { roundDose } from '../workout/doses';
import { sidesOf } from '../workout/lifting';
import { type BlockDesign, type Chosen, type Variant } from './designs/design';
import { type GeneratorRequest, mostRpe, RPE } from './request';

/** The intermediate base of a sled or sandbag, as a share of the Open load. The ball and the bells are the race's. */
const HEAVY_STATION_SHARE = 0.8;
export const EASED_LOAD_SHARE = 0.8;

/** A bike shows no useful distance, so a piece in metres becomes the whole minutes that running it takes. */
const METRES_PER_MIN = 200;
/** An intermediate's work in each minute of an EMOM. */
const MINUTE_WORK_SEC = 35;

/** For every lift but a main one with a barbell, whose design says. */
const LIFT_REPS = { both: 10, aSide: 8 };
/** The base of a lift that also serves in circuits is a load for tired reps. Rested sets take more. */
const OVER_CIRCUIT_LOAD = 1.15;
const REPS_LEFT = { strength: 2, usual: 3 };
const BEGINNER_TEMPO = 'The sets are short, so take 3 s to lower each rep.';
/** A rep that takes this long already has its tempo. */
const SLOW_FORM_SEC = 4;
const SLOW_TEMPO = 'Take 3 s to lower each rep, and pause for 1 s.';
/** Partners share a station, so each does less of it than they would alone. */
const TURN_SHARE = 0.7;
const REST_MINUTE = { durationSec: 45, rpe: 2 };
const MOBILITY_RPE = 3;
/** The effort of the work between runs in each zone. */
const ZONE_WORK_RPE: Record<PaceZone, number> = {
  easy: RPE.raceWeek,
  race: RPE.steady,
  threshold: RPE.steady,
  interval: RPE.hard,
};

/** Paces yield to the effort that the day allows. */
function zoneWithin(zone: PaceZone, request: GeneratorRequest): PaceZone {
  return mostRpe(request) <= RPE.easy ? 'easy' : zone;
}

/** An eased day, or a block at a talking effort, takes lighter loads. */
export const isLight = ({ zone }: Pick<BlockDesign, 'zone'>, { ease }: GeneratorRequest): boolean =>
  !!ease || zone === 'easy';

export function loadShares(
  { station, equipment, baseKg }: Exercise,
  { level }: Trainee,
  light: boolean,
): Partial<ItemSpec> {
  // The race's ball is light enough for any day.
  const share = light && station !== 'wall_ball' ? EASED_LOAD_SHARE : 1;
  if (!baseKg) return {};
  if (!station) return { baseLoadShare: share };
  const base = equipment === 'sled' || equipment === 'sandbag' ? HEAVY_STATION_SHARE : 1;
  return { raceLoadShare: share * base * LEVEL_SCALE[level] };
}

/** Fewer reps than a usual set, with the load that leaves two. The level scales the reps until the athlete's own lifts are known. */
function liftIntent({ exercise, mainReps }: Chosen, request: GeneratorRequest): Partial<ItemSpec> {
  const { trainee, ease } = request;
  const [sides, usualReps] = [sidesOf(exercise), exercise.dose / sidesOf(exercise)];
  const isBar = exercise.equipment === 'barbell';
  const reps = (isBar && mainReps) || (exercise.perSide ? LIFT_REPS.aSide : LIFT_REPS.both);
  const heavier =
    loadForReps(1, reps, REPS_LEFT.strength) / loadForReps(1, usualReps, REPS_LEFT.usual);
  const leastShare = exercise.uses.includes('circuit') ? OVER_CIRCUIT_LOAD : 0;
  const known = liftOf(exercise, trainee)?.known;
  const scale = known ? 1 : LEVEL_SCALE[trainee.level];
  return {
    reps: roundDose(exercise, 'reps', reps * sides * scale, trainee),
    baseLoadShare: ease ? EASED_LOAD_SHARE : Math.max(heavier, known ? 0 : leastShare),
    ...(mainReps && { anchor: true }),
  };
}

function amountOf(
  { exercise, sets = 1, piece }: Chosen,
  variant: Variant,
  rung: number | undefined,
  request: GeneratorRequest,
): Partial<ItemSpec> {
  const { measure, dose, station, pattern } = exercise;
  const { distanceM, durationSec, size = 1 } = variant;
  const scale = LEVEL_SCALE[request.trainee.level];
  if (piece && durationSec) return { durationSec: durationSec * (rung ?? 1) };
  if (piece && distanceM)
    return measure === 'distanceM'
      ? { distanceM }
      : { durationSec: 60 * Math.max(1, Math.round(distanceM / METRES_PER_MIN)) };
  if (variant.workSec) return {};
  if (rung) return { reps: Math.round(rung * scale) };
  // Holds, burpee jumps and lunges scale as reps do, though they are not measured in them.
  const isCounted =
    measure === 'reps' ||
    pattern === 'core' ||
    station === 'burpee_broad_jump' ||
    station === 'sandbag_lunge';
  const isDistance = measure === 'distanceM' && !isCounted && exercise.equipment !== 'sled';
  const turns = isDistance
    ? Math.round(sets * size)
    : exercise.equipment === 'sled'
      ? Math.ceil((sets * size) / 2)
      : sets * size;
  const amount = dose * turns * (isCounted && pattern !== 'mobility' ? scale : 1);
  return { [measure]: roundDose(exercise, measure, amount, request.trainee) };
}

function effortOf(
  { pattern }: Exercise,
  { format, zone }: BlockDesign,
  request: GeneratorRequest,
): number {
  if (pattern === 'mobility') return MOBILITY_RPE;
  const isSupport = format === 'straight' && (pattern === 'core' || pattern === 'carry');
  const wanted = zone ? ZONE_WORK_RPE[zone] : isSupport ? RPE.steady : RPE.hard;
  return Math.min(mostRpe(request, format === 'straight'), wanted);
}

function itemIntent(
  chosen: Chosen,
  block: BlockDesign,
  variant: Variant,
  rung: number | undefined,
  request: GeneratorRequest,
): ItemSpec {
  const { exercise, role, piece } = chosen;
  const { id: exerciseId, uses, measure, baseKg, station, minLevel, dose, secPerUnit } = exercise;
  const { trainee, style } = request;
  if (role === 'rest') return { exerciseId, ...REST_MINUTE };
  const isLifting = block.format === 'straight';
  const inTurns =
    style === 'partner' &&
    !isLifting &&
    !piece &&
    !variant.workSec &&
    block.format !== 'emom' &&
    measure !== 'durationSec';
  const sets =
    block.format === 'emom'
      ? Math.max(1, MINUTE_WORK_SEC / (dose * secPerUnit))
      : (chosen.sets ?? 1) * (inTurns && (chosen.sets ?? 1) > 1 ? TURN_SHARE : 1);
  const item: ItemSpec = {
    exerciseId,
    ...amountOf({ ...chosen, sets }, variant, rung, request),
    ...loadShares(exercise, trainee, isLight(block, request)),
    ...(inTurns && { inTurns }),
  };
  if (uses.includes('engine'))
    return { ...item, paceZone: zoneWithin(block.zone ?? 'race', request) };
  item.rpe = effortOf(exercise, block, request);
  if (!isLifting || station || measure !== 'reps' || !uses.includes('lift')) return item;
  if (baseKg) return { ...item, ...liftIntent(chosen, request) };
  const isBelowLevel = LEVELS.indexOf(minLevel) < LEVELS.indexOf(trainee.level);
  return isBelowLevel && secPerUnit < SLOW_FORM_SEC ? { ...item, note: SLOW_TEMPO } : item;
}

const PARTNER_NOTES = {
  sets: 'You go, I go: one lifts while the other rests.',
  relay: 'You go, I go: one works while the other rests.',
  circuit: 'Start one exercise apart, so that each takes over the other’s place and weight.',
  turns:
    'You go, I go: each does the amount shown while the other rests. Do the cardio together, at the slower one’s pace.',
};

const ONE_MACHINE_NOTE = ' With one machine between you, start one exercise apart.';

function partnerWay(
  { format, moves }: BlockDesign,
  { workSec }: Variant,
): keyof typeof PARTNER_NOTES {
  if (format === 'straight') return 'sets';
  if (format === 'emom') return 'circuit';
  if (!workSec) return 'turns';
  return moves.length === 1 ? 'relay' : 'circuit';
}

/** A designed block with its exercises, as intent for the fitter. */
export function blockIntent(
  block: BlockDesign,
  chosen: readonly Chosen[],
  variant: Variant,
  request: GeneratorRequest,
): BlockSpec {
  const { title, format } = block;
  const { workSec, ladder = [undefined] } = variant;
  const items = ladder.flatMap((rung) =>
    chosen.map((each) => itemIntent(each, block, variant, rung, request)),
  );
  const way = request.style === 'partner' ? partnerWay(block, variant) : undefined;
  const sharesMachine =
    way === 'turns' &&
    chosen.some(({ piece, exercise }) => piece && exercise.equipment !== 'running_space');
  const how = way ? PARTNER_NOTES[way] + (sharesMachine ? ONE_MACHINE_NOTE : '') : block.note;
  const isSlow = format === 'straight' && request.trainee.level === 'beginner' && items[0]?.reps;
  const note = isSlow ? `${how} ${BEGINNER_TEMPO}` : how;
  return {
    title,
    note,
    format,
    workSec,
    restSec: way === 'relay' ? workSec : variant.restSec,
    items,
  };
}
