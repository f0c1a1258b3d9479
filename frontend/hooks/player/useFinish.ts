import type { Trainee } from '@hyrox/domain/athlete/trainee';
import type { WorkoutLog } from '@hyrox/domain/model/log';
import { correctedLog } from '@hyrox/domain/timer/correctedLog';
import type { EndAnswer, LiveWorkout } from '@hyrox/domain/timer/liveWorkout';
import type { LogForm } from '@hyrox/domain/timer/logForm';
import {
  type EndQuestion,
  endQuestionOf,
  hasWork,
  recordedLog,
} from '@hyrox/domain/timer/recordedLog';
import type { Mark } from '@hyrox/domain/timer/replay';
import { toBeShared } from '@hyrox/domain/timer/shareStatus';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTrainee } from '@/hooks/profile/useTrainee';
import { leadOnFrom, onTrueDay, paceNewsOf, storeNewLog } from '@/hooks/progress/saveLog';
import { type LogEditing, useLogForm } from '@/hooks/progress/useLogForm';
import { currentOrigin } from '@/store/account';
import { changeLiveWorkout, pressTimer, setLiveWorkout, usePlayer } from '@/store/player';
import { askToDiscard } from './useLiveWorkoutDuties';
import { type ShareChoices, useShareChoices } from './useShareChoices';

export interface Finish {
  editing: LogEditing;
  trainee: Trainee;
  sharing: ShareChoices;
  hasWork: boolean;
  question?: EndQuestion;
  undoable?: Mark['kind'];
  answer: (endAnswer: EndAnswer) => void;
  undo: () => void;
  discard: () => Promise<void>;
  /** Leaves without a question, for a workout that holds nothing. */
  close: () => Promise<void>;
  logWithoutTimer: () => Promise<void>;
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

function change(fields: LogForm): void {
  changeLiveWorkout(({ form }) => ({ form: { ...form, ...fields } }));
}

/** Figures that were entered for other work no longer hold. */
function answer(endAnswer: EndAnswer | undefined): void {
  changeLiveWorkout(({ form: { rpe, notes, share, day } = {} }) => ({
    endAnswer,
    form: { rpe, notes, share, day },
  }));
}

function undo(): void {
  answer(undefined);
  pressTimer('undo');
}

const goToToday = (): void => router.dismissTo('/');

async function close(): Promise<void> {
  goToToday();
  await setLiveWorkout(undefined);
}

async function logWithoutTimer(): Promise<void> {
  const { sessionId, workoutId, oneOff } = usePlayer.getState().live?.logFields ?? {};
  const ofWorkout = oneOff ? {} : { workoutId };
  goToToday();
  router.push({ pathname: '/log-training', params: sessionId ? { sessionId } : ofWorkout });
  await setLiveWorkout(undefined);
}

async function discard(): Promise<void> {
  if (await askToDiscard()) await close();
}

async function save(log: WorkoutLog, isDayChosen: boolean): Promise<void> {
  // Another browser tab has saved or discarded it.
  if (usePlayer.getState().live?.logFields.id !== log.id) return goToToday();
  const dated = isDayChosen ? log : await onTrueDay(log);
  if (!dated) return;
  leadOnFrom(dated, await paceNewsOf(() => storeNewLog(dated)), goToToday);
  await setLiveWorkout(undefined);
}

export function useFinish(live: LiveWorkout): Finish {
  const { logFields, blocks, timer, sets, endAnswer, form = {} } = live;
  // As she was before this log, which would otherwise move its own estimates as it is saved.
  const [trainee] = useState(useTrainee());
  const [origin] = useState(currentOrigin);
  const sharing = useShareChoices(form);
  const undoable = usePlayer(({ moment }) => moment?.position.undoable);
  const { original, question } = useMemo(() => {
    const played = { logFields, blocks, timer, sets, endAnswer };
    return {
      original: recordedLog(played, trainee, origin),
      question: endQuestionOf(played, trainee),
    };
  }, [logFields, blocks, timer, sets, endAnswer, trainee, origin]);

  const chosen = { health: sharing.health.on, activity: sharing.activity.on };
  const editing = useLogForm({
    original,
    form,
    onChange: change,
    onSave: (checked) => save(toBeShared(correctedLog(original, checked), chosen), !!checked.day),
    unanswered:
      question && !endAnswer ? 'Say whether you finished, at the top. Then save.' : undefined,
  });
  const isWorthSaving = hasWork(original, live) || (question !== undefined && !endAnswer);
  return {
    editing,
    trainee,
    sharing,
    hasWork: isWorthSaving,
    question,
    undoable,
    answer,
    undo,
    discard,
    close,
    logWithoutTimer,
  };
}
