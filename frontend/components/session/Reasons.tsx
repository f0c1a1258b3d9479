import { reasonsIn } from '@hyrox/domain/plan/weekReview';
import { type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { SURFACES } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { type SessionView } from '@/hooks/session/useSession';

/** Which targets the logs have moved and why, with the way to decline that. */
export function Reasons({ workout, tweaks, open }: SessionView): ReactElement | null {
  const reasons = reasonsIn(workout);
  const isDeclined = tweaks?.current.keepLast === true;
  if (!open || (reasons.length === 0 && !isDeclined)) return null;
  return (
    <View className={`gap-1 px-3 pt-3 ${tweaks ? '' : 'pb-3'} ${SURFACES.tint}`}>
      {(isDeclined ? ['You chose to keep last time’s targets.'] : reasons).map((reason) => (
        <Text key={reason} variant="small" tone="ink">
          {reason}
        </Text>
      ))}
      {tweaks && (
        <Button
          label={isDeclined ? 'Take the new targets' : 'Keep last time’s'}
          variant="quiet"
          size="small"
          className="-ml-3 self-start"
          onPress={() => tweaks.toggle('keepLast', true)}
        />
      )}
    </View>
  );
}
