import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { goBack } from '@/utils/navigation';
import { LiveClock } from './LiveClock';

export function PlayerHeader({
  title,
  fraction,
}: {
  title: string;
  fraction: number;
}): ReactElement {
  return (
    <View className="gap-1 px-2">
      <View className="flex-row items-center gap-2">
        <IconButton
          label="Back, keeping the timer"
          icon="chevron-down"
          color="accent"
          className="-ml-3"
          onPress={goBack}
        />
        <Text variant="label" tone="accent" level={1} oneLine className="flex-1">
          {title}
        </Text>
        <LiveClock name="totalSec" label="Total time" />
      </View>
      <ProgressBar label="Workout progress" share={fraction} />
    </View>
  );
}
