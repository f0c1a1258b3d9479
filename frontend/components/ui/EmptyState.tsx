import { type ReactElement, type ReactNode } from 'react';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { View } from './View';

interface Props {
  icon: IconName;
  title: string;
  /** What to do next. */
  message: string;
  /** Buttons. */
  children?: ReactNode;
}

/** Also for a screen that failed to load, or whose subject is gone. */
export function EmptyState({ icon, title, message, children }: Props): ReactElement {
  return (
    <Card>
      <View className="items-center gap-2 py-4">
        <View className="mb-1 h-16 w-16 items-center justify-center rounded-md bg-accent-dim">
          <Icon name={icon} size={30} color="accent" />
        </View>
        <Text variant="heading" level={2} className="text-center">
          {title}
        </Text>
        <Text tone="muted" className="text-center">
          {message}
        </Text>
      </View>
      {children}
    </Card>
  );
}
