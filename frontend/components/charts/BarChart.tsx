import { type ReactElement } from 'react';
import { G, Rect, Svg } from '@/components/ui/svg';
import { View } from '@/components/ui/View';
import { type ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/shell/useTheme';
import { ChartText } from './ChartText';

const TOP = 18;
const BASELINE = 118;
const HEIGHT = 138;
const BAR_SHARE = 0.68;
const EMPTY_BAR = 2;

/** What a chart has inside a card on the narrowest phone, and what a character of a label takes. */
const NARROWEST = 248;
const CHARACTER = 7;

export interface Bar {
  /** Under the bar. Where they would collide, only some are drawn. */
  label: string;
  value: number;
  /** Drawn as a track behind the bar, such as what was planned. */
  target?: number;
  color?: ColorName;
  /** This bar for a screen reader, in place of its label and value. */
  spoken?: string;
}

interface Props {
  /** What the chart shows, such as "Minutes a week". */
  label: string;
  bars: readonly Bar[];
}

function strideFor(texts: readonly string[]): number {
  const widest = Math.max(1, ...texts.map((text) => text.length)) * CHARACTER + 4;
  return Math.ceil((texts.length * widest) / NARROWEST);
}

export function BarChart({ label, bars }: Props): ReactElement {
  const colors = useColors();
  const highest = Math.max(1, ...bars.flatMap(({ value, target = 0 }) => [value, target]));
  const heightOf = (value: number): number =>
    Math.max(EMPTY_BAR, (value / highest) * (BASELINE - TOP));
  const across = (slots: number): string => `${(100 * slots) / bars.length}%`;
  const valueTexts = bars.map(({ value }) => String(Math.round(value)));
  const valuesFit = strideFor(valueTexts) === 1;
  const labelStride = strideFor(bars.map((bar) => bar.label));
  const spoken = bars.map((bar, index) => bar.spoken ?? `${bar.label}: ${valueTexts[index]}`);

  const column = (index: number, value: number, color: ColorName): ReactElement => (
    <Rect
      x={across(index + (1 - BAR_SHARE) / 2)}
      y={BASELINE - heightOf(value)}
      width={across(BAR_SHARE)}
      height={heightOf(value)}
      rx={4}
      fill={colors[color]}
    />
  );

  return (
    <View accessible role="img" aria-label={`${label}. ${spoken.join('. ')}.`}>
      <Svg width="100%" height={HEIGHT}>
        {bars.map(({ label: name, value, target = 0, color = 'accent' }, index) => (
          <G key={index}>
            {(target > 0 || value === 0) && column(index, target, 'line')}
            {value > 0 && column(index, value, color)}
            {value > 0 && valuesFit && (
              <ChartText
                x={across(index + 0.5)}
                y={BASELINE - heightOf(Math.max(value, target)) - 5}
                color="ink"
              >
                {valueTexts[index] ?? ''}
              </ChartText>
            )}
            {(bars.length - 1 - index) % labelStride === 0 && (
              <ChartText x={across(index + 0.5)} y={HEIGHT - 3}>
                {name}
              </ChartText>
            )}
          </G>
        ))}
      </Svg>
    </View>
  );
}
