import { exerciseOf } from '../catalog/exercises';
import { RACE_RUN_M, raceLoadKg, raceWork } from '../catalog/raceStandards';
import { dateOfDay } from '../calendar/days';
import { MAX_TITLE_LENGTH } from '../model/limits';
import { type Split, type WorkoutLog } from '../model/log';
import { type Origin, Refusal } from '../model/origin';
import { type Division, type PlanEnrollment, type PlanSession } from '../model/plan';
import { type Profile } from '../model/profile';
import { sumOf } from '../pacing/fieldSplits';
import { FINISH_SEC } from '../pacing/finishTime';
import { type RaceField } from '../pacing/paceDraft';
import { RACE_ORDER, segmentLabel } from '../pacing/segments';
import { readSegmentSec } from '../pacing/segmentTimes';
import { clockText } from '../text/time';
import { totalMetres } from '../workout/logAsPlanned';

/** Results pages round each split, so their sum may pass the finish time by a second apiece. */
const ROUNDING_SEC = RACE_ORDER.length;

/** The roxzone is about 8% of a race. Far more than that means a mistyped time. */
const MAX_ROXZONE_SHARE = 0.3;

const RELAY_TEAM = 4;

export interface RaceResultEntry {
  finishSec: number;
  /** Without the roxzone. */
  splitsSec?: number[];
  notes?: string;
}

/** All 16 typed splits, or undefined when none is typed. Refuses a gap or a time that no segment takes. */
export function readSplitsSec(texts: readonly string[]): number[] | undefined {
  if (texts.every((text) => text.trim() === '')) return undefined;
  const splitsSec = RACE_ORDER.map((_, index) => {
    const { sec, problem } = readSegmentSec(index, texts[index] ?? '');
    if (sec === undefined) throw new Refusal(`${segmentLabel(index)}: ${problem}`);
    return sec;
  });
  const totalSec = sumOf(splitsSec);
  if (totalSec < FINISH_SEC.min || totalSec > FINISH_SEC.max)
    throw new Refusal(`These splits add up to ${clockText(totalSec)}, which is no race time.`);
  return splitsSec;
}

function checkAgreement({ finishSec, splitsSec }: RaceResultEntry): void {
  if (!splitsSec) return;
  const totalSec = sumOf(splitsSec);
  const sum = `The splits add up to ${clockText(totalSec)}`;
  if (totalSec > finishSec + ROUNDING_SEC)
    throw new Refusal(`${sum}, more than the finish time of ${clockText(finishSec)}.`);
  if (totalSec < finishSec * (1 - MAX_ROXZONE_SHARE))
    throw new Refusal(`${sum}, far short of the finish time of ${clockText(finishSec)}.`);
}

function raceSplits(division: Division, splitsSec: readonly number[] = []): Split[] {
  return RACE_ORDER.map((part, itemIndex) => ({
    blockOrder: 0,
    round: 1,
    itemIndex,
    elapsedSec: splitsSec[itemIndex] ?? 0,
    exerciseId: part,
    category: exerciseOf(part).category,
    ...(part === 'run'
      ? { distanceM: RACE_RUN_M, paceZone: 'race' }
      : { ...raceWork(part), loadKg: raceLoadKg(part, division) }),
  }));
}

export const raceFamily = (category: Division['raceCategory']): string => `race-${category}`;

/** The log of a race. A relay's score is the team's time, and its volume this athlete's quarter. */
export function raceLog(
  entry: RaceResultEntry,
  session: PlanSession,
  enrollment: PlanEnrollment,
  today: string,
  origin: Origin,
): WorkoutLog {
  checkAgreement(entry);
  const { finishSec, splitsSec, notes } = entry;
  const ownShare = enrollment.division.raceCategory === 'relay' ? 1 / RELAY_TEAM : 1;
  const splits = raceSplits(enrollment.division, splitsSec);
  const enteredLater = session.scheduledDate < today;
  const endedMs = enteredLater
    ? dateOfDay(session.scheduledDate).getTime()
    : Date.parse(origin.now);
  return {
    // One id a race, so that a result entered on two devices counts once.
    id: `${session.id}-result`,
    userId: origin.userId,
    updatedAt: origin.now,
    deleted: false,
    workoutId: session.workoutId,
    sessionId: session.id,
    enrollmentId: enrollment.id,
    title: (enrollment.raceName ?? 'Race day').slice(0, MAX_TITLE_LENGTH),
    kind: 'race',
    family: raceFamily(enrollment.division.raceCategory),
    localDate: enteredLater ? session.scheduledDate : today,
    startedAt: new Date(endedMs - finishSec * 1000).toISOString(),
    endedAt: new Date(endedMs).toISOString(),
    activeSec: Math.round(finishSec * ownShare),
    totalDistanceM: Math.round(totalMetres(splits) * ownShare),
    notes: notes?.trim() || undefined,
    sharedHealth: false,
    sharedActivity: false,
    shareStatus: 'none',
    scores: [{ blockOrder: 0, format: 'for_time', timeSec: finishSec }],
    splits: splitsSec ? splits : [],
  };
}

export function withLastRace(
  profile: Profile,
  splitsSec: number[] | undefined,
  { raceCategory, sex }: RaceField,
): Profile {
  return {
    ...profile,
    lastRaceSplitsSec: splitsSec,
    lastRaceDivision: splitsSec && { raceCategory, sex },
  };
}

/** A relay's time is the team's, and meets no athlete's goal. */
export function meetsGoal(
  { goalSec = 0 }: Profile,
  finishSec: number,
  { raceCategory }: Division,
): boolean {
  return raceCategory !== 'relay' && finishSec <= goalSec;
}

/** Keeps the splits for the next plan. A goal that was met is dropped, so that no plan aims slower. */
export function afterRace(profile: Profile, entry: RaceResultEntry, division: Division): Profile {
  const kept = entry.splitsSec ? withLastRace(profile, entry.splitsSec, division) : profile;
  return meetsGoal(profile, entry.finishSec, division) ? { ...kept, goalSec: undefined } : kept;
}
