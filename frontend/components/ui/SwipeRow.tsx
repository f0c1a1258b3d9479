import { type ReactElement, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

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
    <View aria-hidden className="flex-row">
      {actions.map(({ label, icon, destructive, onPress }) => (
        <Pressable
          key={label}
          onPress={() => {
            row.close();
            void onPress();
          }}
          className={`w-18 items-center justify-center gap-1 active:opacity-70 ${destructive ? 'bg-warning-dim' : 'bg-accent-dim'}`}
        >
          <Icon name={icon} color={destructive ? 'warning' : 'accent'} />
          <Text variant="tab" tone={destructive ? 'warning' : 'accent'}>
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
  return (
    <Swipeable overshootRight={false} renderRightActions={buttons}>
      {children}
    </Swipeable>
  );
}
