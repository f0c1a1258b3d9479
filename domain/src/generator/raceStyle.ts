import { STATION_IDS, type StationId } from '../model/vocabulary';
import { type BlockSpec } from '../model/workoutSpec';
import { RACE_PART_LABELS } from '../text/labels';
import { listOf } from '../text/words';
import { fitBlock } from '../workout/fitBlock';
import { asRehearsal } from '../workout/rehearsal';
import { type Setting } from '../workout/setting';
import {
  faultsOf,
  isAtHand,
  isHardToMimic,
  isSimulation,
  ROUND_REST_SEC,
  runIntent,
  type Shape,
  shapesOf,
  stationIntent,
} from './raceShapes';
import { rotated } from './random';
import { type Making } from './sizing';
import { type Idea } from './whole';

const SIMULATIONS: Partial<Record<number, string>> = {
  0.25: 'Quarter',
  0.5: 'Half',
  0.75: 'Three-quarter',
  1: 'Full',
};

/** The best shapes take turns, so that a regeneration differs: up to this many, and none this much worse than the best. */
const IN_TURN = { count: 5, worseBy: 0.5 };

function titleOf(shape: Shape, setting: Setting): string {
  const { stations, share } = shape;
  if (isSimulation(shape)) return `${SIMULATIONS[share]} simulation`;
  if (stations.length > 2 || !stations.every((station) => isAtHand(station, setting)))
    return '{lead} into stations';
  const names = stations.map((station) =>
    station === 'ski' ? RACE_PART_LABELS.ski : RACE_PART_LABELS[station].toLowerCase(),
  );
  return `{lead} into ${listOf(names)}`;
}

function blockOf({ stations, runM, share, rounds }: Shape, making: Making): BlockSpec {
  return {
    title: 'Race order',
    note: 'Go at a pace that you could hold for the whole race. Press Lap after each part.',
    format: 'for_time',
    rounds,
    ...(rounds > 1 && { restSec: ROUND_REST_SEC }),
    items: stations.flatMap((station) => [
      runIntent(runM, making),
      stationIntent(station, share, making),
    ]),
  };
}

const LOADED_STATIONS: readonly StationId[] = [
  'sled_push',
  'sled_pull',
  'farmers_carry',
  'sandbag_lunge',
];

/** When not all stations fit: those at hand tend to stay, as do the heavy ones for strength, and those hard to mimic go. */
function claimOf(station: StationId, { request, setting }: Making): number {
  if (isHardToMimic(station, setting)) return -1;
  // Its stand-in is a lunge, which the race has already.
  if (station === 'sled_push' && !isAtHand(station, setting)) return -0.6;
  const suitsFocus = request.focus === 'strength' && LOADED_STATIONS.includes(station);
  return (isAtHand(station, setting) ? 0.6 : 0) + (suitsFocus ? 0.9 : 0);
}

/** Runs, or their stand-in, alternating with stations in race order. */
export function* raceIdeas(making: Making): Generator<Idea> {
  const { request, setting, random } = making;
  const chosen = STATION_IDS.filter((station) => request.stations?.includes(station));
  const wanted = (chosen.length > 0 ? chosen : STATION_IDS)
    .map((station) => ({ station, place: random() - claimOf(station, making) }))
    .sort((a, b) => a.place - b.place)
    .map(({ station }) => station);
  const ranked = shapesOf(wanted, making)
    .map((shape) => ({ shape, faults: faultsOf(shape, chosen.length, making) }))
    .sort((a, b) => a.faults - b.faults);
  const mostFaults = (ranked[0]?.faults ?? 0) + IN_TURN.worseBy;
  // Whoever has time for the whole race is offered it, whatever the kit.
  const isWhole = (shape: Shape): boolean => isSimulation(shape) && shape.share === 1;
  const good = ranked.filter(
    ({ shape, faults }, rank) => isWhole(shape) || (rank < IN_TURN.count && faults <= mostFaults),
  );
  const others = ranked.filter((each) => !good.includes(each));
  for (const { shape } of [...rotated(good, request.seed), ...others]) {
    const left = chosen
      .filter((station) => !shape.stations.includes(station))
      .map((station) => RACE_PART_LABELS[station]);
    yield {
      title: titleOf(shape, setting),
      purpose: 'Rehearses the race’s rhythm: run, station, and straight back to running.',
      main: [asRehearsal(fitBlock(blockOf(shape, making), setting), setting)],
      notice:
        left.length > 0
          ? `No time for everything you chose. Left out: ${listOf(left)}.`
          : undefined,
    };
  }
}
