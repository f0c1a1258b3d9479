import { randomUUID } from 'node:crypto';
import { type Profile } from '@hyrox/domain/model/profile';
import { type Change } from '@hyrox/domain/model/records';
import { expect, type Page } from '@playwright/test';
import { planRecords } from '../../domain/test/support/livedPlan';
import { aProfile, SEEDED_AT } from '../../domain/test/support/profile';
import { type AppServer } from './appServer';

const BATCH = 50;

export type Account = Awaited<ReturnType<typeof createAccount>>;

export const freshEmail = () => `${randomUUID()}@example.test`;

/** Fills in the sign-in screens, up to the last tap. */
export async function askForCode(page: Page, server: AppServer, email: string) {
  await page.getByRole('textbox', { name: /email/i }).fill(email);
  await page.getByRole('button', { name: /send.*code/i }).click();
  await page.getByRole('textbox', { name: /code/i }).fill(await server.codeFor(email));
}

/** Signs in through the screens, as an athlete would. */
export async function signInOnScreen(page: Page, server: AppServer, email: string) {
  await askForCode(page, server, email);
  await page.getByRole('button', { name: /^sign in$/i }).click();
}

/** An onboarded athlete on the server: intermediate, women's loads, a full gym, an hour a session. */
export async function createAccount(server: AppServer, profileFields: Partial<Profile> = {}) {
  const email = freshEmail();
  let token = '';

  async function call(path: string, body?: unknown, method = body ? 'POST' : 'GET') {
    const headers = {
      authorization: `Bearer ${token}`,
      ...(body && { 'content-type': 'application/json' }),
    };
    const response = await fetch(server.url + path, {
      method,
      headers,
      body: JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`${path}: ${await response.text()}`);
    return response.status === 204 ? undefined : response.json();
  }

  async function push(changes: Change[]) {
    for (let from = 0; from < changes.length; from += BATCH) {
      const { results } = await call('/sync', { changes: changes.slice(from, from + BATCH) });
      expect(results.filter((result) => result.status !== 'stored')).toEqual([]);
    }
  }

  /** The live records of one type that the server holds. */
  async function stored(type: Change['type']) {
    const records = new Map();
    for (let page = { cursor: '', hasMore: true, changes: [] }; page.hasMore;) {
      page = await call(`/sync?since=${encodeURIComponent(page.cursor)}`);
      for (const change of page.changes)
        if (change.type === type) records.set(change.record.id, change.record);
    }
    return [...records.values()].filter((record) => !record.deleted);
  }

  await call('/auth/code/request', { email });
  const session = await call('/auth/code/verify', { email, code: await server.codeFor(email) });
  token = session.token;
  const profile = aProfile({ id: session.userId, ...profileFields });
  await push([{ type: 'profile', record: profile }]);

  return {
    email,
    profile,
    origin: { userId: session.userId, now: SEEDED_AT, newId: randomUUID },
    call,
    push,
    pushPlan: (plan) => push(planRecords(plan)),
    stored,
    /** Signs in on a page, and waits until it shows `path`. */
    async open(page: Page, path = '/') {
      await page.goto(server.url);
      await signInOnScreen(page, server, email);
      await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible({ timeout: 60_000 });
      if (path !== '/') await page.goto(server.url + path);
    },
  };
}
