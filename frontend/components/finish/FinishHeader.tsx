import type { ReactElement, ReactNode } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Tick } from '@/components/ui/Tick';
import { View } from '@/components/ui/View';
import { goBack } from '@/utils/navigation';

interface Props {
  title: string;
  done: boolean;
  /** For the top right. */
  action?: ReactNode;
}

export function FinishHeader({ title, done, action }: Props): ReactElement {
  return (
    <View className="items-center gap-1 pb-2">
      <View className="-mb-8 flex-row items-center justify-between self-stretch">
        <IconButton
          label="Back"
          icon="arrow-back"
          color="accent"
          className="-ml-2"
          onPress={goBack}
        />
        {action}
      </View>
      <View className="pointer-events-none pb-2">
        <Tick size="large" done={done} />
      </View>
      <Text variant="label" tone="accent">
        Finish workout
      </Text>
      <Text variant="title" level={1} className="text-center">
        {title}
      </Text>
    </View>
  );
}
