import { signInAnswerSchema, socialStartSchema, socialVerifySchema } from '@hyrox/domain/model/api';
import { type FastifyRequest } from 'fastify';
import { z } from 'zod';
import { type Context } from '../service/context';
import {
  finishSocialSignIn,
  redeemTicket,
  startSocialSignIn,
} from '../service/socialSignInService';
import { type Api, clientOf, PUBLIC } from './api';

const params = z.object({ provider: z.string() });
const callbackSchema = z.object({ state: z.string(), code: z.string().optional() });

export function socialRoutes(api: Api, context: Context): void {
  const visitOf = (
    request: Pick<FastifyRequest, 'protocol' | 'host'> & { params: z.infer<typeof params> },
  ): { providerId: string; origin: string } => ({
    providerId: request.params.provider,
    origin: context.settings.publicUrl ?? `${request.protocol}://${request.host}`,
  });

  api.get(
    '/auth/social/:provider/start',
    {
      schema: {
        ...PUBLIC,
        summary: 'Send the browser to an OpenID provider',
        params,
        querystring: socialStartSchema,
      },
    },
    async (request, reply) => {
      const visit = { ...visitOf(request), ...request.query, client: clientOf(request) };
      return reply.redirect(await startSocialSignIn(context, visit));
    },
  );

  const callback = { ...PUBLIC, summary: "Take the provider's answer back to the app", params };
  api.get(
    '/auth/social/:provider/callback',
    { schema: { ...callback, querystring: callbackSchema } },
    async (request, reply) =>
      reply.redirect(await finishSocialSignIn(context, { ...visitOf(request), ...request.query })),
  );
  api.post(
    '/auth/social/:provider/callback',
    {
      schema: {
        ...callback,
        consumes: ['application/x-www-form-urlencoded'],
        body: callbackSchema,
      },
    },
    async (request, reply) => {
      const visit = { ...visitOf(request), ...request.body };
      return reply.redirect(await finishSocialSignIn(context, visit), 303);
    },
  );

  api.post(
    '/auth/social/verify',
    {
      schema: {
        ...PUBLIC,
        summary: 'Exchange a ticket for a session',
        body: socialVerifySchema,
        response: { 200: signInAnswerSchema },
      },
    },
    (request) => redeemTicket(context, request.body),
  );
}
