import { shortDay } from '@hyrox/domain/calendar/dayLabels';
import { type Plan, type PlanSession } from '@hyrox/domain/model/plan';
import { dayStateOf } from '@hyrox/domain/plan/weekDays';
import { titleOf } from '@hyrox/domain/plan/weekSummary';
import { router } from 'expo-router';
import { type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { DAY_STATE_LABELS, DayMark } from './DayMark';
import { workText } from './planText';

interface Props {
  plan: Plan;
  session: PlanSession;
  today: string;
  /** Absent once the plan has ended. */
  onOptions?: (sessionId: string) => void;
}

export function SessionRow({ plan, session, today, onOptions }: Props): ReactElement {
  const { id, scheduledDate, logId } = session;
  const state = dayStateOf(plan, session, today);
  const title = titleOf(plan, session);
  const dropped = state === 'skipped' || state === 'time_off';
  const day = scheduledDate === today ? 'Today' : shortDay(scheduledDate);
  const detail = [day, ...(dropped ? [DAY_STATE_LABELS[state]] : workText(plan, session))].join(
    ' · ',
  );

  return (
    <View className={`flex-row items-center rounded ${state === 'done' ? 'bg-done' : 'bg-raised'}`}>
      <Pressable
        role="button"
        aria-label={`${title}, ${detail}${dropped ? '' : `, ${DAY_STATE_LABELS[state]}`}`}
        disabled={!onOptions && !logId}
        onPress={() => router.push(onOptions ? `/session/${id}` : `/log/${logId}`)}
        className="min-h-14 flex-1 flex-row flex-wrap items-center gap-x-3 py-2 pl-3 active:opacity-70"
      >
        <DayMark state={state} today={scheduledDate === today} />
        <View className="max-w-full grow basis-[7rem]">
          <Text variant="strong" tone={dropped ? 'muted' : 'ink'}>
            {title}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="small" className="shrink">
              {detail}
            </Text>
            {state === 'missed' && <Badge label="Missed" variant="warning" />}
          </View>
        </View>
      </Pressable>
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
