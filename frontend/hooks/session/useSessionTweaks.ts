import { type Exercise } from '@hyrox/domain/model/exercise';
import { type Plan, type PlanSession, type Tweaks } from '@hyrox/domain/model/plan';
import { type Kit, type Profile } from '@hyrox/domain/model/profile';
import { type Item } from '@hyrox/domain/model/workout';
import {
  canTweak,
  nextSwap,
  otherPlaces,
  swapChoices,
  type SwapChoices,
  swapTweak,
  timeLimits,
  tweakSession,
} from '@hyrox/domain/plan/tweaks';
import { startTransition, useMemo } from 'react';
import { attempt } from '@/utils/feedback';
import { applyEdit } from '@/hooks/plan/usePlanEdit';

/** The one-tap changes. Each `toggle` undoes its change when it is already in force. */
export interface SessionTweaks {
  current: Tweaks;
  places: Kit[];
  limitsMin: number[];
  togglePlace: (kit: Kit) => void;
  toggleLimit: (min: number) => void;
  toggleEasier: () => void;
  swapChoicesFor: (item: Item) => SwapChoices;
  /** Without `to`, the next of the item's options. */
  swap: (item: Item, to?: Exercise) => Promise<unknown>;
}

function tweaksFor(
  plan: Plan,
  session: PlanSession,
  profile: Profile,
  show: (plan: Plan) => void,
): SessionTweaks {
  const current = session.tweaks ?? {};
  const apply = (message: string, change: Tweaks): void => {
    const tweaked = (from: Plan): Plan => tweakSession(from, session.id, change, profile);
    startTransition(async () => {
      show(tweaked(plan));
      await applyEdit(tweaked, message);
    });
  };
  const toggle = <K extends keyof Tweaks>(
    key: K,
    value: Tweaks[K],
    on: string,
    off: string,
  ): void =>
    current[key] === value ? apply(off, { [key]: undefined }) : apply(on, { [key]: value });
  const swapChoicesFor = (item: Item): SwapChoices => swapChoices(plan, session, item, profile);
  return {
    current,
    places: otherPlaces(session, profile),
    limitsMin: timeLimits(plan, session, profile),
    togglePlace: ({ id, name }) =>
      toggle('kitId', id, `Fitted to ${name}.`, 'Back to the planned kit.'),
    toggleLimit: (min) =>
      toggle('maxMin', min, `Fitted into ${min} min.`, 'Back to the full length.'),
    toggleEasier: () =>
      toggle(
        'easier',
        true,
        'Lighter, gentler and a little shorter.',
        'Back to the planned effort.',
      ),
    swapChoicesFor,
    swap: (item, chosen) =>
      attempt(() => {
        const choices = swapChoicesFor(item);
        const to = chosen ?? nextSwap(choices, item);
        const message = `${to.id === choices.planned.id ? 'Back to' : 'Swapped for'} ${to.name}.`;
        apply(message, swapTweak(session, choices.planned, to));
      }),
  };
}

/** Undefined for a session that cannot be adapted: closed, hand-edited, or the race. */
export function useSessionTweaks(
  plan: Plan | undefined,
  session: PlanSession | undefined,
  profile: Profile,
  show: (plan: Plan) => void,
): SessionTweaks | undefined {
  return useMemo(
    () =>
      plan?.enrollment.status === 'active' && session && canTweak(session)
        ? tweaksFor(plan, session, profile, show)
        : undefined,
    [plan, session, profile, show],
  );
}
