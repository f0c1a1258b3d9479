import { type DerivedPlan } from '@hyrox/domain/plan/derivePlan';
import { type WeekSummary } from '@hyrox/domain/plan/weekSummary';
import { countOf } from '@hyrox/domain/text/words';
import { type ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { spanText, weekKind } from './planText';
import { Lessons } from './Lessons';
import { SessionRow } from './SessionRow';

interface Props {
  plan: DerivedPlan;
  week: WeekSummary;
  lastWeek: number;
  onSelect: (week: number) => void;
  onOptions?: (sessionId: string) => void;
}

function tallyText({ doneCount, asked, doneMin, plannedMin, effort }: WeekSummary): string {
  const felt = effort === undefined ? '' : ` · effort ${effort.toFixed(1)}`;
  return `${doneCount} of ${countOf(asked.length, 'session')} · ${doneMin} of ${plannedMin} min${felt}`;
}

export function WeekCard({ plan, week, lastWeek, onSelect, onOptions }: Props): ReactElement {
  const { today } = plan.inputs;
  const current = week.from <= today && today <= week.to;
  return (
    <Card dense surface={current ? 'now' : 'card'} className="pb-4">
      <View className="-mr-2 flex-row items-center">
        <View className="flex-1">
          <Text variant="heading" level={2}>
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
      {week.aim && week.asked.length > 0 ? <Text>{week.aim}</Text> : null}
      {week.to >= today && (
        <Lessons changes={plan.changes.filter((each) => each.week === week.week)} />
      )}
      <View className="gap-1.5">
        {week.sessions.map((session) => (
          <SessionRow key={session.id} {...{ plan, session, onOptions }} />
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
