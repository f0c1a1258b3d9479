import { blankAnswers, type ProfileEdit } from '@hyrox/domain/athlete/profileForm';
import { shortDay } from '@hyrox/domain/calendar/dayLabels';
import { type Outcome, outcomeOf } from '@hyrox/domain/model/origin';
import { type ProgramTemplate } from '@hyrox/domain/model/program';
import { type DerivedPlan } from '@hyrox/domain/plan/derivePlan';
import { openSessions } from '@hyrox/domain/plan/sessionStatus';
import { isSpent, planFor } from '@hyrox/domain/plan/startPlan';
import { withDraft } from '@hyrox/domain/plan/withDraft';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { usePlanInputs } from '@/hooks/plan/useActivePlan';
import { type ProfileFields, saveAnswers, useProfileDraft } from '@/hooks/profile/useProfileDraft';
import { useSettled } from '@/hooks/profile/useSettled';
import { useLeaveGuard } from '@/hooks/shell/useLeaveGuard';
import { currentOrigin } from '@/store/account';
import { activePlan, beginPlan } from '@/store/plan';
import { askToDestroy, attempt, toast } from '@/utils/feedback';
import { type PlanForm, usePlanForm } from './usePlanForm';

export interface PlanStart {
  /** The same object while only answers are typed. */
  dates: PlanForm;
  answers: ProfileFields;
  /** The saved answers that were left blank here. They stay, unless the athlete says to remove them. */
  blanks: string[];
  removeBlanks: () => void;
  /** Follows the form after a pause. Undefined until it can be scheduled. */
  preview: Outcome<DerivedPlan> | undefined;
  busy: boolean;
  start: () => Promise<void>;
}

async function mayReplace(current: DerivedPlan | undefined): Promise<boolean> {
  if (!current || isSpent(current) || openSessions(current).length === 0) return true;
  return askToDestroy(
    'Abandon your current plan?',
    `Only one plan can be active. What is left of ${current.enrollment.title} is removed, and your logged workouts stay.`,
    'Abandon and start',
  );
}

function announceStart({ sessions: [first] }: DerivedPlan, today: string): void {
  if (!first) return;
  const when = first.scheduledDate === today ? 'today' : `on ${shortDay(first.scheduledDate)}`;
  toast(`Plan started. Your first session is ${when}.`, {
    action: { label: 'Open', onPress: () => router.push(`/session/${first.id}`) },
  });
}

export function useStartPlan(template: ProgramTemplate): PlanStart {
  const [tried, setTried] = useState(false);
  const dates = usePlanForm(template, tried);
  const answers = useProfileDraft();
  const inputs = usePlanInputs();
  const [removed, setRemoved] = useState<string[]>([]);
  const [busy, setBusy] = useState(false);
  useLeaveGuard(answers.dirty && !busy);
  const { requestFor, problems, tooClose, today } = dates;
  const { saved, draft, edit: typed, valid } = answers;

  const { blanks, edit } = useMemo(() => {
    const kept = blankAnswers(saved, draft).filter(({ name }) => !removed.includes(name));
    const keeping: ProfileEdit = (own) => kept.reduce((at, { restore }) => restore(at), typed(own));
    return { blanks: kept.map(({ name }) => name), edit: keeping };
  }, [saved, draft, typed, removed]);

  const layOut = useMemo(() => {
    if (!requestFor || !inputs || !valid || tooClose || busy) return undefined;
    const profile = edit(saved);
    return () => planFor(requestFor(profile), withDraft(inputs, profile), currentOrigin());
  }, [requestFor, inputs, valid, tooClose, busy, edit, saved]);
  const settled = useSettled(layOut);
  const preview = useMemo(() => settled && outcomeOf(settled), [settled]);

  async function begin(request: NonNullable<typeof requestFor>): Promise<void> {
    if (!(await mayReplace(activePlan())) || !(await saveAnswers(saved, edit)))
      return setBusy(false);
    const plan = await beginPlan(request(edit(saved)));
    router.dismissTo('/plans');
    router.push('/plan');
    announceStart(plan, today);
  }

  async function start(): Promise<void> {
    setTried(true);
    const isAnswered = answers.check();
    if (!requestFor)
      return toast(Object.values(problems).filter(Boolean).join(' '), { tone: 'error' });
    if (!isAnswered) return;
    setBusy(true);
    // Once started it stays busy, so that leaving asks no question.
    if (!(await attempt(() => begin(requestFor)))) setBusy(false);
  }

  return {
    ...{ dates, answers, blanks, busy, start },
    removeBlanks: () => setRemoved([...removed, ...blanks]),
    preview: requestFor && !tooClose ? preview : undefined,
  };
}
