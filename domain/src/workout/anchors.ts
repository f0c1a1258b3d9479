import { type Lift, liftOf } from '../athlete/lifts';
import { forgivenKg, weightsFor } from '../athlete/loads';
import { exerciseOf } from '../catalog/exercises';
import { oneRepMaxOf } from '../log/liftOutings';
import { clamp } from '../model/arithmetic';
import { type Exercise } from '../model/exercise';
import { type Level, type Pattern } from '../model/vocabulary';
import { type Item } from '../model/workout';
import { repsToFailure, sidesOf } from './lifting';
import { remembered } from './remember';
import { isWithinReach, type Setting } from './setting';

/** A main lift as a program writes it. */
export interface AnchorStep {
  exerciseId: string;
  oneRepMaxShare: number;
  reps: number;
  repSteps?: number;
}

const SPLIT_SQUATS = [
  'db_lunge',
  'kb_split_squat',
  'db_split_squat',
  'sandbag_reverse_lunge',
  'bulgarian_split_squat',
  'split_squat',
];

/** The forms of each main lift, from the one that takes most weight. A second list spares a sore joint. */
// prettier-ignore
const FORMS: Partial<Record<Pattern, readonly (readonly string[])[]>> = {
  squat: [
    ['back_squat', 'front_squat', 'db_front_squat', 'kb_goblet_squat', 'db_goblet_squat', 'sandbag_squat', ...SPLIT_SQUATS],
    ['barbell_bridge', 'kb_bridge', 'db_bridge', 'box_hip_thrust', 'paused_bridge'],
  ],
  lunge: [
    ['barbell_lunge', ...SPLIT_SQUATS],
    ['barbell_bridge', 'kb_bridge', 'db_bridge', 'box_hip_thrust', 'paused_bridge'],
  ],
  hinge: [
    ['deadlift', 'romanian_deadlift', 'db_romanian_deadlift', 'kb_double_deadlift', 'kb_deadlift', 'sandbag_deadlift', 'db_single_leg_deadlift', 'kb_single_leg_deadlift', 'single_leg_deadlift'],
    ['hamstring_bridge', 'single_leg_bridge'],
  ],
  push: [['overhead_press', 'db_push_press', 'db_press', 'kb_press', 'sandbag_push_press', 'push_up', 'knee_push_up']],
  pull: [['barbell_row', 'db_row', 'kb_row', 'kb_two_hand_row', 'sandbag_row', 'band_row', 'elbow_bridge']],
};

/** As shares of 1RM: a form needs a weight of at most the first to start on, and the second to stay hard. */
const START_SHARE = 0.72;
const HARD_SHARE = 0.6;
/** A plan's first step allows five reps with this share. */
const FIVE_REPS_SHARE = 0.76;

/** Hand weights are not for triples: their step is reckoned as a set of at least this many. */
const HAND_WEIGHT_REPS = 8;
/** A weight this little over the target still counts as it. */
const NEAR = 1.005;
/** Past the first count, the next weight is taken as soon as it allows the second. */
const NEXT_WEIGHT = { afterReps: 14, leastReps: 5 };
const REPS = { least: 3, most: 25, mostASide: 20 };

/** Where no weight is heavy enough, the step's `repSteps` add to these, or else a rep for each 2.5% above 60%. */
const LIGHT_REPS: Record<Level, { both: number; aSide: number }> = {
  beginner: { both: 7, aSide: 3 },
  intermediate: { both: 10, aSide: 4 },
  advanced: { both: 12, aSide: 5 },
};
const SHARE_PER_REP = 0.025;
const TEMPO_NOTE = 'Take 3 s to lower each rep.';
const PAUSE_FROM_SHARE = 0.8;
const PAUSE_NOTE = 'Take 3 s to lower each rep, and pause for 1 s at the bottom.';

interface Form {
  exercise: Exercise;
  lift?: Lift;
  weightsKg: readonly number[];
  /** The heaviest weight at hand, as a share of 1RM; 0 without load. */
  topShare: number;
}

function formOf(exerciseId: string, setting: Setting): Form | undefined {
  const exercise = exerciseOf(exerciseId);
  if (!isWithinReach(exercise, setting)) return undefined;
  const shown = liftOf(exercise, setting.trainee);
  if (!shown) return { exercise, weightsKg: [], topShare: 0 };
  const weightsKg = weightsFor(exercise, setting);
  const lightestKg = Math.min(...weightsKg);
  // A guessed 1RM does not rule out the only bell there is. Missed reps do.
  const isForgiven = lightestKg <= forgivenKg(exercise, setting.trainee) && !shown.last?.missedReps;
  const oneRepMaxKg = Math.max(shown.oneRepMaxKg, isForgiven ? lightestKg / START_SHARE : 0);
  if (lightestKg > oneRepMaxKg * START_SHARE * NEAR && !shown.last) return undefined;
  const lift = { ...shown, oneRepMaxKg };
  const usableKg = withinReach(exercise, weightsKg, lift);
  return { exercise, lift, weightsKg: usableKg, topShare: Math.max(...usableKg) / oneRepMaxKg };
}

const mostRepsOf = ({ perSide }: Exercise): number => (perSide ? REPS.mostASide : REPS.most);

/** Where no sensible count of reps leads from one weight to the next, the heavier ones are left out. */
function withinReach(
  exercise: Exercise,
  weightsKg: readonly number[],
  lift: Lift,
): readonly number[] {
  const mostKg = Math.max(lift.oneRepMaxKg * FIVE_REPS_SHARE, lift.last?.loadKg ?? 0);
  const lighterKg = weightsKg.filter((kg) => kg <= mostKg);
  const nextKg = Math.min(...weightsKg.filter((kg) => kg > mostKg));
  const reps = repsToFailure(oneRepMaxOf(nextKg, NEXT_WEIGHT.leastReps), Math.max(...lighterKg));
  return reps > mostRepsOf(exercise) ? lighterKg : weightsKg;
}

/** It rests on the kit and the athlete, never on the week's step, so the exercise stays the same. */
function chooseForm(exerciseId: string, setting: Setting): Form | undefined {
  const { pattern, baseKg } = exerciseOf(exerciseId);
  const own = formOf(exerciseId, setting);
  const suits = ({ topShare, lift }: Form): boolean => topShare >= HARD_SHARE || !!lift?.last;
  if (own && (!baseKg || suits(own))) return own;
  for (const ids of FORMS[pattern] ?? []) {
    const forms = ids.flatMap((id) => formOf(id, setting) ?? []);
    const form = forms.find(suits) ?? forms.sort((a, b) => b.topShare - a.topShare)[0];
    if (form) return form;
  }
  return own;
}

interface WorkingSet {
  loadKg?: number;
  /** For each side. */
  reps: number;
  note?: string;
}

function lightSet({ weightsKg, lift }: Form, step: AnchorStep, startReps: number): WorkingSet {
  const share = step.oneRepMaxShare;
  const added = step.repSteps ?? Math.max(2, Math.round((share - HARD_SHARE) / SHARE_PER_REP));
  return {
    ...(lift && { loadKg: Math.max(...weightsKg) }),
    reps: startReps + added,
    note: share >= PAUSE_FROM_SHARE ? PAUSE_NOTE : TEMPO_NOTE,
  };
}

/** The heaviest weight that the step allows, with the reps that make it as hard as the step asks. */
function weightedSet(
  { exercise, weightsKg }: Form,
  lift: Lift,
  share: number,
  stepReps: number,
): WorkingSet {
  const isBar = exercise.equipment === 'barbell';
  const reps = isBar ? stepReps : Math.max(stepReps, HAND_WEIGHT_REPS);
  const targetKg = lift.oneRepMaxKg * share;
  const repsAt = (kg: number): number => repsToFailure(oneRepMaxOf(targetKg, reps), kg);
  let [belowKg, aboveKg] = [0, Infinity];
  for (const kg of weightsKg)
    if (kg <= targetKg * NEAR) belowKg = Math.max(belowKg, kg);
    else aboveKg = Math.min(aboveKg, kg);
  const isInReach =
    repsAt(belowKg) > NEXT_WEIGHT.afterReps && repsAt(aboveKg) >= NEXT_WEIGHT.leastReps;
  if (belowKg === 0 || isInReach) return { loadKg: aboveKg, reps: Math.round(repsAt(aboveKg)) };
  // With nothing heavier to reach for, reps have to last the whole plan, so they rise one a step.
  const pastTop = reps + (share - belowKg / lift.oneRepMaxKg) / SHARE_PER_REP;
  const even = aboveKg === Infinity ? pastTop : repsAt(belowKg);
  const wanted = Math.max(reps, (isBar ? Math.floor : Math.round)(even));
  // Once logs show the lift, added reps stop short of failure.
  const most =
    lift.known && lift.last ? Math.floor(repsToFailure(lift.oneRepMaxKg, belowKg)) - 1 : Infinity;
  return { loadKg: belowKg, reps: Math.min(wanted, Math.max(stepReps, most)) };
}

function workingSet(form: Form, step: AnchorStep, setting: Setting, keepLast: boolean): WorkingSet {
  const { exercise, lift, topShare } = form;
  const stepReps = step.reps / sidesOf(exerciseOf(step.exerciseId));
  if (keepLast && lift?.last && form.weightsKg.includes(lift.last.loadKg)) {
    const lastReps = lift.last.reps / sidesOf(exercise);
    return {
      loadKg: lift.last.loadKg,
      reps: exercise.equipment === 'barbell' ? stepReps : lastReps,
    };
  }
  if (lift && topShare >= HARD_SHARE) return weightedSet(form, lift, step.oneRepMaxShare, stepReps);
  const { both, aSide } = LIGHT_REPS[setting.trainee.level];
  return lightSet(form, step, exercise.perSide ? aSide : both);
}

const formFor = (exerciseId: string, setting: Setting): Form | undefined =>
  remembered(setting, `form ${exerciseId}`, () => chooseForm(exerciseId, setting));

/** Whether the kit has heavier weights for this lift than the athlete can use. Without them it rises by reps. */
export const risesByWeight = (exerciseId: string, setting: Setting): boolean =>
  (formFor(exerciseId, setting)?.topShare ?? 0) >= 1;

/** A main lift in the form that this kit allows. Undefined when the athlete's limits leave none. */
export function fitAnchor(step: AnchorStep, setting: Setting, keepLast = false): Item | undefined {
  const form = formFor(step.exerciseId, setting);
  if (!form) return undefined;
  const { exercise } = form;
  const set = workingSet(form, step, setting, keepLast);
  const most = mostRepsOf(exercise);
  const reps = Math.round(
    clamp(set.reps, Math.min(step.reps, REPS.least), Math.max(most, step.reps)),
  );
  return {
    ...set,
    exerciseId: exercise.id,
    reps: reps * sidesOf(exercise),
    ...(exercise.id !== step.exerciseId && { replaces: step.exerciseId }),
  };
}
