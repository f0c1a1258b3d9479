import { FULL_GYM } from '../athlete/kits';
import { type Trainee } from '../athlete/trainee';
import { exerciseOf } from '../catalog/exercises';
import { ownDivision } from '../catalog/raceStandards';
import { type Tweaks } from '../model/plan';
import { type Block, type WorkoutBody } from '../model/workout';
import { type WorkoutSpec } from '../model/workoutSpec';
import { coolDown, warmUp } from './bookends';
import { easedBlocks, EASIER_VOLUME } from './easier';
import { BLOCK_CHANGE_SEC, estimateMin, estimateSec } from './estimate';
import { fitBlock } from './fitBlock';
import { canRunWith } from './notices';
import { type Setting } from './prescribe';
import { shorten, type Trimmable } from './shorten';
import { isEasy } from './targets';

export interface FitOptions extends Setting {
  /** A ceiling on `estDurationMin`. */
  maxMin?: number;
  tweaks?: Tweaks;
}

interface BookendMin {
  warmUp: number;
  coolDown: number;
}

const BOOKEND_MIN = {
  hard: { warmUp: 10, coolDown: 5 },
  steady: { warmUp: 7, coolDown: 4 },
  easy: { warmUp: 3, coolDown: 2 },
  least: { warmUp: 2, coolDown: 1 },
} as const satisfies Record<string, BookendMin>;

/** When time is short, the warm-up and cool-down keep only these shares of it. */
const BOOKEND_SHARE = { warmUp: 0.18, coolDown: 0.07 };

/** An estimate is rounded to the minute, so this much over still reads as the ceiling. */
const ROUNDING_SEC = 29;

const DEFAULT_RPE = { hard: 8, steady: 7, easy: 4 };

function intensityOf({ hard, kind }: WorkoutSpec): keyof typeof DEFAULT_RPE {
  if (hard) return 'hard';
  return kind === 'endurance' || kind === 'recovery' ? 'easy' : 'steady';
}

/** An easy continuous run warms up and cools down by itself. */
function isOwnWarmUp(main: readonly Block[]): boolean {
  return main.every(
    ({ items, rounds = 1 }) =>
      rounds === 1 &&
      items.every(
        (item) => item.paceZone === 'easy' && exerciseOf(item.exerciseId).category === 'run',
      ),
  );
}

const bookendSec = (min: BookendMin): number =>
  (min.warmUp + min.coolDown) * 60 + 2 * BLOCK_CHANGE_SEC;

function leanBookends(full: BookendMin, maxSec: number): BookendMin {
  const lean = (end: keyof BookendMin): number =>
    Math.min(
      full[end],
      Math.max(BOOKEND_MIN.least[end], Math.round((maxSec * BOOKEND_SHARE[end]) / 60)),
    );
  return { warmUp: lean('warmUp'), coolDown: lean('coolDown') };
}

/** Whole minutes that the main work left over go back to the warm-up, then to the cool-down. */
function toppedUp(lean: BookendMin, full: BookendMin, spareSec: number): BookendMin {
  const spareMin = Math.max(0, Math.floor(spareSec / 60));
  const warmer = Math.min(full.warmUp - lean.warmUp, Math.ceil(spareMin / 2));
  const cooler = Math.min(full.coolDown - lean.coolDown, spareMin - warmer);
  return {
    warmUp: Math.min(full.warmUp, lean.warmUp + spareMin - cooler),
    coolDown: lean.coolDown + cooler,
  };
}

function within(parts: readonly Trimmable[], maxSec: number, trainee: Trainee): Block[] {
  const blocks = parts.map((part) => part.block);
  return estimateSec(blocks, trainee) > maxSec ? shorten(parts, maxSec, trainee) : blocks;
}

function noticesFor(
  spec: WorkoutSpec,
  main: readonly Block[],
  shortened: boolean,
  { kit }: Setting,
): string[] {
  const isTest = spec.kind === 'benchmark' || spec.kind === 'simulation';
  const standsIn = main.flatMap((block) => block.items.flatMap((item) => item.standsInFor ?? []));
  return [
    standsIn.includes('run') &&
      !canRunWith(kit) &&
      'There is nowhere to run with this kit. This trains your engine, but does not prepare your legs for 8 km of running.',
    isTest &&
      standsIn.length > 0 &&
      'Stand-ins match the effort, but their times are not race times.',
    isTest &&
      shortened &&
      'Shortened to fit your time, so do not compare it with the full version.',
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

  const allEasy = planned.every((block) => block.items.every(isEasy));
  const full = BOOKEND_MIN[spec.hard ? 'hard' : allEasy ? 'easy' : 'steady'];
  const maxSec = Math.min(maxMin, tweaks.maxMin ?? Infinity) * 60 + ROUNDING_SEC;
  const lean = isOwnWarmUp(planned) ? undefined : leanBookends(full, maxSec);
  const mainSec = maxSec - (lean ? bookendSec(lean) : 0);
  const plannedSec = estimateSec(planned, trainee);
  const allowedSec = Math.min(plannedSec, mainSec) * (tweaks.easier ? EASIER_VOLUME : 1);
  const main = within(parts, allowedSec, trainee);

  const ends = lean && toppedUp(lean, full, mainSec - estimateSec(main, trainee));
  const blocks = (
    ends
      ? [
          warmUp(main, setting, ends.warmUp * 60),
          ...main,
          coolDown(main, setting, ends.coolDown * 60),
        ]
      : main
  ).map((block, order) => ({ ...block, order }));

  const notices = noticesFor(spec, main, allowedSec < plannedSec, setting);
  return {
    title: spec.title,
    purpose: spec.purpose,
    ...(notices.length > 0 && { notices }),
    focus: spec.focus,
    level: trainee.level,
    estDurationMin: estimateMin(blocks, trainee),
    blocks,
  };
}
