import { fullDay } from '@hyrox/domain/calendar/dayLabels';
import { type PlanSession } from '@hyrox/domain/model/plan';
import { type DerivedPlan } from '@hyrox/domain/plan/derivePlan';
import { titleOf } from '@hyrox/domain/plan/sessionStatus';
import { sessionLabel } from '@hyrox/domain/plan/todayState';
import { type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { sessionChoices } from '@/hooks/session/sessionChoices';

interface Props {
  plan: DerivedPlan;
  session: PlanSession;
  onMove: (sessionId: string) => void;
  onClose: () => void;
}

export function SessionOptionsSheet({ plan, session, onMove, onClose }: Props): ReactElement {
  return (
    <Sheet title={titleOf(plan, session)} onClose={onClose}>
      <Text variant="small">{`${sessionLabel(session)} · ${fullDay(session.scheduledDate)}`}</Text>
      {sessionChoices(plan, session, onMove).map(({ label, act }) => (
        <Button
          key={label}
          label={label}
          variant="secondary"
          onPress={() => {
            onClose();
            return act();
          }}
        />
      ))}
    </Sheet>
  );
}
