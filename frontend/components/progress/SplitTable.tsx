import { type Split } from '@hyrox/domain/model/log';
import { type Units } from '@hyrox/domain/model/vocabulary';
import { isMainWork } from '@hyrox/domain/log/splits';
import { splitDetail, splitName } from '@hyrox/domain/progress/splitWork';
import { clockText } from '@hyrox/domain/text/time';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ShowMore } from '@/components/ui/ShowMore';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';

/** A whole race fits; a long AMRAP's hundreds of splits come a page at a time. */
const PAGE = 20;

const ROW = 'min-h-11 flex-row items-center gap-3';

interface Props {
  splits: readonly Split[];
  units: Units;
  /** How many rows show at first. */
  first?: number;
  /** Makes each row a button. */
  onOpen?: (split: Split) => void;
}

/** The main work's splits, with the warm-up and cool-down a tap away. */
export function SplitTable({ splits, units, first = PAGE, onOpen }: Props): ReactElement {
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
        <View role="list" aria-label="Splits" className="gap-1">
          {rows.slice(0, rowCount).map((split, index) => {
            const detail = splitDetail(split, units, repeated.has(split.blockOrder));
            const [name, time] = [splitName(split), clockText(split.elapsedSec)];
            const content = (
              <>
                <View className="flex-1">
                  <Text variant="smallStrong">{name}</Text>
                  {detail ? <Text variant="small">{detail}</Text> : null}
                </View>
                <Text variant="mono" tone={split.byClock ? 'muted' : 'accent'}>
                  {time}
                </Text>
              </>
            );
            return onOpen ? (
              <View key={index} role="listitem">
                <Tap
                  aria-label={`${[name, detail, time].filter(Boolean).join(', ')}. Change`}
                  onPress={() => onOpen(split)}
                  className={`${ROW} active:opacity-60`}
                >
                  {content}
                </Tap>
              </View>
            ) : (
              <View key={index} role="listitem" accessible className={ROW}>
                {content}
              </View>
            );
          })}
        </View>
      )}
      <ShowMore left={rows.length - rowCount} onPress={() => setRowCount(rowCount + 2 * PAGE)} />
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
