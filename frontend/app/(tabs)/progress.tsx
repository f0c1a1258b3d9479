import { type Units } from '@hyrox/domain/model/vocabulary';
import { type LogSummary } from '@hyrox/domain/log/logSummary';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { LogRow } from '@/components/progress/LogRow';
import { NoLogs } from '@/components/progress/NoLogs';
import { PaceOfferCard } from '@/components/progress/PaceOfferCard';
import { PeriodTotals } from '@/components/progress/PeriodTotals';
import { ReadinessCard } from '@/components/progress/ReadinessCard';
import { SplitsSection } from '@/components/progress/SplitsSection';
import { StreakCard } from '@/components/progress/StreakCard';
import { VolumeCard } from '@/components/progress/VolumeCard';
import { WeeklyCard } from '@/components/progress/WeeklyCard';
import { BelowFold } from '@/components/ui/BelowFold';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { usePaceOffer } from '@/hooks/raceDay/usePaceOffer';
import { useProgress } from '@/hooks/progress/useProgress';
import { useReadiness } from '@/hooks/raceDay/useReadiness';
import { useTrends } from '@/hooks/progress/useTrends';

const RECENT_LOGS = 3;

const openHistory = (): void => router.push('/history');

interface Props {
  logs: LogSummary[];
  today: string;
  units: Units;
}

const ChartsAndHistory = memo(function ChartsAndHistory({
  logs,
  today,
  units,
}: Props): ReactElement {
  const readiness = useReadiness();
  const { weeks, ...splits } = useTrends(logs, today);
  return (
    <>
      <Section title="Week by week">
        <WeeklyCard weeks={weeks} />
      </Section>
      {splits.chartable.length > 0 && <SplitsSection {...splits} units={units} />}
      <ReadinessCard readiness={readiness} />
      <Section title="Recent">
        {logs.slice(0, RECENT_LOGS).map((log) => (
          <LogRow key={log.id} log={log} units={units} />
        ))}
        <Button variant="secondary" label="All workouts" onPress={openHistory} />
      </Section>
    </>
  );
});

export default function ProgressTab(): ReactElement {
  const { logs, loaded, streak, days, today, periodWeeks, setPeriodWeeks, totals, volume, units } =
    useProgress();
  const offer = usePaceOffer();
  const hasLogs = logs.length > 0;
  return (
    <Screen>
      <Header
        label="Your training"
        title="Progress"
        actions={hasLogs && <IconButton label="History" icon="list" onPress={openHistory} />}
      />
      {hasLogs ? (
        <>
          <PaceOfferCard {...offer} />
          <StreakCard streak={streak} days={days} today={today} />
          <PeriodTotals
            weeks={periodWeeks}
            onChange={setPeriodWeeks}
            totals={totals}
            units={units}
          />
          <BelowFold>
            <VolumeCard volume={volume} />
            <ChartsAndHistory logs={logs} today={today} units={units} />
          </BelowFold>
        </>
      ) : (
        <NoLogs loaded={loaded} />
      )}
    </Screen>
  );
}
