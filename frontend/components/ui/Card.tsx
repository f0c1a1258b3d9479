import { type ReactElement, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

const SURFACES = { card: 'bg-card', raised: 'bg-raised', done: 'bg-done' } as const;

type Props = {
  children: ReactNode;
  surface?: keyof typeof SURFACES;
  /** The lime left edge of something active or done. */
  stripe?: boolean;
  /** Less padding, for rows. */
  dense?: boolean;
  className?: string;
} & ({ onPress?: undefined; label?: undefined } | { onPress: () => unknown; label: string });

export function Card({
  children,
  surface = 'card',
  stripe = false,
  dense = false,
  className = '',
  onPress,
  label,
}: Props): ReactElement {
  const classes = `gap-3 rounded-md ${dense ? 'px-4 py-3' : 'p-5'} ${SURFACES[surface]} ${stripe ? 'border-l-[3px] border-accent' : ''} ${className}`;
  if (!onPress) return <View className={classes}>{children}</View>;
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => void onPress()}
      className={`min-h-11 active:opacity-70 ${classes}`}
    >
      {children}
    </Pressable>
  );
}
