import type { ReactElement } from 'react';
import type { LogEditing } from '@/hooks/progress/useLogForm';
import { ActivityFields } from './ActivityFields';
import { FeelFields } from './FeelFields';
import { ScoreFields } from './ScoreFields';
import { SplitFields } from './SplitFields';
import { TotalFields } from './TotalFields';

/** Every field of a log, figures first, for logging afterwards and for correcting. */
export function LogFields({ editing }: { editing: LogEditing }): ReactElement {
  return (
    <>
      {editing.log.activity && <ActivityFields editing={editing} />}
      <TotalFields editing={editing} />
      <ScoreFields editing={editing} />
      <SplitFields editing={editing} />
      <FeelFields editing={editing} />
    </>
  );
}
