import { lastWeekOf, weekOn } from '@hyrox/domain/program/planDates';
import { router } from 'expo-router';
import { type ReactElement } from 'react';
import { NoPlan } from '@/components/plan/NoPlan';
import { ThreadCard } from '@/components/programs/ThreadCard';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { ListCard } from '@/components/ui/ListCard';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { weekText } from '@/components/week/WeekDays';
import { useActivePlan } from '@/hooks/plan/useActivePlan';

const NO_THREADS =
  'This plan’s sessions are written one by one, so it has no steps to chart. Plan progress shows every week.';

export default function WhyPlanScreen(): ReactElement {
  const plan = useActivePlan();
  if (!plan) return <NoPlan title="Why this plan" />;
  const { enrollment, threads, inputs } = plan;
  const weeks = { lastWeek: lastWeekOf(enrollment), thisWeek: weekOn(enrollment, inputs.today) };
  return (
    <Screen dock={<Button label="Change my answers" onPress={() => router.push('/intake')} />}>
      <Header
        back
        label={enrollment.title}
        title="Why this plan"
        subtitle="A few sessions come back each week with a little more. Here is each, from its first step to its biggest."
      />
      {threads.map((thread) => (
        <ThreadCard key={thread.id} thread={thread} {...weeks} />
      ))}
      {threads.length === 0 && <Notice message={NO_THREADS} />}
      <ListCard
        icon="calendar"
        title="My week"
        detail={weekText(inputs.profile, enrollment.trainingDays)}
        onPress={() => router.push('/my-week')}
      />
      {plan.notices.map((notice) => (
        <Notice key={notice} message={notice} />
      ))}
    </Screen>
  );
}
