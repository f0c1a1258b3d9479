import { type TabListeners } from './otherTabs';

// A channel never hears its own messages, so one serves both directions.
const channel = new BroadcastChannel('hyrox-training');

export function tellOtherTabs(): void {
  channel.postMessage('records');
}

export function listenToOtherTabs({ onRecords, onSignInOrOut }: TabListeners): () => void {
  channel.addEventListener('message', onRecords);
  // The token is in localStorage, whose changes can reach a tab later than a message sent after them.
  window.addEventListener('storage', onSignInOrOut);
  return () => {
    channel.removeEventListener('message', onRecords);
    window.removeEventListener('storage', onSignInOrOut);
  };
}
