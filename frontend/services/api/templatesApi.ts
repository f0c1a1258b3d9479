import { type ProgramTemplate, type TemplateSummary } from '@hyrox/domain/model/program';
import { call } from './client';

export async function fetchTemplates(): Promise<TemplateSummary[]> {
  return (await call<{ templates: TemplateSummary[] }>({ url: '/templates' })).templates;
}

export async function fetchTemplate(id: string): Promise<ProgramTemplate> {
  const url = `/templates/${encodeURIComponent(id)}`;
  return (await call<{ template: ProgramTemplate }>({ url })).template;
}
