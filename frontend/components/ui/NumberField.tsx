import { parseDecimal, parseWhole } from '@hyrox/domain/text/numbers';
import { clockText, parseClock } from '@hyrox/domain/text/time';
import { type ReactElement, useState } from 'react';
import { Field } from './Field';
import { type LabelledProps } from './Labelled';

/** A number pad has no colon, so its dot or comma is read as one. */
export const DOT_HINT = 'A dot works as a colon.';

const KINDS = {
  whole: {
    parse: parseWhole,
    show: String,
    inputMode: 'numeric',
    problem: 'Enter a whole number.',
  },
  decimal: {
    parse: parseDecimal,
    show: String,
    inputMode: 'decimal',
    problem: 'Enter a number, like 22.5.',
  },
  clock: {
    parse: parseClock,
    show: clockText,
    inputMode: 'decimal',
    problem: `Enter a time, like 25:30 or 1:25:30. ${DOT_HINT}`,
  },
} as const;

interface Props extends LabelledProps {
  /** `clock` is seconds, typed as m:ss or h:mm:ss. */
  kind: keyof typeof KINDS;
  value: number | undefined;
  /** Gives undefined for an empty field, and NaN for text that cannot be read: refuse to save that. */
  onChange: (value: number | undefined) => void;
  placeholder?: string;
}

/** Keeps the text as it was typed, and reports the number that it reads as. */
export function NumberField({ kind, value, onChange, error, hint, ...field }: Props): ReactElement {
  const { parse, show, inputMode, problem } = KINDS[kind];
  const [typed, setTyped] = useState<{ text: string; value: number | undefined }>();
  const [focused, setFocused] = useState(false);
  const unreadable =
    typed !== undefined && Number.isNaN(typed.value) && (focused || !Number.isFinite(value));
  const stored = value === undefined || Number.isNaN(value) ? '' : show(value);

  function type(text: string): void {
    const read = text.trim() === '' ? undefined : (parse(text) ?? NaN);
    setTyped({ text, value: read });
    onChange(read);
  }

  return (
    <Field
      {...field}
      hint={kind === 'clock' && hint ? `${hint} ${DOT_HINT}` : hint}
      inputMode={inputMode}
      maxLength={12}
      value={typed && (focused || unreadable || typed.value === value) ? typed.text : stored}
      error={unreadable && (!focused || error) ? problem : error}
      onChangeText={type}
      onFocus={() => {
        if (!unreadable) setTyped(undefined);
        setFocused(true);
      }}
      onBlur={() => setFocused(false)}
    />
  );
}
