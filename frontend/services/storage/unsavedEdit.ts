import type { EditedBlock } from '@hyrox/domain/workout/edits';
import { readSlot, writeSlot } from './accountSlots';

export interface UnsavedEdit {
  title: string;
  blocks: EditedBlock[];
  /** The version of the workout that the edit began from. */
  basedOn?: string;
}

/** JSON stores an unreadable figure's NaN as null. It comes back as NaN, so that Save still refuses it. */
const withUnreadFigures = (edit: UnsavedEdit): UnsavedEdit =>
  JSON.parse(JSON.stringify(edit), (_key, value: unknown) => value ?? NaN) as UnsavedEdit;

const SLOT = 'editor';

/** What the editor held for this subject when the app last closed. Only the latest edit is kept. */
export async function readUnsavedEdit(subjectKey: string): Promise<UnsavedEdit | undefined> {
  const stored = await readSlot<{ subjectKey: string; edit: UnsavedEdit }>(SLOT);
  return stored?.subjectKey === subjectKey ? withUnreadFigures(stored.edit) : undefined;
}

/** Undefined forgets it. A full device is left for Save to report, since the edit is still on screen. */
export function keepUnsavedEdit(subjectKey: string, edit: UnsavedEdit | undefined): void {
  writeSlot(SLOT, edit && { subjectKey, edit }).catch(console.warn);
}
