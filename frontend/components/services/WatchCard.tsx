import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import type { ConnectedServices } from '@/hooks/player/useConnectedServices';

export function WatchCard({
  watch,
  pressWatch,
}: Pick<ConnectedServices, 'watch' | 'pressWatch'>): ReactElement {
  const paused = watch?.status === 'paused';
  return (
    <Section title="Watch · stand-in">
      <Card>
        {watch ? (
          <View accessible className="gap-1">
            <Text variant="heading">{paused ? `${watch.title} (paused)` : watch.title}</Text>
            <Text variant="small">{watch.body}</Text>
          </View>
        ) : (
          <Text variant="small">
            No watch is connected. During a workout, this card shows what a watch would, and its
            buttons work the timer.
          </Text>
        )}
        {watch && watch.status !== 'ended' && (
          <View className="flex-row flex-wrap gap-2">
            {(['lap', paused ? 'resume' : 'pause', 'skip'] as const).map((command) => (
              <Button
                key={command}
                label={command}
                spokenLabel={`Watch: ${command}`}
                variant="secondary"
                className="grow"
                onPress={() => pressWatch(command)}
              />
            ))}
          </View>
        )}
      </Card>
    </Section>
  );
}
