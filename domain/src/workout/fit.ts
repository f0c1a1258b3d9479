import { FULL_GYM } from '../athlete/kits';
import { type Trainee } from '../athlete/trainee';
import { ownDivision } from '../catalog/raceStandards';
import { median } from '../model/arithmetic';
import { MAX_TITLE_LENGTH } from '../model/limits';
import { type Segment } from '../model/pacePlan';
import { type SessionKind } from '../model/vocabulary';
import { type WorkoutBody } from '../model/workout';
import { type Tweaks, type WorkoutSpec } from '../model/workoutSpec';
import { withBookends } from './bookends';
import { shareTime } from './bookendTime';
import { easedBlocks, withLessWork } from './easier';
import { estimateMin, estimateSec } from './estimate';
import { type BlockSetting, fitBlock } from './fitBlock';
import { itemsOf } from './items';
import { wordingOf } from './naming';
import { standInNotices } from './notices';
import { asRehearsal } from './rehearsal';
import { type Setting } from './setting';
import { HARD_RPE } from './targets';

export interface FitOptions extends Setting {
  /** A ceiling on `estDurationMin`. */
  maxMin?: number;
  tweaks?: Tweaks;
  /** The race's 16 targets. A simulation's runs and stations take their times from them. */
  targets?: readonly Segment[];
}

/** An estimate is rounded to the minute, so this much over still reads as the ceiling. */
const ROUNDING_SEC = 29;

const DEFAULT_RPE = { hard: HARD_RPE, steady: 7, easy: 4 };

const RACING_KINDS: readonly SessionKind[] = ['station_run', 'simulation', 'race'];

function defaultRpe({ hard, kind }: WorkoutSpec): number {
  if (hard) return DEFAULT_RPE.hard;
  return kind === 'endurance' || kind === 'recovery' ? DEFAULT_RPE.easy : DEFAULT_RPE.steady;
}

/** The ways in which a benchmark or simulation can fall short of the real one. */
const LESSER_TEST_NOTICES = {
  shortened: 'Shortened to fit your time, so do not compare it with the full version.',
  easier: 'Made easier, so do not compare it with the full version.',
};
const STAND_IN_TEST_NOTICE = 'Stand-ins match the effort, but their times are not race times.';

/** The race is run with the organiser's kit, whose loads are in kilograms, and it spares nobody. */
function onRaceDay({ trainee, division, targets, racePaceSecPerKm }: FitOptions): FitOptions {
  const racer: Trainee = {
    ...trainee,
    units: 'metric',
    sledLaneM: undefined,
    sparedJoints: [],
    excludedExerciseIds: [],
  };
  return { trainee: racer, kit: FULL_GYM, division, targets, racePaceSecPerKm };
}

const runPaceOf = (targets: readonly Segment[]): number =>
  median(targets.filter(({ kind }) => kind === 'run').map(({ targetSec }) => targetSec));

/** Turns a session's intent into exactly what this athlete does, with this kit, in this time. */
export function fitWorkout(spec: WorkoutSpec, asked: FitOptions): WorkoutBody {
  const { kind } = spec;
  const options = kind === 'race' ? onRaceDay(asked) : asked;
  const { trainee, kit, allows, maxMin = Infinity, tweaks = {} } = options;
  const targets =
    (kind === 'simulation' || kind === 'race') && !tweaks.easier ? options.targets : undefined;
  const setting: BlockSetting = {
    trainee,
    kit,
    allows,
    tweaks,
    division: ownDivision(options.division, trainee.sex),
    racePaceSecPerKm: targets ? runPaceOf(targets) : options.racePaceSecPerKm,
    rpe: defaultRpe(spec),
    racing: RACING_KINDS.includes(kind),
  };

  const parts = (tweaks.easier ? easedBlocks(spec.blocks, setting.rpe) : spec.blocks).map(
    (block) => ({
      block: fitBlock(block, setting),
      minRounds: block.minRounds,
      optional: block.optional,
    }),
  );
  const maxSec = Math.min(maxMin, tweaks.maxMin ?? Infinity) * 60 + ROUNDING_SEC;
  const timed = shareTime(parts, spec.hard, maxSec, trainee);
  const work = tweaks.easier ? withLessWork(timed.main, trainee) : timed.main;
  const main = setting.racing ? work.map((block) => asRehearsal(block, setting, targets)) : work;

  const essential = parts.filter(({ optional }) => !optional).map(({ block }) => block);
  const notices = standInNotices(itemsOf(main), setting);
  let lesser: keyof typeof LESSER_TEST_NOTICES | undefined;
  if (kind === 'benchmark' || kind === 'simulation') {
    if (itemsOf(essential).some(({ standsInFor }) => standsInFor))
      notices.push(STAND_IN_TEST_NOTICE);
    if (tweaks.easier) lesser = 'easier';
    else if (timed.mainSec < estimateSec(essential, trainee)) lesser = 'shortened';
    if (lesser) notices.push(LESSER_TEST_NOTICES[lesser]);
  }
  // A benchmark is named for its distance or count, which no longer holds.
  const isCutTest = kind === 'benchmark' && !!lesser;
  const shown = isCutTest ? main.map(({ title: _title, note: _note, ...block }) => block) : main;
  const blocks = withBookends(shown, timed.ends, setting);
  const { title, purpose } = wordingOf(spec, essential, main);
  return {
    title: [isCutTest ? 'Test' : title, spec.titleSuffix, lesser]
      .filter(Boolean)
      .join(', ')
      .slice(0, MAX_TITLE_LENGTH),
    purpose,
    focus: spec.focus,
    level: trainee.level,
    estDurationMin: estimateMin(blocks, trainee),
    blocks,
    ...(notices.length > 0 && { notices }),
  };
}
