import { dateOfDay } from '@hyrox/domain/calendar/days';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { datePicker } from './fakeDatePicker';

/** Opens a DateField by its label, and picks a day in the phone's own picker. */
export function pickDay(label: string | RegExp, day: string) {
  fireEvent.press(screen.getByRole('button', { name: label }));
  act(() => datePicker.open.onChange({ type: 'set' }, dateOfDay(day)));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: label }));
}

/** Call it before rendering. Returns Android's Back, which asks the latest listener first. */
export function backButton() {
  let listeners = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, listener) => {
    listeners.unshift(listener);
    return { remove: () => (listeners = listeners.filter((other) => other !== listener)) };
  });
  return () => act(() => void listeners.some((listener) => listener()));
}
