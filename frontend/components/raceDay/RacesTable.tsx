import { type PastRace } from '@hyrox/domain/athlete/learning/races';
import { dayAndMonth } from '@hyrox/domain/calendar/dayLabels';
import { TIMED_PARTS } from '@hyrox/domain/catalog/fieldSplits';
import { partLabel } from '@hyrox/domain/race/forecastText';
import { clockText } from '@hyrox/domain/text/time';
import { router } from 'expo-router';
import { type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';

const dayText = (day: string): string =>
  day ? `${dayAndMonth(day)} ${day.slice(2, 4)}` : 'Earlier';

const open = ({ logId }: PastRace): void =>
  router.push(logId ? `/debrief/${logId}` : '/race-result?undated=1');

/** All of the athlete's races side by side, the latest first. */
export function RacesTable({ races }: { races: readonly PastRace[] }): ReactElement {
  const parts = TIMED_PARTS.filter((part) => races.some(({ given }) => given[part]));
  return (
    <Card dense>
      <ScrollView horizontal contentContainerClassName="grow">
        <View className="grow gap-1.5">
          <View className="flex-row">
            <Text variant="small" className="w-[8.5rem] grow self-end">
              Finish
            </Text>
            {races.map((race) => (
              <Tap
                key={race.logId ?? ''}
                aria-label={`${dayText(race.day)}, ${clockText(race.finishSec)}`}
                onPress={() => open(race)}
                className="min-h-11 w-[5.5rem] items-end justify-center active:opacity-60"
              >
                <Text variant="smallStrong" tone="accent">
                  {dayText(race.day)}
                </Text>
                <Text variant="mono">{clockText(race.finishSec)}</Text>
              </Tap>
            ))}
          </View>
          {parts.map((part) => (
            <View key={part} accessible className="flex-row">
              <Text variant="small" className="w-[8.5rem] grow">
                {partLabel(part)}
              </Text>
              {races.map(({ logId = '', given }) => (
                <Text key={logId} variant="mono" className="w-[5.5rem] text-right">
                  {given[part] ? clockText(given[part]) : '–'}
                </Text>
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
    </Card>
  );
}
