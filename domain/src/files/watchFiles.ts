// All that needs the FIT, XML and ZIP libraries, as one module for the app to load when it is used.
import { zipSync } from 'fflate';
import { shortDay } from '../calendar/dayLabels';
import type { Units } from '../model/vocabulary';
import type { WorkoutBody } from '../model/workout';
import { searchForm } from '../text/words';
import { fitWorkoutFile } from './fitWorkoutFile';
import type { NamedBytes } from './outing';

export { readFile } from './read/readFile';

export interface DatedWorkout {
  day: string;
  workout: Pick<WorkoutBody, 'title' | 'blocks'>;
}

/** A watch's own file system takes short, plain names. */
const MAX_NAME_LENGTH = 30;

function fileName({ day, workout }: DatedWorkout): string {
  const words = searchForm(workout.title).match(/[a-z0-9]+/g) ?? ['run'];
  return `${day}-${words.join('-').slice(0, MAX_NAME_LENGTH)}.fit`;
}

/** One FIT file, or a ZIP of several. Each is named for its day, which is all that a watch's list shows. */
export function watchFileOf(runs: readonly DatedWorkout[], units: Units, now: string): NamedBytes {
  const files = runs.map((run, index) => {
    const title = `${shortDay(run.day)} ${run.workout.title}`;
    const bytes = fitWorkoutFile({ ...run.workout, title }, { units, now, number: index + 1 });
    return { name: fileName(run), bytes };
  });
  if (files[0] && files.length === 1) return files[0];
  const members = Object.fromEntries(
    files.map(({ name, bytes }, at) => [`${at + 1}-${name}`, bytes]),
  );
  return { name: `runs-from-${runs[0]?.day}.zip`, bytes: zipSync(members, { mtime: now }) };
}
