import { randomUUID } from 'node:crypto';
import { type RecordType } from '@hyrox/domain/model/vocabulary';

type Fields = Record<string, unknown>;

export interface SentChange {
  type: RecordType;
  record: Fields & { id: string };
}

const AT = '2025-03-03T09:00:00.000Z';

/** Each holds only the fields that the specification names, and none that the app has added. */
const PLAIN_RECORDS: Record<RecordType, Fields> = {
  profile: {
    displayName: 'Ada',
    level: 'beginner',
    equipment: ['kettlebell'],
    defaultDurationMin: 45,
    units: 'metric',
    shareHealthDefault: false,
    shareActivityDefault: false,
    createdAt: AT,
  },
  planEnrollment: {
    templateId: 'open-beginner-12w-3d',
    startDate: '2025-03-03',
    raceDate: '2025-05-24',
    status: 'active',
  },
  planProgram: {
    template: {
      id: 'club',
      title: 'Club plan',
      raceCategory: 'open',
      level: 'beginner',
      weeks: 4,
      sessionsPerWeek: 1,
      sessions: [
        {
          week: 1,
          day: 1,
          phase: 'base',
          workoutSpec: {
            family: 'run',
            title: 'Run',
            purpose: 'Time on your feet.',
            kind: 'endurance',
            focus: 'endurance',
            hard: false,
            blocks: [{ format: 'for_time', items: [{ exerciseId: 'run', distanceM: 3000 }] }],
          },
        },
      ],
    },
  },
  planSession: {
    enrollmentId: 'plan',
    week: 1,
    day: 1,
    scheduledDate: '2025-03-03',
    workoutId: 'workout',
    status: 'upcoming',
  },
  workout: {
    title: 'Three by a kilometre',
    source: 'custom',
    focus: 'endurance',
    level: 'beginner',
    estDurationMin: 20,
    blocks: [
      { order: 0, format: 'for_time', rounds: 3, items: [{ exerciseId: 'run', distanceM: 1000 }] },
    ],
  },
  workoutLog: {
    workoutId: 'workout',
    startedAt: AT,
    endedAt: '2025-03-03T09:05:00.000Z',
    activeSec: 300,
    totalDistanceM: 1000,
    sharedHealth: false,
    sharedActivity: false,
    shareStatus: 'none',
    splits: [{ blockOrder: 0, round: 1, itemIndex: 0, elapsedSec: 300, distanceM: 1000 }],
  },
  pacePlan: { targetSec: 330, segments: [{ kind: 'run', label: 'Run 1', targetSec: 330 }] },
  supportMessage: { subject: 'Sled weights', body: 'Is the sled included?', sentAt: AT },
};

/** A stamp this many seconds after the usual one. */
export function stamp(seconds: number): string {
  return new Date(Date.parse(AT) + seconds * 1000).toISOString();
}

export function change(type: RecordType, fields: Fields = {}): SentChange {
  return { type, record: { id: randomUUID(), updatedAt: AT, ...PLAIN_RECORDS[type], ...fields } };
}

export function logs(count: number, fields?: Fields): SentChange[] {
  return Array.from({ length: count }, () => change('workoutLog', fields));
}

export function idsOf(changes: { record: { id: string } }[]): string[] {
  return changes.map(({ record }) => record.id);
}
