import { MAX_TEXT_LENGTH } from '@hyrox/domain/model/limits';
import type { LiveWorkout } from '@hyrox/domain/timer/liveWorkout';
import type { ReactElement } from 'react';
import { UndoButton } from '@/components/player/UndoButton';
import { SplitTable } from '@/components/progress/SplitTable';
import { BelowFold } from '@/components/ui/BelowFold';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useFinish } from '@/hooks/player/useFinish';
import { AmrapScore } from './AmrapScore';
import { CorrectionFields } from './CorrectionFields';
import { EffortPicker } from './EffortPicker';
import { ShareToggles } from './ShareToggles';
import { Summary } from './Summary';

/** More would bury the notes and the sharing toggles. */
const FIRST_SPLITS = 8;

export function FinishScreen({ live }: { live: LiveWorkout }): ReactElement {
  const finish = useFinish(live);
  const { form, outcome, units, change } = finish;
  const dock = (
    <>
      {finish.failure ? <Notice warning message={finish.failure} /> : null}
      <Button
        label="Save workout"
        icon="checkmark-done"
        busy={finish.saving}
        onPress={finish.save}
      />
    </>
  );
  return (
    <Screen dock={dock}>
      <Header
        back
        label="Finish workout"
        title={live.logFields.title}
        actions={finish.undoable && <UndoButton kind={finish.undoable} onPress={finish.undo} />}
      />
      <Summary outcome={outcome} blocks={live.blocks} units={units} />
      {finish.amraps.map((amrap) => (
        <AmrapScore
          key={amrap.block.order}
          amrap={amrap}
          entered={form.scores?.[amrap.block.order]}
          problems={finish.problems.scores[amrap.block.order]}
          onChange={(score) => change({ scores: { ...form.scores, [amrap.block.order]: score } })}
        />
      ))}
      <EffortPicker rpe={form.rpe} onChange={(rpe) => change({ rpe })} />
      <BelowFold>
        <Section title="Splits">
          <SplitTable splits={outcome.splits} units={units} first={FIRST_SPLITS} />
        </Section>
        <Field
          multiline
          label="Notes"
          placeholder="How did it go?"
          className="pt-2"
          maxLength={MAX_TEXT_LENGTH}
          value={form.notes ?? ''}
          onChangeText={(notes) => change({ notes })}
        />
        <ShareToggles
          choices={finish.sharing}
          onChange={(id, on) => change({ share: { ...form.share, [id]: on } })}
        />
        <CorrectionFields {...finish} blocks={live.blocks} />
        <Button
          label="Discard workout"
          variant="danger"
          className="mt-3"
          disabled={finish.saving}
          onPress={finish.discard}
        />
      </BelowFold>
    </Screen>
  );
}
