import { shortDay } from '../calendar/dayLabels';
import { exerciseOf } from '../catalog/exercises';
import { matcherFor, searchTextOf } from '../catalog/searchExercises';
import { MAX_TITLE_LENGTH } from '../model/limits';
import { type Origin } from '../model/origin';
import type { Workout, WorkoutBody } from '../model/workout';
import { type LogSummary } from '../log/logSummary';
import { FORMAT_LABELS } from '../text/labels';
import { clockText } from '../text/time';
import { capitalised } from '../text/words';
import { scoreText } from '../log/scoreText';
import { itemsOf, mainBlocksOf } from './items';

const COPY_SUFFIX = ' (copy)';

export function savedWorkout(
  body: WorkoutBody,
  source: Workout['source'],
  origin: Origin,
): Workout {
  return {
    ...body,
    id: origin.newId(),
    ownerId: origin.userId,
    source,
    updatedAt: origin.now,
    deleted: false,
  };
}

/** A record's workout, without what makes it a record. */
export function bodyOf({
  title,
  purpose,
  notices,
  focus,
  level,
  estDurationMin,
  blocks,
}: WorkoutBody): WorkoutBody {
  return { title, purpose, notices, focus, level, estDurationMin, blocks };
}

export function copyOf(workout: WorkoutBody, origin: Origin): Workout {
  const title = workout.title.slice(0, MAX_TITLE_LENGTH - COPY_SUFFIX.length) + COPY_SUFFIX;
  return savedWorkout({ ...bodyOf(workout), title }, 'custom', origin);
}

/** The athlete's own workouts, the latest saved first. A plan's sessions are not among them. */
export function ownWorkouts(workouts: Record<string, Workout>): Workout[] {
  return Object.values(workouts)
    .filter(({ source }) => source !== 'plan')
    .sort((a, b) => (a.updatedAt < b.updatedAt ? 1 : -1));
}

function searchText({ title, focus, blocks }: Workout): string {
  const main = mainBlocksOf({ blocks });
  const exercises = itemsOf(main).map(({ exerciseId }) => searchTextOf(exerciseOf(exerciseId)));
  return [title, focus, ...main.map(({ format }) => FORMAT_LABELS[format]), ...exercises].join('|');
}

/** Those whose name, focus, formats or main exercises hold every word of the query. */
export function searchWorkouts(workouts: readonly Workout[], query: string): readonly Workout[] {
  if (query.trim() === '') return workouts;
  const matches = matcherFor(query);
  return workouts.filter((workout) => matches(searchText(workout)));
}

/** Its scores, or else the time that it took. */
export function resultText({ scores, activeSec }: LogSummary): string {
  return scores.length > 0 ? scores.map(scoreText).join(', ') : clockText(activeSec);
}

/** A line on each workout's latest log, by workout id. `logs` are newest first. */
export function lastResults(logs: readonly LogSummary[]): Map<string, string> {
  const results = new Map<string, string>();
  for (const log of logs) {
    if (!results.has(log.workoutId))
      results.set(log.workoutId, `${resultText(log)} on ${shortDay(log.localDate)}`);
  }
  return results;
}

/** "30 min · Strength · Beginner". */
export function summaryLine({ estDurationMin, focus, level }: WorkoutBody): string {
  return [`${estDurationMin} min`, capitalised(focus), capitalised(level)].join(' · ');
}
