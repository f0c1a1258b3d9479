import { type StartlistSort } from '@hyrox/domain/model/api';

export const serverKeys = {
  authOptions: () => ['authOptions'] as const,
  templates: () => ['templates'] as const,
  template: (id: string) => ['template', id] as const,
  events: () => ['events'] as const,
  event: (id: string) => ['event', id] as const,
  startlists: (eventId: string) => ['startlist', eventId] as const,
  startlist: (eventId: string, sort: StartlistSort) => ['startlist', eventId, sort] as const,
  results: (eventId: string, category: string) => ['results', eventId, category] as const,
  athlete: (id: string) => ['athlete', id] as const,
  searches: () => ['search'] as const,
  search: (text: string) => ['search', text] as const,
};
