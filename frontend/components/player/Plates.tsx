import type { Units } from '@hyrox/domain/model/vocabulary';
import { barLoading } from '@hyrox/domain/timer/liftSets';
import type { ReactElement } from 'react';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';

const PLATE_PX = { shortest: 12, tallest: 32 };

/** One end of the bar, drawn and written. */
export function Plates({ loadKg, units }: { loadKg: number; units: Units }): ReactElement | null {
  const loading = barLoading(loadKg, units);
  if (!loading) return null;
  const { bar, plates } = loading;
  const heightOf = (plate: number): number =>
    PLATE_PX.shortest + (PLATE_PX.tallest - PLATE_PX.shortest) * Math.min(1, plate / bar);
  return (
    <View accessible className="min-h-8 flex-row items-center gap-3">
      <View className="flex-row items-center gap-0.5">
        <View className="h-1 w-6 rounded-full bg-outline" />
        {plates.map((plate, index) => (
          <View
            key={index}
            className="w-2 rounded-sm bg-data"
            style={{ height: heightOf(plate) }}
          />
        ))}
        <View className="h-1 w-3 rounded-full bg-outline" />
      </View>
      <Text variant="small" className="shrink">
        {plates.length > 0 ? <Text variant="mono">{`${plates.join(' + ')} `}</Text> : 'Empty bar'}
        {plates.length > 0 ? `a side, bar ${bar}` : ''}
      </Text>
    </View>
  );
}
