import { type Trainee, traineeOf } from '@hyrox/domain/athlete/trainee';
import { earliestFirst } from '@hyrox/domain/calendar/days';
import { Refusal } from '@hyrox/domain/model/origin';
import { type PacePlan } from '@hyrox/domain/model/pacePlan';
import { type Profile } from '@hyrox/domain/model/profile';
import { pacePlanFor, type RaceLink } from '@hyrox/domain/race/pacePlans';
import { type Records } from '@/services/storage/recordIndex';
import { currentDay } from '@/utils/currentDay';
import { useRecords } from './records';

type NextRace = RaceLink & Pick<PacePlan, 'raceCategory'>;

/** The race of the plan that was started last, or else the profile's, while it is still to come. */
export function nextRaceIn(records: Records, today: string): NextRace | undefined {
  const [plan] = Object.values(records.planEnrollment)
    .filter(({ status, noRace, raceDate }) => status === 'active' && !noRace && raceDate >= today)
    .sort((a, b) => earliestFirst(b.createdAt ?? '', a.createdAt ?? ''));
  if (plan) {
    const { id: enrollmentId, raceEventId, raceName, raceDate } = plan;
    return {
      enrollmentId,
      raceEventId,
      raceName,
      raceDate,
      raceCategory: plan.division.raceCategory,
    };
  }
  const target = records.profile?.targetRace;
  const isAhead = target && target.date >= today;
  return isAhead
    ? { raceEventId: target.eventId, raceDate: target.date, raceCategory: target.raceCategory }
    : undefined;
}

export function nextPacePlanIn(records: Records, today: string): PacePlan | undefined {
  const race = nextRaceIn(records, today);
  const saved = race && pacePlanFor(Object.values(records.pacePlan), race);
  // One for another category of the same event is another race's.
  return (saved?.raceCategory ?? race?.raceCategory) === race?.raceCategory ? saved : undefined;
}

let latest: { sources: unknown[]; trainee: Trainee } | undefined;

/** The same object until what it rests on changes, so that what follows from it can be kept too. */
export function traineeIn(records: Records, profile: Profile, today: string): Trainee {
  const paced = nextPacePlanIn(records, today);
  const sources = [profile, records.logs, today, paced];
  if (!latest?.sources.every((source, at) => source === sources[at])) {
    const own = paced && { goalSec: paced.targetSec, ownTargets: paced.segments };
    latest = { sources, trainee: { ...traineeOf(profile, records.logs, today), ...own } };
  }
  return latest.trainee;
}

export function currentTrainee(): Trainee {
  const records = useRecords.getState();
  if (!records.profile) throw new Refusal('Sign in again to go on.');
  return traineeIn(records, records.profile, currentDay());
}
