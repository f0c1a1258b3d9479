import { type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { COLORS } from '@/constants/theme';
import { Text } from './Text';

export function Loading({ label }: { label: string }): ReactElement {
  return (
    <View className="items-center gap-3 py-10">
      <ActivityIndicator color={COLORS.accent} aria-label={label} />
      <Text variant="small" aria-hidden>
        {label}
      </Text>
    </View>
  );
}
