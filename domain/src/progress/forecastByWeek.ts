import { type Trainee, traineeOf } from '../athlete/trainee';
import { mondayOf, shiftDay } from '../calendar/days';
import type { LogSummary } from '../log/logSummary';
import type { Division } from '../model/plan';
import { forecast } from '../race/forecast';

export interface WeekForecast {
  /** The week's last day, or today. */
  day: string;
  finishSec: number;
}

/** The finish that the logs pointed to at the end of each of the last weeks, from the first log on. Oldest first. */
export function forecastByWeek(
  profile: Omit<Trainee, 'ability'>,
  logs: readonly LogSummary[],
  { division, today, weeks }: { division: Division; today: string; weeks: number },
): WeekForecast[] {
  const telling = logs.filter(({ evidence, kind }) => evidence || kind === 'race');
  const firstDay = logs.at(-1)?.localDate ?? today;
  const sundays = Array.from({ length: weeks - 1 }, (_, index) =>
    shiftDay(mondayOf(today), 7 * (index + 2 - weeks) - 1),
  );
  const trained = sundays.filter((sunday) => shiftDay(sunday, 7) >= firstDay);
  return [...trained, today].map((day) => ({
    day,
    finishSec: forecast(traineeOf(profile, day === today ? logs : telling, day), division, 0)
      .todaySec,
  }));
}
