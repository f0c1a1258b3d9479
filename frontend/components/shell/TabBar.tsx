import { BlurView } from 'expo-blur';
import { type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useThemeName } from '@/hooks/shell/useTheme';

export const TABS: readonly { name: string; label: string; icon: IconName }[] = [
  { name: 'index', label: 'Today', icon: 'flash' },
  { name: 'plans', label: 'Plans', icon: 'calendar' },
  { name: 'generate', label: 'Generate', icon: 'shuffle' },
  { name: 'progress', label: 'Progress', icon: 'stats-chart' },
  { name: 'races', label: 'Races', icon: 'flag' },
];

export const TAB_BAR_PX = 72;

interface Props {
  current: string | undefined;
  onOpen: (name: string) => void;
}

export function TabBar({ current, onOpen }: Props): ReactElement {
  return (
    <View
      style={{ height: TAB_BAR_PX }}
      className="mx-3 overflow-hidden rounded-lg border-2 border-b-6 border-rim"
    >
      <BlurView tint={useThemeName()} intensity={60} style={StyleSheet.absoluteFill} />
      {/* Nearly opaque, so that the labels keep their contrast over a lime button. */}
      <View className="absolute inset-0 bg-card opacity-90" />
      <View role="tablist" className="flex-1 flex-row p-1">
        {TABS.map(({ name, label, icon }) => {
          const selected = name === current;
          const tone = selected ? 'accent' : 'muted';
          return (
            <Tap
              key={name}
              role="tab"
              aria-label={label}
              aria-selected={selected}
              onPress={() => onOpen(name)}
              className={`min-w-[17%] grow items-center justify-center gap-0.5 rounded-md px-0.5 active:opacity-60 ${selected ? 'bg-accent-dim' : ''}`}
            >
              <Icon name={icon} size={22} color={tone} />
              <Text variant="tab" tone={tone}>
                {label}
              </Text>
            </Tap>
          );
        })}
      </View>
    </View>
  );
}
