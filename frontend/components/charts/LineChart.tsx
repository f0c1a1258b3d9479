import { dayAndMonth } from '@hyrox/domain/calendar/dayLabels';
import { type ReactElement } from 'react';
import { Circle, Svg } from '@/components/ui/svg';
import { View } from '@/components/ui/View';
import { useColors } from '@/hooks/shell/useTheme';
import { ChartText } from './ChartText';
import { Gridlines, HEIGHT, Joined, plotOf } from './plot';

/** The axis spans at least this share of its values, so that a small change does not fill the chart. */
const MIN_SPAN_SHARE = 0.04;
const DAYS_NAMED = 3;

interface Props {
  label: string;
  /** Oldest first. */
  points: readonly { day: string; value: number }[];
  valueText: (value: number) => string;
}

/** One figure over time, with the latest marked. */
export function LineChart({ label, points, valueText }: Props): ReactElement {
  const colors = useColors();
  const values = points.map(({ value }) => value);
  const plot = plotOf(values, points.length, MIN_SPAN_SHARE * Math.max(...values), 24);
  const dots = values.map((value, slot) => plot.pointAt(slot + 0.5, value));
  const stride = Math.ceil(points.length / DAYS_NAMED);
  const spoken = points.map(({ day, value }) => `${dayAndMonth(day)}: ${valueText(value)}`);
  return (
    <View accessible role="img" aria-label={`${label}. ${spoken.join('. ')}.`}>
      <Svg width="100%" height={HEIGHT}>
        <Gridlines plot={plot} valueText={valueText} />
        <Joined points={dots} color={colors.data} />
        {dots.map(({ x, y }, slot) => (
          <Circle
            key={slot}
            cx={x}
            cy={y}
            r={4}
            fill={slot === dots.length - 1 ? colors.accent : colors.data}
          />
        ))}
        {points.map(({ day }, slot) =>
          slot % stride === 0 ? (
            <ChartText key={slot} x={dots[slot]?.x ?? 0} y={HEIGHT - 4}>
              {dayAndMonth(day)}
            </ChartText>
          ) : null,
        )}
      </Svg>
    </View>
  );
}
