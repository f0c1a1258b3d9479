import { type ReactElement } from 'react';
import { IntakeQuestions } from '@/components/intake/IntakeQuestions';
import { PartnerQuestions } from '@/components/intake/PartnerQuestions';
import { ForecastPicture } from '@/components/raceDay/ForecastPicture';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useIntake } from '@/hooks/profile/useIntake';

export default function IntakeScreen(): ReactElement {
  const intake = useIntake();
  return (
    <Screen dock={<Button label="Save answers" icon="checkmark-done" onPress={intake.save} />}>
      <Header
        back
        label="Your answers"
        title="Where you are now"
        subtitle="Sessions still to come start from these. Any can be left blank, and what you log takes over."
      />
      <IntakeQuestions {...intake} />
      {intake.division.raceCategory === 'doubles' && (
        <Section title="Your team">
          <Card>
            <PartnerQuestions {...intake} isMixed={intake.division.sex === 'mixed'} />
          </Card>
        </Section>
      )}
      <Section title="Your forecast">
        <ForecastPicture forecast={intake.forecast} goalSec={intake.trainee.goalSec} gains={3} />
      </Section>
    </Screen>
  );
}
