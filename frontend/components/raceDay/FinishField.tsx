import { finishProblem, USUAL_FINISH_SEC } from '@hyrox/domain/race/finishTime';
import { type ReactElement } from 'react';
import { NumberField } from '@/components/ui/NumberField';

interface Props {
  label: string;
  sec: number | undefined;
  onChange: (sec: number | undefined) => void;
  /** A save was tried, so say what is wrong. */
  insist: boolean;
  hint?: string;
}

export function FinishField({ label, sec, onChange, insist, hint }: Props): ReactElement {
  return (
    <NumberField
      kind="clock"
      label={label}
      placeholder="h:mm:ss"
      hint={hint ?? 'Like 1:30:00.'}
      usualSec={USUAL_FINISH_SEC}
      value={sec}
      error={insist ? finishProblem(sec) : undefined}
      onChange={onChange}
    />
  );
}
