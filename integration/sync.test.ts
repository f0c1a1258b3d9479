import { shiftDay } from '@hyrox/domain/calendar/days';
import { changeRace } from '@hyrox/domain/plan/changeRace';
import { replacedPlans } from '@hyrox/domain/plan/derivePlan';
import { abandonPlan, answerReview, changeProfile } from '@hyrox/domain/plan/planActs';
import { editSession, skipSession, tickSession } from '@hyrox/domain/plan/sessionActs';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { planRecords } from '../domain/test/support/livedPlan';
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
const offline = new ApiError('offline', 'offline', 'Lost on the way.');
const titled = (title: string) => ({ type: 'workout', record: aWorkout({ title }) }) as const;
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

describe('one plan on two offline devices', () => {
  const today = new Date().toISOString().slice(0, 10);
  const dates = { startDate: today, raceDate: shiftDay(today, 40) };
  const sessionOn = (device: Device, id: string) =>
    device.plan.sessions.find((each) => each.id === id);
  let first: string, second: string;

  beforeEach(async () => {
    await phone.save({ type: 'profile', record: aProfile() });
    await phone.startPlan('plan', dates);
    await syncAll(phone, tablet);
    [first, second] = phone.plan.sessions.map(({ id }) => id);
  });

  test('an edit and a tick stay when the other then changes kit and session length', async () => {
    await phone.act(editSession(first, aWorkout({ title: 'My own' })));
    await phone.act(tickSession(second));
    await tablet.act(
      changeProfile((profile) => ({ ...profile, equipment: [], defaultDurationMin: 30 })),
    );
    await syncAll(phone, tablet);
    for (const device of [phone, tablet]) {
      expect(device.plan.workouts[sessionOn(device, first).workoutId].title).toBe('My own');
      expect(sessionOn(device, second).status).toBe('done');
      expect(device.records.profile.defaultDurationMin).toBe(30);
    }
  });

  test('a moved race stays when the other then dismisses the weekly review', async () => {
    const raceDate = shiftDay(today, 54);
    await phone.act(changeRace({ raceDate }));
    await moment();
    await tablet.act(answerReview(1));
    await syncAll(phone, tablet);
    for (const { plan } of [phone, tablet]) {
      expect(plan.enrollment).toMatchObject({ raceDate, reviewedWeeks: [1] });
    }
  });

  test('a session ticked on one and later skipped on the other is done', async () => {
    await phone.act(tickSession(first));
    await moment();
    await tablet.act(skipSession(first));
    await syncAll(phone, tablet);
    expect(sessionOn(tablet, first).status).toBe('done');
  });

  test('a session ticked on one keeps its log and workout when the other abandons the plan', async () => {
    await phone.act(tickSession(second));
    await tablet.act(abandonPlan);
    await syncAll(phone, tablet);
    const { logs, planSession, workout } = tablet.records;
    expect([tablet.plan, logs.length]).toEqual([undefined, 1]);
    expect(workout[planSession[logs[0].sessionId].workoutId]).toBeDefined();
  });

  test('when each closes half of the sessions, the plan is completed', async () => {
    for (const [at, { id, kind }] of phone.plan.sessions.entries()) {
      if (at % 2 === 0 && kind !== 'race') await phone.act(tickSession(id));
      else await tablet.act(skipSession(id));
    }
    await syncAll(phone, tablet);
    expect(phone.plan.enrollment.status).toBe('completed');
  });

  test('when each starts another plan, the later stays, all logs stay, and both can say so', async () => {
    await phone.startPlan('z-earlier', dates);
    await phone.act(tickSession(phone.plan.sessions[0].id));
    await tablet.startPlan('later', dates);
    await syncAll(tablet, phone);
    for (const device of [phone, tablet]) {
      expect([device.plan.enrollment.id, device.logIds.length]).toEqual(['later', 1]);
      expect(replacedPlans(device.records)).toMatchObject([{ id: 'z-earlier' }]);
    }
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
  await phone.save(
    { type: 'profile', record: aProfile() },
    ...planRecords(aShortPlan('plan')),
    ...manyLogs(2000),
  );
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
