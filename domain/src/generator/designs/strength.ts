import { type BlockDesign, type Design, mainLift, type Move, move, rests } from './design';

const heavy = (lift: Move): BlockDesign => ({
  title: 'Main lift',
  format: 'straight',
  count: [3, 5],
  takes: [1, 2],
  moves: [lift, move('mobility')],
  variants: rests(90, 120, 150),
  note: 'End each set with two good reps still in you.',
});

const superset = (title: string, fromMin: number, ...moves: Move[]): BlockDesign => ({
  title,
  fromMin,
  moves,
  format: 'straight',
  count: [2, 5],
  takes: [2, 3, 4, 5].filter((count) => count <= moves.length),
  variants: rests(60, 90, 120),
  note: 'Go through the list, then rest. End each set with two good reps still in you.',
});

const long = (block: BlockDesign): BlockDesign => ({
  ...block,
  count: [2, 6],
  variants: rests(60, 90, 120, 150),
});

// prettier-ignore
export const STRENGTH: readonly Design[] = ([
  {
    title: '{lead} day', minutes: [25, 65], turns: 2, onlyFor: 'weights',
    purpose: 'The stronger your legs, the smaller the share of them that the sled and wall balls take.',
    blocks: [
      heavy(mainLift('squat', 8)),
      superset('Hinge and upper body', 25, move('secondHinge'), move('row'), move('press')),
      superset('Accessories', 45, move('lunge'), move('carry'), move('brace')),
    ],
  },
  {
    title: '{lead} day', minutes: [25, 65], turns: 2, onlyFor: 'weights',
    purpose: 'Strong hips and back, for the sled pull, the carry and the last runs.',
    blocks: [
      heavy(mainLift('deadlift', 8)),
      superset('Legs and upper body', 25, move('lunge'), move('press'), move('row')),
      superset('Accessories', 45, move('carry'), move('bridge'), move('brace')),
    ],
  },
  ...(['squat', 'deadlift'] as const).map((role): Omit<Design, 'focus'> => ({
    title: '{lead} and a finisher', minutes: [30, 65], turns: 1, onlyFor: 'barbell',
    purpose: 'Heavy work while you are fresh, then a short push while you are not.',
    blocks: [
      { ...heavy(mainLift(role, 5)), share: 2, takes: [1] },
      { ...superset('Upper body', 40, move('press'), move('row'), move('brace')), share: 1.6 },
      {
        title: 'Finisher', format: 'amrap', zone: 'race', count: [5, 10],
        moves: [move('cardio'), move(role === 'squat' ? 'hinge' : 'legs'), move('burpee', 0.6)],
        note: 'Quick and tidy. Stop a set before your form goes.',
      },
    ],
  })),
  ...(['squat', 'deadlift'] as const).flatMap((role) => [5, 8].map((reps): Omit<Design, 'focus'> => ({
    title: '{lead} and done', minutes: [10, 20], turns: 1, onlyFor: reps === 5 ? 'barbell' : 'weights',
    purpose: 'One lift, done well: the most strength for the least time.',
    blocks: [{ ...heavy(mainLift(role, reps)), count: [2, 5], moves: [mainLift(role, reps), move('brace')], variants: rests(60, 90, 120) }],
  }))),
  {
    title: '{lead} and sleds', minutes: [35, 90], turns: 2, onlyFor: 'weights',
    purpose: 'Leg strength first, then the two stations that need it most.',
    blocks: [
      heavy(mainLift('squat', 8)),
      {
        title: 'Sleds', format: 'straight', count: [2, 5], share: 1.4, variants: rests(120, 180),
        moves: [move('sledPush'), move('sledPull')], note: 'Short steps and steady pressure. Floors differ, so go by effort too.',
      },
      superset('Accessories', 55, move('carry'), move('press'), move('brace'), move('secondHinge')),
    ],
  },
  {
    title: 'Full-body strength', minutes: [10, 60], turns: 2,
    purpose: 'Big lifts in turn, so that one muscle rests while another works.',
    blocks: [
      superset('Squat first', 0, mainLift('squat', 8), move('row'), move('press'), move('brace')),
      superset('Hinge first', 30, move('secondHinge'), move('press'), move('brace')),
      superset('Accessories', 50, move('lunge'), move('carry'), move('brace')),
    ],
  },
  {
    title: 'Strength supersets', minutes: [10, 45], turns: 2,
    purpose: 'A lot of strength work in little time, built round the hips.',
    blocks: [
      superset('Hinge first', 0, mainLift('deadlift', 8), move('press'), move('row'), move('brace')),
      superset('Legs and pull', 25, move('lunge'), move('row'), move('carry')),
    ],
  },
  {
    title: 'Full-body strength and a finisher', minutes: [55, 90], turns: 5,
    purpose: 'Every main movement with time to do it well, then conditioning on tired muscles, as in the race.',
    blocks: [
      { ...long(superset('Squat first', 0, mainLift('squat', 8), move('row'), move('brace'), move('press'), move('mobility'))), share: 1.3 },
      { ...long(superset('Hinge first', 0, move('secondHinge'), move('press'), move('lunge'), move('carry'), move('mobility'))), share: 1.3 },
      {
        title: 'Finisher', format: 'emom', zone: 'race', count: [3, 6], note: 'Three minutes of work, then one to walk.',
        moves: [move('cardio'), move('burpee'), move('carry'), move('rest')],
      },
    ],
  },
  {
    title: 'Long full-body strength', minutes: [90, 90], turns: 1,
    purpose: 'Every main movement, with time to rest and do each set well.',
    blocks: [
      long(superset('Squat first', 0, mainLift('squat', 8), move('row'), move('brace'), move('mobility'), move('press'))),
      long(superset('Hinge first', 0, move('secondHinge'), move('press'), move('brace'), move('mobility'), move('row'))),
      long(superset('Accessories', 0, move('lunge'), move('carry'), move('bridge'), move('brace'), move('mobility'))),
    ],
  },
  {
    title: 'Upper body and core', minutes: [10, 90], turns: 5, onlyFor: 'eased_day',
    purpose: 'Useful strength work that leaves your legs alone.',
    blocks: [
      long(superset('Push and pull', 0, move('press'), move('row'), move('brace'), move('mobility'), move('core'))),
      long(superset('Carry and core', 25, move('carry'), move('brace'), move('mobility'), move('core'), move('mobility'))),
      long(superset('Second push and pull', 45, move('row'), move('press'), move('mobility'), move('brace'), move('mobility'))),
    ],
  },
] satisfies Omit<Design, 'focus'>[]).map((design) => ({ ...design, focus: 'strength', partner: true }));
