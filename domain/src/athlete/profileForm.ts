import { exerciseOf } from '../catalog/exercises';
import { FIVE_KM_SEC, LOAD_KG, MAX_REPS } from '../model/limits';
import { type BestSet, type Profile } from '../model/profile';
import { clockText } from '../text/time';
import { loadText, totalDistanceText } from './units';
import { commitmentTitle, unlessEmpty, withEntry } from './weekForm';

/** A form's change. It is applied to the profile as it is at the moment of saving. */
export type ProfileEdit = (profile: Profile) => Profile;

/** A squat and a hinge anchor every plan. The goblet squat is for those who have no barbell. */
export const ASKED_LIFTS = ['back_squat', 'deadlift', 'db_goblet_squat'] as const;

const MOST = { weeklyKm: 300, longestRunMin: 600, setReps: 30 };
const SLED_LANE_M = { min: 5, max: 50 };

const isOutside = (value: number | undefined, min: number, max: number): boolean =>
  value !== undefined && !(value >= min && value <= max);

function fiveKmProblem(sec: number | undefined): string | false {
  const { min, max } = FIVE_KM_SEC;
  return (
    isOutside(sec, min, max) && `Enter a 5 km time between ${clockText(min)} and ${clockText(max)}.`
  );
}

/** What is wrong with a form's answers, by field. A lift's are under "id/loadKg" and "id/reps". */
export function answerProblems(draft: Profile): Partial<Record<string, string>> {
  const { units, lifts = [] } = draft;
  const problems: [string, string | false][] = [
    ['fiveKmSec', fiveKmProblem(draft.fiveKmSec)],
    ['partner', fiveKmProblem(draft.partner?.fiveKmSec)],
    [
      'weeklyKm',
      isOutside(draft.weeklyKm, 0, MOST.weeklyKm) &&
        `Enter up to ${totalDistanceText(1000 * MOST.weeklyKm, units)} a week.`,
    ],
    [
      'longestRunMin',
      isOutside(draft.longestRunMin, 0, MOST.longestRunMin) &&
        `Enter a longest run of up to ${MOST.longestRunMin} minutes.`,
    ],
    [
      'unbrokenWallBalls',
      isOutside(draft.unbrokenWallBalls, 1, MAX_REPS) && `Enter 1 to ${MAX_REPS} wall balls.`,
    ],
    [
      'sledLaneM',
      isOutside(draft.sledLaneM, SLED_LANE_M.min, SLED_LANE_M.max) &&
        `Enter a sled lane of ${SLED_LANE_M.min} to ${SLED_LANE_M.max} m.`,
    ],
    ...lifts.flatMap(({ id, loadKg, reps }): [string, string | false][] => [
      [`${id}/loadKg`, loadProblem(loadKg, units) ?? false],
      [`${id}/reps`, isOutside(reps, 1, MOST.setReps) && `Enter 1 to ${MOST.setReps} reps.`],
    ]),
  ];
  return Object.fromEntries(problems.flatMap(([field, text]) => (text ? [[field, text]] : [])));
}

export function loadProblem(kg: number, units: Profile['units']): string | undefined {
  return kg > 0 && kg <= LOAD_KG.max
    ? undefined
    : `Enter a weight above 0 and up to ${loadText(LOAD_KG.max, units)}.`;
}

export const bestSetOf = ({ lifts }: Profile, id: string): BestSet | undefined =>
  lifts?.find((set) => set.id === id);

/** While a set is being typed, 0 stands for a blank field. With both blank there is no set. */
export function withBestSet(
  profile: Profile,
  id: string,
  figures: Partial<Pick<BestSet, 'loadKg' | 'reps'>>,
): Profile {
  const set = { id, loadKg: 0, reps: 0, ...bestSetOf(profile, id), ...figures };
  const entry = set.loadKg === 0 && set.reps === 0 ? undefined : set;
  const lifts = withEntry(profile.lifts, (each) => each.id === id, entry);
  return { ...profile, lifts: unlessEmpty(lifts) };
}

type RunningAnswers = Pick<Profile, 'fiveKmSec' | 'weeklyKm' | 'longestRunMin'>;

export const NO_RUNNING: RunningAnswers = { fiveKmSec: undefined, weeklyKm: 0, longestRunMin: 0 };

export const isNonRunner = ({ fiveKmSec, weeklyKm, longestRunMin }: RunningAnswers): boolean =>
  fiveKmSec === undefined && weeklyKm === 0 && longestRunMin === 0;

/** What the running fields show once "I don't run yet" is turned off again. */
export function runningAnswersOf(saved: Profile): RunningAnswers {
  const answers: RunningAnswers = isNonRunner(saved) ? {} : saved;
  const { fiveKmSec, weeklyKm, longestRunMin } = answers;
  return { fiveKmSec, weeklyKm, longestRunMin };
}

const FIGURE_NAMES = {
  fiveKmSec: '5 km time',
  weeklyKm: 'weekly distance',
  longestRunMin: 'longest run',
  goalSec: 'goal',
  unbrokenWallBalls: 'wall balls',
  sledLaneM: 'sled lane',
} as const;
const RUNNING_FIELDS: readonly string[] = Object.keys(NO_RUNNING);

export interface BlankAnswer {
  name: string;
  restore: ProfileEdit;
}

/** The saved answers that a draft has left blank. Saying whether one runs at all is an answer, not a blank. */
export function blankAnswers(saved: Profile, draft: Profile): BlankAnswer[] {
  const saysIfRuns = isNonRunner(saved) || isNonRunner(draft);
  const figures = (Object.keys(FIGURE_NAMES) as (keyof typeof FIGURE_NAMES)[])
    .filter((field) => saved[field] !== undefined && draft[field] === undefined)
    .filter((field) => !(saysIfRuns && RUNNING_FIELDS.includes(field)))
    .map((field): BlankAnswer => {
      return { name: FIGURE_NAMES[field], restore: (own) => ({ ...own, [field]: saved[field] }) };
    });
  const lifts = (saved.lifts ?? [])
    .filter(({ id }) => !bestSetOf(draft, id))
    .map((set): BlankAnswer => {
      const name = exerciseOf(set.id).name.toLowerCase();
      return { name, restore: (own) => withBestSet(own, set.id, set) };
    });
  const fiveKmSec = saved.partner?.fiveKmSec;
  const partner: BlankAnswer = {
    name: 'partner’s 5 km time',
    restore: (own) => ({ ...own, partner: own.partner && { ...own.partner, fiveKmSec } }),
  };
  const isPartnerBlank = fiveKmSec && draft.partner && draft.partner.fiveKmSec === undefined;
  return [...figures, ...lifts, ...(isPartnerBlank ? [partner] : [])];
}

/**
 * A draft as it is stored. An answer outweighs the logs from before its day, so only one that
 * changed is dated today.
 */
export function answered(saved: Profile, draft: Profile, today: string): Profile {
  const changed = (...fields: (keyof Profile)[]): boolean =>
    fields.some((field) => draft[field] !== saved[field]);
  const dayOf = (answer: unknown): string | undefined => (answer === undefined ? undefined : today);
  const dated = (set: BestSet): BestSet => {
    const before = bestSetOf(saved, set.id);
    const isSame = before?.loadKg === set.loadKg && before.reps === set.reps;
    return isSame ? before : { ...set, answeredOn: today };
  };
  return {
    ...draft,
    ...(changed('displayName') && { displayName: draft.displayName.trim() }),
    ...(changed('fiveKmSec') && { fiveKmAnsweredOn: dayOf(draft.fiveKmSec) }),
    ...(changed('weeklyKm', 'longestRunMin') && {
      volumeAnsweredOn: dayOf(draft.weeklyKm ?? draft.longestRunMin),
    }),
    ...(changed('goalSec') && { goalAnsweredOn: dayOf(draft.goalSec) }),
    ...(changed('lifts') && { lifts: draft.lifts?.map(dated) }),
    ...(changed('commitments') && {
      commitments: draft.commitments?.map((each) => ({ ...each, title: commitmentTitle(each) })),
    }),
  };
}
