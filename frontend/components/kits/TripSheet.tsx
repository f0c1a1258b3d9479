import { TRAVEL_KIT, TRIP_KITS } from '@hyrox/domain/athlete/kitChanges';
import { shiftDay } from '@hyrox/domain/calendar/days';
import type { Profile } from '@hyrox/domain/model/profile';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ChipChoice } from '@/components/ui/ChipGroup';
import { DateField } from '@/components/ui/DateField';
import { Labelled } from '@/components/ui/Labelled';
import { Sheet } from '@/components/ui/Sheet';
import { newId } from '@/utils/origin';
import { kitOptions } from './kitOptions';

type Trip = Profile['trips'][number];

interface Props {
  profile: Profile;
  today: string;
  onAdd: (trip: Trip) => unknown;
  onClose: () => void;
}

export function TripSheet({ profile, today, onAdd, onClose }: Props): ReactElement {
  const [trip, setTrip] = useState<Trip>(() => ({
    id: newId(),
    from: today,
    to: shiftDay(today, 6),
    kitId: TRAVEL_KIT.id,
  }));
  const error =
    trip.to < trip.from || trip.to < today
      ? 'The last day cannot be before the first, or in the past.'
      : undefined;
  return (
    <Sheet
      title="Add a trip"
      onClose={onClose}
      dock={<Button label="Save trip" disabled={error !== undefined} onPress={() => onAdd(trip)} />}
    >
      <DateField
        label="First day"
        value={trip.from}
        min={today}
        onChange={(from) => setTrip({ ...trip, from, to: trip.to < from ? from : trip.to })}
      />
      <DateField
        label="Last day"
        value={trip.to}
        min={trip.from}
        error={error}
        onChange={(to) => setTrip({ ...trip, to })}
      />
      <Labelled
        label="Kit on the trip"
        hint="You keep training. To rest instead, take time off in your plan."
      >
        <ChipChoice
          label="Kit on the trip"
          options={kitOptions(profile, TRIP_KITS)}
          value={trip.kitId}
          onChange={(kitId) => setTrip({ ...trip, kitId })}
        />
      </Labelled>
    </Sheet>
  );
}
