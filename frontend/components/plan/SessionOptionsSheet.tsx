import { fullDay } from '@hyrox/domain/calendar/dayLabels';
import { type Plan, type PlanSession } from '@hyrox/domain/model/plan';
import { isDone, isOpen, isRaceDue } from '@hyrox/domain/plan/sessionStatus';
import { titleOf } from '@hyrox/domain/plan/weekSummary';
import { router } from 'expo-router';
import { type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { type IconName } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { type SessionActions } from '@/hooks/session/useSessionActions';

interface Props {
  plan: Plan;
  session: PlanSession;
  today: string;
  actions: SessionActions;
  onMove: (sessionId: string) => void;
  onClose: () => void;
}

type Choice = [label: string, icon: IconName, act: () => unknown];

function choicesFor({ session, today, actions, onMove }: Props): Choice[] {
  const { id, logId, kind } = session;
  if (isOpen(session)) {
    const enter: Choice = [
      'Enter your result',
      'trophy',
      () => router.push(`/race-result?sessionId=${id}`),
    ];
    const move: Choice = ['Move or swap', 'swap-horizontal', () => onMove(id)];
    return [
      ...(isRaceDue(session, today) ? [enter] : []),
      ...(kind === 'race' ? [] : [move]),
      ['Mark done', 'checkmark', () => actions.markDone(id)],
      ['Skip', 'play-skip-forward', () => actions.skip(id)],
    ];
  }
  const undo: Choice = [
    isDone(session) ? 'Undo done' : 'Undo skip',
    'arrow-undo',
    () => actions.reopen(id),
  ];
  return logId
    ? [['See the log', 'stats-chart', () => router.push(`/log/${logId}`)], undo]
    : [undo];
}

export function SessionOptionsSheet(props: Props): ReactElement {
  const { plan, session, onClose } = props;
  return (
    <Sheet title={titleOf(plan, session)} onClose={onClose}>
      <Text variant="small">
        Week {session.week} · Day {session.day} · {fullDay(session.scheduledDate)}
      </Text>
      {choicesFor(props).map(([label, icon, act]) => (
        <Button
          key={label}
          label={label}
          icon={icon}
          variant="secondary"
          onPress={() => {
            onClose();
            act();
          }}
        />
      ))}
    </Sheet>
  );
}
