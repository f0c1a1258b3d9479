import { type PlanWeek } from '../../model/plan';
import { type Phase } from '../../model/vocabulary';
import {
  BIGGEST_SIMULATION_DAYS,
  HALF,
  isWithin,
  LAST_TRIAL_DAYS_OUT,
  MAX_BENCHMARK_GAP_WEEKS,
  maxHardPerWeek,
  PRE_TAPER,
  TAPER,
} from '../coachingLimits';
import { type Day, daysOfWeek } from '../seasonDays';
import { type Booking, shareOf } from '../course';
import { type SeasonRequest } from '../seasonTypes';

export interface OutlineWeek extends PlanWeek {
  /** The loading weeks before it. A lighter week and the taper stay at the last one's. */
  position: number;
  /** It has the benchmarks. */
  tests: boolean;
}

export interface Outline {
  weeks: OutlineWeek[];
  /** The position at which every thread reaches its last step. */
  lastPosition: number;
  /** The positions before which a lift's wave may end: those after a lighter week. */
  waveStarts: number[];
}

export const BASE_AIM = 'Build a base: easy distance, sound lifting and good station technique.';
export const LIGHTER_AIM = 'A lighter week. You get fitter while you recover.';
const AIMS = {
  first: 'Find your starting point, and hold a little back.',
  base: BASE_AIM,
  build: 'The lifts and stations get heavier, and the runs between them longer.',
  specific: 'Race pace and race loads, on what the rehearsal showed you.',
  taper: 'Volume comes down and speed stays.',
  race: 'Race week. Short, sharp sessions and plenty of sleep.',
  quarter: 'Go through the whole race in miniature.',
  half: 'Rehearse your pacing over half the race.',
  biggest: 'Your biggest rehearsal. Treat it like race day.',
  tuneUp: 'Freshen up for your tune-up race, and learn from it.',
  closing: 'A lighter week, so that you are fresh for the closing test.',
};

/** Three loading weeks, then a lighter one. */
export const WAVE_WEEKS = 4;
/** A base block stops this many steps short, since the hardest belong near a race. */
const RACE_ONLY_STEPS = 5;
/** The weeks from one benchmark to the next, best first. */
const BENCHMARK_GAPS = [5, 4, 6];

/** The week of the biggest simulation, or of the day that would have held it. */
function peakWeekOf(days: readonly Day[], booked: readonly Booking[]): number {
  const isPeak = ({ daysOut }: Day): boolean => isWithin(daysOut, BIGGEST_SIMULATION_DAYS);
  const simulation = booked.find(({ role, day }) => role === 'simulation' && isPeak(day));
  return (simulation?.day ?? days.filter(isPeak).at(-1))?.week ?? 1;
}

/** Counted back from `last`. A plan's second week is too early for a rest, so that one comes later. */
function lighterWeeksUpTo(last: number, rehearsalWeeks: readonly number[]): number[] {
  const weeks: number[] = [];
  for (let week = last; week > 2; week -= WAVE_WEEKS) weeks.push(week);
  if (last % WAVE_WEEKS === 2) weeks.push(rehearsalWeeks.includes(3) ? 4 : 3);
  return weeks;
}

/** Week 1, then the least busy week in each stretch, for as long as the race is more than a stretch away. */
function benchmarkWeeks(count: number, busynessOf: (week: number) => number): number[] {
  const weeks = [1];
  for (let last = 1; count - last > MAX_BENCHMARK_GAP_WEEKS; weeks.push(last))
    [last = count] = BENCHMARK_GAPS.map((gap) => last + gap).sort(
      (a, b) => busynessOf(a) - busynessOf(b),
    );
  return weeks;
}

function rehearsalAim(booking: Booking): string {
  if (booking.role === 'race') return AIMS.tuneUp;
  const share = shareOf(booking);
  return share > HALF ? AIMS.biggest : share === HALF ? AIMS.half : AIMS.quarter;
}

/** Lighter weeks are counted back from the biggest simulation, so that the athlete comes to it fresh. */
export function outlineOf(
  days: readonly Day[],
  booked: readonly Booking[],
  { hasRace, template, trainingDays }: SeasonRequest,
): Outline {
  const hasTrials = maxHardPerWeek(template.level) > 2 && trainingDays.length > 3;
  const count = Math.ceil(days.length / 7);
  const rehearsals = booked.filter(({ role }) => role === 'simulation' || role === 'race');
  const rehearsalWeeks = rehearsals.map(({ day }) => day.week);
  const tuneUpWeeks = rehearsals.flatMap(({ role, day }) => (role === 'race' ? day.week : []));
  const peakWeek = hasRace ? peakWeekOf(days, booked) : count + 1;
  const lighterWeeks = lighterWeeksUpTo(peakWeek - 1, rehearsalWeeks);
  const tested = benchmarkWeeks(count, (week) => {
    const ordinaryDays = daysOfWeek(days, week).filter(
      ({ trains, daysOut, ceiling }) => trains && daysOut > TAPER.days && ceiling !== 'easy',
    );
    if (week === count || ordinaryDays.length < 2) return 4;
    if (rehearsalWeeks.includes(week)) return 3;
    const isLate = ordinaryDays.some(({ daysOut }) => daysOut <= LAST_TRIAL_DAYS_OUT);
    if (isLate || tuneUpWeeks.includes(week + 1)) return 2.5;
    if (lighterWeeks.includes(week)) return 2;
    // The easy days after the biggest simulation leave little room for a trial.
    return Number(hasTrials && week === peakWeek + 1);
  });

  function phaseOf(week: number): Phase {
    if (!hasRace) return 'base';
    if (week > peakWeek + 1 && (days[7 * week - 5]?.daysOut ?? 0) <= PRE_TAPER.days) return 'taper';
    if (week >= peakWeek) return 'specific';
    return week <= Math.max(peakWeek / 2, peakWeek - 7) ? 'base' : 'build';
  }
  function aimOf(week: number, phase: Phase, lighter: boolean): string {
    const rehearsal = rehearsals.find(({ day }) => day.week === week);
    if (week === count) return hasRace ? AIMS.race : AIMS.closing;
    if (rehearsal) return rehearsalAim(rehearsal);
    if (lighter) return LIGHTER_AIM;
    return week === 1 ? AIMS.first : AIMS[phase];
  }

  let position = -1;
  const weeks = Array.from({ length: count }, (_, index): OutlineWeek => {
    const week = index + 1;
    const [phase, lighter] = [phaseOf(week), lighterWeeks.includes(week)];
    if (!lighter && phase !== 'taper') position++;
    return {
      week,
      phase,
      lighter,
      aim: aimOf(week, phase, lighter),
      position,
      tests: tested.includes(week),
    };
  });
  const waveStarts = weeks.flatMap((each) => (each.lighter ? each.position + 1 : []));
  const unreached = hasRace
    ? []
    : Array.from({ length: RACE_ONLY_STEPS }, (_, step) => position + step + 1);
  return {
    weeks,
    lastPosition: position + unreached.length,
    waveStarts: [...waveStarts, ...unreached],
  };
}
