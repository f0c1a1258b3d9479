import { isDay } from '@hyrox/domain/calendar/days';
import { finishSecOf, type LogSummary } from '@hyrox/domain/log/logSummary';
import { type Division, type PlanSession } from '@hyrox/domain/model/plan';
import { RACE_CATEGORIES } from '@hyrox/domain/model/vocabulary';
import { NO_SPLITS } from '@hyrox/domain/race/result';
import { plannedRace } from '@hyrox/domain/race/plannedRace';
import { usePlanSession } from '@/hooks/plan/usePlanSession';
import { useProfile } from '@/hooks/profile/useProfile';
import { useRecords } from '@/store/records';

/** Which race the screen is for. With none of these, it adds one. */
export type ResultParams = {
  /** A race of a plan. */
  sessionId?: string;
  /** A saved result. */
  logId?: string;
  /** The race that was given without a day. */
  undated?: string;
  /** A result from Races, to confirm. */
  name?: string;
  day?: string;
  category?: string;
  finishSec?: string;
  splitsSec?: string;
};

export interface ResultForm {
  title: string;
  day: string | undefined;
  division: Division;
  finishSec: number | undefined;
  splitsSec: (number | null)[];
  notes: string;
}

export interface ResultSubject {
  opening: ResultForm;
  session?: PlanSession;
  log?: LogSummary;
  /** The link names a race that the athlete does not have. */
  missing?: boolean;
}

function offered(params: ResultParams, blank: ResultForm): ResultForm {
  const { name = '', day = '', category, finishSec, splitsSec = '' } = params;
  const splits = splitsSec.split(',').map((sec) => Number(sec) || null);
  const raceCategory = RACE_CATEGORIES.find((each) => each === category) ?? 'open';
  return {
    ...blank,
    title: name,
    day: isDay(day) ? day : undefined,
    division: { ...blank.division, raceCategory },
    finishSec: Number(finishSec) || undefined,
    splitsSec: splits.length === NO_SPLITS.length ? splits : blank.splitsSec,
  };
}

export function useResultSubject(params: ResultParams): ResultSubject {
  const { sessionId, logId } = params;
  const profile = useProfile();
  const named = useRecords(({ logs }) =>
    logs.find((each) => each.id === logId || (sessionId && each.sessionId === sessionId)),
  );
  const found = usePlanSession(sessionId ?? named?.sessionId);
  // A race that was only ticked has no result yet.
  const log = named?.asPlanned ? undefined : named;
  const blank: ResultForm = {
    title: '',
    day: undefined,
    division: { raceCategory: 'open', sex: profile.sex },
    finishSec: undefined,
    splitsSec: [...NO_SPLITS],
    notes: '',
  };

  if (log) {
    const { title, localDate: day, notes = '', evidence } = log;
    const division = log.division ?? found?.plan.enrollment.division ?? blank.division;
    const splitsSec = evidence?.raceSplitsSec ?? blank.splitsSec;
    return {
      log,
      opening: { title, day, division, finishSec: finishSecOf(log), splitsSec, notes },
    };
  }
  if (found?.session.kind === 'race') {
    const { session, plan } = found;
    const day = session.scheduledDate;
    const { title, division } = plannedRace(plan.enrollment, day, plan.inputs.trainee);
    return { session, opening: { ...blank, title, day, division } };
  }
  if (sessionId ?? logId) return { opening: blank, missing: true };
  if (!params.undated) return { opening: offered(params, blank) };
  const {
    lastRaceSec,
    lastRaceSplitsSec = blank.splitsSec,
    lastRaceDivision = blank.division,
  } = profile;
  return {
    opening: {
      ...blank,
      finishSec: lastRaceSec,
      splitsSec: lastRaceSplitsSec,
      division: lastRaceDivision,
    },
  };
}
