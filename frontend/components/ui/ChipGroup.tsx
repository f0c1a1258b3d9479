import { type ReactElement } from 'react';
import { Chip } from './Chip';
import { type ChoiceProps, type Option } from './options';
import { View } from './View';

/** Wrapping chips of which one is selected. */
export function ChipChoice<T extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<T>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-1.5">
      {options.map((option) => (
        <Chip
          key={option.value}
          exclusive
          label={option.label}
          spokenLabel={option.spokenLabel}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

interface SetProps<T> {
  label: string;
  options: readonly Option<T>[];
  values: readonly T[];
  onChange: (values: T[]) => void;
}

/** Wrapping chips of which any number are selected. */
export function ChipSet<T extends string | number>({
  label,
  options,
  values,
  onChange,
}: SetProps<T>): ReactElement {
  const toggle = (value: T): void =>
    onChange(
      values.includes(value) ? values.filter((other) => other !== value) : [...values, value],
    );
  return (
    <View role="group" aria-label={label} className="flex-row flex-wrap gap-1.5">
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          spokenLabel={option.spokenLabel}
          selected={values.includes(option.value)}
          onPress={() => toggle(option.value)}
        />
      ))}
    </View>
  );
}
