import { summariseLog } from '../log/logSummary';
import { type Origin } from '../model/origin';
import { type Change } from '../model/records';
import { earliestFirst } from '../calendar/days';
import { type DerivedPlan, derivePlan } from './derivePlan';
import { type PlanInputs } from './inputs';
import { nextPacePlanIn, pacedTrainee } from './nextRace';

export interface Writes {
  /** Derived records that must be stored first. They lose to any act, on any device. */
  bookkeeping: Change[];
  /** What the athlete changed. */
  facts: Change[];
}

/** Something that the athlete does to a plan. It throws a Refusal when the plan does not allow it. */
export type Act = (plan: DerivedPlan, origin: Origin) => Writes;

function withChange(inputs: PlanInputs, { type, record }: Change): PlanInputs {
  if (type === 'supportMessage') return inputs;
  if (type === 'profile') return { ...inputs, profile: record };
  if (type === 'workoutLog') {
    const others = inputs.logs.filter(({ id }) => id !== record.id);
    const logs = record.deleted ? others : [summariseLog(record), ...others];
    return { ...inputs, logs: logs.sort((a, b) => earliestFirst(b.startedAt, a.startedAt)) };
  }
  const { [record.id]: _before, ...others } = inputs[type];
  return { ...inputs, [type]: record.deleted ? others : { ...others, [record.id]: record } };
}

/** The records as they will be once these writes are saved. */
export function withWrites(inputs: PlanInputs, { bookkeeping, facts }: Writes): PlanInputs {
  const next = [...bookkeeping, ...facts].reduce(withChange, inputs);
  const { profile, logs, today } = next;
  const paced = nextPacePlanIn(next, today);
  const isSameAthlete =
    profile === inputs.profile &&
    logs === inputs.logs &&
    paced?.segments === inputs.trainee.ownTargets;
  return isSameAthlete ? next : { ...next, trainee: pacedTrainee(profile, logs, today, paced) };
}

/** What an act would make of a plan, with nothing saved. */
export function planAfter(plan: DerivedPlan, act: Act, origin: Origin): DerivedPlan {
  const inputs = withWrites(plan.inputs, act(plan, origin));
  return derivePlan(inputs, inputs.planEnrollment[plan.enrollment.id] ?? plan.enrollment);
}

/** Several acts as one, such as a new week's minutes and its days. Each sees what those before it did. */
export const inOrder =
  (first: Act, ...others: Act[]): Act =>
  (plan, origin) => {
    const writes = first(plan, origin);
    const [next, ...later] = others;
    if (!next) return writes;
    const rest = inOrder(next, ...later)(
      planAfter(plan, () => writes, origin),
      origin,
    );
    return {
      bookkeeping: [...writes.bookkeeping, ...rest.bookkeeping],
      facts: [...writes.facts, ...rest.facts],
    };
  };
