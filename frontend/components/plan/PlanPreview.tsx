import { shortDay } from '@hyrox/domain/calendar/dayLabels';
import { type DerivedPlan } from '@hyrox/domain/plan/derivePlan';
import { isOpen, titleOf } from '@hyrox/domain/plan/sessionStatus';
import { lastWeekOf } from '@hyrox/domain/program/planDates';
import { askedOf, summariseWeeks } from '@hyrox/domain/plan/weekSummary';
import { memo, type ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { countOf } from '@hyrox/domain/text/words';
import { View } from '@/components/ui/View';
import { WeeksChart } from './WeeksChart';

export function planSize(plan: DerivedPlan): string {
  const { enrollment } = plan;
  return `${countOf(lastWeekOf(enrollment), 'week')} · ${countOf(askedOf(plan).length, 'session')} · ${enrollment.noRace ? 'test' : 'race'} ${shortDay(enrollment.raceDate)}`;
}

function Milestone({ day, what }: { day: string; what: string }): ReactElement {
  return (
    <View accessible className="flex-row flex-wrap gap-x-3">
      <Text variant="smallStrong" className="min-w-24">
        {shortDay(day)}
      </Text>
      <Text variant="small" className="min-w-32 flex-1">
        {what}
      </Text>
    </View>
  );
}

/** A plan that is not saved yet: its shape, its landmarks and what the athlete should know. */
export const PlanPreview = memo(function PlanPreview({
  plan,
  today,
}: {
  plan: DerivedPlan;
  today: string;
}): ReactElement {
  const weeks = summariseWeeks(plan);
  const ahead = askedOf(plan).filter((each) => isOpen(each) && each.scheduledDate >= today);
  const [next] = ahead;
  const [biggest] = ahead
    .filter(({ kind }) => kind === 'simulation')
    .sort((a, b) => (b.raceShare ?? 0) - (a.raceShare ?? 0));
  const taper = ahead.find(({ phase, kind }) => phase === 'taper' && kind !== 'race');
  const { raceDate, noRace, raceName = noRace ? 'Closing test' : 'Race day' } = plan.enrollment;
  return (
    <Section title="Preview">
      <Card>
        <WeeksChart weeks={weeks} />
        <View className="gap-1.5 border-t border-line pt-3">
          {next && next.kind !== 'race' && (
            <Milestone day={next.scheduledDate} what={`Next up: ${titleOf(plan, next)}`} />
          )}
          {biggest && <Milestone day={biggest.scheduledDate} what={titleOf(plan, biggest)} />}
          {taper && <Milestone day={taper.scheduledDate} what="The taper begins" />}
          <Milestone day={raceDate} what={raceName} />
        </View>
      </Card>
      {plan.notices.map((notice) => (
        <Notice key={notice} message={notice} />
      ))}
    </Section>
  );
});
