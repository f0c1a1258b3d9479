import { type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useColors } from '@/hooks/shell/useTheme';
import { Text } from './Text';
import { View } from './View';

export function Loading({ label }: { label: string }): ReactElement {
  return (
    <View className="items-center gap-3 py-10">
      <ActivityIndicator color={useColors().accent} aria-label={label} />
      <Text variant="small" aria-hidden>
        {label}
      </Text>
    </View>
  );
}
