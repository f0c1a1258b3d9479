import { z } from 'zod';
import {
  EQUIPMENT_IDS,
  EXERCISE_CATEGORIES,
  JOINTS,
  LEVELS,
  PATTERNS,
  RACE_PARTS,
  STATION_IDS,
  MEASURES,
} from './vocabulary';

export const exerciseSchema = z.object({
  id: z.string(),
  name: z.string(),
  category: z.enum(EXERCISE_CATEGORIES),
  equipment: z.enum(EQUIPMENT_IDS).optional(),
  pattern: z.enum(PATTERNS),
  /** Its family, such as `burpee` or `swing`. Versions of one movement share a rep cap and never share a block. */
  movement: z.string(),
  /**
   * The jobs it can do in a generated workout. A `lift` is worth straight sets, a `circuit` move
   * stays safe when tired, an `engine` can be held for many minutes, and `easy` work allows talking.
   */
  uses: z.array(
    z.enum(['warmup', 'power', 'lift', 'accessory', 'circuit', 'engine', 'easy', 'cooldown']),
  ),
  /** Set when this exercise is that race station. */
  station: z.enum(STATION_IDS).optional(),
  /** The parts of the race that it helps. */
  serves: z.array(z.enum(RACE_PARTS)),
  /** Makes no noise and fits on a mat. */
  quiet: z.boolean(),
  /** Both feet leave the floor, again and again. Such work shares one cap on impact. */
  jumps: z.boolean().optional(),
  minLevel: z.enum(LEVELS),
  /** An easy version, chosen for hard work past beginner level only when nothing better fits. */
  gentle: z.boolean().optional(),
  /**
   * The joints that it loads, for athletes who spare one. Knees: jumps, kneeling, sharp turns and deep
   * bends, but not plain running, which athletes are asked about apart. Shoulders: pressing, hanging,
   * reaching overhead and weight on the arms. Back: hinging, curling, twisting and a load on the spine.
   */
  stresses: z.array(z.enum(JOINTS)),
  /** What `dose` counts: the Item field that carries its target. */
  measure: z.enum(MEASURES),
  /** One set for an intermediate athlete. Reps count both sides together. */
  dose: z.number().positive(),
  /** Seconds for one rep or metre at an intermediate's working speed; 1 for timed work. */
  secPerUnit: z.number().positive(),
  /** Done on each side in turn, so its reps are even. */
  perSide: z.boolean().optional(),
  /** The intermediate base for one implement. Absent for unloaded work. */
  baseKg: z.object({ women: z.number(), men: z.number() }).optional(),
  /** How the load is held: `pair` needs two implements of one weight. */
  grip: z.enum(['one_hand', 'two_hands', 'pair']).optional(),
  instructions: z.string(),
  cues: z.tuple([z.string(), z.string()]),
  /** How to scale it, in words. */
  easier: z.string(),
  harder: z.string(),
});
export type Exercise = z.infer<typeof exerciseSchema>;
