import { parseNumber } from '@hyrox/domain/text/numbers';
import { clockText, parseClock, spelledTimeText } from '@hyrox/domain/text/time';
import { type ReactElement, useState } from 'react';
import { Field } from './Field';
import { type LabelledProps } from './Labelled';

/** A number pad has no colon, so its dot or comma is read as one. */
const DOT_HINT = 'A dot works as a colon.';

const PROBLEMS = {
  whole: 'Enter a whole number.',
  decimal: 'Enter a number, like 22.5.',
  clock: `Enter a time, like 25:30 or 1:25:30. ${DOT_HINT}`,
} as const;

interface Props extends LabelledProps {
  /** `clock` is seconds, typed as a time. */
  kind: keyof typeof PROBLEMS;
  value: number | undefined;
  /** Gives undefined for an empty field, and NaN for text that cannot be read: refuse to save that. */
  onChange: (value: number | undefined, text: string) => void;
  /** What was typed, for a field that opens on NaN. */
  unreadText?: string;
  /** Such as "kg". It may be typed after the number. */
  unit?: string;
  /** About how long a time should be, which tells 1:15 in hours from 1:15 in minutes. Without it, the time that was there. */
  usualSec?: number;
  placeholder?: string;
}

interface Typed {
  text: string;
  value: number | undefined;
}

/** How the text was read, unless it says so itself. */
function readingOf({ text, value }: Typed, kind: Props['kind'], unit = ''): string | undefined {
  if (value === undefined || Number.isNaN(value)) return undefined;
  if (kind === 'clock') return `Read as ${spelledTimeText(value)}`;
  return parseFloat(text) === value ? undefined : `Read as ${value} ${unit}`.trim();
}

/** Keeps the text as it was typed, says how it read it, and reports that number. */
export function NumberField({
  kind,
  value,
  onChange,
  unit,
  usualSec,
  unreadText,
  error,
  hint,
  ...field
}: Props): ReactElement {
  const [typed, setTyped] = useState<Typed | undefined>(
    unreadText !== undefined && Number.isNaN(value) ? { text: unreadText, value } : undefined,
  );
  const [focused, setFocused] = useState(false);
  const [firstValue] = useState(value);
  const unreadable =
    typed !== undefined && Number.isNaN(typed.value) && (focused || !Number.isFinite(value));
  const shownTyped = typed && (focused || unreadable || typed.value === value) ? typed : undefined;
  const show = kind === 'clock' ? clockText : String;
  const stored = value === undefined || Number.isNaN(value) ? '' : show(value);

  function read(text: string): number | undefined {
    return kind === 'clock'
      ? parseClock(text, usualSec ?? firstValue)
      : parseNumber(text, { whole: kind === 'whole', unit });
  }

  function type(text: string): void {
    const number = text.trim() === '' ? undefined : (read(text) ?? NaN);
    setTyped({ text, value: number });
    onChange(number, text);
  }

  return (
    <Field
      {...field}
      figures
      hint={
        (shownTyped && readingOf(shownTyped, kind, unit)) ??
        (kind === 'clock' && hint ? `${hint} ${DOT_HINT}` : hint)
      }
      inputMode={kind === 'whole' ? 'numeric' : 'decimal'}
      maxLength={20}
      value={shownTyped?.text ?? stored}
      error={unreadable && (!focused || error) ? PROBLEMS[kind] : error}
      onChangeText={type}
      onFocus={() => {
        if (!shownTyped) setTyped(undefined);
        setFocused(true);
      }}
      onBlur={() => setFocused(false)}
    />
  );
}
