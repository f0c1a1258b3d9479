import { type WeekSummary } from '@hyrox/domain/plan/weekSummary';
import { minutesText } from '@hyrox/domain/text/time';
import { type ReactElement } from 'react';
import { BarChart } from '@/components/charts/BarChart';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { PhaseMark } from './PhaseMark';
import { PHASE_LOOKS, weekKind } from './planText';

/** Shapes rather than icons, since 26 weeks leave each about 9 px. */
const SIGNS = {
  Lighter: 'h-0.5 w-2 bg-muted',
  Test: 'h-2 w-2 rounded-full border border-ink',
  Race: 'h-2 w-2 bg-ink',
} as const;
type Sign = keyof typeof SIGNS;

function signsOf({ lighter, phase, sessions }: WeekSummary): Sign[] {
  const kinds = sessions.map(({ kind }) => kind);
  const has = {
    Race: kinds.includes('race'),
    Test: kinds.includes('benchmark') || kinds.includes('simulation'),
    Lighter: lighter && phase !== 'taper',
  };
  return (['Race', 'Test', 'Lighter'] as const).filter((sign) => has[sign]);
}

interface Props {
  weeks: readonly WeekSummary[];
  /** Draws what was done in front of what was planned. */
  done?: boolean;
}

export function WeeksChart({ weeks, done = false }: Props): ReactElement {
  const title = done ? 'Minutes done, against planned' : 'Minutes a week';
  const peakMin = Math.max(...weeks.map(({ plannedMin }) => plannedMin));
  const spoken = (week: WeekSummary): string =>
    `Week ${week.week}, ${weekKind(week)}${signsOf(week).includes('Test') ? ', with a test' : ''}: ${done ? `${week.doneMin} of ` : ''}${week.plannedMin}`;
  return (
    <View className="gap-2">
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
          spoken: spoken(week),
        }))}
      />
      <View aria-hidden className="flex-row">
        {weeks.map((week) => (
          <View key={week.week} className="flex-1 items-center justify-center gap-1">
            {signsOf(week).map((sign) => (
              <View key={sign} className={SIGNS[sign]} />
            ))}
          </View>
        ))}
      </View>
      <View aria-hidden className="flex-row flex-wrap justify-center gap-x-4 gap-y-1 pt-1">
        {[...new Set(weeks.map(({ phase }) => phase))].map((phase) => (
          <PhaseMark key={phase} phase={phase} />
        ))}
      </View>
      <View aria-hidden className="flex-row flex-wrap justify-center gap-x-4 gap-y-1">
        {[...new Set(weeks.flatMap(signsOf))].map((sign) => (
          <View key={sign} className="flex-row items-center gap-1.5">
            <View className={SIGNS[sign]} />
            <Text variant="caption">{sign}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}
