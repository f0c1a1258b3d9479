import rateLimit from '@fastify/rate-limit';
import { errorAnswerSchema } from '@hyrox/domain/model/api';
import { type FastifyRequest } from 'fastify';
import { z } from 'zod';
import { authenticate, type Session } from '../service/accountService';
import { type Context, type Pools } from '../service/context';
import { checkHealth } from '../service/healthService';
import { tooManyTries } from '../service/limitService';
import { type Api, clientOf, PUBLIC } from './api';
import { authRoutes } from './authController';
import { privacyRoutes } from './privacyController';
import { raceRoutes } from './raceController';
import { socialRoutes } from './socialController';
import { syncRoutes } from './syncController';
import { templateRoutes } from './templateController';
import { type Guard, limitEach, limitLargeUploads, refuseWhenBehind } from './workLimits';

/** Load balancers commonly wait 3 s for a health check. */
const HEALTH_TIMEOUT_MS = 2000;

function bearerToken({ headers }: FastifyRequest): string | undefined {
  return /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];
}

function accountOf(request: FastifyRequest): string | undefined {
  return request.getDecorator<Session | null>('session')?.user.id;
}

function sessionGuards(context: Context): Guard[] {
  const requireSession: Guard = async (request) => {
    if (request.routeOptions.schema?.security?.length === 0) return;
    request.setDecorator('session', await authenticate(context, bearerToken(request)));
  };
  // By token first, so that one device's flood does not even queue for its session.
  return [limitEach(bearerToken), requireSession, limitEach(accountOf), limitLargeUploads()];
}

async function limitRate(api: Api, context: Context): Promise<void> {
  // Counted by account where there is one, because a whole gym shares one network address.
  await api.register(rateLimit, {
    hook: 'preParsing',
    max: context.settings.requestsPerMinute,
    timeWindow: 60_000,
    keyGenerator: (request) => accountOf(request) ?? clientOf(request),
    errorResponseBuilder: (_request, { ttl }) => tooManyTries(Math.ceil(ttl / 1000)),
  });
}

function serviceRoutes(api: Api, context: Context): void {
  api.get(
    '/health',
    {
      logLevel: 'warn',
      handlerTimeout: HEALTH_TIMEOUT_MS,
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
}

async function guardedRoutes(
  api: Api,
  context: Context,
  { accounts, content }: Pools,
): Promise<void> {
  api.decorateRequest('session', null);
  await limitRate(api, context);
  const guards = sessionGuards(context);
  const groups = [
    { pool: accounts, controllers: [authRoutes, socialRoutes, syncRoutes] },
    { pool: content, controllers: [templateRoutes, raceRoutes] },
  ];
  for (const { pool, controllers } of groups) {
    await api.register(async (scope) => {
      // First of all, so that a refused request has cost no query.
      scope.addHook('onRequest', refuseWhenBehind([accounts, pool]));
      for (const guard of guards) scope.addHook('onRequest', guard);
      for (const routes of controllers)
        routes(scope.withTypeProvider(), { ...context, db: pool.db });
    });
  }
}

export async function apiRoutes(api: Api, context: Context, pools: Pools): Promise<void> {
  api.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
  api.addHook('onRoute', ({ schema = {} }) => {
    schema.response = { ...(schema.response as object | undefined), default: errorAnswerSchema };
  });
  // A busy server is still healthy, so these stand outside the limits.
  for (const routes of [serviceRoutes, privacyRoutes]) routes(api, context);
  await api.register((scope) => guardedRoutes(scope.withTypeProvider(), context, pools));
}
