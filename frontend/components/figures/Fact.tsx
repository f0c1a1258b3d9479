import { type ReactElement } from 'react';
import { View } from 'react-native';
import { Text, type Tone } from '@/components/ui/Text';

export function Fact({
  label,
  text,
  tone,
}: {
  label: string;
  text: string;
  tone?: Tone;
}): ReactElement {
  return (
    <View className="gap-1">
      <Text variant="label" tone={tone}>
        {label}
      </Text>
      <Text>{text}</Text>
    </View>
  );
}
