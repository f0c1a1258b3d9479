import { dayAndMonth, fullDay } from '@hyrox/domain/calendar/dayLabels';
import { type LogSummary } from '@hyrox/domain/log/logSummary';
import { type Plan, type PlanEnrollment, type PlanSession } from '@hyrox/domain/model/plan';
import { type Phase } from '@hyrox/domain/model/vocabulary';
import { plannedMinOf } from '@hyrox/domain/plan/sessionStatus';
import { type WeekSummary } from '@hyrox/domain/plan/weekSummary';
import { trainedText } from '@hyrox/domain/progress/logTitle';
import { minutesText } from '@hyrox/domain/text/time';
import { capitalised } from '@hyrox/domain/text/words';
import { scoreText } from '@hyrox/domain/log/scoreText';
import { type ColorName } from '@/constants/theme';

export const PHASE_LOOKS: Record<Phase, { color: ColorName; purpose: string }> = {
  base: { color: 'data', purpose: 'Easy running, sound technique and general strength.' },
  build: { color: 'accent', purpose: 'Longer intervals and heavier stations.' },
  specific: { color: 'warning', purpose: 'Race loads, race pace and simulations.' },
  taper: { color: 'ink', purpose: 'Less work at the same speed, so you arrive fresh.' },
};

export function raceText({ raceName = 'Race', raceDate, noRace }: PlanEnrollment): string {
  return `${noRace ? 'Base block, ending' : `${raceName} ·`} ${fullDay(raceDate)}`;
}

export function spanText({ from, to }: { from: string; to: string }): string {
  return from === to ? dayAndMonth(from) : `${dayAndMonth(from)} – ${dayAndMonth(to)}`;
}

/** A session's length, and "Hard" if it is. A race has neither, since its time is the result. */
export function workText(plan: Plan, session: PlanSession): string[] {
  if (session.kind === 'race') return [];
  return [minutesText(plannedMinOf(plan, session)), ...(session.hard ? ['Hard'] : [])];
}

/** "Build", "Build, lighter" or "Race week". */
export function weekKind({ sessions, phase, lighter }: WeekSummary): string {
  if (sessions.some(({ kind }) => kind === 'race')) return 'Race week';
  return capitalised(lighter && phase !== 'taper' ? `${phase}, lighter` : phase);
}

/** A log's score, length and effort. */
export function resultText(log: LogSummary): string {
  const { scores, activeSec, rpe, asPlanned } = log;
  const minutes = trainedText(log);
  if (asPlanned) return `As planned, ${minutes}`;
  // A race's score is all of its time, and saying it twice adds nothing.
  const isSaid = scores.some(({ timeSec }) => timeSec && activeSec - timeSec < 60);
  return [...scores.map(scoreText), !isSaid && minutes, rpe && `effort ${rpe}/10`]
    .filter(Boolean)
    .join(' · ');
}
