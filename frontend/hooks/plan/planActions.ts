import { type RaceEvent } from '@hyrox/domain/model/race';
import { changeRace } from '@hyrox/domain/plan/changeRace';
import { answerReview, declineChange, noteOnPlan, removeTuneUp } from '@hyrox/domain/plan/planActs';
import { type SeasonChange } from '@hyrox/domain/program/seasonTypes';
import { actOnPlan } from '@/store/plan';
import { attempt } from '@/utils/feedback';
import { applyAct, withChanges } from './usePlanEdit';

export const closeReview = (week: number): Promise<boolean> =>
  attempt(() => actOnPlan(answerReview(week)));

/** Declines one of the scheduler's changes, or takes a declined one after all. */
export const toggleChange = ({ id, declined }: SeasonChange): Promise<boolean> =>
  applyAct(declineChange(id, !declined), withChanges(declined ? 'Accepted.' : 'Declined.'));

export const dropTuneUp = (id: string): Promise<boolean> =>
  applyAct(removeTuneUp(id), withChanges('Tune-up removed.'));

export const followEvent = ({ id, name, date }: RaceEvent): Promise<boolean> =>
  applyAct(
    changeRace({ raceDate: date, raceName: name, raceEventId: id }),
    withChanges('Race moved.'),
  );

/** After an event was moved or, without one, removed. */
export const keepRaceDate = (event: RaceEvent | null): Promise<boolean> =>
  applyAct(
    noteOnPlan(() => ({ raceEventId: event?.id, raceEventDate: event?.date })),
    'Your plan keeps its date.',
  );
