import { type FastifyRequest, type FastifyServerOptions } from 'fastify';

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

/** Production logs a line for each request, without its query, headers or body. Elsewhere only faults. */
export function loggerOptions(
  production: boolean,
  print: (line: string) => void,
): FastifyServerOptions['logger'] {
  return {
    level: production ? 'info' : 'warn',
    stream: { write: (line) => print(line.trimEnd()) },
    serializers: {
      err: loggedError,
      req: ({ method, url }: FastifyRequest) => ({ method, url: url.split('?')[0] }),
    },
  };
}
