import { dayAndMonth } from '@hyrox/domain/calendar/dayLabels';
import { type SeriesRepeat } from '@hyrox/domain/progress/splitSeries';
import { clockText } from '@hyrox/domain/text/time';
import { Fragment, type ReactElement } from 'react';
import { Circle, Svg } from '@/components/ui/svg';
import { View } from '@/components/ui/View';
import { useColors } from '@/hooks/shell/useTheme';
import { ChartText } from './ChartText';
import { Gridlines, HEIGHT, Joined, plotOf } from './plot';

/** Percent of the width left for the times on the axis. */
const AXIS = 15;
/** The share of a repeat's slot that its splits spread over. */
const SPREAD = 0.64;
/** The axis spans at least this, so that a second's difference does not fill the chart. */
const MIN_SPAN_SEC = 10;

interface Props {
  label: string;
  /** Oldest first. */
  repeats: readonly SeriesRepeat[];
}

/** A dot for each split, grouped by repeat, with a dashed line through the averages. Lower is faster. */
export function SplitChart({ label, repeats }: Props): ReactElement {
  const colors = useColors();
  const all = repeats.flatMap(({ splitsSec }) => splitsSec);
  const plot = plotOf(all, repeats.length, MIN_SPAN_SEC, AXIS);
  const { pointAt, low } = plot;
  const means = repeats.map(({ meanSec }, slot) => pointAt(slot + 0.5, meanSec));
  const spoken = repeats.map(
    ({ day, splitsSec }) => `${dayAndMonth(day)}: ${splitsSec.map(clockText).join(', ')}`,
  );

  return (
    <View accessible role="img" aria-label={`Split chart, ${label}. ${spoken.join('. ')}.`}>
      <Svg width="100%" height={HEIGHT}>
        <Gridlines plot={plot} valueText={clockText} />
        <Joined points={means} color={colors.outline} dashes="3 4" />
        {repeats.map(({ logId, day, splitsSec }, slot) => {
          const color = slot === repeats.length - 1 ? colors.accent : colors.data;
          const step = SPREAD / Math.max(1, splitsSec.length - 1);
          const dots = splitsSec.map((sec, index) =>
            pointAt(slot + 0.5 + step * (index - (splitsSec.length - 1) / 2), sec),
          );
          return (
            <Fragment key={logId}>
              <Joined points={dots} color={color} />
              {dots.map(({ x, y }, index) => (
                <Circle key={index} cx={x} cy={y} r={all.length > 20 ? 2.5 : 4} fill={color} />
              ))}
              <ChartText x={pointAt(slot + 0.5, low).x} y={HEIGHT - 4}>
                {dayAndMonth(day)}
              </ChartText>
            </Fragment>
          );
        })}
      </Svg>
    </View>
  );
}
