import { type Kit } from '../model/profile';
import { type EquipmentId } from '../model/vocabulary';

/** Kit that comes in fixed weights. A barbell or a sled takes plates, so its loads are not listed. */
export const FIXED_WEIGHT_KIT: readonly EquipmentId[] = [
  'kettlebell',
  'dumbbell',
  'wall_ball',
  'sandbag',
];

/** How many of one weight each tap steps through. Dumbbells mostly come in pairs; a second ball or bag adds nothing. */
function countsOf(equipment: EquipmentId): readonly number[] {
  if (equipment === 'dumbbell') return [0, 2, 1];
  return equipment === 'kettlebell' ? [0, 1, 2] : [0, 1];
}

export function ownedCount(kit: Kit, equipment: EquipmentId, kg: number): number {
  return kit.weightsKg[equipment]?.filter((owned) => owned === kg).length ?? 0;
}

/** Steps one weight on to its next count, and from the last back to none. */
export function withWeightStepped(kit: Kit, equipment: EquipmentId, kg: number): Kit {
  const counts = countsOf(equipment);
  const next = counts[counts.indexOf(ownedCount(kit, equipment, kg)) + 1] ?? 0;
  const others = kit.weightsKg[equipment]?.filter((owned) => owned !== kg) ?? [];
  const weightsKg = [...others, ...Array<number>(next).fill(kg)].sort((a, b) => a - b);
  return { ...kit, weightsKg: { ...kit.weightsKg, [equipment]: weightsKg } };
}
