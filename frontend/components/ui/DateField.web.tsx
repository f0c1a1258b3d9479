import { type ReactElement, useState } from 'react';
import { type DateFieldProps } from './DateField';
import { rangeProblem } from './dayRange';
import { fieldBox } from './Input';
import { Labelled } from './Labelled';

/** A year passes through 0002, 0020 and 0202 as it is typed; those are not reported. */
const WHOLE_DAY = /^2\d{3}-\d\d-\d\d$/;

export function DateField({
  value,
  onChange,
  min,
  max = '2999-12-31',
  error,
  ...labelled
}: DateFieldProps): ReactElement {
  const [wasTyped, setWasTyped] = useState(false);
  const [partial, setPartial] = useState<string>();
  // A typed date passes through others on its way, so the form hears of each and refuses to save.
  const problem = error ?? (wasTyped && value ? rangeProblem(value, { min, max }) : undefined);

  function type(text: string): void {
    const whole = WHOLE_DAY.test(text);
    setPartial(whole ? undefined : text);
    setWasTyped(true);
    if (whole) onChange(text);
  }

  return (
    <Labelled {...labelled} error={problem}>
      <input
        type="date"
        aria-label={labelled.label}
        value={partial ?? value ?? ''}
        min={min}
        max={max}
        onChange={(event) => type(event.target.value)}
        onBlur={() => setPartial(undefined)}
        className={`w-full min-w-0 px-3.5 py-2.5 font-sans text-body text-ink ${fieldBox(Boolean(problem))}`}
      />
    </Labelled>
  );
}
