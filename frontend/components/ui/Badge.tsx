import { type ReactElement } from 'react';
import { Text } from './Text';
import { View } from './View';

const VARIANTS = {
  solid: { surface: 'bg-lime', tone: 'on-lime' },
  accent: { surface: 'bg-accent-dim', tone: 'accent' },
  warning: { surface: 'bg-warning-dim', tone: 'warning' },
  muted: { surface: 'bg-raised', tone: 'muted' },
} as const;

export function Badge({
  label,
  variant = 'accent',
}: {
  label: string;
  variant?: keyof typeof VARIANTS;
}): ReactElement {
  const { surface, tone } = VARIANTS[variant];
  return (
    <View className={`max-w-full self-start rounded px-2 py-1 ${surface}`}>
      <Text variant="tag" tone={tone}>
        {label}
      </Text>
    </View>
  );
}
