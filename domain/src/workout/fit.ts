import { FULL_GYM } from '../athlete/kits';
import { isRuledOut } from '../athlete/ruledOut';
import { type Trainee } from '../athlete/trainee';
import { ownDivision } from '../catalog/raceStandards';
import { MAX_TITLE_LENGTH } from '../model/limits';
import { type Segment } from '../model/pacePlan';
import { type SessionKind } from '../model/vocabulary';
import { type Block, type WorkoutBody } from '../model/workout';
import { type Tweaks, type WorkoutSpec } from '../model/workoutSpec';
import { type BookendSetting, coolDown, warmUp } from './bookends';
import { type BookendMin } from './bookendTime';
import { easedBlocks, withLessWork } from './easier';
import { estimateMin, estimateSec } from './estimate';
import { fitBlock } from './fitBlock';
import { fitTime } from './fitTime';
import { itemsOf } from './items';
import { truthfulWording } from './naming';
import { canRunWith, sessionLimitsNotice } from './notices';
import { type Setting } from './prescribe';
import { type Trimmable } from './shorten';
import { HARD_RPE } from './targets';

export interface FitOptions extends Setting {
  /** A ceiling on `estDurationMin`. */
  maxMin?: number;
  tweaks?: Tweaks;
  /** The pace of runs in the race zone. Without it, the athlete's race pace of today. */
  racePaceSecPerKm?: number;
  /** The race's 16 targets. A simulation's runs and stations take their times from them. */
  targets?: readonly Segment[];
}

/** An estimate is rounded to the minute, so this much over still reads as the ceiling. */
const ROUNDING_SEC = 29;

const DEFAULT_RPE = { hard: HARD_RPE, steady: 7, easy: 4 };

const RACING_KINDS: readonly SessionKind[] = ['station_run', 'simulation', 'race'];

function intensityOf({ hard, kind }: WorkoutSpec): keyof typeof DEFAULT_RPE {
  if (hard) return 'hard';
  return kind === 'endurance' || kind === 'recovery' ? 'easy' : 'steady';
}

const isTest = ({ kind }: WorkoutSpec): boolean => kind === 'benchmark' || kind === 'simulation';

const essentialOf = (parts: readonly Trimmable[]): Block[] =>
  parts.filter(({ optional }) => !optional).map(({ block }) => block);

/** The ways in which a benchmark or simulation can fall short of the real one. */
const LESSER_TEST_NOTICES = {
  shortened: 'Shortened to fit your time, so do not compare it with the full version.',
  easier: 'Made easier, so do not compare it with the full version.',
};
type LesserTest = keyof typeof LESSER_TEST_NOTICES;

function standInNotices(
  spec: WorkoutSpec,
  essential: readonly Block[],
  main: readonly Block[],
  { trainee, kit }: Setting,
): (string | false | undefined)[] {
  const standIns = itemsOf(essential).filter((item) => item.standsInFor);
  return [
    standIns.some((item) => item.standsInFor === 'run') &&
      !canRunWith(kit) &&
      'There is nowhere to run with this kit. This trains your engine, but does not prepare your legs for 8 km of running.',
    sessionLimitsNotice(itemsOf(main), trainee),
    isTest(spec) &&
      standIns.length > 0 &&
      'Stand-ins match the effort, but their times are not race times.',
  ];
}

/** The race is run with the organiser's kit, whose loads are in kilograms, and it spares nobody. */
function raceSetting({ trainee, division }: Setting): Setting {
  const racer: Trainee = { ...trainee, units: 'metric', sparedJoints: [], excludedExerciseIds: [] };
  return { trainee: racer, kit: FULL_GYM, division };
}

function withBookends(
  main: readonly Block[],
  ends: BookendMin | undefined,
  { trainee, kit }: Setting,
): readonly Block[] {
  if (!ends) return main;
  const setting: BookendSetting = { trainee, kit, allows: (each) => !isRuledOut(each, trainee) };
  return [
    warmUp(main, setting, ends.warmUp * 60),
    ...main,
    coolDown(main, setting, ends.coolDown * 60),
  ].filter(({ items }) => items.length > 0);
}

/** Turns a session's intent into exactly what this athlete does, with this kit, in this time. */
export function fitWorkout(spec: WorkoutSpec, options: FitOptions): WorkoutBody {
  const isRace = spec.kind === 'race';
  const { trainee, kit } = isRace ? raceSetting(options) : options;
  const { maxMin = Infinity, tweaks = {} } = isRace ? {} : options;
  const division = ownDivision(options.division, trainee.sex);
  const rpe = DEFAULT_RPE[intensityOf(spec)];
  const racing = RACING_KINDS.includes(spec.kind);
  const setting = { trainee, kit, division, rpe, racing, swaps: tweaks.swaps };

  const parts = (tweaks.easier ? easedBlocks(spec.blocks, rpe) : spec.blocks).map((block) => ({
    block: fitBlock(block, setting),
    minRounds: block.minRounds,
    optional: block.optional,
  }));
  const maxSec = Math.min(maxMin, tweaks.maxMin ?? Infinity) * 60 + ROUNDING_SEC;
  const timed = fitTime(parts, spec.hard, maxSec, trainee);
  const work = tweaks.easier ? withLessWork(timed.main, trainee) : timed.main;
  const { title, purpose, main } = truthfulWording(spec, work);
  const blocks = withBookends(main, timed.ends, setting).map((block, order) => ({
    ...block,
    order,
  }));

  const essential = essentialOf(parts);
  let lesser: LesserTest | undefined;
  if (isTest(spec) && tweaks.easier) lesser = 'easier';
  else if (isTest(spec) && timed.mainSec < estimateSec(essential, trainee)) lesser = 'shortened';
  const notices = [
    ...standInNotices(spec, essential, main, setting),
    lesser && LESSER_TEST_NOTICES[lesser],
  ].filter((notice) => typeof notice === 'string');
  return {
    title: lesser ? `${title}, ${lesser}`.slice(0, MAX_TITLE_LENGTH) : title,
    purpose,
    focus: spec.focus,
    level: trainee.level,
    estDurationMin: estimateMin(blocks, trainee),
    blocks,
    ...(notices.length > 0 && { notices }),
  };
}
