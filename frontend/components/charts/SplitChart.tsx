import { dayAndMonth } from '@hyrox/domain/calendar/dayLabels';
import { type SeriesRepeat } from '@hyrox/domain/progress/splitSeries';
import { clockText } from '@hyrox/domain/text/time';
import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { COLORS } from '@/constants/theme';
import { ChartText } from './ChartText';

const TOP = 12;
const BOTTOM = 124;
const HEIGHT = 154;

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

interface Point {
  x: string;
  y: number;
}

function joined(points: readonly Point[], color: string, dashes?: string): ReactElement[] {
  return points
    .slice(1)
    .map((to, index) => (
      <Line
        key={index}
        x1={points[index]?.x}
        y1={points[index]?.y}
        x2={to.x}
        y2={to.y}
        stroke={color}
        strokeWidth={1.5}
        strokeDasharray={dashes}
      />
    ));
}

/** A dot for each split, grouped by repeat, with a dashed line through the averages. Lower is faster. */
export function SplitChart({ label, repeats }: Props): ReactElement {
  const all = repeats.flatMap(({ splitsSec }) => splitsSec);
  const [fastest, slowest] = [Math.min(...all), Math.max(...all)];
  const margin = Math.max(0, MIN_SPAN_SEC - (slowest - fastest)) / 2;
  const [low, high] = [Math.max(0, fastest - margin), slowest + margin];
  const pointAt = (slots: number, sec: number): Point => ({
    x: `${AXIS + ((100 - AXIS) * slots) / repeats.length}%`,
    y: BOTTOM - ((sec - low) / (high - low)) * (BOTTOM - TOP),
  });
  const means = repeats.map(({ meanSec }, slot) => pointAt(slot + 0.5, meanSec));
  const spoken = repeats.map(
    ({ day, splitsSec }) => `${dayAndMonth(day)}: ${splitsSec.map(clockText).join(', ')}`,
  );

  return (
    <View accessible role="img" aria-label={`Split chart, ${label}. ${spoken.join('. ')}.`}>
      <Svg width="100%" height={HEIGHT}>
        {[low, (low + high) / 2, high].map((sec) => {
          const { x, y } = pointAt(0, sec);
          return (
            <Fragment key={sec}>
              <Line x1={x} y1={y} x2="100%" y2={y} stroke={COLORS.line} />
              <ChartText x={0} y={y + 4} anchor="start">
                {clockText(sec)}
              </ChartText>
            </Fragment>
          );
        })}
        {joined(means, COLORS.outline, '3 4')}
        {repeats.map(({ logId, day, splitsSec }, slot) => {
          const color = slot === repeats.length - 1 ? COLORS.accent : COLORS.data;
          const step = SPREAD / Math.max(1, splitsSec.length - 1);
          const dots = splitsSec.map((sec, index) =>
            pointAt(slot + 0.5 + step * (index - (splitsSec.length - 1) / 2), sec),
          );
          return (
            <Fragment key={logId}>
              {joined(dots, color)}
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
