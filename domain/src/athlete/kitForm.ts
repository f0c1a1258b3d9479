import { type Kit } from '../model/profile';
import { type EquipmentId, type Units } from '../model/vocabulary';
import { ownedCount, withWeightStepped } from './ownedWeights';
import { loadProblem } from './profileForm';

/** A kit in a form, with the weights that are typed and not yet added. */
export type KitDraft = Kit & { typedKg?: Partial<Record<EquipmentId, number>> };

export function withTypedWeight(kit: KitDraft, equipment: EquipmentId, kg?: number): KitDraft {
  return { ...kit, typedKg: { ...kit.typedKg, [equipment]: kg } };
}

export function typedWeightProblem(
  kit: KitDraft,
  units: Units,
  equipment: readonly EquipmentId[] = kit.equipment,
): string | undefined {
  const typed = equipment.flatMap((id) => kit.typedKg?.[id] ?? []);
  return typed.map((kg) => loadProblem(kg, units)).find(Boolean);
}

export function withTypedWeightAdded(kit: KitDraft, equipment: EquipmentId): KitDraft {
  const kg = kit.typedKg?.[equipment];
  const isNew = kg !== undefined && ownedCount(kit, equipment, kg) === 0;
  return withTypedWeight(isNew ? withWeightStepped(kit, equipment, kg) : kit, equipment);
}

/** A typed weight belongs to the kit, whether or not Add was pressed. */
export function finishedKit(draft: KitDraft): Kit {
  const { id, name, equipment, weightsKg } = draft.equipment.reduce(withTypedWeightAdded, draft);
  return { id, name: name.trim(), equipment, weightsKg };
}
