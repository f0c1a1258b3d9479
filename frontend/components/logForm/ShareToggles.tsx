import {
  SHARE_TARGET_IDS,
  SHARE_TARGET_NAMES,
  type ShareTargetId,
} from '@hyrox/domain/timer/shareStatus';
import { router } from 'expo-router';
import { Fragment, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Toggle } from '@/components/ui/Toggle';
import type { ShareChoices } from '@/hooks/player/useShareChoices';

interface Props {
  choices: ShareChoices;
  onChange: (id: ShareTargetId, on: boolean) => void;
}

export function ShareToggles({ choices, onChange }: Props): ReactElement {
  return (
    <Section title="Sharing" hint="Both are stand-ins for now: nothing leaves this phone.">
      <Card dense>
        {SHARE_TARGET_IDS.map((id) => (
          <Fragment key={id}>
            <Toggle
              label={`Share to ${SHARE_TARGET_NAMES[id]}`}
              value={choices[id].on}
              onChange={(on) => onChange(id, on)}
            />
            {choices[id].denied && (
              <Notice
                message={`Access to the ${SHARE_TARGET_NAMES[id]} is off, so this workout stays out of it.`}
              >
                <Button
                  label="Open Settings"
                  variant="quiet"
                  size="small"
                  onPress={() => router.push('/settings/services')}
                />
              </Notice>
            )}
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}
