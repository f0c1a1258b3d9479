import { type Trainee } from '@hyrox/domain/athlete/trainee';
import { replaceableSession } from '@hyrox/domain/generator/advice';
import { type Place, type Swap, withSwap } from '@hyrox/domain/generator/draftChanges';
import { generateWorkout, REGENERATIONS_APART } from '@hyrox/domain/generator/generate';
import { regenerateAround } from '@hyrox/domain/generator/regenerate';
import { type Ease, type GeneratorRequest } from '@hyrox/domain/generator/request';
import { EASE_NOTICES } from '@hyrox/domain/generator/whole';
import { type WorkoutBody } from '@hyrox/domain/model/workout';
import { replaceSession } from '@hyrox/domain/plan/sessionActs';
import { isSameWork } from '@hyrox/domain/timer/liveWorkout';
import { bodyOf, savedWorkout } from '@hyrox/domain/workout/myWorkouts';
import { router } from 'expo-router';
import { useActivePlan } from '@/hooks/plan/useActivePlan';
import { useStartWorkout } from '@/hooks/player/useStartWorkout';
import { useTrainee } from '@/hooks/profile/useTrainee';
import { useCalendarDay } from '@/hooks/shell/useCalendarDay';
import { currentOrigin } from '@/store/account';
import {
  type Asked,
  type Draft,
  pushDraft,
  restoreEarlierDraft,
  setLockedOrders,
  useDraft,
} from '@/store/draft';
import { actOnPlan } from '@/store/plan';
import { saveRecords, useRecords } from '@/store/records';
import { attempt, toast, toastWithUndo } from '@/utils/feedback';
import { newId } from '@/utils/origin';

export interface DraftActions extends Pick<Draft, 'workout' | 'lockedOrders'> {
  /** What the next change is made with: today's limits, paces and easing. */
  request: GeneratorRequest;
  /** Says so when the draft was eased and today is not, or the other way round. */
  easeMismatch?: string;
  isSaved: boolean;
  isTodaysSession: boolean;
  regenerate: () => unknown;
  /** Absent when there is no earlier draft. */
  goBackOne?: () => void;
  toggleLock: (order: number) => void;
  swap: (place: Place, swap: Swap) => void;
  edit: () => void;
  start: () => unknown;
  save: () => unknown;
  /** Absent without an open session today. */
  replaceToday?: () => unknown;
}

const requestOf = ({ level, ...asked }: Asked, trainee: Trainee): GeneratorRequest => ({
  ...asked,
  trainee: { ...trainee, level },
});

/** Unlike the last few. Throws a `Refusal` when the request cannot be met. */
export function newDraft(asked: Asked, trainee: Trainee): Draft {
  const { draft, earlier } = useDraft.getState();
  const latest = [...earlier, ...(draft ? [draft] : [])].slice(-REGENERATIONS_APART);
  const workout = generateWorkout(
    requestOf(asked, trainee),
    latest.map((each) => each.workout),
  );
  return { id: newId(), workout, asked, lockedOrders: [] };
}

function regenerated(draft: Draft, ease: Ease | undefined, trainee: Trainee): Draft {
  const asked = { ...draft.asked, ease, seed: draft.asked.seed + 1 };
  if (draft.lockedOrders.length === 0) return newDraft(asked, trainee);
  const workout = regenerateAround(draft.workout, draft, requestOf(asked, trainee));
  return { ...draft, id: newId(), asked, workout };
}

async function save({ id, workout }: Draft): Promise<void> {
  // The reason for easing off belongs to the day, and the saved workout outlives it.
  const notices = workout.notices?.filter(
    (notice) => !Object.values(EASE_NOTICES).includes(notice),
  );
  const record = { ...savedWorkout({ ...workout, notices }, 'generated', currentOrigin()), id };
  await saveRecords([{ type: 'workout', record }]);
  toast('Saved to My Workouts', {
    action: { label: 'View', onPress: () => router.navigate('/workouts') },
  });
}

async function putInPlan(sessionId: string, workout: WorkoutBody): Promise<void> {
  const { undo } = await actOnPlan(replaceSession(sessionId, workout));
  router.navigate('/');
  toastWithUndo('This is now today’s session', undo);
}

function easeMismatchOf(made: Ease | undefined, today: Ease | undefined): string | undefined {
  if (made === today) return undefined;
  return today
    ? 'This draft was not eased off for today. Regenerate for one that is.'
    : 'This draft was eased off, which today no longer calls for. Regenerate for a full one.';
}

/** `ease` is today's, as the form has it. */
export function useDraftActions(ease: Ease | undefined): DraftActions | undefined {
  const { draft: stored, earlier } = useDraft();
  const saved = useRecords((records) => stored && records.workout[stored.id]);
  const trainee = useTrainee();
  const plan = useActivePlan();
  const session = replaceableSession(plan, useCalendarDay());
  const start = useStartWorkout();
  if (!stored) return undefined;

  // Once saved, the record is the draft, wherever it is edited.
  const draft = saved ? { ...stored, workout: bodyOf(saved) } : stored;
  const { id, workout, asked, lockedOrders, editedRoles } = draft;
  const request = requestOf({ ...asked, ease }, trainee);
  const planned = session && plan?.workouts[session.workoutId];
  const isTodaysSession = !!planned && isSameWork(planned.blocks, workout.blocks);
  const easeMismatch = easeMismatchOf(asked.ease, ease);
  const staleNotice = easeMismatch && asked.ease && EASE_NOTICES[asked.ease];
  return {
    workout: staleNotice
      ? { ...workout, notices: workout.notices?.filter((line) => line !== staleNotice) }
      : workout,
    lockedOrders,
    request,
    easeMismatch,
    isSaved: saved !== undefined,
    isTodaysSession,
    regenerate: () => attempt(() => pushDraft(regenerated(draft, ease, trainee), draft)),
    goBackOne: earlier.length > 0 ? restoreEarlierDraft : undefined,
    toggleLock: (order) =>
      setLockedOrders(
        lockedOrders.includes(order)
          ? lockedOrders.filter((other) => other !== order)
          : [...lockedOrders, order],
      ),
    swap: (place, swap) => {
      const swapped = withSwap(workout, place, swap, requestOf(asked, trainee), editedRoles);
      pushDraft({ ...draft, id: newId(), workout: swapped }, draft);
    },
    edit: () => router.push(saved ? `/edit?workoutId=${id}` : '/edit?draft=1'),
    start: () => (planned && isTodaysSession ? start(planned, session) : start({ ...workout, id })),
    save: () => attempt(() => save(draft)),
    replaceToday: session && (() => attempt(() => putInPlan(session.id, workout))),
  };
}
