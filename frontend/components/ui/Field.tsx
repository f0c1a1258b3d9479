import { type ReactElement } from 'react';
import { type TextInputProps } from 'react-native';
import { Input } from './Input';
import { Labelled, type LabelledProps } from './Labelled';

export function Field({
  label,
  hint,
  error,
  className,
  ...input
}: LabelledProps & TextInputProps): ReactElement {
  return (
    <Labelled label={label} hint={hint} error={error} className={className}>
      <Input
        aria-label={label}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        className={`border bg-raised px-4 py-3 ${error ? 'border-warning' : 'border-transparent'} ${input.multiline ? 'h-32' : ''}`}
        {...input}
      />
    </Labelled>
  );
}
