import { fireEvent, screen } from 'expo-router/testing-library';
import type { FakeApi } from './fakeApi';
import { passTime } from './renderApp';

/** Presses a button by its name, and lets the app settle. */
export async function press(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await passTime();
}

/** Sets a picker or a slider by its label. */
export const pick = (label, value) =>
  fireEvent(screen.getAllByLabelText(label)[0], 'valueChange', value);

export async function signInOnScreen(api: FakeApi, email: string) {
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  await press('Send code');
  fireEvent.changeText(screen.getByLabelText('6-digit code'), api.codes.get(email));
  await press('Sign in');
  await passTime();
}
