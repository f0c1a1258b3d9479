import { FINISH_PROBLEM, readFinishSec } from '@hyrox/domain/pacing/finishTime';
import { clockText } from '@hyrox/domain/text/time';
import { type ReactElement, useState } from 'react';
import { Field } from '@/components/ui/Field';
import { DOT_HINT } from '@/components/ui/NumberField';

interface Props {
  label: string;
  text: string;
  onChange: (text: string) => void;
  /** A save was tried, so say what is wrong even while the field is empty or in use. */
  insist?: boolean;
}

export function FinishTimeField({ label, text, onChange, insist = false }: Props): ReactElement {
  const [focused, setFocused] = useState(false);
  const sec = readFinishSec(text);
  const wrong = !sec && (insist || (!focused && text.trim() !== ''));
  const readAs = sec && clockText(sec) !== text.trim() ? `Read as ${clockText(sec)}.` : undefined;
  return (
    <Field
      label={label}
      inputMode="decimal"
      maxLength={10}
      selectTextOnFocus
      placeholder="h:mm:ss"
      hint={readAs ?? `Like 1:30:00. ${DOT_HINT}`}
      error={wrong ? FINISH_PROBLEM : undefined}
      value={text}
      onChangeText={onChange}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
    />
  );
}
