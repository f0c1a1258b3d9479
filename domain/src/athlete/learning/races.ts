import {
  fieldParts,
  fieldPartsLike,
  finishOf,
  partsOf,
  RACE_RUNS,
  type RaceField,
  type RaceParts,
  scaledTo,
} from '../../catalog/fieldSplits';
import { openDivision } from '../../catalog/raceStandards';
import { finishSecOf, type LogSummary } from '../../log/logSummary';
import { median, sumOf } from '../../model/arithmetic';
import { RACE_CATEGORIES, STATION_IDS } from '../../model/vocabulary';
import { type Answers } from '../answers';

type Splits = readonly (number | null)[];

export interface PastRace {
  /** Empty for an answer that has no day. */
  day: string;
  /** Absent when the athlete did not say, and then it is taken to be the division they now train for. */
  field?: RaceField;
  finishSec: number;
  parts: RaceParts;
  /** The parts that the result names, odd laps made usual. */
  given: Partial<RaceParts>;
  hasSplits: boolean;
  logId?: string;
}

/** A lap this much shorter or longer than the typical one comes from the venue's layout or a penalty. */
const ODD_LAP = 1.2;

/** A smaller roxzone than this share means that the splits had it in them. */
const MIN_ROXZONE_SHARE = 0.02;

export const lapsOf = (splitsSec: Splits): number[] =>
  splitsSec.flatMap((sec, index) => (index % 2 === 0 && sec ? sec : []));

/** The mean of the laps, odd ones aside. */
function typicalLapSec(lapsSec: readonly number[]): number {
  const middleSec = median(lapsSec);
  const usual = lapsSec.filter((sec) => sec < middleSec * ODD_LAP && sec > middleSec / ODD_LAP);
  return usual.length > 0 ? sumOf(usual) / usual.length : middleSec;
}

function knownParts(splitsSec: Splits, finishSec: number | undefined): Partial<RaceParts> {
  const known: Partial<RaceParts> = {};
  const lapsSec = lapsOf(splitsSec);
  if (lapsSec.length > 0) known.run = RACE_RUNS * typicalLapSec(lapsSec);
  STATION_IDS.forEach((station, leg) => (known[station] = splitsSec[2 * leg + 1] ?? undefined));
  if (finishSec && splitsSec.length > 0 && splitsSec.every(Boolean)) {
    const roxzoneSec = finishSec - sumOf(splitsSec.map(Number));
    if (roxzoneSec >= MIN_ROXZONE_SHARE * finishSec) known.roxzone = roxzoneSec;
  }
  return known;
}

/** A result as its parts. What was not given is the field's, and together they take the finish time. */
export function partsOfResult(
  field: RaceField,
  finishSec: number | undefined,
  splitsSec: Splits,
): RaceParts | undefined {
  const known = knownParts(splitsSec, finishSec);
  if (!splitsSec.some(Boolean)) return finishSec ? fieldParts(field, finishSec) : undefined;
  const peers = fieldPartsLike(field, known);
  const parts = partsOf((part) => known[part] ?? peers[part]);
  return finishSec ? scaledTo(parts, finishSec) : parts;
}

interface Result extends Pick<PastRace, 'day' | 'field' | 'logId'> {
  finishSec?: number;
  splitsSec?: Splits;
}

/** A version-1 race log names its category only in its family. */
function fieldOfLog({ division, family }: LogSummary, { sex }: Answers): RaceField | undefined {
  const raceCategory = RACE_CATEGORIES.find((category) => family === `race-${category}`);
  return division ?? (raceCategory && { raceCategory, sex });
}

/** The athlete's own races, oldest first. A relay's time is mostly other people's, and is left out. */
export function pastRaces(answers: Answers, history: readonly LogSummary[]): PastRace[] {
  const answered: Result = {
    day: '',
    field: answers.lastRaceDivision,
    finishSec: answers.lastRaceSec,
    splitsSec: answers.lastRaceSplitsSec,
  };
  const logged = history
    .filter(({ kind, asPlanned }) => kind === 'race' && !asPlanned)
    .map((log) => ({
      logId: log.id,
      day: log.localDate,
      field: fieldOfLog(log, answers),
      finishSec: finishSecOf(log) ?? log.activeSec,
      splitsSec: log.evidence?.raceSplitsSec,
    }));
  return [answered, ...logged].flatMap(({ finishSec, splitsSec = [], ...race }) => {
    if (race.field?.raceCategory === 'relay') return [];
    const parts = partsOfResult(race.field ?? openDivision(answers.sex), finishSec, splitsSec);
    if (!parts) return [];
    const given = knownParts(splitsSec, finishSec);
    const hasSplits = splitsSec.some(Boolean);
    return { ...race, parts, given, hasSplits, finishSec: Math.round(finishOf(parts)) };
  });
}
