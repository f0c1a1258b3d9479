import type { Clocks } from '@hyrox/domain/timer/moment';
import { usePlayer } from '@/store/player';

/** One of the live workout's clocks, in seconds. Only what calls this redraws as time passes. */
export function useClock(name: keyof Clocks): number {
  return usePlayer(({ moment }) => moment?.clocks[name] ?? 0);
}
