import { clockText } from '@hyrox/domain/text/time';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement } from 'react';
import { ResultCard } from '@/components/races/ResultCard';
import { ResultGroup } from '@/components/races/ResultGroup';
import { TroubleNotice } from '@/components/races/TroubleNotice';
import { Card } from '@/components/ui/Card';
import { FigureStrip } from '@/components/ui/Figures';
import { Header } from '@/components/ui/Header';
import { Loading } from '@/components/ui/Loading';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useAthlete } from '@/hooks/races/useRaceData';

const FIRST_RESULTS = 20;

export default function RacerScreen(): ReactElement {
  const { id, eventId } = useLocalSearchParams<{ id: string; eventId?: string }>();
  const { data, trouble } = useAthlete(id);
  const { athlete, results = [] } = data ?? {};
  const openEventId = eventId ?? results[0]?.eventId;
  return (
    <Screen>
      <Header back label="Athlete" title={athlete?.name ?? 'Athlete'} />
      <TroubleNotice trouble={trouble} />
      {!athlete && !trouble && <Loading label="Loading results" />}
      {athlete?.sample && <Notice message="Sample data: this athlete is invented." />}
      {athlete && (
        <>
          <Card>
            <FigureStrip
              figures={[
                {
                  value: athlete.pbSec === null ? '–' : clockText(athlete.pbSec),
                  caption: 'Best',
                  tone: 'accent',
                },
                { value: String(results.length), caption: 'Races' },
                { value: athlete.country, caption: 'Country' },
              ]}
            />
          </Card>
          <ResultGroup
            title="Results"
            first={FIRST_RESULTS}
            none="No results yet."
            rows={results.map((result, index) => (
              <ResultCard key={index} result={result} open={result.eventId === openEventId} />
            ))}
          />
        </>
      )}
    </Screen>
  );
}
