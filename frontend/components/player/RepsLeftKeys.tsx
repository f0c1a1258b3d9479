import { memo, type ReactElement } from 'react';
import { KeyRow } from '@/components/ui/KeyRow';
import { Labelled } from '@/components/ui/Labelled';

/** Nobody can tell five reps in hand from seven. */
const MOST = 4;

const OPTIONS = Array.from({ length: MOST + 1 }, (_, value) => {
  const label = value === MOST ? `${value}+` : String(value);
  return { value, label, spokenLabel: `${label} left` };
});

interface Props {
  value: number | undefined;
  /** `repsLeft` is undefined when the chosen key is pressed again. */
  onChange: (figures: { repsLeft: number | undefined }) => void;
}

export const RepsLeftKeys = memo(function RepsLeftKeys({ value, onChange }: Props): ReactElement {
  const chosen = value === undefined ? undefined : Math.min(MOST, value);
  return (
    <Labelled label="Reps left · optional">
      <KeyRow
        label="Reps left"
        options={OPTIONS}
        value={chosen}
        onChange={(pressed) => onChange({ repsLeft: pressed === chosen ? undefined : pressed })}
      />
    </Labelled>
  );
});
