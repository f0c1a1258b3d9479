import { shiftDay } from '@hyrox/domain/calendar/days';
import { type Outcome } from '@hyrox/domain/model/origin';
import { type Plan, type PlanEnrollment } from '@hyrox/domain/model/plan';
import { endTimeOff } from '@hyrox/domain/plan/endTimeOff';
import { takeTimeOff } from '@hyrox/domain/plan/timeOff';
import { timeOffOn } from '@hyrox/domain/plan/weekSummary';
import { useMemo, useState } from 'react';
import { goBack } from '@/utils/navigation';
import { useCalendarDay } from '@/hooks/shell/useCalendarDay';
import { applyEdit, type Edit, usePlanEdit } from './usePlanEdit';
import { useProfile } from '@/hooks/profile/useProfile';

type Leave = PlanEnrollment['timeOff'][number];

/** A cold's usual few days. */
const USUAL_DAYS = 3;

interface TimeOff {
  today: string;
  form: Leave;
  set: (fields: Partial<Leave>) => void;
  preview: Outcome<Plan> | undefined;
  busy: boolean;
  save: () => Promise<void>;
  /** Time off that is under way or still to come. */
  booked: Leave[];
  end: (leave: Leave) => Promise<void>;
}

export function useTimeOff(plan: Plan): TimeOff {
  const profile = useProfile();
  const today = useCalendarDay();
  const [form, setForm] = useState<Leave>(
    // While already off, the likeliest wish is to stay off for longer.
    timeOffOn(plan.enrollment, today) ?? {
      from: today,
      to: shiftDay(today, USUAL_DAYS - 1),
      reason: 'illness',
    },
  );
  const edit = useMemo(
    (): Edit => (current, origin) => takeTimeOff(current, form, profile, today, origin),
    [form, profile, today],
  );
  const { preview, busy, apply } = usePlanEdit(plan, edit);

  return {
    today,
    form,
    set: (fields) => setForm((before) => ({ ...before, ...fields })),
    preview,
    busy,
    save: async () => {
      if (await apply('Time off saved.')) goBack();
    },
    booked: plan.enrollment.timeOff.filter(({ to }) => to >= today),
    end: async ({ from }) => {
      const ended: Edit = (current, origin) => endTimeOff(current, from, profile, today, origin);
      if (await applyEdit(ended, 'Your sessions are back.')) goBack();
    },
  };
}
