import type { WorkoutLog } from '@hyrox/domain/model/log';
import { correctedLog } from '@hyrox/domain/timer/correctedLog';
import type { LogForm } from '@hyrox/domain/timer/logForm';
import { toBeShared } from '@hyrox/domain/timer/shareStatus';
import { useState } from 'react';
import { useLeaveGuard } from '@/hooks/shell/useLeaveGuard';
import { toast } from '@/utils/feedback';
import { paceNewsOf, storeLog } from './saveLog';
import { storedLog } from './useLogActions';
import { type LogEditing, useLogForm } from './useLogForm';

async function saveCorrection(logId: string, form: LogForm): Promise<void> {
  const stored = await storedLog(logId);
  const log = correctedLog(stored, form);
  if (JSON.stringify(log) === JSON.stringify(stored)) return;
  const paceNews = await paceNewsOf(() => storeLog(toBeShared(log)));
  toast(`Log saved.${paceNews}`);
}

export function useLogEdit(original: WorkoutLog): LogEditing {
  const [form, setForm] = useState<LogForm>({});
  const leave = useLeaveGuard(Object.keys(form).length > 0);
  return useLogForm({
    original,
    form,
    onChange: (fields) => setForm((before) => ({ ...before, ...fields })),
    onSave: (checked) => saveCorrection(original.id, checked).then(leave),
  });
}
