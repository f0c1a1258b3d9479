import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { ApiError } from '../frontend/services/api/apiError';
import { StorageError } from '../frontend/services/storage/accountFolder';
import { logChange, manyLogs } from '../frontend/test/support/records';
import { Device, syncAll, syncedDevice } from './support/device';
import { startRealApi } from './support/realApi';

let server, athlete, phone: Device, tablet: Device;

beforeAll(async () => void (server = await startRealApi()));
afterAll(() => server.close());
beforeEach(async () => {
  athlete = await server.signIn();
  [phone, tablet] = [await syncedDevice(athlete), await syncedDevice(athlete)];
});

describe('limits of an account', () => {
  const leaveUnused = (days: number) =>
    server.sql(
      `update sessions set last_used_on = current_date - ${days} where user_id = '${athlete.userId}'`,
    );

  test('a device that was offline for half a year syncs without signing in again', async () => {
    await phone.save(logChange());
    await leaveUnused(183);
    await syncAll(phone, tablet);
    expect(tablet.logIds).toEqual(['log']);
  });

  test('a log waits out an expired session, and uploads after the next sign-in', async () => {
    await phone.save(logChange());
    await leaveUnused(366);
    await expect(phone.sync()).rejects.toMatchObject({ status: 401, code: 'unauthorized' });
    athlete = await server.signIn(athlete.email);
    await (await new Device(athlete, phone.disk).launch()).sync();
    expect((await athlete.pull()).changes).toMatchObject([{ record: { id: 'log' } }]);
  });

  test('a full account keeps a new log on the device, and takes it once there is room', async () => {
    await phone.save(...manyLogs(2));
    await phone.sync();
    await server.sql(`update users set stored_bytes = 500000000 where id = '${athlete.userId}'`);
    await phone.save(logChange({ id: 'new' }));
    await phone.sync();
    await phone.launch();
    expect(phone.view.outbox).toMatchObject([{ refusal: expect.stringContaining('500 MB') }]);
    expect(phone.logIds).toContain('new');

    await phone.save(logChange({ id: 'log-0', deleted: true, splits: [] }));
    await phone.sync();
    await phone.store.setRefusals(phone.store.waiting.map(({ change }) => ({ change })));
    await syncAll(phone, tablet);
    expect([phone.view.outbox, tablet.logIds]).toEqual([[], ['log-1', 'new']]);
  });
});

describe('a download of several pages', () => {
  const offline = new ApiError('offline', 'offline', 'Lost on the way.');
  const loseSecondPage = () => {
    let pulls = 0;
    tablet.network = (send) => (++pulls === 2 ? Promise.reject(offline) : send());
  };

  beforeEach(async () => {
    await athlete.push(manyLogs(500));
    loseSecondPage();
  });

  test('keeps the first page when the second is lost, and carries on from there', async () => {
    const firstPage = await athlete.pull(tablet.store.cursor);
    await expect(tablet.sync()).rejects.toBe(offline);
    expect(tablet.store.cursor).toBe(firstPage.cursor);
    await tablet.sync();
    expect(tablet.logIds).toHaveLength(500);
  });

  test('skips nothing when the device cannot store a page while the next is on its way', async () => {
    tablet.disk.writesLeft = 10;
    await expect(tablet.sync()).rejects.toBeInstanceOf(StorageError);
    tablet.disk.writesLeft = Infinity;
    await (await tablet.launch()).sync();
    expect(tablet.logIds).toHaveLength(500);
  });
});
