import type { WorkoutBody } from '@hyrox/domain/model/workout';
import { withoutNulls } from '@/utils/withoutNulls';
import { readSlot, writeSlot } from './accountSlots';

export type UnsavedEdit = Pick<WorkoutBody, 'title' | 'blocks'>;

const SLOT = 'editor';

/** What the editor held for this subject when the app last closed. Only the latest edit is kept. */
export async function readUnsavedEdit(subjectKey: string): Promise<UnsavedEdit | undefined> {
  const stored = await readSlot<{ subjectKey: string; edit: UnsavedEdit }>(SLOT);
  return stored?.subjectKey === subjectKey ? withoutNulls(stored.edit) : undefined;
}

/** Undefined forgets it. A full device is left for Save to report, since the edit is still on screen. */
export function keepUnsavedEdit(subjectKey: string, edit: UnsavedEdit | undefined): void {
  writeSlot(SLOT, edit && { subjectKey, edit }).catch(console.warn);
}
