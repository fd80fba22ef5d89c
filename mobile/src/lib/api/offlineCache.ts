import { DAY_MS } from "@hotcue/core/time/units";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from "@tanstack/react-query-persist-client";
import { queryClient } from "@/src/lib/api/queryClient";

/** Increment when a cached response changes shape; a cache of another version is discarded. */
const CACHE_VERSION = "1";
const WRITE_THROTTLE_MS = 250;
/** Measured from the newest entry, so that time spent offline evicts nothing. */
const RETENTION_MS = 14 * DAY_MS;
const SECRET_PROPERTY_PATTERN = /secret$/i;

function serializeCache(client: PersistedClient): string {
  const { queries } = client.clientState;
  const newestUpdateMs = Math.max(
    ...queries.map(({ state }) => state.dataUpdatedAt),
  );
  const retainedQueries = queries
    .filter(({ state }) => newestUpdateMs - state.dataUpdatedAt < RETENTION_MS)
    .map((query) => ({
      ...query,
      state: {
        ...query.state,
        status: "success",
        error: null,
        fetchFailureReason: null,
      },
    }));
  return JSON.stringify(
    { ...client, clientState: { mutations: [], queries: retainedQueries } },
    (key, value: unknown) =>
      SECRET_PROPERTY_PATTERN.test(key) ? undefined : value,
  );
}

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: "hotcue.queryCache",
  throttleTime: WRITE_THROTTLE_MS,
  serialize: serializeCache,
});

const persistOptions = { queryClient, persister, buster: CACHE_VERSION };

export async function restoreOfflineCache(): Promise<void> {
  // The library discards an unreadable cache before it rejects.
  await persistQueryClientRestore({
    ...persistOptions,
    maxAge: Infinity,
  }).catch(() => undefined);
}

/** Writes queries with `meta.isPersisted` to storage until the returned function is called. */
export function startOfflineCacheWrites(): () => void {
  return persistQueryClientSubscribe({
    ...persistOptions,
    dehydrateOptions: {
      // The default predicate drops a query whose latest refetch failed, which would empty the cache offline.
      shouldDehydrateQuery: ({ meta, state }) =>
        meta?.isPersisted === true && state.data !== undefined,
    },
  });
}

export async function clearOfflineCache(): Promise<void> {
  queryClient.clear();
  await persister.removeClient();
}
