import { type Design, metres, move, piece } from './design';

const engine = piece('engine');
const EVEN_ROUNDS = 'Start at a pace that you can keep: the last round should match the first.';

// prettier-ignore
export const STAMINA: readonly Design[] = ([
  {
    title: '{lead} and station AMRAP', minutes: [10, 90], turns: 3, partner: true,
    purpose: 'Trains you to keep moving between stations when your legs want to stop.',
    blocks: [{
      format: 'amrap', zone: 'race', count: [5, 30], splitsAtMin: 30, takes: [2, 4], variants: metres(200, 300, 400, 500),
      moves: [engine, move('legs', 1.6), engine, move('upper', 1.6)], note: EVEN_ROUNDS,
    }],
  },
  {
    title: '{lead} and grind', minutes: [15, 90], turns: 3, partner: true,
    purpose: 'Round after round of station work, with the engine never quite recovered.',
    blocks: [{
      format: 'amrap', zone: 'race', count: [8, 30], splitsAtMin: 30, takes: [3, 4, 5], variants: metres(200, 400, 500, 600, 800),
      moves: [engine, move('legs', 1.3), move('upper', 1.3), move('burpee'), move('hinge', 1.3)], note: EVEN_ROUNDS,
    }],
  },
  {
    title: 'Machine and floor AMRAP', minutes: [15, 70], turns: 1, partner: true,
    purpose: 'Builds the stamina to work well straight off a machine.',
    blocks: [{
      format: 'amrap', zone: 'race', count: [8, 20], splitsAtMin: 20, takes: [3, 4], variants: metres(250, 500),
      moves: [piece('machine'), move('legs'), move('push'), move('hinge')], note: EVEN_ROUNDS,
    }],
  },
  {
    title: 'Back-to-basics AMRAP', minutes: [10, 50], turns: 2, partner: true,
    purpose: 'A few simple moves, and the discipline to keep going through them.',
    blocks: [{
      format: 'amrap', count: [5, 14], splitsAtMin: 14, takes: [2, 3],
      moves: [move('legs'), move('push'), move('hinge')], note: EVEN_ROUNDS,
    }],
  },
  {
    title: 'Full-body AMRAP', minutes: [20, 90], turns: 2, partner: true, onlyFor: 'no_engine',
    purpose: 'Spreads the work over the whole body, so that you can keep going for longer.',
    blocks: [{
      format: 'amrap', count: [12, 25], splitsAtMin: 24, takes: [4, 5, 6], note: EVEN_ROUNDS,
      moves: [move('lowImpact', 2), move('legs'), move('upper'), move('cardio'), move('hinge'), move('core')],
    }],
  },
  {
    title: 'Every minute on the minute', minutes: [10, 35], turns: 2,
    purpose: 'Repeatable work: the same output every round, on short rest.',
    blocks: [{
      format: 'emom', zone: 'race', count: [2, 6], takes: [3, 4],
      moves: [move('cardio'), move('legs'), move('upper'), move('burpee')],
      note: 'Aim to have 10 to 20 s left in every minute.',
    }],
  },
  {
    title: 'Long EMOM', minutes: [35, 90], turns: 2,
    purpose: 'A lot of good work, kept steady by the clock.',
    blocks: [{
      format: 'emom', zone: 'race', count: [3, 7], splitsAtMin: 35,
      moves: [move('cardio'), move('legs'), move('upper'), move('hinge'), move('rest')],
      note: 'Four minutes of work, then one to walk and recover.',
    }],
  },
  {
    title: 'Odd and even minutes', minutes: [10, 25], turns: 1,
    purpose: 'Two moves, done well again and again on little rest.',
    blocks: [{
      format: 'emom', count: [3, 8], moves: [move('legs'), move('burpee')],
      note: 'Go unbroken, and rest for what is left of each minute.',
    }],
  },
  {
    title: 'Chipper', minutes: [20, 45], turns: 1, hard: true,
    purpose: 'One long list, done once: practice for breaking up big sets as in the race.',
    blocks: [{
      format: 'for_time', zone: 'race', count: [1, 1], takes: [6, 7],
      variants: [{ distanceM: 400, size: 0.7 }, { distanceM: 600, size: 1 }, { distanceM: 1000, size: 1 }, { distanceM: 1000, size: 1.35 }],
      moves: [engine, move('legs', 3.3), move('upper', 3), move('hinge', 2.7), move('burpee', 2), engine, move('legs', 2)],
      note: 'Finish each before the next. Break early, and keep the breaks short.',
    }],
  },
  {
    title: 'Descending ladder', minutes: [10, 20], turns: 1, hard: true,
    purpose: 'The sets shrink as you tire, so you can keep the pace to the end.',
    blocks: [{
      format: 'for_time', count: [1, 1], takes: [2, 3],
      variants: [{ ladder: [20, 15, 10] }, { ladder: [20, 15, 10, 5] }, { ladder: [25, 20, 15, 10, 5] }],
      moves: [move('legs'), move('hinge'), move('burpee')],
      note: 'Steady on the first rung, and quicker on each one after it.',
    }],
  },
] satisfies Omit<Design, 'focus'>[]).map((design) => ({ ...design, focus: 'stamina' }));
