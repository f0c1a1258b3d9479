import { normalizeIP } from '@fastify/rate-limit';
import {
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyRequest,
  type RawReplyDefaultExpression,
  type RawRequestDefaultExpression,
  type RawServerDefault,
} from 'fastify';
import { type ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { type Session } from '../service/accountService';
import { storableText } from '../service/input';

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export const idParamsSchema = z.object({ id: z.string().overwrite(storableText) });

/** Marks a route as open to everyone, in OpenAPI's words. Every other API route needs a session. */
export const PUBLIC = { security: [] };

/** Who a limit counts against. One IPv6 subscriber holds a whole /64, so that is one client. */
export function clientOf({ ip }: FastifyRequest): string {
  return normalizeIP(ip, 64);
}

export function sessionOf(request: FastifyRequest): Session {
  return request.getDecorator<Session>('session');
}
