import { answered, answerProblems, type ProfileEdit } from '@hyrox/domain/athlete/profileForm';
import { type Profile } from '@hyrox/domain/model/profile';
import { finishProblem } from '@hyrox/domain/race/finishTime';
import { sameContent } from '@hyrox/domain/sync/sameContent';
import { useCallback, useMemo, useState } from 'react';
import { setGoal } from '@/store/goal';
import { editProfile } from '@/store/profile';
import { currentDay } from '@/utils/currentDay';
import { toast } from '@/utils/feedback';
import { useProfile } from './useProfile';
import { useTrainee } from './useTrainee';

export interface ProfileFields {
  /** With the goal that stands today, which a pace plan may have set or a race may have met. */
  saved: Profile;
  draft: Profile;
  change: (edit: ProfileEdit) => void;
  set: (fields: Partial<Profile>) => void;
  /** Empty until a save is tried. */
  errors: Partial<Record<string, string>>;
}

export interface ProfileDraft extends ProfileFields {
  /** Every change so far. */
  edit: ProfileEdit;
  dirty: boolean;
  valid: boolean;
  /** Shows what is wrong, and returns whether nothing is. */
  check: () => boolean;
}

/** Keeps a form's changes rather than a copy, so that what changed elsewhere meanwhile is not saved over. */
export function useProfileDraft(): ProfileDraft {
  const profile = useProfile();
  const { goalSec } = useTrainee();
  const [edits, setEdits] = useState<ProfileEdit[]>([]);
  const [tried, setTried] = useState(false);
  const edit = useCallback<ProfileEdit>(
    (own) => edits.reduce((at, next) => next(at), own),
    [edits],
  );
  const saved = useMemo(() => ({ ...profile, goalSec }), [profile, goalSec]);
  const draft = useMemo(() => edit(saved), [edit, saved]);
  const goalProblem = draft.goalSec === undefined ? undefined : finishProblem(draft.goalSec);
  const problems = { ...answerProblems(draft), ...(goalProblem && { goalSec: goalProblem }) };
  const [firstProblem] = Object.values(problems);
  const change = (next: ProfileEdit): void => setEdits((before) => [...before, next]);
  return {
    ...{ saved, draft, edit, change },
    set: (fields) => change((own) => ({ ...own, ...fields })),
    errors: tried ? problems : {},
    dirty: !sameContent(saved, draft),
    valid: !firstProblem,
    check: () => {
      setTried(true);
      if (firstProblem) toast(firstProblem, { tone: 'error' });
      return !firstProblem;
    },
  };
}

/** An edit as it is stored. The goal is left to `setGoal`. */
export const stored =
  (edit: ProfileEdit): ProfileEdit =>
  (current) =>
    answered(current, { ...edit(current), goalSec: current.goalSec }, currentDay());

/** Resolves false, with nothing saved, if the athlete keeps the pace plan that a new goal would replace. */
export async function saveAnswers(saved: Profile, edit: ProfileEdit): Promise<boolean> {
  const { goalSec } = edit(saved);
  if (goalSec !== saved.goalSec && !(await setGoal(goalSec))) return false;
  await editProfile(stored(edit));
  return true;
}
