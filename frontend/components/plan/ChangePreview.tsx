import { type Plan } from '@hyrox/domain/model/plan';
import { changedSessions, changesText } from '@hyrox/domain/plan/planChanges';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Points } from './Points';

/** The soonest changes are shown, and every race, simulation and test however far off. */
const SOONEST_SHOWN = 6;

/** What an act would change, from the plan before and after it. */
export function ChangePreview({ before, after }: { before: Plan; after: Plan }): ReactElement {
  const [showsAll, setShowsAll] = useState(false);
  const changes = changedSessions(before, after);
  const shown = changes.filter(({ landmark }, at) => showsAll || landmark || at < SOONEST_SHOWN);
  return (
    <Section title="What would change">
      <Card>
        <Text variant="strong">{changesText(changes)}</Text>
        <Points lines={shown.map(({ text }) => text)} />
        {shown.length < changes.length && (
          <Button
            label={`Show ${changes.length - shown.length} more`}
            variant="quiet"
            size="small"
            onPress={() => setShowsAll(true)}
          />
        )}
      </Card>
    </Section>
  );
}
