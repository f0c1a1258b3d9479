import { type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

export const TABS: readonly { name: string; label: string; icon: IconName }[] = [
  { name: 'index', label: 'Today', icon: 'flash' },
  { name: 'plans', label: 'Plans', icon: 'calendar' },
  { name: 'generate', label: 'Generate', icon: 'shuffle' },
  { name: 'progress', label: 'Progress', icon: 'stats-chart' },
  { name: 'races', label: 'Races', icon: 'flag' },
];

interface Props {
  current: string | undefined;
  onOpen: (name: string) => void;
}

export function TabBar({ current, onOpen }: Props): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View role="tablist" className="flex-row" style={{ paddingBottom: bottom }}>
      {TABS.map(({ name, label, icon }) => {
        const tone = name === current ? 'accent' : 'muted';
        return (
          <Pressable
            key={name}
            role="tab"
            aria-label={label}
            aria-selected={name === current}
            onPress={() => onOpen(name)}
            className="h-16 min-w-[18.5%] grow items-center justify-center gap-1 active:opacity-70"
          >
            <Icon name={icon} size={22} color={tone} />
            <Text variant="tab" tone={tone}>
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
