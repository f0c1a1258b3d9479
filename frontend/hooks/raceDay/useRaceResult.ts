import { afterRace, meetsGoal, raceLog, readSplitsSec } from '@hyrox/domain/learning/raceResult';
import { type PlanEnrollment } from '@hyrox/domain/model/plan';
import { readFinishSec } from '@hyrox/domain/pacing/finishTime';
import { useRef, useState } from 'react';
import { currentOrigin } from '@/store/account';
import { editProfile } from '@/store/profile';
import { useRecords } from '@/store/records';
import { currentDay } from '@/utils/currentDay';
import { attempt, toast } from '@/utils/feedback';
import { useLearning } from './useLearning';
import { useLeaveGuard } from '@/hooks/shell/useLeaveGuard';
import { useProfile } from '@/hooks/profile/useProfile';
import { useSessionActions } from '@/hooks/session/useSessionActions';

interface ResultForm {
  finishText: string;
  splitTexts: string[];
  notes: string;
}

const BLANK: ResultForm = { finishText: '', splitTexts: [], notes: '' };

interface RaceResultState {
  /** Undefined when the link names no race of the athlete's. */
  enrollment: PlanEnrollment | undefined;
  /** The result that this race already has. */
  logId: string | undefined;
  form: ResultForm;
  change: (fields: Partial<ResultForm>) => void;
  tried: boolean;
  saving: boolean;
  save: () => Promise<void>;
}

export function useRaceResult(sessionId: string): RaceResultState {
  const session = useRecords((records) => records.planSession[sessionId]);
  const enrollment = useRecords((records) =>
    session?.kind === 'race' ? records.planEnrollment[session.enrollmentId] : undefined,
  );
  const logId = useRecords(
    (records) => records.logs.find((log) => log.sessionId === sessionId)?.id,
  );
  const { markDone } = useSessionActions();
  const profile = useProfile();
  const learnFrom = useLearning();
  const [form, setForm] = useState(BLANK);
  const [tried, setTried] = useState(false);
  const [saving, setSaving] = useState(false);
  // A second tap can come before the button is drawn as busy.
  const underWay = useRef(false);
  const leave = useLeaveGuard(form !== BLANK && !saving && !logId);

  async function store(finishSec: number): Promise<void> {
    if (!session || !enrollment) return;
    const entry = { finishSec, splitsSec: readSplitsSec(form.splitTexts), notes: form.notes };
    const goalMet = meetsGoal(profile, finishSec, enrollment.division);
    const log = {
      ...raceLog(entry, session, enrollment, currentDay(), currentOrigin()),
      metGoalSec: goalMet ? profile.goalSec : undefined,
    };
    await editProfile((own) => afterRace(own, entry, enrollment.division));
    const wrappedUp = await markDone(sessionId, log);
    toast(goalMet ? 'Result saved. You met your goal, so it is cleared.' : 'Result saved.');
    if (!wrappedUp) leave();
    await learnFrom(log);
  }

  async function save(): Promise<void> {
    setTried(true);
    const finishSec = readFinishSec(form.finishText);
    if (!finishSec || underWay.current) return;
    underWay.current = true;
    setSaving(true);
    underWay.current = await attempt(() => store(finishSec));
    setSaving(underWay.current);
  }

  return {
    enrollment,
    logId: saving ? undefined : logId,
    form,
    change: (fields) => setForm({ ...form, ...fields }),
    tried,
    saving,
    save,
  };
}
