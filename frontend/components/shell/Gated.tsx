import { type ReactNode } from 'react';
import { useGate } from '@/hooks/useGate';
import { gateAllows, useGateRedirect } from '@/hooks/useGateRedirect';

/** Holds a route's screen back while the athlete may not see it. */
export function Gated({
  routeName,
  children,
}: {
  routeName: string;
  children: ReactNode;
}): ReactNode {
  return gateAllows(useGate(), routeName) ? children : null;
}

/** Its own component, so that only it renders again at each navigation. */
export function GateRedirect(): null {
  useGateRedirect(useGate());
  return null;
}
