import type { DerivedPlan } from '@hyrox/domain/plan/derivePlan';
import { type ReactElement } from 'react';
import { ListCard } from '@/components/ui/ListCard';
import { Section } from '@/components/ui/Section';
import { exportCalendar, sendWeekToWatch } from '@/hooks/files/exports';

export function PlanFiles({ plan }: { plan: DerivedPlan }): ReactElement {
  return (
    <Section title="Take it with you">
      <ListCard
        icon="watch"
        title="Send runs to a watch"
        detail="The next 7 days, as FIT workout files"
        onPress={() => sendWeekToWatch(plan)}
      />
      <ListCard
        icon="calendar"
        title="Add to a calendar"
        detail="Every session, as a calendar file"
        onPress={() => exportCalendar(plan)}
      />
    </Section>
  );
}
