import {
  COMMITMENT_LABELS,
  COMMITMENT_MINUTES,
  commitmentTitle,
  stepMinutes,
} from '@hyrox/domain/athlete/weekForm';
import { type Commitment } from '@hyrox/domain/model/profile';
import { type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { optionsOf } from '@/components/ui/options';
import { Segments } from '@/components/ui/Segments';
import { Stepper } from '@/components/ui/Stepper';
import { Toggle } from '@/components/ui/Toggle';
import { View } from '@/components/ui/View';

/** A name has to fit on a row of the plan. */
const MAX_NAME_LENGTH = 40;
const KINDS = optionsOf<Commitment['kind']>(['class', 'run', 'sport'], COMMITMENT_LABELS);

interface Props {
  commitment: Commitment;
  /** Undefined removes it. */
  onChange: (commitment: Commitment | undefined) => void;
}

export function CommitmentFields({ commitment, onChange }: Props): ReactElement {
  const { title, kind, minutes, hard } = commitment;
  const set = (fields: Partial<Commitment>): void => onChange({ ...commitment, ...fields });
  return (
    <View className="gap-3">
      <Segments
        label="Kind of commitment"
        options={KINDS}
        value={kind}
        onChange={(chosen) => set({ kind: chosen })}
      />
      <Field
        label="Its name"
        placeholder={COMMITMENT_LABELS[kind]}
        maxLength={MAX_NAME_LENGTH}
        value={title}
        onChangeText={(typed) => set({ title: typed })}
      />
      <Stepper
        {...COMMITMENT_MINUTES}
        label="It lasts"
        value={minutes}
        valueText={`${minutes} min`}
        step={stepMinutes}
        onChange={(stepped) => set({ minutes: stepped })}
      />
      <Toggle
        label="It is hard"
        hint="No hard session follows it."
        value={hard}
        onChange={(isHard) => set({ hard: isHard })}
      />
      <Button
        label="Remove"
        spokenLabel={`Remove ${commitmentTitle(commitment)}`}
        icon="trash-outline"
        variant="quiet"
        size="small"
        onPress={() => onChange(undefined)}
      />
    </View>
  );
}
