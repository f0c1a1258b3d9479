import { findExercise } from '../catalog/exercises';
import type { ProgramTemplate } from '../model/program';
import { MAX_RACE_LOAD_SHARE } from '../model/threads';
import type { ItemSpec, WorkoutSpec } from '../model/workoutSpec';
import { itemsOf } from '../workout/items';
import { countOf } from '../text/words';
import { validateWorkout } from '../workout/validate';

function miscountedWeeks({ sessions, weeks, sessionsPerWeek }: ProgramTemplate): string[] {
  const lastWeek = Math.max(weeks, ...sessions.map(({ week }) => week));
  return Array.from({ length: lastWeek }, (_, index) => {
    const count = sessions.filter(({ week }) => week === index + 1).length;
    const expected = index < weeks ? sessionsPerWeek : 0;
    return count === expected
      ? []
      : `Week ${index + 1} has ${countOf(count, 'session')}, and should have ${expected}.`;
  }).flat();
}

function itemFaults({ exerciseId, raceLoadShare = 0 }: ItemSpec): string[] {
  if (!findExercise(exerciseId)) return [`There is no exercise "${exerciseId}".`];
  if (raceLoadShare <= MAX_RACE_LOAD_SHARE) return [];
  return [
    `raceLoadShare is ${raceLoadShare} for ${exerciseId}, and can be at most ${MAX_RACE_LOAD_SHARE}. Write 0.75 for 75%.`,
  ];
}

function specFaults({ title, focus, blocks }: WorkoutSpec): string[] {
  const asWritten = validateWorkout({
    title,
    focus,
    level: 'intermediate',
    estDurationMin: 0,
    blocks: blocks.map((block, order) => ({ ...block, order, role: 'main' })),
  });
  return [
    ...blocks.flatMap(({ items }) => items.flatMap(itemFaults)),
    ...asWritten.map(({ message }) => message),
  ];
}

function threadFaults({ threads }: ProgramTemplate): string[] {
  if (!threads) return [];
  const { squat, hinge, circuits, accessories } = threads;
  return [squat, hinge, ...itemsOf([...circuits, ...accessories])]
    .flatMap(itemFaults)
    .map((fault) => `Threads: ${fault}`);
}

/** Why a program must not be offered, in sentences for its editor. Quick, since the server asks. */
export function templateFaults(template: ProgramTemplate): string[] {
  const { sessions, baseSessions = [] } = template;
  const inSessions = [...sessions, ...baseSessions].flatMap(
    ({ week, day, workoutSpec, aloneSpec }) =>
      [workoutSpec, ...(aloneSpec ? [aloneSpec] : [])]
        .flatMap(specFaults)
        .map((fault) => `Week ${week}, day ${day}: ${fault}`),
  );
  return [...miscountedWeeks(template), ...inSessions, ...threadFaults(template)];
}
