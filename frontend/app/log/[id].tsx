import { fullDay } from '@hyrox/domain/calendar/dayLabels';
import { logDay } from '@hyrox/domain/log/logSummary';
import { DELETED_WORKOUT } from '@hyrox/domain/progress/logTitle';
import { hasDebrief } from '@hyrox/domain/timer/againstTarget';
import { KIND_LABELS } from '@hyrox/domain/text/labels';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement } from 'react';
import { LogFacts } from '@/components/progress/LogFacts';
import { LogUnavailable } from '@/components/progress/LogUnavailable';
import { SeriesCard } from '@/components/progress/SeriesCard';
import { SplitTable } from '@/components/progress/SplitTable';
import { BelowFold } from '@/components/ui/BelowFold';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useLog } from '@/hooks/progress/useLog';
import { useLogActions } from '@/hooks/progress/useLogActions';
import { goBack } from '@/utils/navigation';

export default function LogDetail(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { log, series, title, gone, error, units } = useLog(id);
  const { remove } = useLogActions();
  if (!log || gone) return <LogUnavailable title={title} gone={gone} error={error} />;
  const formerTitle = title === DELETED_WORKOUT ? ` · was “${log.title}”` : '';
  return (
    <Screen>
      <Header
        back
        label={log.kind ? KIND_LABELS[log.kind] : 'Workout log'}
        title={title}
        subtitle={fullDay(logDay(log)) + formerTitle}
        actions={
          <>
            <IconButton
              label="Edit log"
              icon="pencil"
              onPress={() =>
                router.push(log.kind === 'race' ? `/race-result?logId=${id}` : `/log-edit?id=${id}`)
              }
            />
            <IconButton
              label="Delete log"
              icon="trash-outline"
              color="warning"
              onPress={async () => (await remove(id)) && goBack()}
            />
          </>
        }
      />
      <LogFacts log={log} units={units} />
      {hasDebrief(log) && (
        <Button
          variant="secondary"
          label="Open the debrief"
          onPress={() => router.push(`/debrief/${id}`)}
        />
      )}
      {series.length > 0 && (
        <Section title="Across repeats">
          <SeriesCard series={series} units={units} />
        </Section>
      )}
      <BelowFold>
        {log.splits.length > 0 && (
          <Section title="Splits">
            <SplitTable splits={log.splits} units={units} />
          </Section>
        )}
      </BelowFold>
    </Screen>
  );
}
