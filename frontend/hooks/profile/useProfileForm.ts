import { useLeaveGuard } from '@/hooks/shell/useLeaveGuard';
import { attempt, toast } from '@/utils/feedback';
import { type ProfileDraft, saveAnswers, useProfileDraft } from './useProfileDraft';

/** A screen that edits the profile. `alsoSave` writes what follows from its answers elsewhere. */
export function useProfileForm(
  message: string,
  alsoSave?: () => Promise<unknown>,
): ProfileDraft & { save: () => Promise<unknown> } {
  const form = useProfileDraft();
  const leave = useLeaveGuard(form.dirty);

  async function save(): Promise<void> {
    if (!form.check() || !(await saveAnswers(form.saved, form.edit))) return;
    await alsoSave?.();
    if (form.dirty) toast(message);
    leave();
  }

  return { ...form, save: () => attempt(save) };
}
