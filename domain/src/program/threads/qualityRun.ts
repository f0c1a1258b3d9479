import { clamp } from '../../model/arithmetic';
import { type Threads } from '../../model/threads';
import { type BlockSpec } from '../../model/workoutSpec';
import { easyRunning, intervals, run } from '../notation';
import { type Slot } from '../course';
import { RUN_NEEDS } from './easySessions';
import { isLight, stepOf, suffixOf, type ThreadWeek } from './week';

type Step = Threads['qualityRun'][number];

/** When running is the weak spot, the quality run has this many times the repeats. */
const WEAK_RUNNER_REPEATS = 1.5;
/** Most running stays easy: the repeats take between these shares of the week's kilometres. */
const SHARE_OF_WEEK = { least: 0.07, most: 0.25 };
const LIGHT_WEEK_REPEATS = 0.6;
/** More easy running than this before the repeats would blunt them. */
const MOST_LEAD_IN_MIN = 25;

const lightened = (repeats: number): number => Math.ceil(repeats * LIGHT_WEEK_REPEATS);

export function qualityStepOf(week: ThreadWeek, weeklyKm: number): Step {
  const step = stepOf(week.threads.qualityRun, 'quality', week);
  const factor = week.isWeakRunner ? WEAK_RUNNER_REPEATS : 1;
  const repeatsFor = (share: number): number =>
    Math.round((share * 1000 * weeklyKm) / step.distanceM);
  const usual = Math.max(step.repeats, repeatsFor(SHARE_OF_WEEK.least));
  const repeats = clamp(Math.round(usual * factor), 2, Math.max(2, repeatsFor(SHARE_OF_WEEK.most)));
  return { ...step, repeats: isLight(week) ? lightened(repeats) : repeats };
}

const THRESHOLD = {
  title: 'Threshold repeats',
  purpose: 'Lifts the pace that you can hold for an hour, so that race pace feels easier.',
  note: 'Comfortably hard: a few words at a time. Faster is not better.',
};
const WORDS: Record<Step['paceZone'], typeof THRESHOLD> = {
  easy: THRESHOLD,
  threshold: THRESHOLD,
  interval: {
    title: 'Fast repeats',
    purpose: 'Quick running with full rests raises your top speed.',
    note: 'Quick and tall. The last repeat should match the first.',
  },
  race: {
    title: 'Race-pace repeats',
    purpose: 'Teaches your legs race pace until you can find it without a watch.',
    note: 'Every repeat in the same time. It should feel controlled.',
  },
};

/** A runner's usual kilometres that no easy day has room for. */
export const usualKilometres = (minutes: number): BlockSpec[] =>
  minutes < 10
    ? []
    : [
        easyRunning('Easy run', minutes, {
          optional: true,
          note: 'Part of the week’s kilometres. Slow enough to talk.',
        }),
      ];

export function qualitySlot(step: Step, spareMin: number, week: ThreadWeek): Slot {
  const { title, purpose, note } = WORDS[step.paceZone];
  const { repeats, restSec, distanceM, paceZone } = step;
  return {
    thread: 'quality',
    efforts: ['hard'],
    needs: RUN_NEEDS,
    wishMin: 50,
    tiresLegs: true,
    why: week.isWeakRunner
      ? 'Running is where you have most time to gain.'
      : 'One faster run a week makes race pace feel easier.',
    spec: ({ day }) => ({
      family: 'quality-run',
      title,
      titleSuffix: suffixOf(week),
      purpose,
      kind: 'run_intervals',
      focus: 'endurance',
      hard: true,
      blocks: [
        ...usualKilometres(Math.min(spareMin, MOST_LEAD_IN_MIN)),
        intervals(
          title,
          {
            rounds: day.nearsSimulation ? lightened(repeats) : repeats,
            restSec,
            minRounds: 2,
            note,
          },
          [run(distanceM, paceZone)],
        ),
      ],
    }),
  };
}
