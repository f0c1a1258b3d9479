import { type ReactElement, useState } from 'react';
import { type DateFieldProps } from './DateField';
import { Labelled } from './Labelled';

/** A year passes through 0002, 0020 and 0202 as it is typed; those are not reported. */
const WHOLE_DAY = /^2\d{3}-\d\d-\d\d$/;

export function DateField({
  value,
  onChange,
  min,
  max = '2999-12-31',
  ...labelled
}: DateFieldProps): ReactElement {
  const [partial, setPartial] = useState<string>();

  function type(text: string): void {
    const whole = WHOLE_DAY.test(text);
    setPartial(whole ? undefined : text);
    if (whole) onChange(text);
  }

  return (
    <Labelled {...labelled}>
      <input
        type="date"
        aria-label={labelled.label}
        value={partial ?? value ?? ''}
        min={min}
        max={max}
        onChange={(event) => type(event.target.value)}
        onBlur={() => setPartial(undefined)}
        className="min-h-12 w-full min-w-0 rounded-md bg-raised px-4 py-3 font-sans text-body text-ink"
      />
    </Labelled>
  );
}
