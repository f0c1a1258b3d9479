import { shortDay } from '@hyrox/domain/calendar/dayLabels';
import { type LogSummary } from '@hyrox/domain/log/logSummary';
import { resultText } from '@hyrox/domain/workout/myWorkouts';
import { router } from 'expo-router';
import { type ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { ListCard } from '@/components/ui/ListCard';
import { Section } from '@/components/ui/Section';

interface Props {
  title: string;
  logs: readonly LogSummary[];
  best?: LogSummary;
}

export function PastResults({ title, logs, best }: Props): ReactElement | null {
  if (logs.length === 0) return null;
  return (
    <Section title={title}>
      {logs.map((log) => (
        <ListCard
          key={log.id}
          title={resultText(log)}
          detail={[shortDay(log.localDate), log.rpe && `effort ${log.rpe}/10`]
            .filter(Boolean)
            .join(' · ')}
          trailing={log === best && <Badge label="Best" />}
          onPress={() => router.push(`/log/${log.id}`)}
        />
      ))}
    </Section>
  );
}
