import { type ReactElement } from 'react';
import { type TextInputProps } from 'react-native';
import { Input } from './Input';
import { Labelled, type LabelledProps } from './Labelled';

export function Field({
  label,
  hint,
  error,
  className,
  figures,
  ...input
}: LabelledProps & TextInputProps & { figures?: boolean }): ReactElement {
  return (
    <Labelled label={label} hint={hint} error={error} className={className}>
      <Input
        aria-label={label}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        className={`px-3.5 ${input.multiline ? 'min-h-32' : ''}`}
        invalid={Boolean(error)}
        figures={figures}
        {...input}
      />
    </Labelled>
  );
}
