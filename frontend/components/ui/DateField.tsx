import { fullDay } from '@hyrox/domain/calendar/dayLabels';
import { dateOfDay, dayOfDate } from '@hyrox/domain/calendar/days';
import DateTimePicker, {
  DateTimePickerAndroid,
  type DateTimePickerEvent,
} from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';
import { useColors, useThemeName } from '@/hooks/shell/useTheme';
import { currentDay } from '@/utils/currentDay';
import { type DayRange, rangeProblem } from './dayRange';
import { Icon } from './Icon';
import { fieldBox } from './Input';
import { Labelled, type LabelledProps } from './Labelled';
import { Tap } from './Tap';
import { Text } from './Text';

export interface DateFieldProps extends LabelledProps, DayRange {
  /** `YYYY-MM-DD`. */
  value: string | undefined;
  onChange: (day: string) => void;
}

/**
 * The same for every picker. iOS reuses one native picker and sets its bounds one at a time, and
 * crashes if the minimum passes the maximum on the way (datetimepicker's issue 1006).
 */
const BOUNDS = { minimumDate: dateOfDay('2000-01-01'), maximumDate: dateOfDay('2099-12-31') };

export function DateField({
  value,
  onChange,
  min,
  max,
  error,
  ...labelled
}: DateFieldProps): ReactElement {
  const [calendarOpen, setCalendarOpen] = useState(false);
  const [refusedDay, setRefusedDay] = useState<string>();
  const theme = useThemeName();
  const colors = useColors();
  const shown = value ? fullDay(value) : 'Choose a date';
  const problem = (refusedDay && rangeProblem(refusedDay, { min, max })) ?? error;

  function pick(event: DateTimePickerEvent, date?: Date): void {
    if (event.type !== 'set' || !date) return;
    const day = dayOfDate(date);
    const refused = rangeProblem(day, { min, max }) !== undefined;
    setRefusedDay(refused ? day : undefined);
    if (!refused) onChange(day);
  }

  const picker = {
    ...BOUNDS,
    mode: 'date',
    value: dateOfDay(refusedDay ?? value ?? min ?? currentDay()),
    onChange: pick,
  } as const;

  function open(): void {
    // As a component, Android's dialog would open afresh whenever `onChange` is a new function.
    if (Platform.OS === 'android') DateTimePickerAndroid.open(picker);
    // The iOS calendar also reports a turn of its month wheel, so it stays until it is put away.
    else setCalendarOpen(!calendarOpen);
  }

  return (
    <Labelled {...labelled} error={problem}>
      <Tap
        aria-label={labelled.label}
        aria-valuetext={shown}
        aria-expanded={calendarOpen}
        onPress={open}
        className={`flex-row items-center justify-between px-3.5 py-2.5 active:opacity-70 ${fieldBox(Boolean(problem))}`}
      >
        <Text tone={value ? 'ink' : 'muted'} className="shrink">
          {shown}
        </Text>
        <Icon name={calendarOpen ? 'checkmark' : 'calendar-outline'} color="accent" />
      </Tap>
      {calendarOpen && (
        <DateTimePicker
          {...picker}
          display="inline"
          themeVariant={theme}
          accentColor={colors.accent}
        />
      )}
    </Labelled>
  );
}
