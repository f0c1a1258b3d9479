import { type ReactElement } from 'react';
import { Icon } from './Icon';
import { Key } from './Key';
import { Text } from './Text';
import { View } from './View';

interface Props {
  /** Shown above it. Its keys are called "Less" and "More", then this. */
  label: string;
  value: number;
  onChange: (value: number) => void;
  /** An amount, or the next value either way, such as the next weight that is owned. */
  step?: number | ((value: number, direction: 1 | -1) => number);
  min?: number;
  max?: number;
  valueText?: string;
  className?: string;
}

/** A figure between a minus and a plus. Every tap counts, however quick. */
export function Stepper({
  label,
  value,
  onChange,
  step = 1,
  min = 0,
  max = Infinity,
  valueText = String(value),
  className = '',
}: Props): ReactElement {
  function key(direction: 1 | -1): ReactElement {
    const stepped = typeof step === 'number' ? value + direction * step : step(value, direction);
    const next = Math.min(max, Math.max(min, stepped));
    return (
      <Key
        repeats
        label={`${direction > 0 ? 'More' : 'Less'}: ${label}`}
        disabled={next === value}
        onPress={() => onChange(next)}
        className="h-12 w-11"
      >
        <Icon name={direction > 0 ? 'add' : 'remove'} size={22} color="accent" />
      </Key>
    );
  }

  return (
    <View role="group" aria-label={label} className={`gap-1.5 rounded bg-page p-1.5 ${className}`}>
      <Text variant="label" className="text-center">
        {label}
      </Text>
      <View className="flex-row items-center gap-1">
        {key(-1)}
        <View aria-live="polite" className="grow items-center">
          <Text variant="figureSmall">{valueText}</Text>
        </View>
        {key(1)}
      </View>
    </View>
  );
}
