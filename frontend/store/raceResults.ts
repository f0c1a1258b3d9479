import { type RaceField } from '@hyrox/domain/catalog/fieldSplits';
import { type WorkoutLog } from '@hyrox/domain/model/log';
import { type Segment } from '@hyrox/domain/model/pacePlan';
import { raceTargets } from '@hyrox/domain/race/forecast';
import { plannedRace } from '@hyrox/domain/race/plannedRace';
import { type RaceResult } from '@hyrox/domain/race/result';
import { type RaceEntry, raceLog } from '@hyrox/domain/workout/raceLog';
import { currentOrigin } from './account';
import { type FoundSession, keepSession } from './plan';
import { editProfile } from './profile';
import { loadLogs, saveRecords, useRecords } from './records';
import { traineeIn } from './trainee';

type DatedResult = RaceResult & Pick<RaceEntry, 'title' | 'day' | 'division' | 'notes'>;

/** What the race card said on the day. */
function targetsOn(day: string, { plan: { enrollment, inputs } }: FoundSession): Segment[] {
  const then = traineeIn(useRecords.getState(), inputs.profile, day);
  const { trainee, division, weeks } = plannedRace(enrollment, day, then);
  return raceTargets(trainee, division, weeks);
}

async function save(record: WorkoutLog): Promise<string> {
  await saveRecords([{ type: 'workoutLog', record }]);
  return record.id;
}

// One id a race, so that a result entered twice, or on two devices, counts once.

export async function saveSessionResult(sessionId: string, result: DatedResult): Promise<string> {
  const found = await keepSession(sessionId);
  const { enrollmentId, workoutId } = found?.session ?? {};
  const links = {
    sessionId,
    enrollmentId,
    workoutId,
    targets: found && targetsOn(result.day, found),
  };
  return save(raceLog({ ...result, ...links, id: `${sessionId}-result` }, currentOrigin()));
}

export function savePastResult(result: DatedResult): Promise<string> {
  const held = useRecords
    .getState()
    .logs.find(
      ({ kind, localDate, division }) =>
        kind === 'race' &&
        localDate === result.day &&
        (division ?? result.division).raceCategory === result.division.raceCategory,
    );
  if (held) return correctResult(held.id, result);
  const id = `race-${result.day}-${result.division.raceCategory}`;
  return save(raceLog({ ...result, id }, currentOrigin()));
}

export async function correctResult(id: string, result: DatedResult): Promise<string> {
  const [held] = await loadLogs([id]);
  const { sessionId, enrollmentId, workoutId, targets } = held ?? {};
  const links = { id, sessionId, enrollmentId, workoutId, targets };
  return save({ ...held, ...raceLog({ ...result, ...links }, currentOrigin()) });
}

/** A race whose day is not given stays among the profile's answers. Undefined removes it. */
export function setUndatedResult(
  result: (RaceResult & { division: RaceField }) | undefined,
): Promise<void> {
  const { finishSec, splitsSec, division } = result ?? {};
  return editProfile((own) => ({
    ...own,
    lastRaceSec: finishSec,
    lastRaceSplitsSec: splitsSec?.some(Boolean) ? splitsSec : undefined,
    lastRaceDivision: division && { raceCategory: division.raceCategory, sex: division.sex },
  }));
}
