import { RPE } from '@hyrox/domain/model/limits';
import type { ReactElement } from 'react';
import { KeyRow } from '@/components/ui/KeyRow';
import { Labelled } from '@/components/ui/Labelled';

const SCALE = Array.from({ length: RPE.max - RPE.min + 1 }, (_, index) => {
  const value = RPE.min + index;
  return { value, label: String(value), spokenLabel: `RPE ${value}` };
});

interface Props {
  rpe: number | undefined;
  /** 0 when the chosen key is pressed again. */
  onChange: (rpe: number) => void;
}

export function EffortPicker({ rpe, onChange }: Props): ReactElement {
  return (
    <Labelled label="Effort (RPE)" hint="1 is very easy, and 10 is all you had.">
      <KeyRow
        label="Effort (RPE)"
        options={SCALE}
        value={rpe}
        onChange={(value) => onChange(value === rpe ? 0 : value)}
      />
    </Labelled>
  );
}
