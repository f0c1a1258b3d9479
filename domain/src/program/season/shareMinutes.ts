import { clamp, sumOf } from '../../model/arithmetic';

/** What one session asks of a budget. */
export interface Claim {
  /** With less it is no longer that session, and the day is better as a rest. */
  leastMin: number;
  /** Set for a key session, which has this much before any other has more than its least. */
  keyMin?: number;
  wishMin: number;
}

export interface Room {
  aimMin: number;
  /** The coaching limit, which only the key sessions' least may use up. */
  mostMin: number;
}

/** A key session is still worth doing in this, when it is all that the limit leaves. */
export const LAST_RESORT_MIN = 15;

/** The minutes of each claim, given in order of worth. Those of least worth go whole, so that none is left a stub. */
export function shareMinutes(claims: readonly Claim[], { aimMin, mostMin }: Room): number[] {
  let takenMin = 0;
  const tiers = claims.map(({ leastMin, keyMin, wishMin }) => {
    const leftMin = (keyMin ? mostMin : aimMin) - takenMin;
    const floorMin = Math.min(
      wishMin,
      keyMin ? clamp(leftMin, LAST_RESORT_MIN, leastMin) : leastMin,
    );
    if (floorMin > leftMin) return [0, 0, 0];
    takenMin += floorMin;
    return [floorMin, clamp(keyMin ?? 0, floorMin, wishMin), wishMin];
  });
  const [floorsMin = 0, keysMin = 0, wishesMin = 0] = [0, 1, 2].map((tier) =>
    sumOf(tiers.map((each) => each[tier] ?? 0)),
  );
  const filled = (fromMin: number, toMin: number): number =>
    aimMin >= toMin ? 1 : Math.max(0, (aimMin - fromMin) / (toMin - fromMin));
  const [toKey, toWish] = [filled(floorsMin, keysMin), filled(keysMin, wishesMin)];
  return tiers.map(
    ([floor = 0, key = 0, wish = 0]) => floor + toKey * (key - floor) + toWish * (wish - key),
  );
}
