import { shortDay } from '@hyrox/domain/calendar/dayLabels';
import { type Plan, type PlanSession } from '@hyrox/domain/model/plan';
import { isOpen } from '@hyrox/domain/plan/sessionStatus';
import { plannedMinOf, timeOffOn, titleOf } from '@hyrox/domain/plan/weekSummary';
import { countOf } from '@hyrox/domain/text/words';
import { type ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Points } from './Points';

const SESSIONS_BACK = 3;

interface Props {
  before: Plan;
  after: Plan;
  from: string;
  to: string;
  today: string;
}

function headline(skipped: number, returned: number): string {
  if (skipped > 0) return `Skips ${countOf(skipped, 'session')}`;
  if (returned > 0) return `Gives back ${countOf(returned, 'session')}`;
  return 'No session falls on these days';
}

export function TimeOffPreview({ before, after, from, to, today }: Props): ReactElement {
  const isTraining = (session: PlanSession): boolean => isOpen(session) && session.kind !== 'race';
  const skipped = before.sessions.filter(
    (each) => isTraining(each) && from <= each.scheduledDate && each.scheduledDate <= to,
  );
  const returned = after.sessions.filter(
    (each) =>
      isTraining(each) &&
      !!timeOffOn(before.enrollment, each.scheduledDate) &&
      !timeOffOn(after.enrollment, each.scheduledDate),
  );
  const back = after.sessions
    .filter((each) => isTraining(each) && each.scheduledDate > to && each.scheduledDate >= today)
    .slice(0, SESSIONS_BACK);
  const eased = back.some(({ returnShare }) => returnShare !== undefined);
  const line = (plan: Plan, session: PlanSession): string =>
    `${shortDay(session.scheduledDate)}: ${titleOf(plan, session)}`;

  return (
    <Section title="What changes">
      <Card>
        <Text variant="strong">{headline(skipped.length, returned.length)}</Text>
        <Points lines={skipped.map((session) => line(before, session))} />
        {back.length > 0 && (
          <Text variant="strong">{eased ? 'Then you ease back in' : 'Then you carry on'}</Text>
        )}
        <Points
          icon="arrow-forward"
          lines={back.map((each) => `${line(after, each)}, ${plannedMinOf(after, each)} min`)}
        />
        <Text variant="small">Nothing is piled up for later. Race day and the taper stay put.</Text>
      </Card>
    </Section>
  );
}
