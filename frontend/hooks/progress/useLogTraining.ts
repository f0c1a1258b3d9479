import type { WorkoutLog } from '@hyrox/domain/model/log';
import type { PlanSession } from '@hyrox/domain/model/plan';
import { COMMITMENT_KINDS } from '@hyrox/domain/model/vocabulary';
import type { Workout } from '@hyrox/domain/model/workout';
import { correctedLog } from '@hyrox/domain/timer/correctedLog';
import type { LogForm } from '@hyrox/domain/timer/logForm';
import { otherTrainingLog } from '@hyrox/domain/timer/otherTraining';
import { toBeShared } from '@hyrox/domain/timer/shareStatus';
import { logAsPlanned } from '@hyrox/domain/workout/logAsPlanned';
import { useState } from 'react';
import { type ShareChoices, useShareChoices } from '@/hooks/player/useShareChoices';
import { raceFieldsOf } from '@/hooks/player/useStartWorkout';
import { useLeaveGuard } from '@/hooks/shell/useLeaveGuard';
import { currentOrigin } from '@/store/account';
import { currentTrainee } from '@/store/trainee';
import { currentDay } from '@/utils/currentDay';
import { leadOnFrom, onTrueDay, paceNewsOf, storeNewLog } from './saveLog';
import { type LogEditing, useLogForm } from './useLogForm';

/** What is being logged: a plan's session, a saved workout, or with neither, any other training. */
export interface Logged {
  session?: PlanSession;
  workout?: Workout;
}

function firstLog({ session, workout }: Logged): WorkoutLog {
  const [origin, trainee, today] = [currentOrigin(), currentTrainee(), currentDay()];
  const id = origin.newId();
  const day = session && session.scheduledDate < today ? session.scheduledDate : today;
  if (!workout) return otherTrainingLog({ id, day }, origin);
  if (session?.kind !== 'commitment') {
    const tick = { id, workoutId: workout.id, day, trainee, session, origin };
    return { ...logAsPlanned(workout, tick), ...raceFieldsOf(session) };
  }
  const { title, estDurationMin: minutes } = workout;
  const kind =
    COMMITMENT_KINDS.find((one) => session.spec?.family === `commitment-${one}`) ?? 'sport';
  const commitment = { title, minutes, kind, hard: session.hard };
  return otherTrainingLog({ id, day, commitment, session }, origin);
}

export function useLogTraining(logged: Logged): { editing: LogEditing; sharing: ShareChoices } {
  const [original] = useState(() => firstLog(logged));
  const [form, setForm] = useState<LogForm>({});
  const sharing = useShareChoices(form);
  const [isSaved, setSaved] = useState(false);
  const leave = useLeaveGuard(!isSaved && Object.keys(form).length > 0);

  async function save(checked: LogForm): Promise<void> {
    const entered = correctedLog(original, checked);
    // An estimate is no record of what was done, so no other service gets one.
    const isReal = !entered.asPlanned;
    const chosen = { health: isReal && sharing.health.on, activity: isReal && sharing.activity.on };
    const log = checked.day ? entered : await onTrueDay(entered);
    if (!log) return;
    const paceNews = await paceNewsOf(() => storeNewLog(toBeShared(log, chosen)));
    setSaved(true);
    leadOnFrom(log, paceNews, leave);
  }

  const onChange = (fields: LogForm): void => setForm((before) => ({ ...before, ...fields }));
  return { editing: useLogForm({ original, form, onChange, onSave: save }), sharing };
}
