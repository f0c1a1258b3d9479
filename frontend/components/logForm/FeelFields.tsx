import { MAX_TEXT_LENGTH } from '@hyrox/domain/model/limits';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import type { LogEditing } from '@/hooks/progress/useLogForm';
import { EffortPicker } from './EffortPicker';

export function FeelFields({
  editing: { log, form, change },
}: {
  editing: LogEditing;
}): ReactElement {
  return (
    <Card>
      <EffortPicker rpe={log.rpe} onChange={(rpe) => change({ rpe })} />
      <Field
        multiline
        label="Notes"
        placeholder="How it went, and what to change"
        maxLength={MAX_TEXT_LENGTH}
        value={form.notes ?? log.notes ?? ''}
        onChangeText={(notes) => change({ notes })}
      />
    </Card>
  );
}
