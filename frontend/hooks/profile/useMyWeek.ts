import { outcomeOf } from '@hyrox/domain/model/origin';
import { type DerivedPlan } from '@hyrox/domain/plan/derivePlan';
import { templateOf } from '@hyrox/domain/plan/inputs';
import {
  changeProfile,
  changeTrainingDays,
  checkedTrainingDays,
} from '@hyrox/domain/plan/planActs';
import { inOrder } from '@hyrox/domain/plan/writes';
import { smallWeekNotice } from '@hyrox/domain/program/season/notices';
import { sameContent } from '@hyrox/domain/sync/sameContent';
import { useMemo, useState } from 'react';
import { applyAct, usePlanEdit, withChanges } from '@/hooks/plan/usePlanEdit';
import { useLeaveGuard } from '@/hooks/shell/useLeaveGuard';
import { type ProfileFields, stored, useProfileDraft } from './useProfileDraft';
import { useSettled } from './useSettled';

export interface TrainingDaysField {
  days: readonly number[];
  error: string | undefined;
  onChange: (days: number[]) => void;
}

export const daysProblem = (days: readonly number[]): string | undefined =>
  outcomeOf(() => checkedTrainingDays(days)).refusal;

interface PlanWeek {
  fields: ProfileFields;
  training: TrainingDaysField;
  /** Set when the week is too small for the race. */
  notice: string | undefined;
  /** The plan as it would be. */
  after: DerivedPlan | undefined;
  canSave: boolean;
  save: () => Promise<void>;
}

/** The week of an athlete with a plan under way. */
export function useMyWeek(plan: DerivedPlan): PlanWeek {
  const fields = useProfileDraft();
  const { edit, draft } = fields;
  const { enrollment, inputs } = plan;
  const [chosen, choose] = useState<number[]>();
  const newDays = sameContent(chosen, enrollment.trainingDays) ? undefined : chosen;
  const days = newDays ?? enrollment.trainingDays;
  const error = daysProblem(days);
  const dirty = fields.dirty || newDays !== undefined;
  const act = useMemo(() => {
    const answers = changeProfile(stored(edit));
    return newDays ? inOrder(answers, changeTrainingDays(newDays)) : answers;
  }, [edit, newDays]);
  const canSave = dirty && !error;
  const previewed = useSettled(canSave ? act : undefined);
  const { preview } = usePlanEdit(plan, canSave ? previewed : undefined);
  const leave = useLeaveGuard(dirty);
  const { level } = templateOf(inputs, enrollment) ?? draft;
  const trainee = { ...draft, ability: inputs.trainee.ability };
  return {
    fields,
    training: { days, error, onChange: choose },
    notice: enrollment.noRace || error ? undefined : smallWeekNotice(trainee, days, level),
    after: preview?.value,
    canSave,
    save: async () => void ((await applyAct(act, withChanges('Week saved.'))) && leave()),
  };
}
