import { shiftDay } from '@hyrox/domain/calendar/days';
import type { Profile } from '@hyrox/domain/model/profile';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ChipChoice } from '@/components/ui/ChipGroup';
import { DateField } from '@/components/ui/DateField';
import { Labelled } from '@/components/ui/Labelled';
import { Sheet } from '@/components/ui/Sheet';
import { kitOptions } from './WeekdayKits';

type Trip = Profile['trips'][number];

interface Props {
  profile: Profile;
  today: string;
  /** Offered beside the athlete's own kits. */
  bareKit: { id: string; name: string };
  onAdd: (trip: Trip) => unknown;
  onClose: () => void;
}

export function TripSheet({ profile, today, bareKit, onAdd, onClose }: Props): ReactElement {
  const [trip, setTrip] = useState<Trip>({
    from: today,
    to: shiftDay(today, 6),
    kitId: bareKit.id,
  });
  const own = kitOptions(profile);
  const options = own.some(({ value }) => value === bareKit.id)
    ? own
    : [{ value: bareKit.id, label: bareKit.name }, ...own];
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
          options={options}
          value={trip.kitId}
          onChange={(kitId) => setTrip({ ...trip, kitId })}
        />
      </Labelled>
    </Sheet>
  );
}
