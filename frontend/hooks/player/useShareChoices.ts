import type { LogForm } from '@hyrox/domain/timer/logForm';
import type { ShareTargetId } from '@hyrox/domain/timer/shareStatus';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useProfile } from '@/hooks/profile/useProfile';
import { shareTargets } from '@/services/sharing/localTargets';

interface ShareChoice {
  on: boolean;
  denied: boolean;
}

export type ShareChoices = Record<ShareTargetId, ShareChoice>;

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

export function useShareChoices({ share }: LogForm): ShareChoices {
  const { shareHealthDefault, shareActivityDefault } = useProfile();
  return {
    health: useShareChoice('health', share?.health ?? shareHealthDefault),
    activity: useShareChoice('activity', share?.activity ?? shareActivityDefault),
  };
}
