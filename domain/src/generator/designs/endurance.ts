import { type Design, metres, minutes, move, piece, resting } from './design';

const engine = piece('engine');
const easyEngine = piece('easyEngine');
const PYRAMID = [1, 2, 3, 2, 1];

// prettier-ignore
export const ENDURANCE: readonly Design[] = ([
  {
    title: '{lead} into stations', minutes: [10, 90], turns: 5, partner: true,
    purpose: 'The race’s own demand: finding your pace again straight after a station.',
    blocks: [{
      format: 'interval', zone: 'race', count: [2, 5], takes: [2, 4, 6, 8],
      variants: [...resting(15, metres(200, 300)), ...resting(30, metres(400, 500, 600, 800, 1000))],
      moves: [engine, move('legs', 1.6), engine, move('upper', 1.6), engine, move('burpee', 1.2), engine, move('legs', 1.6)],
      note: 'The short rest is for getting to the next station. Keep every round at the same pace.',
    }],
  },
  {
    title: '{lead} easy, with stations', minutes: [35, 90], turns: 2, partner: true,
    purpose: 'Aerobic time, with enough station work to practise moving well when tired.',
    blocks: [{
      format: 'interval', zone: 'easy', count: [2, 4], takes: [4, 6], variants: minutes(3, 4, 5, 6, 8, 10),
      moves: [easyEngine, move('legs'), easyEngine, move('upper'), easyEngine, move('hinge')],
      note: 'Move straight on from one to the next. You should be able to talk all the way.',
    }],
  },
  {
    title: '{lead} repeats', minutes: [10, 50], turns: 1, hard: true,
    purpose: 'Raises your top speed, so that race pace feels easier.',
    blocks: [{
      format: 'interval', zone: 'interval', count: [4, 10], moves: [engine],
      variants: [...resting(45, metres(200)), ...resting(90, metres(400, 500, 600)), ...resting(120, metres(800, 1000))],
      note: 'Even splits: the last should be as quick as the first.',
    }],
  },
  {
    title: '{lead} at threshold', minutes: [20, 55], turns: 1, hard: true,
    purpose: 'Lifts the pace that you can hold for an hour.',
    blocks: [{
      format: 'interval', zone: 'threshold', count: [3, 6], moves: [engine],
      variants: [...resting(60, minutes(3, 4, 5)), ...resting(90, minutes(6)), ...resting(120, minutes(8, 10))],
      note: 'Comfortably hard. Finish feeling that you had one more in you.',
    }],
  },
  {
    title: '{lead} pyramid', minutes: [10, 40], turns: 1, hard: true,
    purpose: 'Teaches you to hold one strong pace as the efforts get longer and shorter.',
    blocks: [{
      format: 'interval', zone: 'threshold', count: [1, 2], moves: [engine],
      variants: [...resting(30, minutes(0.5)), ...resting(60, minutes(1)), ...resting(90, minutes(2))]
        .map((variant) => ({ ...variant, ladder: PYRAMID })),
      note: 'Up and down again, at the same pace throughout.',
    }],
  },
  {
    title: '{lead} on and off', minutes: [10, 30], turns: 1, hard: true, partner: true,
    purpose: 'A lot of quick work in little time, without the legs giving out.',
    blocks: [{
      format: 'interval', zone: 'interval', count: [3, 12], moves: [engine],
      variants: [{ workSec: 40, restSec: 20 }, { workSec: 45, restSec: 30 }, { workSec: 60, restSec: 30 }, { workSec: 90, restSec: 45 }],
      note: 'Quick but not a sprint. Keep moving gently in each rest.',
    }],
  },
  {
    title: '{lead} power intervals', minutes: [10, 25], turns: 1, hard: true, partner: true,
    purpose: 'Short, strong efforts on a machine, for power that lasts.',
    blocks: [{
      format: 'interval', zone: 'interval', count: [4, 10], moves: [piece('machine')],
      variants: [{ workSec: 30, restSec: 30 }, { workSec: 40, restSec: 20 }, { workSec: 60, restSec: 30 }],
      note: 'Hold the same output on every one.',
    }],
  },
  {
    title: 'Long machine intervals', minutes: [15, 90], turns: 1,
    purpose: 'Builds your engine with no impact on the legs.',
    blocks: [{
      format: 'interval', zone: 'race', count: [2, 6], takes: [1, 2, 3],
      variants: [...resting(60, minutes(3, 4, 5, 6, 8)), ...resting(120, minutes(10, 12))],
      moves: [piece('machine'), piece('secondMachine'), piece('thirdMachine')],
      note: 'Settle on one pace in the first piece, and match it every time.',
    }],
  },
  {
    title: 'Run and machine', minutes: [25, 90], turns: 1,
    purpose: 'Practises running off a machine, as the race asks twice.',
    blocks: [{
      format: 'interval', zone: 'race', count: [3, 7], variants: resting(45, metres(400, 500, 800, 1000)),
      moves: [piece('run'), piece('machine')],
      note: 'Be back at your running pace within the first 100 m.',
    }],
  },
  {
    title: '{lead} at a talking pace', minutes: [35, 90], turns: 1,
    purpose: 'Builds the aerobic base that the whole race rests on.',
    blocks: [{
      format: 'interval', zone: 'easy', count: [1, 5], moves: [easyEngine], variants: resting(60, minutes(2, 3, 5, 8, 10, 12, 15, 20, 25, 30, 35, 40, 45)),
      note: 'Slow enough to talk in full sentences, all the way.',
    }],
  },
  {
    title: 'Cardio circuit', minutes: [10, 40], turns: 3, partner: true, onlyFor: 'no_engine',
    purpose: 'Keeps your heart rate up by changing muscles before any one of them tires.',
    blocks: [{
      format: 'interval', zone: 'race', count: [2, 4], takes: [2, 3, 4, 5, 6], splitsAtMin: 22,
      variants: [{ workSec: 40, restSec: 20 }, { workSec: 30, restSec: 15 }, { workSec: 45, restSec: 15 }],
      moves: [move('cardio'), move('legs'), move('push'), move('cardio'), move('hinge'), move('upper')],
      note: 'Find a rhythm that you can keep for the whole of each interval.',
    }],
  },
  {
    title: 'Long aerobic circuit', minutes: [30, 90], turns: 3, partner: true, onlyFor: 'no_engine',
    purpose: 'Steady aerobic time in a small space.',
    blocks: [{
      format: 'interval', zone: 'easy', count: [2, 5], takes: [4, 5, 6], splitsAtMin: 26,
      variants: [{ workSec: 45, restSec: 15 }, { workSec: 40, restSec: 20 }],
      moves: [move('cardio'), move('legs'), move('lowImpact'), move('hinge'), move('lowImpact'), move('legs')],
      note: 'Smooth and unhurried. You should be able to talk all the way.',
    }],
  },
] satisfies Omit<Design, 'focus'>[]).map((design) => ({ ...design, focus: 'endurance' }));
