import type { WorkoutLog } from '@hyrox/domain/model/log';
import type { ReactElement } from 'react';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useLogEdit } from '@/hooks/progress/useLogEdit';
import { LogFields } from './LogFields';
import { SaveDock } from './SaveDock';

export function LogEditScreen({ log, title }: { log: WorkoutLog; title: string }): ReactElement {
  const editing = useLogEdit(log);
  const subtitle = editing.log.asPlanned
    ? 'These are the plan’s estimates. Change any to record what you did.'
    : undefined;
  return (
    <Screen dock={<SaveDock label="Save changes" editing={editing} />}>
      <Header back label="Edit log" title={title} subtitle={subtitle} />
      <LogFields editing={editing} />
    </Screen>
  );
}
