import { pullAnswerSchema, pushAnswerSchema, supportRequestSchema } from '@hyrox/domain/model/api';
import { MAX_SYNC_BYTES, MAX_SYNC_CHANGES } from '@hyrox/domain/model/limits';
import { type FastifyReply } from 'fastify';
import { z } from 'zod';
import { type Context } from '../service/context';
import { Failure } from '../service/failure';
import { storableText } from '../service/input';
import { pull } from '../service/pullService';
import { push } from '../service/pushService';
import { receiveMessage } from '../service/supportService';
import { type Api, sessionOf } from './api';

const pushRequestSchema = z.object({
  changes: z
    .array(z.unknown())
    .describe('Each is a { type, record } as in GET /sync, and is checked on its own.'),
});

export function syncRoutes(api: Api, context: Context): void {
  api.get(
    '/sync',
    {
      schema: {
        summary: "A page of the account's records, in the order they were stored",
        querystring: z.object({ since: z.string().default('') }),
        response: { 200: pullAnswerSchema },
      },
    },
    async (request, reply) => {
      const { changes, ...rest } = await pull(context, sessionOf(request), request.query.since);
      // The records go out as the text that they were stored as, without being parsed again.
      const json = `{"changes":[${changes.join()}],${JSON.stringify(rest).slice(1)}`;
      return (reply as FastifyReply).type('application/json').send(json);
    },
  );

  api.post(
    '/sync',
    {
      bodyLimit: MAX_SYNC_BYTES,
      schema: {
        summary: `Store up to ${MAX_SYNC_CHANGES} changes`,
        body: pushRequestSchema,
        response: { 200: pushAnswerSchema },
      },
    },
    (request) => {
      const { changes } = request.body;
      if (changes.length > MAX_SYNC_CHANGES) {
        throw new Failure('too_large', `Send at most ${MAX_SYNC_CHANGES} changes at a time.`);
      }
      return push(context, sessionOf(request), changes);
    },
  );

  api.post(
    '/support',
    {
      schema: {
        summary: 'Send a message to the support inbox, once for each id',
        body: supportRequestSchema,
        response: { 200: supportRequestSchema.pick({ id: true }) },
      },
    },
    async (request) => {
      const id = storableText(request.body.id);
      await receiveMessage(context, sessionOf(request), { ...request.body, id });
      return { id };
    },
  );
}
