import { kitsOf } from '../athlete/kits';
import { canDo } from '../athlete/loads';
import { isRuledOut } from '../athlete/ruledOut';
import { type Trainee } from '../athlete/trainee';
import { type Exercise } from '../model/exercise';
import { type Division } from '../model/plan';
import { type Kit } from '../model/profile';
import { LEVELS } from '../model/vocabulary';

/** Who trains, with what, for which race. */
export interface Setting {
  trainee: Trainee;
  kit: Kit;
  division: Division;
  /** The pace of runs in the race zone. Without it, the athlete's race pace of today. */
  racePaceSecPerKm?: number;
  /** A limit for this workout alone, such as sparing tired legs. */
  allows?: (exercise: Exercise) => boolean;
}

/** A quiet home still has its door and the machines that were bought for it. A kit with a sled is no home. */
function disturbsHome({ quiet, pattern, equipment }: Exercise, { trainee, kit }: Setting): boolean {
  if (!trainee.quiet || quiet) return false;
  const isRunOrMachine = pattern === 'cardio' && !!equipment && equipment !== 'jump_rope';
  return !isRunOrMachine && kit.id === kitsOf(trainee)[0].id && !kit.equipment.includes('sled');
}

/** Whether this athlete can and will do the exercise with this kit, loads aside. */
export function isWithinReach(exercise: Exercise, setting: Setting): boolean {
  const { trainee, kit, allows } = setting;
  return (
    canDo(exercise, kit) &&
    LEVELS.indexOf(exercise.minLevel) <= LEVELS.indexOf(trainee.level) &&
    !isRuledOut(exercise, trainee) &&
    !disturbsHome(exercise, setting) &&
    (allows?.(exercise) ?? true)
  );
}
