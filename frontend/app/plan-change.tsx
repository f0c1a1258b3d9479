import { type Plan } from '@hyrox/domain/model/plan';
import { type ReactElement } from 'react';
import { View } from 'react-native';
import { NoPlan } from '@/components/plan/NoPlan';
import { PlanPreview, planSize } from '@/components/plan/PlanPreview';
import { TrainingDays } from '@/components/plan/TrainingDays';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useActivePlan } from '@/hooks/plan/useActivePlan';
import { usePlanChange } from '@/hooks/plan/usePlanChange';

const TITLE = 'Change date or days';

function ChangeForm({ plan }: { plan: Plan }): ReactElement {
  const { today, form, set, preview, busy, save } = usePlanChange(plan);
  const shown = preview?.value;
  return (
    <Screen
      dock={
        <>
          {shown && (
            <Text variant="small" tone="ink" className="text-center">
              {planSize(shown)}
            </Text>
          )}
          <Button label="Rebuild plan" busy={busy} disabled={!shown} onPress={save} />
        </>
      }
    >
      <Header
        back
        label={plan.enrollment.title}
        title={TITLE}
        subtitle="What you have done and what you edited stays. The weeks ahead are rebuilt, with one taper."
      />
      <View className="gap-5">
        <DateField
          label="Race date"
          value={form.raceDate}
          min={today}
          hint={`Now: ${planSize(plan)}`}
          error={preview?.refusal}
          onChange={(raceDate) => set({ raceDate })}
        />
        <TrainingDays
          days={form.trainingDays}
          needed={plan.enrollment.trainingDays.length}
          onChange={(trainingDays) => set({ trainingDays })}
        />
      </View>
      {shown && <PlanPreview plan={shown} today={today} />}
    </Screen>
  );
}

export default function PlanChangeScreen(): ReactElement {
  const plan = useActivePlan();
  return plan ? <ChangeForm plan={plan} /> : <NoPlan title={TITLE} />;
}
