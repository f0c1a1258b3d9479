import type { Exercise } from '../model/exercise';
import { EQUIPMENT_LABELS } from '../text/labels';
import { searchForm } from '../text/words';
import { EXERCISES } from './exercises';

/** "Push-ups", "push up" and "pushup" all read alike. */
const squeezed = (text: string): string => searchForm(text).replace(/[\s'’-]/g, '');
const singular = (word: string): string => word.replace(/(?<=..)s$/, '');

export const equipmentText = ({ equipment }: Exercise): string =>
  equipment ? EQUIPMENT_LABELS[equipment] : 'Bodyweight';

/** Exercises whose name or kit holds every word typed, those named for it first. */
export function searchExercises(query: string): Exercise[] {
  const words = query.split(/\s+/).map((word) => singular(squeezed(word)));
  const holdsAll = (text: string): boolean => words.every((word) => squeezed(text).includes(word));
  // Ids hold the short forms that athletes type, such as "kb" and "db".
  const found = EXERCISES.filter((one) => holdsAll(`${one.name}|${equipmentText(one)}|${one.id}`));
  return [
    ...found.filter(({ name }) => holdsAll(name)),
    ...found.filter(({ name }) => !holdsAll(name)),
  ];
}
