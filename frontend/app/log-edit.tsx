import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactElement } from 'react';
import { LogEditScreen } from '@/components/logForm/LogEditScreen';
import { LogUnavailable } from '@/components/progress/LogUnavailable';
import { useLog } from '@/hooks/progress/useLog';

export default function LogEditRoute(): ReactElement {
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  const { log, title, gone, error } = useLog(id);
  if (log?.kind === 'race') return <Redirect href={`/race-result?logId=${id}`} />;
  return log ? (
    <LogEditScreen log={log} title={title} />
  ) : (
    <LogUnavailable title={title} gone={gone} error={error} />
  );
}
