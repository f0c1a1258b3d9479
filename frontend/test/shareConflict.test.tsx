import { act } from 'expo-router/testing-library';
import { logChange } from './support/records';
import { EMAIL, passTime, renderApp } from './support/renderApp';
import { readStandIn } from '@/services/sharing/localTargets';
import { queueShare, sendQueuedShares } from '@/store/sharing';
import { syncNow } from '@/store/sync';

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

test('a log that this device shared follows its correction and its deletion on another', async () => {
  const app = await renderApp({ now: '2027-01-11T09:00:00Z', records: [logChange(UNSHARED)] });
  await act(() => queueShare('log').then(sendQueuedShares));

  async function heldAfter(fields: object) {
    await passTime(60_000);
    const updatedAt = new Date().toISOString();
    app.api.account(EMAIL).push(logChange({ ...UNSHARED, ...fields, updatedAt }));
    await act(syncNow);
    await passTime();
    return (await readStandIn('health')).received;
  }
  const shared = { shareStatus: 'done', shareStatusByTarget: { health: 'done' } };
  expect(await heldAfter({ ...shared, activeSec: 1200 })).toMatchObject([{ activeSec: 1200 }]);
  expect(app.stored('workoutLog')).toMatchObject([{ shareStatus: 'done' }]);
  expect(await heldAfter({ ...shared, deleted: true })).toEqual([]);
});
