import { type BlockDesign, clock, type Design, type Move, move, piece } from './design';
// prettier-ignore
import {
  ANY_ROWS, BURPEES, CARRY, CLIMBERS, CRAWL, HIGH_KNEES, LUNGES, MACHINE, PRESS, ROWS, SHUFFLES, SIT_UPS, SKATERS, SKI_HINGES, SKIPPING, SQUATS, SWINGS, UP_DOWNS, WALL_BALLS,
} from './moves';

// Cardio and a move take turns, so that two people can share one weight.
// prettier-ignore
const SQUAT_CIRCUITS = [
  [SKIPPING, SQUATS, CLIMBERS, SWINGS, HIGH_KNEES, SIT_UPS],
  [SKIPPING, SWINGS, SHUFFLES, WALL_BALLS, CLIMBERS, CARRY],
  [SKIPPING, SQUATS, CLIMBERS, SKI_HINGES, SKATERS],
  [HIGH_KNEES, SQUATS, CRAWL, SKATERS, CLIMBERS],
];
// prettier-ignore
const LUNGE_CIRCUITS = [
  [HIGH_KNEES, LUNGES, BURPEES, ROWS, SHUFFLES, SIT_UPS],
  [SKATERS, ROWS, BURPEES, LUNGES, SHUFFLES, CARRY],
  [HIGH_KNEES, LUNGES, BURPEES, SHUFFLES, SIT_UPS],
  [SHUFFLES, LUNGES, BURPEES, SIT_UPS, SKIPPING],
];
// prettier-ignore
const LIGHT_CIRCUITS = [
  [SKIPPING, CARRY, CLIMBERS, PRESS, SKATERS],
  [SKIPPING, CARRY, SHUFFLES, SIT_UPS, CLIMBERS],
  [SKIPPING, PRESS, SKATERS, SIT_UPS, CLIMBERS],
  [SKIPPING, PRESS, SKATERS, CRAWL, SHUFFLES],
  [SKIPPING, CARRY, SKATERS, CRAWL, SHUFFLES],
  [SKIPPING, ANY_ROWS, SKATERS, CRAWL, SHUFFLES],
  [SKIPPING, ANY_ROWS, CLIMBERS, SKATERS, SHUFFLES],
  [SKIPPING, UP_DOWNS, SKATERS, SKI_HINGES, SHUFFLES],
  [SKIPPING, SKI_HINGES, SKATERS, CRAWL, SHUFFLES],
];

const LONG_TURNS = [clock(40, 20, 'beginner'), clock(45, 15, 'trained')];
const EVEN_TURNS = [clock(30, 30, 'beginner'), clock(40, 20, 'trained')];
const QUICK_TURNS = [clock(30, 15)];

// prettier-ignore
const circuit = (title: string, menus: readonly (readonly Move[])[], variants: BlockDesign['variants'], rpe: number): BlockDesign => ({
  title, menus, variants, rpe, format: 'interval', fewest: 4, count: [3, 5],
  note: 'Find a rhythm that you can keep for the whole of each interval.',
});

export const EASY_CIRCUIT = circuit('Cardio circuit', LIGHT_CIRCUITS, LONG_TURNS, 6);

// Two people cannot share a machine for this long, but they can walk together.
const LONG_WALK = piece(move({ brisk_walk: 60, walk: 60 }));
const EASY_MACHINE = piece(move({ ...MACHINE.options, treadmill_incline_walk: 60 }, LONG_WALK));
/** A beginner's long workout gets its length from this, and not from another circuit. */
// prettier-ignore
export const EASY_FINISH: BlockDesign = {
  title: 'Easy finish', format: 'interval', zone: 'easy', count: [1, 1], menus: [[EASY_MACHINE], [LONG_WALK]],
  variants: [10, 12, 15, 20, 25, 30].map((min) => ({ durationSec: min * 60, size: min })),
  note: 'Keep moving, at an effort that lets you talk in full sentences.',
};

// prettier-ignore
const ANY_CIRCUIT = [
  ...SQUAT_CIRCUITS.slice(0, 2), ...LUNGE_CIRCUITS,
  [SKIPPING, SWINGS, BURPEES, ROWS, SKATERS, CARRY],
  [SKIPPING, SWINGS, BURPEES, SQUATS, CLIMBERS, CARRY],
  [SKIPPING, SQUATS, BURPEES, SIT_UPS, SKATERS, CLIMBERS],
  [SKATERS, BURPEES, SQUATS, CLIMBERS, HIGH_KNEES, SIT_UPS],
  [HIGH_KNEES, BURPEES, LUNGES, CLIMBERS, SKATERS],
];
const CIRCUIT = {
  title: 'Cardio circuit',
  purpose: 'Keeps your heart rate up by changing muscles before any one of them tires.',
  onlyFor: 'no_engine',
} as const;

/** Endurance with nowhere to run and no machine. */
// prettier-ignore
export const FLOOR_ENDURANCE: readonly Design[] = [
  { ...CIRCUIT, minutes: [10, 15], blocks: [{ ...circuit('Circuit', ANY_CIRCUIT, [...LONG_TURNS, ...QUICK_TURNS], 7), fewest: 3, count: [2, 3] }] },
  { ...CIRCUIT, minutes: [20, 35], blocks: [circuit('Circuit', ANY_CIRCUIT, [...LONG_TURNS, ...QUICK_TURNS], 7)] },
  {
    ...CIRCUIT, title: 'Two cardio circuits', minutes: [35, 65], beginnerMostMin: 55,
    blocks: [circuit('Longer turns', SQUAT_CIRCUITS, LONG_TURNS, 6), circuit('Shorter turns', LUNGE_CIRCUITS, [...EVEN_TURNS, ...QUICK_TURNS], 7)],
  },
  {
    ...CIRCUIT, title: 'Three cardio circuits', minutes: [65, 90], who: 'trained',
    purpose: 'A long aerobic session in a small space: one circuit to settle in, one to work, and a lighter one to finish.',
    blocks: [circuit('Settle in', SQUAT_CIRCUITS, LONG_TURNS, 6), circuit('Work', LUNGE_CIRCUITS, EVEN_TURNS, 7), { ...EASY_CIRCUIT, title: 'Keep going' }],
  },
  {
    ...CIRCUIT, title: 'Two circuits and a walk', minutes: [60, 90], who: 'beginner',
    purpose: 'A long aerobic session: one circuit to settle in, one to work, and easy time on your feet to finish.',
    blocks: [circuit('Settle in', SQUAT_CIRCUITS, LONG_TURNS, 6), circuit('Work', LUNGE_CIRCUITS, EVEN_TURNS, 7), EASY_FINISH],
  },
];
