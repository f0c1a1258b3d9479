import { type LogSummary } from '@hyrox/domain/log/logSummary';
import { latestOfEachWorkout, type SplitSeries } from '@hyrox/domain/progress/splitSeries';
import {
  type PersonalBest,
  personalBests,
  type Thread,
  threadsOf,
} from '@hyrox/domain/progress/threads';
import { useMemo, useState } from 'react';
import { useRepeats } from './useRepeats';

const WORKOUTS_OFFERED = 20;

interface Trends {
  threads: Thread[];
  bests: PersonalBest[];
  /** The workouts whose splits can be charted, each by its latest log. */
  chartable: LogSummary[];
  /** The latest of them, until the athlete picks another. */
  chosenId: string | undefined;
  onChoose: (logId: string) => void;
  /** Undefined while it is being read. */
  series: SplitSeries[] | undefined;
  error?: string;
}

/** What Progress draws as charts. */
export function useTrends(logs: readonly LogSummary[]): Trends {
  const threads = useMemo(() => threadsOf(logs), [logs]);
  const bests = useMemo(() => personalBests(threads), [threads]);
  const chartable = useMemo(() => latestOfEachWorkout(logs, WORKOUTS_OFFERED), [logs]);
  const [pickedId, onChoose] = useState<string>();
  const chosenId = (chartable.find(({ id }) => id === pickedId) ?? chartable[0])?.id;
  const { log, series, error } = useRepeats(chosenId);
  return { threads, bests, chartable, chosenId, onChoose, series: log && series, error };
}
