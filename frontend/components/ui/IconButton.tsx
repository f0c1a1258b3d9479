import { type ReactElement } from 'react';
import { Pressable } from 'react-native';
import { type ColorName } from '@/constants/theme';
import { Icon, type IconName } from './Icon';

interface Props {
  label: string;
  icon: IconName;
  onPress: () => unknown;
  color?: ColorName;
  disabled?: boolean;
  className?: string;
}

export function IconButton({
  label,
  icon,
  onPress,
  color = 'muted',
  disabled = false,
  className = '',
}: Props): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => void onPress()}
      className={`h-11 w-11 items-center justify-center rounded-md active:opacity-60 ${disabled ? 'opacity-30' : ''} ${className}`}
    >
      <Icon name={icon} size={22} color={color} />
    </Pressable>
  );
}
