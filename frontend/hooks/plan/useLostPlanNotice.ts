import { lostPlans } from '@hyrox/domain/sync/repairs';
import { useEffect } from 'react';
import { readSlot, writeSlot } from '@/services/storage/accountSlots';
import { useRecords } from '@/store/records';
import { ask, attempt } from '@/utils/feedback';

const TOLD_SLOT = 'toldOfLostPlan';

/** Tells the athlete, once on each device, that sync had to choose between two active plans. */
export function useLostPlanNotice(): void {
  const lostId = useRecords((records) => lostPlans(records.planEnrollment)[0]?.lost.id);
  useEffect(() => {
    const [pair] = lostPlans(useRecords.getState().planEnrollment);
    if (!pair) return;
    let current = true;
    void attempt(async () => {
      if ((await readSlot(TOLD_SLOT)) === pair.lost.id || !current) return;
      const told = await ask({
        title: 'Two plans were running',
        message: `Your devices each had a different plan. The one you started last, “${pair.kept.title}”, stays active, and “${pair.lost.title}” has ended. All your logged workouts are kept.`,
        choices: [{ label: 'OK', value: true }],
        cancel: false,
      });
      if (told) await writeSlot(TOLD_SLOT, pair.lost.id);
    });
    return () => {
      current = false;
    };
  }, [lostId]);
}
