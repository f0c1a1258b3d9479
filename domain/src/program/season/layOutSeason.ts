import { isHard } from '../../workout/effort';
import { fitSession } from '../fitSession';
import { raceSpec } from '../raceWork';
import { closingTest } from '../threads/benchmarks';
import { bookSeason } from './bookSeason';
import { type Booking } from '../course';
import { fitSeason, type Fitted } from './fitSeason';
import { noticesOf } from './notices';
import { threadLinesOf } from './threadLines';
import { type LaidSession, type Season, type SeasonRequest } from '../seasonTypes';

const RACE_KEY = 'race';

const MODERATE_REASON = 'Kept moderate, so that your hard days stay few and apart.';

function whyOf({ slot, day, effort, role }: Booking): string {
  const isEased = role === 'session' && effort !== 'hard' && effort !== slot?.efforts[0];
  if (day.reason && (isEased || effort === 'easy')) return day.reason;
  return isEased ? MODERATE_REASON : (slot?.why ?? '');
}

type Unnumbered = Omit<LaidSession, 'day' | 'phase'>;

function sessionOf(booking: Booking, { spec, workout, budgetMin }: Fitted): Unnumbered {
  const { key, day, slot, role } = booking;
  return {
    key,
    thread: slot?.thread ?? role,
    week: day.week,
    dayOffset: day.offset % 7,
    scheduledDate: day.date,
    kind: spec.kind,
    hard: role === 'session' ? isHard(workout) : spec.hard,
    raceShare: spec.raceShare,
    why: whyOf(booking),
    spec,
    budgetMin: budgetMin !== undefined && budgetMin < day.usualMinutes ? budgetMin : undefined,
    workout,
  };
}

function finaleOf(request: SeasonRequest, week: number, dayCount: number): Unnumbered {
  const { hasRace, division, raceDate: scheduledDate } = request;
  const spec = hasRace ? raceSpec(division) : closingTest(request);
  return {
    key: RACE_KEY,
    thread: RACE_KEY,
    week,
    dayOffset: dayCount - 7 * (week - 1),
    scheduledDate,
    kind: spec.kind,
    hard: true,
    why: hasRace ? 'The work is done. Trust your pacing.' : 'See what this block has built.',
    spec,
    workout: fitSession({ spec, scheduledDate, week }, request),
  };
}

/**
 * A program on this athlete's days, from `from` to the race, around the sessions that are kept. Every
 * session first gets its day, and is then fitted to its share of the week. Nothing is repaired after.
 */
export function layOutSeason(request: SeasonRequest): Season {
  const season = bookSeason(request);
  const { weeks } = season.course;
  const laid = [...fitSeason(season, request)]
    .filter(([{ day }]) => day.date >= request.from)
    .map(([booking, fitted]) => sessionOf(booking, fitted));
  if (!request.kept.some(({ key }) => key === RACE_KEY))
    laid.push(finaleOf(request, weeks.length, season.days.length));

  const counted = new Map<number, number>();
  const sessions = laid.map((session): LaidSession => {
    const { week, scheduledDate } = session;
    const laidCount = (counted.get(week) ?? 0) + 1;
    counted.set(week, laidCount);
    const kept = request.kept.filter(
      (each) => each.week === week && each.scheduledDate <= scheduledDate,
    );
    return { day: laidCount + kept.length, phase: weeks[week - 1]?.phase ?? 'base', ...session };
  });
  const all = [...request.kept, ...sessions].sort((a, b) => a.week - b.week);
  return {
    weeks,
    sessions,
    notices: noticesOf(all, weeks, request),
    threads: threadLinesOf(all, request),
    changes: season.changes,
  };
}
