import type { Trainee } from '../athlete/trainee';
import { sumOf } from '../model/arithmetic';
import { correctedLog, formWithSplits } from './correctedLog';
import type { LiveWorkout } from './liveWorkout';
import type { LogForm } from './logForm';
import { recordedLog } from './recordedLog';

/** Format version 1 corrected loads by exercise, and the distance of timed runs apart from the rest. */
interface FirstForm extends LogForm {
  loadsKg?: Record<string, number | undefined>;
  timedRunM?: number;
}

/** A live workout as it was stored, with any corrections of format version 1 in today's form. */
export function upgradedWorkout(live: LiveWorkout, trainee: Trainee): LiveWorkout {
  const { loadsKg, timedRunM, ...form }: FirstForm = live.form ?? {};
  if (!loadsKg && timedRunM === undefined) return live;
  const log = recordedLog(live, trainee, { userId: '', now: '' });
  const { splits } = correctedLog(log, form);
  const loaded = splits.map((split) => ({
    ...split,
    loadKg: loadsKg?.[`${split.blockOrder}.${split.exerciseId}.${split.loadKg}`] ?? split.loadKg,
  }));
  const knownM = sumOf(splits.map((one) => (one.distanceIsEstimate ? 0 : (one.distanceM ?? 0))));
  const distanceM = timedRunM === undefined ? undefined : knownM + timedRunM;
  return { ...live, form: { ...formWithSplits(log, form, loaded), distanceM } };
}
