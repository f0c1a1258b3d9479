import { type ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Select } from '@/components/ui/Select';
import { Toggle } from '@/components/ui/Toggle';
import { type ReminderChoice } from '@/hooks/plan/useReminderSettings';

const FIRST_MINUTE = 4 * 60;
const STEP_MIN = 30;
const TIMES = Array.from({ length: 37 }, (_, index) => {
  const minute = FIRST_MINUTE + index * STEP_MIN;
  const label = `${Math.floor(minute / 60)}:${String(minute % 60).padStart(2, '0')}`;
  return { value: String(minute), label };
});

function Denied(): ReactElement {
  if (Platform.OS === 'web')
    return <Notice warning message="Reminders need the phone app. Turn them on there." />;
  return (
    <Notice warning message="Notifications are off for this app. Allow them, then try again.">
      <Button
        label="Open phone settings"
        variant="secondary"
        size="small"
        onPress={() => Linking.openSettings()}
      />
    </Notice>
  );
}

export function ReminderSettings({
  minute,
  denied,
  turn,
  setMinute,
}: ReminderChoice): ReactElement {
  return (
    <Card dense>
      <Toggle
        label="Reminders"
        hint="For the day’s session, and each new week."
        value={minute !== undefined}
        onChange={turn}
      />
      {minute !== undefined && (
        <Select
          label="Remind me at"
          options={TIMES}
          value={String(minute)}
          onChange={(picked) => setMinute(Number(picked))}
        />
      )}
      {denied && <Denied />}
    </Card>
  );
}
