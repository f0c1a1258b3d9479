import { type Trainee, traineeOf } from '../athlete/trainee';
import { earliestFirst } from '../calendar/days';
import { type LogSummary } from '../log/logSummary';
import { type PacePlan } from '../model/pacePlan';
import { type PlanEnrollment } from '../model/plan';
import { type Profile } from '../model/profile';
import { pacePlanFor, type RaceLink } from '../race/pacePlans';
import { type PlanRecords } from './inputs';

type NextRace = RaceLink & Pick<PacePlan, 'raceCategory'>;
type RaceRecords = Pick<PlanRecords, 'planEnrollment' | 'pacePlan'> & { profile?: Profile };

export function raceLinkOf({ id, raceEventId, raceName, raceDate }: PlanEnrollment): RaceLink {
  return { enrollmentId: id, raceEventId, raceName, raceDate };
}

/** The race of the plan that was started last, or else the profile's, while it is still to come. */
export function nextRaceIn(records: RaceRecords, today: string): NextRace | undefined {
  const [plan] = Object.values(records.planEnrollment)
    .filter(({ status, noRace, raceDate }) => status === 'active' && !noRace && raceDate >= today)
    .sort((a, b) => earliestFirst(b.createdAt ?? '', a.createdAt ?? ''));
  if (plan) return { ...raceLinkOf(plan), raceCategory: plan.division.raceCategory };
  const target = records.profile?.targetRace;
  const isAhead = target && target.date >= today;
  return isAhead
    ? { raceEventId: target.eventId, raceDate: target.date, raceCategory: target.raceCategory }
    : undefined;
}

export function nextPacePlanIn(records: RaceRecords, today: string): PacePlan | undefined {
  const race = nextRaceIn(records, today);
  const saved = race && pacePlanFor(Object.values(records.pacePlan), race);
  // One for another category of the same event is another race's.
  return (saved?.raceCategory ?? race?.raceCategory) === race?.raceCategory ? saved : undefined;
}

/** The next race's pace plan is the athlete's goal, over the one in the profile. */
export function pacedTrainee(
  profile: Profile,
  logs: readonly LogSummary[],
  today: string,
  paced: PacePlan | undefined,
): Trainee {
  const own = paced && { goalSec: paced.targetSec, ownTargets: paced.segments };
  return { ...traineeOf(profile, logs, today), ...own };
}
