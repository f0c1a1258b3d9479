import { generateWorkout } from '@hyrox/domain/generator/generate';
import { replaceableSession } from '@hyrox/domain/generator/planAdvice';
import { regenerateAround } from '@hyrox/domain/generator/regenerate';
import { type GeneratorRequest, traineeAt } from '@hyrox/domain/generator/request';
import { type Place, type Swap, withSwap } from '@hyrox/domain/generator/swap';
import { replaceSession as putInPlace } from '@hyrox/domain/plan/sessionActs';
import { savedWorkout } from '@hyrox/domain/workout/myWorkouts';
import { router } from 'expo-router';
import { useState } from 'react';
import { currentOrigin } from '@/store/account';
import {
  amendDraft,
  type Draft,
  draftIn,
  pushDraft,
  restoreEarlierDraft,
  useDraft,
} from '@/store/draft';
import { actOnPlan } from '@/store/plan';
import { saveRecords, useRecords } from '@/store/records';
import { attempt, toast, toastWithUndo } from '@/utils/feedback';
import { useActivePlan } from '@/hooks/plan/useActivePlan';
import { useCalendarDay } from '@/hooks/shell/useCalendarDay';
import { useStartWorkout } from '@/hooks/player/useStartWorkout';

export interface DraftActions extends Draft {
  isSaved: boolean;
  isSaving: boolean;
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

const SEED_RANGE = 2 ** 31;
const newSeed = (): number => Math.floor(Math.random() * SEED_RANGE);

/** Throws a `Refusal` when the request cannot be met. */
export function newDraft(wanted: Omit<GeneratorRequest, 'seed'>): Draft {
  const request = { ...wanted, seed: newSeed() };
  return { workout: generateWorkout(request), request, lockedOrders: [] };
}

function regenerate({ workout, request, lockedOrders, editedRoles }: Draft): void {
  if (lockedOrders.length === 0) return pushDraft(newDraft(request));
  const reseeded = { ...request, seed: newSeed() };
  pushDraft({
    workout: regenerateAround(workout, { lockedOrders, editedRoles }, reseeded),
    request: reseeded,
    lockedOrders,
    editedRoles,
  });
}

async function save({ workout }: Draft): Promise<void> {
  const record = savedWorkout(workout, 'generated', currentOrigin());
  await saveRecords([{ type: 'workout', record }]);
  if (useDraft.getState().workout === workout) amendDraft({ savedId: record.id });
  toast('Saved to My Workouts', {
    action: { label: 'View', onPress: () => router.navigate('/workouts') },
  });
}

async function replaceSession(sessionId: string, { workout }: Draft): Promise<void> {
  const { undo } = await actOnPlan(putInPlace(sessionId, workout));
  router.navigate('/');
  toastWithUndo('This is now today’s session', undo);
}

export function useDraftActions(): DraftActions | undefined {
  const state = useDraft();
  const saved = useRecords((records) =>
    state.savedId ? records.workout[state.savedId] : undefined,
  );
  const profile = useRecords((records) => records.profile);
  const session = replaceableSession(useActivePlan(), useCalendarDay());
  const start = useStartWorkout();
  const [isSaving, setSaving] = useState(false);
  const stored = draftIn(state);
  if (!stored) return undefined;

  // Limits, units and paces set since the draft was made bind whatever is chosen next.
  const current = profile && {
    trainee: traineeAt(profile, stored.request.trainee.level),
    sparedJoints: profile.sparedJoints,
    excludedExerciseIds: profile.excludedExerciseIds,
  };
  const draft = { ...stored, request: { ...stored.request, ...current } };
  const { workout, request, lockedOrders, editedRoles } = draft;
  return {
    ...draft,
    isSaved: saved !== undefined,
    isSaving,
    regenerate: () => attempt(() => regenerate(draft)),
    goBackOne: state.earlier.length > 0 ? restoreEarlierDraft : undefined,
    toggleLock: (order) =>
      amendDraft({
        lockedOrders: lockedOrders.includes(order)
          ? lockedOrders.filter((other) => other !== order)
          : [...lockedOrders, order],
      }),
    swap: (place, swap) =>
      pushDraft({
        workout: withSwap(workout, place, swap, request, editedRoles),
        request,
        lockedOrders,
        editedRoles,
      }),
    edit: () => router.push('/edit?draft=1'),
    // Started as its saved record, its result shows in My Workouts.
    start: () => start(saved ? { ...saved, ...workout } : workout),
    save: async () => {
      setSaving(true);
      await attempt(() => save(draft));
      setSaving(false);
    },
    replaceToday: session && (() => attempt(() => replaceSession(session.id, draft))),
  };
}
