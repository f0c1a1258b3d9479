import { onlineManager } from '@tanstack/react-query';

/** `onlineManager` follows the browser's events while it has a subscriber, but starts as online. */
export function watchConnection(): () => void {
  onlineManager.setOnline(navigator.onLine);
  return onlineManager.subscribe(() => undefined);
}
