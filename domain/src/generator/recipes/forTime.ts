import { pieces, type Recipe } from './recipe';

export const FOR_TIME_RECIPES: readonly Recipe[] = [
  {
    title: 'Against the clock',
    note: 'Hold back in the first round and finish fast. Score: your time.',
    kind: 'for_time',
    format: 'for_time',
    efforts: ['hard', 'steady'],
    weight: 2,
    lineUps: [
      ['cardio', 'station'],
      ['cardio', 'station', 'support'],
      ['cardio', 'lower', 'upper'],
      ['run', 'station', 'station'],
      ['cardio', 'lower', 'upper', 'station'],
      ['cardio', 'station', 'upper', 'lower', 'support'],
    ],
    timings: pieces([45, 60, 90, 120]),
    rounds: [3, 6],
  },
  {
    title: 'Down the ladder',
    note: 'Each step is shorter than the last, so speed up as you go. Score: your time.',
    kind: 'for_time',
    format: 'for_time',
    efforts: ['hard', 'steady'],
    lineUps: [
      ['cardio', 'station'],
      ['cardio', 'lower', 'upper'],
    ],
    timings: pieces([60, 90, 120]),
    rounds: [1, 1],
    ladder: [1.6, 1.1, 0.6],
  },
  {
    title: 'Chipper',
    note: 'Once through. Break the big sets early and keep the breaks short. Score: your time.',
    kind: 'for_time',
    format: 'for_time',
    efforts: ['hard', 'steady'],
    lineUps: [
      ['cardio', 'lower', 'upper', 'station'],
      ['cardio', 'lower', 'upper', 'station', 'support'],
      ['cardio', 'lower', 'upper', 'cardio', 'station', 'support'],
    ],
    timings: pieces([45, 60, 90]),
    rounds: [1, 1],
    ladder: [2],
  },
];
