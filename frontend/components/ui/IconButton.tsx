import { type ReactElement } from 'react';
import { type ColorName } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';

interface Props {
  label: string;
  icon: IconName;
  onPress: () => unknown;
  color?: ColorName;
  disabled?: boolean;
  /** Every press counts, however quick. */
  repeats?: boolean;
  className?: string;
}

export function IconButton({
  label,
  icon,
  onPress,
  color = 'muted',
  disabled = false,
  repeats,
  className = '',
}: Props): ReactElement {
  return (
    <Tap
      repeats={repeats}
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      className={`h-11 w-11 items-center justify-center rounded active:opacity-60 ${disabled ? 'opacity-30' : ''} ${className}`}
    >
      <Icon name={icon} size={22} color={color} />
    </Tap>
  );
}
