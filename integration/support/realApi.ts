import { startTestServer } from '../../backend/test/support/testServer';
import { configureApi } from '../../frontend/services/api/client';

/** Starts the real server, and points the app's API client at it. */
export async function startRealApi() {
  const server = await startTestServer({
    SIGN_IN_LIMIT_PER_CLIENT: '100000',
    SIGN_IN_LIMIT_PER_ADDRESS: '1000',
  });
  configureApi({ baseURL: server.url, adapter: 'http' });
  return server;
}
