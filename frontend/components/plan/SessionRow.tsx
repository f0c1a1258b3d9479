import { shortDay } from '@hyrox/domain/calendar/dayLabels';
import { type PlanSession } from '@hyrox/domain/model/plan';
import { type DerivedPlan } from '@hyrox/domain/plan/derivePlan';
import { titleOf } from '@hyrox/domain/plan/sessionStatus';
import { statusOf } from '@hyrox/domain/plan/weekSummary';
import { router } from 'expo-router';
import { type ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { DayMark, markOf, STATUS_LABELS } from './DayMark';
import { workText } from './planText';

interface Props {
  plan: DerivedPlan;
  session: PlanSession;
  /** Absent once the plan has ended. */
  onOptions?: (sessionId: string) => void;
}

export function SessionRow({ plan, session, onOptions }: Props): ReactElement {
  const { id, scheduledDate } = session;
  const isToday = scheduledDate === plan.inputs.today;
  const status = statusOf(plan, session);
  const title = titleOf(plan, session);
  const dropped = status === 'skipped' || status === 'time_off';
  const day = isToday ? 'Today' : shortDay(scheduledDate);
  const detail = [
    day,
    ...(dropped ? [] : workText(plan, session)),
    ...(status === 'upcoming' ? [] : [STATUS_LABELS[status]]),
  ].join(' · ');

  return (
    <View className={`flex-row items-center rounded ${status === 'done' ? 'bg-done' : 'bg-page'}`}>
      <Tap
        aria-label={`${title}, ${detail}`}
        onPress={() => router.push(`/session/${id}`)}
        className="min-h-14 flex-1 flex-row flex-wrap items-center gap-x-3.5 py-2 pl-3 active:opacity-70"
      >
        <DayMark {...markOf({ status, session })} today={isToday} />
        <View className="max-w-full grow basis-[7rem]">
          <Text variant="strong" tone={dropped ? 'muted' : 'ink'}>
            {title}
          </Text>
          <Text variant="small">{detail}</Text>
        </View>
      </Tap>
      {onOptions && (
        <IconButton
          label={`Options for ${title}, ${day}`}
          icon="ellipsis-vertical"
          onPress={() => onOptions(id)}
        />
      )}
    </View>
  );
}
