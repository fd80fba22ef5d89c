import type { Endpoint, EndpointResponse } from "@hotcue/core/api/endpoint";
import type { Page } from "@hotcue/core/api/paging";
import { useIsFocused } from "@react-navigation/native";
import {
  hashKey,
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useState } from "react";
import type { z } from "zod";
import {
  callEndpoint,
  type RequestInput,
  type RequestParts,
} from "@/src/lib/api/client";
import {
  getCacheOptions,
  useEndpointQuery,
} from "@/src/lib/api/useEndpointQuery";

const TABLE_PAGE_SIZE = 20;

type PagedEndpoint = Endpoint & {
  query: z.ZodType;
  response: z.ZodType<Page<unknown>>;
};
type PageItem<E extends PagedEndpoint> = z.output<
  E["response"]
>["items"][number];

export type Pager = {
  /** The number of rows on the preceding pages. */
  rowOffset: number;
  showPreviousPage?: () => void;
  showNextPage?: () => void;
};

function addQueryDefaults<Input>(
  input: Input,
  defaults: RequestParts["query"],
): Input {
  return { ...input, query: { ...defaults, ...(input as RequestParts).query } };
}

/** Reads one page at a time, for `DataTable`. A change of `input` returns to the first page. */
export function usePagedQuery<E extends PagedEndpoint>(
  endpoint: E,
  input: RequestInput<E>,
  options: { refetchInterval?: number | false } = {},
): { query: UseQueryResult<EndpointResponse<E>>; pager: Pager } {
  const inputHash = hashKey([input]);
  const [position, setPosition] = useState({
    inputHash,
    cursors: [] as string[],
  });
  const cursors = position.inputHash === inputHash ? position.cursors : [];
  const query = useEndpointQuery<E>(
    endpoint,
    addQueryDefaults(input, { limit: TABLE_PAGE_SIZE, cursor: cursors.at(-1) }),
    { ...options, placeholderData: keepPreviousData },
  );
  const page = query.isPlaceholderData
    ? undefined
    : (query.data as Page<unknown> | undefined);
  const nextCursor = page?.nextCursor;
  const pager: Pager = {
    rowOffset: cursors.length * TABLE_PAGE_SIZE,
    showPreviousPage:
      cursors.length > 0
        ? (): void => setPosition({ inputHash, cursors: cursors.slice(0, -1) })
        : undefined,
    showNextPage: nextCursor
      ? (): void =>
          setPosition({ inputHash, cursors: [...cursors, nextCursor] })
      : undefined,
  };

  if (position.inputHash !== inputHash) setPosition({ inputHash, cursors });
  // Removing the last row of a later page leaves that page empty.
  else if (page?.items.length === 0 && !query.isFetching)
    pager.showPreviousPage?.();

  return { query, pager };
}

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** Accumulates pages, for `PagedList`. `data` holds the items of all loaded pages. */
export function useInfiniteEndpointQuery<E extends PagedEndpoint>(
  endpoint: E,
  input: RequestInput<E>,
): UseInfiniteQueryResult<PageItem<E>[]> {
  const cacheOptions = getCacheOptions(endpoint, input);
  return useInfiniteQuery({
    ...cacheOptions,
    queryKey: [...cacheOptions.queryKey, "infinite"],
    subscribed: useIsFocused(),
    queryFn: async ({ pageParam, signal }) =>
      (await callEndpoint(
        endpoint,
        addQueryDefaults(input, { cursor: pageParam ?? undefined }),
        {
          signal,
        },
      )) as Page<PageItem<E>>,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    select: flattenPages,
  });
}
