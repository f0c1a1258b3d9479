import { daysBetween, shiftDay } from '../../calendar/days';
import { type LogSummary } from '../../log/logSummary';
import { clamp, sumOf } from '../../model/arithmetic';
import { type Answers } from '../answers';
import { USUAL_RUNNING } from '../levels';

export interface RunVolume {
  weeklyKm: number;
  longestRunMin: number;
}

const RECENT_DAYS = 28;

/** With one of the two answers, the other follows: a longest run is about a third of a week's running. */
const LONGEST_MIN_PER_WEEKLY_KM = 2.2;
const GUESSED_LONGEST_MIN = { least: 15, most: 90 };

function answeredVolume({ weeklyKm, longestRunMin }: Answers): RunVolume | undefined {
  if (longestRunMin !== undefined)
    return {
      weeklyKm: weeklyKm ?? Math.round(longestRunMin / LONGEST_MIN_PER_WEEKLY_KM),
      longestRunMin,
    };
  if (weeklyKm === undefined) return undefined;
  const { least, most } = GUESSED_LONGEST_MIN;
  const guessedMin = clamp(Math.round(weeklyKm * LONGEST_MIN_PER_WEEKLY_KM), least, most);
  return { weeklyKm, longestRunMin: guessedMin };
}

/**
 * The last four weeks of running. The athlete's answer, or their level, fills the days before the
 * logs begin. Logs with no run in them say nothing, since the runs may be logged elsewhere.
 */
export function learnRunVolume(
  answers: Answers,
  history: readonly LogSummary[],
  today: string,
): RunVolume | undefined {
  const answered = answeredVolume(answers);
  const since = (answered && answers.volumeAnsweredOn) ?? '';
  const runs = history.filter(({ runSec, localDate }) => runSec && localDate >= since);
  const from = shiftDay(today, -RECENT_DAYS);
  const recent = runs.filter(({ localDate }) => localDate > from);
  if (!runs[0] || recent.length === 0) return answered;

  const earlier = answered ?? USUAL_RUNNING[answers.level];
  const unloggedDays = Math.max(0, RECENT_DAYS - 1 - daysBetween(runs[0].localDate, today));
  const loggedKm = sumOf(recent.map(({ runM = 0 }) => runM)) / 1000;
  const longestMin = Math.max(...recent.map(({ longestRunSec = 0 }) => longestRunSec)) / 60;
  // A month of logs seldom starts on its very first day.
  const logsCoverIt = unloggedDays < 7;
  return {
    weeklyKm: Math.round((7 * loggedKm + unloggedDays * earlier.weeklyKm) / RECENT_DAYS),
    longestRunMin: Math.floor(Math.max(longestMin, logsCoverIt ? 0 : earlier.longestRunMin)),
  };
}
