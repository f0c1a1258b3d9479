import type { Block } from '../../model/workout';
import { HARD_RPE } from '../../workout/targets';
import { ENDURANCE_RECIPES } from './endurance';
import { FOR_TIME_RECIPES } from './forTime';
import { type Effort, type Recipe } from './recipe';
import { STAMINA_RECIPES } from './stamina';
import { STRENGTH_RECIPES } from './strength';

export const RECIPES: readonly Recipe[] = [
  ...STRENGTH_RECIPES,
  ...STAMINA_RECIPES,
  ...FOR_TIME_RECIPES,
  ...ENDURANCE_RECIPES,
];

const CONDITIONING_RPE: Record<Effort, number> = { hard: HARD_RPE, steady: 6, easy: 4 };
/** A set is rated by the reps left in reserve, so it reads higher than breathing work that tires as much. */
const LIFTING_RPE: Record<Effort, number> = { hard: HARD_RPE, steady: 7, easy: 5 };

export function rpeOf({ format }: Recipe, effort: Effort): number {
  return (format === 'straight' ? LIFTING_RPE : CONDITIONING_RPE)[effort];
}

/** A block without any rated item, as after a hand edit, counts as steady. */
export function effortOf({ items }: Block): Effort {
  const rpe = Math.max(...items.map((item) => item.rpe ?? 0)) || CONDITIONING_RPE.steady;
  if (rpe >= CONDITIONING_RPE.hard) return 'hard';
  return rpe >= CONDITIONING_RPE.steady ? 'steady' : 'easy';
}

/** The recipe that a block came from or, after a hand edit, the nearest one. */
export function recipeOf(block: Block): Recipe | undefined {
  const alike = RECIPES.filter(({ format }) => format === block.format);
  return (
    alike.find(({ title }) => title === block.title) ??
    alike.find(({ kind, efforts }) => kind !== 'power' && efforts.includes(effortOf(block)))
  );
}
