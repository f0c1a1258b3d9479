import { adjustWeek } from '@hyrox/domain/plan/adjustWeek';
import {
  dueReview,
  offerEffect,
  type WeekReview,
  withReviewAnswered,
} from '@hyrox/domain/plan/weekReview';
import { useMemo } from 'react';
import { editPlan } from '@/store/plan';
import { attempt } from '@/utils/feedback';
import { useActivePlan } from './useActivePlan';
import { useCalendarDay } from '@/hooks/shell/useCalendarDay';
import { useLogsById } from '@/hooks/progress/useLogsById';
import { type Edit, usePlanEdit } from './usePlanEdit';
import { useProfile } from '@/hooks/profile/useProfile';

export interface DueReview {
  review: WeekReview | undefined;
  /** What accepting the offer would do. Undefined if it would do nothing. */
  effect: string | undefined;
  /** The offer is still being worked out, or saved. */
  pending: boolean;
  accept: () => Promise<unknown>;
  decline: () => Promise<unknown>;
}

export function useWeekReview(): DueReview {
  const plan = useActivePlan();
  const logs = useLogsById();
  const profile = useProfile();
  const today = useCalendarDay();
  const review = useMemo(() => plan && dueReview(plan, logs, today), [plan, logs, today]);
  const offer = review?.offer;

  const edit = useMemo(
    (): Edit | undefined =>
      offer &&
      ((current, origin) =>
        withReviewAnswered(
          adjustWeek(current, offer.week, offer.change, profile, today, origin),
          offer.week - 1,
        )),
    [offer, profile, today],
  );
  const { preview, apply } = usePlanEdit(plan, edit);

  return {
    review,
    effect: plan && offer && preview?.value && offerEffect(offer, plan, preview.value),
    pending: offer !== undefined && preview === undefined,
    accept: async () => offer && apply(`Week ${offer.week} adjusted.`),
    decline: async () =>
      review &&
      attempt(() => editPlan((current) => withReviewAnswered(current, review.summary.week))),
  };
}
