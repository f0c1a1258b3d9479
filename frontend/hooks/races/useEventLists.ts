import { type StartlistPage, type StartlistSort } from '@hyrox/domain/model/api';
import { type RaceEvent, type RaceResult, type StartlistEntry } from '@hyrox/domain/model/race';
import { sortedStartlist } from '@hyrox/domain/race/startlistOrder';
import { type InfiniteData, useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { serverKeys } from '@/constants/queryKeys';
import { fetchResults, fetchStartlist } from '@/services/api/racesApi';
import { type RaceTrouble, useRaceTrouble } from './useRaceData';

export interface PagedList<Entry> {
  entries: Entry[];
  /** Undefined until the first page has come. */
  total: number | undefined;
  loading: boolean;
  loadMore: () => void;
  trouble: RaceTrouble | undefined;
}

type Page<Entry> = Omit<StartlistPage, 'entries'> & { entries: Entry[] };

/** Pages are fetched as the list is scrolled. */
function usePagedList<Entry>(
  queryKey: readonly string[],
  fetchPage: (offset: number) => Promise<Page<Entry>>,
): PagedList<Entry> {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
  });
  const { data, error, isFetching, hasNextPage, isFetchNextPageError, fetchNextPage } = query;
  return {
    entries: useMemo(() => data?.pages.flatMap((page) => page.entries) ?? [], [data]),
    total: data?.pages[0]?.total,
    loading: isFetching,
    loadMore: () => void (hasNextPage && !isFetching && !error && fetchNextPage()),
    trouble: useRaceTrouble({
      error,
      refetch: isFetchNextPageError ? fetchNextPage : query.refetch,
    }),
  };
}

/** The server sorts. Until it answers, a startlist held whole in another order is sorted here. */
export function useStartlist(
  eventId: string,
): PagedList<StartlistEntry> & { sort: StartlistSort; setSort: (sort: StartlistSort) => void } {
  const [sort, setSort] = useState<StartlistSort>('pb');
  const list = usePagedList(serverKeys.startlist(eventId, sort), (offset) =>
    fetchStartlist(eventId, sort, offset),
  );
  const whole = useQueryClient()
    .getQueriesData<InfiniteData<StartlistPage>>({ queryKey: serverKeys.startlists(eventId) })
    .find(([, held]) => held?.pages.at(-1)?.nextOffset === null)?.[1];
  const lacking = list.total === undefined || (list.trouble && list.entries.length < list.total);
  const held = lacking ? whole : undefined;
  const sortedHere = useMemo(() => {
    const entries = held?.pages.flatMap((page) => page.entries);
    return entries && { entries: sortedStartlist(entries, sort), total: entries.length };
  }, [held, sort]);
  return { ...list, ...sortedHere, sort, setSort };
}

export function useEventResults({
  id,
  categories,
}: RaceEvent): PagedList<RaceResult> & { category: string; setCategory: (to: string) => void } {
  const [category, setCategory] = useState(categories[0] ?? 'open');
  const list = usePagedList(serverKeys.results(id, category), (offset) =>
    fetchResults(id, category, offset),
  );
  return { ...list, category, setCategory };
}
