import { weeklyKits } from '../athlete/kits';
import { isRuledOut, jointsAtRisk } from '../athlete/ruledOut';
import { type Trainee } from '../athlete/trainee';
import { exerciseOf } from '../catalog/exercises';
import { type Exercise } from '../model/exercise';
import { type Kit } from '../model/profile';
import { JOINTS, type RacePart, RACE_PARTS, STATION_IDS } from '../model/vocabulary';
import { type Item } from '../model/workout';
import { RACE_PART_LABELS } from '../text/labels';
import { listOf } from '../text/words';
import { type Setting } from './setting';
import { partTrainedBy } from './standIns';

export const canRunWith = ({ equipment }: Kit): boolean =>
  equipment.includes('running_space') || equipment.includes('treadmill');

/** For an athlete who can run on none of their usual days. */
export function noRunningNotice(trainee: Trainee): string | undefined {
  return weeklyKits(trainee).some(canRunWith)
    ? undefined
    : 'Your kit has no running space or treadmill, so this plan does not prepare you for the race’s 8 km of running. Add either to a kit as soon as you can.';
}

/** "to spare your knees", or "as you asked" for exercises that are simply not wanted. */
function reasonText(left: readonly Exercise[], trainee: Trainee): string {
  const atRisk = left.map((exercise) => jointsAtRisk(exercise, trainee));
  const joints = JOINTS.filter((joint) => atRisk.some((each) => each.includes(joint)));
  return [
    joints.length > 0 && `to spare your ${listOf(joints)}`,
    atRisk.some((each) => each.length === 0) && 'as you asked',
  ]
    .filter(Boolean)
    .join(', and ');
}

const RUNNING_FIRST: readonly RacePart[] = ['run', ...STATION_IDS];

const partsText = (parts: readonly RacePart[]): string =>
  listOf(
    RUNNING_FIRST.filter((part) => parts.includes(part)).map((part) =>
      part === 'ski' ? RACE_PART_LABELS.ski : RACE_PART_LABELS[part].toLowerCase(),
    ),
  );

/** What the athlete's limits changed in a session's main work, and what that costs. */
function sessionLimitsNotice(items: readonly Item[], trainee: Trainee): string | undefined {
  if (!trainee.sparedJoints?.length && !trainee.excludedExerciseIds?.length) return undefined;
  const standIns = items.filter(
    ({ replaces }) => replaces && isRuledOut(exerciseOf(replaces), trainee),
  );
  if (standIns.length === 0) return undefined;
  const left = standIns.map(({ replaces = '' }) => exerciseOf(replaces));
  const missed = standIns.flatMap(({ exerciseId, standsInFor }) =>
    standsInFor && standsInFor !== partTrainedBy(exerciseOf(exerciseId)) ? standsInFor : [],
  );
  const cost =
    missed.length > 0 ? ` Stand-ins do not rehearse the race’s ${partsText(missed)}.` : '';
  return `Changed ${reasonText(left, trainee)}.${cost} Your limits are in Settings.`;
}

/** For an exercise that is still in a workout, though the athlete has since ruled it out. */
export function ruledOutText({ exerciseId }: Item, trainee: Trainee): string | undefined {
  const exercise = exerciseOf(exerciseId);
  if (!isRuledOut(exercise, trainee)) return undefined;
  const joints = jointsAtRisk(exercise, trainee);
  return joints.length > 0
    ? `Loads your ${listOf(joints)}, which you are sparing`
    : 'You asked not to get this';
}

/** What an athlete should know about the stand-ins in a session's main work. */
export function standInNotices(items: readonly Item[], { trainee, kit }: Setting): string[] {
  return [
    items.some(({ standsInFor }) => standsInFor === 'run') &&
      !canRunWith(kit) &&
      'There is nowhere to run with this kit. This trains your engine, but does not prepare your legs for 8 km of running.',
    sessionLimitsNotice(items, trainee),
  ].filter((notice) => typeof notice === 'string');
}

function isLeftOut(part: RacePart, trainee: Trainee): boolean {
  if (!isRuledOut(exerciseOf(part), trainee)) return false;
  const hasTreadmill = weeklyKits(trainee).some(({ equipment }) => equipment.includes('treadmill'));
  return part !== 'run' || !hasTreadmill || isRuledOut(exerciseOf('treadmill_run'), trainee);
}

/** For an athlete whose limits take a part of the race out of the whole plan. */
export function planLimitsNotice(trainee: Trainee): string | undefined {
  const parts = RACE_PARTS.filter((part) => isLeftOut(part, trainee));
  if (parts.length === 0) return undefined;
  const reason = reasonText(parts.map(exerciseOf), trainee);
  const them = parts.length > 1 ? 'them' : 'it';
  return `This plan leaves out ${partsText(parts)}, ${reason}. Stand-ins keep you fit, but do not prepare you for ${them} on race day. Lift the limit in Settings when you can.`;
}
