import { nextPacePlanIn } from '@hyrox/domain/plan/nextRace';
import { currentDay } from '@/utils/currentDay';
import { askToDestroy } from '@/utils/feedback';
import { saveBesidePlan } from './plan';
import { editProfile } from './profile';
import { useRecords } from './records';
import { currentTrainee } from './trainee';

/** Sets or clears the goal. A pace plan for the next race is that goal split up, so it goes with it. Resolves false if the athlete keeps it. */
export async function setGoal(goalSec: number | undefined): Promise<boolean> {
  if (goalSec === currentTrainee().goalSec) return true;
  const today = currentDay();
  const paced = nextPacePlanIn(useRecords.getState(), today);
  if (paced) {
    const message = 'Its splits add up to your old goal. New targets follow the new one.';
    if (!(await askToDestroy('Replace your pace plan?', message, 'Replace'))) return false;
    await saveBesidePlan([{ type: 'pacePlan', record: { ...paced, deleted: true } }]);
  }
  await editProfile((own) => ({ ...own, goalSec, goalAnsweredOn: goalSec ? today : undefined }));
  return true;
}
