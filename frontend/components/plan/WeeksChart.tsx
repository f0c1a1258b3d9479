import { type WeekSummary } from '@hyrox/domain/plan/weekSummary';
import { type ReactElement } from 'react';
import { View } from 'react-native';
import { BarChart } from '@/components/charts/BarChart';
import { Text } from '@/components/ui/Text';
import { minutesText } from '@hyrox/domain/text/time';
import { PhaseMark } from './PhaseMark';
import { PHASE_LOOKS, weekKind } from './planText';

interface Props {
  weeks: readonly WeekSummary[];
  /** Draws what was done in front of what was planned. */
  done?: boolean;
}

export function WeeksChart({ weeks, done = false }: Props): ReactElement {
  const title = done ? 'Minutes done, against planned' : 'Minutes a week';
  const peakMin = Math.max(...weeks.map(({ plannedMin }) => plannedMin));
  return (
    <View className="gap-2 pt-1">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="label" className="shrink">
          {title}
        </Text>
        {!done && <Text variant="small">Peak {minutesText(peakMin)}</Text>}
      </View>
      <BarChart
        label={title}
        bars={weeks.map((week) => ({
          label: String(week.week),
          value: done ? week.doneMin : week.plannedMin,
          target: done ? week.plannedMin : undefined,
          color: PHASE_LOOKS[week.phase].color,
          spoken: `Week ${week.week}, ${weekKind(week)}: ${done ? `${week.doneMin} of ` : ''}${week.plannedMin}`,
        }))}
      />
      <View aria-hidden className="flex-row flex-wrap justify-center gap-x-4 gap-y-1">
        {[...new Set(weeks.map(({ phase }) => phase))].map((phase) => (
          <PhaseMark key={phase} phase={phase} />
        ))}
      </View>
    </View>
  );
}
