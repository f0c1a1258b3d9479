import { type ReactElement } from 'react';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';

interface Props {
  name: string;
  value: string;
  isTime?: boolean;
}

/** A name at the left and its value at the right. They wrap onto two lines where they must. */
export function FactRow({ name, value, isTime = false }: Props): ReactElement {
  return (
    <View accessible className="flex-row flex-wrap justify-between gap-x-3">
      <Text variant="small" className="shrink">
        {name}
      </Text>
      <Text variant={isTime ? 'mono' : 'smallStrong'} className="shrink">
        {value}
      </Text>
    </View>
  );
}
