import { type TemplateSummary } from '@hyrox/domain/model/program';
import { countOf } from '@hyrox/domain/text/words';

export function programShape({ weeks, sessionsPerWeek }: TemplateSummary): string {
  return `${countOf(weeks, 'week')} · ${countOf(sessionsPerWeek, 'day')} a week`;
}
