import { type ReactNode } from 'react';

/** A browser resizes the page for its keyboard. */
export function AboveKeyboard({ children }: { children: ReactNode }): ReactNode {
  return children;
}
