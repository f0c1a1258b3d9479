import { RECORD_TYPES } from '@hyrox/domain/model/vocabulary';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { signedIn } from './support/caller';
import { change, idsOf, logs, stamp } from './support/records';
import { startServerProcess } from './support/serverProcess';
import { createTestDatabase } from './support/testDatabase';

let database;
let copies = [];
let turn = 0;

// On PostgreSQL two processes start at once on the empty database, and take requests in turn.
beforeAll(async () => {
  database = await createTestDatabase();
  const count = database.environment.DATABASE_URL ? 2 : 1;
  copies = await Promise.all(
    Array.from({ length: count }, () => startServerProcess(database.environment)),
  );
});
afterAll(async () => {
  for (const copy of copies) await copy.stop();
  await database.remove();
});

const nextUrl = () => copies[turn++ % copies.length].url;
const signIn = async () => signedIn(nextUrl, await copies[0].signIn());
const statuses = (results) => results.map(({ status }) => status);
const version = (seconds, fields) =>
  change('workout', { id: 'w', updatedAt: stamp(seconds), ...fields });
const inMinutes = (minutes) => new Date(Date.now() + minutes * 60_000).toISOString();

describe('pushing', () => {
  it("stores every kind of record when it holds only the specification's fields", async () => {
    const ada = await signIn();
    const changes = RECORD_TYPES.map((type) => change(type, { id: 'same' }));
    expect(statuses(await ada.push(changes))).toEqual(changes.map(() => 'stored'));
    expect((await ada.pull()).changes).toMatchObject(changes);
  });

  it('reads null in an optional field as absent', async () => {
    const ada = await signIn();
    const split = { blockOrder: 0, round: 1, itemIndex: 0, elapsedSec: 61.5 };
    await ada.push(logs(1, { rpe: null, notes: null, splits: [{ ...split, distanceM: null }] }));
    const [{ record }] = (await ada.pull()).changes;
    expect(record).not.toHaveProperty('rpe');
    expect(record.splits).toEqual([split]);
  });

  it('gives text back exactly, with markup, NUL and half an emoji', async () => {
    const ada = await signIn();
    const text = `<b>"Tough"</b> it's 🏋️\nline \0 \ud83d \\u0000 %_ end`;
    await ada.push([...logs(1, { notes: text }), change('supportMessage', { body: text })]);
    const [log, message] = (await ada.pull()).changes;
    expect([log.record.notes, message.record.body]).toEqual([text, text]);
  });

  it('stores 49 of 50 and says what is wrong with the other', async () => {
    const ada = await signIn();
    const changes = logs(50);
    changes[20].record.rpe = 11;
    const results = await ada.push(changes);
    expect(results.map(({ id }) => id)).toEqual(idsOf(changes));
    expect(results[20]).toMatchObject({ status: 'rejected', code: 'invalid' });
    expect(results[20].reason).toMatch(/^rpe: .*10/);
    expect(idsOf((await ada.pull()).changes)).toEqual(idsOf(changes.toSpliced(20, 1)));
  });

  it('rejects each malformed change on its own', async () => {
    const ada = await signIn();
    const bad = [
      null,
      'text',
      { type: 'medal', record: { id: 'a' } },
      { type: 'workout' },
      change('workout', { id: 7 }),
      change('workout', { id: 'a\0' }),
      change('workout', { id: 'a\ud83d' }),
      change('workout', { updatedAt: 'yesterday' }),
      change('workout', { title: 'a'.repeat(121) }),
      change('workout', { blocks: JSON.parse('['.repeat(2000) + ']'.repeat(2000)) }),
      change('profile', { later: 'x'.repeat(1_500_000) }),
    ];
    const results = await ada.push([...bad, change('workout')]);
    expect(statuses(results)).toEqual([...bad.map(() => 'rejected'), 'stored']);
    expect(results.at(-2).reason).toBe('A record can be at most 1.5 MB.');
  });

  it('keeps fields that it does not know, at any depth', async () => {
    const ada = await signIn();
    const split = { blockOrder: 0, round: 1, itemIndex: 0, elapsedSec: 61, cadence: 172 };
    await ada.push(logs(1, { weather: { tempC: 4 }, splits: [split] }));
    expect((await ada.pull()).changes).toMatchObject([
      { record: { weather: { tempC: 4 }, splits: [split] } },
    ]);
  });

  it('takes the owner from the token', async () => {
    const [ada, bo] = [await signIn(), await signIn()];
    await ada.push([change('workout', { ownerId: bo.userId }), ...logs(1, { userId: bo.userId })]);
    const [workout, log] = (await ada.pull()).changes;
    expect([workout.record.ownerId, log.record.userId]).toEqual([ada.userId, ada.userId]);
    expect((await bo.pull()).changes).toEqual([]);
  });

  it('replaces more large records in one small batch than it reads at once', async () => {
    const ada = await signIn();
    const large = logs(5, { later: 'x'.repeat(900_000) });
    await ada.push(large);
    const small = large.map(({ record: { id } }) =>
      change('workoutLog', { id, updatedAt: stamp(1) }),
    );
    expect(statuses(await ada.push(small))).toEqual(Array(5).fill('stored'));
    expect((await ada.pull()).changes).toMatchObject(small);
  });

  it('refuses a batch of 501, and stores none of it', async () => {
    const ada = await signIn();
    const { status, body } = await ada.call('POST /sync', { changes: logs(501) });
    expect([status, body.error.message]).toEqual([413, 'Send at most 500 changes at a time.']);
    expect((await ada.pull()).changes).toEqual([]);
    expect(await ada.push([])).toEqual([]);
  });
});

describe('conflicts', () => {
  it('go to the latest stamp, whichever arrives first and also within one batch', async () => {
    const ada = await signIn();
    await ada.push([version(2, { title: 'second' })]);
    const results = await ada.push([version(1), version(4, { title: 'last' }), version(3)]);
    expect(statuses(results)).toEqual(['superseded', 'stored', 'superseded']);
    expect((await ada.pull()).changes).toMatchObject([{ record: { title: 'last' } }]);
  });

  it('are settled fact by fact, so an earlier change to another answer is stored too', async () => {
    const ada = await signIn();
    const answer = (seconds, field, value) =>
      change('profile', {
        id: 'p',
        [field]: value,
        updatedAt: stamp(seconds),
        stamps: { '*': stamp(0), [field]: stamp(seconds) },
      });
    const uploads = [answer(3, 'goalSec', 5400), answer(2, 'quiet', true), answer(1, 'goalSec', 1)];
    expect(statuses(await ada.push(uploads))).toEqual(['stored', 'stored', 'superseded']);
    expect((await ada.pull()).changes).toMatchObject([{ record: { goalSec: 5400, quiet: true } }]);
  });

  it('end the same way for equal stamps in either order', async () => {
    const tied = [version(1, { title: 'A' }), version(1, { title: 'B' })];
    for (const order of [tied, tied.toReversed()]) {
      const ada = await signIn();
      for (const each of order) await ada.push([each]);
      expect((await ada.pull()).changes).toMatchObject([{ record: { title: 'B' } }]);
    }
  });

  it('do not bring a deleted record back with an older edit', async () => {
    const ada = await signIn();
    await ada.push([version(2, { deleted: true })]);
    expect(statuses(await ada.push([version(1), version(2)]))).toEqual([
      'superseded',
      'superseded',
    ]);
    expect((await ada.pull()).changes).toMatchObject([{ record: { deleted: true } }]);
  });

  it('cannot be won for good by a clock that runs ahead', async () => {
    const ada = await signIn();
    const [ahead] = await ada.push([version(0, { updatedAt: inMinutes(10) })]);
    expect(ahead).toMatchObject({ status: 'rejected', code: 'clock_ahead' });
    expect(statuses(await ada.push([version(0, { updatedAt: inMinutes(4) })]))).toEqual(['stored']);
  });

  it('leave the latest of many writes sent at once', async () => {
    const ada = await signIn();
    await Promise.all([3, 9, 1, 12, 7, 11, 2, 10, 5].map((at) => ada.push([version(at)])));
    expect((await ada.pull()).changes).toMatchObject([{ record: { updatedAt: stamp(12) } }]);
  });
});

describe('pulling', () => {
  it('finds nothing new after a retry', async () => {
    const ada = await signIn();
    const changes = logs(3);
    await ada.push(changes);
    const { cursor } = await ada.pull();
    expect(statuses(await ada.push(changes))).toEqual(['stored', 'stored', 'stored']);
    expect(await ada.pull(cursor)).toEqual({
      changes: [],
      cursor,
      hasMore: false,
      serverTime: expect.any(String),
    });
  });

  it('brings a log made at 09:00 and uploaded at 11:00 to a device that synced at 10:00', async () => {
    const ada = await signIn();
    await ada.push(logs(1, { updatedAt: stamp(3600) }));
    const { cursor } = await ada.pull();
    const late = logs(1, { updatedAt: stamp(0) });
    await ada.push(late);
    expect(idsOf((await ada.pull(cursor)).changes)).toEqual(idsOf(late));
  });

  it('carries on from the cursor of an empty account', async () => {
    const ada = await signIn();
    const { cursor } = await ada.pull();
    await ada.push(logs(1));
    const next = await ada.pull(cursor);
    expect([next.changes.length, next.reset]).toEqual([1, undefined]);
  });

  it('pages by 500 in the order stored, and includes an edit made between pages', async () => {
    const ada = await signIn();
    const changes = logs(700);
    await ada.push(changes.slice(0, 350));
    await ada.push(changes.slice(350));
    const first = await ada.pull();
    expect([idsOf(first.changes), first.hasMore]).toEqual([idsOf(changes.slice(0, 500)), true]);
    const edit = change('workoutLog', { ...changes[0].record, updatedAt: stamp(1) });
    await ada.push([edit]);
    const second = await ada.pull(first.cursor);
    expect(idsOf(second.changes)).toEqual(idsOf([...changes.slice(500), edit]));
    expect(second.hasMore).toBe(false);
  });

  it('ends a page at about 1 MB', async () => {
    const ada = await signIn();
    const split = {
      blockOrder: 0,
      round: 1,
      itemIndex: 0,
      elapsedSec: 1,
      exerciseId: 'x'.repeat(97),
    };
    // About 510 kB each, so the second is the one that crosses the size.
    await ada.push(logs(3, { splits: Array(3000).fill(split) }));
    const first = await ada.pull();
    expect([first.changes.length, first.hasMore]).toEqual([2, true]);
    expect((await ada.pull(first.cursor)).changes).toHaveLength(1);
  });

  it('misses nothing that is written while it reads', async () => {
    const ada = await signIn();
    const batches = Array.from({ length: 40 }, (_, index) => logs(1 + (index % 5) * 8));
    let writing = true;
    const writers = Promise.all(batches.map(ada.push)).finally(() => (writing = false));
    const seen = [];
    for (let cursor = '', last = false; !last;) {
      last = !writing;
      const pulled = await ada.pullAll(cursor);
      seen.push(...idsOf(pulled.changes));
      cursor = pulled.cursor;
    }
    await writers;
    expect(seen.sort()).toEqual(idsOf(batches.flat()).sort());
  });

  it.each(['nonsense', '1.unknown', '9'.repeat(30), '1.\0', '2025-03-03T09:00:00Z'])(
    'starts over for the cursor %j',
    async (cursor) => {
      const ada = await signIn();
      await ada.push(logs(2));
      const page = await ada.pull(cursor);
      expect([page.reset, page.changes.length]).toEqual([true, 2]);
    },
  );
});
