import type { WorkoutBody } from '@hyrox/domain/model/workout';
import { readSlot, writeSlot } from './accountSlots';

export type UnsavedEdit = Pick<WorkoutBody, 'title' | 'blocks'>;

const SLOT = 'editor';

/** What the editor held for this subject when the app last closed. Only the latest edit is kept. */
export async function readUnsavedEdit(subjectKey: string): Promise<UnsavedEdit | undefined> {
  const stored = await readSlot<{ subjectKey: string; json: string }>(SLOT);
  if (stored?.subjectKey !== subjectKey) return undefined;
  // JSON stores a figure that could not be read as null; it comes back as an empty field.
  return JSON.parse(stored.json, (_, value: unknown) => value ?? undefined) as UnsavedEdit;
}

/** Undefined forgets it. A full device is left for Save to report, since the edit is still on screen. */
export function keepUnsavedEdit(subjectKey: string, edit: UnsavedEdit | undefined): void {
  writeSlot(SLOT, edit && { subjectKey, json: JSON.stringify(edit) }).catch(console.warn);
}
