import { type ReactElement } from 'react';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';

/** A few short sentences, each behind a mark. */
export function Points({
  lines,
  icon = 'remove',
}: {
  lines: readonly string[];
  icon?: IconName;
}): ReactElement | null {
  if (lines.length === 0) return null;
  return (
    <View className="gap-1.5">
      {lines.map((line) => (
        <View key={line} className="flex-row gap-2">
          <View className="pt-0.5">
            <Icon name={icon} size={16} color="accent" />
          </View>
          <Text variant="small" className="flex-1">
            {line}
          </Text>
        </View>
      ))}
    </View>
  );
}
