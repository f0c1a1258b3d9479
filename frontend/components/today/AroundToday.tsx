import { shortDay } from '@hyrox/domain/calendar/dayLabels';
import { shiftDay } from '@hyrox/domain/calendar/days';
import { type Plan, type PlanSession } from '@hyrox/domain/model/plan';
import { resultText } from '@hyrox/domain/plan/lastTime';
import { type TodayState } from '@hyrox/domain/plan/todayState';
import { plannedMinOf, titleOf } from '@hyrox/domain/plan/weekSummary';
import { type LogSummary } from '@hyrox/domain/log/logSummary';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { ListCard } from '@/components/ui/ListCard';
import { Section } from '@/components/ui/Section';

interface LinksProps {
  title: string;
  plan: Plan;
  sessions: readonly PlanSession[];
  today: string;
  usualMin: number;
}

/** Other days' sessions, each opening its own screen. */
function SessionLinks({ title, plan, sessions, today, usualMin }: LinksProps): ReactElement | null {
  if (sessions.length === 0) return null;
  return (
    <Section title={title}>
      {sessions.map((session) => {
        const { id, scheduledDate, kind } = session;
        const day = scheduledDate === shiftDay(today, 1) ? 'Tomorrow' : shortDay(scheduledDate);
        const minutes = plannedMinOf(plan, session);
        const length = `${minutes} min${minutes > usualMin ? ', longer than usual' : ''}`;
        return (
          <ListCard
            key={id}
            title={titleOf(plan, session)}
            detail={kind === 'race' ? day : `${day} · ${length}`}
            onPress={() => router.push(`/session/${id}`)}
          />
        );
      })}
    </Section>
  );
}

function LoggedToday({ logs }: { logs: readonly LogSummary[] }): ReactElement | null {
  if (logs.length === 0) return null;
  return (
    <Section title="Logged today">
      {logs.map((log) => (
        <ListCard
          key={log.id}
          icon="checkmark-circle"
          title={log.title}
          detail={resultText(log)}
          onPress={() => router.push(`/log/${log.id}`)}
        />
      ))}
    </Section>
  );
}

interface Props {
  plan?: Plan;
  state?: TodayState;
  logs: readonly LogSummary[];
  today: string;
  usualMin: number;
}

/** What else was done today, what comes next, and what was left behind. */
export const AroundToday = memo(function AroundToday({
  plan,
  state,
  logs,
  today,
  usualMin,
}: Props): ReactElement {
  return (
    <>
      <LoggedToday logs={logs} />
      {plan && state && state.daysToRace > 0 && (
        <>
          <SessionLinks
            title="Next"
            plan={plan}
            sessions={state.next ? [state.next] : []}
            today={today}
            usualMin={usualMin}
          />
          <SessionLinks
            title="Missed"
            plan={plan}
            sessions={state.missed}
            today={today}
            usualMin={usualMin}
          />
        </>
      )}
    </>
  );
});
