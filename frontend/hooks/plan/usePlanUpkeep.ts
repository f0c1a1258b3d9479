import { replacedPlans } from '@hyrox/domain/plan/derivePlan';
import { upgradeCount } from '@hyrox/domain/plan/upgrade';
import { useEffect } from 'react';
import { readSlot, writeSlot } from '@/services/storage/accountSlots';
import { activePlan, planIn, unsettleDaysToCome, upgradePlans } from '@/store/plan';
import { useRecords } from '@/store/records';
import { afterEachSync } from '@/store/sync';
import { ask, attempt } from '@/utils/feedback';

const TOLD_SLOT = 'toldOfLostPlan';

/** Tells the athlete, once on each device, that two devices each had an active plan. */
function useLostPlanNotice(): void {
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

/** For the root. Plans of format version 1 may be on the device already, or arrive by sync. */
export function usePlanUpkeep(): void {
  useLostPlanNotice();
  useEffect(() => afterEachSync(() => unsettleDaysToCome().catch(console.warn)), []);
  const dueCount = useRecords((records) => (records.historyLoaded ? upgradeCount(records) : 0));
  useEffect(() => {
    if (dueCount > 0) upgradePlans().catch(console.warn);
  }, [dueCount]);
}
