import type { PlanSession } from '@hyrox/domain/model/plan';
import type { Workout, WorkoutBody } from '@hyrox/domain/model/workout';
import { beginWorkout, type LiveWorkout } from '@hyrox/domain/timer/liveWorkout';
import { router } from 'expo-router';
import { askToNotify } from '@/services/notifications/device';
import { currentOrigin } from '@/store/account';
import { loadLiveWorkout, setLiveWorkout, usePlayer } from '@/store/player';
import { useRecords } from '@/store/records';
import { updateDevices } from '@/store/timerOutputs';
import { ask, attempt, dismissToast } from '@/utils/feedback';
import { useResumeWorkout } from './useLiveWorkout';

type Start = (workout: Workout | WorkoutBody, session?: PlanSession) => Promise<void>;

/** Set while a start is under way, so that a double tap starts one workout. */
let isStarting = false;

function askAboutLive({
  logFields,
  timer,
}: LiveWorkout): Promise<'resume' | 'replace' | undefined> {
  return ask({
    title: timer.end ? 'Your last workout is not saved' : 'A workout is in progress',
    message: `Starting another discards “${logFields.title}” and its splits.`,
    choices: [
      { label: timer.end ? 'Go and save it' : 'Back to that workout', value: 'resume' },
      { label: 'Discard it and start', value: 'replace', variant: 'danger' },
    ],
  });
}

async function start(
  workout: Workout | WorkoutBody,
  session: PlanSession | undefined,
  resume: () => void,
): Promise<void> {
  if (!usePlayer.getState().loaded) await loadLiveWorkout();
  const workoutId =
    'id' in workout && useRecords.getState().workout[workout.id] ? workout.id : undefined;
  const { live } = usePlayer.getState();
  if (live) {
    const isSame =
      live.logFields.workoutId === workoutId && live.logFields.sessionId === session?.id;
    const choice = isSame ? 'resume' : await askAboutLive(live);
    if (choice === 'resume') resume();
    if (choice !== 'replace') return;
  }
  const stored = setLiveWorkout(beginWorkout({ workout, workoutId, session }, currentOrigin()));
  // A toast from the screen before would lie over Lap, with its own button under the thumb.
  dismissToast();
  router.navigate('/player');
  // The clock does not wait for the answer, and a refusal costs only the cues on a locked phone.
  askToNotify().then(updateDevices, console.warn);
  await stored;
}

/** Starts the clock and opens the player. A draft that was never saved is passed as it is. */
export function useStartWorkout(): Start {
  const resume = useResumeWorkout();
  return async (workout, session) => {
    if (isStarting) return;
    isStarting = true;
    await attempt(() => start(workout, session, resume));
    isStarting = false;
  };
}
