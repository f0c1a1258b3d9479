import { daysBetween, mondayOf, shiftDay } from '../calendar/days';
import { type LogSummary } from '../log/logSummary';

/** A race takes about this long to leave the legs. */
const EASY_DAYS = 7;

export interface EasyWeek {
  race: LogSummary;
  /** Its last day. */
  until: string;
  /** What to do today. */
  advice: string;
}

function adviceOn(daysSince: number): string {
  if (daysSince <= 2) return 'Rest. Walk if you feel like it, eat well and sleep.';
  if (daysSince <= 4) return 'Up to 30 easy minutes of walking, cycling or mobility, or more rest.';
  return 'An easy run of 20 to 30 minutes if nothing is sore. No intervals or heavy lifting yet.';
}

/** The week after a race, while it lasts. `logs` are newest first. */
export function easyWeek(logs: readonly LogSummary[], today: string): EasyWeek | undefined {
  const race = logs.find(({ kind, localDate }) => kind === 'race' && localDate <= today);
  const daysSince = race ? daysBetween(race.localDate, today) : Infinity;
  return race && daysSince <= EASY_DAYS
    ? { race, until: shiftDay(race.localDate, EASY_DAYS), advice: adviceOn(daysSince) }
    : undefined;
}

/** The first Monday from today that is clear of an easy week, so that plan weeks match the calendar. */
export function suggestedStart(logs: readonly LogSummary[], today: string): string {
  const easy = easyWeek(logs, today);
  return mondayOf(shiftDay(easy ? shiftDay(easy.until, 1) : today, 6));
}
