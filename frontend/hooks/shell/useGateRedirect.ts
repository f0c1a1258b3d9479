import { router, SplashScreen, useSegments, useUnstableGlobalHref } from 'expo-router';
import { useEffect, useRef } from 'react';
import { setWantedLink, wantedLink } from '@/services/storage/wantedLink';
import { type Gate } from './useGate';

const ENTRANCES: Partial<Record<Gate, { route: string; href: string }>> = {
  signed_out: { route: '(auth)', href: '/sign-in' },
  first_sync: { route: '(auth)', href: '/sign-in' },
  onboarding: { route: 'onboarding', href: '/onboarding' },
};

function isEntrance(routeName: string): boolean {
  return Object.values(ENTRANCES).some(({ route }) => routeName.startsWith(route));
}

export function gateAllows(gate: Gate, routeName: string): boolean {
  if (gate === 'ready') return !isEntrance(routeName);
  const entrance = ENTRANCES[gate];
  return entrance !== undefined && routeName.startsWith(entrance.route);
}

/** Leads to sign-in or onboarding when they are due, and afterwards to the link that was asked for. */
export function useGateRedirect(gate: Gate): void {
  const [routeName = ''] = useSegments();
  const href = useUnstableGlobalHref();
  // The screen that one athlete signed out from is no link for the next to follow.
  const inApp = useRef(false);

  useEffect(() => {
    if (gate === 'loading') return;
    if (gateAllows(gate, routeName)) {
      SplashScreen.hide();
      inApp.current = gate === 'ready';
      if (inApp.current) setWantedLink('/');
      return;
    }
    if (!isEntrance(routeName) && !inApp.current) setWantedLink(href);
    if (router.canDismiss()) router.dismissAll();
    router.replace(ENTRANCES[gate]?.href ?? wantedLink());
  }, [gate, routeName, href]);
}
