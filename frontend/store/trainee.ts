import { type Trainee } from '@hyrox/domain/athlete/trainee';
import { Refusal } from '@hyrox/domain/model/origin';
import { type Profile } from '@hyrox/domain/model/profile';
import { nextPacePlanIn, pacedTrainee } from '@hyrox/domain/plan/nextRace';
import { type Records } from '@/services/storage/recordIndex';
import { currentDay } from '@/utils/currentDay';
import { useRecords } from './records';

let latest: { sources: unknown[]; trainee: Trainee } | undefined;

/** The same object until what it rests on changes, so that what follows from it can be kept too. */
export function traineeIn(records: Records, profile: Profile, today: string): Trainee {
  const paced = nextPacePlanIn(records, today);
  const sources = [profile, records.logs, today, paced];
  if (!latest?.sources.every((source, at) => source === sources[at]))
    latest = { sources, trainee: pacedTrainee(profile, records.logs, today, paced) };
  return latest.trainee;
}

export function currentTrainee(): Trainee {
  const records = useRecords.getState();
  if (!records.profile) throw new Refusal('Sign in again to go on.');
  return traineeIn(records, records.profile, currentDay());
}
