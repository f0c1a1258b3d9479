import { type ProgramTemplate, type TemplateSummary } from '@hyrox/domain/model/program';
import { useQuery } from '@tanstack/react-query';
import { isMissing, isUnreachable } from '@/services/api/apiError';
import { programQuery, programsQuery, type Query } from '@/services/api/queries';

/** What was last fetched stays in `data` when a refresh fails. With neither field set, it is loading. */
export interface Fetched<T> {
  data: T | undefined;
  problem: { offline: boolean; missing: boolean; message: string } | undefined;
  retry: () => unknown;
}

function useFetched<T>(query: Query<T>): Fetched<T> {
  const { data, error, refetch } = useQuery(query);
  return {
    data,
    problem: error
      ? { offline: isUnreachable(error), missing: isMissing(error), message: error.message }
      : undefined,
    retry: refetch,
  };
}

export function usePrograms(): Fetched<TemplateSummary[]> {
  return useFetched(programsQuery);
}

export function useProgram(id: string): Fetched<ProgramTemplate> {
  return useFetched(programQuery(id));
}
