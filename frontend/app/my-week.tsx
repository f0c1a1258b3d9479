import { ISO_WEEKDAYS } from '@hyrox/domain/calendar/dayLabels';
import { type DerivedPlan } from '@hyrox/domain/plan/derivePlan';
import { type ReactElement } from 'react';
import { ChangePreview } from '@/components/plan/ChangePreview';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { TrainingDays } from '@/components/week/TrainingDays';
import { WeekDays, weekText } from '@/components/week/WeekDays';
import { useActivePlan } from '@/hooks/plan/useActivePlan';
import { useMyWeek } from '@/hooks/profile/useMyWeek';
import { useProfileForm } from '@/hooks/profile/useProfileForm';

function PlanWeek({ plan }: { plan: DerivedPlan }): ReactElement {
  const { fields, training, notice, after, canSave, save } = useMyWeek(plan);
  return (
    <Screen dock={<Button label="Save week" disabled={!canSave} onPress={save} />}>
      <Header
        back
        label={plan.enrollment.title}
        title="My week"
        subtitle="What you have done stays. Only the days ahead change."
      />
      <TrainingDays {...training} />
      {notice ? <Notice message={notice} /> : null}
      <Section title={weekText(fields.draft, training.days)}>
        <Card dense>
          <WeekDays fields={fields} trainingDays={training.days} />
        </Card>
      </Section>
      {after && <ChangePreview before={plan} after={after} />}
    </Screen>
  );
}

function WeekWithoutPlan(): ReactElement {
  const form = useProfileForm('Week saved');
  return (
    <Screen dock={<Button label="Save week" disabled={!form.dirty} onPress={form.save} />}>
      <Header
        back
        label="No plan yet"
        title="My week"
        subtitle="What each day has room for. You choose the training days when you start a plan."
      />
      <Card dense>
        <WeekDays fields={form} trainingDays={ISO_WEEKDAYS} />
      </Card>
    </Screen>
  );
}

export default function MyWeekScreen(): ReactElement {
  const plan = useActivePlan();
  return plan ? <PlanWeek plan={plan} /> : <WeekWithoutPlan />;
}
