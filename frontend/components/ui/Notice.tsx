import { type ReactElement, type ReactNode } from 'react';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { View } from './View';

interface Props {
  message: string;
  /** A warning is announced by screen readers when it appears. */
  warning?: boolean;
  icon?: IconName;
  /** A small button that acts on it. */
  children?: ReactNode;
}

export function Notice({ message, warning = false, icon, children }: Props): ReactElement {
  return (
    <View className={`gap-2 rounded p-3 ${warning ? 'bg-warning-dim' : 'bg-raised'}`}>
      <View className="flex-row gap-2">
        <Icon
          name={icon ?? (warning ? 'alert-circle' : 'information-circle')}
          color={warning ? 'warning' : 'data'}
        />
        <Text
          variant="small"
          tone="ink"
          role={warning ? 'alert' : undefined}
          className="min-w-0 flex-1"
        >
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}
