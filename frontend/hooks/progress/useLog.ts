import { type Units } from '@hyrox/domain/model/vocabulary';
import { useRecords } from '@/store/records';
import { useLogTitles } from './useLogTitles';
import { useProfile } from '@/hooks/profile/useProfile';
import { type Repeats, useRepeats } from './useRepeats';

interface LogState extends Repeats {
  title: string;
  /** Everything has been read, and no such log is there. */
  gone: boolean;
  units: Units;
}

export function useLog(logId: string): LogState {
  const summary = useRecords((records) => records.logs.find(({ id }) => id === logId));
  const loaded = useRecords((records) => records.historyLoaded);
  const [title = 'Workout'] = useLogTitles(summary ? [summary] : []);
  return {
    ...useRepeats(logId),
    title,
    gone: loaded && !summary,
    units: useProfile().units,
  };
}
