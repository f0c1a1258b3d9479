import {
  fieldPartsLike,
  partsOf,
  RACE_RUNS,
  type RaceField,
  type RaceParts,
} from '../../catalog/fieldSplits';
import { openDivision, STATION_STANDARDS } from '../../catalog/raceStandards';
import { type LogSummary } from '../../log/logSummary';
import { FATIGUE_EXPONENT, type TimedStation } from '../../log/timedWork';
import { clamp } from '../../model/arithmetic';
import { type RacePart, STATION_IDS } from '../../model/vocabulary';
import { type Answers } from '../answers';
import { loadFactor, usualFiveKmSec, usualStationSec } from '../levels';
import { paceZones } from '../zones';
import { type PastRace } from './races';
import { type RunSpeed } from './runSpeed';

/** How the athlete would race today, alone and at Open loads, in the parts that evidence speaks for. */
export interface RaceForm {
  parts: Partial<RaceParts>;
  lastRace?: PastRace;
  /** The latest simulation and station test since that race. */
  simulation?: { day: string; raceShare: number };
  testedOn?: string;
}

/** A race of one division as it would go in another. Running is the part that is the same in all. */
export function carriedOver(parts: RaceParts, from: RaceField, to: RaceField): RaceParts {
  if (from.raceCategory === to.raceCategory && from.sex === to.sex) return parts;
  const [before, after] = [from, to].map((field) => fieldPartsLike(field, { run: parts.run }));
  return partsOf((id) =>
    id === 'run' ? parts.run : (parts[id] * (after?.[id] ?? 1)) / (before?.[id] ?? 1),
  );
}

/** A simulation's laps hold the walks between stations, which are about half of a venue's roxzone. */
const WORK_IN_LAPS = 0.96;
/** A station takes this much longer in a race than fresh. */
const RACE_OVER_FRESH = 1.1;
const TEST_WEIGHT = 0.6;
/** Below this share of the Open load, a station's time says too little of the real thing. */
const MIN_LOAD_FACTOR = 0.75;

/** Work stretched from a share of itself to the whole, which tires. */
const wholeSec = (sec: number, share: number): number =>
  sec / Math.min(1, share) ** FATIGUE_EXPONENT;

interface Sighting {
  part: RacePart;
  sec: number;
  weight: number;
}

function stationSighting(timed: TimedStation, log: LogSummary, { sex }: Answers): Sighting[] {
  const { station, amount, sec, loadKg } = timed;
  const factor = loadFactor(station, sex, loadKg);
  if (factor < MIN_LOAD_FACTOR) return [];
  const share = amount / STATION_STANDARDS[station].amount;
  const openSec = wholeSec(sec / Math.max(1, share), share) / factor;
  const size = Math.min(1, share);
  return log.kind === 'simulation'
    ? [{ part: station, sec: openSec * WORK_IN_LAPS, weight: Math.min(size, shareOf(log)) }]
    : [{ part: station, sec: openSec * RACE_OVER_FRESH, weight: size * TEST_WEIGHT }];
}

/** How much of the race's running a simulation held. */
const shareOf = ({ evidence, raceShare = 0 }: LogSummary): number =>
  evidence?.laps ? Math.min(1, evidence.laps.distanceM / (1000 * RACE_RUNS)) : raceShare;

function sightingsIn(log: LogSummary, answers: Answers): Sighting[] {
  const { laps, stations = [] } = log.evidence ?? {};
  const seen = stations.flatMap((timed) => stationSighting(timed, log, answers));
  if (log.kind !== 'simulation' || !laps) return seen;
  const weight = shareOf(log);
  const sec = wholeSec(laps.secPerKm * RACE_RUNS * weight, weight) * WORK_IN_LAPS;
  return [{ part: 'run', sec, weight }, ...seen];
}

/** One short piece moves a part by at most this. The longer the piece, the more it is believed. */
const mostMove = (weight: number): number => (weight < 0.5 ? 1.1 : Infinity);

/** A station that was never timed: halfway between the athlete's level and those who run as they do. */
function untestedSec(part: RacePart, answers: Answers, peers: RaceParts): number {
  if (part === 'run') return peers.run;
  const levelSec = usualStationSec(part, answers) * STATION_STANDARDS[part].amount;
  return Math.sqrt(levelSec * peers[part]);
}

export function learnRaceForm(
  answers: Answers,
  history: readonly LogSummary[],
  lastRace: PastRace | undefined,
  speeds: readonly RunSpeed[],
): RaceForm {
  const open = openDivision(answers.sex);
  const since = lastRace?.day ?? '';
  const form: RaceForm = {
    parts: lastRace ? { ...carriedOver(lastRace.parts, lastRace.field ?? open, open) } : {},
    lastRace,
  };
  const lapSecOf = (speed: RunSpeed | undefined): number =>
    paceZones(speed?.fiveKmSec ?? usualFiveKmSec(answers)).race;
  // An answer describes the athlete who ran the race, and only later runs show a change since.
  const lapSecOn = (day: string): number =>
    lapSecOf(speeds.filter((speed) => speed.source !== 'logs' || speed.day <= day).at(-1));

  let lapSec = lapSecOn(since);
  const peers = (): RaceParts => fieldPartsLike(open, { run: RACE_RUNS * lapSec });
  const followSpeed = (nextSec: number): void => {
    if (form.parts.run) form.parts.run *= nextSec / lapSec;
    lapSec = nextSec;
  };
  for (const log of history) {
    if (log.localDate < since || !(log.evidence?.stations || log.kind === 'simulation')) continue;
    const sightings = sightingsIn(log, answers);
    if (sightings.length === 0) continue;
    followSpeed(lapSecOn(log.localDate));
    for (const { part, sec, weight } of sightings) {
      const nowSec = form.parts[part] ?? untestedSec(part, answers, peers());
      const most = mostMove(weight);
      form.parts[part] = clamp(nowSec + weight * (sec - nowSec), nowSec / most, nowSec * most);
    }
    if (log.kind === 'simulation')
      form.simulation = { day: log.localDate, raceShare: shareOf(log) };
    else form.testedOn = log.localDate;
  }
  followSpeed(lapSecOf(speeds.at(-1)));
  if (speeds.length === 0) return form;
  const runners = peers();
  for (const station of STATION_IDS) form.parts[station] ??= untestedSec(station, answers, runners);
  return form;
}
