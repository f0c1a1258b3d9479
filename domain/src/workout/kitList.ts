import { loadText } from '../athlete/units';
import { exerciseOf } from '../catalog/exercises';
import { type EquipmentId, type Units } from '../model/vocabulary';
import { type Block } from '../model/workout';
import { EQUIPMENT_LABELS } from '../text/labels';

/** What to fetch before starting, in order of use: "Kettlebell 12 kg, 2 × 16 kg". */
export function kitToGather(blocks: readonly Block[], units: Units): string[] {
  const needed = new Map<EquipmentId, Map<number, number>>();
  for (const { items } of blocks) {
    for (const { exerciseId, loadKg } of items) {
      const { equipment, grip } = exerciseOf(exerciseId);
      if (!equipment || equipment === 'running_space') continue;
      const counts = needed.get(equipment) ?? new Map<number, number>();
      needed.set(equipment, counts);
      if (loadKg) counts.set(loadKg, grip === 'pair' ? 2 : (counts.get(loadKg) ?? 1));
    }
  }
  return [...needed].map(([equipment, counts]) => {
    const weights = [...counts]
      .sort(([a], [b]) => a - b)
      .map(([kg, count]) => `${count > 1 ? '2 × ' : ''}${loadText(kg, units)}`);
    return `${EQUIPMENT_LABELS[equipment]} ${weights.join(', ')}`.trim();
  });
}

/** The list as one text, in which no line breaks between a weight and its unit. */
export const kitLine = (kit: readonly string[]): string =>
  kit.join(' · ').replace(/(\d|×) (?!·)/g, '$1\u00a0');
