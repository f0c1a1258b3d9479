import { type StationRunStep } from '../../model/threads';
import { STATION_IDS } from '../../model/vocabulary';
import { racePaceIn } from '../fitSession';
import { isLight, stepOf, type ThreadWeek } from './week';

const LEAST_RUN_M = 400;
/** A new runner's first two weeks. */
const FIRST_RUN_M = 200;
const RUN_STEPS_M = [1000, 800, 600, 500, LEAST_RUN_M];
/** The runs take at most this share of the week's kilometres. */
const MOST_OF_WEEK = 0.4;
/** A station with its own thread comes every week, at this many times the work. */
export const FOCUS_WORK = 1.5;

/** The next smaller session: fewer runs, then shorter ones, then less at the stations. */
function smaller(step: StationRunStep): StationRunStep | undefined {
  const { runs, runM, stationShare } = step;
  const shorterM = RUN_STEPS_M.find((metres) => metres < runM);
  if (runs > 4) return { ...step, runs: runs - 1 };
  if (shorterM)
    return { ...step, runM: shorterM, stationShare: Math.max(0.15, 0.85 * stationShare) };
  if (stationShare > 0.15) return { ...step, stationShare: 0.75 * stationShare };
  if (runs > 2) return { ...step, runs: runs - 1 };
  if (stationShare > 0.1 || step.restSec) return { ...step, stationShare: 0.1, restSec: 0 };
  return runs > 1 ? { ...step, runs: 1 } : undefined;
}

export function largestThat(
  fits: (step: StationRunStep) => boolean,
  step: StationRunStep,
): StationRunStep {
  const next = fits(step) ? undefined : smaller(step);
  return next ? largestThat(fits, next) : step;
}

/** The week's step, within what the athlete can run. With no quality run, a weak runner's extra work goes here. */
export function stationRunStepOf(
  week: ThreadWeek,
  weeklyKm: number,
  hasQuality: boolean,
): StationRunStep {
  const usual = stepOf(week.threads.stationRun, 'stations', week);
  const runsMore = week.isWeakRunner && !hasQuality && week.boutMin === undefined && week.week > 1;
  const step = runsMore
    ? { ...usual, runs: Math.min(STATION_IDS.length, Math.round(usual.runs * FOCUS_WORK)) }
    : usual;
  const { boutMin = Infinity } = week;
  const boutM = (60_000 * boutMin) / racePaceIn(week.week, week.plan);
  if (boutM < LEAST_RUN_M && week.week < 3)
    return { ...step, runs: 4, runM: FIRST_RUN_M, restSec: 60 };
  const mostM = Math.max(4 * LEAST_RUN_M, MOST_OF_WEEK * 1000 * weeklyKm);
  const { runs, runM } = largestThat(
    (each) => each.runs * each.runM <= mostM && each.runM <= Math.max(LEAST_RUN_M, boutM),
    step,
  );
  return { ...step, runs: isLight(week) ? Math.min(runs, 4) : runs, runM };
}
