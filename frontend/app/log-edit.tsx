import { useLocalSearchParams } from 'expo-router';
import { type ReactElement } from 'react';
import { LogEditForm } from '@/components/progress/LogEditForm';
import { LogUnavailable } from '@/components/progress/LogUnavailable';
import { useLog } from '@/hooks/progress/useLog';

export default function LogEditScreen(): ReactElement {
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  const { log, title, gone, error } = useLog(id);
  return log ? (
    <LogEditForm log={log} title={title} />
  ) : (
    <LogUnavailable title={title} gone={gone} error={error} />
  );
}
