import { fullDay } from '@hyrox/domain/calendar/dayLabels';
import { dateOfDay, dayOfDate } from '@hyrox/domain/calendar/days';
import DateTimePicker, { type DateTimePickerEvent } from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';
import { useColors, useThemeName } from '@/hooks/shell/useTheme';
import { currentDay } from '@/utils/currentDay';
import { Icon } from './Icon';
import { fieldBox } from './Input';
import { Labelled, type LabelledProps } from './Labelled';
import { Tap } from './Tap';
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
  const theme = useThemeName();
  const colors = useColors();
  const shown = value ? fullDay(value) : 'Choose a date';

  function pick(event: DateTimePickerEvent, date?: Date): void {
    // Android's dialog closes itself; the iOS calendar also reports a turn of its month wheel, so it stays.
    if (Platform.OS === 'android') setOpen(false);
    if (event.type === 'set' && date) onChange(dayOfDate(date));
  }

  return (
    <Labelled {...labelled}>
      <Tap
        aria-label={labelled.label}
        aria-valuetext={shown}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        className={`flex-row items-center justify-between px-3.5 py-2.5 active:opacity-70 ${fieldBox(Boolean(labelled.error))}`}
      >
        <Text tone={value ? 'ink' : 'muted'} className="shrink">
          {shown}
        </Text>
        <Icon name={open ? 'checkmark' : 'calendar-outline'} color="accent" />
      </Tap>
      {open && (
        <DateTimePicker
          testID="date-picker"
          mode="date"
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          themeVariant={theme}
          accentColor={colors.accent}
          value={dateOfDay(value ?? min ?? currentDay())}
          minimumDate={min ? dateOfDay(min) : undefined}
          maximumDate={max ? dateOfDay(max) : undefined}
          onChange={pick}
        />
      )}
    </Labelled>
  );
}
