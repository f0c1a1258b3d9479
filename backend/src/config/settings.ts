import { join, resolve } from 'node:path';
import { listOf } from '@hyrox/domain/text/words';
import envPaths from 'env-paths';
import { z } from 'zod';
import { type Environment, readVariables } from './environment';
import { DEFAULT_WEB_DIR } from './paths';
import { type Provider, readProviders } from './providers';
import { SetupError } from './setupError';

export interface Settings {
  production: boolean;
  host: string;
  port: number;
  /** The origin that browsers reach the server at. */
  publicUrl?: string;
  /** The addresses of the proxies whose `X-Forwarded-For` is believed. */
  trustedProxies?: string;
  webDir: string;
  dataDir: string;
  /** Lists deleted accounts and ended sessions, so that a restore does not bring them back. */
  erasureFile: string;
  databaseUrl?: string;
  databasePoolSize: number;
  smtpUrl?: string;
  mailFrom: string;
  supportInbox?: string;
  providers: Provider[];
  codesPerAddressPerHour: number;
  signInsPerClientPerHour: number;
  requestsPerMinute: number;
  sessionIdleDays: number;
  storageBytesPerAccount: number;
}

function wholeNumber(min: number, max: number, usual: number): z.ZodType<number> {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int(error).min(min, error).max(max, error).default(usual);
}

const USER_FOLDERS = envPaths('hyrox-training', { suffix: '' });
const LARGEST_LIMIT = 1_000_000_000;

const variables = z.object({
  NODE_ENV: z.string().optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(0, 65_535, 8080),
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'must start with https://' }).optional(),
  TRUSTED_PROXIES: z.string().optional(),
  WEB_DIR: z.string().default(DEFAULT_WEB_DIR),
  DATA_DIR: z.string().default(USER_FOLDERS.data),
  ERASURE_FILE: z.string().default(join(USER_FOLDERS.config, 'erased.txt')),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  DATABASE_POOL_SIZE: wholeNumber(1, 1000, 10),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'must start with smtp:// or smtps://' })
    .optional(),
  MAIL_FROM: z.string().optional(),
  SUPPORT_INBOX: z.string().includes('@', 'must be an email address').optional(),
  SIGN_IN_LIMIT_PER_ADDRESS: wholeNumber(1, LARGEST_LIMIT, 10),
  SIGN_IN_LIMIT_PER_CLIENT: wholeNumber(1, LARGEST_LIMIT, 500),
  REQUESTS_PER_MINUTE: wholeNumber(1, LARGEST_LIMIT, 6000),
  // Longer than an off-season away from the app.
  SESSION_IDLE_DAYS: wholeNumber(1, LARGEST_LIMIT, 365),
  // Ten planned and logged sessions a week come to about 5 MB a year.
  STORAGE_MB_PER_ACCOUNT: wholeNumber(1, LARGEST_LIMIT, 500),
});

function requireProductionSettings(given: z.infer<typeof variables>, social: boolean): void {
  const required = ['DATABASE_URL', 'SMTP_URL', 'SUPPORT_INBOX'] as const;
  const missing = [...required, ...(social ? (['PUBLIC_URL'] as const) : [])].filter(
    (name) => !given[name],
  );
  if (missing.length > 0) {
    throw new SetupError(
      `NODE_ENV=production needs PostgreSQL and mail. Set ${listOf(missing)} (see docs/server.md).`,
    );
  }
}

export function readSettings(environment: Environment): Settings {
  const given = readVariables(variables, environment);
  const providers = readProviders(environment);
  const production = given.NODE_ENV === 'production';
  if (production) requireProductionSettings(given, providers.length > 0);
  return {
    production,
    host: given.HOST,
    port: given.PORT,
    publicUrl: given.PUBLIC_URL && new URL(given.PUBLIC_URL).origin,
    trustedProxies: given.TRUSTED_PROXIES,
    webDir: resolve(given.WEB_DIR),
    dataDir: resolve(given.DATA_DIR),
    erasureFile: resolve(given.ERASURE_FILE),
    databaseUrl: given.DATABASE_URL,
    databasePoolSize: given.DATABASE_POOL_SIZE,
    smtpUrl: given.SMTP_URL,
    mailFrom: given.MAIL_FROM ?? given.SUPPORT_INBOX ?? 'no-reply@localhost',
    supportInbox: given.SUPPORT_INBOX,
    providers,
    codesPerAddressPerHour: given.SIGN_IN_LIMIT_PER_ADDRESS,
    signInsPerClientPerHour: given.SIGN_IN_LIMIT_PER_CLIENT,
    requestsPerMinute: given.REQUESTS_PER_MINUTE,
    sessionIdleDays: given.SESSION_IDLE_DAYS,
    storageBytesPerAccount: given.STORAGE_MB_PER_ACCOUNT * 1_000_000,
  };
}
