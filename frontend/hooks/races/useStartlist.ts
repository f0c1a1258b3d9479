import { type StartlistSort } from '@hyrox/domain/model/api';
import { type StartlistEntry } from '@hyrox/domain/model/race';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { serverKeys } from '@/constants/queryKeys';
import { fetchStartlist } from '@/services/api/racesApi';
import { type RaceTrouble, useRaceTrouble } from './useRaceData';

interface Startlist {
  sort: StartlistSort;
  setSort: (sort: StartlistSort) => void;
  entries: StartlistEntry[];
  /** Undefined until the first page has come. */
  total: number | undefined;
  loading: boolean;
  loadMore: () => void;
  trouble: RaceTrouble | undefined;
}

/** The server sorts, and pages are fetched as the list is scrolled. */
export function useStartlist(eventId: string): Startlist {
  const [sort, setSort] = useState<StartlistSort>('pb');
  const query = useInfiniteQuery({
    queryKey: serverKeys.startlist(eventId, sort),
    queryFn: ({ pageParam }) => fetchStartlist(eventId, sort, pageParam),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
  });
  const { data, error, isFetching, hasNextPage, isFetchNextPageError, fetchNextPage } = query;
  const entries = useMemo(() => data?.pages.flatMap((page) => page.entries) ?? [], [data]);
  return {
    sort,
    setSort,
    entries,
    total: data?.pages[0]?.total,
    loading: isFetching,
    loadMore: () => void (hasNextPage && !isFetching && !error && fetchNextPage()),
    trouble: useRaceTrouble({
      error,
      refetch: isFetchNextPageError ? fetchNextPage : query.refetch,
    }),
  };
}
