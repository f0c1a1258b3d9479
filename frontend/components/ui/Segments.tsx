import { type ReactElement } from 'react';
import { Key } from './Key';
import { type ChoiceProps } from './options';
import { Text } from './Text';
import { View } from './View';

/** A phone measures a percent minimum against the row's parent, so that two would not fit. */
const HALF = 'web:min-w-[45%] native:basis-[45%]';

/** A few words side by side, of which one is chosen. */
export function Segments<T extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<T>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-1.5">
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Key
            key={option.value}
            role="radio"
            label={option.spokenLabel ?? option.label}
            aria-checked={chosen}
            face={chosen ? 'lime' : 'raised'}
            onPress={() => onChange(option.value)}
            className={`max-w-full grow ${options.length === 2 ? HALF : ''}`}
            faceClassName="px-1.5 py-1"
          >
            <Text variant="tag" tone={chosen ? 'on-lime' : 'muted'} className="text-center">
              {option.label}
            </Text>
          </Key>
        );
      })}
    </View>
  );
}
