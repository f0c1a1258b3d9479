import { fireEvent, screen } from 'expo-router/testing-library';
import { passTime } from './renderApp';

export const type = (label: string | RegExp, text: string) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

/** Presses a radio, checkbox or switch, and lets the app settle. */
export async function choose(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await passTime();
}
