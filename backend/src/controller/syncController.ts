import { pullAnswerSchema, pushAnswerSchema, supportRequestSchema } from '@hyrox/domain/model/api';
import { MAX_SYNC_BYTES, MAX_SYNC_CHANGES } from '@hyrox/domain/model/limits';
import { z } from 'zod';
import { type Context } from '../service/context';
import { Failure } from '../service/failure';
import { storableText } from '../service/input';
import { receiveMessage } from '../service/supportService';
import { pull, push } from '../service/syncService';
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
    (request) => pull(context, sessionOf(request).user.id, request.query.since),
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
      return push(context, sessionOf(request).user.id, changes);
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
      await receiveMessage(context, sessionOf(request).user.id, { ...request.body, id });
      return { id };
    },
  );
}
