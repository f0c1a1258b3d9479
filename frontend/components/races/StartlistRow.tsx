import { type StartlistEntry } from '@hyrox/domain/model/race';
import { clockText } from '@hyrox/domain/text/time';
import { capitalised } from '@hyrox/domain/text/words';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { openAthlete, pbText } from './RaceRows';

interface Props {
  entry: StartlistEntry;
  /** From 1. */
  place: number;
}

export const StartlistRow = memo(function StartlistRow({ entry, place }: Props): ReactElement {
  const { athleteId, name, country, category, wave, pbSec } = entry;
  const detail = [country, capitalised(category), wave && `Wave ${wave}`]
    .filter(Boolean)
    .join(' · ');
  return (
    <Card
      dense
      label={`${name}, ${pbText(pbSec)}, ${detail}`}
      onPress={() => openAthlete(athleteId)}
      className="flex-row flex-wrap items-center"
    >
      <Text variant="smallStrong" tone="muted" className="min-w-6">
        {String(place).padStart(2, '0')}
      </Text>
      <View className="min-w-[50%] flex-1">
        <Text variant="strong">{name}</Text>
        <Text variant="small">{detail}</Text>
      </View>
      <Text variant="strong" tone={pbSec === null ? 'muted' : 'accent'}>
        {pbSec === null ? '–' : clockText(pbSec)}
      </Text>
    </Card>
  );
});
