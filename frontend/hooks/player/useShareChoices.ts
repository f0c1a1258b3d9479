import type { Profile } from '@hyrox/domain/model/profile';
import type { FinishForm } from '@hyrox/domain/timer/finishForm';
import type { ShareTargetId } from '@hyrox/domain/timer/shareStatus';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { shareTargets } from '@/services/sharing/localTargets';

export interface ShareChoice {
  on: boolean;
  denied: boolean;
}

/** A target is asked only while the athlete wants it, and again on coming back from Settings. */
function useShareChoice(id: ShareTargetId, wanted: boolean): ShareChoice {
  const [allowed, setAllowed] = useState(true);
  useFocusEffect(
    useCallback(() => {
      if (wanted) shareTargets[id].isAllowed().then(setAllowed, console.warn);
    }, [id, wanted]),
  );
  return { on: wanted && allowed, denied: wanted && !allowed };
}

export function useShareChoices(
  profile: Profile,
  form: FinishForm,
): Record<ShareTargetId, ShareChoice> {
  return {
    health: useShareChoice('health', form.share?.health ?? profile.shareHealthDefault),
    activity: useShareChoice('activity', form.share?.activity ?? profile.shareActivityDefault),
  };
}
