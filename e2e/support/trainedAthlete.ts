import { beginWorkout, logOf } from '@hyrox/domain/timer/liveWorkout';
import { outcomeOf } from '@hyrox/domain/timer/outcome';
import { deadlineMs, isRest } from '@hyrox/domain/timer/steps';
import { act, replayOf, tick } from '@hyrox/domain/timer/timer';
import { markDone } from '@hyrox/domain/plan/sessionStatus';
import { type Account } from './account';
import { pushWorkout, THREE_RUNS } from './training';
import { twelveWeeks } from './trainingDay';

const SEC_PER_METRE = 0.32;
const SEC_PER_REP = 3;

/** The log of a session played to its end on its own day, through the app's timer. */
function playedLog({ profile, origin }: Account, plan, session) {
  const workout = plan.workouts[session.workoutId];
  const now = `${session.scheduledDate}T07:00:00.000Z`;
  const live = beginWorkout({ workout, workoutId: workout.id, session }, { ...origin, now });
  let { timer } = live;
  while (!timer.end) {
    const step = replayOf(timer, live.blocks).current;
    const { distanceM = 0, reps = 0 } = step.set.item;
    const lapMs =
      step.fromMs + 1000 * (distanceM * SEC_PER_METRE + reps * SEC_PER_REP + step.set.round);
    timer =
      isRest(step) || distanceM + reps === 0 || lapMs >= deadlineMs(step)
        ? tick(timer, live.blocks, timer.startedAtMs + deadlineMs(step))
        : act(timer, live.blocks, 'lap', timer.startedAtMs + lapMs);
  }
  const form = { rpe: session.hard ? 8 : 5, notes: 'Heavy legs at the start, better later.' };
  const outcome = outcomeOf(timer, live.blocks, profile);
  return logOf({ ...live, form }, outcome, { health: false, activity: false }, origin);
}

/** Gives an account a saved workout and a 12-week plan, with each session before `today` logged. */
export async function trainUntil(account: Account, startDate: string, today: string) {
  let plan = await twelveWeeks(account, startDate);
  const logs = plan.sessions
    .filter(({ scheduledDate, kind }) => scheduledDate < today && kind !== 'race')
    .map((session) => playedLog(account, plan, session));
  for (const { sessionId, id } of logs) plan = markDone(plan, sessionId, account.origin.now, id);
  await pushWorkout(account, THREE_RUNS);
  await account.push(logs.map((record) => ({ type: 'workoutLog', record })));
  await account.pushPlan(plan);
  return { plan, logs };
}
