import { paceOfferFrom } from '@hyrox/domain/learning/paceOffer';
import { tunedTimeFactors } from '@hyrox/domain/learning/timeFactors';
import { type WorkoutLog } from '@hyrox/domain/model/log';
import { editProfile } from '@/store/profile';
import { useRecords } from '@/store/records';
import { attempt } from '@/utils/feedback';

async function learnFrom(log: WorkoutLog): Promise<void> {
  const { profile, planEnrollment } = useRecords.getState();
  const division = planEnrollment[log.enrollmentId ?? '']?.division;
  if (!profile) return;
  const timeFactors = tunedTimeFactors(profile, log, division);
  const paceOffer = paceOfferFrom(log, profile) ?? profile.paceOffer;
  if (timeFactors === profile.timeFactors && paceOffer === profile.paceOffer) return;
  await attempt(() => editProfile((own) => ({ ...own, timeFactors, paceOffer })));
}

/** Call it once for a new log, after its save. It shows its own failure and never rejects. */
export function useLearning(): (log: WorkoutLog) => Promise<void> {
  return learnFrom;
}
