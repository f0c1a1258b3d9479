import { type Outcome, outcomeOf } from '@hyrox/domain/model/origin';
import { type DerivedPlan } from '@hyrox/domain/plan/derivePlan';
import { changedSessions, changesText } from '@hyrox/domain/plan/planChanges';
import { type Act, planAfter } from '@hyrox/domain/plan/writes';
import { useDeferredValue, useMemo, useState } from 'react';
import { currentOrigin } from '@/store/account';
import { actOnPlan, type PlanEdit } from '@/store/plan';
import { attempt, toastWithUndo } from '@/utils/feedback';

type Message = string | ((edit: PlanEdit) => string);

/** Does an act and offers Undo, or shows why not. Resolves with whether it was saved. */
export function applyAct(act: Act, message: Message): Promise<boolean> {
  return attempt(async () => {
    const edit = await actOnPlan(act);
    toastWithUndo(typeof message === 'string' ? message : message(edit), edit.undo);
  });
}

/** "Time off saved. 3 sessions dropped.", from the plan as it was and as it is. */
export const withChanges =
  (lead: string): Message =>
  ({ before, after }) =>
    `${lead} ${changesText(changedSessions(before, after))}`;

export interface PlanEditing {
  /** The plan after the act, or why it is refused. */
  preview: Outcome<DerivedPlan> | undefined;
  busy: boolean;
  /** Does the act afresh, on the plan as it is by then. The message goes on to say what changed. */
  apply: (lead: string) => Promise<boolean>;
}

/** An act that the athlete sees before it is saved. `act` must be memoised. */
export function usePlanEdit(plan: DerivedPlan, act: Act | undefined): PlanEditing {
  const [busy, setBusy] = useState(false);
  const previewed = useDeferredValue<Act | undefined | null>(act, null);
  const base = useDeferredValue(plan);
  const preview = useMemo(
    () =>
      previewed && !busy ? outcomeOf(() => planAfter(base, previewed, currentOrigin())) : undefined,
    [base, previewed, busy],
  );
  return {
    preview,
    busy,
    apply: async (lead) => {
      if (!act) return false;
      setBusy(true);
      const saved = await applyAct(act, withChanges(lead));
      setBusy(false);
      return saved;
    },
  };
}
