import { type ReactElement } from 'react';
import { Key } from './Key';
import { type ChoiceProps, type Option } from './options';
import { Text } from './Text';

interface Props<T> extends Pick<ChoiceProps<T>, 'value' | 'onChange'> {
  option: Option<T>;
  /** Its label is a figure, not a word. */
  isFigure?: boolean;
  className: string;
}

/** One key of a group in which one is chosen. */
export function RadioKey<T>({
  option,
  value,
  onChange,
  isFigure,
  className,
}: Props<T>): ReactElement {
  const chosen = option.value === value;
  const restingTone = isFigure ? 'ink' : 'muted';
  return (
    <Key
      role="radio"
      label={option.spokenLabel ?? option.label}
      aria-checked={chosen}
      face={chosen ? 'lime' : 'raised'}
      onPress={() => onChange(option.value)}
      className={className}
      faceClassName={isFigure ? undefined : 'px-1.5 py-1'}
    >
      <Text
        variant={isFigure ? 'mono' : 'tag'}
        tone={chosen ? 'on-lime' : restingTone}
        className="text-center"
      >
        {option.label}
      </Text>
    </Key>
  );
}
