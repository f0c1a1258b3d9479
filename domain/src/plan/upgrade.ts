import { type Origin } from '../model/origin';
import { type PlanEnrollment, type PlanSession } from '../model/plan';
import { type Change } from '../model/records';
import { derivePlan } from './derivePlan';
import { type PlanInputs, type PlanRecords } from './inputs';
import { tickOf } from './sessionActs';
import { isBareTick } from './storedSessions';

/** One whose workout or plan is still on its way from another device waits for it. */
function bareTicksIn({ planSession, planEnrollment, workout }: PlanRecords): PlanSession[] {
  return Object.values(planSession).filter(
    (row) => isBareTick(row) && workout[row.workoutId] && planEnrollment[row.enrollmentId],
  );
}

/** How many records `planUpgrades` would bring up to date. */
export function upgradeCount(records: PlanRecords): number {
  const withProgram = Object.values(records.planEnrollment).filter(({ template }) => template);
  return withProgram.length + bareTicksIn(records).length;
}

function programMovedOut({ template, ...enrollment }: PlanEnrollment): Change[] {
  if (!template) return [];
  const { id, updatedAt } = enrollment;
  return [
    { type: 'planProgram', record: { id, updatedAt, deleted: false, template } },
    { type: 'planEnrollment', record: enrollment },
  ];
}

function ticksAsLogs(inputs: PlanInputs, enrollment: PlanEnrollment, origin: Origin): Change[] {
  const rows = bareTicksIn(inputs).filter((row) => row.enrollmentId === enrollment.id);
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
