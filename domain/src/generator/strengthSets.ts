import { LIGHT_SHARE, weightsFor } from '../athlete/loads';
import { exerciseOf } from '../catalog/exercises';
import { type Exercise } from '../model/exercise';
import { type Pattern } from '../model/vocabulary';
import { type Item } from '../model/workout';
import { rampSetsFor } from '../workout/lifting';
import { type Setting } from '../workout/setting';
import { type Turn } from './choose';
import { type Making } from './making';

/** A rep that takes this long already has its tempo. */
const SLOW_FORM_SEC = 4;
const TEMPOS = {
  slow: { note: 'Take 3 s to lower each rep.', slowSec: 1.5 },
  secondWeight: {
    note: 'Hold this weight in each hand, and take 3 s to lower each rep.',
    slowSec: 1.5,
  },
  light: {
    note: 'Your weight is light for this, so take 3 s to lower it and pause for 1 s.',
    slowSec: 2.5,
  },
};
/** A shorter workout's warm-up does not prepare the legs for its first lift. */
const FULL_WARM_UP_FROM_MIN = 25;
const FULL_LOAD_SHARE = 0.9;
const LEG_PATTERNS: readonly Pattern[] = ['squat', 'hinge', 'lunge'];

/** A leg lift with a light weight in one hand, whose twin lies unused. */
function takesSecondWeight({ exercise, item, loadShare }: Turn, setting: Setting): boolean {
  return (
    loadShare < LIGHT_SHARE &&
    exercise.grip === 'one_hand' &&
    LEG_PATTERNS.includes(exercise.pattern) &&
    weightsFor(exercise, setting).filter((kg) => kg === item.loadKg).length > 1
  );
}

/** A slow descent keeps a set hard when the weight is light, as hand weights soon are for the legs. */
export function tempoOf(turn: Turn, setting: Setting): Partial<Item> | undefined {
  const { exercise, loadShare } = turn;
  const { pattern, equipment, uses, secPerUnit, station, perSide, grip } = exercise;
  if (!uses.includes('lift') || station) return undefined;
  if (takesSecondWeight(turn, setting)) return TEMPOS.secondWeight;
  if (secPerUnit >= SLOW_FORM_SEC) return undefined;
  if (loadShare < LIGHT_SHARE) return TEMPOS.light;
  // One leg, or two weights past a beginner's, make it hard enough once the load is right.
  const isFullyLoaded =
    !!equipment &&
    (perSide || (grip === 'pair' && setting.trainee.level !== 'beginner')) &&
    loadShare >= FULL_LOAD_SHARE;
  const isEasyForLegs = LEG_PATTERNS.includes(pattern) && equipment !== 'barbell' && !isFullyLoaded;
  return isEasyForLegs ? TEMPOS.slow : undefined;
}

const isSquatOrDeadlift = ({ movement, perSide }: Exercise): boolean =>
  (movement === 'squat' || movement === 'deadlift') && !perSide;

/** A squat or deadlift with an intermediate's load or more is built up to wherever it comes, and so is a leg lift that opens a short workout. */
export function withRampSets(items: readonly Item[], { request, setting }: Making): Item[] {
  const opener = request.durationMin < FULL_WARM_UP_FROM_MIN && items[0];
  return items.map((item) => {
    const exercise = exerciseOf(item.exerciseId);
    const { baseKg, pattern, station } = exercise;
    if (!baseKg || !item.reps || station) return item;
    const isHeavy =
      isSquatOrDeadlift(exercise) && (item.loadKg ?? 0) >= baseKg[setting.trainee.sex];
    const isCold = item === opener && LEG_PATTERNS.includes(pattern);
    const rampSets = (isHeavy || isCold) && rampSetsFor(item, setting);
    return rampSets ? { ...item, rampSets } : item;
  });
}
