import { type RaceResult, type StartlistEntry } from '@hyrox/domain/model/race';
import { clockText } from '@hyrox/domain/text/time';
import { capitalised } from '@hyrox/domain/text/words';
import { memo, type ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { openAthlete, pbText } from './RaceRows';

interface Props {
  name: string;
  detail: string;
  figure: string;
  faint?: boolean;
  onPress: () => void;
}

function RacerRow({ name, detail, figure, faint, onPress }: Props): ReactElement {
  return (
    <Card
      dense
      label={`${name}, ${figure}, ${detail}`}
      onPress={onPress}
      className="flex-row flex-wrap items-center"
    >
      <View className="min-w-[50%] flex-1">
        <Text variant="strong">{name}</Text>
        <Text variant="small">{detail}</Text>
      </View>
      <Text variant="mono" tone={faint ? 'muted' : 'accent'}>
        {figure}
      </Text>
    </Card>
  );
}

/** It has no number, which would read as a finishing place. */
export const StartlistRow = memo(function StartlistRow({
  entry,
}: {
  entry: StartlistEntry;
}): ReactElement {
  const { athleteId, name, country, category, wave, pbSec } = entry;
  return (
    <RacerRow
      name={name}
      detail={`${country} · ${capitalised(category)} · Wave ${wave.replace(/^wave\s*/i, '')}`}
      figure={pbText(pbSec)}
      faint={pbSec === null}
      onPress={() => openAthlete(athleteId)}
    />
  );
});

export const FinisherRow = memo(function FinisherRow({
  result,
}: {
  result: RaceResult;
}): ReactElement {
  const { athleteId, athleteName, eventId, rank, totalSec } = result;
  return (
    <RacerRow
      name={athleteName}
      detail={`Rank ${rank}`}
      figure={clockText(totalSec)}
      onPress={() => openAthlete(athleteId, eventId)}
    />
  );
});
