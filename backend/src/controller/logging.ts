import {
  type FastifyReply,
  type FastifyRequest,
  type FastifyServerOptions,
  LogController,
} from 'fastify';

interface LoggedError {
  [detail: string]: unknown;
  type: string;
  message: string;
  stack: string;
}

/** Drizzle's wrapper quotes a query's parameters, and other errors carry tokens or rows as fields. */
function loggedError(error: Error): LoggedError {
  if ('params' in error && error.cause instanceof Error) return loggedError(error.cause);
  return { type: error.name, message: error.message, stack: error.stack ?? '' };
}

/** One line for each request, when it is answered, without its query, headers or body. */
class RequestLog extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const { method, url, log } = request;
    const [path] = url.split('?');
    const line = { method, path, status: reply.statusCode, ms: Math.round(reply.elapsedTime) };
    if (error) log.error({ err: error, ...line }, 'An answer could not be sent.');
    else log.info(line);
  }
}

/** Production logs every request. Elsewhere only faults are logged. */
export function loggingOptions(
  production: boolean,
  print: (line: string) => void,
): Pick<FastifyServerOptions, 'logger' | 'logController'> {
  return {
    logController: new RequestLog(),
    logger: {
      level: production ? 'info' : 'warn',
      stream: { write: (line) => print(line.trimEnd()) },
      serializers: {
        err: loggedError,
        req: ({ method, url }: FastifyRequest) => ({ method, url: url.split('?')[0] }),
      },
    },
  };
}
