import { earliestFirst } from '../calendar/days';
import { type PacePlan } from '../model/pacePlan';

/** A listed event, or a race on the athlete's own date, or neither. */
export type RaceLink = Pick<PacePlan, 'raceEventId' | 'raceDate' | 'enrollmentId' | 'raceName'>;

function belongsTo(plan: PacePlan, race: RaceLink): boolean {
  if (race.raceEventId ?? plan.raceEventId) return plan.raceEventId === race.raceEventId;
  if (!race.raceDate) return !plan.raceDate && !plan.enrollmentId;
  // The day finds it after a change of program, and the training plan after a change of day.
  const samePlan = !!race.enrollmentId && plan.enrollmentId === race.enrollmentId;
  return plan.raceDate === race.raceDate || samePlan;
}

/** The pace plan saved for a race. Of two, the later holds. */
export function pacePlanFor(plans: readonly PacePlan[], race: RaceLink): PacePlan | undefined {
  return plans
    .filter((plan) => belongsTo(plan, race))
    .sort((a, b) => earliestFirst(b.updatedAt, a.updatedAt))[0];
}

/** With its prefix, as long as an id may be. */
const MAX_KEY_LENGTH = 95;

/**
 * One id a race, so that a second device replaces its plan rather than adding another. A plan that
 * followed its race to another day keeps the id of the first, which is then taken.
 */
export function pacePlanId(
  race: RaceLink,
  plans: readonly PacePlan[],
  newId: () => string,
): string {
  const own = `pace-${(race.raceEventId ?? race.raceDate ?? 'no-race').slice(-MAX_KEY_LENGTH)}`;
  return pacePlanFor(plans, race)?.id ?? (plans.some(({ id }) => id === own) ? newId() : own);
}
