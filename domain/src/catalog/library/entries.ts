import type { Exercise } from '../../model/exercise';
import { type EquipmentId, type ExerciseCategory } from '../../model/vocabulary';

type Work = Pick<Exercise, 'measure' | 'dose' | 'secPerUnit'>;
type Load = Pick<Exercise, 'baseKg' | 'grip'>;
type Defaulted = 'quiet' | 'minLevel';
type Entry = Omit<Exercise, 'category' | 'equipment' | Defaulted> &
  Partial<Pick<Exercise, Defaulted>>;

/** Exercises that share a piece of kit. Each is quiet and open to beginners unless it says otherwise. */
export function entries(
  category: ExerciseCategory,
  equipment: EquipmentId | undefined,
  rows: Entry[],
): Exercise[] {
  // Every field is set, in one order: a JavaScript engine reads objects of one shape much faster.
  return rows.map(
    (row) =>
      ({
        id: row.id,
        name: row.name,
        category,
        equipment,
        pattern: row.pattern,
        movement: row.movement,
        uses: row.uses,
        station: row.station,
        serves: row.serves,
        quiet: row.quiet ?? true,
        jumps: row.jumps,
        minLevel: row.minLevel ?? 'beginner',
        gentle: row.gentle,
        stresses: row.stresses,
        measure: row.measure,
        dose: row.dose,
        secPerUnit: row.secPerUnit,
        perSide: row.perSide,
        baseKg: row.baseKg,
        grip: row.grip,
        instructions: row.instructions,
        cues: row.cues,
        easier: row.easier,
        harder: row.harder,
      }) satisfies Record<keyof Exercise, unknown>,
  );
}

export const reps = (dose: number, secPerUnit: number): Work => ({
  measure: 'reps',
  dose,
  secPerUnit,
});
export const metres = (dose: number, secPerUnit: number): Work => ({
  measure: 'distanceM',
  dose,
  secPerUnit,
});
export const seconds = (dose: number): Work => ({ measure: 'durationSec', dose, secPerUnit: 1 });

const heldIn =
  (grip: Exercise['grip']) =>
  (women: number, men: number): Load => ({ grip, baseKg: { women, men } });

/** Each takes the intermediate base for one implement, in kilograms: women's, then men's. */
export const oneHand = heldIn('one_hand');
export const twoHands = heldIn('two_hands');
export const pair = heldIn('pair');
