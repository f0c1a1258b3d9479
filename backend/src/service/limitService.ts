import { countOf } from '@hyrox/domain/text/words';
import { type Settings } from '../config/settings';
import { type Db } from '../repository/connection/connection';
import { type Counter, countUse, uncountUse } from '../repository/limitRepository';
import { sha256 } from '../security/secrets';
import { Failure } from './failure';

const HOUR_SEC = 3600;
const DAY_SEC = 24 * HOUR_SEC;
/** Two codes' worth of tries an hour. The daily cap keeps a patient guesser near 1% in a year. */
const WRONG_CODES_PER_HOUR = 10;
const WRONG_CODES_PER_DAY = 30;
const SUPPORT_MAILS_PER_HOUR = 20;

interface Limit extends Counter {
  max: number;
}

/** Hashed, so that the table lists no email or network address. */
export function limitSubject(who: string): string {
  return sha256(`limit:${who}`);
}

function limit(rule: string, who: string, max: number, windowSec = HOUR_SEC): Limit {
  return { rule, subject: limitSubject(who), max, windowSec };
}

export function codeRequestLimits(settings: Settings, email: string, client: string): Limit[] {
  return [
    limit('codes for a client', client, settings.signInsPerClientPerHour),
    limit('codes for an address', email, settings.codesPerAddressPerHour),
  ];
}

export function dailyGuessLimit(email: string): Limit {
  return limit('wrong codes in a day', email, WRONG_CODES_PER_DAY, DAY_SEC);
}

export function wrongCodeLimits(settings: Settings, email: string, client: string): Limit[] {
  return [
    limit('wrong codes from a client', client, settings.signInsPerClientPerHour),
    limit('wrong codes in an hour', email, WRONG_CODES_PER_HOUR),
    dailyGuessLimit(email),
  ];
}

export function socialStartLimits(settings: Settings, client: string): Limit[] {
  return [limit('social sign-ins for a client', client, settings.signInsPerClientPerHour)];
}

export function supportMailLimits(userId: string): Limit[] {
  return [limit('support mails', userId, SUPPORT_MAILS_PER_HOUR)];
}

export function tooManyTries(waitSec: number): Failure {
  const minutes = Math.ceil(waitSec / 60);
  const wait = minutes > 90 ? countOf(Math.ceil(minutes / 60), 'hour') : countOf(minutes, 'minute');
  return new Failure('rate_limited', `Too many tries. Try again in ${wait}.`, waitSec);
}

/** Counts one use of every limit, or counts none and throws `rate_limited`. */
export async function spend(db: Db, limits: Limit[]): Promise<void> {
  for (const [index, each] of limits.entries()) {
    const { used, secondsLeft } = await countUse(db, each);
    if (used <= each.max) continue;
    await refund(db, limits.slice(0, index + 1));
    throw tooManyTries(secondsLeft);
  }
}

export async function refund(db: Db, limits: Limit[]): Promise<void> {
  for (const each of limits) await uncountUse(db, each);
}
