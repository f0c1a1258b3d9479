import { type ReactElement } from 'react';
import { type ChoiceProps } from './options';
import { RadioKey } from './RadioKey';
import { View } from './View';

/** Five keys of 44 px fill a card on the narrowest phone. */
const MOST_ABREAST = 5;

/** Equal keys with a figure each, of which one is chosen: an effort, reps left. Long rows fold evenly. */
export function KeyRow<T extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<T>): ReactElement {
  const rowCount = Math.ceil(options.length / MOST_ABREAST);
  const abreast = Math.ceil(options.length / rowCount);
  return (
    <View role="radiogroup" aria-label={label} className="gap-1.5">
      {Array.from({ length: rowCount }, (_, row) => (
        <View key={row} className="flex-row gap-1.5">
          {options.slice(row * abreast, (row + 1) * abreast).map((option) => (
            <RadioKey
              key={option.value}
              isFigure
              {...{ option, value, onChange }}
              className="min-h-12 flex-1"
            />
          ))}
        </View>
      ))}
    </View>
  );
}
