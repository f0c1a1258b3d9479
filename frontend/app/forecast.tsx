import { fullDay } from '@hyrox/domain/calendar/dayLabels';
import { SPLITS_CREDIT } from '@hyrox/domain/catalog/fieldSplits';
import { FORECAST_CREDIT } from '@hyrox/domain/race/forecastText';
import { capitalised } from '@hyrox/domain/text/words';
import { router } from 'expo-router';
import { type ReactElement } from 'react';
import { FinishField } from '@/components/raceDay/FinishField';
import { ForecastPicture } from '@/components/raceDay/ForecastPicture';
import { RacesTable } from '@/components/raceDay/RacesTable';
import { BelowFold } from '@/components/ui/BelowFold';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { ListCard } from '@/components/ui/ListCard';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useForecast } from '@/hooks/raceDay/useForecast';

export default function ForecastScreen(): ReactElement {
  const { forecast, basis, races, goal, trainee, division, raceDate, weeks, ...acts } =
    useForecast();
  const saveLabel = goal.sec === undefined ? 'Remove goal' : 'Save goal';
  return (
    <Screen dock={goal.changed && <Button label={saveLabel} onPress={acts.saveGoal} />}>
      <Header
        back
        label={`${capitalised(division.raceCategory)} · ${division.sex}`}
        title="Forecast"
        subtitle={raceDate ? `For ${fullDay(raceDate)}` : `After ${weeks} weeks of training`}
      />
      <ForecastPicture forecast={forecast} goalSec={trainee.goalSec} />
      <FinishField
        label="Goal finish time"
        hint="Optional. It sets your race pace and targets."
        sec={goal.sec}
        insist={goal.refused}
        onChange={acts.typeGoal}
      />
      <Section title="What it rests on">
        <Card dense>
          {basis.map((line) => (
            <Text key={line} variant="small" tone="ink">
              {line}
            </Text>
          ))}
        </Card>
      </Section>
      <BelowFold>
        <ListCard
          icon="flag"
          title="Race card"
          detail="Your 16 targets, and a plan for each station"
          onPress={() => router.push('/race-week')}
        />
        <Section
          title="Your races"
          hint={races.length > 0 ? undefined : 'A result is the best guide to your next one.'}
        >
          {races.length > 0 && <RacesTable races={races} />}
          <Button
            variant="secondary"
            label="Add a race"
            icon="add"
            onPress={() => router.push('/race-result')}
          />
        </Section>
        <Text variant="small">
          {SPLITS_CREDIT} {FORECAST_CREDIT}
        </Text>
      </BelowFold>
    </Screen>
  );
}
