import { abandonPlan } from '@hyrox/domain/plan/planActs';
import { router } from 'expo-router';
import { askToDestroy } from '@/utils/feedback';
import { applyAct } from './usePlanEdit';

async function abandon(): Promise<void> {
  const agreed = await askToDestroy(
    'Abandon this plan?',
    'Its remaining sessions are removed. Every workout that you logged stays in your history.',
    'Abandon plan',
  );
  if (agreed && (await applyAct(abandonPlan, 'Plan abandoned.'))) router.dismissTo('/plans');
}

/** Asks first, and then opens Plans. */
export function useAbandonPlan(): () => Promise<void> {
  return abandon;
}
