import { type FastifyError, type FastifyReply, type FastifyRequest } from 'fastify';
import { Failure, type FailureCode, SERVER_BUSY } from '../service/failure';
import { isDatabaseOutage } from '../service/healthService';

const STATUS: Record<FailureCode, number> = {
  invalid_request: 400,
  invalid_code: 400,
  invalid_ticket: 400,
  unauthorized: 401,
  account_deleted: 401,
  not_found: 404,
  too_large: 413,
  rate_limited: 429,
  mail_failed: 503,
  unavailable: 503,
};

/** Our schemas word their own faults as sentences for the athlete. Zod's need the field's name. */
function validationMessage({ validation, message }: FastifyError): string {
  const [issue] = validation ?? [];
  if (!issue?.message) return message;
  const field = issue.instancePath.slice(1).replaceAll('/', '.') || 'body';
  return issue.message.endsWith('.') ? issue.message : `${field}: ${issue.message}`;
}

function failureOf(error: FastifyError, request: FastifyRequest): Failure | undefined {
  if (error instanceof Failure) return error;
  if (error.code === 'FST_ERR_HANDLER_TIMEOUT' || isDatabaseOutage(error)) {
    request.log.error({ err: error }, 'The database or the mail server did not answer.');
    return SERVER_BUSY;
  }
  const status = error.statusCode ?? 500;
  if (status === 413) {
    const limitKb = Math.round(request.routeOptions.bodyLimit / 1024);
    return new Failure('too_large', `This request can be at most ${limitKb} kB.`);
  }
  return status < 500 ? new Failure('invalid_request', validationMessage(error)) : undefined;
}

/** The one place where an error becomes an HTTP answer. */
export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const failure = failureOf(error, request);
  reply.type('application/json').header('cache-control', 'no-store');
  if (!failure) {
    request.log.error({ err: error }, 'A request failed.');
    const message = 'Something went wrong on our side. Try again in a moment.';
    reply.code(500).send({ error: { code: 'server_error', message } });
    return;
  }
  const { code, message, retryAfterSec } = failure;
  if (retryAfterSec) reply.header('retry-after', retryAfterSec);
  if (STATUS[code] === 401) reply.header('www-authenticate', 'Bearer');
  reply.code(STATUS[code]).send({ error: { code, message } });
}
