import { replacedPlans } from '@hyrox/domain/plan/derivePlan';
import { useEffect } from 'react';
import { readSlot, writeSlot } from '@/services/storage/accountSlots';
import { activePlan, planIn } from '@/store/plan';
import { useRecords } from '@/store/records';
import { ask, attempt } from '@/utils/feedback';

const TOLD_SLOT = 'toldOfLostPlan';

/** Tells the athlete, once on each device, that two devices each had an active plan. */
export function useLostPlanNotice(): void {
  const lostId = useRecords((records) => replacedPlans(records)[0]?.id);
  useEffect(() => {
    if (!lostId) return;
    let current = true;
    void attempt(async () => {
      if ((await readSlot(TOLD_SLOT)) === lostId || !current) return;
      const lost = planIn(useRecords.getState(), lostId)?.enrollment;
      const kept = activePlan()?.enrollment;
      if (lost?.status !== 'abandoned' || !kept) return;
      const told = await ask({
        title: 'Two plans were running',
        message: `Your devices each had a different plan. The one you started last, “${kept.title}”, stays active, and “${lost.title}” has ended. All your logged workouts are kept.`,
        choices: [{ label: 'OK', value: true }],
        cancel: false,
      });
      if (told) await writeSlot(TOLD_SLOT, lostId);
    });
    return () => {
      current = false;
    };
  }, [lostId]);
}
