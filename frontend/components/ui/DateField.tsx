import { fullDay } from '@hyrox/domain/calendar/dayLabels';
import { dateOfDay, dayOfDate } from '@hyrox/domain/calendar/days';
import DateTimePicker, { type DateTimePickerEvent } from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { Platform, Pressable } from 'react-native';
import { COLORS } from '@/constants/theme';
import { currentDay } from '@/utils/currentDay';
import { Icon } from './Icon';
import { Labelled, type LabelledProps } from './Labelled';
import { Text } from './Text';

export interface DateFieldProps extends LabelledProps {
  /** `YYYY-MM-DD`, as are `min` and `max`. */
  value: string | undefined;
  onChange: (day: string) => void;
  min?: string;
  max?: string;
}

export function DateField({
  value,
  onChange,
  min,
  max,
  ...labelled
}: DateFieldProps): ReactElement {
  const [open, setOpen] = useState(false);
  const shown = value ? fullDay(value) : 'Choose a date';

  function pick(event: DateTimePickerEvent, date?: Date): void {
    // Android's dialog closes itself; the iOS calendar also reports a turn of its month wheel, so it stays.
    if (Platform.OS === 'android') setOpen(false);
    if (event.type === 'set' && date) onChange(dayOfDate(date));
  }

  return (
    <Labelled {...labelled}>
      <Pressable
        role="button"
        aria-label={labelled.label}
        aria-valuetext={shown}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        className="min-h-12 flex-row items-center justify-between rounded-md bg-raised px-4 py-3 active:opacity-70"
      >
        <Text tone={value ? 'ink' : 'muted'} className="shrink">
          {shown}
        </Text>
        <Icon name={open ? 'checkmark' : 'calendar-outline'} color="accent" />
      </Pressable>
      {open && (
        <DateTimePicker
          testID="date-picker"
          mode="date"
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          themeVariant="dark"
          accentColor={COLORS.accent}
          value={dateOfDay(value ?? min ?? currentDay())}
          minimumDate={min ? dateOfDay(min) : undefined}
          maximumDate={max ? dateOfDay(max) : undefined}
          onChange={pick}
        />
      )}
    </Labelled>
  );
}
