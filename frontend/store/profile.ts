import type { Profile } from '@hyrox/domain/model/profile';
import { currentEnrollment } from '@hyrox/domain/plan/inputs';
import { changeProfile } from '@hyrox/domain/plan/planActs';
import { createTurns } from '@/utils/inTurn';
import { actOnPlan } from './plan';
import { saveRecords, useRecords } from './records';

const inTurn = createTurns();

/** Saves a change of profile. In a plan, it affects only what is still to come. */
export function editProfile(edit: (profile: Profile) => Profile): Promise<void> {
  return inTurn(async () => {
    const { profile, planEnrollment } = useRecords.getState();
    if (!profile) return;
    if (currentEnrollment(planEnrollment)?.status === 'active')
      await actOnPlan(changeProfile(edit));
    else await saveRecords([{ type: 'profile', record: edit(profile) }]);
  });
}
