import type { ShareTargetId } from '@hyrox/domain/timer/shareStatus';
import { useEffect, useSyncExternalStore } from 'react';
import type { StandIn } from '@/services/sharing/localTargets';
import { localWatch } from '@/services/watch/localWatch';
import type { WatchCommand, WatchState } from '@/services/watch/WatchLink';
import { sendQueuedShares, setStandIn, useSharing } from '@/store/sharing';
import { setSpeech, useSpeech } from '@/store/speech';
import { attempt } from '@/utils/feedback';

export interface ConnectedServices {
  standIns: Partial<Record<ShareTargetId, StandIn>>;
  /** Logs that a target still lacks. */
  waitingCount: number;
  watch: WatchState | undefined;
  change: (id: ShareTargetId, fields: Partial<StandIn>) => Promise<boolean>;
  speaks: boolean;
  setSpeaks: (speaks: boolean) => Promise<boolean>;
  retry: () => Promise<void>;
  pressWatch: (command: WatchCommand) => void;
}

export function useConnectedServices(): ConnectedServices {
  useEffect(() => void sendQueuedShares(), []);
  return {
    ...useSharing(),
    watch: useSyncExternalStore(localWatch.onShown, localWatch.shown),
    change: (id, fields) => attempt(() => setStandIn(id, fields)),
    ...useSpeech(),
    setSpeaks: (speaks) => attempt(() => setSpeech(speaks)),
    retry: sendQueuedShares,
    pressWatch: localWatch.press,
  };
}
