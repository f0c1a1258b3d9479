import { type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from './Icon';
import { Key } from './Key';

/** The floating "add" button. Give it to a Screen or ListScreen as `floating`. */
export function Fab({ label, onPress }: { label: string; onPress: () => unknown }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <Key
      large
      face="lime"
      label={label}
      onPress={onPress}
      style={{ bottom: bottom + 24 }}
      className="absolute right-6 h-16 w-16"
    >
      <Icon name="add" size={28} color="on-lime" />
    </Key>
  );
}
