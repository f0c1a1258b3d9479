import { isActive } from '@hyrox/domain/plan/derivePlan';
import { isDone } from '@hyrox/domain/plan/sessionStatus';
import { statusOf } from '@hyrox/domain/plan/weekSummary';
import { type ReactElement } from 'react';
import { STATUS_LABELS } from '@/components/plan/DayMark';
import { resultText } from '@/components/plan/planText';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Tick } from '@/components/ui/Tick';
import { View } from '@/components/ui/View';
import { sessionChoices } from '@/hooks/session/sessionChoices';
import { type SessionView } from '@/hooks/session/useSession';

/** Tests and races are as hard as the athlete makes them, and a commitment is not the plan's to change. */
const NO_NEXT_STEP = ['race', 'benchmark', 'simulation', 'commitment', 'recovery'];

/** A session that is done or skipped, with its result and the way back. */
export function ClosedSession(view: SessionView): ReactElement {
  const { plan, session, workout, log } = view;
  const done = isDone(session);
  const hasNextStep =
    done && isActive(plan) && !!session.key && !NO_NEXT_STEP.includes(session.kind);
  return (
    <Card surface={done ? 'done' : 'card'}>
      <View className="flex-row items-center justify-between gap-3">
        <View className="flex-1 gap-1">
          <Text variant="label" level={2} tone={done ? 'accent' : 'muted'}>
            {STATUS_LABELS[statusOf(plan, session)]}
          </Text>
          <Text variant="heading">{workout.title}</Text>
        </View>
        {done ? <Tick size="regular" /> : <Icon name="remove-circle" size={36} color="outline" />}
      </View>
      {(log || !done) && (
        <Text tone="muted">{log ? resultText(log) : 'There is no need to make it up.'}</Text>
      )}
      <View className="flex-row flex-wrap gap-2">
        {sessionChoices(plan, session).map(({ label, act }) => (
          <Chip key={label} label={label} onPress={act} />
        ))}
        {hasNextStep && (
          <Chip label="Too easy" selected={session.tooEasy === true} onPress={view.toggleTooEasy} />
        )}
      </View>
    </Card>
  );
}
