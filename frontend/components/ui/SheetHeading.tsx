import { type ReactElement, type ReactNode } from 'react';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { View } from './View';

export interface SheetProps {
  title: string;
  onClose: () => void;
  /** Scrolls when it is taller than the sheet. */
  children: ReactNode;
  /** Buttons under the content. */
  dock?: ReactNode;
}

export function SheetHeading({
  title,
  onClose,
}: Pick<SheetProps, 'title' | 'onClose'>): ReactElement {
  return (
    <View className="flex-row items-center justify-between py-2 pl-4 pr-2">
      <Text variant="heading" level={2} className="shrink py-2">
        {title}
      </Text>
      <IconButton label="Close" icon="close" onPress={onClose} />
    </View>
  );
}
