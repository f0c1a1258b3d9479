import type { Workout, WorkoutBody } from '@hyrox/domain/model/workout';
import { editSession } from '@hyrox/domain/plan/sessionActs';
import { askedOfBlock } from '@hyrox/domain/timer/liveWorkout';
import { newBlock } from '@hyrox/domain/workout/edits';
import { savedWorkout } from '@hyrox/domain/workout/myWorkouts';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { readUnsavedEdit, type UnsavedEdit } from '@/services/storage/unsavedEdit';
import { currentOrigin } from '@/store/account';
import { loadDraft, pushDraft, useDraft, withEdit } from '@/store/draft';
import { actOnPlan, sessionById } from '@/store/plan';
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
  /** `formerOrders` gives each block's `order` before the edit. */
  store: (body: WorkoutBody, formerOrders: readonly number[]) => unknown;
  /** Whether someone has edited it since it was at this version. */
  isOvertaken?: (version: string) => boolean;
}

/** Tells one state of a workout from another, whichever device wrote it. */
export const versionOf = ({ title, blocks }: WorkoutBody): string =>
  JSON.stringify([title, blocks.map(askedOfBlock)]);

const differs = (now: WorkoutBody | undefined, version: string): boolean =>
  now !== undefined && versionOf(now) !== version;

function storeAs(id: string, source: Workout['source']): EditorSubject['store'] {
  return async (body, formerOrders) => {
    const record = { ...savedWorkout(body, source, currentOrigin()), id };
    await saveRecords([{ type: 'workout', record }]);
    const { draft } = useDraft.getState();
    if (draft?.id === id) useDraft.setState({ draft: withEdit(draft, body, formerOrders) });
  };
}

const storeInDraft: EditorSubject['store'] = (body, formerOrders) => {
  const { draft } = useDraft.getState();
  if (draft) pushDraft(withEdit(draft, body, formerOrders));
};

/** The plan refits its own sessions all the time. Only an athlete's edit is worth a question. */
function editOfSession(sessionId: string): WorkoutBody | undefined {
  const found = sessionById(sessionId);
  return found?.session.plannedWorkoutId ? found.workout : undefined;
}

function useFoundSubject(): EditorSubject | undefined {
  const { workoutId, sessionId, draft } =
    useLocalSearchParams<Partial<Record<'workoutId' | 'sessionId' | 'draft', string>>>();
  const { level } = useProfile();
  const drafted = useDraft((state) => state.draft?.workout);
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

  // An edit keeps a draft's id, so only its content tells it from the one before.
  if (draft)
    return (
      drafted && {
        kind: 'draft',
        key: JSON.stringify(drafted.blocks),
        original: drafted,
        store: storeInDraft,
      }
    );
  if (session)
    return (
      workout && {
        kind: 'session',
        key: session.id,
        original: workout,
        store: (body) => actOnPlan(editSession(session.id, body)),
        isOvertaken: (version) => differs(editOfSession(session.id), version),
      }
    );
  if (sessionId || (workoutId && !workout)) return undefined;
  if (workout && workout.source !== 'plan')
    return {
      kind: 'saved',
      key: workout.id,
      original: workout,
      store: storeAs(workout.id, workout.source),
      isOvertaken: (version) => differs(useRecords.getState().workout[workout.id], version),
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
