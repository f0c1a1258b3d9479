import { type ReactElement } from 'react';
import { Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ACCENT_GLOW } from '@/constants/theme';
import { Icon } from './Icon';

/** The floating "add" button. Give it to a Screen or ListScreen as `floating`. */
export function Fab({ label, onPress }: { label: string; onPress: () => unknown }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => void onPress()}
      style={{ boxShadow: ACCENT_GLOW, bottom: bottom + 24 }}
      className="absolute right-6 h-14 w-14 items-center justify-center rounded-md bg-accent active:opacity-70"
    >
      <Icon name="add" size={28} color="page" />
    </Pressable>
  );
}
