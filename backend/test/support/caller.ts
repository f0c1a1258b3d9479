import {
  type PullAnswer,
  type PushAnswer,
  type PushResult,
  type SignInAnswer,
} from '@hyrox/domain/model/api';
import { type Change } from '@hyrox/domain/model/records';

export interface Answer<Body> {
  status: number;
  headers: Headers;
  body: Body;
}

/** Takes a route as the docs write it: `call('POST /sync', { changes })`. */
export type Call = <Body = unknown>(route: string, body?: unknown) => Promise<Answer<Body>>;

export function caller(url: () => string, headers: Record<string, string> = {}): Call {
  return async (route, body) => {
    const [method, ...path] = route.split(' ');
    const answer = await fetch(url() + path.join(' '), {
      method,
      headers: { 'content-type': 'application/json', ...headers },
      body: body === undefined ? undefined : JSON.stringify(body),
      redirect: 'manual',
    });
    const text = await answer.text();
    const isJson = answer.headers.get('content-type')?.includes('json');
    return {
      status: answer.status,
      headers: answer.headers,
      body: isJson ? JSON.parse(text) : text,
    };
  };
}

export function bodyOf<Body>({ status, body }: Answer<Body>): Body {
  if (status !== 200) throw new Error(`The API answered ${status}: ${JSON.stringify(body)}`);
  return body;
}

export interface SignedIn extends SignInAnswer {
  call: Call;
  push: (changes: unknown[]) => Promise<PushResult[]>;
  pull: (since?: string) => Promise<PullAnswer>;
  /** Follows the pages to the end. */
  pullAll: (since?: string) => Promise<{ changes: Change[]; cursor: string }>;
}

export function signedIn(url: () => string, session: SignInAnswer): SignedIn {
  const call = caller(url, { authorization: `Bearer ${session.token}` });
  const pull = async (since = ''): Promise<PullAnswer> =>
    bodyOf(await call<PullAnswer>(`GET /sync?since=${encodeURIComponent(since)}`));
  return {
    ...session,
    call,
    pull,
    push: async (changes) => bodyOf(await call<PushAnswer>('POST /sync', { changes })).results,
    pullAll: async (since) => {
      let page = await pull(since);
      const { changes } = page;
      while (page.hasMore) {
        page = await pull(page.cursor);
        changes.push(...page.changes);
      }
      return { changes, cursor: page.cursor };
    },
  };
}

export function printedCode(lines: string[], email: string): string | undefined {
  return lines.findLast((line) => line.startsWith(`Sign-in code for ${email}: `))?.slice(-6);
}

/** `readCode` is asked after the code has been requested. */
export async function signInWithCode(
  url: () => string,
  email: string,
  readCode: () => Promise<string | undefined> | string | undefined,
): Promise<SignedIn> {
  const call = caller(url);
  bodyOf(await call('POST /auth/code/request', { email }));
  const code = await readCode();
  return signedIn(url, bodyOf(await call<SignInAnswer>('POST /auth/code/verify', { email, code })));
}
