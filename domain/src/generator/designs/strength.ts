import {
  type BlockDesign,
  type Design,
  each,
  main,
  minutes,
  type Move,
  piece,
  move,
} from './design';
import { EASY_CIRCUIT, EASY_FINISH } from './floor';
// prettier-ignore
import {
  BAR_DEADLIFT, BAR_HINGE, BAR_PRESS, BAR_SQUAT, CALVES, HEAVY_DEADLIFT, HEAVY_FRONT_SQUAT, HEAVY_SQUAT, HINGE, HIPS, LUNGE, OVERHEAD,
  PLANK, PULL, PUSH, ROW, SECOND_BAR_SQUAT, SIDE_PLANK, SQUAT, TRUNK,
} from './lifts';
import {
  BURPEES,
  CARRY,
  CRAWL,
  MACHINE,
  RUN,
  SLED_PULL,
  SLED_PUSH,
  SPRINT,
  SWINGS,
  WALL_BALLS,
} from './moves';

const TWO_LEFT = 'End each set with two good reps still in you.';

// prettier-ignore
const heavy = (lift: Move): BlockDesign =>
  ({ title: 'Main lift', format: 'straight', count: [3, 5], menus: [[main(lift)]], note: TWO_LEFT });

/** The moves after the first `fewest` join when there is time and kit for them. */
// prettier-ignore
const sets = (fewest: number, ...menus: Move[][]): BlockDesign =>
  ({ format: 'straight', count: [3, 4], fewest, menus, note: `Go through the list, then rest. ${TWO_LEFT}` });

const opening = (fewest: number, ...menus: Move[][]): BlockDesign =>
  sets(
    fewest,
    ...menus.map((menu) => menu.map((lift, place) => (place === 0 ? main(lift) : lift))),
  );

// prettier-ignore
const SLEDS: BlockDesign = {
  title: 'Sleds', format: 'straight', count: [3, 4], menus: [[SLED_PUSH, SLED_PULL]],
  note: 'Short steps and steady pressure. Floors differ, so go by effort too.',
};
// prettier-ignore
const FINISHER: BlockDesign = {
  title: 'Finisher', format: 'amrap', count: [6, 10], rpe: 8, variants: [{ size: 0.7 }],
  menus: [[SPRINT, WALL_BALLS, BURPEES], [SPRINT, SWINGS, BURPEES], [SPRINT, CARRY, BURPEES]],
  note: 'Quick and tidy. Stop a set before your form goes.',
};
const OFF_THE_LEGS = piece(move(MACHINE.options, RUN));
// prettier-ignore
const AEROBIC: BlockDesign = {
  title: 'Conditioning', format: 'interval', zone: 'race', rpe: 6, count: [3, 4],
  menus: [[OFF_THE_LEGS, CARRY, BURPEES], [RUN, CARRY, BURPEES], [OFF_THE_LEGS, BURPEES, CRAWL]], variants: each({ restSec: 15 }, [...minutes(2, 3, 4), { durationSec: 300, minutes: [85, 90] }]),
  note: 'Steady from the first round to the last: the hard work is done.',
};

const SQUAT_AND_PULL = opening(2, [BAR_SQUAT, PULL, PLANK], [BAR_SQUAT, ROW, TRUNK]);
const HINGE_AND_PUSH = sets(
  2,
  [BAR_HINGE, PUSH, SIDE_PLANK],
  [BAR_HINGE, OVERHEAD, TRUNK],
  [BAR_HINGE, PUSH, CARRY],
);
export const DEADLIFT_AND_PUSH = opening(
  2,
  [BAR_DEADLIFT, PUSH, TRUNK],
  [BAR_DEADLIFT, OVERHEAD, PLANK],
);
export const DEADLIFT_AND_PULL = opening(
  2,
  [BAR_DEADLIFT, PULL, TRUNK],
  [BAR_DEADLIFT, PULL, PLANK],
);
const SQUAT_SECOND = sets(
  2,
  [SECOND_BAR_SQUAT, PULL, SIDE_PLANK],
  [SECOND_BAR_SQUAT, ROW, CARRY],
  [SECOND_BAR_SQUAT, ROW, TRUNK],
);
const ONE_LEG = sets(
  3,
  [LUNGE, CARRY, TRUNK, CALVES],
  [LUNGE, OVERHEAD, CARRY, SIDE_PLANK],
  [LUNGE, HIPS, SIDE_PLANK, CALVES],
  [LUNGE, TRUNK, CALVES],
);
// prettier-ignore
const LONG_PAIRS: readonly (readonly BlockDesign[])[] = [
  [opening(3, [BAR_SQUAT, PULL, PLANK, CALVES]), sets(3, [BAR_HINGE, PUSH, LUNGE, TRUNK], [BAR_HINGE, OVERHEAD, LUNGE, TRUNK])],
  [opening(3, [BAR_DEADLIFT, PUSH, TRUNK, CALVES], [BAR_DEADLIFT, OVERHEAD, TRUNK, CALVES]), sets(3, [SECOND_BAR_SQUAT, ROW, LUNGE, SIDE_PLANK])],
].map((blocks) => blocks.map((block, place) => ({ ...block, count: [4, place === 0 ? 5 : 4] })));

const LEGS =
  'The stronger your legs, the smaller the share of them that the sled and wall balls take.';
const HIPS_AND_BACK = 'Strong hips and back, for the sled pull, the carry and the last runs.';
const FULL_BODY = {
  title: 'Full-body strength',
  purpose: 'Legs, hips, push and pull in turn, so that one muscle rests while another works.',
};
const SHORT = {
  title: 'Short strength circuit',
  purpose: 'The lifts that work the most muscle in the least time.',
  minutes: [10, 15],
} as const;
// prettier-ignore
const SHORT_LISTS = [[SQUAT, PUSH, ROW], [SQUAT, ROW, OVERHEAD], [HINGE, PUSH, LUNGE], [LUNGE, PUSH, ROW], [SQUAT, OVERHEAD, HINGE], [HINGE, OVERHEAD, SQUAT]];
/** Short rests allow a trained athlete's load on only one lift for the legs. */
// prettier-ignore
const ONE_LEG_LIFT_LISTS = [[SQUAT, PUSH, ROW], [SQUAT, ROW, OVERHEAD], [SQUAT, OVERHEAD, TRUNK], [LUNGE, PUSH, ROW], [HINGE, PUSH, TRUNK], [HINGE, OVERHEAD, PLANK]];
// prettier-ignore
const BAR_LISTS = [[BAR_SQUAT, PUSH, ROW], [BAR_SQUAT, PULL, OVERHEAD], [BAR_SQUAT, PUSH, PULL], [BAR_SQUAT, ROW, TRUNK], [BAR_DEADLIFT, PUSH, PULL], [BAR_DEADLIFT, OVERHEAD, ROW]];
const AND_CONDITIONING = {
  title: 'Strength, then conditioning',
  purpose: 'The lifts while you are fresh, then steady work on tired muscles, as in the race.',
  who: 'trained',
} as const;

/** A heavy barbell lift, its accessories, and the words for it. */
// prettier-ignore
const LIFT_DAYS = [
  { lift: HEAVY_SQUAT, purpose: LEGS, second: [BAR_HINGE, PULL, OVERHEAD], third: [LUNGE, CARRY, TRUNK, PUSH] },
  { lift: HEAVY_FRONT_SQUAT, purpose: LEGS, second: [BAR_HINGE, PUSH, ROW], third: [LUNGE, OVERHEAD, CARRY, SIDE_PLANK] },
  { lift: HEAVY_DEADLIFT, purpose: HIPS_AND_BACK, second: [BAR_PRESS, LUNGE, PULL], third: [SQUAT, PUSH, CARRY, SIDE_PLANK] },
];

// prettier-ignore
export const STRENGTH: readonly Design[] = [
  ...LIFT_DAYS.flatMap(({ lift, purpose, second, third }): Design[] => [
    { title: '{lead} and done', minutes: [15, 25], who: 'trained', purpose: 'One lift, done well: the most strength for the least time.', blocks: [heavy(lift)] },
    { title: '{lead} day', minutes: [35, 50], who: 'trained', purpose, blocks: [heavy(lift), sets(3, second)] },
    { title: '{lead} day', minutes: [55, 75], who: 'trained', purpose, blocks: [heavy(lift), sets(3, second), sets(3, third)] },
    {
      title: '{lead} and a finisher', minutes: [50, 65], who: 'trained', blocks: [heavy(lift), sets(3, second), FINISHER],
      purpose: 'Heavy work while you are fresh, then a short push while you are not.',
    },
  ]),
  {
    title: '{lead} and sleds', minutes: [55, 90], turns: 3,
    purpose: 'Leg strength first, then the two stations that need it most.',
    blocks: [SQUAT_AND_PULL, SLEDS, sets(3, [HINGE, PUSH, CARRY, SIDE_PLANK], [HINGE, OVERHEAD, CARRY, TRUNK])],
  },
  { ...SHORT, who: 'beginner', blocks: [{ ...sets(3, ...SHORT_LISTS), count: [2, 4] }] },
  { ...SHORT, minutes: [10, 10], who: 'trained', blocks: [{ ...sets(2, ...ONE_LEG_LIFT_LISTS), count: [2, 4] }] },
  { ...SHORT, minutes: [15, 15], who: 'trained', blocks: [{ ...opening(2, ...BAR_LISTS), count: [2, 4] }] },
  { ...SHORT, minutes: [20, 25], turns: 2, who: 'trained', blocks: [opening(3, ...BAR_LISTS)] },
  {
    ...FULL_BODY, minutes: [15, 25], turns: 3, who: 'beginner',
    blocks: [{ ...sets(4, [BAR_SQUAT, PUSH, HINGE, ROW], [BAR_DEADLIFT, OVERHEAD, SQUAT, ROW], [LUNGE, ROW, HINGE, PUSH], [BAR_SQUAT, PULL, HINGE, OVERHEAD], [HINGE, PUSH, LUNGE, PULL], [BAR_SQUAT, ROW, HINGE, PUSH, PLANK]), count: [2, 4] }],
  },
  { ...FULL_BODY, minutes: [25, 30], blocks: [sets(2, [main(BAR_DEADLIFT), OVERHEAD], [main(BAR_DEADLIFT), PUSH]), sets(2, [LUNGE, ROW])] },
  { ...FULL_BODY, minutes: [25, 65], turns: 2, blocks: [SQUAT_AND_PULL, HINGE_AND_PUSH] },
  { ...FULL_BODY, minutes: [25, 65], turns: 2, blocks: [DEADLIFT_AND_PUSH, SQUAT_SECOND] },
  { ...FULL_BODY, minutes: [45, 90], turns: 2, blocks: [SQUAT_AND_PULL, HINGE_AND_PUSH, ONE_LEG] },
  { ...FULL_BODY, minutes: [45, 90], blocks: [DEADLIFT_AND_PUSH, SQUAT_SECOND, ONE_LEG] },
  ...LONG_PAIRS.flatMap((lifts): Design[] => [
    { ...AND_CONDITIONING, minutes: [65, 90], turns: 2, blocks: [...lifts, AEROBIC] },
    { ...AND_CONDITIONING, minutes: [65, 90], turns: 2, onlyFor: 'no_engine', blocks: [...lifts, EASY_CIRCUIT] },
    {
      title: 'Strength, then easy cardio', minutes: [65, 90], turns: 2, who: 'beginner', blocks: [...lifts, EASY_FINISH],
      purpose: 'The lifts while you are fresh, then easy aerobic time that adds no soreness.',
    },
  ]),
  ...([[10, 30, 1], [30, 55, 2], [55, 90, 3]] as const).map(([from, to, count]): Design => ({
    title: 'Upper body and core', minutes: [from, to], onlyFor: 'eased_day',
    purpose: 'Useful strength work that leaves your legs alone.',
    blocks: [
      sets(2, [PULL, PUSH, PLANK, CALVES], [ROW, OVERHEAD, TRUNK], [PUSH, ROW, SIDE_PLANK]),
      sets(2, [CARRY, OVERHEAD, TRUNK], [OVERHEAD, TRUNK, HIPS], [PUSH, CARRY, PLANK], [TRUNK, HIPS, CALVES], [PLANK, HIPS]),
      { ...EASY_CIRCUIT, menus: [[SPRINT, SWINGS, CARRY, SPRINT], ...EASY_CIRCUIT.menus] },
    ].slice(0, count),
  })),
];
