import { type Trainee, traineeOf } from '../athlete/trainee';
import { type LogSummary } from '../log/logSummary';
import { type PacePlan } from '../model/pacePlan';
import { type PlanEnrollment, type PlanSession } from '../model/plan';
import { type Profile } from '../model/profile';
import { type ProgramTemplate } from '../model/program';
import { type Workout } from '../model/workout';

/** An account's live records, by id. */
export interface PlanRecords {
  planEnrollment: Record<string, PlanEnrollment>;
  planProgram: Record<string, { template: ProgramTemplate }>;
  planSession: Record<string, PlanSession>;
  workout: Record<string, Workout>;
  pacePlan: Record<string, PacePlan>;
  /** Newest first. */
  logs: readonly LogSummary[];
}

/** All that a plan is derived from. `trainee` is `profile` with what the logs show, and the next race's pace plan. */
export interface PlanInputs extends PlanRecords {
  profile: Profile;
  trainee: Trainee;
  today: string;
}

/** For an athlete with no plan yet. `logs` are newest first. */
export function bareInputs(profile: Profile, today: string, logs: LogSummary[] = []): PlanInputs {
  const tables = {
    planEnrollment: {},
    planProgram: {},
    planSession: {},
    workout: {},
    pacePlan: {},
  };
  return { ...tables, logs, profile, today, trainee: traineeOf(profile, logs, today) };
}

const startedMs = (plan: PlanEnrollment): number => Date.parse(plan.createdAt ?? plan.startDate);

/** The same order on every device. */
export function latestFirst(enrollments: PlanRecords['planEnrollment']): PlanEnrollment[] {
  return Object.values(enrollments).sort(
    (a, b) => startedMs(b) - startedMs(a) || (a.id < b.id ? 1 : -1),
  );
}

/** The one plan that can be active: of two that were started on different devices, the later. */
export function currentEnrollment(
  enrollments: PlanRecords['planEnrollment'],
): PlanEnrollment | undefined {
  return latestFirst(enrollments).find(({ status }) => status !== 'abandoned');
}

/** Undefined while it is still on its way from another device. */
export function templateOf(
  { planProgram }: PlanRecords,
  enrollment: PlanEnrollment,
): ProgramTemplate | undefined {
  return planProgram[enrollment.id]?.template ?? enrollment.template;
}
