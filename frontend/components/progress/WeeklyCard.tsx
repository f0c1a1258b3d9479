import { dayAndMonth } from '@hyrox/domain/calendar/dayLabels';
import { type WeekTotals } from '@hyrox/domain/progress/totals';
import { countOf } from '@hyrox/domain/text/words';
import { type ReactElement, useState } from 'react';
import { type Bar, BarChart } from '@/components/charts/BarChart';
import { Card } from '@/components/ui/Card';
import { ChipChoice } from '@/components/ui/ChipGroup';
import { optionsOf } from '@/components/ui/options';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';

const MEASURES = ['minutes', 'sessions'] as const;
type Measure = (typeof MEASURES)[number];

function barOf({ monday, sessions, activeSec }: WeekTotals, measure: Measure): Bar {
  const minutes = Math.round(activeSec / 60);
  return {
    label: dayAndMonth(monday),
    value: measure === 'minutes' ? minutes : sessions,
    color: measure === 'minutes' ? 'accent' : 'data',
    spoken: `Week of ${dayAndMonth(monday)}: ${countOf(sessions, 'session')}, ${countOf(minutes, 'minute')}`,
  };
}

export function WeeklyCard({ weeks }: { weeks: readonly WeekTotals[] }): ReactElement {
  const [measure, setMeasure] = useState<Measure>('minutes');
  return (
    <Card>
      <View className="-my-1 flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="label" level={2}>
          By week
        </Text>
        <ChipChoice
          label="Weekly measure"
          options={optionsOf(MEASURES)}
          value={measure}
          onChange={setMeasure}
        />
      </View>
      <BarChart label={`Weekly ${measure}`} bars={weeks.map((week) => barOf(week, measure))} />
    </Card>
  );
}
