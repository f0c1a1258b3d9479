import { exerciseOf } from '../catalog/exercises';
import { clamp } from '../model/arithmetic';
import { type Block, type WorkoutBody } from '../model/workout';
import { withBookends } from '../workout/bookends';
import { type BookendMin, leanBookends, mainSecOf } from '../workout/bookendTime';
import { estimateMin, estimateSec } from '../workout/estimate';
import { itemsOf } from '../workout/items';
import { standInNotices } from '../workout/notices';
import { type Making } from './making';
import { type Ease, type GeneratorRequest, settingOf } from './request';

/** A workout's main work and its words. */
export interface Idea {
  title: string;
  purpose: string;
  main: Block[];
  notice?: string;
  /** Up to 1, a coach would write it. Over that, it overdoes something by this much. */
  strain: number;
}

/** Inside the promised tenth, with room for rounding to the minute. Running over is worse than ending early. */
const TIME_TOLERANCE = { under: 0.08, over: 0.03, leastSec: 50 };
/** To suit the main work, the warm-up and cool-down together may lose, or gain, a minute for each this many. */
const MINUTES_FOR_ONE = { less: 30, more: 18 };

const bookendGiveMin = (durationMin: number): [less: number, more: number] => [
  Math.floor(durationMin / MINUTES_FOR_ONE.less),
  Math.floor(durationMin / MINUTES_FOR_ONE.more),
];

/** The seconds by which the main work may be under, and over, `mainSecOf`. */
export function timeAllowed(durationMin: number): [under: number, over: number] {
  const [less, more] = bookendGiveMin(durationMin);
  const { under, over, leastSec } = TIME_TOLERANCE;
  return [
    60 * more + Math.max(leastSec, durationMin * 60 * under),
    60 * less + Math.max(leastSec, durationMin * 60 * over),
  ];
}

/** How far a workout misses its time, in whole minutes, when its main work is this much over `mainSecOf`. */
export function missMin(overSec: number, durationMin: number): number {
  const [less, more] = bookendGiveMin(durationMin);
  return Math.round(Math.max(0, overSec / 60 - less, -overSec / 60 - more / 2));
}

function bookendsBeside(overSec: number, durationMin: number): BookendMin {
  const { warmUp, coolDown } = leanBookends(durationMin * 60);
  const [less, more] = bookendGiveMin(durationMin);
  const spareMin = clamp(Math.round(-overSec / 60), -less, more);
  const cooler = spareMin > 0 ? Math.ceil(spareMin / 2) : 0;
  return { warmUp: warmUp + spareMin - cooler, coolDown: coolDown + cooler };
}

/** By movement. */
// prettier-ignore
const LEAD_WORDS: Partial<Record<string, string>> = {
  run: 'Run', rowing: 'Row', ski: 'Ski', bike: 'Bike', walk: 'Walk',
  squat: 'Squat', deadlift: 'Deadlift', lunge: 'Split squat', bridge: 'Glute',
};

/** A word for what the main work opens on. */
export function leadWord(main: readonly Block[]): string {
  const { movement, pattern } = exerciseOf(itemsOf(main)[0]?.exerciseId ?? '');
  return LEAD_WORDS[movement] ?? (pattern === 'cardio' ? 'Cardio' : 'Strength');
}

export const EASE_NOTICES: Record<Ease, string> = {
  tired_legs:
    'Eased off after hard leg work: no squats, lunges, jumps or sled, and an easy effort.',
  key_session:
    'Eased off before a key session: no loaded squats or lunges, jumps or sled, and an easy effort.',
  race_week:
    'Eased off for race week: no loaded squats or lunges, jumps or sled, and an easy effort.',
};

export function noticesOf(
  main: readonly Block[],
  request: GeneratorRequest,
  notice?: string,
): string[] | undefined {
  const { ease } = request;
  const notices = [
    ease && EASE_NOTICES[ease],
    notice,
    ...standInNotices(itemsOf(main), settingOf(request)),
  ].filter((line) => line !== undefined);
  return notices.length > 0 ? notices : undefined;
}

/** The idea with its warm-up and cool-down. */
export function wholeWorkout(
  { title, purpose, main, notice }: Idea,
  { request, setting }: Making,
): WorkoutBody {
  const { durationMin, focus, style } = request;
  const { trainee } = setting;
  const overSec = estimateSec(main, trainee) - mainSecOf(durationMin);
  const blocks = withBookends(main, bookendsBeside(overSec, durationMin), setting);
  const named = title.replace('{lead}', leadWord(main));
  return {
    title: style === 'partner' ? `${named} with a partner` : named,
    purpose,
    focus,
    level: trainee.level,
    estDurationMin: estimateMin(blocks, trainee),
    blocks,
    notices: noticesOf(main, request, notice),
  };
}
