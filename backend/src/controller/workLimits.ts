import { finished } from 'node:stream';
import { type FastifyReply, type FastifyRequest } from 'fastify';
import { Failure, serverBusy } from '../service/failure';
import { type Api } from './api';

/** Enough to ride out a burst, and few enough that the last in the queue is served in about 50 ms. */
const MAX_WAITING_QUERIES = 64;
/** An account's requests in progress share this, so it can have about 50, or two of 40 logs. */
const BYTES_PER_ACCOUNT = 512 * 1024;
const LEAST_BYTES_PER_REQUEST = 10 * 1024;
/** A larger body is part of a first upload, which the app sends one batch at a time. */
const LARGE_BODY_BYTES = BYTES_PER_ACCOUNT / 2;
/** Each can hold about 100 MB while it is checked. */
const MAX_LARGE_UPLOADS = 8;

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
export function refuseWhenBehind(api: Api, waitingQueries: () => number): void {
  api.addHook('onRequest', (_request, _reply, done) =>
    done(waitingQueries() >= MAX_WAITING_QUERIES ? serverBusy() : undefined),
  );
}

/** Bounds the work in progress for each sender, and refuses the rest before its body is read. */
export function limitEach(
  api: Api,
  senderOf: (request: FastifyRequest) => string | undefined,
): void {
  const admitBytes = inProgressUpTo(BYTES_PER_ACCOUNT);
  const admitLarge = inProgressUpTo(1);
  api.addHook('onRequest', async (request, reply) => {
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
  });
}

export function limitLargeUploads(api: Api): void {
  const admit = inProgressUpTo(MAX_LARGE_UPLOADS);
  api.addHook('onRequest', async (request, reply) => {
    if (bodyBytes(request) > LARGE_BODY_BYTES && !admit('all accounts', reply)) throw serverBusy();
  });
}
