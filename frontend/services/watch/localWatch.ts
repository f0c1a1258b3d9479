import type { WatchCommand, WatchLink, WatchState } from './WatchLink';

/** A stand-in with both ends on the phone: the link that the timer uses, and the face that Settings shows. */
interface LocalWatch extends WatchLink {
  shown(): WatchState | undefined;
  onShown(listener: () => void): () => void;
  press(command: WatchCommand): void;
}

let shown: WatchState | undefined;
const faceListeners = new Set<() => void>();
const commandListeners = new Set<(command: WatchCommand) => void>();

function listen<T>(listeners: Set<T>, listener: T): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export const localWatch: LocalWatch = {
  send(state) {
    shown = state;
    faceListeners.forEach((listener) => listener());
  },
  onCommand: (listener) => listen(commandListeners, listener),
  shown: () => shown,
  onShown: (listener) => listen(faceListeners, listener),
  press: (command) => commandListeners.forEach((listener) => listener(command)),
};
