import { type AxiosError, type AxiosRequestConfig, type AxiosStatic } from 'axios';
import { ApiError } from './apiError';

const TIMEOUT_MS = 15_000;

interface Bearer {
  token: string;
  onRefused(code: string): void;
}

export interface Call extends Pick<AxiosRequestConfig, 'method' | 'params' | 'data' | 'timeout'> {
  url: string;
  /** In place of the signed-in account's. */
  token?: string;
}

let connection: Pick<AxiosRequestConfig, 'baseURL' | 'adapter'> = {};
let bearer: Bearer | undefined;

export function configureApi(settings: typeof connection): void {
  connection = { ...connection, ...settings };
}

export function setBearer(next: Bearer | undefined): void {
  bearer = next;
}

/** Our API gives seconds. A proxy may give a date. */
function waitMsOf(retryAfter: unknown): number | undefined {
  const waitMs = Number(retryAfter) * 1000 || Date.parse(String(retryAfter)) - Date.now();
  return Number(retryAfter) !== 0 && waitMs > 0 ? waitMs : undefined;
}

function toApiError({ response, code }: AxiosError): ApiError {
  if (code === 'ECONNABORTED' || code === 'ETIMEDOUT') {
    return new ApiError('timeout', 'timeout', 'The server took too long to answer. Try again.');
  }
  if (!response) {
    const message = 'Can’t reach the server. Check your connection and try again.';
    return new ApiError('offline', 'offline', message);
  }
  const { error } = (response.data ?? {}) as { error?: { code?: string; message?: string } };
  const message = error?.message ?? 'The server had a problem. Try again in a moment.';
  const refusal = new ApiError('refused', error?.code ?? 'unknown', message, response.status);
  refusal.retryAfterMs = waitMsOf(response.headers?.['retry-after']);
  return refusal;
}

/** Every request of the app goes through here. Rejects with an `ApiError`. */
export async function call<Answer>({ token = bearer?.token, ...request }: Call): Promise<Answer> {
  // Loaded at the first request, since Today paints without one.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const axios = require('axios') as AxiosStatic;
  const response = await axios
    .request<Answer>({
      ...connection,
      timeout: TIMEOUT_MS,
      headers: token ? { Authorization: `Bearer ${token}` } : {},
      ...request,
    })
    .catch((cause: AxiosError) => {
      const error = toApiError(cause);
      // Only our own 401 counts, not a Wi-Fi portal's, and only for the token still in use.
      if (error.status === 401 && error.code !== 'unknown' && token === bearer?.token) {
        bearer?.onRefused(error.code);
      }
      throw error;
    });
  if (response.status !== 204 && typeof response.data !== 'object') {
    const message = 'This network is not letting the app through. It may need you to log in.';
    throw new ApiError('offline', 'not_our_server', message);
  }
  return response.data;
}
