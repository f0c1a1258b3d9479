import { type ReactElement, type ReactNode } from 'react';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';
import { View } from './View';

export interface SwipeRowProps {
  /** Shortcuts only: each must also be reachable by a visible control. */
  actions: readonly {
    label: string;
    icon: IconName;
    destructive?: boolean;
    onPress: () => unknown;
  }[];
  children: ReactNode;
}

export function SwipeRow({ actions, children }: SwipeRowProps): ReactElement {
  const buttons = (_progress: unknown, _drag: unknown, row: SwipeableMethods): ReactElement => (
    <View aria-hidden className="flex-row gap-1.5 pl-1.5">
      {actions.map(({ label, icon, destructive, onPress }) => (
        <Tap
          key={label}
          onPress={() => {
            row.close();
            return onPress();
          }}
          className={`w-20 items-center justify-center gap-1 rounded-md active:opacity-70 ${destructive ? 'bg-warning-dim' : 'bg-accent-dim'}`}
        >
          <Icon name={icon} color={destructive ? 'warning' : 'accent'} />
          <Text variant="tag" tone={destructive ? 'warning' : 'accent'}>
            {label}
          </Text>
        </Tap>
      ))}
    </View>
  );
  return (
    <Swipeable overshootRight={false} renderRightActions={buttons}>
      {children}
    </Swipeable>
  );
}
