import type { Exercise } from '../model/exercise';
import { EQUIPMENT_LABELS } from '../text/labels';
import { searchForm } from '../text/words';
import { EXERCISES } from './exercises';
import { OTHER_NAMES } from './otherNames';
import { isOwnExercise } from './ownExercises';

const singular = (word: string): string => word.replace(/(?<=ch|sh|ss|x)es$|(?<=.[^s])s$/, '');

/** Without signs or plurals, so that "Push-ups", "push up" and "pushup" all join up alike. */
const wordsOf = (text: string): string[] =>
  searchForm(text)
    .replace(/['’]/g, '')
    .split(/[\s-]+/)
    .map(singular);

const joined = (text: string): string => wordsOf(text).join('');

/** A test of whether a text holds every word typed, however it is spaced, hyphenated or pluralised. */
export function matcherFor(query: string): (text: string) => boolean {
  const words = wordsOf(query);
  return (text) => {
    // Both forms, since "farmerscarry" keeps a plural inside it and "farmer carry" does not.
    const searched = `${joined(text)}|${searchForm(text).replace(/[\s'’-]/g, '')}`;
    return words.every((word) => searched.includes(word));
  };
}

export const equipmentText = ({ id, equipment }: Exercise): string => {
  if (isOwnExercise(id)) return 'Your own';
  return equipment ? EQUIPMENT_LABELS[equipment] : 'Bodyweight';
};

const namesOf = ({ id, name }: Exercise): string[] => [name, ...(OTHER_NAMES[id] ?? [])];

/** All that an exercise is found by. Ids hold the short forms that athletes type, such as "kb" and "db". */
export const searchTextOf = (exercise: Exercise): string =>
  isOwnExercise(exercise.id)
    ? exercise.name
    : [...namesOf(exercise), equipmentText(exercise), exercise.id].join(' | ');

/** Exercises that hold every word typed: first the one called just that, then those named for it. */
export function searchExercises(query: string, own: readonly Exercise[] = []): Exercise[] {
  const matches = matcherFor(query);
  const typed = joined(query);
  const found = [...own, ...EXERCISES].filter((exercise) => matches(searchTextOf(exercise)));
  const calledThat = found.filter((one) => namesOf(one).some((name) => joined(name) === typed));
  const namedForIt = found.filter(({ name }) => matches(name));
  return [...new Set([...calledThat, ...namedForIt, ...found])];
}
