import { planChanges } from '@hyrox/domain/plan/changes';
import { abandonPlan, markDone, skipSession } from '@hyrox/domain/plan/sessionStatus';
import { lostPlans } from '@hyrox/domain/sync/repairs';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { ApiError } from '../frontend/services/api/apiError';
import {
  aLog,
  aProfile,
  aShortPlan,
  aWorkout,
  logChange,
  manyLogs,
} from '../frontend/test/support/records';
import { Device, syncAll, syncedDevice } from './support/device';
import { startRealApi } from './support/realApi';

const HOUR = 3_600_000;
const NOW = '2027-01-06T10:00:00.000Z';
const offline = new ApiError('offline', 'offline', 'Lost on the way.');
const titled = (title: string) => ({ type: 'workout', record: aWorkout({ title }) }) as const;
const started = (id: string, createdAt?: string) =>
  planChanges(undefined, aShortPlan(id, createdAt && { createdAt }));
const moment = () => new Promise((resolve) => setTimeout(resolve, 250));

let server, athlete, phone: Device, tablet: Device;
const onServer = async () => (await athlete.pullAll()).changes.map(({ record }) => record);

beforeAll(async () => void (server = await startRealApi()));
afterAll(() => server.close());
beforeEach(async () => {
  athlete = await server.signIn();
  phone = await syncedDevice(athlete);
  tablet = await syncedDevice(athlete);
});

describe('uploading', () => {
  test('a log whose reply is lost is stored once', async () => {
    await phone.save(logChange());
    phone.network = (send) => send().then(() => Promise.reject(offline));
    await expect(phone.sync()).rejects.toBe(offline);
    expect(phone.view.outbox).toHaveLength(1);
    phone.network = (send) => send();
    await phone.sync();
    expect(await onServer()).toHaveLength(1);
    expect(phone.view.outbox).toEqual([]);
  });

  test('a log made before another device last synced, and uploaded after, reaches that device', async () => {
    await phone.save(logChange({ id: 'nine-o-clock' }));
    await tablet.save(logChange({ id: 'ten-o-clock' }));
    await tablet.sync();
    await phone.sync();
    await tablet.sync();
    expect(tablet.logIds).toEqual(['nine-o-clock', 'ten-o-clock']);
  });

  test('an edit made during an upload is not lost', async () => {
    await phone.save(titled('First'));
    phone.network = async (send) => {
      phone.network = (next) => next();
      await phone.save(titled('Second'));
      return send();
    };
    await phone.sync();
    expect(await onServer()).toMatchObject([{ title: 'Second' }]);
    expect(phone.records.workout.workout.title).toBe('Second');
  });

  test('of 50 records with one invalid, 49 sync and the one is kept and set aside until edited', async () => {
    const invalid = { type: 'workoutLog', record: { ...aLog({ id: 'bad' }), rpe: 11 } } as const;
    await phone.save(invalid, ...manyLogs(49));
    await phone.sync();
    await phone.launch();
    expect(await onServer()).toHaveLength(49);
    expect(phone.view.outbox).toMatchObject([
      { change: { record: { id: 'bad' } }, refusal: expect.stringContaining('rpe') },
    ]);
    expect(await phone.store.loadLogs(['bad'])).toMatchObject([{ rpe: 11 }]);

    await phone.save(logChange({ id: 'bad', rpe: 10 }));
    await phone.sync();
    expect(await onServer()).toHaveLength(50);
  });

  test('behind a proxy that refuses large requests, the rest go in smaller ones', async () => {
    let pushes = 0;
    phone.network = (send, request) =>
      request === 'push' && ++pushes <= 3
        ? Promise.reject(new ApiError('refused', 'unknown', 'Too large.', 413))
        : send();
    await phone.save(...manyLogs(4));
    await phone.sync();
    expect(await onServer()).toHaveLength(3);
    expect(phone.view.outbox).toMatchObject([{ refusal: 'Too large.' }]);
  });

  test('a server error sets nothing aside', async () => {
    await phone.save(logChange());
    phone.network = () => Promise.reject(new ApiError('refused', 'unavailable', 'Down.', 503));
    await expect(phone.sync()).rejects.toThrow('Down.');
    expect(phone.store.toUpload).toHaveLength(1);
  });

  test('text with markup, quotes, emoji and line breaks arrives unchanged', async () => {
    const notes = '<b>"Sled" \\ 🛷</b>\nIt’s heavy';
    await phone.save(logChange({ notes }));
    await syncAll(phone, tablet);
    expect(await tablet.store.loadLogs(['log'])).toMatchObject([{ notes }]);
  });

  test('deleting a workout leaves its two logs, with their volume, on every device', async () => {
    await phone.save(titled('Gone'), logChange({ id: 'a' }), logChange({ id: 'b' }));
    await syncAll(phone, tablet);
    await phone.save({ type: 'workout', record: aWorkout({ deleted: true }) });
    await syncAll(phone, tablet);
    expect(tablet.records.workout).toEqual({});
    expect(tablet.records.logs.map((log) => log.secByCategory)).toEqual([
      { run: 900 },
      { run: 900 },
    ]);
  });
});

describe('clocks', () => {
  test('the later edit wins, whichever is uploaded first', async () => {
    await phone.save(titled('Earlier'));
    await moment();
    await tablet.save(titled('Later'));
    await syncAll(tablet, phone);
    expect(phone.records.workout.workout.title).toBe('Later');
  });

  test('a device whose clock has always been a day slow still wins with the later edit', async () => {
    tablet.clockErrorMs = -24 * HOUR;
    await tablet.sync();
    await phone.save(titled('Earlier'));
    await moment();
    await tablet.save(titled('Later'));
    await syncAll(phone, tablet);
    expect(phone.records.workout.workout.title).toBe('Later');
  });

  test('a clock set years ahead syncs, and cannot make its record unbeatable', async () => {
    phone.clockErrorMs = 100_000 * HOUR;
    await phone.save(titled('From the future'));
    await phone.sync();
    expect(await onServer()).toMatchObject([{ title: 'From the future' }]);
    await moment();
    await tablet.save(titled('From today'));
    await syncAll(tablet, phone);
    expect(phone.records.workout.workout.title).toBe('From today');
  });

  test("a record stored while the server's own clock was years ahead can be edited, and holds back no log", async () => {
    await phone.save(titled('From a wrong year'));
    await phone.sync();
    await server.sql(`
      update records set body = (body::jsonb || '{"updatedAt": "2090-01-01T00:00:00.000Z"}')::text
      where user_id = '${athlete.userId}'`);
    await tablet.sync();
    await tablet.save(titled('Edited once'));
    await tablet.save(titled('Edited twice'), logChange());
    await syncAll(tablet, phone);
    expect(tablet.view.outbox).toEqual([]);
    expect([phone.records.workout.workout.title, phone.logIds]).toEqual(['Edited twice', ['log']]);
  });

  test('stamps go forwards when the clock is set back, also after a restart', async () => {
    await phone.save(logChange({ id: 'a' }));
    phone.clockErrorMs = -HOUR;
    await phone.launch();
    await phone.save(logChange({ id: 'b' }));
    const [a, b] = await phone.store.loadLogs(['a', 'b']);
    expect(Date.parse(b.updatedAt)).toBeGreaterThan(Date.parse(a.updatedAt));
  });
});

describe('plans on two offline devices', () => {
  test('when each starts a plan, the later stays active, all logs stay, and both can say so', async () => {
    await phone.save(...started('z-earlier', '2027-01-04T08:00:00.000Z'));
    await tablet.save(...started('later', '2027-01-04T09:00:00.000Z'));
    await phone.editPlan(
      'z-earlier',
      (plan) => markDone(plan, 'z-earlier-1', NOW, 'log'),
      logChange({ sessionId: 'z-earlier-1' }),
    );
    await syncAll(tablet, phone);
    for (const device of [phone, tablet]) {
      expect(device.activePlanIds).toEqual(['later']);
      expect(device.logIds).toEqual(['log']);
      expect(lostPlans(device.records.planEnrollment)).toMatchObject([
        { lost: { id: 'z-earlier', status: 'abandoned' }, kept: { id: 'later' } },
      ]);
    }
  });

  describe('sharing one plan', () => {
    const logSession = (device: Device, id: string) =>
      device.editPlan(
        'plan',
        (plan) => markDone(plan, id, NOW, id),
        logChange({ id, sessionId: id }),
      );
    const skip = (device: Device, id: string) =>
      device.editPlan('plan', (plan) => skipSession(plan, id, NOW));

    beforeEach(async () => {
      await phone.save(...started('plan'));
      await syncAll(phone, tablet);
    });

    test('a session logged on one and later skipped on the other ends up done', async () => {
      await logSession(phone, 'plan-1');
      await moment();
      await skip(tablet, 'plan-1');
      await syncAll(phone, tablet);
      expect(phone.records.planSession['plan-1']).toMatchObject({
        status: 'done',
        logId: 'plan-1',
      });
    });

    test('a session logged on one and later dropped by the other comes back done, with its workout', async () => {
      await logSession(phone, 'plan-2');
      await moment();
      await tablet.editPlan('plan', (plan) => abandonPlan(plan, '2027-01-01'));
      await syncAll(phone, tablet);
      expect(Object.values(phone.records.planSession)).toMatchObject([
        { id: 'plan-2', status: 'done' },
      ]);
      expect(Object.keys(phone.records.workout)).toEqual(['plan-workout-2']);
      expect(phone.activePlanIds).toEqual([]);
    });

    test('when each closes half of the sessions, the plan is completed', async () => {
      for (const id of ['plan-1', 'plan-2']) await logSession(phone, id);
      for (const id of ['plan-3', 'plan-4']) await skip(tablet, id);
      await syncAll(phone, tablet);
      expect(phone.records.planEnrollment.plan.status).toBe('completed');
    });

    test('a repair does not undo an edit that has yet to arrive', async () => {
      await phone.save(logChange({ sessionId: 'plan-1' }));
      await athlete.push(phone.store.toUpload);
      const session = { ...phone.records.planSession['plan-1'], scheduledDate: '2027-01-05' };
      await phone.save({ type: 'planSession', record: session });
      await moment();
      await syncAll(tablet, phone);
      expect(tablet.records.planSession['plan-1']).toMatchObject({
        status: 'done',
        scheduledDate: '2027-01-05',
      });
    });
  });
});

test('after a restore from backup, devices upload what the server lacks, though it has moved on', async () => {
  await phone.save(titled('Before the backup'));
  await phone.sync();
  const restore = await server.backUp();
  await phone.save(titled('After the backup'), logChange({ id: 'lost' }));
  await phone.sync();
  await restore();
  await tablet.save(...manyLogs(5));
  await syncAll(tablet, phone);

  const newPhone = await syncedDevice(athlete);
  expect(newPhone.records.workout.workout.title).toBe('After the backup');
  expect(newPhone.logIds).toEqual(['log-0', 'log-1', 'log-2', 'log-3', 'log-4', 'lost']);
  expect(phone.logIds).toEqual(newPhone.logIds);
});

test('2,000 logs of 50 splits reach a new device and all reload; its start reads under 0.5% of the store', async () => {
  await phone.save({ type: 'profile', record: aProfile() }, ...started('plan'), ...manyLogs(2000));
  await phone.sync();
  await tablet.sync();
  const stored = [...tablet.disk.entries.values()].join('').length;

  const reopened = new Device(athlete, tablet.disk);
  reopened.disk.charsRead = 0;
  await reopened.launch();
  expect(reopened.disk.charsRead).toBeLessThan(stored / 200);
  expect(reopened.records.historyLoaded).toBe(false);
  expect(Object.keys(reopened.records.planSession)).toHaveLength(4);
  expect(reopened.records.logs[0].id).toBe('log-0');

  await reopened.store.loadHistory();
  const logs = await reopened.store.loadLogs(reopened.logIds);
  expect(logs.flatMap(({ splits }) => splits)).toHaveLength(100_000);
});
