import { dayOfDate } from '@hyrox/domain/calendar/days';
import type { AuthOptions } from '@hyrox/domain/model/api';
import type { ProgramTemplate } from '@hyrox/domain/model/program';
import { builtInPrograms } from '../../../backend/content/programs/catalogue';
import { FakeAccount } from './fakeApiAccount';
import { sampleRaces } from './fakeApiRaces';
import { openRoutes, Refused, signedInRoutes } from './fakeApiRoutes';

let lastId = 0;
let programs: ProgramTemplate[] | undefined;

const wait = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));

/** The API in memory. `integration/contract.test.ts` holds it to the real one's behaviour. */
export class FakeApi {
  /** `failing` answers 503. `losing_replies` does the work, and the answer never arrives. */
  network: 'up' | 'offline' | 'failing' | 'losing_replies' = 'up';
  /** How long each answer takes. Past the request's own limit, it times out. */
  delayMs = 0;
  authOptions: AuthOptions = { codeDelivery: 'terminal', providers: [] };
  races = sampleRaces(dayOfDate(new Date()));
  /** Each request that arrived, such as `POST /sync`. */
  readonly requests: string[] = [];
  /** The open sign-in code of each address. */
  readonly codes = new Map<string, string>();
  /** The address that each social sign-in ticket stands for. */
  readonly tickets = new Map<string, string>();
  readonly tokens = new Map<string, FakeAccount | 'deleted'>();
  private readonly accounts = new Map<string, FakeAccount>();
  private ownTemplates: ProgramTemplate[] | undefined;

  get templates() {
    return this.ownTemplates ?? (programs ??= builtInPrograms());
  }

  set templates(templates: ProgramTemplate[]) {
    this.ownTemplates = templates;
  }

  account(email: string) {
    if (!this.accounts.has(email)) {
      this.accounts.set(email, new FakeAccount(`user-${++lastId}`, email));
    }
    return this.accounts.get(email);
  }

  signIn(email: string) {
    const token = `token-${++lastId}`;
    this.tokens.set(token, this.account(email));
    return { token, userId: this.account(email).userId, email };
  }

  /** Every later call with a token issued so far gets a 401. */
  revokeTokens() {
    this.tokens.clear();
  }

  deleteAccount(email: string) {
    for (const [token, owner] of this.tokens) {
      if (owner === this.accounts.get(email)) this.tokens.set(token, 'deleted');
    }
    this.accounts.delete(email);
  }

  /** Takes the network's place under axios. */
  readonly adapter = async (config) => {
    if (this.network === 'offline') throw { code: 'ERR_NETWORK' };
    if (this.delayMs > 0) await wait(Math.min(this.delayMs, config.timeout));
    if (this.delayMs >= config.timeout) throw { code: 'ECONNABORTED' };
    const { status, body } = this.answer(config);
    if (this.network === 'losing_replies') throw { code: 'ERR_NETWORK' };
    if (status >= 400) throw { response: { status, data: body } };
    return { status, data: JSON.stringify(body) ?? '', headers: {}, config };
  };

  private answer({ method, url, params, data, headers }) {
    const [, root, id, ...rest] = url.split('/');
    const path = id && root !== 'auth' ? ['', root, ':id', ...rest].join('/') : url;
    const route = `${method.toUpperCase()} ${path}`;
    this.requests.push(route);
    try {
      const body = this.handle(route, {
        id: decodeURIComponent(id),
        query: params ?? {},
        body: data && JSON.parse(data),
        token: headers.Authorization?.replace('Bearer ', ''),
      });
      return { status: body === undefined ? 204 : 200, body };
    } catch (error) {
      if (!(error instanceof Refused)) throw error;
      return {
        status: error.status,
        body: { error: { code: error.code, message: error.message } },
      };
    }
  }

  private handle(route: string, request) {
    if (this.network === 'failing') {
      throw new Refused(503, 'unavailable', 'The server is unavailable. Try again in a moment.');
    }
    const open = openRoutes(this)[route];
    if (open) return open(request);
    const signedIn = signedInRoutes(this)[route];
    if (!signedIn) throw new Refused(404, 'not_found', 'There is no such route.');
    const account = this.tokens.get(request.token);
    if (account === 'deleted') throw new Refused(401, 'account_deleted', 'Account deleted.');
    if (!account) throw new Refused(401, 'unauthorized', 'Sign in again.');
    return signedIn({ ...request, account });
  }
}
