import {
  authOptionsSchema,
  codeRequestSchema,
  codeVerifySchema,
  signInAnswerSchema,
} from '@hyrox/domain/model/api';
import { typedCodeSchema } from '@hyrox/domain/text/signInCode';
import { deleteAccount, signOut } from '../service/accountService';
import { sendCode, signInOptions, verifyCode } from '../service/codeSignInService';
import { type Context } from '../service/context';
import { type Api, clientOf, PUBLIC, sessionOf } from './api';

/** A mail server can be slow at every step and time out at none. The app gives up at 15 s. */
const CODE_REQUEST_TIMEOUT_MS = 12_000;

export function authRoutes(api: Api, context: Context): void {
  api.get(
    '/auth/options',
    { schema: { ...PUBLIC, summary: 'The ways to sign in', response: { 200: authOptionsSchema } } },
    () => signInOptions(context),
  );

  api.post(
    '/auth/code/request',
    {
      handlerTimeout: CODE_REQUEST_TIMEOUT_MS,
      schema: {
        ...PUBLIC,
        summary: 'Send a sign-in code',
        body: codeRequestSchema,
        response: { 200: authOptionsSchema.pick({ codeDelivery: true }) },
      },
    },
    async (request) => {
      await sendCode(context, request.body.email, clientOf(request));
      return { codeDelivery: signInOptions(context).codeDelivery };
    },
  );

  api.post(
    '/auth/code/verify',
    {
      schema: {
        ...PUBLIC,
        summary: 'Exchange a code for a session',
        body: codeVerifySchema.extend({ code: typedCodeSchema }),
        response: { 200: signInAnswerSchema },
      },
    },
    (request) => verifyCode(context, request.body, clientOf(request)),
  );

  api.post(
    '/auth/sign-out',
    { schema: { summary: 'End this session' } },
    async (request, reply) => {
      await signOut(context, sessionOf(request));
      return reply.code(204).send();
    },
  );

  api.get(
    '/me',
    {
      schema: {
        summary: 'Whose session this is',
        response: { 200: signInAnswerSchema.omit({ token: true }) },
      },
    },
    (request) => {
      const { id, email } = sessionOf(request).user;
      return { userId: id, email };
    },
  );

  api.delete('/me', { schema: { summary: 'Delete the account' } }, async (request, reply) => {
    await deleteAccount(context, sessionOf(request));
    return reply.code(204).send();
  });
}
