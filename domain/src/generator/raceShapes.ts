import { exerciseOf } from '../catalog/exercises';
import { RACE_RUN_M, STATION_STANDARDS } from '../catalog/raceStandards';
import { sumOf } from '../model/arithmetic';
import { type Level, STATION_IDS, type StationId, type TrainingFocus } from '../model/vocabulary';
import { type ItemSpec } from '../model/workoutSpec';
import { RACE_SLED_LANE_M } from '../race/stationPlan';
import { roundDose } from '../workout/doses';
import { itemSec } from '../workout/estimate';
import { idealItem } from '../workout/prescribe';
import { isWithinReach, type Setting } from '../workout/setting';
import { unbrokenRunSec } from '../workout/targets';
import { hasEngine, hasWeights } from './choose';
import { EASED_LOAD_SHARE } from './intent';
import { mostRpe, RPE } from './request';
import { type Making } from './sizing';
import { mainSecOf } from './whole';

/** One way to fill the time with runs and stations. */
export interface Shape {
  stations: StationId[];
  runM: number;
  /** Of each station's work in the race. */
  share: number;
  rounds: number;
}

const RUNS_M = [100, 150, 200, 250, 400, 500, 600, 750, 1000];
const SHARES = [0.15, 0.25, 0.5, 0.75, 1];
const MOST_ROUNDS = 16;
export const ROUND_REST_SEC = 60;
const CHANGEOVER_SEC = 15;
/** Of the whole workout's time. A simulation is worth a shorter warm-up and cool-down. */
const MOST_MISS = { usual: 0.08, simulation: 0.15 };

const RACE_LOAD_SHARE: Record<Level, number> = { beginner: 0.6, intermediate: 1, advanced: 1 };

export const isSimulation = ({ stations, runM, share, rounds }: Shape): boolean =>
  stations.length === STATION_IDS.length && rounds === 1 && runM === share * RACE_RUN_M;

export const isAtHand = (station: StationId, setting: Setting): boolean =>
  isWithinReach(exerciseOf(station), setting);

/** Missing, and with a stand-in that feels little like it. A weight can be pulled and carried, but is no machine. */
export function isHardToMimic(station: StationId, setting: Setting): boolean {
  const poor = hasWeights(setting.kit)
    ? ['ski', 'row']
    : ['ski', 'row', 'sled_pull', 'farmers_carry'];
  return poor.includes(station) && !isAtHand(station, setting);
}

export function runIntent(distanceM: number, { request }: Making): ItemSpec {
  return { exerciseId: 'run', distanceM, paceZone: request.ease ? 'easy' : 'race' };
}

export function stationIntent(
  station: StationId,
  share: number,
  { request, setting }: Making,
): ItemSpec {
  const { measure, amount } = STATION_STANDARDS[station];
  // No station is less than a length of the sled.
  const work = Math.round(Math.max(amount * share, RACE_SLED_LANE_M));
  return {
    exerciseId: station,
    // The fitter rounds distances.
    [measure]:
      measure === 'reps' ? roundDose(exerciseOf(station), measure, work, setting.trainee) : work,
    raceLoadShare: RACE_LOAD_SHARE[setting.trainee.level] * (request.ease ? EASED_LOAD_SHARE : 1),
    rpe: request.ease ? mostRpe(request) : RPE.steady,
  };
}

/** Every shape of about the right length, from the first of `wanted`. A stand-in takes its station's time, so this needs no fitting. */
export function shapesOf(wanted: readonly StationId[], making: Making): Shape[] {
  const { request, setting } = making;
  const secOf = (spec: ItemSpec): number =>
    itemSec(idealItem(spec, 'for_time', setting), setting.trainee) + CHANGEOVER_SEC;
  const runsSec = RUNS_M.map((runM) => secOf(runIntent(runM, making)));
  const mainSec = mainSecOf(request.durationMin);
  const shapes: Shape[] = [];
  for (const share of SHARES) {
    const stationsSec = wanted.map((station) => secOf(stationIntent(station, share, making)));
    for (let count = 1; count <= wanted.length; count++) {
      const stations = STATION_IDS.filter((station) => wanted.slice(0, count).includes(station));
      for (const [index, runM] of RUNS_M.entries()) {
        const roundSec =
          sumOf(stationsSec.slice(0, count)) + count * (runsSec[index] ?? 0) + ROUND_REST_SEC;
        const shape = {
          stations,
          runM,
          share,
          rounds: Math.max(1, Math.round(mainSec / roundSec)),
        };
        const miss =
          Math.abs(shape.rounds * roundSec - ROUND_REST_SEC - mainSec) / (request.durationMin * 60);
        if (
          miss <= MOST_MISS[isSimulation(shape) ? 'simulation' : 'usual'] &&
          shape.rounds <= MOST_ROUNDS
        )
          shapes.push(shape);
      }
    }
  }
  return shapes;
}

/** A run's share of the race against a station's. The race itself is 1. */
const RUN_BIAS: Record<TrainingFocus, number> = { endurance: 1.6, stamina: 1.1, strength: 0.6 };
/** The most of any one station, over all rounds, against the race's. */
const MOST_WORK: Record<Level, number> = { beginner: 0.55, intermediate: 1, advanced: 1.25 };
/** With no run or machine, floor cardio takes the run's place, and is kept short. A real run is not. */
const MOST_FLOOR_RUN_SEC = 55;
const LEAST_RUN_M = 200;
/** A stand-in for more of a station than this is minutes of one exercise. */
const STAND_IN_SHARE = 0.25;
const MOST_FLOOR_ROUNDS = 4;
const LEAST_STATIONS = 3;
/** More runs than this make each too short to settle into. */
const MOST_RUNS = 10;

/** What each fault counts for, where 0.7 is runs twice as long as the focus wants. */
const FAULT = {
  serious: 3,
  tooMuch: 2,
  few: 0.3,
  repeated: 0.2,
  leftOut: 0.15,
  standIn: 0.06,
  poorStandIn: 0.22,
};

const over = (amount: number, most: number): number => Math.max(0, amount / most - 1);

/** How far a coach would find a shape from what was asked. `chosen` counts the stations that the athlete named. */
export function faultsOf(shape: Shape, chosen: number, making: Making): number {
  const { stations, runM, share, rounds } = shape;
  const { request, setting } = making;
  const { trainee } = setting;
  const runSec = itemSec(runIntent(runM, making), trainee);
  const tooMuch = over(rounds * share, MOST_WORK[trainee.level]);
  const standIns = stations
    .filter((station) => !isAtHand(station, setting))
    .map((station) => (isHardToMimic(station, setting) ? FAULT.poorStandIn : FAULT.standIn));
  const ofStations =
    FAULT.serious * Math.max(0, chosen - stations.length) +
    FAULT.few * Math.max(0, LEAST_STATIONS - stations.length * (chosen ? rounds : 1)) ** 2;
  if (!hasEngine(setting)) {
    // On a floor, a few real movements in short rounds beat a long list that only mimics the race.
    const longStandIns = FAULT.tooMuch * over(share, STAND_IN_SHARE);
    return (
      ofStations +
      tooMuch +
      longStandIns +
      sumOf(standIns) +
      FAULT.tooMuch * over(runSec, MOST_FLOOR_RUN_SEC) +
      over(rounds, MOST_FLOOR_ROUNDS)
    );
  }
  const ofAnyShape =
    (runSec > unbrokenRunSec(trainee) ? FAULT.serious : 0) + FAULT.tooMuch * tooMuch;
  if (isSimulation(shape)) return ofAnyShape;
  const bias = RUN_BIAS[request.stations?.includes('run') ? 'endurance' : request.focus];
  return (
    ofAnyShape +
    ofStations +
    Math.abs(Math.log(runM / RACE_RUN_M / share / bias)) +
    (runM < LEAST_RUN_M ? FAULT.tooMuch : 0) +
    (chosen
      ? 0
      : FAULT.leftOut * (STATION_IDS.length - stations.length) +
        (rounds > 1 ? FAULT.repeated : 0)) +
    sumOf(standIns) * (1 + over(share, STAND_IN_SHARE)) +
    over(stations.length * rounds, MOST_RUNS)
  );
}
