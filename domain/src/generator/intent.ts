import { LEVEL_SCALE } from '../athlete/levels';
import { liftOf } from '../athlete/lifts';
import { loadForReps } from '../log/liftOutings';
import { type Exercise } from '../model/exercise';
import { type PaceZone } from '../model/vocabulary';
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

export function loadShares(
  { station, equipment, baseKg }: Exercise,
  { trainee, ease }: Pick<GeneratorRequest, 'trainee' | 'ease'>,
): Partial<ItemSpec> {
  const share = ease ? EASED_LOAD_SHARE : 1;
  if (!baseKg) return {};
  if (!station) return { baseLoadShare: share };
  const base = equipment === 'sled' || equipment === 'sandbag' ? HEAVY_STATION_SHARE : 1;
  return { raceLoadShare: share * base * LEVEL_SCALE[trainee.level] };
}

/** Fewer reps than a usual set, with the load that leaves two. The level scales the reps until the athlete's own lifts are known. */
function liftIntent({ exercise, mainReps }: Chosen, request: GeneratorRequest): Partial<ItemSpec> {
  const { trainee, ease } = request;
  const [sides, usualReps] = [sidesOf(exercise), exercise.dose / sidesOf(exercise)];
  const isBar = exercise.equipment === 'barbell';
  const reps = (isBar && mainReps) || (exercise.perSide ? LIFT_REPS.aSide : LIFT_REPS.both);
  const heavier =
    loadForReps(1, reps, REPS_LEFT.strength) / loadForReps(1, usualReps, REPS_LEFT.usual);
  const leastShare = exercise.uses.includes('circuit') ? OVER_CIRCUIT_LOAD : 1;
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
  // Burpee jumps and lunges are reps, though they are measured in metres.
  const isCounted =
    measure === 'reps' || station === 'burpee_broad_jump' || station === 'sandbag_lunge';
  const isDistance = measure === 'distanceM' && !isCounted && exercise.equipment !== 'sled';
  const turns = isDistance
    ? Math.round(sets * size)
    : exercise.equipment === 'sled'
      ? Math.ceil((sets * size) / 2)
      : sets * size;
  const amount = dose * turns * (isCounted && pattern !== 'mobility' ? scale : 1);
  return { [measure]: roundDose(exercise, measure, amount, request.trainee) };
}

function itemIntent(
  chosen: Chosen,
  block: BlockDesign,
  variant: Variant,
  rung: number | undefined,
  request: GeneratorRequest,
): ItemSpec {
  const { exercise, role, piece } = chosen;
  const { id: exerciseId, uses, measure, baseKg, station, pattern } = exercise;
  if (role === 'rest') return { exerciseId, ...REST_MINUTE };
  const isLifting = block.format === 'straight';
  const sets =
    block.format === 'emom'
      ? Math.max(1, MINUTE_WORK_SEC / (exercise.dose * exercise.secPerUnit))
      : chosen.sets;
  const item: ItemSpec = {
    exerciseId,
    ...amountOf({ ...chosen, sets }, variant, rung, request),
    ...loadShares(exercise, request),
  };
  if (uses.includes('engine')) item.paceZone = zoneWithin(block.zone ?? 'race', request);
  else if (pattern === 'mobility') item.rpe = MOBILITY_RPE;
  else
    item.rpe = Math.min(
      mostRpe(request, isLifting),
      block.zone ? ZONE_WORK_RPE[block.zone] : RPE.hard,
    );
  if (request.style === 'partner' && !isLifting && !piece && !variant.workSec && !item.durationSec)
    item.inTurns = true;
  const isLoadedLift =
    isLifting && baseKg && !station && measure === 'reps' && uses.includes('lift');
  return isLoadedLift ? { ...item, ...liftIntent(chosen, request) } : item;
}

const PARTNER_NOTES = {
  sets: 'You go, I go: one lifts while the other rests.',
  clock: 'You go, I go: one works while the other rests.',
  turns:
    'You go, I go: each does the amount shown while the other rests. Cardio and timed work are done together, at the slower one’s pace.',
};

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
  const isPartner = request.style === 'partner';
  const how = isPartner
    ? PARTNER_NOTES[format === 'straight' ? 'sets' : workSec ? 'clock' : 'turns']
    : block.note;
  const isSlow = format === 'straight' && request.trainee.level === 'beginner' && items[0]?.reps;
  const note = isSlow ? `${how} ${BEGINNER_TEMPO}` : how;
  return {
    title,
    note,
    format,
    workSec,
    restSec: (isPartner && workSec) || variant.restSec,
    items,
  };
}
