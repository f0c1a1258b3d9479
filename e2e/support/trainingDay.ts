import { FULL_GYM } from '@hyrox/domain/athlete/kits';
import { startedPlan } from '../../domain/test/support/livedPlan';
import { type Account } from './account';

export { doneBefore } from '../../domain/test/support/livedPlan';

export const HOME_AND_GYM = {
  kits: [
    FULL_GYM,
    {
      id: 'home',
      name: 'Home',
      equipment: ['kettlebell', 'running_space'],
      weightsKg: { kettlebell: [12] },
    },
  ],
  fiveKmSec: 1500,
};

/** A 12-week, 4-day Open plan from a Monday to a Saturday race, as the server's own template gives it. */
export async function twelveWeeks(account: Account, startDate: string, request = {}) {
  const { template } = await account.call('/templates/open-intermediate-12w-4d');
  return startedPlan(template, { profile: account.profile, startDate, ...request });
}
