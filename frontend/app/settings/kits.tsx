import { withTripAdded } from '@hyrox/domain/athlete/kitChanges';
import { kitById, kitsOf } from '@hyrox/domain/athlete/kits';
import { shortDay } from '@hyrox/domain/calendar/dayLabels';
import { MAX_KITS } from '@hyrox/domain/model/limits';
import { type EquipmentId } from '@hyrox/domain/model/vocabulary';
import { sameContent } from '@hyrox/domain/sync/sameContent';
import { EQUIPMENT_LABELS } from '@hyrox/domain/text/labels';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { TripSheet } from '@/components/kits/TripSheet';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { ListCard } from '@/components/ui/ListCard';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useCalendarDay } from '@/hooks/shell/useCalendarDay';
import { useSettings } from '@/hooks/profile/useSettings';

const NAMED_AT_MOST = 3;

function contentsText(equipment: readonly EquipmentId[]): string {
  const named = equipment
    .slice(0, NAMED_AT_MOST)
    .map((id) => EQUIPMENT_LABELS[id])
    .join(', ');
  const more = equipment.length - NAMED_AT_MOST;
  return more > 0 ? `${named} and ${more} more` : named || 'Bodyweight only';
}

export default function Kits(): ReactElement {
  const { profile, change } = useSettings();
  const today = useCalendarDay();
  const [addingTrip, setAddingTrip] = useState(false);
  const kits = kitsOf(profile);
  return (
    <Screen>
      <Header
        back
        label="Settings"
        title="Kits"
        subtitle="Each session uses only what you have with you that day."
      />
      {kits.map(({ id, name, equipment }, index) => (
        <ListCard
          key={id}
          title={name}
          detail={contentsText(equipment)}
          active={index === 0}
          trailing={index === 0 && <Badge label="Usual" variant="solid" />}
          onPress={() => router.push({ pathname: '/settings/kit', params: { id } })}
        />
      ))}
      {kits.length < MAX_KITS && (
        <Button
          label="Add a kit"
          icon="add"
          variant="secondary"
          onPress={() => router.push('/settings/kit')}
        />
      )}
      <Section title="Trips">
        {profile.trips
          .filter(({ to }) => to >= today)
          .map((trip, index) => {
            const dates = `${shortDay(trip.from)} to ${shortDay(trip.to)}`;
            return (
              <Card dense key={index} className="flex-row items-center">
                <View className="flex-1">
                  <Text variant="strong">{dates}</Text>
                  <Text variant="small">{kitById(profile, trip.kitId).name}</Text>
                </View>
                <IconButton
                  label={`Remove the trip from ${dates}`}
                  icon="trash-outline"
                  color="warning"
                  onPress={() =>
                    change(({ trips }) => ({
                      trips: trips.filter((other) => !sameContent(other, trip)),
                    }))
                  }
                />
              </Card>
            );
          })}
        <Button
          label="Add a trip"
          icon="airplane"
          variant="secondary"
          onPress={() => setAddingTrip(true)}
        />
      </Section>
      <Section
        title="Kit for each day"
        hint="Sled and machine work goes on the days that have them."
      >
        <ListCard
          icon="calendar"
          title="My week"
          detail="Each day’s kit, time and classes"
          onPress={() => router.push('/my-week')}
        />
      </Section>
      {addingTrip && (
        <TripSheet
          profile={profile}
          today={today}
          onClose={() => setAddingTrip(false)}
          onAdd={async (trip) =>
            setAddingTrip(!(await change((stored) => withTripAdded(stored, trip, today))))
          }
        />
      )}
    </Screen>
  );
}
