import { runningOf } from '@hyrox/domain/athlete/running';
import { shiftDay } from '@hyrox/domain/calendar/days';
import { keepSession } from '@hyrox/domain/plan/sessionActs';
import { beforeEach, describe, expect, test } from 'vitest';
import { planRecords } from '../domain/test/support/livedPlan';
import { configureApi } from '../frontend/services/api/client';
import { AccountFolder } from '../frontend/services/storage/accountFolder';
import { STORE_VERSION } from '../frontend/services/storage/layout';
import { FakeApi } from '../frontend/test/support/fakeApi';
import {
  aProfile,
  aShortPlan,
  aWorkout,
  logChange,
  manyLogs,
} from '../frontend/test/support/records';
import { Device, syncAll, syncedDevice } from './support/device';

let api: FakeApi, phone: Device;
const keyEnding = (end: string) => [...phone.disk.entries.keys()].find((key) => key.endsWith(end));

beforeEach(async () => {
  api = new FakeApi();
  configureApi({ adapter: api.adapter });
  phone = await syncedDevice(api.signIn('sam@example.test'));
  await phone.save({ type: 'profile', record: aProfile() });
});

test('a write that the device refuses is reported, shows nothing, and can be repeated', async () => {
  phone.disk.writesLeft = 0;
  await expect(phone.save(logChange())).rejects.toThrow(/Not saved.*storage is full/);
  expect(phone.logIds).toEqual([]);
  phone.disk.writesLeft = Infinity;
  await phone.save(logChange());
  expect(phone.logIds).toEqual(['log']);
});

test('another account on the same device reads and uploads none of it', async () => {
  await phone.save(logChange());
  const other = await new Device(api.signIn('kim@example.test'), phone.disk).launch();
  await other.sync();
  expect(other.records.profile).toBeUndefined();
  expect(await other.store.loadLogs(['log'])).toEqual([]);
  expect(api.account('kim@example.test').stored('workoutLog')).toEqual([]);
});

test('a plan started just before a kill is there at the next start', async () => {
  await phone.sync();
  await phone.launch();
  await phone.save(...planRecords(aShortPlan('plan')));
  await phone.launch();
  expect(phone.records.historyLoaded).toBe(false);
  expect(phone.plan.sessions).toHaveLength(4);
});

test('a damaged entry costs only itself, and a lost start list costs nothing', async () => {
  await phone.save(logChange(), { type: 'workout', record: aWorkout() });
  await phone.sync();
  phone.disk.entries.set(keyEnding('workout/workout'), '{"type":"wor');
  phone.disk.entries.delete(keyEnding('/start'));
  await phone.launch();
  expect(phone.records.profile.displayName).toBe('Sam');
  expect(phone.logIds).toEqual(['log']);
});

test('data from a newer version of the app is refused and left as it is', async () => {
  phone.disk.entries.set(keyEnding('/meta'), JSON.stringify({ version: STORE_VERSION + 1 }));
  const before = new Map(phone.disk.entries);
  await expect(phone.launch()).rejects.toThrow('Update the app');
  expect(phone.disk.entries).toEqual(before);
});

test('a sync with nothing new leaves what screens hold untouched', async () => {
  await phone.save(logChange(), ...planRecords(aShortPlan('plan')));
  await phone.sync();
  const before = phone.records;
  await phone.sync();
  for (const table of Object.keys(before)) expect(phone.records[table]).toBe(before[table]);
});

describe('two browser tabs over one store', () => {
  let otherTab: Device;
  beforeEach(async () => void (otherTab = await new Device(phone.signIn, phone.disk).launch()));

  test('both keep what they save', async () => {
    await Promise.all([phone.save(logChange({ id: 'a' })), otherTab.save(logChange({ id: 'b' }))]);
    await Promise.all([phone.sync(), otherTab.sync()]);
    await phone.store.reload();
    expect(phone.logIds).toEqual(['a', 'b']);
    expect(api.account('sam@example.test').stored('workoutLog')).toHaveLength(2);
  });

  test('a download that outlives a sign-out in the other tab leaves no gap for the next sign-in', async () => {
    await phone.save(...manyLogs(3));
    await phone.sync();
    phone.network = async (send) => {
      await new AccountFolder(phone.disk, phone.signIn.userId).erase('');
      return send();
    };
    await phone.sync();
    await otherTab.launch();
    expect(otherTab.view.lastSyncAt).toBeUndefined();
    await otherTab.sync();
    expect(otherTab.logIds).toHaveLength(3);
  });
});

test('a save made while a download is stored but not yet shown does not undo that download', async () => {
  await phone.sync();
  const tablet = await syncedDevice(phone.signIn);
  await tablet.save({ type: 'profile', record: { ...tablet.records.profile, fiveKmSec: 1500 } });
  await tablet.sync();
  await phone.store.applyPulled(api.account('sam@example.test').pull('').changes, 'other', {});
  await phone.save({ type: 'profile', record: { ...phone.records.profile, displayName: 'Ada' } });
  expect(phone.records.profile).toMatchObject({ displayName: 'Ada', fiveKmSec: 1500 });
});

test('bookkeeping does not bring back a log that the athlete deleted', async () => {
  await phone.save(logChange({ deleted: true }));
  await phone.store.save([], [logChange({ updatedAt: new Date(Date.now() + 1000).toISOString() })]);
  expect(phone.logIds).toEqual([]);
});

test('a first download that does not fit leaves out older logs, until there is room', async () => {
  const daysAgo = (days: number) => new Date(Date.now() - days * 86_400_000).toISOString();
  const logs = manyLogs(700).map(({ record }, days) =>
    logChange({ ...record, startedAt: daysAgo(days) }),
  );
  for (const log of logs.toReversed()) api.account('sam@example.test').push(log);
  await phone.save({ type: 'workout', record: aWorkout() });
  await phone.sync();

  const small = await new Device(phone.signIn).launch();
  small.disk.maxChars = [...phone.disk.entries.values()].join('').length * 0.45;
  await small.sync();
  await small.save(logChange({ id: 'new' }));
  await small.sync();
  expect(small.records).toMatchObject({
    profile: { displayName: 'Sam' },
    workout: { workout: {} },
  });
  expect(small.view).toMatchObject({ outbox: [], logsFrom: expect.any(String) });
  expect(await small.store.loadLogs(['new', 'log-0', 'log-182', 'log-365'])).toHaveLength(3);

  small.disk.maxChars = Infinity;
  await small.store.startOver();
  await small.sync();
  expect([small.logIds.length, small.view.logsFrom]).toEqual([701, undefined]);
});

test('several changes to one record in one save follow each other', async () => {
  const workout = (fields) => ({ type: 'workout', record: aWorkout(fields) }) as const;
  await phone.store.save([], [workout({ title: 'Created' }), workout({ title: 'Noted' })]);
  expect(phone.records.workout.workout.title).toBe('Noted');
  await phone.save(workout({ title: 'First' }), workout({ title: 'Second' }));
  expect(phone.records.workout.workout.title).toBe('Second');
});

test('deleting a log on one device puts the other’s paces and plan back as they were', async () => {
  const { today } = phone;
  await phone.startPlan('plan', { startDate: today, raceDate: shiftDay(today, 40) });
  await phone.sync();
  const tablet = await syncedDevice(phone.signIn);
  const shown = ({ plan }: Device) => ({
    fiveKmSec: runningOf(plan.inputs.trainee).fiveKmSec,
    sessions: plan.sessions.map(({ id, scheduledDate, status, workoutId }) => {
      return { id, scheduledDate, status, blocks: plan.workouts[workoutId].blocks };
    }),
  });
  const before = shown(tablet);
  const sessionId = before.sessions[0].id;
  const splits = [{ ...logChange().record.splits[0], distanceM: 5000, elapsedSec: 1260 }];
  const log = logChange({ sessionId, kind: 'benchmark', startedAt: phone.origin.now, splits });
  await phone.act(keepSession(sessionId));
  await phone.save(log);
  await syncAll(phone, tablet);
  expect(shown(tablet).fiveKmSec).toBeLessThan(before.fiveKmSec);
  expect(shown(tablet).sessions[0].status).toBe('done');

  await phone.save(logChange({ ...log.record, deleted: true }));
  await syncAll(phone, tablet);
  const after = shown(tablet);
  expect(after.fiveKmSec).toBe(before.fiveKmSec);
  expect(after.sessions).toEqual(before.sessions);
});
