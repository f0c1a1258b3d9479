import { type Plan } from '@hyrox/domain/model/plan';
import { capitalised } from '@hyrox/domain/text/words';
import { router } from 'expo-router';
import { type ReactElement } from 'react';
import { NoPlan } from '@/components/plan/NoPlan';
import { spanText } from '@/components/plan/planText';
import { TimeOffPreview } from '@/components/plan/TimeOffPreview';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { optionsOf } from '@/components/ui/options';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { useActivePlan } from '@/hooks/plan/useActivePlan';
import { useTimeOff } from '@/hooks/plan/useTimeOff';

const REASONS = optionsOf(['illness', 'travel', 'other'] as const);

function TimeOffForm({ plan }: { plan: Plan }): ReactElement {
  const { today, form, set, preview, busy, save, booked, end } = useTimeOff(plan);
  return (
    <Screen
      dock={<Button label="Take time off" busy={busy} disabled={!preview?.value} onPress={save} />}
    >
      <Header back label={plan.enrollment.title} title="Time off" />
      {booked.map((leave) => (
        <Notice
          key={spanText(leave)}
          icon="pause"
          message={`${capitalised(leave.reason)}: you are off ${spanText(leave)}.`}
        >
          <Button
            label={leave.from < today ? 'I am back today' : 'Cancel this time off'}
            variant="quiet"
            size="small"
            onPress={() => end(leave)}
          />
        </Notice>
      ))}
      <Segments
        label="Reason"
        options={REASONS}
        value={form.reason}
        onChange={(reason) => set({ reason })}
      />
      <DateField
        label="First day"
        value={form.from}
        min={plan.enrollment.startDate < today ? plan.enrollment.startDate : today}
        max={plan.enrollment.raceDate}
        onChange={(from) => set({ from, to: form.to < from ? from : form.to })}
      />
      <DateField
        label="Last day"
        value={form.to}
        min={form.from}
        error={preview?.refusal}
        onChange={(to) => set({ to })}
      />
      {preview?.value && (
        <TimeOffPreview
          before={plan}
          after={preview.value}
          from={form.from}
          to={form.to}
          today={today}
        />
      )}
      {form.reason === 'illness' && (
        <Notice
          icon="medkit"
          message="Do not train with a fever. With chest pain, breathlessness or a racing heart, see a doctor before you start again."
        />
      )}
      {form.reason === 'travel' && (
        <Notice
          icon="airplane"
          message="Want to keep training while away? Add a trip, and its sessions fit the kit you have there."
        >
          <Button
            label="Add a trip instead"
            variant="quiet"
            size="small"
            onPress={() => router.replace('/settings/kits')}
          />
        </Notice>
      )}
    </Screen>
  );
}

export default function TimeOffScreen(): ReactElement {
  const plan = useActivePlan();
  return plan ? <TimeOffForm plan={plan} /> : <NoPlan title="Time off" />;
}
