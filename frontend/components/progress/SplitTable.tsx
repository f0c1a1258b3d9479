import { type Split } from '@hyrox/domain/model/log';
import { type Units } from '@hyrox/domain/model/vocabulary';
import { isMainWork } from '@hyrox/domain/log/logSummary';
import { splitDetail, splitName } from '@hyrox/domain/progress/splitWork';
import { clockText } from '@hyrox/domain/text/time';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

/** A whole race fits; a long AMRAP's hundreds of splits come a page at a time. */
const PAGE = 20;

interface Props {
  splits: readonly Split[];
  units: Units;
  /** How many rows show at first. */
  first?: number;
}

/** The main work's splits, with the warm-up and cool-down a tap away. */
export function SplitTable({ splits, units, first = PAGE }: Props): ReactElement {
  const [rowCount, setRowCount] = useState(first);
  const [withBookends, setWithBookends] = useState(false);
  const main = splits.filter(isMainWork);
  const rows = withBookends || main.length === 0 ? splits : main;
  const repeated = new Set(splits.filter(({ round }) => round > 1).map((one) => one.blockOrder));
  return (
    <Card dense>
      {rows.length === 0 ? (
        <Text variant="small">No splits were recorded. Press Lap as you finish each exercise.</Text>
      ) : (
        <View role="list" aria-label="Splits" className="gap-3">
          {rows.slice(0, rowCount).map((split, index) => {
            const detail = splitDetail(split, units, repeated.has(split.blockOrder));
            return (
              <View key={index} role="listitem" accessible className="flex-row items-center gap-3">
                <View className="flex-1">
                  <Text variant="smallStrong">{splitName(split)}</Text>
                  {detail ? <Text variant="small">{detail}</Text> : null}
                </View>
                <Text variant="strong" tone={split.byClock ? 'muted' : 'accent'}>
                  {clockText(split.elapsedSec)}
                </Text>
              </View>
            );
          })}
        </View>
      )}
      {rows.length > rowCount && (
        <Button
          variant="quiet"
          size="small"
          label={`Show more (${rows.length - rowCount} left)`}
          onPress={() => setRowCount(rowCount + 2 * PAGE)}
        />
      )}
      {rows.length <= rowCount && rows.length < splits.length && (
        <Button
          variant="quiet"
          size="small"
          label="Show warm-up and cool-down"
          onPress={() => setWithBookends(true)}
        />
      )}
    </Card>
  );
}
