import { isWithin, MIN_VARIETY } from '../../program/coachingLimits';
import { withDoses, withRests } from '../../program/rescale';
import { shouldVary, workOf } from '../../program/variety';
import { itemsOf } from '../../workout/items';
import { attempt, counted, type Draft } from './draft';

/** Steps forward come first: less rest, then more work. */
const REST_SHARES = [1, 0.85, 0.7, 0.55, 0.4];
const DOSE_SHARES = [1, 1.15, 1.3, 0.85, 0.7];

/** The minutes that a variation may lose: none if it can be helped. */
const SLACK_MIN = [0, 2];

const exercisesOf = ({ main }: Draft): string =>
  itemsOf(main)
    .map(({ exerciseId }) => exerciseId)
    .join();

/** Only into a session of the same exercises and about the same minutes, so that no other rule is disturbed. */
function vary(draft: Draft, known: ReadonlySet<string>): void {
  const { openSpec: spec, minutes } = draft;
  const exercises = exercisesOf(draft);
  if (!spec || spec.kind === 'simulation') return;
  const isNew = (doseShare: number, restShare: number, slackMin: number): boolean =>
    attempt([draft], () => {
      draft.rewrite(withRests(withDoses(spec, doseShare), restShare));
      return (
        isWithin(minutes - draft.minutes, { least: 0, most: slackMin }) &&
        exercisesOf(draft) === exercises &&
        !known.has(workOf(draft.main))
      );
    });
  SLACK_MIN.some((slack) =>
    DOSE_SHARES.some((dose) => REST_SHARES.some((rest) => isNew(dose, rest, slack))),
  );
}

/** Cut very short, two steps of a progression can come out the same. If too many do, the later ones are varied. */
export function varyRepeats(drafts: readonly Draft[]): void {
  const varied = counted(drafts).filter(({ session }) => shouldVary(session));
  const works = varied.map(({ main }) => workOf(main));
  const known = new Set(works);
  for (const [index, draft] of varied.entries()) {
    if (known.size >= varied.length * MIN_VARIETY) return;
    if (works.indexOf(works[index] ?? '') === index) continue;
    vary(draft, known);
    known.add(workOf(draft.main));
  }
}
