import { readFileSync } from 'node:fs';
import { recordSchemas } from '@hyrox/domain/model/records';
import { reschedulePlan } from '@hyrox/domain/plan/rebuild';
import { summariseLog } from '@hyrox/domain/log/logSummary';
import { planOf } from '@hyrox/domain/sync/repairs';
import { beforeEach, describe, expect, test } from 'vitest';
import { TABLE_TYPES } from '../frontend/services/storage/recordIndex';
import { Device } from './support/device';
import { MemoryDisk } from './support/memoryDisk';
import { startRealApi } from './support/realApi';

// Each sample is a phone's storage as a release left it. Never edit one: if a test here fails, the
// change needs a new store version, a migration and a sample of its own.

const VERSIONS = [1];
const USER_ID = 'user-2';

describe.each(VERSIONS)('a phone’s data from store version %i', (version) => {
  let phone: Device;
  beforeEach(async () => {
    const sample = readFileSync(new URL(`frozen/phone-v${version}.json`, import.meta.url), 'utf8');
    phone = new Device({ userId: USER_ID, token: '' }, new MemoryDisk(JSON.parse(sample)));
    await phone.launch();
  });

  test('opens on its profile and plan, which can still be rebuilt', () => {
    const { profile, planEnrollment } = phone.records;
    expect(profile).toMatchObject({ level: 'beginner', fiveKmSec: 1680 });
    const plan = planOf(phone.records, planEnrollment.plan);
    expect(plan.sessions.filter(({ status }) => status === 'done')).toMatchObject([
      { logId: 'unsynced' },
    ]);
    expect(Object.keys(plan.workouts)).toHaveLength(plan.sessions.length);

    const origin = { userId: USER_ID, now: '2025-03-06T09:00:00.000Z', newId: () => 'new' };
    const later = reschedulePlan(plan, { raceDate: '2025-04-19' }, profile, '2025-03-06', origin);
    expect(later.sessions.at(-1)).toMatchObject({ kind: 'race', scheduledDate: '2025-04-19' });
  });

  test('holds records of today’s shape, and the summaries that today’s code would make', async () => {
    await phone.store.loadHistory();
    const { records } = phone;
    for (const type of TABLE_TYPES) {
      const held = type === 'profile' ? [records.profile] : Object.values(records[type]);
      expect(held.length).toBeGreaterThan(0);
      expect(held.map((record) => recordSchemas[type].parse(record))).toEqual(held);
    }
    const logs = await phone.store.loadLogs([
      'unsynced',
      'refused',
      'deleted',
      'february',
      'january',
    ]);
    expect(logs.map(({ id }) => id)).toEqual(['unsynced', 'refused', 'february', 'january']);
    expect(records.logs).toEqual(logs.map(summariseLog));
  });

  test('uploads to today’s server, all but the record that was set aside', async () => {
    const server = await startRealApi();
    try {
      const athlete = await server.signIn();
      phone.signIn.token = athlete.token;
      await phone.sync();
      const { changes } = await athlete.pullAll();
      const logs = changes.filter(({ type, record }) => type === 'workoutLog' && !record.deleted);
      expect(logs.map(({ record }) => record.id).sort()).toEqual([
        'february',
        'january',
        'unsynced',
      ]);
      expect(phone.view.outbox).toMatchObject([{ change: { record: { id: 'refused' } } }]);
    } finally {
      await server.close();
    }
  });
});
