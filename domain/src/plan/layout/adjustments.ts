import type { PlanEnrollment } from '../../model/plan';
import { isTest, TAPER } from '../../program/coachingLimits';
import { eased, withDoses, withLoads } from '../../program/rescale';
import { EASIER_VOLUME } from '../../workout/easier';
import type { Draft } from './draft';

export type Adjustment = NonNullable<PlanEnrollment['adjustedWeeks']>[number];

const HARDER = { dose: 1.1, load: 1.05 };

/** Tests, the taper and the way back from time off stay as they are. */
function isAdjustable({ session, daysOut }: Draft): boolean {
  return (
    !isTest(session) && session.phase !== 'taper' && daysOut > TAPER.days && !session.returnShare
  );
}

export function adjustableIn(drafts: readonly Draft[], week: number): Draft[] {
  return drafts.filter(
    (draft) => draft.session.week === week && draft.openSpec && isAdjustable(draft),
  );
}

/** The session of a week earlier, so that it finds the same kit and the same rest around it. */
function repeat(draft: Draft, drafts: readonly Draft[]): void {
  const earlier = drafts.find(
    (other) => other.daysOut === draft.daysOut + 7 && isAdjustable(other),
  )?.session;
  if (!earlier?.spec) return;
  draft.rewrite(earlier.spec);
  draft.change({ budgetMin: earlier.budgetMin });
}

export function adjust(
  drafts: readonly Draft[],
  { week, change }: Adjustment,
  among = drafts,
): void {
  for (const draft of adjustableIn(among, week)) {
    const {
      openSpec: spec,
      session: { budgetMin },
    } = draft;
    if (!spec) continue;
    if (change === 'repeat') repeat(draft, drafts);
    else if (change === 'easier') {
      const shorterMin = Math.round(draft.minutes * EASIER_VOLUME);
      draft.rewrite(eased(spec));
      draft.limitTo(shorterMin);
    } else {
      draft.rewrite(withLoads(withDoses(spec, HARDER.dose), HARDER.load));
      draft.change({ budgetMin: budgetMin && Math.round(budgetMin * HARDER.dose) });
    }
  }
}
