import { type TabNews } from './otherTabs';

// A channel never hears its own messages, so one serves both directions.
const channel = new BroadcastChannel('hyrox-training');

export function tellOtherTabs(news: TabNews): void {
  channel.postMessage(news);
}

export function listenToOtherTabs(listener: (news: TabNews) => void): () => void {
  const onMessage = (event: MessageEvent<TabNews>): void => listener(event.data);
  channel.addEventListener('message', onMessage);
  return () => channel.removeEventListener('message', onMessage);
}
