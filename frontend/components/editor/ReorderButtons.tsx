import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { View } from '@/components/ui/View';

interface Props {
  /** What is moved, for screen readers: "block 2". */
  name: string;
  index: number;
  count: number;
  onMove: (to: number) => void;
  onRemove: () => unknown;
}

export function ReorderButtons({ name, index, count, onMove, onRemove }: Props): ReactElement {
  return (
    <View className="flex-row">
      <IconButton
        label={`Move ${name} up`}
        icon="arrow-up"
        disabled={index === 0}
        onPress={() => onMove(index - 1)}
      />
      <IconButton
        label={`Move ${name} down`}
        icon="arrow-down"
        disabled={index === count - 1}
        onPress={() => onMove(index + 1)}
      />
      <IconButton
        label={`Remove ${name}`}
        icon="trash-outline"
        color="warning"
        onPress={onRemove}
      />
    </View>
  );
}
