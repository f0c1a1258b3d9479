import { type ReactElement, useRef } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { ACCENT_GLOW, COLORS } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { surface: 'bg-accent', tone: 'page' },
  secondary: { surface: 'bg-raised', tone: 'ink' },
  danger: { surface: 'bg-warning-dim', tone: 'warning' },
  quiet: { surface: '', tone: 'accent' },
} as const;

const SIZES = { small: 'min-h-11 px-3', regular: 'min-h-14 px-4', large: 'min-h-18 px-4' } as const;

interface Props {
  label: string;
  /** What a screen reader says, where the label alone is unclear. It should contain the label. */
  spokenLabel?: string;
  /** While a promise that it returns is pending, further presses are ignored. */
  onPress: () => unknown;
  /** One primary button a screen. */
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  className?: string;
}

export function Button({
  label,
  spokenLabel,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  busy = false,
  disabled = false,
  className = '',
}: Props): ReactElement {
  const { surface, tone } = VARIANTS[variant];
  const isPending = useRef(false);

  function press(): void {
    if (isPending.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    isPending.current = true;
    void result.finally(() => (isPending.current = false));
  }

  return (
    <Pressable
      role="button"
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={press}
      style={variant === 'primary' && !disabled ? { boxShadow: ACCENT_GLOW } : undefined}
      className={`min-w-11 flex-row items-center justify-center gap-2 rounded-md py-2 active:opacity-70 ${SIZES[size]} ${surface} ${disabled ? 'opacity-40' : ''} ${className}`}
    >
      {busy && <ActivityIndicator size="small" color={COLORS[tone]} aria-label="Working" />}
      {icon && !busy && <Icon name={icon} size={18} color={tone} />}
      <Text
        variant={size === 'small' ? 'tag' : 'action'}
        tone={tone}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
