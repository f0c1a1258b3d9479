import { type Plan, type PlanSession } from '../model/plan';
import { type Units } from '../model/vocabulary';
import { type LogSummary } from '../log/logSummary';
import { minutesText } from '../text/time';
import { scoreText } from '../timer/scoreText';
import { stepUps } from '../workout/stepUps';
import { isHandEdited } from './personalise';
import { isDone } from './sessionStatus';

export interface LastTime {
  date: string;
  /** Absent for a session that was marked done without the timer. */
  logId?: string;
  result: string;
  /** What asks more today. */
  steps: string[];
  /** Set when nothing does, and today is clearly less. */
  lighter: boolean;
}

const LIGHTER_BELOW = 0.9;

export function resultText({ scores, activeSec, rpe }: LogSummary): string {
  // A race's score is all of its time, and saying it twice adds nothing.
  const isSaid = scores.some(({ timeSec }) => timeSec && activeSec - timeSec < 60);
  return [
    ...scores.map(scoreText),
    !isSaid && minutesText(activeSec / 60),
    rpe && `effort ${rpe}/10`,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** The latest session of this one's family that the athlete did, in this plan or an earlier one. `logs` are newest first. */
export function lastTime(
  plan: Plan,
  session: PlanSession,
  logs: readonly LogSummary[],
  units: Units,
): LastTime | undefined {
  const family = session.spec?.family;
  if (!family) return undefined;
  const previous = plan.sessions
    .filter(
      (other) =>
        isDone(other) &&
        !isHandEdited(other) &&
        other.spec?.family === family &&
        other.scheduledDate < session.scheduledDate,
    )
    .at(-1);
  const log = logs.find((each) =>
    previous
      ? each.id === previous.logId
      : each.family === family && each.enrollmentId !== plan.enrollment.id,
  );
  const date = log?.localDate ?? previous?.scheduledDate;
  if (!date) return undefined;
  const [before, now] = [
    previous && plan.workouts[previous.workoutId],
    plan.workouts[session.workoutId],
  ];
  const lighter = !!before && !!now && now.estDurationMin < before.estDurationMin * LIGHTER_BELOW;
  const steps = before && now ? stepUps(before.blocks, now.blocks, units) : [];
  return {
    date,
    logId: log?.id,
    result: log ? resultText(log) : 'Marked done',
    steps,
    lighter: lighter && steps.length === 0,
  };
}
