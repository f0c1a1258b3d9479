import { type Trainee } from '@hyrox/domain/athlete/trainee';
import { RACE_SEASON } from '@hyrox/domain/catalog/raceStandards';
import { RULEBOOK_URL, STATION_GUIDES } from '@hyrox/domain/catalog/stationGuides';
import { type Division } from '@hyrox/domain/model/plan';
import { type StationId } from '@hyrox/domain/model/vocabulary';
import { stationPlan } from '@hyrox/domain/race/stationPlan';
import { standardText } from '@hyrox/domain/workout/guidance';
import { type ReactElement } from 'react';
import { Linking } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Disclosure } from '@/components/ui/Disclosure';
import { Text } from '@/components/ui/Text';
import { attempt } from '@/utils/feedback';
import { Fact } from './Fact';

interface Props {
  station: StationId;
  trainee: Trainee;
  division: Division;
}

function Pacing({ station, trainee, division }: Props): ReactElement {
  return (
    <>
      <Text>{STATION_GUIDES[station].pacing}</Text>
      <Fact label="For you today" tone="data" text={stationPlan(station, trainee, division).text} />
    </>
  );
}

/** A race station in depth: the athlete's own load, then how to do it, pace it and pass the judge. */
export function StationGuide(props: Props): ReactElement {
  const { station, trainee, division } = props;
  const { technique, mistake, standard, penalty } = STATION_GUIDES[station];
  return (
    <>
      <Card>
        <Fact
          label={`Race standard ${RACE_SEASON}`}
          tone="data"
          text={standardText(station, division, trainee)}
        />
        <Fact label="What the judge asks" text={standard.join(' ')} />
        <Fact label="If you miss it" tone="warning" text={penalty} />
        <Text variant="small">
          From summaries of the {RACE_SEASON} singles rules. The official rulebook has the last
          word.
        </Text>
        <Button
          variant="secondary"
          label="Open the rulebook"
          onPress={() => attempt(() => Linking.openURL(RULEBOOK_URL))}
        />
      </Card>
      <Disclosure title="Race technique">
        <Text>{technique}</Text>
        <Fact label="The common mistake" tone="warning" text={mistake} />
      </Disclosure>
      <Disclosure title="How to pace it">
        <Pacing {...props} />
      </Disclosure>
    </>
  );
}
