import { FULL_GYM } from '../athlete/kits';
import { ownDivision } from '../catalog/raceStandards';
import { MAX_TITLE_LENGTH } from '../model/limits';
import { type Tweaks } from '../model/plan';
import { type Block, type WorkoutBody } from '../model/workout';
import { type WorkoutSpec } from '../model/workoutSpec';
import { coolDown, warmUp } from './bookends';
import { bookendSec, fullBookends, leanBookends, toppedUp } from './bookendTime';
import { easedBlocks, EASIER_VOLUME } from './easier';
import { estimateMin, estimateSec } from './estimate';
import { fitBlock } from './fitBlock';
import { itemsOf } from './items';
import { canRunWith } from './notices';
import { type Setting } from './prescribe';
import { shorten } from './shorten';

export interface FitOptions extends Setting {
  /** A ceiling on `estDurationMin`. */
  maxMin?: number;
  tweaks?: Tweaks;
}

/** An estimate is rounded to the minute, so this much over still reads as the ceiling. */
const ROUNDING_SEC = 29;

const DEFAULT_RPE = { hard: 8, steady: 7, easy: 4 };

function intensityOf({ hard, kind }: WorkoutSpec): keyof typeof DEFAULT_RPE {
  if (hard) return 'hard';
  return kind === 'endurance' || kind === 'recovery' ? 'easy' : 'steady';
}

const isTest = ({ kind }: WorkoutSpec): boolean => kind === 'benchmark' || kind === 'simulation';

function noticesFor(
  spec: WorkoutSpec,
  main: readonly Block[],
  shortened: boolean,
  { kit }: Setting,
): string[] {
  const standsIn = itemsOf(main)
    .map((item) => item.standsInFor)
    .filter(Boolean);
  return [
    standsIn.includes('run') &&
      !canRunWith(kit) &&
      'There is nowhere to run with this kit. This trains your engine, but does not prepare your legs for 8 km of running.',
    isTest(spec) &&
      standsIn.length > 0 &&
      'Stand-ins match the effort, but their times are not race times.',
    shortened && 'Shortened to fit your time, so do not compare it with the full version.',
  ].filter((notice) => typeof notice === 'string');
}

/** The race is run with the organiser's kit, whose loads are in kilograms. */
function raceSetting({ trainee, division }: Setting): Setting {
  return { trainee: { ...trainee, units: 'metric' }, kit: FULL_GYM, division };
}

/** Turns a session's intent into exactly what this athlete does, with this kit, in this time. */
export function fitWorkout(spec: WorkoutSpec, options: FitOptions): WorkoutBody {
  const isRace = spec.kind === 'race';
  const { trainee, kit } = isRace ? raceSetting(options) : options;
  const { maxMin = Infinity, tweaks = {} } = isRace ? {} : options;
  const division = ownDivision(options.division, trainee.sex);
  const rpe = DEFAULT_RPE[intensityOf(spec)];
  const setting = { trainee, kit, division, rpe, swaps: tweaks.swaps };

  const parts = (tweaks.easier ? easedBlocks(spec.blocks, rpe) : spec.blocks).map((block) => ({
    block: fitBlock(block, setting),
    minRounds: block.minRounds,
    optional: block.optional,
  }));
  const planned = parts.map((part) => part.block);

  const full = fullBookends(planned, spec.hard, trainee);
  const maxSec = Math.min(maxMin, tweaks.maxMin ?? Infinity) * 60 + ROUNDING_SEC;
  const lean = full && leanBookends(full, maxSec);
  const mainSec = maxSec - (lean ? bookendSec(lean) : 0);
  const plannedSec = estimateSec(planned, trainee);
  const allowedSec = Math.min(plannedSec, mainSec) * (tweaks.easier ? EASIER_VOLUME : 1);
  const main = allowedSec < plannedSec ? shorten(parts, allowedSec, trainee) : planned;

  const usedSec = main === planned ? plannedSec : estimateSec(main, trainee);
  const ends = full && lean && toppedUp(lean, full, mainSec - usedSec);
  const blocks = (
    ends
      ? [
          warmUp(main, setting, ends.warmUp * 60),
          ...main,
          coolDown(main, setting, ends.coolDown * 60),
        ]
      : main
  ).map((block, order) => ({ ...block, order }));

  const essential = planned.filter((_, index) => !parts[index]?.optional);
  const shortened = isTest(spec) && allowedSec < estimateSec(essential, trainee);
  const notices = noticesFor(spec, main, shortened, setting);
  return {
    title: shortened ? `${spec.title}, shortened`.slice(0, MAX_TITLE_LENGTH) : spec.title,
    purpose: spec.purpose,
    focus: spec.focus,
    level: trainee.level,
    estDurationMin: estimateMin(blocks, trainee),
    blocks,
    ...(notices.length > 0 && { notices }),
  };
}
