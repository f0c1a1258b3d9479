import { exerciseOf } from '../catalog/exercises';
import { type Block, type WorkoutBody } from '../model/workout';
import { withBookends } from '../workout/bookends';
import { type BookendMin, bookendSec, leanBookends, toppedUp } from '../workout/bookendTime';
import { estimateMin, estimateSec } from '../workout/estimate';
import { itemsOf } from '../workout/items';
import { standInNotices } from '../workout/notices';
import { type Ease, type GeneratorRequest, settingOf } from './request';
import { type Making } from './sizing';

/** A workout's main work and its words. */
export interface Idea {
  title: string;
  purpose: string;
  main: Block[];
  notice?: string;
}

/** Inside the promised tenth, with room for rounding to the minute. */
const TIME_TOLERANCE = 0.08;
/** For each this many minutes, the warm-up and cool-down may each give or take one, to suit the main work. */
const SPARE_MINUTE_EACH = 30;

export const mainSecOf = (durationMin: number): number =>
  durationMin * 60 - bookendSec(leanBookends(durationMin * 60));

const isOnTime = (sec: number, durationMin: number): boolean =>
  Math.abs(sec / (durationMin * 60) - 1) <= TIME_TOLERANCE;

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

/** The idea with its warm-up and cool-down. Undefined when that misses the time asked for. */
export function wholeWorkout(
  { title, purpose, main, notice }: Idea,
  { request, setting }: Making,
): WorkoutBody | undefined {
  const { durationMin, focus, style } = request;
  const { trainee } = setting;
  const usual = leanBookends(durationMin * 60);
  const give = Math.floor(durationMin / SPARE_MINUTE_EACH);
  const moved = (by: number): BookendMin => ({
    warmUp: usual.warmUp + by,
    coolDown: usual.coolDown + by,
  });
  const spareSec = durationMin * 60 - estimateSec(main, trainee) - bookendSec(moved(-give));
  const ends = toppedUp(moved(-give), moved(give), spareSec);
  const blocks = withBookends(main, ends, setting);
  if (!isOnTime(estimateSec(blocks, trainee), durationMin)) return undefined;
  const named = title.replace('{lead}', leadWord(main));
  return {
    title:
      style === 'partner' ? `Partner ${named.charAt(0).toLowerCase()}${named.slice(1)}` : named,
    purpose,
    focus,
    level: trainee.level,
    estDurationMin: estimateMin(blocks, trainee),
    blocks,
    notices: noticesOf(main, request, notice),
  };
}
