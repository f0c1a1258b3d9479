import { type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { type ChoiceProps } from './options';
import { Text } from './Text';

/** A phone measures a percent minimum against the row's parent, so that two would not fit. */
const HALF = 'web:min-w-[49.9%] native:basis-[49.9%]';

export function Segments<T extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<T>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-md bg-card p-1"
    >
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={selected}
            onPress={() => onChange(option.value)}
            className={`min-h-11 max-w-full grow items-center justify-center rounded px-2 active:opacity-70 ${options.length === 2 ? HALF : 'min-w-11'} ${selected ? 'bg-accent' : ''}`}
          >
            <Text
              variant="tag"
              tone={selected ? 'page' : 'muted'}
              className="text-center tracking-[0.8px]"
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
