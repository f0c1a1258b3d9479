import type { PlanEnrollment } from '../../model/plan';
import type { WorkoutSpec } from '../../model/workoutSpec';
import { isTest, TAPER } from '../../program/coachingLimits';
import { eased, withDoses, withLoads, withRounds } from '../../program/rescale';
import { EASIER_VOLUME } from '../../workout/easier';
import { attempt, type Draft } from './draft';

export type Adjustment = NonNullable<PlanEnrollment['adjustedWeeks']>[number];

/** About 10% more minutes in all, which leaves room under the growth rule. */
const HARDER = { rounds: 1.2, dose: 1.15, load: 1.05 };

/** A session that already fills the athlete's time can only get heavier. */
const HEAVIER_IN_THE_SAME_TIME = 1.1;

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

const isLong = ({ session }: Draft): boolean => session.spec?.long === true;

/** The same weekday finds the same kit and rest around it. If the days have changed, like takes the place of like. */
const PAIRINGS: readonly ((draft: Draft, earlier: Draft) => boolean)[] = [
  (draft, earlier) => earlier.daysOut === draft.daysOut + 7 && isLong(draft) === isLong(earlier),
  (draft, earlier) => isLong(draft) && isLong(earlier),
  (draft, earlier) => draft.session.hard && earlier.session.hard,
  (draft, earlier) => !isLong(draft) && !isLong(earlier),
];

/** Gives a week's open sessions those of the week before, apart from any that it already holds. */
function repeat(open: readonly Draft[], drafts: readonly Draft[], week: number): void {
  const staying = drafts.filter((draft) => draft.session.week === week && !open.includes(draft));
  const held = new Set(staying.map(({ session }) => session.spec?.family));
  const models = new Set(
    drafts.filter(
      (draft) =>
        draft.session.week === week - 1 &&
        isAdjustable(draft) &&
        !held.has(draft.session.spec?.family),
    ),
  );
  const waiting = new Set(open);
  for (const pairs of PAIRINGS)
    for (const draft of waiting) {
      const model = [...models].find((earlier) => pairs(draft, earlier));
      if (!model?.session.spec) continue;
      draft.rewrite(model.session.spec);
      draft.change({ budgetMin: model.session.budgetMin });
      models.delete(model);
      waiting.delete(draft);
    }
}

function makeEasier(draft: Draft, spec: WorkoutSpec): void {
  const shorterMin = Math.round(draft.minutes * EASIER_VOLUME);
  draft.rewrite(eased(spec));
  draft.limitTo(shorterMin);
}

/** More reps add little time where most of it is rest, so a block of several rounds gains rounds. */
function harder(spec: WorkoutSpec): WorkoutSpec {
  const longer = withDoses(spec, HARDER.dose).blocks;
  const blocks = withRounds(spec, HARDER.rounds).blocks.map((block, index) => {
    const { rounds, timeCapSec } = spec.blocks[index] ?? block;
    const gained = block.rounds !== rounds || block.timeCapSec !== timeCapSec;
    return gained ? block : (longer[index] ?? block);
  });
  return withLoads({ ...spec, blocks }, HARDER.load);
}

function makeHarder(draft: Draft, spec: WorkoutSpec): void {
  const { minutes, session } = draft;
  const grew = attempt([draft], () => {
    draft.rewrite(harder(spec));
    draft.change({ budgetMin: session.budgetMin && Math.round(session.budgetMin * HARDER.dose) });
    return draft.minutes > minutes;
  });
  if (!grew) draft.rewrite(withLoads(spec, HEAVIER_IN_THE_SAME_TIME));
}

export function adjust(
  drafts: readonly Draft[],
  { week, change }: Adjustment,
  among = drafts,
): void {
  const open = adjustableIn(among, week);
  if (change === 'repeat') return repeat(open, drafts, week);
  for (const draft of open)
    if (draft.openSpec) (change === 'easier' ? makeEasier : makeHarder)(draft, draft.openSpec);
}
