import { type Origin } from '../model/origin';
import { type PlanEnrollment } from '../model/plan';
import { type Change } from '../model/records';
import { derivePlan } from './derivePlan';
import { type PlanInputs } from './inputs';
import { tickOf } from './sessionActs';
import { isBareTick } from './storedSessions';

function programMovedOut({ template, ...enrollment }: PlanEnrollment): Change[] {
  if (!template) return [];
  const { id, updatedAt } = enrollment;
  return [
    { type: 'planProgram', record: { id, updatedAt, deleted: false, template } },
    { type: 'planEnrollment', record: enrollment },
  ];
}

function ticksAsLogs(inputs: PlanInputs, enrollment: PlanEnrollment, origin: Origin): Change[] {
  const rows = Object.values(inputs.planSession).filter(
    (row) => row.enrollmentId === enrollment.id && isBareTick(row) && inputs.workout[row.workoutId],
  );
  if (rows.length === 0) return [];
  const plan = derivePlan(inputs, enrollment);
  return rows.flatMap((row): Change[] => {
    const logId = plan.logs.get(row.id)?.id;
    if (logId) return [{ type: 'planSession', record: { ...row, logId } }];
    const record = tickOf(plan, row, origin);
    return [
      { type: 'workoutLog', record },
      { type: 'planSession', record: { ...row, logId: record.id } },
    ];
  });
}

/**
 * The bookkeeping that brings plans of format version 1 up to date: a program becomes a record of
 * its own, and a tick a log. Every device makes the same ids, and none is left to do a second time.
 */
export function planUpgrades(inputs: PlanInputs, origin: Origin): Change[] {
  return Object.values(inputs.planEnrollment).flatMap((enrollment) => [
    ...ticksAsLogs(inputs, enrollment, origin),
    ...programMovedOut(enrollment),
  ]);
}
