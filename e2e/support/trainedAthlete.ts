import { doneBefore, playSession } from '../../domain/test/support/livedPlan';
import { type Account } from './account';
import { pushWorkout, THREE_RUNS } from './training';
import { twelveWeeks } from './trainingDay';

const lapped =
  (sessionId: string) =>
  (...onPlan) => {
    const writes = playSession(sessionId, { notes: 'Heavy legs at the start, better later.' })(
      ...onPlan,
    );
    const [{ record }] = writes.facts;
    record.rpe = record.plannedRpe;
    record.splits = record.splits.map((split) => ({ ...split, byClock: !split.distanceM }));
    return writes;
  };

/** Gives an account a saved workout and a 12-week plan, with each session before `today` lapped at its planned pace. */
export async function trainUntil(account: Account, startDate: string, today: string) {
  const plan = doneBefore(await twelveWeeks(account, startDate), today, lapped);
  await pushWorkout(account, THREE_RUNS);
  await account.pushPlan(plan);
  return { plan, logs: Object.values(plan.wholeLogs) };
}
