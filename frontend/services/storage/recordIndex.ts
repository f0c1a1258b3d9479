import { earliestFirst, shiftDay } from '@hyrox/domain/calendar/days';
import { type Profile } from '@hyrox/domain/model/profile';
import { type Change, type RecordOf } from '@hyrox/domain/model/records';
import { type RecordType } from '@hyrox/domain/model/vocabulary';
import { type LogSummary } from '@hyrox/domain/log/logSummary';
import { withoutReplacedTicks } from '@hyrox/domain/plan/storedSessions';
import { isBefore } from '@hyrox/domain/sync/stamps';
import { type Month, monthEntryOf, monthKeyOf, refOf, SYNCED } from './layout';

export const TABLE_TYPES = [
  'profile',
  'planEnrollment',
  'planProgram',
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
  /** Newest first, in the same order on every device. */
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
      this.putLog(record.id, monthEntryOf(record));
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
    this.sortedLogs ??= withoutReplacedTicks(
      [...this.logs.values()].flatMap(({ summary }) => summary ?? []),
    ).sort((a, b) => earliestFirst(b.startedAt, a.startedAt) || earliestFirst(a.id, b.id));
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

/** By ref, the versions of these records that `records` holds whole. */
export function versionsIn(records: Records, changes: Change[]): Map<string, Change> {
  const versions = changes.flatMap(({ type, record: { id } }) => {
    if (type === 'workoutLog') return [];
    const record = type === 'profile' ? records.profile : records[type][id];
    return record?.id === id ? [{ type, record } as Change] : [];
  });
  return new Map(versions.map((change) => [refOf(change), change]));
}

/** The keys that Today needs at the next start: the profile, the active plan, its logs and recent ones. */
export function startKeysOf(records: Records): string[] {
  const active = Object.values(records.planEnrollment).filter(({ status }) => status === 'active');
  const sessions = Object.values(records.planSession).filter(({ enrollmentId }) =>
    active.some(({ id }) => id === enrollmentId),
  );
  const refs = [
    ...(records.profile ? [`profile/${records.profile.id}`] : []),
    ...Object.keys(records.pacePlan).map((id) => `pacePlan/${id}`),
    ...active.flatMap(({ id }) => [`planEnrollment/${id}`, `planProgram/${id}`]),
    ...sessions.flatMap(({ id, workoutId, plannedWorkoutId }) => [
      `planSession/${id}`,
      `workout/${workoutId}`,
      ...(plannedWorkoutId ? [`workout/${plannedWorkoutId}`] : []),
    ]),
  ];
  // A log's month is that of UTC, where the plan's first day may not yet have begun.
  const [planFrom] = active.map(({ startDate }) => shiftDay(startDate, -1)).sort();
  const months = new Set<string>();
  for (const log of records.logs) {
    const isRecent = months.size < START_MONTHS;
    if (!isRecent && (planFrom === undefined || log.startedAt < planFrom)) break;
    if (isRecent || log.sessionId) months.add(monthKeyOf(log));
  }
  return [...refs.map((ref) => SYNCED + ref), ...months].sort();
}
