import { partsOfResult } from '../athlete/learning/races';
import { exerciseOf } from '../catalog/exercises';
import { fieldParts, RACE_RUNS } from '../catalog/fieldSplits';
import { RACE_RUN_M, raceLoadKg, raceWork } from '../catalog/raceStandards';
import { MAX_TITLE_LENGTH } from '../model/limits';
import { type Split, type WorkoutLog } from '../model/log';
import { type Origin } from '../model/origin';
import { type Division } from '../model/plan';
import { type RaceResult } from '../race/result';
import { RACE_ORDER } from '../race/segments';
import { totalMetres, untimedLog } from './logAsPlanned';

const RELAY_TEAM = 4;

/** All of the race's work, whichever splits are known. An unknown time is an estimate, marked `byClock`. */
function raceSplits({ finishSec, splitsSec }: RaceResult, division: Division): Split[] {
  const parts = partsOfResult(division, finishSec, splitsSec) ?? fieldParts(division, finishSec);
  return RACE_ORDER.map((part, itemIndex) => ({
    blockOrder: 0,
    round: 1,
    itemIndex,
    elapsedSec: splitsSec[itemIndex] ?? Math.round(parts[part] / (part === 'run' ? RACE_RUNS : 1)),
    byClock: splitsSec[itemIndex] ? undefined : true,
    exerciseId: part,
    category: exerciseOf(part).category,
    ...(part === 'run'
      ? { distanceM: RACE_RUN_M, paceZone: 'race' }
      : { ...raceWork(part), loadKg: raceLoadKg(part, division) }),
  }));
}

export interface RaceEntry
  extends RaceResult, Pick<WorkoutLog, 'id' | 'sessionId' | 'enrollmentId' | 'targets' | 'notes'> {
  workoutId?: string;
  title: string;
  day: string;
  division: Division;
}

/** The log of a race. A relay's score is the team's time, and its volume this athlete's quarter. */
export function raceLog(entry: RaceEntry, origin: Pick<Origin, 'userId' | 'now'>): WorkoutLog {
  const { id, workoutId = id, day, division, finishSec, sessionId, enrollmentId, targets } = entry;
  const isRelay = division.raceCategory === 'relay';
  const ownShare = isRelay ? 1 / RELAY_TEAM : 1;
  const splits = raceSplits(entry, division);
  const title = entry.title.slice(0, MAX_TITLE_LENGTH);
  const activeSec = Math.round(finishSec * ownShare);
  return {
    ...untimedLog({ id, workoutId, title, activeSec }, day, origin),
    sessionId,
    enrollmentId,
    oneOff: sessionId ? undefined : true,
    kind: 'race',
    family: `race-${division.raceCategory}`,
    hard: true,
    legDay: true,
    division,
    targets,
    totalDistanceM: Math.round(totalMetres(splits) * ownShare),
    notes: entry.notes?.trim() || undefined,
    scores: [{ blockOrder: 0, format: 'for_time', timeSec: finishSec }],
    splits: isRelay ? [] : splits,
  };
}
