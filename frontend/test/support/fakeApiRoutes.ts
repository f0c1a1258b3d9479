import { dayOfDate } from '@hyrox/domain/calendar/days';
import {
  codeRequestSchema,
  codeVerifySchema,
  socialVerifySchema,
  startlistSortSchema,
  supportRequestSchema,
} from '@hyrox/domain/model/api';
import { MAX_SYNC_CHANGES } from '@hyrox/domain/model/limits';
import { templateSummarySchema } from '@hyrox/domain/model/program';
import { typedCodeSchema } from '@hyrox/domain/text/signInCode';
import type { FakeApi } from './fakeApi';
import { resultsPage, search, startlistPage } from './fakeApiRaces';

export class Refused extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

function valid(schema, input) {
  const { data, error } = schema.safeParse(input);
  if (error) throw new Refused(400, 'invalid_request', error.issues[0].message);
  return data;
}

function found(list, id: string) {
  const item = list.find((each) => each.id === id);
  if (!item) throw new Refused(404, 'not_found', 'That is no longer listed.');
  return item;
}

const now = () => new Date().toISOString();

export const openRoutes = (api: FakeApi) => ({
  'GET /health': () => ({ status: 'ok' }),
  'GET /auth/options': () => api.authOptions,
  'POST /auth/code/request': ({ body }) => {
    const { email } = valid(codeRequestSchema, body);
    api.codes.set(email, String(100_000 + api.requests.length));
    return { codeDelivery: api.authOptions.codeDelivery };
  },
  'POST /auth/code/verify': ({ body }) => {
    const { email, code, attempt } = valid(
      codeVerifySchema.extend({ code: typedCodeSchema }),
      body,
    );
    if (![code, `${code} used by ${attempt}`].includes(api.codes.get(email))) {
      throw new Refused(400, 'invalid_code', 'That code is wrong or has expired.');
    }
    api.codes.set(email, `${code} used by ${attempt ?? 'no attempt'}`);
    return api.signIn(email);
  },
  'POST /auth/social/verify': ({ body }) => {
    const { ticket } = valid(socialVerifySchema, body);
    const email = api.tickets.get(ticket);
    if (!api.tickets.delete(ticket)) throw new Refused(400, 'invalid_ticket', 'Sign in again.');
    return api.signIn(email);
  },
});

export const signedInRoutes = (api: FakeApi) => ({
  'POST /auth/sign-out': ({ token }) => void api.tokens.delete(token),
  'DELETE /me': ({ account }) => api.deleteAccount(account.email),
  'POST /sync': ({ account, body }) => {
    if (!Array.isArray(body?.changes)) throw new Refused(400, 'invalid_request', 'No changes.');
    if (body.changes.length > MAX_SYNC_CHANGES) throw new Refused(413, 'too_large', 'Too many.');
    return { results: body.changes.map((change) => account.push(change)), serverTime: now() };
  },
  'GET /sync': ({ account, query }) => ({ ...account.pull(query.since ?? ''), serverTime: now() }),
  'POST /support': ({ account, body }) => {
    const message = valid(supportRequestSchema, body);
    const record = { ...message, sentAt: now(), updatedAt: now() };
    if (!account.has('supportMessage', message.id))
      account.push({ type: 'supportMessage', record });
    return { id: message.id };
  },
  'GET /templates': () => ({
    templates: api.templates.map((template) => templateSummarySchema.parse(template)),
  }),
  'GET /templates/:id': ({ id }) => ({ template: found(api.templates, id) }),
  'GET /events': () => ({
    events: api.races.events
      .filter(({ date }) => date >= dayOfDate(new Date()))
      .sort((a, b) => a.date.localeCompare(b.date)),
  }),
  'GET /events/:id': ({ id }) => ({ event: found(api.races.events, id) }),
  'GET /events/:id/startlist': ({ id, query }) => {
    const sort = valid(startlistSortSchema, query.sort ?? 'pb');
    return startlistPage(
      api.races,
      found(api.races.events, id).id,
      sort,
      Number(query.offset ?? 0),
    );
  },
  'GET /events/:id/results': ({ id, query }) =>
    resultsPage(api.races, found(api.races.events, id).id, query),
  'GET /athletes/:id': ({ id }) => ({
    athlete: found(api.races.athletes, id),
    results: api.races.results.filter(({ athleteId }) => athleteId === id),
  }),
  'GET /search': ({ query }) => search(api.races, query.q ?? ''),
});
