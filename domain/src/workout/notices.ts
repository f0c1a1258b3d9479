import { weeklyKits } from '../athlete/kits';
import { type Trainee } from '../athlete/trainee';
import { type Kit } from '../model/profile';

export const canRunWith = ({ equipment }: Kit): boolean =>
  equipment.includes('running_space') || equipment.includes('treadmill');

/** For an athlete who can run on none of their usual days. */
export function noRunningNotice(trainee: Trainee): string | undefined {
  return weeklyKits(trainee).some(canRunWith)
    ? undefined
    : 'Your kit has no running space or treadmill, so this plan does not prepare you for the race’s 8 km of running. Add either to a kit as soon as you can.';
}
