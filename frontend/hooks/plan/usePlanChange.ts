import { type Outcome } from '@hyrox/domain/model/origin';
import { type Plan } from '@hyrox/domain/model/plan';
import { reschedulePlan } from '@hyrox/domain/plan/rebuild';
import { useMemo, useState } from 'react';
import { goBack } from '@/utils/navigation';
import { useCalendarDay } from '@/hooks/shell/useCalendarDay';
import { type Edit, usePlanEdit } from './usePlanEdit';
import { useProfile } from '@/hooks/profile/useProfile';

interface Dates {
  raceDate: string;
  trainingDays: number[];
}

interface PlanChange {
  today: string;
  form: Dates;
  set: (fields: Partial<Dates>) => void;
  /** Undefined while nothing differs, or the days are not yet as many as the plan has. */
  preview: Outcome<Plan> | undefined;
  busy: boolean;
  save: () => Promise<void>;
}

export function usePlanChange(plan: Plan): PlanChange {
  const profile = useProfile();
  const today = useCalendarDay();
  const { raceDate, trainingDays } = plan.enrollment;
  const [form, setForm] = useState<Dates>({ raceDate, trainingDays });

  const sameDays = form.trainingDays.every((day) => trainingDays.includes(day));
  const ready =
    form.trainingDays.length === trainingDays.length && !(sameDays && form.raceDate === raceDate);
  const edit = useMemo(
    (): Edit | undefined =>
      ready
        ? (current, origin) => reschedulePlan(current, form, profile, today, origin)
        : undefined,
    [ready, form, profile, today],
  );
  const { preview, busy, apply } = usePlanEdit(plan, edit);

  return {
    today,
    form,
    set: (fields) => setForm((before) => ({ ...before, ...fields })),
    preview,
    busy,
    save: async () => {
      if (await apply('Plan rebuilt.')) goBack();
    },
  };
}
