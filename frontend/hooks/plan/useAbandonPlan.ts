import { abandonPlan } from '@hyrox/domain/plan/sessionStatus';
import { router } from 'expo-router';
import { editPlan } from '@/store/plan';
import { currentDay } from '@/utils/currentDay';
import { askToDestroy, attempt } from '@/utils/feedback';

async function abandon(): Promise<void> {
  const agreed = await askToDestroy(
    'Abandon this plan?',
    'Its remaining sessions are removed. Every workout that you logged stays in your history.',
    'Abandon plan',
  );
  if (agreed && (await attempt(() => editPlan((plan) => abandonPlan(plan, currentDay())))))
    router.dismissTo('/plans');
}

/** Asks first, and then opens Plans. */
export function useAbandonPlan(): () => Promise<void> {
  return abandon;
}
