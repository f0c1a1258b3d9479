import { shortDay } from '@hyrox/domain/calendar/dayLabels';
import { daysBetween } from '@hyrox/domain/calendar/days';
import { type LogSummary } from '@hyrox/domain/log/logSummary';
import { type PlanSession } from '@hyrox/domain/model/plan';
import { type DerivedPlan } from '@hyrox/domain/plan/derivePlan';
import { titleOf } from '@hyrox/domain/plan/sessionStatus';
import { router } from 'expo-router';
import { type ReactElement } from 'react';
import { KIND_ICONS } from '@/components/plan/DayMark';
import { resultText, workText } from '@/components/plan/planText';
import { ListCard } from '@/components/ui/ListCard';
import { Section } from '@/components/ui/Section';
import { useLogTitles } from '@/hooks/progress/useLogTitles';

interface LinksProps {
  title: string;
  plan: DerivedPlan;
  sessions: readonly PlanSession[];
}

/** Other sessions, each opening its own screen. */
export function SessionLinks({ title, plan, sessions }: LinksProps): ReactElement | null {
  if (sessions.length === 0) return null;
  const dayText = (day: string): string =>
    ['Today', 'Tomorrow'][daysBetween(plan.inputs.today, day)] ?? shortDay(day);
  return (
    <Section title={title}>
      {sessions.map((session) => (
        <ListCard
          key={session.id}
          icon={KIND_ICONS[session.kind]}
          title={titleOf(plan, session)}
          detail={[dayText(session.scheduledDate), ...workText(plan, session)].join(' · ')}
          onPress={() => router.push(`/session/${session.id}`)}
        />
      ))}
    </Section>
  );
}

export function LoggedToday({ logs }: { logs: readonly LogSummary[] }): ReactElement | null {
  const titles = useLogTitles(logs);
  if (logs.length === 0) return null;
  return (
    <Section title="Logged today">
      {logs.map((log, index) => (
        <ListCard
          key={log.id}
          done
          icon="checkmark"
          title={titles[index] ?? log.title}
          detail={resultText(log)}
          onPress={() => router.push(`/log/${log.id}`)}
        />
      ))}
    </Section>
  );
}
