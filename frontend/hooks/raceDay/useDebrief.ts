import { finishSecOf } from '@hyrox/domain/log/logSummary';
import { type WorkoutLog } from '@hyrox/domain/model/log';
import { type Forecast, forecast, weakSpots } from '@hyrox/domain/race/forecast';
import { answerText, type Review, reviewOf, targetsOf } from '@hyrox/domain/race/review';
import { useMemo } from 'react';
import { useWholeLogs } from '@/hooks/progress/useWholeLogs';
import { useRecords } from '@/store/records';
import { useRaceAhead } from './useRaceAhead';

interface DebriefView {
  log: WorkoutLog;
  /** A race's result, or a simulation's time. */
  timeSec: number;
  review: Review;
  answer: string;
  forecast: Forecast;
}

/** Undefined while the log is read, and a message when it cannot be. */
export function useDebrief(logId: string): DebriefView | string | undefined {
  const { trainee, division, weeks, enrollment } = useRaceAhead();
  const summaries = useRecords((records) => records.logs);
  const historyLoaded = useRecords((records) => records.historyLoaded);
  const rehearsals = useMemo(() => {
    const all = summaries.filter(
      ({ kind, asPlanned }) => (kind === 'race' || kind === 'simulation') && !asPlanned,
    );
    const at = all.findIndex(({ id }) => id === logId);
    return at < 0 ? [] : all.slice(at);
  }, [summaries, logId]);
  const compared = useMemo(
    () => rehearsals.filter(({ lapped }, at) => at === 0 || lapped).slice(0, 2),
    [rehearsals],
  );
  const { logs: [log, last] = [], error } = useWholeLogs(compared);
  if (error) return error;
  if (!log)
    return historyLoaded && compared.length === 0
      ? 'This race or simulation is not in your history.'
      : undefined;

  return {
    log,
    timeSec: finishSecOf(log) ?? log.activeSec,
    review: reviewOf(log, targetsOf(log, division), last),
    answer: answerText(weakSpots(trainee, division), !!enrollment, !!trainee.weakSpots?.length),
    forecast: forecast(trainee, division, weeks),
  };
}
