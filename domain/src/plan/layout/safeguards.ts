import type { WorkoutSpec } from '../../model/workoutSpec';
import {
  DAY_BEFORE_MAX_MIN,
  EASY_DAYS_AFTER_SIMULATION,
  HALF,
  isEasyKind,
  isTest,
  maxHardPerWeek,
  NO_STRENGTH_DAYS,
  PRE_TAPER,
  QUARTER,
  tiresLegs,
} from '../../program/coachingLimits';
import { eased, recoveryRun } from '../../program/rescale';
import { specFor } from './division';
import { type Context, counted, type Draft } from './draft';
import { isBigSimulation, isRestful } from './placement';

const RECOVERY_MIN = 25;
const SHAKE_OUT_MIN = 15;

/** No simulation is more than twice the biggest before it. */
const MAX_SIMULATION_STEP = 2;

function rest(draft: Draft, minutes: number, purpose: string): void {
  if (draft.openSpec) draft.rewrite(recoveryRun(minutes, purpose));
}

function simulationsOf({ enrollment: { template, division } }: Context): WorkoutSpec[] {
  return (template?.sessions ?? [])
    .filter(({ workoutSpec }) => workoutSpec.kind === 'simulation')
    .map((session) => specFor(session, division))
    .sort((a, b) => (b.raceShare ?? 0) - (a.raceShare ?? 0));
}

/** When weeks were dropped or missed, a smaller simulation stands in for one the athlete is not ready for. */
function growSimulations(drafts: readonly Draft[], context: Context): void {
  let biggest = 0;
  for (const draft of drafts.filter(({ session }) => session.kind === 'simulation')) {
    const ready = Math.max(
      draft.session.week === 1 ? QUARTER : HALF,
      biggest * MAX_SIMULATION_STEP,
    );
    const most = draft.daysOut <= PRE_TAPER.days ? Math.min(ready, HALF) : ready;
    if (draft.openSpec && (draft.session.raceShare ?? 0) > most) {
      const smaller = simulationsOf(context).find(({ raceShare = 0 }) => raceShare <= most);
      if (smaller) draft.rewrite(smaller);
      else if (draft.daysOut <= PRE_TAPER.days)
        rest(draft, RECOVERY_MIN, 'Too near the race for a big simulation.');
    }
    biggest = Math.max(biggest, draft.session.raceShare ?? 0);
  }
}

/** Tells whether a session falls in the easy days after one of these drafts' big simulations. */
export function afterSimulationOf(drafts: readonly Draft[]): (draft: Draft) => boolean {
  const days = drafts
    .filter(({ session }) => isBigSimulation(session))
    .map(({ daysOut }) => daysOut);
  return ({ daysOut }) =>
    days.some((day) => day > daysOut && day - daysOut <= EASY_DAYS_AFTER_SIMULATION);
}

function keepLegsFresh(drafts: readonly Draft[]): void {
  const followsSimulation = afterSimulationOf(drafts);
  for (const draft of drafts) {
    const { daysOut, openSpec: spec } = draft;
    if (!spec) continue;
    if (daysOut === 1 && (!isEasyKind(spec) || spec.hard))
      rest(draft, SHAKE_OUT_MIN, 'A short jog to stay loose for tomorrow.');
    else if (daysOut <= NO_STRENGTH_DAYS && tiresLegs(spec))
      rest(draft, RECOVERY_MIN, 'Keeps your legs fresh for the race.');
    else if (followsSimulation(draft) && !isRestful(spec))
      rest(draft, RECOVERY_MIN, 'Loosens your legs after the simulation.');
    if (daysOut === 1) draft.limitTo(DAY_BEFORE_MAX_MIN);
  }
}

/** Takes the edge off the session that loses least by it: a simulation last, and of equals the later. */
function softenOne(candidates: readonly Draft[]): void {
  const worth = ({ session }: Draft): number =>
    Number(isTest(session)) + Number(session.kind === 'simulation');
  const [draft] = candidates
    .filter(({ openSpec }) => openSpec)
    .sort((a, b) => worth(a) - worth(b) || a.daysOut - b.daysOut);
  const spec = draft?.openSpec;
  if (!draft || !spec) return;
  const purpose = 'Kept steady, so that you are fresh for the hard sessions around it.';
  if (isTest(spec)) rest(draft, RECOVERY_MIN, purpose);
  else draft.rewrite({ ...eased(spec), hard: false, purpose });
}

function spaceHardSessions(drafts: readonly Draft[], { trainee, enrollment }: Context): void {
  const most = Math.min(
    maxHardPerWeek(trainee.level),
    maxHardPerWeek(enrollment.template?.level ?? trainee.level),
  );
  const hard = drafts.filter(({ session }) => session.hard);
  const stillHard = (draft: Draft): boolean => draft.session.hard;
  for (const [index, draft] of hard.entries()) {
    const earlier = hard.slice(0, index).filter(stillHard);
    const previous = earlier.at(-1);
    if (previous && previous.daysOut - draft.daysOut <= 1) softenOne([previous, draft]);
    const thisWeek = [...earlier, draft].filter(
      (each) => stillHard(each) && each.session.week === draft.session.week,
    );
    if (thisWeek.length > most) softenOne(thisWeek);
  }
}

/** Whatever the program, the days and the history, no open session is left breaking a rule of placement. */
export function safeguard(drafts: readonly Draft[], context: Context): void {
  const training = counted(drafts);
  growSimulations(training, context);
  keepLegsFresh(training);
  spaceHardSessions(training, context);
}
