import { type ReactNode } from 'react';
import { useBackgroundDuties } from '@/hooks/shell/useBackgroundDuties';
import { useGate } from '@/hooks/shell/useGate';
import { gateAllows, useGateRedirect } from '@/hooks/shell/useGateRedirect';
import { useModulesAhead } from '@/hooks/shell/useModulesAhead';
import { useReminders } from '@/hooks/plan/useReminders';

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

/** What runs behind every screen. It is its own component, so that only it renders again when these change. */
export function BackgroundWork(): null {
  useGateRedirect(useGate());
  useBackgroundDuties();
  useReminders();
  useModulesAhead();
  return null;
}
