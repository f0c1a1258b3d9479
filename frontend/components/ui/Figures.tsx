import { type ReactElement } from 'react';
import { useColors } from '@/hooks/shell/useTheme';
import { SURFACES } from './Card';
import { Icon, type IconName } from './Icon';
import { Text, type Tone } from './Text';
import { View } from './View';

export interface Figure {
  value: string;
  caption: string;
  tone?: Tone;
  icon?: IconName;
  /** On a tile: how it compares, such as "+2 on last week". */
  change?: string;
  /** On a tile: the last few values, oldest first, drawn as tiny bars. */
  trend?: readonly number[];
}

/** Two to four values side by side, each over its caption. Put it in a Card. */
export function FigureStrip({ figures }: { figures: readonly Figure[] }): ReactElement {
  return (
    <View className="flex-row flex-wrap justify-around gap-3">
      {figures.map(({ value, caption, tone }) => (
        <View key={caption} accessible className="max-w-full items-center gap-0.5">
          <Text variant="figureSmall" tone={tone}>
            {value}
          </Text>
          <Text variant="caption" className="text-center">
            {caption}
          </Text>
        </View>
      ))}
    </View>
  );
}

const TREND_PX = { lowest: 4, highest: 22 };

function Trend({ values, tone }: { values: readonly number[]; tone: Tone }): ReactElement {
  const colors = useColors();
  const highest = Math.max(...values) || 1;
  return (
    <View className="ml-auto flex-row items-end gap-0.5">
      {values.map((value, index) => (
        <View
          key={index}
          className="w-1 rounded-full"
          style={{
            height: Math.max(TREND_PX.lowest, (TREND_PX.highest * value) / highest),
            backgroundColor: colors[index === values.length - 1 ? tone : 'line'],
          }}
        />
      ))}
    </View>
  );
}

/** Coloured figures, two by two. One that is wider than half takes a row of its own. */
export function FigureTiles({ figures }: { figures: readonly Figure[] }): ReactElement {
  return (
    <View className="-m-1 flex-row flex-wrap">
      {figures.map(({ value, caption, tone = 'accent', icon, change, trend }) => (
        <View key={caption} accessible className="min-w-[49.9%] max-w-full grow p-1">
          <View className={`grow gap-1 p-3.5 ${SURFACES.card}`}>
            <View className="flex-row items-center gap-1.5">
              {icon && <Icon name={icon} size={14} color={tone} />}
              <Text variant="caption" className="shrink">
                {caption}
              </Text>
            </View>
            <Text variant="figure" tone={tone}>
              {value}
            </Text>
            {(change !== undefined || trend) && (
              <View className="flex-row flex-wrap items-end gap-2">
                {change ? <Text variant="small">{change}</Text> : null}
                {trend && <Trend values={trend} tone={tone} />}
              </View>
            )}
          </View>
        </View>
      ))}
    </View>
  );
}
