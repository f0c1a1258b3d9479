import { type RecordType } from '@hyrox/domain/model/vocabulary';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  date,
  integer,
  jsonb,
  pgTable,
  smallint,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

// The columns as queries see them. Keys, indexes and constraints live in db/migration alone.

const ZONED = { withTimezone: true } as const;
const COMPUTED = sql`default`;

export const migrations = pgTable('migrations', { name: text().notNull() });

export const users = pgTable('users', {
  id: uuid().notNull().defaultRandom(),
  email: text().notNull(),
  headPosition: bigint({ mode: 'number' }).notNull().default(0),
  headMark: text().notNull().default(''),
  storedBytes: bigint({ mode: 'number' }).notNull().default(0),
});

export const sessions = pgTable('sessions', {
  tokenHash: text().notNull(),
  userId: uuid(),
  lastUsedOn: date().default(sql`current_date`),
});

export const signInCodes = pgTable('sign_in_codes', {
  email: text().notNull(),
  salt: text().notNull(),
  codeHash: text().notNull(),
  tries: integer().notNull(),
  usedBy: text(),
  expiresAt: timestamp(ZONED).notNull(),
});

export const rateLimits = pgTable('rate_limits', {
  subject: text().notNull(),
  rule: text().notNull(),
  used: integer().notNull(),
  expiresAt: timestamp(ZONED).notNull(),
});

export const socialIdentities = pgTable('social_identities', {
  issuer: text().notNull(),
  subject: text().notNull(),
  userId: uuid().notNull(),
  provider: text(),
  refreshToken: text(),
});

export const tokenRevocations = pgTable('token_revocations', {
  refreshToken: text().notNull(),
  provider: text().notNull(),
  nextTryAt: timestamp(ZONED).notNull(),
  expiresAt: timestamp(ZONED).notNull(),
});

export const socialFlows = pgTable('social_flows', {
  stateHash: text().notNull(),
  provider: text().notNull(),
  nonce: text().notNull(),
  providerVerifier: text().notNull(),
  appChallenge: text().notNull(),
  returnTo: text().notNull(),
  expiresAt: timestamp(ZONED).notNull(),
});

export const socialTickets = pgTable('social_tickets', {
  ticketHash: text().notNull(),
  appChallenge: text().notNull(),
  userId: uuid().notNull(),
  expiresAt: timestamp(ZONED).notNull(),
});

export const records = pgTable('records', {
  userId: uuid().notNull(),
  id: text().notNull(),
  type: text().$type<RecordType>().notNull(),
  position: bigint({ mode: 'number' }).notNull(),
  format: smallint().notNull(),
  body: text().notNull(),
});

export const historyMarks = pgTable('history_marks', {
  userId: uuid().notNull(),
  mark: text().notNull(),
  position: bigint({ mode: 'number' }).notNull(),
});

export const supportMessages = pgTable('support_messages', {
  userId: uuid().notNull(),
  id: text().notNull(),
  subject: text().notNull(),
  body: text().notNull(),
  nextTryAt: timestamp(ZONED).notNull().defaultNow(),
  mailedAt: timestamp(ZONED),
});

export const programTemplates = pgTable('program_templates', {
  id: text().notNull(),
  title: text().notNull(),
  summary: text().notNull(),
  raceCategory: text().notNull(),
  level: text().notNull(),
  weeks: integer().notNull(),
  sessionsPerWeek: integer().notNull(),
  sessions: jsonb().notNull(),
  weekAims: jsonb(),
  baseSessions: jsonb(),
  threads: jsonb(),
  published: boolean().notNull().default(true),
  revision: text().notNull().generatedAlwaysAs(COMPUTED),
});

export const seeds = pgTable('seeds', {
  name: text().notNull(),
  sourceHash: text().notNull(),
  revision: text().notNull(),
});

export const raceEvents = pgTable('race_events', {
  id: text().notNull(),
  name: text().notNull(),
  city: text().notNull(),
  date: date().notNull(),
  categories: text().array().notNull(),
  sample: boolean().notNull(),
  searchText: text().notNull().generatedAlwaysAs(COMPUTED),
});

export const athletes = pgTable('athletes', {
  id: text().notNull(),
  name: text().notNull(),
  country: text().notNull(),
  pbSec: integer(),
  sample: boolean().notNull(),
  searchName: text().notNull().generatedAlwaysAs(COMPUTED),
});

export const startlistEntries = pgTable('startlist_entries', {
  eventId: text().notNull(),
  athleteId: text().notNull(),
  category: text().notNull(),
  wave: text().notNull(),
  waveOrder: text().notNull().generatedAlwaysAs(COMPUTED),
  nameOrder: text(),
  pbOrder: integer(),
});

export const raceResults = pgTable('race_results', {
  eventId: text().notNull(),
  athleteId: text().notNull(),
  category: text().notNull(),
  totalSec: integer().notNull(),
  rank: integer().notNull(),
  splits: integer().array().notNull(),
});
