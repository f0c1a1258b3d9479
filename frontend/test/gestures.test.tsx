import { fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { press } from './support/athlete';
import { backButton } from './support/phoneControls';
import { aWorkout, logChange } from './support/records';
import { passTime, renderApp } from './support/renderApp';

async function swipeTo(action: string) {
  fireEvent.press(screen.getByText(action, { includeHiddenElements: true }));
  await passTime();
}

it('swiping deletes a log from History, and copies a workout in My Workouts', async () => {
  const records = [{ type: 'workout', record: aWorkout() }, logChange()];
  const app = await renderApp({ path: '/history', records });
  await swipeTo('Delete');
  await press('Delete');
  await app.relaunch('/workouts');
  await swipeTo('Copy');
  await passTime(2000);
  expect([app.stored('workoutLog').length, app.stored('workout').length]).toEqual([0, 2]);
});

it('Android’s Back, or on iOS the arrow, leads from a draft to its form', async () => {
  const back = backButton();
  await renderApp({ path: '/generate' });
  await press('Generate');
  if (Platform.OS === 'android') back();
  else await press('Back');
  expect(screen.getByRole('button', { name: /^Back to your draft/ })).toBeOnTheScreen();
});
