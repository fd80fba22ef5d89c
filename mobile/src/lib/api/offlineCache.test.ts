import { adminDoorEndpoints, doorEndpoints } from "@hotcue/core/api/doors";
import { meEndpoints } from "@hotcue/core/api/me";
import { DAY_MS, SECOND_MS } from "@hotcue/core/time/units";
import {
  restoreOfflineCache,
  startOfflineCacheWrites,
} from "@/src/lib/api/offlineCache";
import { queryClient } from "@/src/lib/api/queryClient";
import { getCacheOptions } from "@/src/lib/api/useEndpointQuery";

let stopWrites: () => void;

jest.useFakeTimers();

beforeEach(() => {
  queryClient.clear();
  stopWrites = startOfflineCacheWrites();
});

function fetchQuery(endpoint, queryFn, input = {}) {
  return queryClient.prefetchQuery({
    ...getCacheOptions(endpoint, input),
    queryFn,
  });
}

async function listDataAfterRestart(elapsedMs = SECOND_MS) {
  await jest.advanceTimersByTimeAsync(elapsedMs);
  stopWrites();
  queryClient.clear();
  await restoreOfflineCache();
  return queryClient.getQueriesData({}).map(([, data]) => data);
}

test("keeps data whose latest refetch failed", async () => {
  await fetchQuery(doorEndpoints.list, () => "doors");
  await fetchQuery(doorEndpoints.list, () =>
    Promise.reject(new Error("timeout")),
  );
  expect(await listDataAfterRestart()).toEqual(["doors"]);
});

test("stores no admin data, search results or secrets", async () => {
  await fetchQuery(adminDoorEndpoints.list, () => "admin doors");
  await fetchQuery(doorEndpoints.list, () => "matches", {
    query: { search: "lab" },
  });
  await fetchQuery(meEndpoints.get, () => ({
    qrSecret: "00",
    items: [{ id: "1", secret: "00" }],
  }));
  expect(await listDataAfterRestart()).toEqual([{ items: [{ id: "1" }] }]);
});

test("evicts by age at the latest response, not by time spent offline", async () => {
  await fetchQuery(doorEndpoints.list, () => "doors");
  await jest.advanceTimersByTimeAsync(15 * DAY_MS);
  await fetchQuery(meEndpoints.get, () => "profile");
  expect(await listDataAfterRestart(20 * DAY_MS)).toEqual(["profile"]);
});

test("keeps fetching and writing after the device clock is set back", async () => {
  await fetchQuery(doorEndpoints.list, () => "doors");
  await jest.advanceTimersByTimeAsync(SECOND_MS);
  jest.setSystemTime(Date.now() - 30 * DAY_MS);
  await fetchQuery(doorEndpoints.list, () => "newer doors");
  expect(await listDataAfterRestart()).toEqual(["newer doors"]);
});
