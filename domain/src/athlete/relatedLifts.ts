import { exerciseOf } from '../catalog/exercises';
import { median } from '../model/arithmetic';
import { type Exercise } from '../model/exercise';
import { type Answers } from './answers';
import { usualOneRepMaxKg } from './levels';

type Lifts = Readonly<Record<string, { oneRepMaxKg: number; known: boolean }>>;

const muscleOf = ({ pattern }: Exercise): string => (pattern === 'lunge' ? 'squat' : pattern);

/** Strength in other muscles, or in a lift set against skill and speed, carries over about half. */
const PART_CARRY_OVER = 0.5;

/**
 * A lift that the athlete has not shown, from those they have: as far above or below an
 * intermediate's as its relatives are. With none, their level's.
 */
export function relatedOneRepMaxKg(
  exercise: Exercise,
  { level, sex }: Answers,
  lifts: Lifts,
): { oneRepMaxKg: number; known: boolean } | undefined {
  const levelKg = usualOneRepMaxKg(exercise, { level, sex });
  const baseKg = usualOneRepMaxKg(exercise, { level: 'intermediate', sex });
  if (levelKg === undefined || baseKg === undefined) return undefined;
  const shown = Object.entries(lifts).flatMap(([id, { oneRepMaxKg, known }]) => {
    const other = exerciseOf(id);
    const usualKg = known && usualOneRepMaxKg(other, { level: 'intermediate', sex });
    return usualKg ? { other, kg: (baseKg * oneRepMaxKg) / usualKg } : [];
  });
  if (shown.length === 0) return { oneRepMaxKg: levelKg, known: false };
  const kin = shown.filter(({ other }) => muscleOf(other) === muscleOf(exercise));
  if (kin.length > 0 && exercise.uses.includes('lift'))
    return { oneRepMaxKg: median(kin.map(({ kg }) => kg)), known: true };
  const carried = (median(shown.map(({ kg }) => kg)) / levelKg) ** PART_CARRY_OVER;
  return { oneRepMaxKg: levelKg * carried, known: true };
}
