import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { type PersistedClient, persistQueryClient } from '@tanstack/react-query-persist-client';
import { type AccountFolder } from './accountFolder';

export const QUERY_CACHE_KEY = 'queries';
/** The cache is one entry, and Android refuses entries near 2 MB. */
const MAX_CACHE_CHARS = 600_000;
/** An answer is drawn before it is stored. */
const STORE_AFTER_MS = 300;
/** Programs and startlists change by the day, not by the minute. */
const FRESH_MS = 5 * 60_000;

/** Holds templates and race data only. Offline, a query fails at once and keeps its cached data. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: FRESH_MS,
      gcTime: Infinity,
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: false,
    },
  },
});

/** The most recently fetched answers that fit. A failed refresh is forgotten; its data is kept. */
async function serialize(client: PersistedClient): Promise<string> {
  await new Promise((resolve) => setTimeout(resolve, STORE_AFTER_MS));
  let room = MAX_CACHE_CHARS;
  const queries = [...client.clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .map((query) => ({ ...query, state: { ...query.state, status: 'success', error: null } }))
    .filter((query) => {
      const chars = JSON.stringify(query).length;
      if (chars > room) return false;
      room -= chars;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** Fills the cache from the account's folder and keeps it there. The returned function empties it. */
export function persistQueries(folder: AccountFolder): () => void {
  const [stop, restored] = persistQueryClient({
    queryClient,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: (query) => query.state.data !== undefined },
    persister: createAsyncStoragePersister({
      key: QUERY_CACHE_KEY,
      serialize,
      storage: {
        getItem: async (key) => (await folder.read<string>([key]))[0],
        setItem: (key, value) => folder.write([[key, value]]),
        removeItem: (key) => folder.write([[key, undefined]]),
      },
    }),
  });
  // A cache that cannot be read is fetched again.
  restored.catch(() => undefined);
  return () => {
    stop();
    queryClient.clear();
  };
}
