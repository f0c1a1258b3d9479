export type FailureCode =
  | 'invalid_request'
  | 'invalid_code'
  | 'invalid_ticket'
  | 'unauthorized'
  | 'account_deleted'
  | 'not_found'
  | 'too_large'
  | 'rate_limited'
  | 'mail_failed'
  | 'unavailable';

/** A refusal whose message is written for the athlete. */
export class Failure extends Error {
  constructor(
    readonly code: FailureCode,
    message: string,
    readonly retryAfterSec?: number,
  ) {
    super(message);
  }
}

export function accountDeleted(): Failure {
  return new Failure('account_deleted', 'This account has been deleted.');
}

export function found<T>(value: T | undefined, noun: string): T {
  if (value === undefined) throw new Failure('not_found', `We could not find that ${noun}.`);
  return value;
}

const BUSY_RETRY_SEC = 2;

/** Made once, because taking a stack trace would be a large part of what a refusal costs. */
export const SERVER_BUSY = new Failure(
  'unavailable',
  'The server is busy. Try again in a moment.',
  BUSY_RETRY_SEC,
);
