import { earliestFirst } from '@hyrox/domain/calendar/days';
import { Refusal } from '@hyrox/domain/model/origin';
import { type Plan, type PlanEnrollment } from '@hyrox/domain/model/plan';
import { type Change } from '@hyrox/domain/model/records';
import { planChanges } from '@hyrox/domain/plan/changes';
import { abandonPlan } from '@hyrox/domain/plan/sessionStatus';
import { type Records } from '@/services/storage/recordIndex';
import { createTurns } from '@/utils/inTurn';
import { saveRecords, useRecords } from './records';

/** A plan keeps its identity until its tables change, so that it can be a store selector's answer. */
const assembled = new WeakMap<
  PlanEnrollment,
  Pick<Records, 'planSession' | 'workout'> & { plan: Plan }
>();

function assemble({ planSession, workout }: Records, enrollment: PlanEnrollment): Plan {
  const held = assembled.get(enrollment);
  if (held?.planSession === planSession && held.workout === workout) return held.plan;
  const sessions = Object.values(planSession)
    .filter(({ enrollmentId }) => enrollmentId === enrollment.id)
    .sort((a, b) => earliestFirst(a.scheduledDate, b.scheduledDate) || a.day - b.day);
  const used = sessions
    .flatMap(({ workoutId, plannedWorkoutId }) => [workoutId, plannedWorkoutId ?? workoutId])
    .flatMap((id) => workout[id] ?? []);
  const workouts = Object.fromEntries(used.map((each) => [each.id, each]));
  const plan = { enrollment, sessions, workouts };
  assembled.set(enrollment, { planSession, workout, plan });
  return plan;
}

export function planIn(records: Records, enrollmentId: string): Plan | undefined {
  const enrollment = records.planEnrollment[enrollmentId];
  return enrollment && assemble(records, enrollment);
}

export function activePlanIn(records: Records): Plan | undefined {
  const enrollment = Object.values(records.planEnrollment).find(
    ({ status }) => status === 'active',
  );
  return enrollment && assemble(records, enrollment);
}

export function activePlan(): Plan | undefined {
  return activePlanIn(useRecords.getState());
}

/** Saves what differs from the stored plan, in one write with any other changes. */
async function savePlan(next: Plan, alongWith: Change[] = []): Promise<void> {
  const stored = planIn(useRecords.getState(), next.enrollment.id);
  await saveRecords([...alongWith, ...planChanges(stored, next)]);
}

export interface PlanEdit {
  plan: Plan;
  /** Puts back the records that this edit changed, and no others. */
  undo: () => Promise<void>;
}

const inTurn = createTurns();

/** Once the plan has been abandoned or replaced, going back would make it active again. */
async function revert(edited: Plan, before: Plan): Promise<void> {
  const { id, status } = edited.enrollment;
  const expected = status === 'active' ? id : undefined;
  if (activePlan()?.enrollment.id !== expected) throw new Refusal('That can no longer be undone.');
  await saveRecords(planChanges(edited, before));
}

/** Edits run one at a time, so that two quick taps each see the other's result. */
export function editPlan(edit: (plan: Plan) => Plan, alongWith?: Change[]): Promise<PlanEdit> {
  return inTurn(async () => {
    const before = activePlan();
    if (!before) throw new Refusal('That plan has ended.');
    const plan = edit(before);
    await savePlan(plan, alongWith);
    return { plan, undo: () => inTurn(() => revert(plan, before)) };
  });
}

/** Starts a plan and abandons the active one in the same write, so that there are never two. */
export function replacePlan(next: Plan, today: string, alongWith: Change[]): Promise<void> {
  return inTurn(() => {
    const current = activePlan();
    const abandoned = current ? planChanges(current, abandonPlan(current, today)) : [];
    return savePlan(next, [...alongWith, ...abandoned]);
  });
}
