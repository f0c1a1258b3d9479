export function returnAddress(): string {
  return `${window.location.origin}/sign-in`;
}

/** The page itself goes, since browsers block a popup that opens after an await. */
export async function visitProvider(url: string): Promise<undefined> {
  window.location.assign(url);
}
