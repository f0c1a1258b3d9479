import { fullDay } from '@hyrox/domain/calendar/dayLabels';
import { type StationId } from '@hyrox/domain/model/vocabulary';
import { roxzoneText } from '@hyrox/domain/race/raceCard';
import { clockText } from '@hyrox/domain/text/time';
import { raceLoadText, raceWorkText } from '@hyrox/domain/workout/guidance';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { RaceCardRows } from '@/components/raceDay/RaceCardRows';
import { RaceChecklist } from '@/components/raceDay/RaceChecklist';
import { RaceMorning } from '@/components/raceDay/RaceMorning';
import { StationSheet } from '@/components/raceDay/StationSheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { BlockList } from '@/components/workout/BlockList';
import { useRaceWeek } from '@/hooks/raceDay/useRaceWeek';

const PAGES = [
  { value: 'card', label: 'Race card' },
  { value: 'morning', label: 'Morning' },
  { value: 'checklist', label: 'Checklist' },
];

export default function RaceWeekScreen(): ReactElement {
  const week = useRaceWeek(useLocalSearchParams<{ sessionId?: string }>().sessionId);
  const { race, day, card, warmUp, notes } = week;
  const { title, trainee, division } = race;
  const [page, setPage] = useState('card');
  const [changing, setChanging] = useState<StationId>();
  const workOf = (station: StationId): string =>
    [raceWorkText(station), raceLoadText(station, division, trainee)].filter(Boolean).join(' at ');
  return (
    <Screen>
      <Header
        back
        label="Race week"
        title={title}
        subtitle={day && fullDay(day)}
        actions={
          <IconButton label="Share the race card" icon="share-outline" onPress={week.share} />
        }
      />
      <Segments
        label="Page"
        options={notes ? PAGES : PAGES.slice(0, -1)}
        value={page}
        onChange={setPage}
      />
      {page === 'card' && (
        <>
          <Card surface="now" className="items-center !gap-1">
            <Text variant="figure" tone="accent">
              {clockText(card.totalSec)}
            </Text>
            <Text variant="caption">{card.aimsAtGoal ? 'Your goal' : 'Your forecast'}</Text>
          </Card>
          {card.fallback ? <Notice message={card.fallback} /> : null}
          <Section
            title="Targets and the race clock"
            hint="Tap a station with sets or turns to change them."
          >
            <RaceCardRows rows={card.rows} workOf={workOf} onChange={setChanging} />
          </Section>
          <Text variant="small">{roxzoneText(card.roxzoneSec)} Sled loads include the sled.</Text>
          {!race.isTuneUp && (
            <Button
              variant="secondary"
              label="Change the targets"
              onPress={() => router.push('/pacing')}
            />
          )}
        </>
      )}
      {page === 'morning' && (
        <>
          <RaceMorning waveMinute={notes?.waveMinute} onChange={notes && week.setWave} />
          {warmUp.length > 0 && (
            <>
              <BlockList blocks={warmUp} trainee={trainee} division={division} />
              <Button label="Start the warm-up" icon="play" onPress={week.startWarmUp} />
            </>
          )}
        </>
      )}
      {page === 'checklist' && (
        <RaceChecklist tickedIds={notes?.tickedIds ?? []} onToggle={week.toggleChecked} />
      )}
      {changing && (
        <StationSheet
          station={changing}
          race={race}
          workSec={card.rows.find(({ part }) => part === changing)?.workSec ?? 0}
          onClose={() => setChanging(undefined)}
        />
      )}
    </Screen>
  );
}
