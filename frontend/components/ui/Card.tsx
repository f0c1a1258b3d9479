import { type ReactElement, type ReactNode } from 'react';
import { Tap } from './Tap';
import { View } from './View';

const RIM = 'rounded-md border-2 border-b-6';

export const SURFACES = {
  card: `${RIM} border-rim bg-card`,
  raised: `${RIM} border-rim bg-raised`,
  /** What the athlete is on, or does next. One a screen. */
  now: `${RIM} border-accent bg-card`,
  done: `${RIM} border-done-rim bg-done`,
  /** A well inside a card, for figures or controls. */
  inset: 'rounded bg-page',
  /** A target and its reason. */
  tint: 'rounded bg-accent-dim',
} as const;

export type Surface = keyof typeof SURFACES;

type Props = {
  children: ReactNode;
  surface?: Surface;
  /** Less padding, for rows. */
  dense?: boolean;
  className?: string;
} & ({ onPress?: undefined; label?: undefined } | { onPress: () => unknown; label: string });

export function Card({
  children,
  surface = 'card',
  dense = false,
  className = '',
  onPress,
  label,
}: Props): ReactElement {
  const classes = `gap-3 ${dense ? 'px-3.5 py-2.5' : 'p-4'} ${SURFACES[surface]} ${className}`;
  if (!onPress) return <View className={classes}>{children}</View>;
  return (
    <Tap
      aria-label={label}
      onPress={onPress}
      className={`min-h-11 active:top-0.5 active:opacity-80 ${classes}`}
    >
      {children}
    </Tap>
  );
}
