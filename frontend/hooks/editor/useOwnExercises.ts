import { exerciseOf } from '@hyrox/domain/catalog/exercises';
import { ownExerciseId } from '@hyrox/domain/catalog/ownExercises';
import { type Exercise } from '@hyrox/domain/model/exercise';
import { MAX_OWN_EXERCISES } from '@hyrox/domain/model/limits';
import { Refusal } from '@hyrox/domain/model/origin';
import { type OwnExercise } from '@hyrox/domain/model/profile';
import { useProfile } from '@/hooks/profile/useProfile';
import { editProfile } from '@/store/profile';
import { attempt } from '@/utils/feedback';

/** The name is part of the exercise's id, which has a limit of its own. */
export const MAX_OWN_NAME_LENGTH = 60;

interface OwnExercises {
  exercises: Exercise[];
  add: (name: string, measure: Exercise['measure'], onAdded: (added: Exercise) => void) => unknown;
  /** Takes it off the list. Workouts and logs that hold it keep it. */
  forget: (exercise: Exercise) => unknown;
}

function withOwn(id: string, added?: OwnExercise): Promise<unknown> {
  return editProfile((profile) => {
    const others = (profile.ownExercises ?? []).filter((own) => own.id !== id);
    if (added && others.length >= MAX_OWN_EXERCISES)
      throw new Refusal(
        `You can keep ${MAX_OWN_EXERCISES} exercises of your own. Forget one first.`,
      );
    return { ...profile, ownExercises: added ? [...others, added] : others };
  });
}

export function useOwnExercises(): OwnExercises {
  const { ownExercises = [] } = useProfile();
  return {
    exercises: ownExercises.map(({ id }) => exerciseOf(id)),
    add: async (name, measure, onAdded) => {
      const id = ownExerciseId(name, measure);
      if (await attempt(() => withOwn(id, { id, name, measure }))) onAdded(exerciseOf(id));
    },
    forget: ({ id }) => attempt(() => withOwn(id)),
  };
}
