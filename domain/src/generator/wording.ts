import type { Exercise } from '../model/exercise';
import { type RacePart, RACE_PARTS, type TrainingFocus } from '../model/vocabulary';
import type { Block, WorkoutBody } from '../model/workout';
import { RACE_PART_LABELS } from '../text/labels';
import { capitalised, listOf } from '../text/words';
import { mainBlocksOf } from '../workout/items';
import { type Effort } from './recipes/recipe';
import { effortOf, recipeOf } from './recipes/recipes';
import { type Ease, type GeneratorRequest } from './request';
import { exercisesOf } from './tally';
import { trains } from './wishes';

// prettier-ignore
const WORDS_BY_MOVEMENT: Record<string, string> = {
  run: 'run', ski: 'ski', rowing: 'row', bike: 'bike', rope: 'rope', sled: 'sled',
  burpee: 'burpee', carry: 'carry', jump: 'jump', thruster: 'thruster', squat: 'squat',
  lunge: 'lunge', swing: 'swing', deadlift: 'deadlift', bridge: 'bridge', clean: 'clean',
  press: 'press', floor_press: 'press', push_up: 'push-up', pull_up: 'pull-up', row: 'pull',
  clean_press: 'press', prone: 'pull', plank: 'plank', sit_up: 'core', ski_pull: 'pull',
  high_pull: 'pull', climber: 'climber', skip: 'skip', shuffle: 'shuffle',
};

/** Where the movement's word would mislead. */
// prettier-ignore
const WORDS_BY_ID: Record<string, string> = {
  wall_ball: 'wall ball', kb_snatch: 'snatch', db_snatch: 'snatch', box_step_up: 'step-up',
  box_step_over: 'step-up', squat_reach: 'squat', single_leg_deadlift: 'hinge', good_morning: 'hinge',
  band_good_morning: 'hinge', paused_single_leg_deadlift: 'hinge',
  band_backward_walk: 'band', pike_push_up: 'push-up', fast_hinge: 'hinge',
};

const FEELS: Record<TrainingFocus, Record<Effort, string>> = {
  endurance: {
    hard: 'Breathing hard but in control, with even efforts from first to last.',
    steady: 'A rhythm that you could hold for longer than you are asked to.',
    easy: 'Easy throughout: you should finish fresher than you began.',
  },
  stamina: {
    hard: 'Keep moving while tired, with short breaks that you choose.',
    steady: 'Smooth and unbroken, with something always in reserve.',
    easy: 'Easy throughout: you should finish fresher than you began.',
  },
  strength: {
    hard: 'Strong, clean reps with real rest. Stop each set two reps short of failure.',
    steady: 'Controlled reps with real rest. Stop each set three reps short of failure.',
    easy: 'Light and crisp, to keep the pattern without getting sore.',
  },
};

const EASE_NOTICES: Record<Ease, string> = {
  tired_legs: 'Eased to let your legs recover: no heavy leg work, jumps or hard efforts.',
  key_session: 'Eased to keep you fresh for a key session: lighter loads and no hard efforts.',
  race_week: 'Eased for race week: light loads and easy efforts only.',
};

const MAX_PARTS_NAMED = 3;

/** The blocks that give a workout its character: its lifts, else its worked blocks, else all of them. */
function leadBlocks(main: readonly Block[]): readonly Block[] {
  const lifts = main.filter((block) => recipeOf(block)?.kind === 'lift');
  const worked = main.filter((block) => effortOf(block) !== 'easy');
  return [lifts, worked].find((blocks) => blocks.length > 0) ?? main;
}

const rankInTitle = ({ uses, equipment }: Exercise): number =>
  Number(uses.includes('engine')) + Number(equipment !== undefined);

/** Named after two of its exercises, runs and machines first, then those with kit. */
export function titleFor(main: readonly Block[], { focus }: GeneratorRequest): string {
  const blocks = leadBlocks(main);
  const isLifting = blocks.every((block) => recipeOf(block)?.kind === 'lift');
  const exercises = exercisesOf(blocks).filter(
    ({ uses }) => !isLifting || uses.includes('lift') || uses.includes('power'),
  );
  const words = exercises
    .sort((a, b) => rankInTitle(b) - rankInTitle(a))
    .map(({ id, movement }) => WORDS_BY_ID[id] ?? WORDS_BY_MOVEMENT[movement])
    .filter((word) => word !== undefined);
  const lead = listOf([...new Set(words)].slice(0, 2)) || 'floor';
  return capitalised(`${lead} ${focus}`);
}

/** What an exercise does for a part of the race: it is that part, is aimed at it, trains it, or only supports it. */
function helpScore(exercise: Exercise, part: RacePart): number {
  const { serves, station, uses } = exercise;
  if (station === part || (uses.includes('engine') && serves[0] === part)) return 6;
  if (!trains(exercise, part)) return 0.25;
  return serves[0] === part ? 2 : 1;
}

/** The parts of the race that the main work helps most, those asked for first. */
function partsHelped(main: readonly Block[], asked: readonly RacePart[]): RacePart[] {
  const lead = exercisesOf(leadBlocks(main));
  const scores = new Map<RacePart, number>();
  for (const exercise of exercisesOf(main))
    for (const part of exercise.serves) {
      const isAsked = asked.includes(part) && trains(exercise, part);
      if (!isAsked && !exercise.equipment && !lead.includes(exercise)) continue;
      scores.set(part, (scores.get(part) ?? 0) + helpScore(exercise, part) + (isAsked ? 20 : 0));
    }
  const scoreOf = (part: RacePart): number => scores.get(part) ?? 0;
  return RACE_PARTS.filter((part) => scores.has(part))
    .sort((a, b) => scoreOf(b) - scoreOf(a) || RACE_PARTS.indexOf(a) - RACE_PARTS.indexOf(b))
    .slice(0, MAX_PARTS_NAMED);
}

/** The intended feel, and the parts of the race that it helps. */
export function purposeFor(
  main: readonly Block[],
  { focus, stations = [] }: Pick<GeneratorRequest, 'focus' | 'stations'>,
): string {
  const efforts = main.map(effortOf);
  const peak = (['hard', 'steady'] as const).find((effort) => efforts.includes(effort)) ?? 'easy';
  const parts = partsHelped(main, stations).map((part) => RACE_PART_LABELS[part]);
  const helps = parts.length > 0 ? ` Helps in the race: ${listOf(parts)}.` : '';
  return FEELS[focus][peak] + helps;
}

/** A draft as edited, described again. A title that the athlete wrote is kept. */
export function reworded(
  before: WorkoutBody,
  edited: WorkoutBody,
  request: GeneratorRequest,
): WorkoutBody {
  const main = mainBlocksOf(edited);
  const isOurs = edited.title === titleFor(mainBlocksOf(before), request);
  return {
    ...edited,
    title: isOurs ? titleFor(main, request) : edited.title,
    purpose: purposeFor(main, request),
  };
}

export const easeNotices = ({ ease }: GeneratorRequest): string[] =>
  ease ? [EASE_NOTICES[ease]] : [];
