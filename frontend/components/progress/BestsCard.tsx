import { fullDay } from '@hyrox/domain/calendar/dayLabels';
import { type Units } from '@hyrox/domain/model/vocabulary';
import { changeText, outingText, type PersonalBest } from '@hyrox/domain/progress/threads';
import { router } from 'expo-router';
import { type ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';

const BESTS_SHOWN = 5;

export function BestsCard({
  bests,
  units,
}: {
  bests: readonly PersonalBest[];
  units: Units;
}): ReactElement | null {
  if (bests.length === 0) return null;
  return (
    <Card>
      <Text variant="label" level={2}>
        Personal bests
      </Text>
      {bests.slice(0, BESTS_SHOWN).map(({ thread, best, before }) => (
        <Tap
          key={thread.key}
          onPress={() => router.push(`/log/${best.logId}`)}
          className="min-h-11 flex-row flex-wrap items-center gap-x-3 active:opacity-60"
        >
          <Icon name="trophy-outline" color="accent" />
          <View className="grow basis-[7rem]">
            <Text variant="smallStrong">{thread.name(units)}</Text>
            <Text variant="small">{fullDay(best.day)}</Text>
          </View>
          <View className="ml-auto max-w-full items-end">
            <Text variant="mono">{outingText(thread, best, units)}</Text>
            <Text variant="small" tone="accent">
              {changeText(thread, best, before, units)}
            </Text>
          </View>
        </Tap>
      ))}
    </Card>
  );
}
