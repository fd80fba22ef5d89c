import { DAY_MS } from "@hotcue/core/time/units";
import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Query } from "@tanstack/react-query";
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedClient,
  type Persister,
} from "@tanstack/react-query-persist-client";
import { queryClient } from "@/src/lib/api/queryClient";

/** Increment when a cached response changes shape; a cache of another version is discarded. */
const CACHE_VERSION = "1";
const STORAGE_KEY = "hotcue.queryCache";
/** The responses that arrive within this delay share one write. */
const WRITE_DELAY_MS = 100;
/** Applied on a write, which only a response causes, so that time spent offline evicts nothing. */
const RETENTION_MS = 14 * DAY_MS;
const SECRET_PROPERTY_PATTERN = /secret$/i;

function serializeCache(client: PersistedClient): string {
  const retainedQueries = client.clientState.queries
    .filter(({ state }) => Date.now() - state.dataUpdatedAt < RETENTION_MS)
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

// TanStack's AsyncStorage persister throttles with `Date.now`, so it stops writing when the device clock is set back.
const persister: Persister = {
  persistClient: (client) =>
    AsyncStorage.setItem(STORAGE_KEY, serializeCache(client)),
  restoreClient: async () => {
    const text = await AsyncStorage.getItem(STORAGE_KEY);
    return text === null ? undefined : (JSON.parse(text) as PersistedClient);
  },
  removeClient: () => AsyncStorage.removeItem(STORAGE_KEY),
};

// The default predicate drops a query whose latest refetch failed, which would empty the cache offline.
function isPersistedQuery({ meta, state }: Query): boolean {
  return meta?.isPersisted === true && state.data !== undefined;
}

const persistOptions = {
  queryClient,
  persister,
  buster: CACHE_VERSION,
  dehydrateOptions: { shouldDehydrateQuery: isPersistedQuery },
};

export async function restoreOfflineCache(): Promise<void> {
  // The library discards an unreadable cache before it rejects.
  await persistQueryClientRestore({
    ...persistOptions,
    maxAge: Infinity,
  }).catch(() => undefined);
}

/** Writes queries with `meta.isPersisted` to storage until the returned function is called. */
export function startOfflineCacheWrites(): () => void {
  let writeTimer: ReturnType<typeof setTimeout> | undefined;

  function writeCache(): void {
    writeTimer = undefined;
    // After a failure the previous copy stays, and the next response writes again.
    persistQueryClientSave(persistOptions).catch(() => undefined);
  }

  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    if (
      event.type === "updated" &&
      event.action.type === "success" &&
      isPersistedQuery(event.query as Query)
    )
      writeTimer ??= setTimeout(writeCache, WRITE_DELAY_MS);
  });
  return () => {
    unsubscribe();
    clearTimeout(writeTimer);
  };
}

export async function clearOfflineCache(): Promise<void> {
  queryClient.clear();
  await persister.removeClient();
}
