import AsyncStorage from '@react-native-async-storage/async-storage';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import sample from '../../integration/frozen/phone-v1-mid-plan.json';
import { passTime, renderApp } from './support/renderApp';
import { endWorkout, saveWorkout } from './support/training';
import { writeSignIn } from '@/services/storage/signInStore';
import { useDraft } from '@/store/draft';
import { loadLogs, useRecords } from '@/store/records';

const email = 'ada@example.com';
const userId = sample[`lastUserId/${email}`];

test('a phone updated in mid-workout, offline, finishes that workout and still has its draft', async () => {
  const app = await renderApp({ now: '2025-03-13T07:07:00Z', signedIn: false });
  await app.setOnline(false);
  await AsyncStorage.multiSet(Object.entries(sample));
  await writeSignIn({ token: 'from-the-first-release', userId, email });
  await app.relaunch('/player');
  await endWorkout();
  fireEvent.press(screen.getByRole('radio', { name: 'I finished it' }));
  await saveWorkout();
  const [log] = await loadLogs(['live']);
  expect(log).toMatchObject({ sessionId: 'plan-2025-03-13', localDate: '2025-03-13' });
  expect(log.splits.length).toBeGreaterThanOrEqual(3);
  expect(useRecords.getState().logs.map(({ id }) => id)).toContain('plan-2025-03-06-tick');

  const { workout } = JSON.parse(sample[`account/${userId}/slots/draft`]);
  act(() => router.navigate('/generate'));
  await passTime();
  expect(useDraft.getState().draft).toMatchObject({ workout, lockedOrders: [1] });
});
