import rateLimit from '@fastify/rate-limit';
import { errorAnswerSchema } from '@hyrox/domain/model/api';
import { type FastifyRequest } from 'fastify';
import { z } from 'zod';
import { authenticate, type Session } from '../service/accountService';
import { type Context } from '../service/context';
import { checkHealth } from '../service/healthService';
import { tooManyTries } from '../service/limitService';
import { type Api, clientOf, PUBLIC } from './api';
import { authRoutes } from './authController';
import { raceRoutes } from './raceController';
import { socialRoutes } from './socialController';
import { syncRoutes } from './syncController';
import { templateRoutes } from './templateController';

function bearerToken({ headers }: FastifyRequest): string | undefined {
  return /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];
}

async function guardRoutes(api: Api, context: Context): Promise<void> {
  api.decorateRequest('session', null);
  api.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    if (request.routeOptions.schema?.security?.length === 0) return;
    request.setDecorator('session', await authenticate(context, bearerToken(request)));
  });

  // Counted by account where there is one, because a whole gym shares one network address.
  await api.register(rateLimit, {
    hook: 'preParsing',
    max: context.settings.requestsPerMinute,
    timeWindow: 60_000,
    keyGenerator: (request) =>
      request.getDecorator<Session | null>('session')?.user.id ?? clientOf(request),
    errorResponseBuilder: (_request, { ttl }) => tooManyTries(Math.ceil(ttl / 1000)),
  });
}

export async function apiRoutes(api: Api, context: Context): Promise<void> {
  await guardRoutes(api, context);
  api.addHook('onRoute', ({ schema = {} }) => {
    schema.response = { ...(schema.response as object | undefined), default: errorAnswerSchema };
  });

  api.get(
    '/health',
    {
      logLevel: 'warn',
      schema: {
        ...PUBLIC,
        summary: 'Whether the server and its database answer',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      await checkHealth(context);
      return { status: 'ok' as const };
    },
  );
  api.get('/openapi.json', { schema: { ...PUBLIC, hide: true } }, () => api.swagger());

  for (const routes of [authRoutes, socialRoutes, syncRoutes, templateRoutes, raceRoutes]) {
    routes(api, context);
  }
}
