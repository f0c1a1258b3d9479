import { runningOf } from '../athlete/running';
import { type Trainee } from '../athlete/trainee';
import { weightUnitOf } from '../athlete/units';
import { ownDivision, raceLoadKg, raceWork, WALL_BALL_TARGET_M } from '../catalog/raceStandards';
import { type Division } from '../model/plan';
import { type PaceZone, type StationId } from '../model/vocabulary';
import { type Item } from '../model/workout';
import { RACE_PART_LABELS } from '../text/labels';
import { clockText } from '../text/time';
import { doseText, implementText } from './describe';

const ZONE_FEEL: Record<PaceZone, string> = {
  easy: 'Slow enough to talk in full sentences.',
  race: 'A pace you could hold between all eight stations.',
  threshold: 'Comfortably hard: a few words at a time.',
  interval: 'Hard, and the same on the last as on the first.',
};

/** "152 kg", with the pounds beside it for those who train in them. Undefined for an unloaded station. */
export function raceLoadText(
  station: StationId,
  division: Division,
  trainee: Trainee,
): string | undefined {
  const kg = raceLoadKg(station, ownDivision(division, trainee.sex));
  if (!kg) return undefined;
  const marked = implementText(station, kg, 'metric');
  return weightUnitOf(trainee.units) === 'kg'
    ? marked
    : `${marked} (${implementText(station, kg, trainee.units)})`;
}

export const raceWorkText = (station: StationId): string =>
  doseText({ exerciseId: station, ...raceWork(station) });

/** "Sled push: 50 m at 152 kg, sled included." */
export function standardText(station: StationId, division: Division, trainee: Trainee): string {
  const load = raceLoadText(station, division, trainee);
  const detail = {
    sled_push: ', sled included, in 4 lengths. Floors differ, so go by effort too',
    sled_pull: ', sled included, in 4 lengths. Floors differ, so go by effort too',
    wall_ball: `, to a ${WALL_BALL_TARGET_M[trainee.sex].toFixed(2)} m target`,
  }[station as string];
  return `${RACE_PART_LABELS[station]}: ${raceWorkText(station)}${load ? ` at ${load}` : ''}${detail ?? ''}.`;
}

/** How a run's zone should feel, and where its pace comes from. */
export function paceAdvice({ paceZone, paceSecPerKm }: Item, trainee: Trainee): string | undefined {
  if (!paceZone || !paceSecPerKm) return undefined;
  const { fiveKmSec, source } = runningOf(trainee);
  const basis =
    source === 'level'
      ? 'This pace is a guess from your level. Add a 5 km time in Settings for your own.'
      : `Your zones come from a 5 km time of ${clockText(Math.round(fiveKmSec))}.`;
  return `${ZONE_FEEL[paceZone]} ${basis}`;
}
