import { type PacePlan } from '@hyrox/domain/model/pacePlan';
import { type PlanEnrollment } from '@hyrox/domain/model/plan';
import { pacePlanFor, type RaceLink } from '@hyrox/domain/pacing/paceDraft';
import { useRecords } from '@/store/records';

export function useSavedPacePlan(race: RaceLink | undefined): PacePlan | undefined {
  return useRecords((records) => race && pacePlanFor(Object.values(records.pacePlan), race));
}

export function raceOf({ id, raceEventId, raceName }: PlanEnrollment): RaceLink {
  return { enrollmentId: id, raceEventId, raceName };
}

/** The pace plan saved for a training plan's race. */
export function usePacePlanFor(enrollment: PlanEnrollment | undefined): PacePlan | undefined {
  return useSavedPacePlan(enrollment && raceOf(enrollment));
}
