import { type Origin } from '../model/origin';
import { type PlanEnrollment, type PlanSession } from '../model/plan';
import { type Profile } from '../model/profile';
import { type Change } from '../model/records';
import { withTargetRace } from './changeRace';
import { derivePlan } from './derivePlan';
import { currentEnrollment, type PlanInputs, type PlanRecords } from './inputs';
import { tickOf } from './sessionActs';
import { isBareTick } from './storedSessions';

/** One whose workout or plan is still on its way from another device waits for it. */
function bareTicksIn({ planSession, planEnrollment, workout }: PlanRecords): PlanSession[] {
  return Object.values(planSession).filter(
    (row) => isBareTick(row) && workout[row.workoutId] && planEnrollment[row.enrollmentId],
  );
}

/** Format version 1 stored what it had learned in every profile. */
type FirstProfile = Profile & { timeFactors?: unknown; paceOffer?: unknown };

const isFirstFormat = (profile: FirstProfile | undefined): boolean =>
  profile?.timeFactors !== undefined;

/** Version 1 dated no answer, copied a logged race's splits, and kept onboarding's race whatever the plan did. */
function profileUpgrade({ profile, logs, planEnrollment }: PlanInputs): Change[] {
  if (!isFirstFormat(profile)) return [];
  const { timeFactors: _learned, paceOffer: _offer, ...answers }: FirstProfile = profile;
  const splits = answers.lastRaceSplitsSec?.join();
  const isLogged =
    splits && logs.some(({ evidence }) => evidence?.raceSplitsSec?.join() === splits);
  const record: Profile = {
    ...answers,
    ...(answers.fiveKmSec && {
      fiveKmAnsweredOn: answers.fiveKmAnsweredOn ?? answers.updatedAt.slice(0, 10),
    }),
    ...(isLogged && { lastRaceSplitsSec: undefined, lastRaceDivision: undefined }),
  };
  const plan = currentEnrollment(planEnrollment);
  return [{ type: 'profile', record: plan ? withTargetRace(record, plan) : record }];
}

/** Version 1 knew the pace plan of an athlete's own date only by its training plan, which a new program replaces. */
function datedPacePlans({ pacePlan, planEnrollment }: PlanRecords): Change[] {
  return Object.values(pacePlan).flatMap((paced) => {
    const raceDate = planEnrollment[paced.enrollmentId ?? '']?.raceDate;
    const isUndated = raceDate && !paced.raceDate && !paced.raceEventId;
    return isUndated ? [{ type: 'pacePlan', record: { ...paced, raceDate } }] : [];
  });
}

/** How many records `planUpgrades` would bring up to date. */
export function upgradeCount(records: PlanRecords & { profile?: Profile }): number {
  const withProgram = Object.values(records.planEnrollment).filter(({ template }) => template);
  const due = [...withProgram, ...bareTicksIn(records), ...datedPacePlans(records)];
  return due.length + Number(isFirstFormat(records.profile));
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
 * The bookkeeping that brings format version 1 up to date: a program becomes a record of its own,
 * a tick a log, a pace plan gets its day, and a profile holds answers alone.
 * Every device makes the same ids, and none is left to do a second time.
 */
export function planUpgrades(inputs: PlanInputs, origin: Origin): Change[] {
  const ofPlans = Object.values(inputs.planEnrollment).flatMap((enrollment) => [
    ...ticksAsLogs(inputs, enrollment, origin),
    ...programMovedOut(enrollment),
  ]);
  return [...ofPlans, ...datedPacePlans(inputs), ...profileUpgrade(inputs)];
}
