import { fullDay } from '@hyrox/domain/calendar/dayLabels';

/** Days are `YYYY-MM-DD`, and both ends are allowed. */
export interface DayRange {
  min?: string;
  max?: string;
}

export function rangeProblem(day: string, { min, max }: DayRange): string | undefined {
  if (min && day < min) return `Choose ${fullDay(min)} or later.`;
  return max && day > max ? `Choose ${fullDay(max)} or earlier.` : undefined;
}
