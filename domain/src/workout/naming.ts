import { exerciseOf } from '../catalog/exercises';
import { isPacedRun } from '../log/splits';
import { type SessionKind } from '../model/vocabulary';
import { type Block, type Item } from '../model/workout';
import { type WorkoutSpec } from '../model/workoutSpec';
import { capitalised, listOf } from '../text/words';
import { itemsOf } from './items';
import { isEasy } from './targets';

// Words are written for the planned exercises. Where other work takes their place, it is named for what it is.

/** Strength, sled work and simulations are missing, since their aims hold whatever the exercises. */
const PURPOSES: Partial<Record<SessionKind, string>> = {
  endurance: 'Builds the aerobic base that the whole race rests on, at a talking effort.',
  recovery: 'Keeps you loose without adding fatigue. Easier is better today.',
  run_intervals: 'Trains your heart and lungs to hold a hard effort and recover from it.',
  station_run: 'Teaches you to keep moving straight after hard station work.',
  functional: 'Builds the stamina to keep working through the stations.',
  benchmark: 'A hard, even effort. Note what you did, and compare it next time.',
};

/** By movement. */
const CARDIO_NOUNS: Partial<Record<string, string>> = {
  run: 'run',
  bike: 'ride',
  rowing: 'row',
  ski: 'ski',
  walk: 'walk',
};

const isRun = ({ exerciseId }: Item): boolean => isPacedRun(exerciseOf(exerciseId));

/** A treadmill run is still the run that was written. */
const isOtherWork = (item: Item): boolean =>
  !!item.replaces && !(isRun(item) && item.standsInFor === 'run');

const lostItsRunning = (items: readonly Item[]): boolean =>
  items.some(({ standsInFor }) => standsInFor === 'run') && !items.some(isRun);

/** "run", "ride", or "cardio" for a mixture. */
function cardioNoun(items: readonly Item[]): string {
  const [movement = '', ...others] = new Set(
    items.map((item) => exerciseOf(item.exerciseId).movement),
  );
  return (others.length === 0 && CARDIO_NOUNS[movement]) || 'cardio';
}

/** "Goblet squat and dumbbell row": the main lifts, else what each block opens on. */
function leadNames(blocks: readonly Block[]): string {
  const leads = [
    ...itemsOf(blocks).filter(({ anchor }) => anchor),
    ...blocks.flatMap(({ items }) => items[0] ?? []),
  ];
  const [first = '', ...others] = new Set(
    leads.map(({ exerciseId }) => exerciseOf(exerciseId).name),
  );
  const inSentence = (name: string): string =>
    name.replace(/^(?!Romanian|Bulgarian|SkiErg)./, (letter) => letter.toLowerCase());
  return listOf([first, ...others.slice(0, 1).map(inSentence)]);
}

const MOST_TITLE_LETTERS = 28;

/** A plan's title has its week too, so a long one names the movements only. */
const withoutKit = (names: string): string =>
  names.length <= MOST_TITLE_LETTERS
    ? names
    : capitalised(names.replace(/(double )?(kettlebell|dumbbell) /gi, ''));

function titleOfWork(
  { kind, long, title, titleSuffix }: WorkoutSpec,
  main: readonly Block[],
): string {
  const items = itemsOf(main);
  const titles: Partial<Record<SessionKind, string>> = {
    endurance: `${long ? 'Long' : 'Easy'} ${cardioNoun(items)}`,
    recovery: `Recovery ${cardioNoun(items)}`,
    run_intervals: items.some(isRun) ? 'Run intervals' : 'Cardio intervals',
    station_run: items.some(isRun) ? 'Run into stations' : 'Cardio into stations',
    sled: items.some(({ exerciseId }) => exerciseOf(exerciseId).equipment === 'sled')
      ? leadNames(main)
      : 'Push and pull, no sled',
    strength: titleSuffix ? withoutKit(leadNames(main)) : leadNames(main),
    functional: 'Station conditioning',
    benchmark: 'Test with stand-ins',
  };
  return titles[kind] ?? title;
}

/** A block whose work is all other, or whose running is gone, loses the title and note written for it. */
export function wordedBlock(block: Block): Block {
  const { items } = block;
  if (!items.every(isOtherWork) && !lostItsRunning(items)) return block;
  const { title: _title, note: _note, ...unworded } = block;
  if (items.every(({ standsInFor }) => standsInFor === 'run'))
    return { ...unworded, title: items.every(isEasy) ? 'Easy cardio' : 'Cardio' };
  return items.length > 2
    ? unworded
    : { ...unworded, title: leadNames(items.map((item) => ({ ...block, items: [item] }))) };
}

/** `essential` are the fitted blocks that give the session its name; `main` is what time left of them all. */
export function wordingOf(
  spec: WorkoutSpec,
  essential: readonly Block[],
  main: readonly Block[],
): { title: string; purpose: string } {
  const items = itemsOf(essential);
  const lostItsExtras = spec.kind === 'endurance' && main.length < spec.blocks.length;
  if (!items.some(isOtherWork) && !lostItsExtras)
    return { title: spec.title, purpose: spec.purpose };
  return { title: titleOfWork(spec, essential), purpose: PURPOSES[spec.kind] ?? spec.purpose };
}
