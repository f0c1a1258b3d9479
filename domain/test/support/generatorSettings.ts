import { traineeOf } from '../../src/athlete/trainee';
import { exerciseOf } from '../../src/catalog/exercises';
import { oneOf, seededRandom } from '../../src/generator/random';
import { type GeneratorRequest } from '../../src/generator/request';
import { DURATION_MIN } from '../../src/model/limits';
import { type Kit } from '../../src/model/profile';
import { EQUIPMENT_IDS, LEVELS, SEXES, TRAINING_FOCUSES } from '../../src/model/vocabulary';
import { type WorkoutBody, workoutBodySchema } from '../../src/model/workout';
import { itemsOf, mainBlocksOf } from '../../src/workout/items';
import { validateWorkout } from '../../src/workout/validate';

const ODD_WEIGHTS: readonly Kit['weightsKg'][] = [
  {},
  {},
  { kettlebell: [12], dumbbell: [5, 5], sandbag: [10], wall_ball: [4] },
  { kettlebell: [16, 24], dumbbell: [7, 7, 12.5, 22.5, 22.5], sandbag: [20], wall_ball: [6] },
  { kettlebell: [32], dumbbell: [20], sandbag: [30], wall_ball: [9] },
];
/** How much of the equipment a kit has. */
const FULLNESS = [0, 0.1, 0.1, 0.25, 0.5, 1];

/** Requests of every kit, length, level, focus and style. */
export function randomRequests(count: number, seed: number): GeneratorRequest[] {
  const random = seededRandom(seed);
  const any = <T>(options: readonly T[]): T => oneOf(options, random) as T;
  const { min, max, step } = DURATION_MIN;
  return Array.from({ length: count }, () => {
    const fullness = any(FULLNESS);
    const equipment = EQUIPMENT_IDS.filter(() => random() < fullness);
    return {
      trainee: traineeOf(
        { level: any(LEVELS), sex: any(SEXES), units: 'metric' },
        [],
        '2027-01-11',
      ),
      kit: { id: 'kit', name: 'Kit', equipment, weightsKg: any(ODD_WEIGHTS) },
      durationMin: min + step * Math.floor((random() * (max - min + step)) / step),
      focus: any(TRAINING_FOCUSES),
      style: any([undefined, undefined, 'race', 'partner'] as const),
      seed: Math.floor(random() * 1e6),
    };
  });
}

export const PROMISES = ['valid', 'on kit', 'on time', 'within three main blocks'] as const;

/** The promises that a generated workout breaks. */
export function brokenPromises(
  workout: WorkoutBody,
  { kit, durationMin }: GeneratorRequest,
): string[] {
  const kept: Record<(typeof PROMISES)[number], boolean> = {
    valid: workoutBodySchema.safeParse(workout).success && validateWorkout(workout).length === 0,
    'on kit': itemsOf(workout.blocks).every(({ exerciseId, loadKg = 0 }) => {
      const { equipment } = exerciseOf(exerciseId);
      const owned = equipment && kit.weightsKg[equipment];
      return (
        !equipment || (kit.equipment.includes(equipment) && (!owned || owned.includes(loadKg)))
      );
    }),
    'on time': Math.abs(workout.estDurationMin - durationMin) <= durationMin / 10,
    'within three main blocks': mainBlocksOf(workout).length <= 3,
  };
  return PROMISES.filter((promise) => !kept[promise]);
}
