import { readFileSync } from 'node:fs';
import { summariseLog } from '@hyrox/domain/log/logSummary';
import { recordSchemas } from '@hyrox/domain/model/records';
import { changeRace } from '@hyrox/domain/plan/changeRace';
import { planUpgrades } from '@hyrox/domain/plan/upgrade';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startFrozenServer } from '../backend/test/support/frozenServer';
import { configureApi } from '../frontend/services/api/client';
import { TABLE_TYPES } from '../frontend/services/storage/recordIndex';
import { Device, syncedDevice } from './support/device';
import { MemoryDisk } from './support/memoryDisk';

// Each sample is a phone's storage as a release left it. Never edit one: if a test here fails, the
// change needs a new store version, a migration and a sample of its own.

const sampleOf = (name: string): Record<string, string> =>
  JSON.parse(readFileSync(new URL(`frozen/${name}.json`, import.meta.url), 'utf8'));

function phoneWith(name: string, today: string, token = '') {
  const sample = sampleOf(name);
  const [, userId] = Object.keys(sample)
    .find((key) => key.endsWith('/meta'))
    .split('/');
  const phone = new Device({ userId, token }, new MemoryDisk(sample));
  phone.clock = () => Date.parse(`${today}T12:00:00Z`);
  return phone;
}

const upgradePlans = (phone: Device) =>
  phone.store.save([], planUpgrades(phone.plan.inputs, phone.origin));

let server, athlete;
beforeAll(async () => {
  ({ server, athlete } = await startFrozenServer('release-1-mid-plan'));
  configureApi({ baseURL: server.url, adapter: 'http' });
});
afterAll(() => server.close());

describe.each([
  ['phone-v1', ['unsynced', 'refused', 'february', 'january']],
  ['phone-v1-mid-plan', ['waiting', 'logged']],
])('%s', (name, logIds) => {
  const summariesOf = async (phone: Device) =>
    (await phone.store.loadLogs(logIds)).map(summariseLog);

  test('opens with every record and slot as it was, and the summaries that today’s code makes', async () => {
    const phone = await phoneWith(name, '2025-03-13').launch();
    expect(phone.records.logs).toEqual(await summariesOf(phone));
    await phone.store.loadHistory();
    for (const type of TABLE_TYPES) {
      const held =
        type === 'profile' ? [phone.records.profile] : Object.values(phone.records[type]);
      for (const record of held)
        expect(recordSchemas[type].safeParse(record).error).toBeUndefined();
    }
    const kept = Object.entries(sampleOf(name)).filter(([key]) =>
      /\/(synced|outbox|slots)\//.test(key),
    );
    expect(kept.filter(([key, text]) => phone.disk.entries.get(key) !== text)).toEqual([]);
    expect([...phone.disk.entries.keys()].filter((key) => key.includes('/months/'))).toEqual([]);
    expect(phone.disk.entries.get(`account/${phone.signIn.userId}/meta`)).toContain('"version":2');
  });

  test.each([0, 1, 2])(
    'loses no log when the upgrade is killed after %i writes',
    async (writes) => {
      const phone = phoneWith(name, '2025-03-13');
      phone.disk.writesLeft = writes;
      await expect(phone.launch()).rejects.toThrow();
      phone.disk.writesLeft = Infinity;
      await (await phone.launch()).store.loadHistory();
      expect(phone.records.logs).toEqual(await summariesOf(phone));
    },
  );
});

test('the first sample uploads to today’s server, all but the record that was set aside', async () => {
  const other = await server.signIn();
  const phone = await phoneWith('phone-v1', '2025-03-06', other.token).launch();
  await phone.sync();
  expect((await syncedDevice(other)).logIds).toEqual(['february', 'january', 'unsynced']);
  expect(phone.view.outbox).toMatchObject([{ change: { record: { id: 'refused' } } }]);
});

describe('a phone in mid-plan', () => {
  const open = () => phoneWith('phone-v1-mid-plan', '2025-03-13', athlete.token).launch();

  function expectEveryAct({ plan }: Device) {
    const on = (day: string) => plan.sessions.find((each) => each.id === `plan-2025-03-${day}`);
    expect(['04', '06', '08', '11', '22'].map((day) => on(day).status)).toEqual([
      'done',
      'done',
      'skipped',
      'done',
      'skipped',
    ]);
    expect(plan.workouts[on('15').workoutId].title).toBe('My own Saturday');
    expect(on('18').scheduledDate).toBe('2025-03-17');
    expect(on('20').tweaks).toEqual({ maxMin: 30 });
    const timeOff = plan.sessions.filter(({ scheduledDate }) => /03-2[4-6]/.test(scheduledDate));
    expect(timeOff.filter(({ status }) => status !== 'skipped')).toEqual([]);
    expect(plan.inputs.profile).toMatchObject({ displayName: 'Ada L', fiveKmSec: 1680 });
  }

  test('shows the same 18 sessions, and turns its bare tick into a log', async () => {
    const phone = await open();
    expectEveryAct(phone);
    await upgradePlans(phone);
    expectEveryAct(phone);
    expect(phone.plan.sessions).toHaveLength(18);
    expect(phone.logIds).toEqual(['logged', 'plan-2025-03-06-tick', 'waiting']);
    expect(phone.plan.enrollment.template).toBeUndefined();
  });

  test('keeps every act when its race moves, and the editor’s program is laid out again', async () => {
    const phone = await open();
    await upgradePlans(phone);
    await phone.act(changeRace({ raceDate: '2025-04-26' }));
    expectEveryAct(phone);
    expect(phone.plan.sessions.at(-1)).toMatchObject({ kind: 'race', scheduledDate: '2025-04-26' });
  });

  test('keeps its waiting acts, though a new device upgrades the plan on the server first', async () => {
    const tablet = await syncedDevice(athlete);
    const phone = await open();
    tablet.clock = phone.clock;
    await upgradePlans(tablet);
    await tablet.sync();
    await phone.sync();
    await upgradePlans(phone);
    await phone.sync();
    await tablet.sync();
    for (const device of [phone, tablet]) {
      expectEveryAct(device);
      expect([device.logIds.length, device.view.outbox]).toEqual([3, []]);
    }
  });

  test('has a server that still offers the editor’s own program', async () => {
    const { template } = (await athlete.call('GET /templates/club-open-8w')).body;
    expect(template.sessions[1].workoutSpec.title).toBe('Club circuit');
  });
});
