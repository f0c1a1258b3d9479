import { type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { type SyncStatus } from '@/hooks/account/useSyncStatus';

/** A long list has one cause, which the first few show. */
const MAX_SHOWN = 20;

export function SetAsideList({ sync }: { sync: SyncStatus }): ReactElement | null {
  const { setAside } = sync;
  if (setAside.length === 0) return null;
  return (
    <Section
      title="Set aside"
      hint="The server refused these, so they are kept on this device only. Edit one to send it again."
    >
      <Card>
        {setAside.slice(0, MAX_SHOWN).map(({ key, name, reason }) => (
          <View key={key}>
            <Text variant="strong">{name}</Text>
            <Text variant="small" tone="warning">
              {reason}
            </Text>
          </View>
        ))}
        {setAside.length > MAX_SHOWN && (
          <Text variant="small">{`And ${setAside.length - MAX_SHOWN} more.`}</Text>
        )}
        <Button variant="secondary" label="Send again" onPress={sync.resendSetAside} />
      </Card>
    </Section>
  );
}
