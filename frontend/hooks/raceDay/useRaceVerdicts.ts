import { pastRaces } from '@hyrox/domain/athlete/learning/races';
import { raceVerdicts } from '@hyrox/domain/race/review';
import { useMemo } from 'react';
import { useProfile } from '@/hooks/profile/useProfile';
import { useWholeLogs } from '@/hooks/progress/useWholeLogs';
import { useRecords } from '@/store/records';

/** A race against the goal, the personal best and the last race. Nothing for any other log. */
export function useRaceVerdicts(logId: string): string[] {
  const profile = useProfile();
  const logs = useRecords((records) => records.logs);
  const races = useMemo(() => logs.filter(({ kind }) => kind === 'race').reverse(), [logs]);
  const own = useMemo(() => races.filter(({ id }) => id === logId), [races, logId]);
  const [log] = useWholeLogs(own).logs ?? [];
  const earlier = races.slice(
    0,
    races.findIndex(({ id }) => id === logId),
  );
  return log ? raceVerdicts(log, pastRaces(profile, earlier)) : [];
}
