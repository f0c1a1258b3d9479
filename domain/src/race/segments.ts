import { fieldParts, RACE_RUNS, type RaceParts, scaledTo } from '../catalog/fieldSplits';
import { sumOf } from '../model/arithmetic';
import { type Segment } from '../model/pacePlan';
import { type RaceCategory, type RacePart, STATION_IDS, type TeamSex } from '../model/vocabulary';
import { RACE_PART_LABELS } from '../text/labels';
import { checkFinishSec } from './finishTime';

/** The 16 segments in race order: a run comes before each station. */
export const RACE_ORDER: readonly RacePart[] = STATION_IDS.flatMap((id) => ['run', id] as const);

/** "Run 1", "SkiErg", "Run 2" and so on. */
export function segmentLabel(index: number): string {
  const part = RACE_ORDER[index] ?? 'run';
  return part === 'run' ? `Run ${index / 2 + 1}` : RACE_PART_LABELS[part];
}

/** Whole seconds in these proportions that sum exactly to the total, by largest remainder. */
export function apportion(weights: readonly number[], totalSec: number): number[] {
  const scale = totalSec / sumOf(weights);
  const exact = weights.map((weight) => weight * scale);
  const spareSec = totalSec - sumOf(exact.map(Math.floor));
  const roundedUp = exact
    .map((sec, index) => ({ index, remainder: sec % 1 }))
    .sort((a, b) => b.remainder - a.remainder)
    .slice(0, spareSec)
    .map(({ index }) => index);
  return exact.map((sec, index) => Math.floor(sec) + (roundedUp.includes(index) ? 1 : 0));
}

/** A race of this shape in whole seconds: even runs, and the roxzone spread over the stations. */
export function segmentsShaped(shape: RaceParts, totalSec: number): Segment[] {
  const parts = scaledTo(shape, totalSec);
  const lapSec = Math.round(parts.run / RACE_RUNS);
  const transitionSec = Math.round(parts.roxzone / RACE_RUNS);
  const stationsSec = apportion(
    STATION_IDS.map((station) => parts[station]),
    Math.round(totalSec) - RACE_RUNS * (lapSec + transitionSec),
  );
  return stationsSec.flatMap((workSec, leg): Segment[] => [
    { kind: 'run', label: segmentLabel(2 * leg), targetSec: lapSec, transitionSec: 0 },
    {
      kind: 'station',
      label: segmentLabel(2 * leg + 1),
      targetSec: workSec + transitionSec,
      transitionSec,
    },
  ]);
}

/** A segment's time as a results page gives it: without the roxzone. */
export const workSecOf = ({ targetSec, transitionSec }: Segment): number =>
  targetSec - transitionSec;

/** The 16 segments of a target time, in whole seconds that sum to it. Refuses a time no race takes. */
export function raceSegments(
  raceCategory: RaceCategory,
  sex: TeamSex,
  targetSec: number,
): Segment[] {
  checkFinishSec(targetSec);
  return segmentsShaped(fieldParts({ raceCategory, sex }, targetSec), targetSec);
}

export function totalSecOf(segments: readonly Segment[]): number {
  return sumOf(segments.map((segment) => segment.targetSec));
}

export const roxzoneSecIn = (segments: readonly Segment[]): number =>
  sumOf(segments.map(({ transitionSec }) => transitionSec));

/** The race clock at the end of each segment. */
export function cumulativeSec(segments: readonly Segment[]): number[] {
  return segments.map((_, index) => totalSecOf(segments.slice(0, index + 1)));
}
