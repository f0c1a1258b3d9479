import { fullDay } from '@hyrox/domain/calendar/dayLabels';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { ListCard } from '@/components/ui/ListCard';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { NO_RACE, type RaceChoice, type RaceParams } from '@/hooks/programs/useRaceChoice';

interface Props {
  race: Omit<RaceChoice, 'params'>;
  today: string;
  onChange: (params: RaceParams) => void;
}

export function RacePicker({ race, today, onChange }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);

  function choose(params: RaceParams): void {
    onChange({ eventId: undefined, ...params });
    close();
  }

  return (
    <>
      <ListCard
        icon="flag"
        title={race.event?.name ?? (race.date ? 'Your race' : 'Choose your race')}
        detail={race.date ? fullDay(race.date) : 'An event, or a date of your own'}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet
          title="Your race"
          onClose={close}
          dock={
            race.date && (
              <>
                <Button label="Use this date" onPress={close} />
                <Button
                  label="No race yet"
                  variant="quiet"
                  size="small"
                  onPress={() => choose({ raceDate: NO_RACE })}
                />
              </>
            )
          }
        >
          <DateField
            label="Your own date"
            value={race.date}
            min={today}
            onChange={(raceDate) => onChange({ eventId: undefined, raceDate })}
          />
          <Section title="Or an event">
            {race.events?.map(({ id, name, city, date, sample }) => (
              <ListCard
                key={id}
                title={name}
                detail={`${city} · ${fullDay(date)}${sample ? ' · Sample' : ''}`}
                active={id === race.event?.id}
                onPress={() => choose({ eventId: id, raceDate: date })}
              />
            ))}
            {!race.events?.length && (
              <Text variant="small">
                {race.events ? 'No events are listed yet.' : 'Race data needs a connection.'} Enter
                your date above.
              </Text>
            )}
          </Section>
        </Sheet>
      )}
    </>
  );
}
