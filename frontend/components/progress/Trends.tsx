import { type LogSummary } from '@hyrox/domain/log/logSummary';
import { type Units } from '@hyrox/domain/model/vocabulary';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { useTrends } from '@/hooks/progress/useTrends';
import { BestsCard } from './BestsCard';
import { ForecastCard } from './ForecastCard';
import { LogRow } from './LogRow';
import { SplitsSection } from './SplitsSection';
import { ThreadsSection } from './ThreadsSection';

const RECENT_LOGS = 3;

/** The lower part of Progress, which no choice of period changes. */
export const Trends = memo(function Trends({
  logs,
  units,
}: {
  logs: LogSummary[];
  units: Units;
}): ReactElement {
  const { threads, bests, ...splits } = useTrends(logs);
  return (
    <>
      <BestsCard bests={bests} units={units} />
      <ThreadsSection threads={threads} units={units} />
      <ForecastCard />
      {splits.chartable.length > 0 && <SplitsSection {...splits} units={units} />}
      <Section title="Recent">
        {logs.slice(0, RECENT_LOGS).map((log) => (
          <LogRow key={log.id} log={log} units={units} />
        ))}
        <Button variant="secondary" label="All workouts" onPress={() => router.push('/history')} />
      </Section>
    </>
  );
});
