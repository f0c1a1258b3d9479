import type { Split, WorkoutLog } from '@hyrox/domain/model/log';
import type { Units } from '@hyrox/domain/model/vocabulary';
import { clockText } from '@hyrox/domain/text/time';
import { correctedLog, formWithSplits } from '@hyrox/domain/timer/correctedLog';
import { doubtOf } from '@hyrox/domain/timer/doubts';
import {
  hasProblem,
  type LogForm,
  logProblems,
  type LogProblems,
  validPart,
} from '@hyrox/domain/timer/logForm';
import { useState } from 'react';
import { useProfile } from '@/hooks/profile/useProfile';
import { useCalendarDay } from '@/hooks/shell/useCalendarDay';
import { ask, messageOf } from '@/utils/feedback';

export interface LogEditing {
  /** The log before the form. */
  original: WorkoutLog;
  /** The log as it would be saved. */
  log: WorkoutLog;
  form: LogForm;
  problems: LogProblems;
  units: Units;
  today: string;
  saving: boolean;
  /** Why the last Save did not go through. */
  failure?: string;
  change: (fields: LogForm) => void;
  changeSplits: (splits: Split[]) => void;
  save: () => Promise<void>;
}

interface Options {
  original: WorkoutLog;
  form: LogForm;
  onChange: (fields: LogForm) => void;
  /** Stores the log with these checked entries. If it rejects, the screen stays and says why. */
  onSave: (form: LogForm) => Promise<void>;
  /** Something that must be answered first. */
  unanswered?: string;
}

/** A figure that is probably a slip gets a question. Resolves with the form to save, if any. */
async function confirmed(
  log: WorkoutLog,
  form: LogForm,
  units: Units,
): Promise<LogForm | undefined> {
  const doubt = doubtOf(correctedLog(log, form), units);
  if (!doubt) return form;
  const { message, likelySec: activeSec } = doubt;
  const likely = activeSec && {
    label: `Save as ${clockText(activeSec)}`,
    value: { ...form, activeSec },
  };
  return ask<LogForm>({
    title: 'Is that right?',
    message,
    choices: [
      ...(likely ? [likely] : []),
      { label: 'Save as it is', value: form, variant: 'secondary' },
    ],
    cancel: 'Correct it',
  });
}

/** The one form behind Finish, logging afterwards and correcting a log. */
export function useLogForm({ original, form, onChange, onSave, unanswered }: Options): LogEditing {
  const { units } = useProfile();
  const today = useCalendarDay();
  const [{ saving, failure, tried }, setSave] = useState<{
    saving?: boolean;
    failure?: string;
    tried?: boolean;
  }>({});
  const problems = logProblems(original, form, { units, today });
  const valid = validPart(form, problems);
  const obstacle =
    unanswered ?? (hasProblem(problems) ? 'Correct the marked figure, then save.' : undefined);

  async function save(): Promise<void> {
    setSave({ tried: true });
    const checked = !obstacle && (await confirmed(original, valid, units));
    if (!checked) return;
    setSave({ saving: true });
    await onSave(checked).then(
      () => setSave({}),
      (error: unknown) => setSave({ failure: messageOf(error) }),
    );
  }

  return {
    original,
    log: correctedLog(original, valid),
    form,
    // A time is unreadable or missing while it is being typed.
    problems: tried ? problems : { ...problems, activeSec: undefined },
    units,
    today,
    saving: saving ?? false,
    failure: failure ?? (tried ? obstacle : undefined),
    change: onChange,
    changeSplits: (splits) => onChange(formWithSplits(original, valid, splits)),
    save,
  };
}
