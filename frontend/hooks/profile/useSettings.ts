import type { Profile } from '@hyrox/domain/model/profile';
import { openPrivacyPage } from '@/services/api/privacyPage';
import { useAccount } from '@/store/account';
import { editProfile } from '@/store/profile';
import { attempt } from '@/utils/feedback';
import { useProfile } from './useProfile';

interface Settings {
  profile: Profile;
  email: string | undefined;
  /** Saves at once, and shows a failure. Resolves with whether it was saved. */
  change: (edit: (profile: Profile) => Partial<Profile>) => Promise<boolean>;
  openPrivacy: () => Promise<boolean>;
}

export function useSettings(): Settings {
  return {
    profile: useProfile(),
    email: useAccount((account) => account.email),
    change: (edit) => attempt(() => editProfile((profile) => ({ ...profile, ...edit(profile) }))),
    openPrivacy: () => attempt(openPrivacyPage),
  };
}
