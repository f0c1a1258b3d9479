import { type ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  spokenLabel?: string;
  onPress: () => unknown;
  /** Leave it out for a chip that acts rather than selects. */
  selected?: boolean;
  /** One of a group in which only one can be selected. */
  exclusive?: boolean;
  icon?: IconName;
  disabled?: boolean;
}

export function Chip({
  label,
  spokenLabel,
  onPress,
  selected,
  exclusive = false,
  icon,
  disabled = false,
}: Props): ReactElement {
  const tone = selected ? 'page' : 'ink';
  const choiceRole = exclusive ? 'radio' : 'checkbox';
  return (
    <Pressable
      role={selected === undefined ? 'button' : choiceRole}
      aria-label={spokenLabel ?? label}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => void onPress()}
      className={`min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1.5 rounded px-3 py-1 active:opacity-70 ${selected ? 'bg-accent' : 'bg-raised'} ${disabled ? 'opacity-40' : ''}`}
    >
      {icon && <Icon name={icon} size={16} color={selected ? 'page' : 'accent'} />}
      <Text variant="smallStrong" tone={tone} className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}
