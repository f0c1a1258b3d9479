import { type ProgramTemplate, type TemplateSummary } from '@hyrox/domain/model/program';
import { useQuery } from '@tanstack/react-query';
import { serverKeys } from '@/constants/queryKeys';
import { isUnreachable } from '@/services/api/apiError';
import { fetchTemplate, fetchTemplates } from '@/services/api/templatesApi';

/** What was last fetched stays in `data` when a refresh fails. With neither field set, it is loading. */
export interface Fetched<T> {
  data: T | undefined;
  problem: { offline: boolean; message: string } | undefined;
  retry: () => unknown;
}

function useFetched<T>(queryKey: readonly string[], queryFn: () => Promise<T>): Fetched<T> {
  const { data, error, refetch } = useQuery({ queryKey, queryFn });
  return {
    data,
    problem: error ? { offline: isUnreachable(error), message: error.message } : undefined,
    retry: refetch,
  };
}

export function usePrograms(): Fetched<TemplateSummary[]> {
  return useFetched(serverKeys.templates(), fetchTemplates);
}

export function useProgram(id: string): Fetched<ProgramTemplate> {
  return useFetched(serverKeys.template(id), () => fetchTemplate(id));
}
