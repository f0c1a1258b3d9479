interface Version {
  updatedAt: string;
  deleted: boolean;
}

/** How far past the server's clock a stamp may lie. No record can hold off an edit for longer. */
export const MAX_STAMP_LEAD_MS = 5 * 60_000;

/**
 * A version may always follow the stored one by 1 ms. Otherwise a record stored while the server's
 * own clock ran ahead could not be edited until that time had come.
 */
export function isTooFarAhead(sent: Version, stored: Version | undefined, nowMs: number): boolean {
  const nextAfterStoredMs = stored ? Date.parse(stored.updatedAt) + 1 : 0;
  return Date.parse(sent.updatedAt) > Math.max(nowMs + MAX_STAMP_LEAD_MS, nextAfterStoredMs);
}

/** The server sets these itself, so they say nothing about which version is which. */
const OWNER_FIELDS = ['userId', 'ownerId'];

function canonicalText(version: Version): string {
  return JSON.stringify(version, (_key, value: unknown) =>
    value !== null && typeof value === 'object' && !Array.isArray(value)
      ? Object.fromEntries(
          Object.entries(value)
            .filter(([key]) => !OWNER_FIELDS.includes(key))
            .sort(([a], [b]) => (a < b ? -1 : 1)),
        )
      : value,
  );
}

/**
 * Positive when `a` wins, negative when `b` does, and 0 for the same version. The later stamp wins.
 * A tie goes to a delete, then to the content that sorts last, so every device picks the same one.
 */
export function compareVersions(a: Version, b: Version): number {
  const order =
    Date.parse(a.updatedAt) - Date.parse(b.updatedAt) || Number(a.deleted) - Number(b.deleted);
  if (order !== 0) return order;
  const [textA, textB] = [canonicalText(a), canonicalText(b)];
  return Number(textA > textB) - Number(textA < textB);
}
