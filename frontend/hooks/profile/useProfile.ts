import { type Profile } from '@hyrox/domain/model/profile';
import { useState } from 'react';
import { useRecords } from '@/store/records';

/** For the signed-in, onboarded part of the app. A screen closing at sign-out still gets one. */
export function useProfile(): Profile {
  const profile = useRecords((records) => records.profile);
  const [first] = useState(profile);
  const shown = profile ?? first;
  if (!shown) throw new Error('useProfile was called before onboarding.');
  return shown;
}
