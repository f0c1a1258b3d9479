import { fullDay } from '@hyrox/domain/calendar/dayLabels';
import { MAX_TITLE_LENGTH } from '@hyrox/domain/model/limits';
import { raceMovedTo } from '@hyrox/domain/plan/changeRace';
import { type ReactElement } from 'react';
import { DateField } from '@/components/ui/DateField';
import { Field } from '@/components/ui/Field';
import { Select } from '@/components/ui/Select';
import { View } from '@/components/ui/View';
import { type RaceForm } from '@/hooks/plan/useRaceForms';
import { useUpcomingEvents } from '@/hooks/races/useRaceData';

const OWN_DATE = { value: '', label: 'A date of my own' };

interface Props {
  race: RaceForm;
  today: string;
  error: string | undefined;
  /** For a race whose name is kept. */
  named?: boolean;
  onChange: (race: RaceForm) => void;
}

/** A listed event or a date of the athlete's own. A base block has only its last day. */
export function RaceFields({ race, today, error, named = false, onChange }: Props): ReactElement {
  const events = useUpcomingEvents().data ?? [];

  function choose(eventId: string): void {
    const event = events.find(({ id }) => id === eventId);
    onChange(
      event
        ? { raceDate: event.date, raceName: event.name, raceEventId: event.id }
        : { raceDate: race.raceDate },
    );
  }

  return (
    <View className="gap-5">
      {!race.noRace && events.length > 0 && (
        <Select
          label="Event"
          options={[
            OWN_DATE,
            ...events.map(({ id, name, date }) => ({
              value: id,
              label: `${name}, ${fullDay(date)}`,
            })),
          ]}
          value={race.raceEventId ?? OWN_DATE.value}
          onChange={choose}
        />
      )}
      <DateField
        label={race.noRace ? 'Last day of the block' : 'Race date'}
        value={race.raceDate}
        min={today}
        error={error}
        onChange={(day) => onChange(raceMovedTo({ ...race, raceDate: race.raceDate ?? day }, day))}
      />
      {named && !race.noRace && (
        <Field
          label="Race name"
          hint="Optional"
          value={race.raceName ?? ''}
          maxLength={MAX_TITLE_LENGTH}
          onChangeText={(raceName) => onChange({ ...race, raceName })}
        />
      )}
    </View>
  );
}
