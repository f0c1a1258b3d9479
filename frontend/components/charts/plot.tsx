import { Fragment, type ReactElement } from 'react';
import { Line } from '@/components/ui/svg';
import { useColors } from '@/hooks/shell/useTheme';
import { ChartText } from './ChartText';

const TOP = 12;
const BOTTOM = 124;
export const HEIGHT = 154;

interface Point {
  x: string;
  y: number;
}

interface Plot {
  low: number;
  high: number;
  pointAt: (slots: number, value: number) => Point;
}

/** Slots across, in percent so that nothing waits to be measured, and values up. `axisPercent` is kept for the labels. */
export function plotOf(
  values: readonly number[],
  slotCount: number,
  minSpan: number,
  axisPercent: number,
): Plot {
  const [least, most] = [Math.min(...values), Math.max(...values)];
  const margin = Math.max(0, minSpan - (most - least)) / 2;
  const [low, high] = [Math.max(0, least - margin), most + margin];
  return {
    low,
    high,
    pointAt: (slots, value) => ({
      x: `${axisPercent + ((100 - axisPercent) * slots) / slotCount}%`,
      y: BOTTOM - ((value - low) / (high - low)) * (BOTTOM - TOP),
    }),
  };
}

interface GridProps {
  plot: Plot;
  valueText: (value: number) => string;
}

export function Gridlines({ plot: { low, high, pointAt }, valueText }: GridProps): ReactElement[] {
  const colors = useColors();
  return [low, (low + high) / 2, high].map((value) => {
    const { x, y } = pointAt(0, value);
    return (
      <Fragment key={value}>
        <Line x1={x} y1={y} x2="100%" y2={y} stroke={colors.line} />
        <ChartText x={0} y={y + 4} anchor="start">
          {valueText(value)}
        </ChartText>
      </Fragment>
    );
  });
}

interface JoinedProps {
  points: readonly Point[];
  color: string;
  dashes?: string;
}

export function Joined({ points, color, dashes }: JoinedProps): ReactElement[] {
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
