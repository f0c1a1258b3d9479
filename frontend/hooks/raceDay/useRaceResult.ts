import { Refusal } from '@hyrox/domain/model/origin';
import { resultProblem } from '@hyrox/domain/race/result';
import { readResultTable } from '@hyrox/domain/race/resultTable';
import { countOf } from '@hyrox/domain/text/words';
import { router } from 'expo-router';
import { useState } from 'react';
import { useProfile } from '@/hooks/profile/useProfile';
import { afterSessionLogged } from '@/hooks/session/sessionActions';
import { useCalendarDay } from '@/hooks/shell/useCalendarDay';
import { useLeaveGuard } from '@/hooks/shell/useLeaveGuard';
import { correctResult, saveResult, setUndatedResult } from '@/store/raceResults';
import { askToDestroy, attempt, toast } from '@/utils/feedback';
import {
  type ResultForm,
  type ResultParams,
  type ResultSubject,
  useResultSubject,
} from './useResultSubject';

interface RaceResultScreen extends ResultSubject {
  form: ResultForm;
  today: string;
  /** It is a plan's race, which sets its name, day and division. */
  isPlanned: boolean;
  change: (fields: Partial<ResultForm>) => void;
  pasted: { text: string; reading?: string; problem?: string };
  paste: (text: string) => void;
  tried: boolean;
  dayProblem?: string;
  save: () => Promise<unknown>;
  remove?: () => Promise<unknown>;
}

export function useRaceResult(params: ResultParams): RaceResultScreen {
  const subject = useResultSubject(params);
  const { session, log, opening } = subject;
  const profile = useProfile();
  const today = useCalendarDay();
  const [edited, setEdited] = useState<ResultForm>();
  const [pasted, setPasted] = useState<RaceResultScreen['pasted']>({ text: '' });
  const [tried, setTried] = useState(false);
  const form = edited ?? opening;
  const leave = useLeaveGuard(edited !== undefined);
  const change = (fields: Partial<ResultForm>): void => setEdited({ ...form, ...fields });

  const hasUndated = profile.lastRaceSec !== undefined || profile.lastRaceSplitsSec !== undefined;
  const isCorrectingUndated = hasUndated && params.undated !== undefined;
  function problemWithDay(): string | undefined {
    if (form.day) return form.day > today ? 'That day is still to come.' : undefined;
    if (form.division.raceCategory === 'relay') return 'Give the day of a relay.';
    return hasUndated && !isCorrectingUndated
      ? 'Give its day, to tell it from your other race.'
      : undefined;
  }

  function paste(text: string): void {
    const read = readResultTable(text);
    if (!read)
      return setPasted({
        text,
        problem: text.trim() && 'No splits found. Copy the rows with their names and times.',
      });
    const { finishSec = form.finishSec, splitsSec = form.splitsSec } = read;
    change({ finishSec, splitsSec });
    const found = countOf(splitsSec.filter(Boolean).length, 'split');
    setPasted({
      text,
      reading: `Read ${found}${read.finishSec ? ' and the finish time' : ''}. Check them below.`,
    });
  }

  async function save(): Promise<void> {
    setTried(true);
    const { day, finishSec = NaN } = form;
    const result = { ...form, finishSec, title: form.title.trim() || 'Race' };
    const problem = resultProblem(result) ?? problemWithDay();
    if (problem) throw new Refusal(problem);
    if (!day) await setUndatedResult(result);
    else if (log) await correctResult(log.id, { ...result, day });
    else if (session) {
      const id = await saveResult({ ...result, day }, session.id);
      leave();
      if (!afterSessionLogged(session.id)) router.push(`/debrief/${id}`);
      return;
    } else {
      await saveResult({ ...result, day });
      if (isCorrectingUndated) await setUndatedResult(undefined);
    }
    toast('Result saved');
    leave();
  }

  async function remove(): Promise<void> {
    if (!(await askToDestroy('Remove this race?', 'Your forecast will stop using it.', 'Remove')))
      return;
    await setUndatedResult(undefined);
    leave();
  }

  return {
    ...subject,
    form,
    today,
    isPlanned: session !== undefined || log?.sessionId !== undefined,
    change,
    pasted,
    paste,
    tried,
    dayProblem: tried ? problemWithDay() : undefined,
    save: () => attempt(save),
    remove: isCorrectingUndated ? () => attempt(remove) : undefined,
  };
}
