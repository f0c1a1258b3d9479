import { act, screen } from 'expo-router/testing-library';
import { deviceStore } from '@/services/storage/deviceStore';
import { usePlayer } from '@/store/player';
import { planRecords } from '../../domain/test/support/livedPlan';
import { smallPlan } from '../../domain/test/support/smallPlan';
import { press } from './support/athlete';
import { renderApp } from './support/renderApp';

test('Start says why when the device cannot be read, and works at the next tap', async () => {
  await renderApp({ now: '2027-03-03T09:00:00', records: planRecords(smallPlan()) });
  act(() => usePlayer.setState({ loaded: false }));
  jest.spyOn(deviceStore, 'read').mockRejectedValueOnce(new Error('The disk is busy.'));
  await press('Start');
  expect(screen.getByText('The disk is busy.')).toBeOnTheScreen();
  await press('Start');
  expect(screen).toHavePathname('/player');
});
