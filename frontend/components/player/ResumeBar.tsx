import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useLiveWorkout, useResumeWorkout } from '@/hooks/player/useLiveWorkout';
import { LiveClock } from './LiveClock';

const STATUS_WORDS = { running: 'In progress', paused: 'Paused', ended: 'Not saved yet' } as const;

/** On a shorter screen the bar is one line, or with a dock above it little else would show. */
const LEAST_HEIGHT_FOR_TITLE_PX = 700;

/** The way back to the live workout. It shows nothing when there is none. */
export function ResumeBar(): ReactElement | null {
  const live = useLiveWorkout();
  const resume = useResumeWorkout();
  const showsTitle = useWindowDimensions().height >= LEAST_HEIGHT_FOR_TITLE_PX;
  if (!live) return null;
  return (
    <Card
      dense
      surface="now"
      label={`Back to workout: ${live.title}, ${STATUS_WORDS[live.status]}`}
      onPress={resume}
      className="mx-4 mb-1.5 flex-row items-center !py-1"
    >
      <View className="flex-1">
        <Text variant="keyHint" tone="accent">
          {STATUS_WORDS[live.status]}
        </Text>
        {showsTitle && <Text variant="keyHint">{live.title}</Text>}
      </View>
      <LiveClock name="totalSec" label="Total time" />
      <Icon name="chevron-up" color="accent" />
    </Card>
  );
}
