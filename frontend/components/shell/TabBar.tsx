import { memo, type ReactElement } from 'react';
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

type Open = (name: string) => void;

const Tab = memo(function Tab({
  name,
  label,
  icon,
  selected,
  onOpen,
}: (typeof TABS)[number] & { selected: boolean; onOpen: Open }): ReactElement {
  const tone = selected ? 'accent' : 'muted';
  return (
    <Pressable
      role="tab"
      aria-label={label}
      aria-selected={selected}
      onPress={() => onOpen(name)}
      className="h-16 min-w-[18.5%] grow items-center justify-center gap-1 active:opacity-70"
    >
      <Icon name={icon} size={22} color={tone} />
      <Text variant="tab" tone={tone}>
        {label}
      </Text>
    </Pressable>
  );
});

interface Props {
  current: string | undefined;
  onOpen: Open;
}

export function TabBar({ current, onOpen }: Props): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View role="tablist" className="flex-row" style={{ paddingBottom: bottom }}>
      {TABS.map((tab) => (
        <Tab key={tab.name} {...tab} selected={tab.name === current} onOpen={onOpen} />
      ))}
    </View>
  );
}
