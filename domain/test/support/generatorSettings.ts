import type { Kit } from '../../src/model/profile';
import {
  EQUIPMENT_IDS,
  type EquipmentId,
  LEVELS,
  SEXES,
  TRAINING_FOCUSES,
} from '../../src/model/vocabulary';
import { type Random, seededRandom } from '../../src/generator/random';
import { type GeneratorRequest } from '../../src/generator/request';

const SPEC_KIT: readonly EquipmentId[] = [
  'running_space',
  'sled',
  'ski_erg',
  'rower',
  'kettlebell',
];
const DURATIONS_MIN = Array.from({ length: 17 }, (_, step) => 10 + 5 * step);
const HOME_WEIGHTS_KG = { kettlebell: [8, 12, 16, 20, 24, 32], dumbbell: [5, 8, 10, 15, 20] };

export const kitOf = (
  equipment: readonly EquipmentId[],
  weightsKg: Kit['weightsKg'] = {},
): Kit => ({
  id: 'kit',
  name: 'Kit',
  equipment: [...equipment],
  weightsKg,
});

/** An intermediate woman with no kit, for half an hour of stamina. */
export const requestOf = (fields: Partial<GeneratorRequest> = {}): GeneratorRequest => ({
  trainee: { level: 'intermediate', sex: 'women', units: 'metric' },
  kit: kitOf([]),
  durationMin: 30,
  focus: 'stamina',
  seed: 1,
  ...fields,
});

/** The 32 subsets of running space, sled, SkiErg, rower and kettlebell. */
export const SUBSET_KITS = Array.from({ length: 32 }, (_, bits) =>
  kitOf(SPEC_KIT.filter((_, index) => bits & (1 << index))),
);

/** Up to three owned weights, which may hold a pair; none stands for a full rack. */
function someOf(weightsKg: readonly number[], random: Random): number[] {
  return Array.from(
    { length: Math.floor(random() * 4) },
    () => weightsKg[Math.floor(random() * weightsKg.length)] ?? 0,
  );
}

export function randomKits(count: number): Kit[] {
  const random = seededRandom(count);
  return Array.from({ length: count }, () => {
    const chance = 0.1 + random() * 0.7;
    return kitOf(
      EQUIPMENT_IDS.filter(() => random() < chance),
      {
        kettlebell: someOf(HOME_WEIGHTS_KG.kettlebell, random),
        dumbbell: someOf(HOME_WEIGHTS_KG.dumbbell, random),
      },
    );
  });
}

/** Every kit × duration × level × focus × load set. Every other kit counts in pounds. */
export function settingsFor(kits: readonly Kit[]): GeneratorRequest[] {
  return kits.flatMap((kit, index) =>
    DURATIONS_MIN.flatMap((durationMin) =>
      LEVELS.flatMap((level) =>
        TRAINING_FOCUSES.flatMap((focus) =>
          SEXES.map((sex) =>
            requestOf({
              kit,
              durationMin,
              focus,
              trainee: { level, sex, units: index % 2 ? 'imperial' : 'metric' },
            }),
          ),
        ),
      ),
    ),
  );
}
