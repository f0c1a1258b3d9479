import { type LogsById } from '@hyrox/domain/plan/weekSummary';
import { useMemo } from 'react';
import { useRecords } from '@/store/records';

export function useLogsById(): LogsById {
  const logs = useRecords((records) => records.logs);
  return useMemo(() => new Map(logs.map((log) => [log.id, log])), [logs]);
}
