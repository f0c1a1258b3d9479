export interface TabListeners {
  onRecords(): void;
  onSignInOrOut(): void;
}

// A phone runs one copy of the app, so there is nobody to tell. The web twin does the work.

export function tellOtherTabs(): void {}

export function listenToOtherTabs(_listeners: TabListeners): () => void {
  return () => undefined;
}
