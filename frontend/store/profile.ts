import type { Profile } from '@hyrox/domain/model/profile';
import type { Change } from '@hyrox/domain/model/records';
import { followProfile } from '@hyrox/domain/plan/followProfile';
import { currentDay } from '@/utils/currentDay';
import { createTurns } from '@/utils/inTurn';
import { currentOrigin } from './account';
import { activePlan, editPlan } from './plan';
import { saveRecords, useRecords } from './records';

const inTurn = createTurns();

/** Saves a change of profile, in one write with what it changes in the active plan. */
export function editProfile(edit: (profile: Profile) => Profile): Promise<void> {
  return inTurn(async () => {
    const before = useRecords.getState().profile;
    if (!before) return;
    const after = edit(before);
    const changes: Change[] = [{ type: 'profile', record: after }];
    if (!activePlan()) return saveRecords(changes);
    await editPlan(
      (plan) => followProfile(plan, before, after, currentDay(), currentOrigin()),
      changes,
    );
  });
}
