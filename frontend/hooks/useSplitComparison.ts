import { type LogSummary } from '@hyrox/domain/progress/logSummary';
import { type SplitSeries } from '@hyrox/domain/progress/splitSeries';
import { useState } from 'react';
import { useRepeats } from './useRepeats';

interface SplitComparison {
  chosenId: string | undefined;
  onChoose: (logId: string) => void;
  /** Undefined while it is being read. */
  series: SplitSeries[] | undefined;
  error?: string;
}

/** The split series of one of these workouts: the latest, until the athlete picks another. */
export function useSplitComparison(chartable: readonly LogSummary[]): SplitComparison {
  const [pickedId, onChoose] = useState<string>();
  const chosenId = (chartable.find(({ id }) => id === pickedId) ?? chartable[0])?.id;
  const { log, series, error } = useRepeats(chosenId);
  return { chosenId, onChoose, series: log && series, error };
}
