import { type LogSummary } from '../log/logSummary';
import { type PlanSession } from '../model/plan';
import { stepUps } from '../workout/stepUps';
import { type DerivedPlan } from './derivePlan';

export interface LastTime {
  log: LogSummary;
  /** What asks more today. */
  steps: string[];
}

/** The latest log of this session's thread, in this plan or an earlier one, with the note left on it. */
export function lastTime(plan: DerivedPlan, session: PlanSession): LastTime | undefined {
  const { thread, spec, workoutId } = session;
  const { logs, trainee, planSession, workout } = plan.inputs;
  const log = logs.find(({ family, sessionId = '', localDate }) => {
    const isOfThread = thread !== undefined && planSession[sessionId]?.thread === thread;
    const isOfFamily = family !== undefined && family === spec?.family;
    return (isOfThread || isOfFamily) && localDate <= session.scheduledDate;
  });
  if (!log) return undefined;
  const [before, now] = [workout[log.workoutId], plan.workouts[workoutId]];
  return { log, steps: before && now ? stepUps(before.blocks, now.blocks, trainee.units) : [] };
}
