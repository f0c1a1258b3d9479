import { gapText, type ReviewRow } from '@hyrox/domain/race/review';
import { clockText } from '@hyrox/domain/text/time';
import { type ReactElement } from 'react';
import { type DimensionValue } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';

/** A smaller gap than this is not drawn as if it were a large one. */
const LEAST_SCALE_SEC = 30;

/** Each segment as a bar from its target: to the right when slower. A ring marks last time. */
export function ReviewPicture({ rows }: { rows: readonly ReviewRow[] }): ReactElement {
  const gapsSec = rows.flatMap(({ targetSec, actualSec, lastSec = targetSec }) => [
    Math.abs(actualSec - targetSec),
    Math.abs(lastSec - targetSec),
  ]);
  const scaleSec = Math.max(LEAST_SCALE_SEC, ...gapsSec);
  const across = (sec: number, from = 50): DimensionValue => `${from + (46 * sec) / scaleSec}%`;
  const hasLast = rows.some(({ lastSec }) => lastSec !== undefined);
  return (
    <Card>
      <Text variant="small">
        {`The line is the target: quicker to its left, slower to its right.${hasLast ? ' A ring is last time.' : ''}`}
      </Text>
      {rows.map(({ label, targetSec, actualSec, lastSec }) => {
        const gapSec = actualSec - targetSec;
        const last = lastSec === undefined ? '' : ` · last ${clockText(lastSec)}`;
        return (
          <View key={label} accessible className="gap-1">
            <View className="flex-row flex-wrap items-baseline gap-x-2">
              <Text variant="smallStrong" className="shrink grow">
                {label}
              </Text>
              <Text variant="mono">{clockText(actualSec)}</Text>
              <Text variant="mono" tone={gapSec > 0 ? 'warning' : 'accent'}>
                {gapText(gapSec)}
              </Text>
            </View>
            <View className="flex-row flex-wrap items-center gap-x-2">
              <Text variant="small" className="w-[9.5rem] max-w-full">
                {`Target ${clockText(targetSec)}${last}`}
              </Text>
              <View aria-hidden className="h-4 min-w-24 grow justify-center rounded-full bg-page">
                <View
                  className={`absolute h-2 rounded-full ${gapSec > 0 ? 'bg-warning' : 'bg-accent'}`}
                  style={{ left: across(Math.min(0, gapSec)), width: across(Math.abs(gapSec), 0) }}
                />
                <View className="absolute left-1/2 h-4 w-0.5 bg-ink" />
                {lastSec !== undefined && (
                  <View
                    className="absolute -ml-1.5 h-3 w-3 rounded-full border-2 border-data"
                    style={{ left: across(lastSec - targetSec) }}
                  />
                )}
              </View>
            </View>
          </View>
        );
      })}
    </Card>
  );
}
