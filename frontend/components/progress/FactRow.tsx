import { type ReactElement } from 'react';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';

/** A name at the left and its value at the right. They wrap onto two lines where they must. */
export function FactRow({ name, value }: { name: string; value: string }): ReactElement {
  return (
    <View accessible className="flex-row flex-wrap justify-between gap-x-3">
      <Text variant="small" className="shrink">
        {name}
      </Text>
      <Text variant="smallStrong" className="shrink">
        {value}
      </Text>
    </View>
  );
}
