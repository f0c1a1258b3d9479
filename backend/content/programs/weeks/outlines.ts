import type { Phase } from '@hyrox/domain/model/vocabulary';

export interface WeekOutline {
  phase: Phase;
  /** The share of race load that this week's stations use. */
  load: number;
  /** At a level's lower frequency, the easy running that each ordinary session gains for the missing day. */
  makeUpMin: number;
  lighter?: true;
  aim: string;
}

const AIM = {
  start: 'Find your starting point, and hold a little back.',
  technique: 'Work on technique while the weights are light.',
  routine: 'Settle into the routine, and keep the easy running easy.',
  absorb: 'A lighter week. You get fitter while you recover.',
  retest: 'Test yourself on fresh legs, and update your paces.',
  heavier: 'The stations get heavier and the intervals longer.',
  tired: 'Get used to running on tired legs.',
  quarter: 'Go through the whole race in miniature.',
  half: 'Rehearse your pacing in a simulation of the race.',
  freshen: 'A lighter week, so that you are fresh for the big rehearsal.',
  biggest: 'Your biggest rehearsal. Treat it like race day.',
  lastHard: 'Your last hard race work, on what the rehearsal showed you.',
  sharpen: 'Volume comes down and speed stays. A last test sets your race pace.',
  race: 'Race week. Short, sharp sessions and plenty of sleep.',
};

// prettier-ignore
export const OUTLINES = {
  8: [
    { phase: 'base',     load: 0.6,  makeUpMin: 0,  aim: AIM.start },
    { phase: 'base',     load: 0.75, makeUpMin: 5,  aim: AIM.quarter },
    { phase: 'build',    load: 0.85, makeUpMin: 10, aim: AIM.half },
    { phase: 'build',    load: 0.9,  makeUpMin: 0,  aim: AIM.freshen, lighter: true },
    { phase: 'build',    load: 1,    makeUpMin: 10, aim: AIM.biggest },
    { phase: 'specific', load: 1,    makeUpMin: 10, aim: AIM.lastHard },
    { phase: 'specific', load: 1,    makeUpMin: 0,  aim: AIM.sharpen },
    { phase: 'taper',    load: 1,    makeUpMin: 0,  aim: AIM.race },
  ],
  12: [
    { phase: 'base',     load: 0.6,  makeUpMin: 0,  aim: AIM.start },
    { phase: 'base',     load: 0.65, makeUpMin: 0,  aim: AIM.technique },
    { phase: 'base',     load: 0.7,  makeUpMin: 0,  aim: AIM.routine },
    { phase: 'base',     load: 0.7,  makeUpMin: 0,  aim: AIM.absorb, lighter: true },
    { phase: 'build',    load: 0.75, makeUpMin: 5,  aim: AIM.retest },
    { phase: 'build',    load: 0.85, makeUpMin: 5,  aim: AIM.quarter },
    { phase: 'build',    load: 0.9,  makeUpMin: 10, aim: AIM.half },
    { phase: 'build',    load: 0.9,  makeUpMin: 0,  aim: AIM.freshen, lighter: true },
    { phase: 'specific', load: 1,    makeUpMin: 10, aim: AIM.biggest },
    { phase: 'specific', load: 1,    makeUpMin: 10, aim: AIM.lastHard },
    { phase: 'taper',    load: 1,    makeUpMin: 0,  aim: AIM.sharpen },
    { phase: 'taper',    load: 1,    makeUpMin: 0,  aim: AIM.race },
  ],
  16: [
    { phase: 'base',     load: 0.6,  makeUpMin: 0,  aim: AIM.start },
    { phase: 'base',     load: 0.6,  makeUpMin: 0,  aim: AIM.technique },
    { phase: 'base',     load: 0.65, makeUpMin: 0,  aim: AIM.routine },
    { phase: 'base',     load: 0.65, makeUpMin: 0,  aim: AIM.absorb, lighter: true },
    { phase: 'base',     load: 0.7,  makeUpMin: 5,  aim: AIM.retest },
    { phase: 'base',     load: 0.75, makeUpMin: 5,  aim: AIM.heavier },
    { phase: 'build',    load: 0.8,  makeUpMin: 5,  aim: AIM.tired },
    { phase: 'build',    load: 0.8,  makeUpMin: 0,  aim: AIM.absorb, lighter: true },
    { phase: 'build',    load: 0.85, makeUpMin: 5,  aim: AIM.retest },
    { phase: 'build',    load: 0.9,  makeUpMin: 10, aim: AIM.quarter },
    { phase: 'build',    load: 1,    makeUpMin: 10, aim: AIM.half },
    { phase: 'specific', load: 1,    makeUpMin: 0,  aim: AIM.freshen, lighter: true },
    { phase: 'specific', load: 1,    makeUpMin: 10, aim: AIM.biggest },
    { phase: 'specific', load: 1,    makeUpMin: 10, aim: AIM.lastHard },
    { phase: 'taper',    load: 1,    makeUpMin: 0,  aim: AIM.sharpen },
    { phase: 'taper',    load: 1,    makeUpMin: 0,  aim: AIM.race },
  ],
} satisfies Record<number, WeekOutline[]>;

export type ProgramWeeks = keyof typeof OUTLINES;
