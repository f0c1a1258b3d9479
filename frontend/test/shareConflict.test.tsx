import { act } from 'expo-router/testing-library';
import { logChange } from './support/records';
import { EMAIL, passTime, renderApp } from './support/renderApp';
import { queueShare, sendQueuedShares } from '@/store/sharing';

const UNSHARED = {
  updatedAt: '2027-01-10T09:00:00.000Z',
  sharedHealth: true,
  shareStatus: 'failed',
  shareStatusByTarget: { health: 'failed' },
} as const;

/** The phone shares a log while offline, an hour after the tablet changed it. */
async function shareAfterTabletChange(fields?: object) {
  const app = await renderApp({ now: '2027-01-11T09:00:00Z', records: [logChange(UNSHARED)] });
  await app.setOnline(false);
  if (fields) {
    const updatedAt = '2027-01-11T08:00:00.000Z';
    app.api.account(EMAIL).push(logChange({ ...UNSHARED, ...fields, updatedAt }));
  }
  await act(() => queueShare('log').then(sendQueuedShares));
  await app.setOnline(true);
  await passTime();
  return app.stored('workoutLog');
}

describe('a share that goes through in the background', () => {
  test('is noted on the log', async () => {
    expect(await shareAfterTabletChange()).toMatchObject([{ shareStatus: 'done' }]);
  });

  test('keeps the notes that another device wrote', async () => {
    const notes = 'Left knee was sore';
    expect(await shareAfterTabletChange({ notes })).toMatchObject([{ notes }]);
  });

  test('does not bring back a log that another device deleted', async () => {
    expect(await shareAfterTabletChange({ deleted: true })).toEqual([]);
  });
});
