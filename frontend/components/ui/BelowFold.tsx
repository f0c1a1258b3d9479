import { type ReactNode } from 'react';
import { usePainted } from '@/hooks/shell/usePainted';

/** The lower part of a screen. It mounts once the top has been drawn, and renders nothing else again. */
export function BelowFold({ children }: { children: ReactNode }): ReactNode {
  return usePainted() ? children : null;
}
