import { paceText, targetDistanceText } from '@hyrox/domain/athlete/units';
import { PACE_ZONES } from '@hyrox/domain/model/vocabulary';
import { clockText } from '@hyrox/domain/text/time';
import { capitalised } from '@hyrox/domain/text/words';
import { type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { type PaceOfferState } from '@/hooks/raceDay/usePaceOffer';

export function PaceOfferCard({
  offer,
  units,
  accept,
  decline,
}: PaceOfferState): ReactElement | null {
  if (!offer) return null;
  const { distanceM, elapsedSec, fiveKmSec, from, to } = offer;
  const worth = distanceM === 5000 ? '' : `, which points to a 5 km of ${clockText(fiveKmSec)}`;
  const zones = [...PACE_ZONES].sort((a, b) => to[b] - to[a]);
  return (
    <Card stripe>
      <Text variant="heading" level={2}>
        New paces for you
      </Text>
      <Text variant="small">
        You ran {targetDistanceText(distanceM)} in {clockText(elapsedSec)}
        {worth}.{to.vdot < from.vdot && ' If that was an off day, keep your paces.'}
      </Text>
      {zones.map((zone) => (
        <View key={zone} accessible className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="smallStrong">{capitalised(zone)}</Text>
          <Text variant="small">
            was {paceText(from[zone], units)}, now{' '}
            <Text variant="smallStrong" tone="accent">
              {paceText(to[zone], units)}
            </Text>
          </Text>
        </View>
      ))}
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          size="small"
          icon="checkmark"
          label="Use new paces"
          onPress={accept}
          className="max-w-full grow"
        />
        <Button
          variant="quiet"
          size="small"
          label="Keep mine"
          onPress={decline}
          className="max-w-full grow"
        />
      </View>
    </Card>
  );
}
