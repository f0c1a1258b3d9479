import { COUNTDOWN_MS } from '@hyrox/domain/timer/timer';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { press } from './athlete';
import { resetSignals, signals } from './phoneSignals';
import { aWorkout } from './records';
import { passTime, renderApp } from './renderApp';

export const MINUTE_MS = 60_000;

function tellApp(state: 'active' | 'background') {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const listening = calls.filter(
    ([event], index) => event === 'change' && results[index].value.remove.mock.calls.length === 0,
  );
  act(() => listening.forEach(([, listener]) => listener(state)));
}

/** The clock moves, but no JavaScript runs, as on a locked phone. */
export async function lockFor(ms: number) {
  tellApp('background');
  await passTime(0);
  jest.setSystemTime(Date.now() + ms);
  tellApp('active');
  await passTime(0);
}

/** Presses a button without letting time pass, so that splits come out exact. */
export async function tap(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await passTime(0);
}

export async function choose(name: string) {
  fireEvent.press(screen.getByRole('radio', { name }));
  await passTime(0);
}

export async function type(label: string, text: string) {
  const field = screen.getByLabelText(label);
  fireEvent(field, 'focus');
  fireEvent.changeText(field, text);
  fireEvent(field, 'blur');
  await passTime(0);
}

/** Opens the app on a saved workout and starts it, past its countdown. Without blocks, it is three rounds of a 1 km run. */
export async function startWorkout(
  blocks?: object[],
  options: Parameters<typeof renderApp>[0] = {},
) {
  const record = aWorkout(
    blocks && { blocks: blocks.map((block, order) => ({ order, ...block })) },
  );
  const app = await renderApp({
    path: '/workout/workout',
    now: '2027-01-11T09:00:00',
    records: [{ type: 'workout', record }],
    ...options,
  });
  await tap(/^Start/);
  await lockFor(COUNTDOWN_MS);
  Object.assign(signals, { sounds: 0, vibrations: 0 });
  return app;
}

export async function lapAfter(...seconds: number[]) {
  for (const sec of seconds) {
    await lockFor(sec * 1000);
    await tap('Lap');
  }
}

export async function endWorkout() {
  await tap('End');
  await tap('End workout');
  await passTime();
}

export async function saveWorkout() {
  await press('Save workout');
  await passTime(2000);
}

beforeEach(resetSignals);
