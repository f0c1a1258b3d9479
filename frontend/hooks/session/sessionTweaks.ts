import { type Exercise } from '@hyrox/domain/model/exercise';
import { type PlanSession } from '@hyrox/domain/model/plan';
import { type Kit } from '@hyrox/domain/model/profile';
import { type Item } from '@hyrox/domain/model/workout';
import { type Tweaks } from '@hyrox/domain/model/workoutSpec';
import { type DerivedPlan } from '@hyrox/domain/plan/derivePlan';
import { canTweak, tweakSession } from '@hyrox/domain/plan/sessionActs';
import {
  nextSwap,
  otherPlaces,
  swapChoices,
  type SwapChoices,
  swapTweak,
  timeLimits,
  tweakText,
} from '@hyrox/domain/plan/tweaks';
import { applyAct } from '@/hooks/plan/usePlanEdit';
import { attempt } from '@/utils/feedback';

/** The one-tap changes. */
export interface SessionTweaks {
  current: Tweaks;
  places: Kit[];
  limitsMin: number[];
  /** Sets a change, or undoes it when it is already in force. */
  toggle: <K extends keyof Tweaks>(key: K, value: Tweaks[K]) => Promise<unknown>;
  swapChoicesFor: (item: Item) => SwapChoices;
  /** Without `to`, the next of the item's options. */
  swap: (item: Item, to?: Exercise) => Promise<unknown>;
}

/** Undefined for a session that cannot be adapted: past, hand-edited, a commitment or a race. */
export function sessionTweaks(plan: DerivedPlan, session: PlanSession): SessionTweaks | undefined {
  const { today, trainee } = plan.inputs;
  if (!canTweak(session, today)) return undefined;
  const { id, workoutId, tweaks: current = {} } = session;
  const swapChoicesFor = (item: Item): SwapChoices => swapChoices(plan, session, item);
  return {
    current,
    places: otherPlaces(session, trainee),
    limitsMin: timeLimits(plan, session),
    toggle: (key, value) =>
      applyAct(
        tweakSession(id, { [key]: current[key] === value ? undefined : value }),
        ({ before, after }) => tweakText(before.workouts[workoutId], after.workouts[workoutId]),
      ),
    swapChoicesFor,
    swap: (item, chosen) =>
      attempt(() => {
        const choices = swapChoicesFor(item);
        const to = chosen ?? nextSwap(choices, item);
        const message = `${to.id === choices.planned.id ? 'Back to' : 'Swapped for'} ${to.name}.`;
        return applyAct(tweakSession(id, swapTweak(session, choices.planned, to)), message);
      }),
  };
}
