import { type AthleteDetail } from '@hyrox/domain/model/api';
import { type RaceEvent } from '@hyrox/domain/model/race';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { serverKeys } from '@/constants/queryKeys';
import { isMissing, isUnreachable } from '@/services/api/apiError';
import { eventsQuery } from '@/services/api/queries';
import { fetchAthlete, fetchEvent, fetchListing } from '@/services/api/racesApi';
import { useOnline } from '@/hooks/shell/useOnline';

/** Why race data on screen may be old or missing. */
export interface RaceTrouble {
  offline: boolean;
  missing: boolean;
  message: string;
  retry: () => unknown;
}

export interface RaceData<T> {
  data: T | undefined;
  trouble: RaceTrouble | undefined;
}

export function useRaceTrouble(query: {
  error: Error | null;
  refetch: () => unknown;
}): RaceTrouble | undefined {
  const offline = !useOnline() || isUnreachable(query.error);
  const message = offline ? 'Race data needs a connection' : query.error?.message;
  return message
    ? { offline, missing: isMissing(query.error), message, retry: () => query.refetch() }
    : undefined;
}

function useRaceData<T>(query: UseQueryResult<T>): RaceData<T> {
  return { data: query.data, trouble: useRaceTrouble(query) };
}

export function useUpcomingEvents(): RaceData<RaceEvent[]> {
  return useRaceData(useQuery(eventsQuery));
}

/** An event from the upcoming list shows at once, and so opens offline too. */
export function useRaceEvent(id: string | undefined): RaceData<RaceEvent> {
  const listed = useUpcomingEvents().data?.find((event) => event.id === id);
  const { data, trouble } = useRaceData(
    useQuery({
      queryKey: serverKeys.event(id ?? ''),
      queryFn: () => fetchEvent(id ?? ''),
      enabled: id !== undefined && !listed,
    }),
  );
  return { data: listed ?? data, trouble };
}

export function useAthlete(id: string): RaceData<AthleteDetail> {
  return useRaceData(
    useQuery({ queryKey: serverKeys.athlete(id), queryFn: () => fetchAthlete(id) }),
  );
}

/** An event as the editor last listed it: null once it is removed, undefined until that is known. */
export function useEventListing(id: string | undefined): RaceEvent | null | undefined {
  const { data, isFetching } = useQuery({
    queryKey: [...serverKeys.event(id ?? ''), 'listing'],
    queryFn: () => fetchListing(id ?? ''),
    enabled: id !== undefined,
  });
  // An old answer that is being replaced may tell of a move that has since been undone.
  return isFetching ? undefined : data;
}
