import { finished } from 'node:stream';
import { type FastifyReply, type FastifyRequest, type onRequestAsyncHookHandler } from 'fastify';
import { type Pools } from '../service/context';
import { Failure, SERVER_BUSY } from '../service/failure';

/** Enough to ride out a burst, and few enough that a request of several queries is still quick. */
const MAX_WAITING_QUERIES = 64;
/** An account's requests in progress share this, so it can have about 50, or two of 40 logs. */
const BYTES_PER_ACCOUNT = 512 * 1024;
const LEAST_BYTES_PER_REQUEST = 10 * 1024;
/** A larger body is part of a first upload, which the app sends one batch at a time. */
const LARGE_BODY_BYTES = BYTES_PER_ACCOUNT / 2;
/** Each can hold about 100 MB while it is checked. */
const MAX_LARGE_UPLOADS = 8;

/** Runs as a request arrives, and throws to refuse it. */
export type Guard = onRequestAsyncHookHandler;

/** Holds `amount` under `key` until the request ends. False when that would pass the limit. */
type Admit = (key: string, reply: FastifyReply, amount?: number) => boolean;

function inProgressUpTo(limit: number): Admit {
  const held = new Map<string, number>();
  return (key, reply, amount = 1) => {
    const total = (held.get(key) ?? 0) + amount;
    if (total > limit) return false;
    held.set(key, total);
    finished(reply.raw, () => {
      const left = (held.get(key) ?? amount) - amount;
      if (left > 0) held.set(key, left);
      else held.delete(key);
    });
    return true;
  };
}

/** A body of unstated length may be as long as its route allows. */
function bodyBytes({ headers, routeOptions }: FastifyRequest): number {
  const stated = headers['transfer-encoding'] ? Infinity : Number(headers['content-length'] ?? 0);
  return Math.min(stated, routeOptions.bodyLimit);
}

/** Waiting queries are the measure, since a slow network or mail server holds requests but costs no work. */
export function refuseWhenBehind(pools: Pools[keyof Pools][]): Guard {
  return async () => {
    if (pools.some((pool) => pool.waiting() >= MAX_WAITING_QUERIES)) throw SERVER_BUSY;
  };
}

/** Bounds the work in progress for each sender, and refuses the rest before its body is read. */
export function limitEach(senderOf: (request: FastifyRequest) => string | undefined): Guard {
  const admitBytes = inProgressUpTo(BYTES_PER_ACCOUNT);
  const admitLarge = inProgressUpTo(1);
  return async (request, reply) => {
    const sender = senderOf(request);
    if (!sender) return;
    const bytes = bodyBytes(request);
    const admitted =
      bytes > LARGE_BODY_BYTES
        ? admitLarge(sender, reply)
        : admitBytes(sender, reply, Math.max(bytes, LEAST_BYTES_PER_REQUEST));
    if (!admitted) {
      throw new Failure('rate_limited', 'Your account is busy. Try again in a moment.', 1);
    }
  };
}

export function limitLargeUploads(): Guard {
  const admit = inProgressUpTo(MAX_LARGE_UPLOADS);
  return async (request, reply) => {
    if (bodyBytes(request) > LARGE_BODY_BYTES && !admit('all accounts', reply)) throw SERVER_BUSY;
  };
}
