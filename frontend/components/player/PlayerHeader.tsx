import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { goBack } from '@/utils/navigation';
import { LiveClock } from './LiveClock';

interface Props {
  title: string;
  fraction: number;
  speaks: boolean;
  onToggleSpeech: () => unknown;
}

export function PlayerHeader({ title, fraction, speaks, onToggleSpeech }: Props): ReactElement {
  return (
    <View className="gap-1 px-1">
      <View className="flex-row items-center gap-1">
        <IconButton
          label="Back, keeping the timer"
          icon="chevron-down"
          color="accent"
          className="-ml-3"
          onPress={goBack}
        />
        <Text variant="keyHint" tone="accent" level={1} className="flex-1">
          {title}
        </Text>
        <IconButton
          label={speaks ? 'Turn the voice off' : 'Turn the voice on'}
          icon={speaks ? 'chatbubble-ellipses' : 'chatbubble-ellipses-outline'}
          color={speaks ? 'accent' : 'muted'}
          onPress={onToggleSpeech}
        />
        <LiveClock name="totalSec" label="Total time" />
      </View>
      <ProgressBar label="Workout progress" share={fraction} />
    </View>
  );
}
