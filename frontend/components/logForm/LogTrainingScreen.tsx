import type { ReactElement } from 'react';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { type Logged, useLogTraining } from '@/hooks/progress/useLogTraining';
import { LogFields } from './LogFields';
import { SaveDock } from './SaveDock';
import { ShareToggles } from './ShareToggles';

export function LogTrainingScreen({ logged }: { logged: Logged }): ReactElement {
  const { editing, sharing } = useLogTraining(logged);
  const { log, original, form, change } = editing;
  return (
    <Screen
      dock={<SaveDock label={log.asPlanned ? 'Save as planned' : 'Save'} editing={editing} />}
    >
      <Header
        back
        label="Log without the timer"
        title={logged.workout?.title ?? 'What did you do?'}
        subtitle={
          original.asPlanned
            ? 'Save it as planned, or enter what you did. Your plan learns only from real figures.'
            : undefined
        }
      />
      <LogFields editing={editing} />
      {!log.asPlanned && (
        <ShareToggles
          choices={sharing}
          onChange={(id, on) => change({ share: { ...form.share, [id]: on } })}
        />
      )}
    </Screen>
  );
}
