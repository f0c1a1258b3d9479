import { test as base, expect } from '@playwright/test';
import { type Account, createAccount } from './account';
import { type AppServer, startAppServer } from './appServer';

export { expect };

interface TestFixtures {
  /** Makes an onboarded account on the server. Push its records, then `account.open(page)`. */
  newAccount: (profile?: Parameters<typeof createAccount>[1]) => Promise<Account>;
  watchPages: void;
}

export const test = base.extend<TestFixtures, { server: AppServer }>({
  server: [
    async ({}, provide) => {
      const server = await startAppServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],
  baseURL: ({ server }, provide) => provide(server.url),
  newAccount: ({ server }, provide) => provide((profile) => createAccount(server, profile)),
  // Every test fails on a page error, and on a request to any host but this machine.
  watchPages: [
    async ({ context }, provide) => {
      const faults: string[] = [];
      context.on('weberror', (webError) =>
        faults.push(webError.error().stack ?? webError.error().message),
      );
      context.on('request', (request) => {
        if (!/^(data:|blob:|http:\/\/(127\.0\.0\.1|localhost)[:/])/.test(request.url()))
          faults.push(request.url());
      });
      await provide();
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});
