import { type ReactElement } from 'react';
import { Text, type Tone } from '@/components/ui/Text';
import { View } from '@/components/ui/View';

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
