/** A failed call. `message` is worded for the athlete; `code` and `status` are the server's. */
export class ApiError extends Error {
  readonly kind: 'offline' | 'timeout' | 'refused';
  readonly code: string;
  readonly status: number | undefined;
  /** How long the server asked to be left alone. */
  retryAfterMs: number | undefined;

  constructor(kind: ApiError['kind'], code: string, message: string, status?: number) {
    super(message);
    this.kind = kind;
    this.code = code;
    this.status = status;
  }
}

/** True when the server was not reached, as opposed to its saying no. */
export function isUnreachable(error: unknown): boolean {
  return error instanceof ApiError && error.kind !== 'refused';
}

/** The server has no such thing, so asking again will not help. */
export function isMissing(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'not_found';
}
