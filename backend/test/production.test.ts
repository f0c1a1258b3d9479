import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { readSettings } from '../src/config/settings';
import { startServer } from '../src/server';
import { caller, signInWithCode } from './support/caller';
import { startMailServer } from './support/mailServer';
import { logs } from './support/records';
import { createTestDatabase } from './support/testDatabase';

const EMAIL = 'ada@example.com';
const lines = [];
let database, mail, server, ada, code;

// The flag is set past the settings' own check, so that this also runs on the embedded database.
beforeAll(async () => {
  [database, mail] = await Promise.all([createTestDatabase(), startMailServer()]);
  const settings = readSettings({ ...database.environment, PORT: '0', SMTP_URL: mail.url });
  server = await startServer(
    { ...settings, production: true },
    { print: (line) => lines.push(line) },
  );
  ada = await signInWithCode(
    () => server.url,
    EMAIL,
    () => (code = /\d{6}/.exec(mail.mailsTo(EMAIL)[0].text)[0]),
  );
});
afterAll(async () => {
  await server.close();
  await Promise.all([mail.close(), database.remove()]);
});

describe('in production', () => {
  it('there is no sample race data, and browsers are held to HTTPS', async () => {
    const { body, headers } = await ada.call('GET /events');
    expect(body).toEqual({ events: [] });
    expect(await server.runScript('select id from athletes')).toEqual([]);
    expect(headers.get('strict-transport-security')).toBe('max-age=31536000');
  });

  it("neither the log nor a fault's answer holds codes, tokens or what athletes wrote", async () => {
    await caller(() => server.url)('GET /auth/social/google/callback?code=PROVIDER-CODE&state=x');
    await server.runScript(`alter table records add constraint broken check (false)`);
    const fault = await ada.call('POST /sync', { changes: logs(1, { notes: 'PRIVATE-NOTE' }) });
    expect([fault.status, fault.body.error.code]).toEqual([500, 'server_error']);
    expect(fault.body.error.message).not.toContain('broken');

    const log = lines.join('\n');
    expect(log).toContain('/auth/code/verify');
    expect(log).toContain('violates check constraint');
    expect(log).not.toMatch(new RegExp(`(?<![\\d.])${code}(?!\\d)`));
    for (const secret of [ada.token, EMAIL, 'PROVIDER-CODE', 'PRIVATE-NOTE']) {
      expect(log).not.toContain(secret);
    }
  });
});
