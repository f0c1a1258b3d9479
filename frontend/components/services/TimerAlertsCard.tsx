import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { attempt } from '@/utils/feedback';

/** From Android 12, alerts can be minutes late without this permission, which only its own page grants. */
const EXACT_ALARMS_PAGE = 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM';
const ANDROID_12 = 31;

export function TimerAlertsCard(): ReactElement | null {
  if (Platform.OS === 'web') return null;
  return (
    <Section title="Timer alerts">
      <Card>
        <Text variant="small">
          While the phone is locked, exercise changes come as notifications. The timer is right
          without them.
        </Text>
        <Button
          label="Notification settings"
          variant="secondary"
          onPress={() => attempt(() => Linking.openSettings())}
        />
        {Platform.OS === 'android' && Platform.Version >= ANDROID_12 && (
          <Button
            label="Allow alerts on time"
            variant="secondary"
            onPress={() => attempt(() => Linking.sendIntent(EXACT_ALARMS_PAGE))}
          />
        )}
      </Card>
    </Section>
  );
}
