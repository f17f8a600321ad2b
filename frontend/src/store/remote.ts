import type { Page } from "@handtrail/domain";
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useMemo } from "react";
import type { Backend, Endpoint } from "../api/backend";
import { useShift } from "./shift";

/**
 * Data that only the server has. It is fetched again when `stamp` changes, or `every` so many
 * milliseconds, and stays on show meanwhile.
 */
export function useRemote<Reply>(
  endpoint: Endpoint<Reply>,
  { stamp, enabled, every }: { stamp?: unknown; enabled?: boolean; every?: number } = {},
): UseQueryResult<Reply> {
  const { backend } = useShift();
  return useQuery({
    queryKey: [endpoint.path, endpoint.query, stamp],
    queryFn: () => backend.call(endpoint),
    placeholderData: keepPreviousData,
    refetchInterval: every,
    enabled,
  });
}

export interface RemoteList<Item> {
  /** Undefined until the first page has come. */
  items: Item[] | undefined;
  error: Error | null;
  loading: boolean;
  /** Undefined on the last page. */
  loadMore?: () => void;
  reload(): void;
}

/** A list that the server gives a page at a time. Start `key` with its path. */
export function useRemoteList<Item>(
  key: unknown[],
  fetchPage: (backend: Backend, cursor?: string) => Promise<Page<Item>>,
  enabled = true,
): RemoteList<Item> {
  const { backend } = useShift();
  const { data, error, isFetching, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: [...key, "pages"],
    queryFn: ({ pageParam }) => fetchPage(backend, pageParam || undefined),
    initialPageParam: "",
    getNextPageParam: (page) => page.next,
    enabled,
  });
  return {
    items: useMemo(() => data?.pages.flatMap((page) => page.items), [data]),
    error,
    loading: isFetching,
    loadMore: hasNextPage ? () => void fetchNextPage({ cancelRefetch: false }) : undefined,
    reload: () => void refetch(),
  };
}
