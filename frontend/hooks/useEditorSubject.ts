import type { Workout, WorkoutBody } from '@hyrox/domain/model/workout';
import { withOwnWorkout } from '@hyrox/domain/plan/personalise';
import { newBlock } from '@hyrox/domain/workout/edits';
import { savedWorkout } from '@hyrox/domain/workout/myWorkouts';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { currentOrigin } from '@/store/account';
import { loadDraft, setDraftWorkout, useDraft } from '@/store/draft';
import { editPlan } from '@/store/plan';
import { saveRecords, useRecords } from '@/store/records';
import { newId } from '@/utils/origin';
import { useActivePlan } from './useActivePlan';
import { useProfile } from './useProfile';

/** What the editor works on, and where its result goes. */
export interface EditorSubject {
  kind: 'new' | 'saved' | 'session' | 'draft';
  original: WorkoutBody;
  store: (body: WorkoutBody) => unknown;
}

function storeAs(id: string, source: Workout['source']): EditorSubject['store'] {
  return (body) => {
    const record = { ...savedWorkout(body, source, currentOrigin()), id };
    return saveRecords([{ type: 'workout', record }]);
  };
}

function storeInSession(sessionId: string): EditorSubject['store'] {
  return (body) => editPlan((plan) => withOwnWorkout(plan, sessionId, body, currentOrigin()));
}

function useFoundSubject(): EditorSubject | undefined {
  const { workoutId, sessionId, draft } =
    useLocalSearchParams<Partial<Record<'workoutId' | 'sessionId' | 'draft', string>>>();
  const { level } = useProfile();
  const drafted = useDraft((state) => state.workout);
  const session = useActivePlan()?.sessions.find((one) =>
    sessionId ? one.id === sessionId : one.workoutId === workoutId,
  );
  const workout = useRecords((records) => records.workout[session?.workoutId ?? workoutId ?? '']);
  const [freshId] = useState(newId);
  useEffect(() => {
    if (draft) loadDraft().catch(console.warn);
  }, [draft]);

  if (draft) return drafted && { kind: 'draft', original: drafted, store: setDraftWorkout };
  if (session)
    return workout && { kind: 'session', original: workout, store: storeInSession(session.id) };
  if (sessionId || (workoutId && !workout)) return undefined;
  if (workout && workout.source !== 'plan')
    return { kind: 'saved', original: workout, store: storeAs(workout.id, workout.source) };
  // A past plan's workout stays as it was, and the edit becomes the athlete's own.
  const blank: WorkoutBody = {
    title: 'My workout',
    focus: 'mixed',
    level,
    estDurationMin: 0,
    blocks: [newBlock(0)],
  };
  return { kind: 'new', original: workout ?? blank, store: storeAs(freshId, 'custom') };
}

/** Once found it stays, so that a sync cannot take the workout away in the middle of an edit. */
export function useEditorSubject(): { subject?: EditorSubject; loading: boolean } {
  const found = useFoundSubject();
  const [subject, setSubject] = useState(found);
  if (found && !subject) setSubject(found);
  return { subject, loading: !useRecords((records) => records.historyLoaded) };
}
