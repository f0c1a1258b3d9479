import { FitBaseType, FitEncoder, type FitEncoderField } from 'fit-file-parser/encoder';
import { exerciseOf } from '../catalog/exercises';
import { Refusal } from '../model/origin';
import type { BlockRole, Units } from '../model/vocabulary';
import type { Block, Item, WorkoutBody } from '../model/workout';
import { blockHeading, doseText, itemTarget } from '../workout/describe';
import { hasRuns, isRun, restStep, roundsOf, stepsOfRound, type WatchStep } from './watchSteps';

// The numbers of messages, fields and values are those of the FIT profile.
const MESSAGE = { fileId: 0, workout: 26, step: 27 };
const WORKOUT_FILE = 5;
const DEVELOPMENT_MAKER = 255;
const RUNNING = 1;
const ENDS_BY = { time: 0, distance: 1, lapButton: 5, repeats: 6 };
const TARGET = { speed: 0, open: 2 };
const INTENSITY: Record<BlockRole | 'rest', number> = { main: 0, rest: 1, warmup: 2, cooldown: 3 };

/** A text field holds 254 bytes, and a character takes up to four. */
const MAX_CHARACTERS = 63;

/** A watch beeps outside its range, and its pace wanders by this much. A pace that is only a guide gets more room. */
const PACE_MARGIN = { known: 0.02, guide: 0.04 };

const numberField =
  (baseType: FitBaseType, size: number) =>
  (number: number, value: number): FitEncoderField => ({
    number,
    size,
    baseType,
    value: Math.round(value),
  });
const choice = numberField(FitBaseType.Enum, 1);
const uint16 = numberField(FitBaseType.Uint16, 2);
const uint32 = numberField(FitBaseType.Uint32, 4);
const serial = numberField(FitBaseType.Uint32z, 4);

function text(number: number, words: string): FitEncoderField {
  const value = FitEncoder.string([...words].slice(0, MAX_CHARACTERS).join(''));
  return { number, size: value.length, baseType: FitBaseType.String, value };
}

/** Fastest and slowest. A trial has none, since it is run all out. */
function paceRangeOf(item: Item): [number, number] | undefined {
  const { paceRangeSecPerKm, paceSecPerKm, paceZone, effortLeads } = item;
  if (paceRangeSecPerKm) return paceRangeSecPerKm;
  if (!isRun(item) || !paceSecPerKm || (effortLeads && !paceZone)) return undefined;
  const marginSec = Math.round(paceSecPerKm * PACE_MARGIN[effortLeads ? 'guide' : 'known']);
  return [paceSecPerKm - marginSec, paceSecPerKm + marginSec];
}

function endFields({ sec, distanceM }: WatchStep): FitEncoderField[] {
  if (sec) return [choice(1, ENDS_BY.time), uint32(2, sec * 1000)];
  if (distanceM) return [choice(1, ENDS_BY.distance), uint32(2, distanceM * 100)];
  return [choice(1, ENDS_BY.lapButton)];
}

const millimetresPerSec = (secPerKm: number): number => 1_000_000 / secPerKm;

function targetFields({ set }: WatchStep): FitEncoderField[] {
  const range = set && paceRangeOf(set.item);
  if (!range) return [choice(3, TARGET.open)];
  const [fastest, slowest] = range;
  return [
    choice(3, TARGET.speed),
    uint32(4, 0),
    uint32(5, millimetresPerSec(slowest)),
    uint32(6, millimetresPerSec(fastest)),
  ];
}

const nameOf = ({ exerciseId }: Item): string => exerciseOf(exerciseId).name;

function wordFields({ block, set, isRest }: WatchStep, units: Units): FitEncoderField[] {
  if (isRest) return [text(0, 'Rest')];
  if (!set) {
    const round = block.items.map((item) => `${doseText(item)} ${nameOf(item)}`);
    return [text(0, blockHeading(block)), text(8, round.join(', '))];
  }
  // Many watches show a step's notes and not its name.
  return [text(0, nameOf(set.item)), text(8, `${nameOf(set.item)} ${itemTarget(set.item, units)}`)];
}

function stepFields(step: WatchStep, units: Units): FitEncoderField[] {
  const intensity = choice(7, INTENSITY[step.isRest ? 'rest' : step.block.role]);
  return [...wordFields(step, units), ...endFields(step), ...targetFields(step), intensity];
}

function blockFields(block: Block, firstIndex: number, units: Units): FitEncoderField[][] {
  const fieldsOf = (step: WatchStep): FitEncoderField[] => stepFields(step, units);
  const rounds = roundsOf(block);
  const repeat = [choice(1, ENDS_BY.repeats), uint32(2, firstIndex), uint32(4, rounds)];
  return [
    ...stepsOfRound(block, 0).map(fieldsOf),
    ...(rounds > 1 ? [repeat] : []),
    ...restStep(block, block.restAfterSec).map(fieldsOf),
  ];
}

interface Making {
  units: Units;
  now: string;
  /** A watch takes two files with one time and one number for the same workout. From 1. */
  number?: number;
}

export function fitWorkoutFile(
  workout: Pick<WorkoutBody, 'title' | 'blocks'>,
  { units, now, number = 1 }: Making,
): Uint8Array {
  if (!hasRuns(workout)) throw new Refusal('This workout has no run to send to a watch.');
  const steps: FitEncoderField[][] = [];
  for (const block of workout.blocks) steps.push(...blockFields(block, steps.length, units));
  const encoder = new FitEncoder()
    .writeMessage(MESSAGE.fileId, [
      choice(0, WORKOUT_FILE),
      uint16(1, DEVELOPMENT_MAKER),
      uint16(2, 0),
      serial(3, number),
      uint32(4, FitEncoder.toFitTimestamp(new Date(now))),
    ])
    .writeMessage(MESSAGE.workout, [
      choice(4, RUNNING),
      uint16(6, steps.length),
      text(8, workout.title),
    ]);
  steps.forEach((fields, index) =>
    encoder.writeMessage(MESSAGE.step, [uint16(254, index), ...fields]),
  );
  return encoder.close();
}
