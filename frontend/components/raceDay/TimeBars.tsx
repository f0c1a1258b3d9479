import { type ReactElement } from 'react';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';

export interface TimeBar {
  label: string;
  figure: string;
  /** Its length, against the longest. */
  size: number;
  tone: keyof typeof FILLS;
}

const FILLS = { accent: 'bg-accent', data: 'bg-data', warning: 'bg-warning', muted: 'bg-outline' };

/** Named times as bars of one scale. */
export function TimeBars({ bars }: { bars: readonly TimeBar[] }): ReactElement {
  const longest = Math.max(1, ...bars.map(({ size }) => size));
  return (
    <View className="gap-3">
      {bars.map(({ label, figure, size, tone }) => (
        <View key={label} accessible className="gap-1">
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
            <Text variant="smallStrong" className="shrink">
              {label}
            </Text>
            <Text variant="mono" tone={tone === 'muted' ? 'ink' : tone}>
              {figure}
            </Text>
          </View>
          <View
            className={`h-2.5 min-w-2.5 rounded-full ${FILLS[tone]}`}
            style={{ width: `${(100 * size) / longest}%` }}
          />
        </View>
      ))}
    </View>
  );
}
