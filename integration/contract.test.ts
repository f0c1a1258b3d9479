import { randomUUID } from 'node:crypto';
import * as shapes from '@hyrox/domain/model/api';
import { MAX_SYNC_CHANGES } from '@hyrox/domain/model/limits';
import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { printedCode } from '../backend/test/support/caller';
import * as auth from '../frontend/services/api/authApi';
import { call, configureApi, setBearer } from '../frontend/services/api/client';
import * as races from '../frontend/services/api/racesApi';
import { postSupportMessage } from '../frontend/services/api/supportApi';
import { syncApiFor } from '../frontend/services/api/syncApi';
import { fetchTemplate, fetchTemplates } from '../frontend/services/api/templatesApi';
import { FakeApi } from '../frontend/test/support/fakeApi';
import { aLog, aWorkout, logChange } from '../frontend/test/support/records';
import { startRealApi } from './support/realApi';

const APIS = {
  async fake() {
    const api = new FakeApi();
    configureApi({ adapter: api.adapter });
    return { codeFor: (email) => api.codes.get(email), close() {} };
  },
  async real() {
    const server = await startRealApi();
    return { codeFor: (email) => printedCode(server.lines, email), close: server.close };
  },
};

const workout = (fields) => ({ type: 'workout', record: aWorkout(fields) }) as const;
const refused = (status: number, code: string) => ({ kind: 'refused', status, code });
const statusesOf = ({ results }) => results.map(({ status, code }) => code ?? status);

describe.each(Object.keys(APIS))('the %s API, through the app’s client', (name) => {
  let api, me, sync, onRefused;

  async function signIn(email = `${randomUUID()}@example.test`) {
    await auth.requestCode(email);
    return auth.verifyCode(email, api.codeFor(email));
  }

  beforeAll(async () => void (api = await APIS[name]()));
  afterAll(() => api.close());
  beforeEach(async () => {
    me = await signIn();
    sync = syncApiFor(me.token);
    onRefused = vi.fn();
    setBearer({ token: me.token, onRefused });
  });

  describe('accounts', () => {
    test('says how codes are delivered, the same for any address', async () => {
      expect(await auth.fetchAuthOptions()).toEqual({ codeDelivery: 'terminal', providers: [] });
      expect(await auth.requestCode(me.email)).toEqual({ codeDelivery: 'terminal' });
      expect(await auth.requestCode('stranger@example.test')).toEqual({ codeDelivery: 'terminal' });
    });

    test('an address with capitals and a space is the same account, and a code works once', async () => {
      const typed = `${me.email.toUpperCase()} `;
      await auth.requestCode(typed);
      const code = api.codeFor(me.email).replace(/^.../, '$& ');
      expect(await auth.verifyCode(typed, code)).toMatchObject({
        userId: me.userId,
        email: me.email,
      });
      await expect(auth.verifyCode(typed, code)).rejects.toMatchObject(
        refused(400, 'invalid_code'),
      );
    });

    test('refuses a malformed address and an unknown social ticket', async () => {
      await expect(auth.requestCode('sam')).rejects.toMatchObject(refused(400, 'invalid_request'));
      await expect(auth.verifySocialTicket('unknown', 'v'.repeat(43))).rejects.toMatchObject(
        refused(400, 'invalid_ticket'),
      );
    });

    test('a token that was signed out gets a 401, which the client reports', async () => {
      await auth.revokeToken(me.token);
      await expect(fetchTemplates()).rejects.toMatchObject(refused(401, 'unauthorized'));
      expect(onRefused).toHaveBeenCalledExactlyOnceWith('unauthorized');
    });

    test('a 401 for an earlier token is not held against the present one', async () => {
      await expect(syncApiFor('earlier').pull('')).rejects.toMatchObject(
        refused(401, 'unauthorized'),
      );
      expect(onRefused).not.toHaveBeenCalled();
    });

    test('after deletion other devices are told so, and the address starts afresh', async () => {
      await sync.push([logChange()]);
      await auth.deleteMe((await signIn(me.email)).token);
      await expect(sync.push([logChange()])).rejects.toMatchObject(refused(401, 'account_deleted'));
      const again = await signIn(me.email);
      expect(again.userId).not.toBe(me.userId);
      expect((await syncApiFor(again.token).pull('')).changes).toEqual([]);
    });
  });

  describe('sync', () => {
    test('gives each record its own result, and the server’s time', async () => {
      await sync.push([workout({ id: 'held', updatedAt: '2025-01-02T00:00:00.000Z' })]);
      const answer = await sync.push([
        logChange(),
        workout({ id: 'held', updatedAt: '2025-01-01T00:00:00.000Z' }),
        { type: 'workoutLog', record: { ...aLog({ id: 'bad' }), rpe: 11 } },
        workout({ id: 'ahead', updatedAt: '2099-01-01T00:00:00.000Z' }),
        { type: 'poem', record: { id: 'odd' } },
      ]);
      expect(statusesOf(answer)).toEqual([
        'stored',
        'superseded',
        'invalid',
        'clock_ahead',
        'invalid',
      ]);
      expect(answer.results.map(({ id }) => id)).toEqual(['log', 'held', 'bad', 'ahead', 'odd']);
      expect(shapes.pushAnswerSchema.safeParse(answer).error).toBeUndefined();
    });

    test('shows a record back with its stamp and the token’s owner, and to nobody else', async () => {
      await sync.push([logChange({ userId: 'someone-else' })]);
      expect((await sync.pull('')).changes).toEqual([logChange({ userId: me.userId })]);
      expect((await syncApiFor((await signIn()).token).pull('')).changes).toEqual([]);
    });

    test('a repeat changes nothing, and a delete comes through as a tombstone', async () => {
      await sync.push([logChange()]);
      const { cursor } = await sync.pull('');
      expect(statusesOf(await sync.push([logChange()]))).toEqual(['stored']);
      expect((await sync.pull(cursor)).changes).toEqual([]);
      await sync.push([logChange({ deleted: true })]);
      expect((await sync.pull(cursor)).changes).toMatchObject([{ record: { deleted: true } }]);
    });

    test('a tie ends the same in either order', async () => {
      const tied = (id, titles) => titles.map((title) => workout({ id, title }));
      await sync.push([...tied('x', ['A', 'B']), ...tied('y', ['B', 'A'])]);
      expect((await sync.pull('')).changes.map(({ record }) => record.title)).toEqual(['B', 'B']);
    });

    test('pages by 500 in commit order, and refuses a larger upload', async () => {
      const changes = Array.from({ length: MAX_SYNC_CHANGES + 1 }, (_, id) =>
        workout({ id: `${id}` }),
      );
      await expect(sync.push(changes)).rejects.toMatchObject(refused(413, 'too_large'));
      await sync.push(changes.slice(1));
      await sync.push(changes.slice(0, 1));
      const first = await sync.pull('');
      expect([first.changes.length, first.hasMore]).toEqual([500, true]);
      expect(await sync.pull(first.cursor)).toMatchObject({
        changes: [{ record: { id: '0' } }],
        hasMore: false,
      });
    });

    test('a cursor that it never gave starts over, and says so', async () => {
      await sync.push([logChange()]);
      expect(await sync.pull('9.unknown')).toMatchObject({
        reset: true,
        changes: [{ type: 'workoutLog' }],
      });
      expect((await sync.pull('')).reset).toBeUndefined();
    });

    test('a support message is one record, however often and by whichever route it comes', async () => {
      const message = { id: 'message', subject: 'Sled', body: 'It is heavy.' };
      await postSupportMessage(message);
      await postSupportMessage(message);
      const [stored] = (await sync.pull('')).changes;
      await sync.push([stored]);
      expect((await sync.pull('')).changes).toMatchObject([
        { type: 'supportMessage', record: message },
      ]);
      await expect(postSupportMessage({ ...message, body: ' ' })).rejects.toMatchObject(
        refused(400, 'invalid_request'),
      );
    });
  });

  describe('content', () => {
    async function eventWithEntries() {
      for (const event of await races.fetchEvents()) {
        if ((await races.fetchStartlist(event.id, 'pb')).total > 0) return event;
      }
    }

    async function wholeStartlist(eventId: string, sort, offset = 0) {
      const { entries, nextOffset } = shapes.startlistPageSchema.parse(
        await races.fetchStartlist(eventId, sort, offset),
      );
      return nextOffset
        ? [...entries, ...(await wholeStartlist(eventId, sort, nextOffset))]
        : entries;
    }

    test('lists programs without their sessions, and gives one whole', async () => {
      const id = 'open-beginner-12w-3d';
      const summary = (await fetchTemplates()).find((each) => each.id === id);
      expect(summary).toMatchObject({ weeks: 12, sessionsPerWeek: 3 });
      expect(summary).not.toHaveProperty('sessions');
      expect((await fetchTemplate(id)).sessions.at(-1).week).toBe(12);
    });

    test('lists upcoming events, soonest first', async () => {
      const { events } = shapes.eventListSchema.parse({ events: await races.fetchEvents() });
      const dates = events.map(({ date }) => date);
      expect(dates).toEqual([...dates].sort());
      expect(await races.fetchEvent(events[0].id)).toEqual(events[0]);
    });

    test('sorts a startlist by personal best with blanks last, or by wave', async () => {
      const { id } = await eventWithEntries();
      const bests = (await wholeStartlist(id, 'pb')).map(({ pbSec }) => pbSec ?? 1e9);
      expect(bests).toEqual([...bests].sort((a, b) => a - b));
      expect(bests.at(-1)).toBe(1e9);
      const waves = (await wholeStartlist(id, 'wave')).map(({ wave }) => wave);
      expect(waves).toEqual([...waves].sort());
    });

    test('an athlete’s name finds them, their events and their results', async () => {
      const [best] = (await races.fetchStartlist((await eventWithEntries()).id, 'pb')).entries;
      const found = shapes.searchAnswerSchema.parse(
        await races.searchRaces(best.name.toUpperCase()),
      );
      expect(found.athletes.map(({ id }) => id)).toContain(best.athleteId);
      expect(found.events.map(({ id }) => id)).toContain(best.eventId);
      const { results } = shapes.athleteDetailSchema.parse(
        await races.fetchAthlete(best.athleteId),
      );
      expect(found.results).toContainEqual(results[0]);
      expect(await races.searchRaces('%%')).toEqual({ events: [], athletes: [], results: [] });
    });

    test.each(['/templates/none', '/events/none', '/events/none/startlist', '/athletes/none'])(
      '%s is not found',
      (url) => expect(call({ url })).rejects.toMatchObject(refused(404, 'not_found')),
    );
  });
});
