import { EXERCISES } from '../catalog/exercises';
import { type Exercise } from '../model/exercise';

const isBookendOnly = ({ uses }: Exercise): boolean =>
  uses.every((use) => use === 'warmup' || use === 'cooldown' || use === 'easy');

function likeness(planned: Exercise, other: Exercise): number {
  const mainUse = planned.uses[0];
  return (
    (other.movement === planned.movement ? 4 : 0) +
    (mainUse && other.uses.includes(mainUse) ? 3 : 0) +
    (Boolean(other.baseKg) === Boolean(planned.baseKg) ? 2 : 0) +
    (planned.uses.includes('circuit') && other.uses.includes('circuit') ? 1 : 0) +
    (other.equipment === planned.equipment ? 0.5 : 0) +
    (other.perSide === planned.perSide ? 0.5 : 0)
  );
}

const rankings = new Map<string, readonly Exercise[]>();

/** The other exercises of the same movement pattern, most alike first. Race stations are not among them. */
export function similarExercises(planned: Exercise): readonly Exercise[] {
  let ranked = rankings.get(planned.id);
  if (!ranked) {
    ranked = EXERCISES.filter(
      (other) =>
        other.pattern === planned.pattern &&
        other.id !== planned.id &&
        !other.station &&
        (isBookendOnly(planned) || !isBookendOnly(other)),
    ).sort((a, b) => likeness(planned, b) - likeness(planned, a));
    rankings.set(planned.id, ranked);
  }
  return ranked;
}
