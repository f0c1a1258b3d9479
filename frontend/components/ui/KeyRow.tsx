import { type ReactElement } from 'react';
import { Key } from './Key';
import { type ChoiceProps } from './options';
import { Text } from './Text';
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
          {options.slice(row * abreast, (row + 1) * abreast).map((option) => {
            const chosen = option.value === value;
            return (
              <Key
                key={option.value}
                role="radio"
                label={option.spokenLabel ?? option.label}
                aria-checked={chosen}
                face={chosen ? 'lime' : 'raised'}
                onPress={() => onChange(option.value)}
                className="min-h-12 flex-1"
              >
                <Text variant="mono" tone={chosen ? 'on-lime' : 'ink'}>
                  {option.label}
                </Text>
              </Key>
            );
          })}
        </View>
      ))}
    </View>
  );
}
