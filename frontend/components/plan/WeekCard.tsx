import { type Plan } from '@hyrox/domain/model/plan';
import { weekChanges } from '@hyrox/domain/plan/weekChanges';
import { lastWeekOf } from '@hyrox/domain/plan/weeks';
import { isExcused, type WeekSummary } from '@hyrox/domain/plan/weekSummary';
import { countOf } from '@hyrox/domain/text/words';
import { type ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { spanText, weekKind } from './planText';
import { Points } from './Points';
import { SessionRow } from './SessionRow';

interface Props {
  plan: Plan;
  week: WeekSummary;
  today: string;
  onSelect: (week: number) => void;
  onOptions?: (sessionId: string) => void;
}

function tallyText({ doneCount, asked, doneMin, plannedMin, effort }: WeekSummary): string {
  const felt = effort === undefined ? '' : ` · effort ${effort.toFixed(1)}`;
  return `${doneCount} of ${countOf(asked.length, 'session')} · ${doneMin} of ${plannedMin} min${felt}`;
}

export function WeekCard({ plan, week, today, onSelect, onOptions }: Props): ReactElement {
  const current = week.from <= today && today <= week.to;
  const allOff = week.sessions.every((session) => isExcused(plan, session));
  const lastWeek = lastWeekOf(plan.enrollment);
  return (
    <Card dense stripe={current} className="pb-4">
      <View className="-mr-2 flex-row items-center">
        <View className="flex-1">
          <Text variant="figure" level={2}>
            Week {week.week} of {lastWeek}
          </Text>
          <Text variant="small" tone={current ? 'accent' : 'muted'}>
            {current ? 'This week' : spanText(week)} · {weekKind(week)}
          </Text>
        </View>
        <IconButton
          label="Previous week"
          icon="chevron-back"
          color="ink"
          disabled={week.week === 1}
          onPress={() => onSelect(week.week - 1)}
        />
        <IconButton
          label="Next week"
          icon="chevron-forward"
          color="ink"
          disabled={week.week === lastWeek}
          onPress={() => onSelect(week.week + 1)}
        />
      </View>
      {week.aim && !allOff ? <Text>{week.aim}</Text> : null}
      <Points lines={weekChanges(plan, week.week)} />
      <View className="gap-1.5">
        {week.sessions.map((session) => (
          <SessionRow key={session.id} {...{ plan, session, today, onOptions }} />
        ))}
      </View>
      {week.asked.length > 0 && (
        <View className="gap-2">
          <ProgressBar
            label="Minutes done this week"
            share={week.doneMin / (week.plannedMin || 1)}
          />
          <Text variant="small">{tallyText(week)}</Text>
        </View>
      )}
    </Card>
  );
}
