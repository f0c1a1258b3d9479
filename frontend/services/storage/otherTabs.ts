export type TabNews = 'records' | 'account';

// A phone runs one copy of the app, so there is nobody to tell. The web twin does the work.

export function tellOtherTabs(_news: TabNews): void {}

export function listenToOtherTabs(_listener: (news: TabNews) => void): () => void {
  return () => undefined;
}
