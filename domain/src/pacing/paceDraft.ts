import { earliestFirst } from '../calendar/days';
import { type Trainee } from '../athlete/trainee';
import { raceTargets } from '../learning/raceTargets';
import { type PacePlan, type Segment } from '../model/pacePlan';
import { type Division } from '../model/plan';
import { type RaceCategory, type Sex, type TeamSex } from '../model/vocabulary';
import { clockText } from '../text/time';
import { FINISH_PROBLEM, FINISH_SEC, readFinishSec } from './finishTime';
import { RACE_ORDER, raceSegments, totalSecOf } from './segments';
import { readSegmentSec, withSegmentSec } from './segmentTimes';

export interface RaceField {
  raceCategory: RaceCategory;
  sex: TeamSex;
}

/** A pace plan being worked on. Text that cannot be read yet is kept, and moves no segment. */
export interface PaceDraft extends RaceField {
  segments: Segment[];
  /** What was typed as the target, until a segment is changed. */
  targetText?: string;
  /** What was typed for a segment, by its index. */
  segmentTexts: Record<number, string>;
}

/** Only teams can be mixed. */
export const sexesIn = (raceCategory: RaceCategory): readonly TeamSex[] =>
  raceCategory === 'doubles' || raceCategory === 'relay'
    ? ['women', 'men', 'mixed']
    : ['women', 'men'];

export function possibleField({ raceCategory, sex }: RaceField, ownSex: Sex): RaceField {
  return { raceCategory, sex: sexesIn(raceCategory).includes(sex) ? sex : ownSex };
}

export function draftFor({ raceCategory, sex }: RaceField, targetSec: number): PaceDraft {
  const possibleSec = Math.min(FINISH_SEC.max, Math.max(FINISH_SEC.min, targetSec));
  return {
    raceCategory,
    sex,
    segments: raceSegments(raceCategory, sex, possibleSec),
    segmentTexts: {},
  };
}

/** Near the middle of the Open field. */
const OPENING_TARGET_SEC = 90 * 60;

/** What the tool opens on: the saved plan, else the athlete's own targets, else a middling race. */
export function openingDraft(
  saved: PacePlan | undefined,
  trainee: Trainee,
  division: Division,
): PaceDraft {
  const { raceCategory = division.raceCategory, sex = division.sex } = saved ?? {};
  const segments = saved?.segments ?? raceTargets(trainee, division);
  return segments?.length === RACE_ORDER.length
    ? { raceCategory, sex, segments, segmentTexts: {} }
    : draftFor({ raceCategory, sex }, saved?.targetSec ?? OPENING_TARGET_SEC);
}

export function withTargetText(draft: PaceDraft, targetText: string): PaceDraft {
  const targetSec = readFinishSec(targetText);
  return { ...(targetSec ? draftFor(draft, targetSec) : draft), targetText };
}

export function withSegmentText(draft: PaceDraft, index: number, text: string): PaceDraft {
  const { sec } = readSegmentSec(index, text, draft.segments[index]?.transitionSec);
  return {
    ...draft,
    segments: sec ? withSegmentSec(draft.segments, index, sec) : draft.segments,
    targetText: undefined,
    segmentTexts: { ...draft.segmentTexts, [index]: text },
  };
}

export function targetTextOf({ targetText, segments }: PaceDraft): string {
  return targetText ?? clockText(totalSecOf(segments));
}

function targetProblem({ targetText }: PaceDraft): string | undefined {
  return targetText === undefined || readFinishSec(targetText) ? undefined : FINISH_PROBLEM;
}

export function segmentProblem(draft: PaceDraft, index: number): string | undefined {
  const text = draft.segmentTexts[index];
  if (text === undefined) return undefined;
  return readSegmentSec(index, text, draft.segments[index]?.transitionSec).problem;
}

/** Why the draft cannot be saved, naming the field. */
export function draftProblem(draft: PaceDraft): string | undefined {
  const index = draft.segments.findIndex((_, at) => segmentProblem(draft, at));
  const wrong = draft.segments[index];
  return targetProblem(draft) ?? (wrong && `${wrong.label}: ${segmentProblem(draft, index)}`);
}

/** With its prefix, as long as an id may be. */
const MAX_KEY_LENGTH = 95;

/** A listed event, a plan's own race, both, or neither. */
export type RaceLink = Pick<PacePlan, 'raceEventId' | 'enrollmentId' | 'raceName'>;

/** The pace plan saved for a race. Of two, the later holds. */
export function pacePlanFor(plans: readonly PacePlan[], race: RaceLink): PacePlan | undefined {
  const isFor = ({ raceEventId, enrollmentId }: PacePlan): boolean => {
    if (race.raceEventId) return raceEventId === race.raceEventId;
    // A plan whose race has moved no longer names the event, and keeps its pace plan.
    if (race.enrollmentId) return enrollmentId === race.enrollmentId;
    return !raceEventId && !enrollmentId;
  };
  return plans.filter(isFor).sort((a, b) => earliestFirst(b.updatedAt, a.updatedAt))[0];
}

/** One id a race, so that a double tap or a second device replaces its plan rather than adding another. */
export function pacePlanId({ raceEventId, enrollmentId }: RaceLink): string {
  return `pace-${(raceEventId ?? enrollmentId ?? 'no-race').slice(-MAX_KEY_LENGTH)}`;
}
