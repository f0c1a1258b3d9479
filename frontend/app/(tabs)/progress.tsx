import { router } from 'expo-router';
import { type ReactElement } from 'react';
import { NoLogs } from '@/components/progress/NoLogs';
import { PeriodTotals } from '@/components/progress/PeriodTotals';
import { StreakCard } from '@/components/progress/StreakCard';
import { Trends } from '@/components/progress/Trends';
import { VolumeCard } from '@/components/progress/VolumeCard';
import { WeeklyCard } from '@/components/progress/WeeklyCard';
import { BelowFold } from '@/components/ui/BelowFold';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { useProgress } from '@/hooks/progress/useProgress';

const PERIODS = [
  { value: 1, label: 'This week' },
  { value: 4, label: '4 weeks' },
  { value: 52, label: 'Year' },
];

export default function ProgressTab(): ReactElement {
  const {
    logs,
    loaded,
    streak,
    days,
    weeks,
    periodWeeks,
    setPeriodWeeks,
    totals,
    before,
    volume,
    units,
  } = useProgress();
  const hasLogs = logs.length > 0;
  const actions = (
    <>
      <IconButton
        label="Log training"
        icon="add"
        color="accent"
        onPress={() => router.push('/log-training')}
      />
      <IconButton
        label="Import from a watch"
        icon="watch"
        onPress={() => router.push('/import-files')}
      />
      <IconButton label="History" icon="list" onPress={() => router.push('/history')} />
    </>
  );
  return (
    <Screen>
      <Header label="Your training" title="Progress" actions={hasLogs && actions} />
      {hasLogs ? (
        <>
          <StreakCard streak={streak} days={days} />
          <Segments
            label="Period"
            options={PERIODS}
            value={periodWeeks}
            onChange={setPeriodWeeks}
          />
          <PeriodTotals totals={totals} before={before} weeks={weeks} units={units} />
          <WeeklyCard weeks={weeks} />
          <VolumeCard volume={volume} />
          <BelowFold>
            <Trends logs={logs} units={units} />
          </BelowFold>
        </>
      ) : (
        <NoLogs loaded={loaded} />
      )}
    </Screen>
  );
}
