import { shortDay } from '../../calendar/dayLabels';
import { daysBetween } from '../../calendar/days';
import { exerciseOf } from '../../catalog/exercises';
import { sumOf } from '../../model/arithmetic';
import { type Block, type Item } from '../../model/workout';
import { isHard } from '../../workout/effort';
import { itemsOf, mainBlocksOf } from '../../workout/items';
import { FULL_PLAN_WEEKS } from '../coachingLimits';
import { lastWeekOf } from '../planDates';
import { type AnySession, type KeptSession, type SeasonRequest } from '../seasonTypes';

export type CheckedSession = AnySession & Partial<Pick<KeptSession, 'status'>>;

export type CheckedSeason = Pick<
  SeasonRequest,
  'template' | 'trainee' | 'division' | 'startDate' | 'raceDate' | 'hasRace' | 'timeOff' | 'today'
>;

/** A session with what the rules ask about its fitted workout. */
export interface Judged extends CheckedSession {
  offset: number;
  /** Infinite without a race. */
  daysOut: number;
  minutes: number;
  main: Block[];
  items: Item[];
  /** False for history, which no rule can change. */
  isAhead: boolean;
}

export interface PlanView extends CheckedSeason {
  /** A limit on minutes is broken only beyond this many times its figure. */
  slack: number;
  /** The program's own sessions in date order, without those that were skipped. */
  training: Judged[];
  commitments: Judged[];
  tuneUps: Judged[];
  /** From week 1, at index 0. A skipped session counts as it was planned. */
  weeks: Judged[][];
  peakMin: number;
  /** Eight weeks or more. */
  isFull: boolean;
}

/** Gives a message for each way that the plan breaks it. */
export type Rule = (plan: PlanView) => (string | false)[];

export const totalMin = (sessions: readonly Judged[]): number =>
  sumOf(sessions.map(({ minutes }) => minutes));

/** Names a session in a message: "Long run on Sat 6 Feb". */
export const labelOf = ({ workout, scheduledDate }: Judged): string =>
  `${workout.title} on ${shortDay(scheduledDate)}`;

export const percent = (share: number): string => `${Math.round(share * 100)}%`;

export const isRun = ({ exerciseId, standsInFor }: Item): boolean =>
  standsInFor === 'run' || exerciseOf(exerciseId).movement === exerciseOf('run').movement;

export const partOf = ({ exerciseId, standsInFor }: Item): string => standsInFor ?? exerciseId;

export function viewOf(
  sessions: readonly CheckedSession[],
  season: CheckedSeason,
  slack = 1,
): PlanView {
  const { startDate, raceDate, hasRace, today } = season;
  const judged = sessions
    .filter(
      ({ key, kind, scheduledDate }) =>
        !(key === 'race' || (kind === 'race' && scheduledDate === raceDate)),
    )
    .map((session): Judged => {
      const { workout, scheduledDate, status = 'upcoming', kind } = session;
      const main = mainBlocksOf(workout);
      return {
        ...session,
        hard: session.hard || (kind !== 'commitment' && isHard(workout)),
        offset: daysBetween(startDate, scheduledDate),
        daysOut: hasRace ? daysBetween(scheduledDate, raceDate) : Infinity,
        minutes: workout.estDurationMin,
        main,
        items: itemsOf(main),
        isAhead: status === 'upcoming' && scheduledDate >= today,
      };
    })
    .sort((a, b) => a.offset - b.offset);
  const planned = judged.filter(({ kind }) => kind !== 'race' && kind !== 'commitment');
  const isLive = ({ status }: Judged): boolean => status !== 'skipped';
  const weeks = Array.from({ length: lastWeekOf(season) }, (_, index) =>
    planned.filter(({ offset }) => Math.floor(offset / 7) === index),
  );
  return {
    ...season,
    slack,
    training: planned.filter(isLive),
    commitments: judged.filter((session) => session.kind === 'commitment' && isLive(session)),
    tuneUps: judged.filter((session) => session.kind === 'race' && isLive(session)),
    weeks,
    peakMin: Math.max(...weeks.map(totalMin)),
    isFull: weeks.length >= FULL_PLAN_WEEKS,
  };
}
