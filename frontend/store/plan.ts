import { shiftDay } from '@hyrox/domain/calendar/days';
import { Refusal } from '@hyrox/domain/model/origin';
import { type PlanSession } from '@hyrox/domain/model/plan';
import { type Change } from '@hyrox/domain/model/records';
import { type Workout } from '@hyrox/domain/model/workout';
import { type DerivedPlan, derivePlan, isActive } from '@hyrox/domain/plan/derivePlan';
import { currentEnrollment, type PlanInputs } from '@hyrox/domain/plan/inputs';
import { besidePlan } from '@hyrox/domain/plan/planActs';
import { keepSession as keep } from '@hyrox/domain/plan/sessionActs';
import { unsettled } from '@hyrox/domain/plan/settle';
import { type PlanRequest, startPlan } from '@hyrox/domain/plan/startPlan';
import { undoOf } from '@hyrox/domain/plan/undo';
import { planUpgrades } from '@hyrox/domain/plan/upgrade';
import { type Act } from '@hyrox/domain/plan/writes';
import { type Records } from '@/services/storage/recordIndex';
import { currentDay } from '@/utils/currentDay';
import { createTurns } from '@/utils/inTurn';
import { currentOrigin } from './account';
import { saveBookkeeping, saveRecords, useRecords } from './records';
import { serverNowMs } from './sync';
import { traineeIn } from './trainee';

let latest: { inputs: PlanInputs; plans: Map<string, DerivedPlan> } | undefined;

/** The same object until something that a plan depends on changes. Undefined before onboarding. */
export function inputsIn(records: Records, today = currentDay()): PlanInputs | undefined {
  const { planEnrollment, planProgram, planSession, workout, pacePlan, logs, profile } = records;
  if (!profile) return (latest = undefined);
  const trainee = traineeIn(records, profile, today);
  const inputs = {
    planEnrollment,
    planProgram,
    planSession,
    workout,
    pacePlan,
    logs,
    profile,
    trainee,
    today,
  };
  const held = latest?.inputs;
  if (Object.entries(inputs).some(([key, value]) => held?.[key as keyof PlanInputs] !== value))
    latest = { inputs, plans: new Map() };
  return latest?.inputs;
}

/** Derived when first asked for. Without an id, the plan that is active or was until its last session. */
export function planIn(
  records: Records,
  enrollmentId?: string,
  today?: string,
): DerivedPlan | undefined {
  const { planEnrollment } = records;
  const enrollment = enrollmentId
    ? planEnrollment[enrollmentId]
    : currentEnrollment(planEnrollment);
  const inputs = inputsIn(records, today);
  if (!enrollment || !inputs) return undefined;
  const plan = latest?.plans.get(enrollment.id) ?? derivePlan(inputs, enrollment);
  latest?.plans.set(enrollment.id, plan);
  return plan;
}

export function activePlanIn(records: Records, today?: string): DerivedPlan | undefined {
  const plan = planIn(records, undefined, today);
  return isActive(plan) ? plan : undefined;
}

export function activePlan(): DerivedPlan | undefined {
  return activePlanIn(useRecords.getState());
}

export interface FoundSession {
  plan: DerivedPlan;
  session: PlanSession;
  workout: Workout;
}

/** In any plan. Undefined too while its workout is on its way from another device. */
export function sessionIn(
  records: Records,
  sessionId: string,
  today?: string,
): FoundSession | undefined {
  const plan = planIn(records, records.planSession[sessionId]?.enrollmentId, today);
  const session = plan?.sessions.find(({ id }) => id === sessionId);
  const workout = session && plan?.workouts[session.workoutId];
  return plan && session && workout && { plan, session, workout };
}

export function sessionById(sessionId: string): FoundSession | undefined {
  return sessionIn(useRecords.getState(), sessionId);
}

export interface PlanEdit {
  before: DerivedPlan;
  after: DerivedPlan;
  /** Puts back the facts that this act changed, and no others. */
  undo: () => Promise<void>;
}

/** Acts run one at a time, so that two quick taps each see the other's result. */
const inTurn = createTurns();

function currentInputs(): PlanInputs {
  const inputs = inputsIn(useRecords.getState());
  if (!inputs) throw new Refusal('Sign in again to go on.');
  return inputs;
}

function planNow(enrollmentId: string | undefined): DerivedPlan {
  const plan = planIn(useRecords.getState(), enrollmentId);
  if (!plan) throw new Refusal('That plan has ended.');
  return plan;
}

export const hasRunningPlan = (): boolean =>
  currentEnrollment(useRecords.getState().planEnrollment)?.status === 'active';

/** Does an act on the current plan, or on the one named. Rejects with a message for the athlete. */
export function actOnPlan(act: Act, enrollmentId?: string): Promise<PlanEdit> {
  return inTurn(async () => {
    const before = planNow(enrollmentId);
    const writes = act(before, currentOrigin());
    await saveRecords(writes.facts, writes.bookkeeping);
    const { id } = before.enrollment;
    return {
      before,
      get after() {
        return planNow(id);
      },
      undo: () => inTurn(() => saveRecords(undoOf(before, writes, currentInputs()))),
    };
  });
}

/** Saves what a plan follows without holding it: logs and pace plans. */
export async function saveBesidePlan(changes: Change[]): Promise<void> {
  if (hasRunningPlan()) await actOnPlan(besidePlan(changes));
  else await saveRecords(changes);
}

/** Call it before a session is played or logged. Undefined when that session has left its plan. */
export async function keepSession(sessionId: string): Promise<FoundSession | undefined> {
  const found = sessionById(sessionId);
  if (found) await actOnPlan(keep(sessionId), found.plan.enrollment.id);
  return found;
}

/** Starts a plan and ends the one before it, in one write. */
export function beginPlan(request: PlanRequest): Promise<DerivedPlan> {
  return inTurn(async () => {
    const { facts, bookkeeping } = startPlan(request, currentInputs(), currentOrigin());
    await saveRecords(facts, bookkeeping);
    return planNow(undefined);
  });
}

/** Brings plans of format version 1 up to date. */
export function upgradePlans(): Promise<void> {
  return inTurn(() => saveBookkeeping(planUpgrades(currentInputs(), currentOrigin())));
}

/** Call it after a sync, when the server's clock can say that a day has not come. */
export function unsettleDaysToCome(): Promise<void> {
  return inTurn(async () => {
    const [today, serverDay] = [currentDay(), new Date(serverNowMs()).toISOString().slice(0, 10)];
    const isBehind = shiftDay(today, 1) < serverDay;
    const changes = isBehind ? [] : unsettled(useRecords.getState(), today);
    if (changes.length > 0) await saveBookkeeping(changes);
  });
}
