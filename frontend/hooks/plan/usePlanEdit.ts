import { type Origin, type Outcome, outcomeOf } from '@hyrox/domain/model/origin';
import { type Plan } from '@hyrox/domain/model/plan';
import { useDeferredValue, useMemo, useState } from 'react';
import { currentOrigin } from '@/store/account';
import { editPlan } from '@/store/plan';
import { attempt, toastWithUndo } from '@/utils/feedback';

export type Edit = (plan: Plan, origin: Origin) => Plan;

/** Saves an edit of the active plan and offers Undo, or shows why not. Resolves with whether it was saved. */
export function applyEdit(edit: Edit, message: string): Promise<boolean> {
  return attempt(async () => {
    const { undo } = await editPlan((plan) => edit(plan, currentOrigin()));
    toastWithUndo(message, undo);
  });
}

interface PlanEditing {
  preview: Outcome<Plan> | undefined;
  busy: boolean;
  /** Makes the edit afresh, on the plan as it is by then. */
  apply: (message: string) => Promise<boolean>;
}

/** An edit that the athlete sees before it is saved. `edit` must be memoised. */
export function usePlanEdit(plan: Plan | undefined, edit: Edit | undefined): PlanEditing {
  const [busy, setBusy] = useState(false);
  const previewed = useDeferredValue<Edit | undefined | null>(edit, null);
  const base = useDeferredValue(plan);
  const preview = useMemo(
    () =>
      base && previewed && !busy ? outcomeOf(() => previewed(base, currentOrigin())) : undefined,
    [base, previewed, busy],
  );
  return {
    preview,
    busy,
    apply: async (message) => {
      if (!edit) return false;
      setBusy(true);
      const saved = await applyEdit(edit, message);
      setBusy(false);
      return saved;
    },
  };
}
