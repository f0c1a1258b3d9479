import { type DerivedPlan } from '@hyrox/domain/plan/derivePlan';
import { forecast, trainingWeeks } from '@hyrox/domain/race/forecast';
import { forecastBasis } from '@hyrox/domain/race/forecastText';
import { memo, type ReactElement } from 'react';
import { PlanPreview } from '@/components/plan/PlanPreview';
import { ForecastPicture } from '@/components/raceDay/ForecastPicture';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';

/** What a plan that is not started yet would bring: the forecast, what grows, and its weeks. */
export const PlanOutlook = memo(function PlanOutlook({
  plan,
}: {
  plan: DerivedPlan;
}): ReactElement {
  const { enrollment, threads } = plan;
  const { trainee, today } = plan.inputs;
  const { division } = enrollment;
  return (
    <>
      <Section
        title="Your forecast"
        hint={enrollment.noRace ? 'If you raced at the end of this block.' : undefined}
      >
        <ForecastPicture
          forecast={forecast(trainee, division, trainingWeeks(trainee, enrollment))}
          goalSec={trainee.goalSec}
          gains={3}
        />
        <Text variant="small" className="px-1">
          {forecastBasis(trainee, division).join(' ')}
        </Text>
      </Section>
      {threads.length > 0 && (
        <Section title="What grows">
          <Card>
            {threads.map(({ id, title, summary }) => (
              <View key={id} accessible>
                <Text variant="smallStrong">{title}</Text>
                <Text variant="small">{summary}</Text>
              </View>
            ))}
          </Card>
        </Section>
      )}
      <PlanPreview plan={plan} today={today} />
    </>
  );
});
