import { describe, expect, it } from 'vitest';
import { isOwnAddress } from '../security/returnAddress';
import { readSettings } from './settings';

const PRODUCTION = {
  NODE_ENV: 'production',
  DATABASE_URL: 'postgres://db.example/hyrox',
  SMTP_URL: 'smtps://mail.example',
  SUPPORT_INBOX: 'support@example.org',
};
const GOOGLE = { OIDC_GOOGLE_CLIENT_ID: 'id', OIDC_GOOGLE_CLIENT_SECRET: 'secret' };

describe('settings', () => {
  it('listen on loopback port 8080 unless told otherwise, and take a blank value as unset', () => {
    expect(readSettings({ PORT: '', HOST: ' ', DATABASE_URL: '' })).toMatchObject({
      host: '127.0.0.1',
      port: 8080,
      databaseUrl: undefined,
      providers: [],
    });
  });

  it("know Google's issuer", () => {
    expect(readSettings(GOOGLE).providers).toMatchObject([
      { id: 'google', name: 'Google', issuer: 'https://accounts.google.com' },
    ]);
  });

  it.each([
    [{ PORT: 'eighty' }, 'PORT must be a whole number from 0 to 65535.'],
    [{ SMTP_URL: 'mail.example:25' }, 'SMTP_URL must start with smtp:// or smtps://.'],
    [{ DATABASE_URL: 'mysql://db.example' }, 'DATABASE_URL must start with postgres://.'],
    [{ OIDC_GOOGLE_CLIENT_ID: 'id' }, 'Set OIDC_GOOGLE_CLIENT_SECRET'],
    [{ OIDC_GYM_CLIENT_ID: 'id' }, "OIDC_GYM_ISSUER must be the provider's issuer address."],
    [{ ...PRODUCTION, SMTP_URL: '' }, 'Set SMTP_URL'],
    [{ ...PRODUCTION, ...GOOGLE }, 'Set PUBLIC_URL'],
  ])('name what is wrong with %j', (environment, message) => {
    expect(() => readSettings(environment)).toThrow(message);
  });

  it('let a sign-in return to Expo Go only outside production', () => {
    const allowed = (production) =>
      isOwnAddress('exp://app.example:8081', 'https://app.example', production);
    expect([allowed(false), allowed(true)]).toEqual([true, false]);
  });
});
