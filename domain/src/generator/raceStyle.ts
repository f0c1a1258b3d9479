import { exerciseOf } from '../catalog/exercises';
import { RACE_RUN_M, STATION_STANDARDS } from '../catalog/raceStandards';
import { sumOf } from '../model/arithmetic';
import { type Level, STATION_IDS, type StationId, type TrainingFocus } from '../model/vocabulary';
import { type ItemSpec } from '../model/workoutSpec';
import { RACE_PART_LABELS } from '../text/labels';
import { listOf } from '../text/words';
import { roundDose } from '../workout/doses';
import { itemSec } from '../workout/estimate';
import { fitBlock } from '../workout/fitBlock';
import { idealItem } from '../workout/prescribe';
import { asRehearsal } from '../workout/rehearsal';
import { isWithinReach, type Setting } from '../workout/setting';
import { unbrokenRunSec } from '../workout/targets';
import { hasEngine } from './choose';
import { EASED_LOAD_SHARE } from './intent';
import { rotated } from './random';
import { mostRpe, RPE } from './request';
import { type Making } from './sizing';
import { type Idea, mainSecOf } from './whole';

const RUNS_M = [200, 250, 400, 500, 600, 750, 1000];
/** Of a station's work in the race. */
const SHARES = [0.15, 0.25, 0.5, 0.75, 1];
const MOST_ROUNDS = 16;
const REST_SEC = 60;
const CHANGEOVER_SEC = 15;

/** A run's share of the race against a station's. The race itself is 1. */
const RUN_BIAS: Record<TrainingFocus, number> = { endurance: 1.6, stamina: 1.1, strength: 0.7 };
const RACE_LOAD_SHARE: Record<Level, number> = { beginner: 0.6, intermediate: 1, advanced: 1 };
/** The most of any one station, over all rounds, against the race's. */
const MOST_WORK: Record<Level, number> = { beginner: 0.75, intermediate: 1, advanced: 1.25 };
/** With no run or machine, floor cardio takes the run's place, and is kept to about two minutes. */
const MOST_FLOOR_RUN_M = 400;

/** A stand-in for more of a station than this is minutes of one exercise. */
const STAND_IN_SHARE = 0.25;
/** What each fault of a shape counts for, where 0.7 is runs twice as long as the focus wants. */
const FAULT = {
  serious: 3,
  tooMuch: 2,
  few: 0.3,
  repeated: 0.25,
  stationLeftOut: 0.12,
  standIn: 0.09,
};

const LEAST_STATIONS = 3;
/** Their stand-ins feel least like them. */
const HARD_TO_MIMIC: readonly StationId[] = ['ski', 'row', 'sled_pull'];

const SIMULATIONS: Partial<Record<number, string>> = {
  0.25: 'Quarter',
  0.5: 'Half',
  0.75: 'Three-quarter',
  1: 'Full',
};

interface Shape {
  stations: StationId[];
  runM: number;
  share: number;
  rounds: number;
}

const isSimulation = ({ stations, runM, share, rounds }: Shape): boolean =>
  stations.length === STATION_IDS.length && rounds === 1 && runM === share * RACE_RUN_M;

const isAtHand = (station: StationId, setting: Setting): boolean =>
  isWithinReach(exerciseOf(station), setting);

function runIntent(distanceM: number, { request }: Making): ItemSpec {
  return { exerciseId: 'run', distanceM, paceZone: request.ease ? 'easy' : 'race' };
}

function stationIntent(station: StationId, share: number, { request, setting }: Making): ItemSpec {
  const { measure, amount } = STATION_STANDARDS[station];
  return {
    exerciseId: station,
    [measure]: roundDose(exerciseOf(station), measure, amount * share, setting.trainee),
    raceLoadShare: RACE_LOAD_SHARE[setting.trainee.level] * (request.ease ? EASED_LOAD_SHARE : 1),
    rpe: request.ease ? mostRpe(request) : RPE.steady,
  };
}

/** Every shape that is about the right length. A stand-in takes its station's time, so this needs no fitting. */
function shapesOf(wanted: readonly StationId[], making: Making): Shape[] {
  const { request, setting } = making;
  const secOf = (spec: ItemSpec): number =>
    itemSec(idealItem(spec, 'for_time', setting), setting.trainee) + CHANGEOVER_SEC;
  const runsSec = RUNS_M.map((runM) => secOf(runIntent(runM, making)));
  const mainSec = mainSecOf(request.durationMin);
  const shapes: Shape[] = [];
  for (const share of SHARES) {
    const stationsSec = wanted.map((station) => secOf(stationIntent(station, share, making)));
    for (let count = 1; count <= wanted.length; count++)
      for (const [index, runM] of RUNS_M.entries()) {
        const roundSec =
          sumOf(stationsSec.slice(0, count)) + count * (runsSec[index] ?? 0) + REST_SEC;
        const rounds = Math.max(1, Math.round(mainSec / roundSec));
        const isNear =
          Math.abs(rounds * roundSec - REST_SEC - mainSec) <= request.durationMin * 60 * 0.1;
        const stations = STATION_IDS.filter((station) => wanted.slice(0, count).includes(station));
        if (isNear && rounds <= MOST_ROUNDS) shapes.push({ stations, runM, share, rounds });
      }
  }
  return shapes;
}

/** How far a coach would find a shape from what was asked. */
function faultsOf(shape: Shape, wanted: number, isChosen: boolean, making: Making): number {
  const { stations, runM, share, rounds } = shape;
  const { request, setting } = making;
  const { trainee } = setting;
  const wantsRunning = request.stations?.includes('run');
  const bias = RUN_BIAS[wantsRunning ? 'endurance' : request.focus];
  const mostRunM = hasEngine(setting) ? Infinity : MOST_FLOOR_RUN_M;
  const runSec = itemSec(runIntent(runM, making), trainee);
  const over = (amount: number, most: number): number => Math.max(0, amount / most - 1);
  const standIns = stations.filter((station) => !isAtHand(station, setting)).length;
  const isTrue = isSimulation(shape) && mostRunM === Infinity;
  return (
    (isTrue ? 0 : Math.abs(Math.log(runM / RACE_RUN_M / share / bias))) +
    (wanted - stations.length) * (isChosen ? FAULT.serious : FAULT.stationLeftOut) +
    (runSec > unbrokenRunSec(trainee) ? FAULT.serious : 0) +
    FAULT.few * Math.max(0, LEAST_STATIONS - stations.length * (isChosen ? rounds : 1)) ** 2 +
    (rounds > 1 && !isChosen ? FAULT.repeated : 0) +
    (isTrue ? 0 : standIns * FAULT.standIn * (1 + over(share, STAND_IN_SHARE))) +
    FAULT.tooMuch * (over(rounds * share, MOST_WORK[trainee.level]) + over(runM, mostRunM))
  );
}

function titleOf(shape: Shape, setting: Setting): string {
  const { stations, share } = shape;
  if (isSimulation(shape)) return `${SIMULATIONS[share]} simulation`;
  const names = stations.map((station) =>
    station === 'ski' ? RACE_PART_LABELS.ski : RACE_PART_LABELS[station].toLowerCase(),
  );
  return `{lead} into ${stations.length > 2 || !stations.every((station) => isAtHand(station, setting)) ? (stations.length > 1 ? `${stations.length} stations` : 'a station') : listOf(names)}`;
}

/** So many of the best shapes take turns, so that a regeneration differs. */
const SHAPES_IN_TURN = 5;

/** Runs, or their stand-in, alternating with stations in race order. */
export function* raceIdeas(making: Making): Generator<Idea> {
  const { request, setting, random } = making;
  const chosen = STATION_IDS.filter((station) => request.stations?.includes(station));
  // When not all fit, those whose kit is at hand tend to stay.
  const wanted = (chosen.length > 0 ? chosen : STATION_IDS)
    .map((station) => ({
      station,
      place:
        random() - (isAtHand(station, setting) ? 0.7 : HARD_TO_MIMIC.includes(station) ? -0.5 : 0),
    }))
    .sort((a, b) => a.place - b.place)
    .map(({ station }) => station);
  const shapes = shapesOf(wanted, making)
    .map((shape) => ({ shape, faults: faultsOf(shape, wanted.length, chosen.length > 0, making) }))
    .sort((a, b) => a.faults - b.faults)
    .map(({ shape }) => shape);
  for (const shape of [
    ...rotated(shapes.slice(0, SHAPES_IN_TURN), request.seed),
    ...shapes.slice(SHAPES_IN_TURN),
  ]) {
    const { stations, runM, share, rounds } = shape;
    const items = stations.flatMap((station) => [
      runIntent(runM, making),
      stationIntent(station, share, making),
    ]);
    const note = 'Go at a pace that you could hold for the whole race. Press Lap after each part.';
    const spec = {
      title: 'Race order',
      note,
      format: 'for_time' as const,
      rounds,
      items,
      ...(rounds > 1 && { restSec: REST_SEC }),
    };
    const left = chosen
      .filter((station) => !stations.includes(station))
      .map((station) => RACE_PART_LABELS[station]);
    yield {
      title: titleOf(shape, setting),
      purpose: 'Rehearses the race’s rhythm: run, station, and straight back to running.',
      main: [asRehearsal(fitBlock(spec, setting), setting)],
      notice:
        left.length > 0
          ? `No time for everything you chose. Left out: ${listOf(left)}.`
          : undefined,
    };
  }
}
