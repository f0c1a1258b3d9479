import { fullDay } from '../calendar/dayLabels';
import { type Change } from '../model/records';
import { type RecordType } from '../model/vocabulary';
import { countOf, listOf } from '../text/words';

const NOUNS: Record<RecordType, string> = {
  workoutLog: 'workout log',
  workout: 'workout',
  planSession: 'plan session',
  planEnrollment: 'plan',
  planProgram: 'program',
  pacePlan: 'pace plan',
  profile: 'settings change',
  supportMessage: 'message',
};

/** "2 workout logs and 1 plan session", or undefined for none. */
export function describeWaiting(types: readonly RecordType[]): string | undefined {
  const parts = Object.entries(NOUNS).flatMap(([type, noun]) => {
    const count = types.filter((each) => each === type).length;
    return count > 0 ? countOf(count, noun) : [];
  });
  return parts.length > 0 ? listOf(parts) : undefined;
}

/** Names a record so that the athlete can find it in the app. */
export function describeRecord({ type, record }: Change): string {
  switch (type) {
    case 'workoutLog':
      return `Log of “${record.title}”, ${fullDay(record.localDate ?? record.startedAt.slice(0, 10))}`;
    case 'workout':
      return `Workout “${record.title}”`;
    case 'planSession':
      return `Plan session, week ${record.week}, day ${record.day}`;
    case 'planEnrollment':
      return `Plan “${record.title}”`;
    case 'planProgram':
      return `Program “${record.template.title}”`;
    case 'pacePlan':
      return record.raceName ? `Pace plan for ${record.raceName}` : 'Pace plan';
    case 'profile':
      return 'Your settings';
    case 'supportMessage':
      return `Message “${record.subject}”`;
  }
}
