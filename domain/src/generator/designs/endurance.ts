import {
  type BlockDesign,
  clock,
  type Design,
  each,
  metres,
  minutes,
  type Move,
  piece,
  type Variant,
} from './design';
// prettier-ignore
import {
  BROAD_JUMPS, BURPEES, CARRY, ENGINE, LUNGES, MACHINE, PUSH_UPS, RUN, SLED_PULL, SLED_PUSH, SQUATS, SWINGS, WALK, WALL_BALLS,
} from './moves';
import { WITH_LUNGES, WITH_SQUATS } from './stamina';

type Menus = readonly (readonly Move[])[];

// One station for the legs, and one that lets them off.
// prettier-ignore
const SQUAT_PAIRS: Menus = [[WALL_BALLS, CARRY], [WALL_BALLS, SWINGS], [SLED_PULL, WALL_BALLS], [SQUATS, PUSH_UPS]];
// prettier-ignore
const LUNGE_PAIRS: Menus = [[LUNGES, BURPEES], [BROAD_JUMPS, LUNGES], [SLED_PUSH, BROAD_JUMPS], [BROAD_JUMPS, SWINGS], [CARRY, LUNGES]];
const PAIRS = [...SQUAT_PAIRS, ...LUNGE_PAIRS, [BROAD_JUMPS, WALL_BALLS]];
// prettier-ignore
const FOURS: Menus = [
  [BROAD_JUMPS, CARRY, LUNGES, WALL_BALLS], [SWINGS, LUNGES, BURPEES, SQUATS], [SLED_PUSH, SLED_PULL, BROAD_JUMPS, WALL_BALLS],
  [BROAD_JUMPS, SWINGS, CARRY, WALL_BALLS], [LUNGES, PUSH_UPS, SQUATS, BROAD_JUMPS],
];

// prettier-ignore
const intoStations = (title: string, stations: Menus, count: BlockDesign['count'], ...runsM: number[]): BlockDesign => ({
  title, format: 'interval', zone: 'race', count, pieceShare: [0.5, 1],
  menus: stations.map((menu) => menu.flatMap((station) => [ENGINE, station])),
  variants: each({ restSec: 30, size: 1.6 }, metres(...runsM)),
  note: 'Be back at your pace within 100 m of each station, and keep it the same to the end.',
});

// prettier-ignore
const repeats = (title: string, fields: Omit<BlockDesign, 'format' | 'menus'>, of = ENGINE): BlockDesign =>
  ({ title, format: 'interval', menus: [[of]], ...fields });

// prettier-ignore
const easy = (...lengths: number[]): BlockDesign => repeats('Easy', {
  zone: 'easy', count: [1, 1], variants: minutes(...lengths), note: 'Slow enough to talk in full sentences.',
});

// prettier-ignore
const THRESHOLD = repeats('Threshold', {
  zone: 'threshold', count: [3, 6],
  variants: [...each({ restSec: 60 }, minutes(3, 4, 5)), ...each({ restSec: 120, who: 'trained' }, minutes(6, 8, 10))],
  note: 'Comfortably hard. Finish feeling that you had one more in you.',
});

// prettier-ignore
const besideFloorWork = (title: string, stations: Menus): BlockDesign => ({
  title, format: 'interval', zone: 'race', rpe: 6, count: [3, 5], pieceShare: [0.4, 0.7],
  menus: stations.map((menu) => [ENGINE, ...menu]), variants: each({ restSec: 15 }, minutes(2, 3, 4, 5)),
});

const LONG_FOR_BEGINNERS: Variant = {
  restSec: 60,
  zone: 'easy',
  who: 'beginner',
  minutes: [55, 90],
};

const INTO_STATIONS = {
  title: '{lead} into stations',
  purpose: 'The race’s own demand: finding your pace again straight after a station.',
};
const TOGETHER = {
  title: '{lead} and floor work',
  purpose: 'Steady aerobic work for two, with nobody left standing for long.',
  onlyFor: 'partners',
} as const;

/** For a kit with somewhere to run, or a machine. */
// prettier-ignore
export const ENDURANCE: readonly Design[] = [
  { ...INTO_STATIONS, minutes: [15, 30], turns: 2, blocks: [intoStations('Repeats', [[WALL_BALLS], [LUNGES], [BROAD_JUMPS]], [2, 4], 200, 300, 400, 500, 600, 800)] },
  { ...INTO_STATIONS, minutes: [25, 55], turns: 4, blocks: [intoStations('Repeats', PAIRS, [2, 4], 400, 500, 600, 800, 1000)] },
  { ...INTO_STATIONS, minutes: [45, 90], turns: 3, blocks: [intoStations('Twice through', FOURS, [2, 2], 500, 600, 800, 1000, 1200)] },
  {
    ...INTO_STATIONS, minutes: [55, 90], turns: 3,
    blocks: [intoStations('Longer efforts', SQUAT_PAIRS, [2, 3], 800, 1000, 1200), intoStations('Shorter efforts', LUNGE_PAIRS, [2, 3], 400, 500, 600)],
  },
  { ...TOGETHER, minutes: [20, 45], turns: 2, blocks: [besideFloorWork('Rounds', [...WITH_SQUATS, ...WITH_LUNGES])] },
  { ...TOGETHER, minutes: [50, 90], turns: 2, blocks: [besideFloorWork('Part A', WITH_SQUATS), besideFloorWork('Part B', WITH_LUNGES)] },
  {
    title: '{lead} repeats', minutes: [20, 55], hard: true,
    purpose: 'Raises your top speed, so that race pace feels easier.',
    blocks: [repeats('Repeats', {
      zone: 'interval', count: [4, 10], note: 'Even splits: the last should be as quick as the first.',
      variants: [{ distanceM: 200, restSec: 60, minutes: [25, 30] }, ...each({ restSec: 90 }, metres(400, 500)), ...each({ restSec: 120, who: 'trained' }, metres(600, 800, 1000))],
    })],
  },
  {
    title: '{lead} on and off', minutes: [10, 25], turns: 2, hard: true,
    purpose: 'A lot of quick work in little time, without the legs giving out.',
    blocks: [repeats('On and off', {
      zone: 'interval', count: [3, 10],
      variants: [
        clock(40, 20, 'trained'), clock(60, 30, 'trained'),
        ...each({ zone: 'threshold' }, [...each({ minutes: [10, 15] }, [clock(45, 30, 'beginner'), clock(60, 30, 'beginner'), clock(75, 45)]), clock(90, 30), clock(120, 60)]),
      ],
      note: 'Build into the first, and never sprint. Keep moving gently in each rest.',
    })],
  },
  {
    title: '{lead} tempo', minutes: [10, 30], hard: true,
    purpose: 'One unbroken effort, to practise settling into a strong pace.',
    blocks: [repeats('Tempo', {
      zone: 'threshold', count: [1, 1], variants: [...minutes(6, 10), ...each({ who: 'trained' }, minutes(15, 20))],
      note: 'Ease into the pace over the first minute, then hold it.',
    })],
  },
  { title: '{lead} at threshold', minutes: [20, 60], hard: true, purpose: 'Lifts the pace that you can hold for an hour.', blocks: [THRESHOLD] },
  {
    title: '{lead} pyramid', minutes: [10, 45], hard: true,
    purpose: 'Teaches you to hold one strong pace as the efforts get longer and shorter.',
    blocks: [repeats('Pyramid', {
      zone: 'threshold', count: [1, 1], note: 'Up and down again, at the same pace throughout.',
      variants: [
        { durationSec: 30, restSec: 30, zone: 'interval', ladder: [1, 2, 3, 2, 1] }, { durationSec: 60, restSec: 60, ladder: [1, 2, 3, 2, 1] },
        { durationSec: 60, restSec: 60, ladder: [1, 2, 3, 4, 3, 2, 1] }, { durationSec: 120, restSec: 90, ladder: [1, 2, 3, 3, 2, 1] },
      ],
    })],
  },
  {
    title: 'Machine intervals', minutes: [15, 90],
    purpose: 'Builds your engine with no impact on the legs.',
    blocks: [{
      format: 'interval', zone: 'race', count: [2, 5], fewest: 1, menus: [[piece(MACHINE), piece(MACHINE), piece(MACHINE)]],
      variants: [
        // A piece earns a minute's rest by being long or by being fast.
        ...each({ restSec: 60, who: 'trained', zone: 'interval', minutes: [15, 25] }, minutes(2, 2.5)),
        ...each({ restSec: 30, who: 'trained', zone: 'threshold', minutes: [15, 45] }, minutes(3, 4)),
        ...each({ restSec: 60, who: 'trained', zone: 'threshold', minutes: [15, 45] }, minutes(5, 6)),
        ...each({ restSec: 60, who: 'trained', minutes: [50, 90] }, minutes(5, 6, 8, 10, 12)),
        ...each({ restSec: 60, who: 'beginner' }, minutes(3, 4, 5, 6, 8)), ...each(LONG_FOR_BEGINNERS, minutes(6, 8, 10)),
      ],
      note: 'Settle on one pace in the first piece, and match it every time.',
    }],
  },
  {
    title: 'Run and machine', minutes: [25, 90], turns: 2,
    purpose: 'Practises finding your running pace again after a machine.',
    blocks: [{
      format: 'interval', zone: 'race', count: [2, 6], menus: [[RUN, piece(MACHINE)]], 
      variants: [...each({ restSec: 30, who: 'beginner' }, minutes(3, 4, 5, 6, 8)), ...each({ restSec: 30, who: 'trained', minutes: [40, 90] }, minutes(4, 5, 6, 8)),
        ...each({ restSec: 60, who: 'trained', zone: 'threshold', minutes: [25, 35] }, minutes(2, 3, 4)), ...each(LONG_FOR_BEGINNERS, minutes(5, 6, 8))],
      note: 'One steady effort on both, from the first round to the last.',
    }],
  },
  {
    title: '{lead} at a talking pace', minutes: [25, 75], who: 'trained',
    purpose: 'Builds the aerobic base that the whole race rests on.',
    blocks: [easy(18, 20, 25, 30, 35, 40, 45, 50, 55, 60)],
  },
  {
    title: '{lead} easy, finish strong', minutes: [50, 90], hard: true, who: 'trained',
    purpose: 'Aerobic time first, then quicker work on tired legs, as late in the race.',
    blocks: [easy(20, 25, 30, 35, 40, 45), { ...THRESHOLD, count: [3, 5], variants: each({ restSec: 60 }, minutes(3, 4, 5)) }],
  },
  {
    title: 'Run and walk', minutes: [10, 90], turns: 2, who: 'beginner',
    purpose: 'Builds your aerobic base, with walks to keep the running easy on your legs.',
    blocks: [{
      title: 'Run and walk', format: 'interval', zone: 'easy', count: [2, 12], menus: [[RUN, WALK]],
      variants: [
        ...each({ size: 0.5, minutes: [10, 35] }, minutes(2, 3, 4)), ...each({ minutes: [30, 75] }, minutes(4, 5, 6, 8)),
        ...each({ size: 1.5, minutes: [70, 90] }, minutes(3, 4)), { durationSec: 240, size: 2, minutes: [80, 90] },
      ],
      note: 'Run slowly enough to talk, and walk with purpose.',
    }],
  },
];
