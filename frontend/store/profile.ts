import type { Profile } from '@hyrox/domain/model/profile';
import { changeProfile } from '@hyrox/domain/plan/planActs';
import { createTurns } from '@/utils/inTurn';
import { actOnPlan, hasRunningPlan } from './plan';
import { saveRecords, useRecords } from './records';

const inTurn = createTurns();

/** Saves a change of profile. In a plan, it affects only what is still to come. */
export function editProfile(edit: (profile: Profile) => Profile): Promise<void> {
  return inTurn(async () => {
    const { profile } = useRecords.getState();
    if (!profile) return;
    if (hasRunningPlan()) await actOnPlan(changeProfile(edit));
    else await saveRecords([{ type: 'profile', record: edit(profile) }]);
  });
}
