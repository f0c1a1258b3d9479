import type { WorkoutLog } from '@hyrox/domain/model/log';
import type { Units } from '@hyrox/domain/model/vocabulary';
import {
  type Amrap,
  amrapsPlayed,
  type Correctable,
  correctableOf,
  correctionsOf,
  type FinishForm,
  type FinishProblems,
  finishProblems,
  hasProblem,
} from '@hyrox/domain/timer/finishForm';
import { type LiveWorkout, logOf } from '@hyrox/domain/timer/liveWorkout';
import { type Outcome, outcomeOf } from '@hyrox/domain/timer/outcome';
import type { Mark } from '@hyrox/domain/timer/replay';
import type { ShareTargetId } from '@hyrox/domain/timer/shareStatus';
import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { currentOrigin } from '@/store/account';
import { changeLiveWorkout, pressTimer, setLiveWorkout, usePlayer } from '@/store/player';
import { saveRecords } from '@/store/records';
import { queueShare, sendQueuedShares } from '@/store/sharing';
import { askToDestroy, messageOf, toast } from '@/utils/feedback';
import { useLearning } from '@/hooks/raceDay/useLearning';
import { useProfile } from '@/hooks/profile/useProfile';
import { useSessionActions } from '@/hooks/session/useSessionActions';
import { type ShareChoice, useShareChoices } from './useShareChoices';

export interface Finish {
  units: Units;
  form: FinishForm;
  outcome: Outcome;
  amraps: Amrap[];
  correctable: Correctable;
  problems: FinishProblems;
  sharing: Record<ShareTargetId, ShareChoice>;
  undoable?: Mark['kind'];
  saving: boolean;
  /** Why the last Save did not go through. */
  failure?: string;
  change: (fields: FinishForm) => void;
  undo: () => void;
  save: () => Promise<void>;
  discard: () => Promise<void>;
}

/** The ended workout. It outlasts Save and Discard, so that the screen does not blank as it slides away. */
export function useEndedWorkout(): { loaded: boolean; running: boolean; ended?: LiveWorkout } {
  const loaded = usePlayer((player) => player.loaded);
  const running = usePlayer(({ live }) => live !== undefined && !live.timer.end);
  const ended = usePlayer(({ live }) => (live?.timer.end ? live : undefined));
  const [last, setLast] = useState(ended);
  if (ended && ended !== last) setLast(ended);
  return { loaded, running, ended: ended ?? last };
}

function change(fields: FinishForm): void {
  changeLiveWorkout(({ form }) => ({ form: { ...form, ...fields } }));
}

/** The workout runs on, so a duration or a score entered for it no longer holds. */
function undo(): void {
  change({ activeSec: undefined, timedRunM: undefined, scores: undefined });
  pressTimer('undo');
}

async function discard(): Promise<void> {
  if (!(await askToDestroy('Discard this workout?', 'It will not be logged.', 'Discard'))) return;
  router.dismissTo('/');
  await setLiveWorkout(undefined);
}

export function useFinish(live: LiveWorkout): Finish {
  const { timer, blocks, form = {} } = live;
  const profile = useProfile();
  const { markDone } = useSessionActions();
  const learnFrom = useLearning();
  const sharing = useShareChoices(profile, form);
  const undoable = usePlayer(({ moment }) => moment?.position.undoable);
  const [{ saving, failure }, setSave] = useState<{ saving: boolean; failure?: string }>({
    saving: false,
  });
  // State reaches the button a frame late, which a double tap can beat.
  const isSaving = useRef(false);

  const amraps = amrapsPlayed(timer, blocks);
  const problems = finishProblems(form, amraps, profile.units);
  const corrections = correctionsOf(form, amraps, problems);
  const outcome = outcomeOf(timer, blocks, profile, corrections);

  /** Resolves with whether the plan's wrap-up has opened. */
  async function store(log: WorkoutLog): Promise<boolean> {
    if (log.shareStatus === 'pending') await queueShare(log.id);
    if (log.sessionId) return markDone(log.sessionId, log);
    await saveRecords([{ type: 'workoutLog', record: log }]);
    return false;
  }

  async function save(): Promise<void> {
    if (isSaving.current) return;
    // Another browser tab has saved or discarded it.
    if (usePlayer.getState().live?.logFields.id !== live.logFields.id) return router.dismissTo('/');
    if (hasProblem(problems))
      return setSave({ saving: false, failure: 'Correct the marked figure, then save.' });
    isSaving.current = true;
    setSave({ saving: true });
    try {
      const chosen = { health: sharing.health.on, activity: sharing.activity.on };
      const log = logOf(live, outcome, chosen, currentOrigin());
      if (!(await store(log))) router.dismissTo('/');
      toast('Workout saved.', {
        action: { label: 'View', onPress: () => router.push(`/log/${log.id}`) },
      });
      await setLiveWorkout(undefined);
      void learnFrom(log);
      void sendQueuedShares();
    } catch (error) {
      isSaving.current = false;
      setSave({ saving: false, failure: messageOf(error) });
    }
  }

  return {
    units: profile.units,
    form,
    outcome,
    amraps,
    correctable: correctableOf(timer, blocks, profile, corrections),
    problems,
    sharing,
    undoable,
    saving,
    failure,
    change,
    undo,
    save,
    discard,
  };
}
