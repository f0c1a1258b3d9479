import { countOf } from '@hyrox/domain/text/words';
import { SHARE_TARGET_IDS } from '@hyrox/domain/timer/shareStatus';
import type { ReactElement } from 'react';
import { StandInCard } from '@/components/services/StandInCard';
import { TimerAlertsCard } from '@/components/services/TimerAlertsCard';
import { WatchCard } from '@/components/services/WatchCard';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Toggle } from '@/components/ui/Toggle';
import { useConnectedServices } from '@/hooks/player/useConnectedServices';

export default function ConnectedServicesRoute(): ReactElement {
  const services = useConnectedServices();
  return (
    <Screen>
      <Header back label="Settings" title="Connected services" />
      <Notice message="These are stand-ins, connected to no real service. They only record what they are sent, and nothing leaves this phone." />
      {services.waitingCount > 0 && (
        <Notice
          warning
          message={`${countOf(services.waitingCount, 'workout')} could not be shared or withdrawn yet. The app keeps trying.`}
        >
          <Button label="Try now" variant="quiet" size="small" onPress={services.retry} />
        </Notice>
      )}
      {SHARE_TARGET_IDS.map((id) => (
        <StandInCard key={id} id={id} services={services} />
      ))}
      <WatchCard {...services} />
      <Section title="Voice">
        <Card dense>
          <Toggle
            label="Speak each exercise"
            hint="The player says what comes next, and its target."
            value={services.speaks}
            onChange={services.setSpeaks}
          />
        </Card>
      </Section>
      <TimerAlertsCard />
    </Screen>
  );
}
