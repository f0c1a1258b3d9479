import type { WorkoutLog } from '@hyrox/domain/model/log';
import type { PlanSession } from '@hyrox/domain/model/plan';
import type { WorkoutBody } from '@hyrox/domain/model/workout';
import { raceTargets, trainingWeeks } from '@hyrox/domain/race/forecast';
import { beginWorkout, isSameWork, type LiveWorkout } from '@hyrox/domain/timer/liveWorkout';
import { router } from 'expo-router';
import { askToNotify } from '@/services/notifications/device';
import { currentOrigin } from '@/store/account';
import { loadLiveWorkout, setLiveWorkout, usePlayer } from '@/store/player';
import { activePlan, keepSession } from '@/store/plan';
import { useRecords } from '@/store/records';
import { updateDevices } from '@/store/timerOutputs';
import { currentTrainee } from '@/store/trainee';
import { currentDay } from '@/utils/currentDay';
import { ask, attempt, dismissToast } from '@/utils/feedback';
import { useResumeWorkout } from './useLiveWorkout';

type Startable = WorkoutBody & { id?: string };

/** Set while a start is under way, so that a double tap starts one workout. */
let isStarting = false;

function askAboutLive(
  { logFields, timer }: LiveWorkout,
  isEdited: boolean,
): Promise<'resume' | 'replace' | undefined> {
  return ask({
    title: timer.end ? 'Your last workout is not saved' : 'A workout is in progress',
    message: isEdited
      ? `“${logFields.title}” has changed since you started it. Starting the new version discards the old one and its splits.`
      : `Starting another discards “${logFields.title}” and its splits.`,
    choices: [
      { label: timer.end ? 'Go and save it' : 'Back to that workout', value: 'resume' },
      { label: 'Discard it and start', value: 'replace', variant: 'danger' },
    ],
  });
}

/** What a simulation is run against, as it stands on the day. */
export function raceFieldsOf(session?: PlanSession): Pick<WorkoutLog, 'division' | 'targets'> {
  const enrollment = activePlan()?.enrollment;
  if (session?.kind !== 'simulation' || enrollment?.id !== session.enrollmentId) return {};
  const [{ division }, trainee] = [enrollment, currentTrainee()];
  return { division, targets: raceTargets(trainee, division, trainingWeeks(trainee, enrollment)) };
}

async function start(
  workout: Startable,
  session: PlanSession | undefined,
  resume: () => void,
): Promise<void> {
  if (!usePlayer.getState().loaded) await loadLiveWorkout();
  const { live } = usePlayer.getState();
  if (live) {
    const { sessionId, workoutId } = live.logFields;
    const isSame = sessionId === session?.id && (session !== undefined || workoutId === workout.id);
    const isUnchanged = isSame && isSameWork(live.blocks, workout.blocks);
    const choice = isUnchanged ? 'resume' : await askAboutLive(live, isSame);
    if (choice === 'resume') resume();
    if (choice !== 'replace') return;
  }
  const oneOff = !session && !useRecords.getState().workout[workout.id ?? ''];
  const begun = {
    workout,
    day: currentDay(),
    workoutId: workout.id,
    oneOff,
    session,
    race: raceFieldsOf(session),
  };
  const stored = setLiveWorkout(beginWorkout(begun, currentOrigin()));
  // A toast from the screen before would lie over Lap, with its own button under the thumb.
  dismissToast();
  router.navigate('/player');
  // The clock does not wait for the answer, and a refusal costs only the cues on a locked phone.
  askToNotify().then(updateDevices, console.warn);
  await stored;
  if (session) await keepSession(session.id);
}

/** Starts the clock and opens the player. A draft that was never saved is passed as it is. */
export function useStartWorkout(): (workout: Startable, session?: PlanSession) => Promise<void> {
  const resume = useResumeWorkout();
  return async (workout, session) => {
    if (isStarting) return;
    isStarting = true;
    await attempt(() => start(workout, session, resume));
    isStarting = false;
  };
}
