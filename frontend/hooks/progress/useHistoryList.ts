import { type Units } from '@hyrox/domain/model/vocabulary';
import { type LogSummary } from '@hyrox/domain/log/logSummary';
import { useRecords } from '@/store/records';
import { useProfile } from '@/hooks/profile/useProfile';

interface HistoryList {
  /** Newest first. */
  logs: LogSummary[];
  loaded: boolean;
  units: Units;
}

export function useHistoryList(): HistoryList {
  return {
    logs: useRecords((records) => records.logs),
    loaded: useRecords((records) => records.historyLoaded),
    units: useProfile().units,
  };
}
