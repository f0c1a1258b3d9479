import { FULL_GYM } from '@hyrox/domain/athlete/kits';
import { schedulePlan } from '@hyrox/domain/plan/schedule';
import { shiftDay } from '@hyrox/domain/calendar/days';
import { type Account } from './account';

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
export async function twelveWeeks(account: Account, startDate: string) {
  const { template } = await account.call('/templates/open-intermediate-12w-4d');
  const request = {
    template,
    trainee: account.profile,
    division: { raceCategory: 'open', sex: 'women' },
    startDate,
    raceDate: shiftDay(startDate, 82),
  } as const;
  return schedulePlan(request, account.origin);
}

/** Marks every session before a day as done. */
export function doneBefore(plan, day: string) {
  const sessions = plan.sessions.map((session) =>
    session.scheduledDate < day ? { ...session, status: 'done' } : session,
  );
  return { ...plan, sessions };
}
