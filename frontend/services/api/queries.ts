import { type ProgramTemplate } from '@hyrox/domain/model/program';
import { serverKeys } from '@/constants/queryKeys';
import { queryClient } from '../storage/queryCache';
import { fetchEvents } from './racesApi';
import { fetchTemplate, fetchTemplates } from './templatesApi';

export interface Query<T> {
  queryKey: readonly string[];
  queryFn: () => Promise<T>;
}

export const programsQuery = { queryKey: serverKeys.templates(), queryFn: fetchTemplates };
export const eventsQuery = { queryKey: serverKeys.events(), queryFn: fetchEvents };

export function programQuery(id: string): Query<ProgramTemplate> {
  return { queryKey: serverKeys.template(id), queryFn: () => fetchTemplate(id) };
}

/** The two short lists behind Plans and Races, so that those tabs open at once, and offline. */
export async function prefetchLists(): Promise<void> {
  await Promise.all([
    queryClient.prefetchQuery(programsQuery),
    queryClient.prefetchQuery(eventsQuery),
  ]);
}
