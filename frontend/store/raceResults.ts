import { type RaceField } from '@hyrox/domain/catalog/fieldSplits';
import { type LogSummary } from '@hyrox/domain/log/logSummary';
import { type Segment } from '@hyrox/domain/model/pacePlan';
import { raceTargets } from '@hyrox/domain/race/forecast';
import { plannedRace } from '@hyrox/domain/race/plannedRace';
import { type RaceResult } from '@hyrox/domain/race/result';
import { type RaceEntry, raceLog } from '@hyrox/domain/workout/raceLog';
import { currentOrigin } from './account';
import { type FoundSession, keepSession, planIn, saveBesidePlan } from './plan';
import { editProfile } from './profile';
import { loadLogs, useRecords } from './records';
import { traineeIn } from './trainee';

type DatedResult = RaceResult & Pick<RaceEntry, 'title' | 'day' | 'division' | 'notes'>;

/** What the race card said on the day. */
function targetsOn(day: string, { plan: { enrollment, inputs } }: FoundSession): Segment[] {
  const then = traineeIn(useRecords.getState(), inputs.profile, day);
  const { trainee, division, weeks } = plannedRace(enrollment, day, then);
  return raceTargets(trainee, division, weeks);
}

/** The saved result of a race, which is known by its day and category however it was entered. */
function savedResult({ day, division: { raceCategory } }: DatedResult): LogSummary | undefined {
  return useRecords
    .getState()
    .logs.filter(
      ({ kind, asPlanned, localDate }) => kind === 'race' && !asPlanned && localDate === day,
    )
    .find(({ division }) => (division?.raceCategory ?? raceCategory) === raceCategory);
}

function plannedSessionId({ day, division }: DatedResult): string | undefined {
  const plan = planIn(useRecords.getState());
  const race = plan?.sessions.find(
    ({ kind, scheduledDate }) => kind === 'race' && scheduledDate === day,
  );
  const planned = plan && plannedRace(plan.enrollment, day, plan.inputs.trainee).division;
  return planned?.raceCategory === division.raceCategory ? race?.id : undefined;
}

type Links = Pick<RaceEntry, 'sessionId' | 'enrollmentId' | 'workoutId' | 'targets'>;

async function write(id: string, result: DatedResult, links: Links = {}): Promise<string> {
  const [held] = await loadLogs([id]);
  const { sessionId, enrollmentId, workoutId, targets } = held ?? {};
  const entry = { ...result, id, sessionId, enrollmentId, workoutId, targets, ...links };
  await saveBesidePlan([
    { type: 'workoutLog', record: { ...held, ...raceLog(entry, currentOrigin()) } },
  ]);
  return id;
}

/** Saves a race with a day, and closes the plan's session for it. Entered again, it still counts once. */
export async function saveResult(
  result: DatedResult,
  sessionId = plannedSessionId(result),
): Promise<string> {
  const saved = savedResult(result);
  const found = sessionId === undefined ? undefined : await keepSession(sessionId);
  const links = found && {
    sessionId,
    enrollmentId: found.session.enrollmentId,
    workoutId: found.session.workoutId,
    targets: targetsOn(result.day, found),
  };
  // A plan's race has one id on every device.
  const id = saved?.id ?? (found ? `${sessionId}-result` : currentOrigin().newId());
  return write(
    id,
    { ...result, notes: result.notes || saved?.notes },
    saved?.sessionId ? {} : links,
  );
}

export const correctResult = (id: string, result: DatedResult): Promise<string> =>
  write(id, result);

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
