import { earliestFirst } from '@hyrox/domain/calendar/days';
import { type Profile } from '@hyrox/domain/model/profile';
import { type Change, type RecordOf } from '@hyrox/domain/model/records';
import { type RecordType } from '@hyrox/domain/model/vocabulary';
import { type LogSummary, summariseLog } from '@hyrox/domain/log/logSummary';
import { isBefore } from '@hyrox/domain/sync/stamps';
import { type Month, monthKeyOf, SYNCED } from './layout';

export const TABLE_TYPES = [
  'profile',
  'planEnrollment',
  'planSession',
  'workout',
  'pacePlan',
  'supportMessage',
] as const satisfies RecordType[];
type TableType = (typeof TABLE_TYPES)[number];
type Tables = { [T in TableType]: Record<string, RecordOf<T>> };

/** The account's live records, as screens read them. */
export interface Records extends Omit<Tables, 'profile'> {
  profile: Profile | undefined;
  /** Newest first. */
  logs: LogSummary[];
  /** False while only the profile, the active plan and recent logs have been read. */
  historyLoaded: boolean;
}

/** Enough for Today's week review and readiness, even on the first day of a month. */
const START_MONTHS = 3;

/** The records in memory. A table keeps its identity from one snapshot to the next unless it changed. */
export class RecordIndex {
  historyLoaded = false;
  private tables = Object.fromEntries(TABLE_TYPES.map((type) => [type, {}])) as Tables;
  /** Tables copied since the last snapshot, which no screen holds yet. */
  private readonly copied = new Set<TableType>();
  private readonly logs = new Map<string, Month[string]>();
  private sortedLogs: LogSummary[] | undefined;

  put({ type, record }: Change): void {
    if (type === 'workoutLog') {
      const summary = record.deleted ? undefined : summariseLog(record);
      this.putLog(record.id, { updatedAt: record.updatedAt, summary });
    } else if (TABLE_TYPES.includes(type)) {
      const table = this.writable(type);
      if (record.deleted) delete table[record.id];
      else table[record.id] = record;
    }
  }

  /** Adds what is absent or later, so that records already on screen keep their identity. */
  merge(change: Change): void {
    const held =
      change.type === 'workoutLog'
        ? this.logs.get(change.record.id)
        : this.tables[change.type]?.[change.record.id];
    if (!held || isBefore(held.updatedAt, change.record.updatedAt)) this.put(change);
  }

  mergeMonth(month: Month): void {
    for (const [id, log] of Object.entries(month)) {
      const held = this.logs.get(id);
      if (!held || isBefore(held.updatedAt, log.updatedAt)) this.putLog(id, log);
    }
  }

  snapshot(): Records {
    this.copied.clear();
    this.sortedLogs ??= [...this.logs.values()]
      .flatMap(({ summary }) => summary ?? [])
      .sort((a, b) => earliestFirst(b.startedAt, a.startedAt));
    const [profile] = Object.values(this.tables.profile).sort(
      (a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt),
    );
    return { ...this.tables, profile, logs: this.sortedLogs, historyLoaded: this.historyLoaded };
  }

  private putLog(id: string, log: Month[string]): void {
    this.logs.set(id, log);
    this.sortedLogs = undefined;
  }

  private writable(type: TableType): Record<string, unknown> {
    if (!this.copied.has(type)) {
      this.tables = { ...this.tables, [type]: { ...this.tables[type] } };
      this.copied.add(type);
    }
    return this.tables[type];
  }
}

/** The keys that Today needs at the next start: the profile, the active plan and recent logs. */
export function startKeysOf(records: Records): string[] {
  const enrollments = Object.values(records.planEnrollment);
  const active = new Set(
    enrollments.filter((each) => each.status === 'active').map(({ id }) => id),
  );
  const sessions = Object.values(records.planSession).filter((each) =>
    active.has(each.enrollmentId),
  );
  const refs = [
    ...(records.profile ? [`profile/${records.profile.id}`] : []),
    ...[...active].map((id) => `planEnrollment/${id}`),
    ...sessions.flatMap(({ id, workoutId, plannedWorkoutId }) => [
      `planSession/${id}`,
      `workout/${workoutId}`,
      ...(plannedWorkoutId ? [`workout/${plannedWorkoutId}`] : []),
    ]),
  ];
  const months = [...new Set(records.logs.map(monthKeyOf))].slice(0, START_MONTHS);
  return [...refs.map((ref) => SYNCED + ref), ...months].sort();
}
