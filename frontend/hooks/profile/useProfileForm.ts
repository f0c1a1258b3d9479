import {
  fiveKmProblem,
  type ProfileForm,
  withProfileForm,
} from '@hyrox/domain/athlete/profileForm';
import { useState } from 'react';
import { toast } from '@/utils/feedback';
import { useLeaveGuard } from '@/hooks/shell/useLeaveGuard';
import { useSettings } from './useSettings';

interface ProfileEditing {
  form: ProfileForm;
  set: (fields: Partial<ProfileForm>) => void;
  fiveKmError: string | undefined;
  save: () => Promise<void>;
}

export function useProfileForm(): ProfileEditing {
  const { profile, change } = useSettings();
  const [edits, setEdits] = useState<Partial<ProfileForm>>();
  const [fiveKmError, setFiveKmError] = useState<string>();
  const leave = useLeaveGuard(edits !== undefined);
  const { displayName, level, sex, defaultDurationMin, fiveKmSec } = profile;
  const form = { displayName, level, sex, defaultDurationMin, fiveKmSec, ...edits };
  return {
    form,
    set: (fields) => setEdits({ ...edits, ...fields }),
    fiveKmError,
    save: async () => {
      const problem = fiveKmProblem(form.fiveKmSec);
      setFiveKmError(problem);
      if (problem || !(await change((stored) => withProfileForm(stored, form)))) return;
      toast('Profile saved');
      leave();
    },
  };
}
