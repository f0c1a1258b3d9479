import { type ReactElement } from 'react';
import { type ChoiceProps } from './options';
import { RadioKey } from './RadioKey';
import { View } from './View';

/** Equal halves, so that pairs line up. A browser's large text may need more, and then they stack. */
const HALF = 'basis-[45%] web:min-w-fit';

/** A few words side by side, of which one is chosen. */
export function Segments<T extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<T>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-1.5">
      {options.map((option) => (
        <RadioKey
          key={option.value}
          {...{ option, value, onChange }}
          className={`max-w-full grow ${options.length === 2 ? HALF : ''}`}
        />
      ))}
    </View>
  );
}
