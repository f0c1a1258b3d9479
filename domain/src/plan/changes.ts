import { type Plan } from '../model/plan';
import { type Change } from '../model/records';
import { sameContent } from '../sync/sameContent';

function recordsOf(plan: Plan): Change[] {
  return [
    ...Object.values(plan.workouts).map((record): Change => ({ type: 'workout', record })),
    ...plan.sessions.map((record): Change => ({ type: 'planSession', record })),
    // Last, so that a device that is still pulling never sees a plan before its sessions.
    { type: 'planEnrollment', record: plan.enrollment },
  ];
}

const keyOf = ({ type, record }: Change): string => `${type}:${record.id}`;

/** A workout of the athlete's own outlives the session that used it. */
const belongsToPlan = (change: Change): boolean =>
  change.type !== 'workout' || change.record.source === 'plan';

function tombstone<T extends Change>(change: T): T {
  return { ...change, record: { ...change.record, deleted: true } };
}

/** The records to save so that the store holds `after`: those that differ, and tombstones for those that went. */
export function planChanges(before: Plan | undefined, after: Plan): Change[] {
  const stored = new Map((before ? recordsOf(before) : []).map((each) => [keyOf(each), each]));
  const wanted = recordsOf(after);
  const kept = new Set(wanted.map(keyOf));
  return [
    ...[...stored.values()]
      .filter((each) => !kept.has(keyOf(each)) && belongsToPlan(each))
      .map(tombstone),
    ...wanted.filter((each) => !sameContent(stored.get(keyOf(each))?.record, each.record)),
  ];
}
