import { answered } from '../athlete/profileForm';
import { type Profile } from '../model/profile';
import { type PlanInputs } from './inputs';
import { withWrites } from './writes';

/** The inputs as they will be once a form's answers are saved. A new goal replaces a saved pace plan. */
export function withDraft(inputs: PlanInputs, draft: Profile): PlanInputs {
  const { profile, trainee, today } = inputs;
  const record = answered({ ...profile, goalSec: trainee.goalSec }, draft, today);
  const pacePlan = draft.goalSec === trainee.goalSec ? inputs.pacePlan : {};
  return withWrites(
    { ...inputs, pacePlan },
    { bookkeeping: [], facts: [{ type: 'profile', record }] },
  );
}
