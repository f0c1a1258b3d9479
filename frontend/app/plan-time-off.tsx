import { HOTEL_KIT, TRAVEL_KIT } from '@hyrox/domain/athlete/kitChanges';
import { type DerivedPlan } from '@hyrox/domain/plan/derivePlan';
import { capitalised } from '@hyrox/domain/text/words';
import { type ReactElement } from 'react';
import { ChangePreview } from '@/components/plan/ChangePreview';
import { NoPlan } from '@/components/plan/NoPlan';
import { spanText } from '@/components/plan/planText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { DateField } from '@/components/ui/DateField';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useActivePlan } from '@/hooks/plan/useActivePlan';
import { type TimeOffForm, type TimeOffState, useTimeOff } from '@/hooks/plan/useTimeOff';

const CHOICES: (Pick<TimeOffForm, 'reason' | 'tripKitId'> & { label: string })[] = [
  { label: 'Illness', reason: 'illness' },
  { label: 'Travel', reason: 'travel' },
  { label: 'Other', reason: 'other' },
  { label: 'Train with no kit', reason: 'travel', tripKitId: TRAVEL_KIT.id },
  { label: 'Train in a hotel gym', reason: 'travel', tripKitId: HOTEL_KIT.id },
];

function Booked({ booked, form, edit, cancel, comeBack, today }: TimeOffState): ReactElement[] {
  return booked.map((leave) => {
    const name = `${capitalised(leave.reason)}, ${spanText(leave)}`;
    const isEdited = form.id === leave.id;
    return (
      <Card key={leave.id} dense surface={isEdited ? 'now' : 'card'}>
        <Text variant="strong">{name}</Text>
        <View className="flex-row flex-wrap gap-1.5">
          {leave.from < today && today <= leave.to && (
            <Chip label="I am back today" onPress={() => comeBack(leave)} />
          )}
          <Chip
            label="Change"
            spokenLabel={`Change ${name}`}
            selected={isEdited}
            onPress={() => edit(isEdited ? undefined : leave)}
          />
          <Chip label="Cancel" spokenLabel={`Cancel ${name}`} onPress={() => cancel(leave)} />
        </View>
      </Card>
    );
  });
}

function saveLabel({ id, tripKitId }: TimeOffForm): string {
  if (tripKitId) return 'Save the trip';
  return id ? 'Save the change' : 'Take time off';
}

function Form({ plan }: { plan: DerivedPlan }): ReactElement {
  const state = useTimeOff(plan);
  const { form, set, preview, busy, save, today } = state;
  const { startDate, raceDate, title } = plan.enrollment;
  const choices = CHOICES.filter(({ tripKitId }) => !form.id || !tripKitId);
  return (
    <Screen
      dock={
        <Button label={saveLabel(form)} busy={busy} disabled={!preview?.value} onPress={save} />
      }
    >
      <Header back label={title} title="Time off or a trip" />
      <Booked {...state} />
      {state.booked.length > 0 && (
        <Text variant="label" level={2} className="px-1 pt-2">
          {form.id ? 'Change it' : 'Add more'}
        </Text>
      )}
      <Segments
        label="Reason"
        options={choices.map(({ label }, value) => ({ label, value }))}
        value={choices.findIndex(
          (each) => each.reason === form.reason && each.tripKitId === form.tripKitId,
        )}
        onChange={(index) =>
          set({ reason: choices[index]?.reason, tripKitId: choices[index]?.tripKitId })
        }
      />
      <DateField
        label="First day"
        value={form.from}
        min={startDate < today ? startDate : today}
        max={raceDate}
        onChange={(from) => set({ from, to: form.to < from ? from : form.to })}
      />
      <DateField
        label="Last day"
        value={form.to}
        min={form.from}
        error={preview?.refusal}
        onChange={(to) => set({ to })}
      />
      {preview?.value && <ChangePreview before={plan} after={preview.value} />}
      {form.reason === 'illness' && (
        <Notice
          icon="medkit"
          message="Do not train with a fever. With chest pain, breathlessness or a racing heart, see a doctor before you start again."
        />
      )}
    </Screen>
  );
}

export default function TimeOffScreen(): ReactElement {
  const plan = useActivePlan();
  return plan ? <Form plan={plan} /> : <NoPlan title="Time off" />;
}
