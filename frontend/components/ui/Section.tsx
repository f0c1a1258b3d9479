import { type ReactElement, type ReactNode } from 'react';
import { Text } from './Text';
import { View } from './View';

/** A group of cards or controls under a small spaced heading. */
export function Section({
  title,
  hint,
  children,
}: {
  title: string;
  hint?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View className="gap-2 pt-2">
      <Text variant="label" level={2}>
        {title}
      </Text>
      {hint ? <Text variant="small">{hint}</Text> : null}
      {children}
    </View>
  );
}
