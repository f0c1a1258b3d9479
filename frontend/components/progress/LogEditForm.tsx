import { MAX_TEXT_LENGTH } from '@hyrox/domain/model/limits';
import { type ReactElement } from 'react';
import { EffortPicker } from '@/components/finish/EffortPicker';
import { FinishTimeField } from '@/components/pacing/FinishTimeField';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Header } from '@/components/ui/Header';
import { NumberField } from '@/components/ui/NumberField';
import { Screen } from '@/components/ui/Screen';
import { useLogEdit } from '@/hooks/progress/useLogEdit';
import { type WorkoutLog } from '@hyrox/domain/model/log';
import { DistanceField } from './DistanceField';

export function LogEditForm({ log, title }: { log: WorkoutLog; title: string }): ReactElement {
  const { edit, change, finishText, changeFinish, problems, units, save } = useLogEdit(log);
  return (
    <Screen dock={<Button label="Save changes" onPress={save} />}>
      <Header back label="Edit log" title={title} />
      {finishText === undefined ? (
        <NumberField
          kind="clock"
          label="Active time"
          hint="Minutes, or minutes and seconds like 45:30."
          value={edit.activeSec}
          error={problems.activeSec}
          onChange={(activeSec) => change({ activeSec })}
        />
      ) : (
        <FinishTimeField
          label="Finish time"
          text={finishText}
          insist={!!problems.activeSec}
          onChange={changeFinish}
        />
      )}
      <DistanceField
        label="Distance"
        units={units}
        metres={edit.totalDistanceM}
        error={problems.totalDistanceM}
        onChange={(totalDistanceM) => change({ totalDistanceM })}
      />
      <EffortPicker rpe={edit.rpe} onChange={(rpe) => change({ rpe })} />
      <Field
        multiline
        label="Notes"
        maxLength={MAX_TEXT_LENGTH}
        value={edit.notes}
        onChangeText={(notes) => change({ notes })}
      />
    </Screen>
  );
}
