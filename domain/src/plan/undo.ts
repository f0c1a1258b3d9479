import { Refusal } from '../model/origin';
import { type Change } from '../model/records';
import { type DerivedPlan } from './derivePlan';
import { latestFirst, type PlanInputs } from './inputs';
import { withWrites, type Writes } from './writes';

type Fields = Record<string, unknown>;

function recordIn(inputs: PlanInputs, { type, record }: Change): Fields | undefined {
  if (type === 'profile') return inputs.profile;
  const isTable =
    type === 'planEnrollment' ||
    type === 'planSession' ||
    type === 'workout' ||
    type === 'pacePlan';
  return isTable ? inputs[type][record.id] : undefined;
}

/** The changes that put back the fields that an act changed, in the records as they are `now`. */
export function undoOf(before: DerivedPlan, writes: Writes, now: PlanInputs): Change[] {
  if (latestFirst(now.planEnrollment)[0]?.id !== latestFirst(before.inputs.planEnrollment)[0]?.id)
    throw new Refusal('That can no longer be undone.');
  const base = withWrites(before.inputs, { ...writes, facts: [] });
  return writes.facts.map((change) => {
    const made: Fields = change.record;
    const was = recordIn(base, change);
    if (!was) return { ...change, record: { ...made, deleted: !made.deleted } } as Change;
    const changed = Object.keys({ ...was, ...made }).filter((key) => was[key] !== made[key]);
    const restored = Object.fromEntries(changed.map((key) => [key, was[key]]));
    return { ...change, record: { ...(recordIn(now, change) ?? made), ...restored } } as Change;
  });
}
