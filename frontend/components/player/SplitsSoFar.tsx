import type { Split } from '@hyrox/domain/model/log';
import type { Units } from '@hyrox/domain/model/vocabulary';
import { isMainWork } from '@hyrox/domain/log/splits';
import { splitName } from '@hyrox/domain/progress/splitWork';
import { clockText } from '@hyrox/domain/text/time';
import { type ReactElement, useState } from 'react';
import { SplitTable } from '@/components/progress/SplitTable';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';

interface Props {
  splits: readonly Split[];
  units: Units;
}

/** What the last Lap recorded, and a sheet with all the splits, the latest first. */
export function SplitsSoFar({ splits, units }: Props): ReactElement | null {
  const [open, setOpen] = useState(false);
  const latestFirst = [...splits].reverse();
  const last = latestFirst.find(isMainWork);
  if (!last) return null;
  const [name, time] = [splitName(last), clockText(last.elapsedSec)];
  return (
    <>
      <Card
        dense
        label={`Last split: ${name}, ${time}. Show all`}
        onPress={() => setOpen(true)}
        className="flex-row flex-wrap items-center"
      >
        <View className="max-w-full grow basis-[8rem]">
          <Text variant="label">Last split</Text>
          <Text variant="smallStrong">{name}</Text>
        </View>
        <Text variant="figure" tone="data">
          {time}
        </Text>
        <Icon name="list" size={18} />
      </Card>
      {open && (
        <Sheet title="Splits, latest first" onClose={() => setOpen(false)}>
          <SplitTable splits={latestFirst} units={units} />
        </Sheet>
      )}
    </>
  );
}
