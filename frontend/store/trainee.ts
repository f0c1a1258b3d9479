import { type Trainee, traineeOf } from '@hyrox/domain/athlete/trainee';
import { type LogSummary } from '@hyrox/domain/log/logSummary';
import { Refusal } from '@hyrox/domain/model/origin';
import { type Profile } from '@hyrox/domain/model/profile';
import { currentDay } from '@/utils/currentDay';
import { useRecords } from './records';

let latest: { profile: Profile; logs: LogSummary[]; today: string; trainee: Trainee } | undefined;

/** The same object until the profile, the logs or the day change, so that what follows from it can be kept. */
export function traineeFrom(profile: Profile, logs: LogSummary[], today: string): Trainee {
  if (latest?.profile !== profile || latest.logs !== logs || latest.today !== today)
    latest = { profile, logs, today, trainee: traineeOf(profile, logs, today) };
  return latest.trainee;
}

export function currentTrainee(): Trainee {
  const { profile, logs } = useRecords.getState();
  if (!profile) throw new Refusal('Sign in again to go on.');
  return traineeFrom(profile, logs, currentDay());
}
