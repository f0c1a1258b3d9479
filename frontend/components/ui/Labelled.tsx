import { type ReactElement, type ReactNode } from 'react';
import { Text } from './Text';
import { View } from './View';

export interface LabelledProps {
  label: string;
  hint?: string;
  error?: string;
  className?: string;
}

/** A form control with its label above, and its error or hint below. */
export function Labelled({
  label,
  hint,
  error,
  className = '',
  children,
}: LabelledProps & { children: ReactNode }): ReactElement {
  return (
    <View className={`max-w-full gap-1.5 ${className}`}>
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Text variant="small" tone="warning" role="alert">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="small">{hint}</Text> : null}
    </View>
  );
}
