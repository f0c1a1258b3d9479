import { type WorkoutLog } from '@hyrox/domain/model/log';
import { type Units } from '@hyrox/domain/model/vocabulary';
import { readFinishSec } from '@hyrox/domain/pacing/finishTime';
import {
  finishTimeEdit,
  type LogEdit,
  logEditProblems,
  type LogEditProblems,
} from '@hyrox/domain/progress/logEdit';
import { finishSecOf } from '@hyrox/domain/log/logSummary';
import { clockText } from '@hyrox/domain/text/time';
import { useState } from 'react';
import { useLeaveGuard } from '@/hooks/shell/useLeaveGuard';
import { useLogActions } from './useLogActions';
import { useProfile } from '@/hooks/profile/useProfile';

interface LogEditing {
  edit: LogEdit;
  change: (fields: Partial<LogEdit>) => void;
  /** A race's result as typed. Other logs have none. */
  finishText?: string;
  changeFinish: (text: string) => void;
  /** Empty until a save has been tried. */
  problems: LogEditProblems;
  units: Units;
  save: () => Promise<void>;
}

export function useLogEdit(log: WorkoutLog): LogEditing {
  const [changed, setChanged] = useState<Partial<LogEdit>>({});
  const [finishText, setFinishText] = useState(() => {
    const sec = finishSecOf(log);
    return sec === undefined ? undefined : clockText(sec);
  });
  const [tried, setTried] = useState(false);
  const { units } = useProfile();
  const actions = useLogActions();
  const leave = useLeaveGuard(Object.keys(changed).length > 0);
  const { activeSec, totalDistanceM, rpe, notes = '' } = log;
  const edit = { activeSec, totalDistanceM, rpe, notes, ...changed };
  const problems = logEditProblems(edit);

  async function save(): Promise<void> {
    setTried(true);
    if (Object.keys(problems).length > 0) return;
    if (await actions.save(log.id, edit)) leave();
  }

  return {
    edit,
    change: (fields) => setChanged({ ...changed, ...fields }),
    finishText,
    changeFinish: (text) => {
      setFinishText(text);
      setChanged({ ...changed, ...finishTimeEdit(log, readFinishSec(text)) });
    },
    problems: tried ? problems : {},
    units,
    save,
  };
}
