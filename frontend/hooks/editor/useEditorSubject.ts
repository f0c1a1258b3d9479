import { purposeFor } from '@hyrox/domain/generator/wording';
import type { Workout, WorkoutBody } from '@hyrox/domain/model/workout';
import { editSession } from '@hyrox/domain/plan/sessionActs';
import { newBlock } from '@hyrox/domain/workout/edits';
import { mainBlocksOf } from '@hyrox/domain/workout/items';
import { savedWorkout } from '@hyrox/domain/workout/myWorkouts';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { readUnsavedEdit, type UnsavedEdit } from '@/services/storage/unsavedEdit';
import { currentOrigin } from '@/store/account';
import { loadDraft, setDraftWorkout, useDraft } from '@/store/draft';
import { actOnPlan } from '@/store/plan';
import { saveRecords, useRecords } from '@/store/records';
import { newId } from '@/utils/origin';
import { useActivePlan } from '@/hooks/plan/useActivePlan';
import { useProfile } from '@/hooks/profile/useProfile';

/** What the editor works on, and where its result goes. */
export interface EditorSubject {
  kind: 'new' | 'saved' | 'session' | 'draft';
  /** The same each time that this workout is opened, also after a restart. */
  key: string;
  original: WorkoutBody;
  /** Changes that the app was closed on. */
  unsaved?: UnsavedEdit;
  store: (body: WorkoutBody) => unknown;
}

function storeAs(id: string, source: Workout['source']): EditorSubject['store'] {
  return (body) => {
    const { focus } = body;
    // A generated workout's purpose names the stations that it helps, which an edit can change.
    const purpose =
      source === 'generated' && focus !== 'mixed'
        ? purposeFor(mainBlocksOf(body), { focus })
        : body.purpose;
    const record = { ...savedWorkout({ ...body, purpose }, source, currentOrigin()), id };
    return saveRecords([{ type: 'workout', record }]);
  };
}

function storeInSession(sessionId: string): EditorSubject['store'] {
  return (body) => actOnPlan(editSession(sessionId, body));
}

function useFoundSubject(): EditorSubject | undefined {
  const { workoutId, sessionId, draft } =
    useLocalSearchParams<Partial<Record<'workoutId' | 'sessionId' | 'draft', string>>>();
  const { level } = useProfile();
  const drafted = useDraft((state) => state.workout);
  const plan = useActivePlan();
  const session = plan?.sessions.find((one) =>
    sessionId ? one.id === sessionId : one.workoutId === workoutId,
  );
  const saved = useRecords((records) => records.workout[workoutId ?? '']);
  const workout = session ? plan?.workouts[session.workoutId] : saved;
  const [freshId] = useState(newId);
  useEffect(() => {
    if (draft) loadDraft().catch(console.warn);
  }, [draft]);

  // A draft has no id, and only its content tells it from the next one.
  if (draft)
    return (
      drafted && {
        kind: 'draft',
        key: JSON.stringify(drafted.blocks),
        original: drafted,
        store: setDraftWorkout,
      }
    );
  if (session)
    return (
      workout && {
        kind: 'session',
        key: session.id,
        original: workout,
        store: storeInSession(session.id),
      }
    );
  if (sessionId || (workoutId && !workout)) return undefined;
  if (workout && workout.source !== 'plan')
    return {
      kind: 'saved',
      key: workout.id,
      original: workout,
      store: storeAs(workout.id, workout.source),
    };
  // A past plan's workout stays as it was, and the edit becomes the athlete's own.
  const blank: WorkoutBody = {
    title: 'My workout',
    focus: 'mixed',
    level,
    estDurationMin: 0,
    blocks: [newBlock(0)],
  };
  return {
    kind: 'new',
    key: workout?.id ?? 'new',
    original: workout ?? blank,
    store: storeAs(freshId, 'custom'),
  };
}

/** Once found it stays, so that a sync cannot take the workout away in the middle of an edit. */
export function useEditorSubject(): { subject?: EditorSubject; loading: boolean } {
  const found = useFoundSubject();
  const historyLoaded = useRecords((records) => records.historyLoaded);
  const [first, setFirst] = useState(found);
  const [subject, setSubject] = useState<EditorSubject>();
  if (found && !first) setFirst(found);
  useEffect(() => {
    if (!first) return;
    readUnsavedEdit(first.key).then(
      (unsaved) => setSubject({ ...first, unsaved }),
      () => setSubject(first),
    );
  }, [first]);
  return { subject, loading: first !== undefined || !historyLoaded };
}
