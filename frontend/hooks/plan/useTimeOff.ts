import { withTripAdded } from '@hyrox/domain/athlete/kitChanges';
import { earliestFirst, shiftDay } from '@hyrox/domain/calendar/days';
import { Refusal } from '@hyrox/domain/model/origin';
import { type TimeOff } from '@hyrox/domain/model/plan';
import { type DerivedPlan } from '@hyrox/domain/plan/derivePlan';
import { cancelTimeOff, changeProfile, saveTimeOff } from '@hyrox/domain/plan/planActs';
import { timeOffId } from '@hyrox/domain/plan/timeOff';
import { type Act } from '@hyrox/domain/plan/writes';
import { useMemo, useState } from 'react';
import { goBack } from '@/utils/navigation';
import { applyAct, type PlanEditing, usePlanEdit, withChanges } from './usePlanEdit';

/** A cold's usual few days. */
const USUAL_DAYS = 3;

/** With an `id`, it changes time off that is booked. With a `tripKitId`, the athlete trains while away. */
export type TimeOffForm = TimeOff & { tripKitId?: string };

export interface TimeOffState extends Omit<PlanEditing, 'apply'> {
  today: string;
  form: TimeOffForm;
  set: (fields: Partial<TimeOffForm>) => void;
  save: () => Promise<void>;
  /** Past ones too, the latest first. */
  booked: TimeOff[];
  /** Without one, goes back to booking new time off. */
  edit: (leave?: TimeOff) => void;
  cancel: (leave: TimeOff) => Promise<unknown>;
  /** Ends it with yesterday. */
  comeBack: (leave: TimeOff) => Promise<unknown>;
}

function actOf({ tripKitId, ...leave }: TimeOffForm): Act {
  if (!tripKitId) return saveTimeOff(leave);
  return (plan, origin) => {
    const { today } = plan.inputs;
    if (leave.to < leave.from) throw new Refusal('The last day cannot be before the first.');
    if (leave.to < today) throw new Refusal('Those days have passed, so there is nothing to fit.');
    const trip = { id: origin.newId(), from: leave.from, to: leave.to, kitId: tripKitId };
    return changeProfile((profile) => withTripAdded(profile, trip, today))(plan, origin);
  };
}

export function useTimeOff(plan: DerivedPlan): TimeOffState {
  const { today } = plan.inputs;
  const blank: TimeOffForm = {
    from: today,
    to: shiftDay(today, USUAL_DAYS - 1),
    reason: 'illness',
  };
  const [form, setForm] = useState(blank);
  const { apply, ...editing } = usePlanEdit(
    plan,
    useMemo(() => actOf(form), [form]),
  );
  const change = async (act: Act, lead: string): Promise<unknown> =>
    (await applyAct(act, withChanges(lead))) && goBack();

  return {
    ...editing,
    today,
    form,
    set: (fields) => setForm((before) => ({ ...before, ...fields })),
    save: async () => {
      if (await apply(form.tripKitId ? 'Trip saved.' : 'Time off saved.')) goBack();
    },
    booked: plan.enrollment.timeOff
      .map((leave) => ({ ...leave, id: timeOffId(leave) }))
      .sort((a, b) => earliestFirst(b.from, a.from)),
    edit: (leave) => setForm(leave ?? blank),
    cancel: (leave) => change(cancelTimeOff(timeOffId(leave)), 'Time off cancelled.'),
    comeBack: (leave) =>
      change(saveTimeOff({ ...leave, to: shiftDay(today, -1) }), 'Welcome back.'),
  };
}
