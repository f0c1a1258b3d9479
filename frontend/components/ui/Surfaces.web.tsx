import { type ReactNode } from 'react';

/** A browser's sheets need no provider, which keeps the gesture libraries out of start-up. */
export function Surfaces({ children }: { children: ReactNode }): ReactNode {
  return children;
}
