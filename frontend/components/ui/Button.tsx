import { type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useColors } from '@/hooks/shell/useTheme';
import { Icon, type IconName } from './Icon';
import { Key, TONE_ON } from './Key';
import { Tap } from './Tap';
import { Text } from './Text';

const FACES = { primary: 'lime', secondary: 'raised', danger: 'warning' } as const;
const HEIGHTS = { small: 'min-h-11', regular: 'min-h-14', large: 'min-h-18' } as const;

interface Props {
  label: string;
  /** What a screen reader says, where the label alone is unclear. It should contain the label. */
  spokenLabel?: string;
  /** While a promise that it returns is pending, further presses are ignored. */
  onPress: () => unknown;
  /** One primary button a screen. A quiet one is only its words. */
  variant?: keyof typeof FACES | 'quiet';
  size?: keyof typeof HEIGHTS;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  className?: string;
}

export function Button({
  label,
  spokenLabel = label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  busy = false,
  disabled = false,
  className = '',
}: Props): ReactElement {
  const colors = useColors();
  const tone = variant === 'quiet' ? 'accent' : TONE_ON[FACES[variant]];
  const tap = { onPress, 'aria-busy': busy, disabled: disabled || busy };
  const content = (
    <>
      {busy && <ActivityIndicator size="small" color={colors[tone]} aria-label="Working" />}
      {icon && !busy && <Icon name={icon} size={18} color={tone} />}
      <Text
        variant={size === 'small' ? 'tag' : 'action'}
        tone={tone}
        className="shrink text-center"
      >
        {label}
      </Text>
    </>
  );

  if (variant === 'quiet')
    return (
      <Tap
        {...tap}
        aria-label={spokenLabel}
        className={`min-w-11 flex-row items-center justify-center gap-2 rounded px-3 py-2 active:opacity-60 ${HEIGHTS[size]} ${disabled ? 'opacity-40' : ''} ${className}`}
      >
        {content}
      </Tap>
    );
  return (
    <Key
      {...tap}
      label={spokenLabel}
      face={FACES[variant]}
      large={size !== 'small'}
      className={`${HEIGHTS[size]} ${className}`}
      faceClassName="flex-row gap-2 px-2.5 py-1"
    >
      {content}
    </Key>
  );
}
