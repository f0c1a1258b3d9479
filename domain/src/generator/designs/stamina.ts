import {
  type BlockDesign,
  type Design,
  each,
  metres,
  type Move,
  piece,
  type Range,
  type Who,
} from './design';
import { EASY_FINISH } from './floor';
// prettier-ignore
import {
  ANY_ROWS, BROAD_JUMPS, BURPEES, CARRY, CLIMBERS, CRAWL, ENGINE, ENGINE_OR_FLOOR, LUNGES, MACHINE, PRESS, PUSH_UPS, REST, ROWS,
  SIT_UPS, SKATERS, SKIPPING, SLED_PULL, SLED_PUSH, SPRINT, SQUATS, SWINGS, UP_DOWNS, WALL_BALLS,
} from './moves';

type Menus = readonly (readonly Move[])[];

// The parts of a long workout draw on different lists, so that no movement comes twice.
// prettier-ignore
export const WITH_SQUATS: Menus = [
  [WALL_BALLS, SWINGS, PUSH_UPS], [WALL_BALLS, CARRY, SIT_UPS], [WALL_BALLS, MACHINE, CARRY],
  [SWINGS, SQUATS, PUSH_UPS], [WALL_BALLS, SLED_PULL], [SQUATS, PUSH_UPS, SIT_UPS],
];
// prettier-ignore
export const WITH_LUNGES: Menus = [
  [LUNGES, CARRY, BURPEES], [LUNGES, ROWS, BURPEES], [BROAD_JUMPS, SWINGS, LUNGES], [SLED_PUSH, BROAD_JUMPS, CARRY],
  [BROAD_JUMPS, MACHINE, LUNGES], [LUNGES, BURPEES, CRAWL], [BROAD_JUMPS, LUNGES, CLIMBERS],
];
// prettier-ignore
const WITH_NEITHER: Menus = [
  [SWINGS, CLIMBERS, PRESS, SKATERS], [SWINGS, CLIMBERS, ROWS, UP_DOWNS], [CLIMBERS, ANY_ROWS, SKATERS, UP_DOWNS],
];
// prettier-ignore
const THREE_PAIRS: readonly [Menus, Menus, Menus] = [
  [[WALL_BALLS, CARRY], [WALL_BALLS, SWINGS], [WALL_BALLS, SLED_PULL], [SQUATS, PUSH_UPS]],
  [[LUNGES, MACHINE], [LUNGES, PRESS], [SLED_PUSH, MACHINE], [LUNGES, ROWS], [LUNGES, SIT_UPS]],
  [[BROAD_JUMPS, SWINGS], [BROAD_JUMPS, CARRY], [BURPEES, MACHINE], [BURPEES, SIT_UPS], [BROAD_JUMPS, CRAWL]],
];
// prettier-ignore
const TRIPLETS: Menus = [
  [WALL_BALLS, SWINGS, BURPEES], [SWINGS, SQUATS, PUSH_UPS], [LUNGES, ROWS, BURPEES], [SWINGS, BURPEES, LUNGES], [WALL_BALLS, BURPEES, SIT_UPS],
  [SQUATS, PUSH_UPS, SIT_UPS], [LUNGES, PUSH_UPS, CLIMBERS], [BURPEES, LUNGES, SIT_UPS], [BURPEES, SQUATS, CLIMBERS],
];
// prettier-ignore
const COUPLETS: Menus = [[WALL_BALLS, SWINGS], [SWINGS, BURPEES], [BURPEES, SQUATS], [LUNGES, BURPEES], [SQUATS, PUSH_UPS]];
const ANY = [
  ...WITH_SQUATS,
  ...WITH_LUNGES,
  [WALL_BALLS, SWINGS, BURPEES],
  [BROAD_JUMPS, SQUATS, SIT_UPS],
  [SQUATS, BURPEES, SIT_UPS],
];

const after = (lead: Move, menus: Menus): Menus => menus.map((menu) => [lead, ...menu]);

// prettier-ignore
const amrap = (title: string | undefined, menus: Menus, count: Range, ...runsM: number[]): BlockDesign => ({
  title, format: 'amrap', zone: 'race', menus, count, pieceShare: [0.25, 0.58],
  variants: [1, 1.35].flatMap((size) => (runsM.length > 0 ? each({ size }, metres(...runsM)) : { size })),
  note: 'Start at a pace that you can keep: the last round should match the first.',
});

// prettier-ignore
const emom = (title: string | undefined, menus: Menus, count: Range): BlockDesign => ({
  title, format: 'emom', menus, count, note: 'One exercise each minute, in turn. Aim to have 10 s or more left to rest.',
});

const withRest = (menus: Menus, who?: Who): Menus =>
  menus.map((menu) => [...menu, { ...REST, who }]);
/** A minute has no room for a sled or a lane of jumps, and it starts on a machine where there is one. */
const inMinutes = (menus: Menus): Menus =>
  after(
    SPRINT,
    menus.filter(
      (menu) => ![SLED_PUSH, SLED_PULL, BROAD_JUMPS, MACHINE].some((move) => menu.includes(move)),
    ),
  );

// prettier-ignore
const forTime = (title: string | undefined, menus: Menus): BlockDesign => ({
  title, format: 'for_time', zone: 'race', menus: after(ENGINE_OR_FLOOR, menus), count: [3, 6], pieceShare: [0.25, 0.55],
  variants: each({ restSec: 60 }, [...metres(300, 400), ...each({ size: 1.35 }, metres(400, 500, 600))]),
  note: 'Press Lap after each part, and keep your rounds within 15 s of each other.',
});

// prettier-ignore
const pairs = (title: string, stations: Menus, size: number, ...runsM: number[]): BlockDesign => ({
  ...amrap(title, after(ENGINE, stations), [14, 25]), pieceShare: [0.3, 0.68],
  variants: [...each({ size }, metres(...runsM)), ...each({ size: 1.2, forPartners: true }, metres(...runsM))],
});

const THREE_PARTS = {
  title: 'Stamina in three parts',
  purpose:
    'About as long as the race: stations on fresh legs, upper body and hips on the clock, then stations on tired legs.',
  minutes: [65, 90],
  who: 'trained',
} as const;
// prettier-ignore
const SIMPLE_PARTS = [
  amrap('Fresh legs', after(ENGINE_OR_FLOOR, [[WALL_BALLS, SIT_UPS, PUSH_UPS], [SQUATS, PUSH_UPS, SIT_UPS]]), [14, 22], 300, 400),
  emom('On the clock', WITH_NEITHER, [3, 6]),
  forTime('Tired legs', WITH_LUNGES),
];
const STATIONS = 'Trains you to keep moving between stations when your legs want to stop.';
const BY_THE_CLOCK = 'Repeatable work: the same output every round, on short rest.';

// prettier-ignore
export const STAMINA: readonly Design[] = [
  {
    title: 'Short AMRAP', minutes: [10, 20], turns: 2,
    purpose: 'A few simple moves, and the discipline to keep going through them.',
    blocks: [{ ...amrap(undefined, TRIPLETS, [6, 14]), rpe: 8, variants: [{}, { size: 0.7 }] }],
  },
  {
    title: '{lead} and station AMRAP', minutes: [15, 25], turns: 2, purpose: STATIONS,
    blocks: [{ ...amrap(undefined, after(ENGINE, COUPLETS), [9, 18], 200, 300, 400), rpe: 8, zone: 'threshold' }],
  },
  {
    title: '{lead} and station AMRAP', minutes: [20, 45], turns: 4, purpose: STATIONS,
    blocks: [amrap(undefined, after(ENGINE, ANY), [12, 30], 200, 300, 400, 500, 600)],
  },
  {
    title: 'Full-body AMRAP', minutes: [20, 35], turns: 3, onlyFor: 'no_engine',
    purpose: 'Changes the movement before it tires, so that you can keep going for longer.',
    blocks: [amrap(undefined, after(SKIPPING, ANY), [12, 24])],
  },
  {
    title: 'Machine and floor AMRAP', minutes: [20, 35],
    purpose: 'Builds the stamina to work well straight off a machine.',
    blocks: [{ ...amrap(undefined, after(piece(MACHINE), TRIPLETS), [12, 25], 250, 500), zone: 'threshold' }],
  },
  { title: 'Odd and even minutes', minutes: [10, 15], purpose: BY_THE_CLOCK, blocks: [emom(undefined, COUPLETS, [3, 5])] },
  { title: 'Every minute on the minute', minutes: [10, 20], purpose: BY_THE_CLOCK, blocks: [emom(undefined, TRIPLETS, [2, 5])] },
  { title: 'Every minute on the minute', minutes: [20, 30], turns: 2, purpose: BY_THE_CLOCK, blocks: [emom(undefined, inMinutes(ANY), [3, 6])] },
  { title: 'Four on, one off', minutes: [30, 45], turns: 2, purpose: BY_THE_CLOCK, blocks: [{ ...emom(undefined, withRest(inMinutes(ANY)), [4, 6]), rpe: 8 }] },
  {
    title: 'Rounds for time', minutes: [25, 45], onlyFor: 'solo',
    purpose: 'Even rounds on a short rest, to practise holding your pace as you tire.',
    blocks: [forTime(undefined, ANY)],
  },
  {
    title: 'Descending ladder', minutes: [10, 15], hard: true,
    purpose: 'The sets shrink as you tire, so you can keep the pace to the end.',
    blocks: [{
      format: 'for_time', rpe: 8, count: [1, 1], menus: [[WALL_BALLS, SWINGS, BURPEES], [SWINGS, SQUATS, PUSH_UPS], [SQUATS, BURPEES, SIT_UPS]],
      variants: [{ ladder: [20, 15, 10] }, { ladder: [20, 15, 10, 5] }],
      note: 'Steady on the first rung, and quicker on each one after it.',
    }],
  },
  {
    title: 'Chipper', minutes: [25, 45], hard: true, who: 'trained', onlyFor: 'solo',
    purpose: 'One long list, done once: practice for breaking up big sets as in the race.',
    blocks: [{
      format: 'for_time', zone: 'race', count: [1, 1], pieceShare: [0.25, 0.55],
      menus: [[ENGINE, WALL_BALLS, SWINGS, LUNGES, CARRY, BURPEES, ENGINE], [ENGINE, SQUATS, PUSH_UPS, LUNGES, SIT_UPS, BURPEES, ENGINE]],
      variants: [...each({ size: 2.5 }, metres(600, 800)), ...each({ size: 3.3 }, metres(800, 1000, 1200))],
      note: 'Finish each before the next. Break early, and keep the breaks short.',
    }],
  },
  {
    title: 'Two AMRAPs', minutes: [40, 70], beginnerMostMin: 60, turns: 3, purpose: STATIONS,
    blocks: [
      amrap('Part A', after(ENGINE_OR_FLOOR, WITH_SQUATS), [14, 25], 400, 500, 600),
      amrap('Part B', after(ENGINE_OR_FLOOR, WITH_LUNGES), [12, 22], 200, 300, 400),
    ],
  },
  {
    title: 'AMRAP, then EMOM', minutes: [40, 70], beginnerMostMin: 60, turns: 3,
    purpose: 'First you set the pace, then the clock does: two ways to keep working when tired.',
    blocks: [
      amrap('Your pace', after(ENGINE_OR_FLOOR, WITH_LUNGES), [14, 25], 300, 400, 500, 600),
      emom('The clock’s pace', withRest(inMinutes(WITH_SQUATS), 'beginner'), [3, 6]),
    ],
  },
  {
    title: '{lead} and stations, three ways', minutes: [65, 90], turns: 3, who: 'trained',
    purpose: 'About as long as the race: three pairs of moves, with the efforts between them getting shorter as you tire.',
    blocks: [
      pairs('Part A', THREE_PAIRS[0], 2, 600, 800), pairs('Part B', THREE_PAIRS[1], 1.6, 400, 500), pairs('Part C', THREE_PAIRS[2], 1.3, 200, 300),
    ],
  },
  {
    ...THREE_PARTS,
    blocks: [
      amrap('Fresh legs', after(ENGINE, [[WALL_BALLS, CARRY, SIT_UPS], [WALL_BALLS, SLED_PULL], [WALL_BALLS, CARRY, PUSH_UPS]]), [16, 25], 400, 500, 600),
      emom('On the clock', withRest([[MACHINE, PRESS, SWINGS, SIT_UPS], [MACHINE, PUSH_UPS, SWINGS, SIT_UPS], [MACHINE, PRESS, SWINGS, CLIMBERS]]), [4, 5]),
      forTime('Tired legs', [[LUNGES, BURPEES], [BROAD_JUMPS, LUNGES], [SLED_PUSH, BROAD_JUMPS]]),
    ],
  },
  { ...THREE_PARTS, onlyFor: 'no_engine', blocks: SIMPLE_PARTS },
  ...([[WITH_SQUATS, WITH_LUNGES], [WITH_LUNGES, WITH_SQUATS]] as const).map(([first, second]): Design => ({
    title: 'Stations, then easy cardio', minutes: [60, 90], who: 'beginner',
    purpose: 'Two blocks of stations while your form is good, then easy aerobic time to get used to the race’s length.',
    blocks: [
      amrap('Your pace', after(ENGINE_OR_FLOOR, first), [12, 20], 300, 400, 500),
      emom('The clock’s pace', withRest(inMinutes(second)), [3, 4]),
      EASY_FINISH,
    ],
  })),
];
