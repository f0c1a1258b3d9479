import { ownExerciseId } from '../../catalog/ownExercises';
import { daysBetween } from '../../calendar/days';
import { MAX_ITEM_SEC } from '../../model/limits';
import { type TuneUp } from '../../model/plan';
import { type Commitment } from '../../model/profile';
import { type WorkoutSpec } from '../../model/workoutSpec';
import { maxHardPerWeek, TAPER } from '../coachingLimits';
import { seconds, sets } from '../notation';
import { raceSpec } from '../raceWork';
import { type Day } from '../seasonDays';
import { type Booking, keyOf, type Slot } from '../course';
import { type KeptSession, type SeasonRequest } from '../seasonTypes';

// What has its day before the program's sessions are given theirs.

export const fixedSlot = (thread: string, why: string, spec: WorkoutSpec): Slot => ({
  thread,
  efforts: ['hard'],
  needs: [],
  wishMin: 0,
  hasStations: spec.kind === 'simulation' || spec.kind === 'race',
  raceShare: spec.raceShare,
  why,
  spec: () => spec,
});

function roleOf({ kind }: KeptSession): Booking['role'] {
  return kind === 'simulation' || kind === 'commitment' || kind === 'race' ? kind : 'session';
}

export function keptBookings(days: readonly Day[], { kept, startDate }: SeasonRequest): Booking[] {
  return kept.flatMap((session) => {
    const day = days[daysBetween(startDate, session.scheduledDate)];
    const effort = session.hard ? 'hard' : 'moderate';
    const key = session.key ?? session.scheduledDate;
    return day ? { key, day, effort, role: roleOf(session), kept: session } : [];
  });
}

function tuneUpSpec({ raceCategory, name }: TuneUp, { division }: SeasonRequest): WorkoutSpec {
  return {
    ...raceSpec({ ...division, raceCategory }),
    title: name || 'Tune-up race',
    purpose: 'A race on the way. Its result sharpens your forecast and your targets.',
  };
}

export function tuneUpBookings(days: readonly Day[], request: SeasonRequest): Booking[] {
  return request.tuneUps.flatMap((tuneUp) => {
    const day = days[daysBetween(request.startDate, tuneUp.date)];
    const why = 'The best rehearsal there is. Try your pacing, food and kit.';
    const slot = fixedSlot('tune-up', why, tuneUpSpec(tuneUp, request));
    return day ? { key: `tune-up-${tuneUp.id}`, day, effort: 'hard', role: 'race', slot } : [];
  });
}

/** An own exercise carries its name in its id, which is short. */
const MAX_NAME_LENGTH = 60;

function commitmentSpec({ title, kind, minutes, hard }: Commitment): WorkoutSpec {
  const exerciseId =
    kind === 'run' ? 'run' : ownExerciseId(title.slice(0, MAX_NAME_LENGTH) || kind, 'durationSec');
  const item = seconds(exerciseId, Math.min(60 * minutes, MAX_ITEM_SEC), {
    rpe: hard ? 8 : 5,
    ...(kind === 'run' && !hard && { paceZone: 'easy' }),
  });
  return {
    family: `commitment-${kind}`,
    title,
    purpose: 'Your own weekly session. The plan counts it, and builds the week around it.',
    kind: 'commitment',
    focus: kind === 'run' ? 'endurance' : 'mixed',
    hard,
    blocks: [sets(title, { rounds: 1 }, [item])],
  };
}

/** Race week has room for a commitment only if it is easy and no longer than this. */
const RACE_WEEK_MOST_MIN = 45;

function allows(day: Day, { hard, minutes }: Commitment): boolean {
  if (day.isOff || day.ceiling === 'easy') return false;
  if (day.daysOut <= TAPER.days) return !hard && minutes <= RACE_WEEK_MOST_MIN;
  return !hard || day.ceiling === 'hard';
}

export interface CommitmentBooking extends Booking {
  commitment: Commitment;
}

/** Each commitment on its weekday, unless a race or a simulation needs the rest. */
export function commitmentBookings(
  week: readonly Day[],
  fixed: readonly Booking[],
  { trainee, template }: SeasonRequest,
): CommitmentBooking[] {
  const rehearsals = fixed.filter(({ role }) => role === 'simulation' || role === 'race');
  const isNear = (day: Day, days: number): boolean =>
    rehearsals.some((rehearsal) => Math.abs(rehearsal.day.offset - day.offset) <= days);
  const own = fixed.filter(({ day, role }) => role !== 'commitment' && day.week === week[0]?.week);
  const hardCount = own.filter(({ effort }) => effort === 'hard').length;
  const rehearses = own.some((booking) => rehearsals.includes(booking));
  let hardLeft = rehearses ? maxHardPerWeek(template.level) - hardCount : Infinity;
  const commitmentsOn = (day: Day): Commitment[] =>
    trainee.commitments?.filter(({ weekday }) => weekday === day.weekday) ?? [];
  return week.flatMap((day) =>
    commitmentsOn(day).flatMap((commitment, index): CommitmentBooking[] => {
      const { weekday, hard } = commitment;
      if (!allows(day, commitment) || isNear(day, Number(hard))) return [];
      if (hard && hardLeft-- <= 0) return [];
      const thread = `commitment-${weekday}-${index}`;
      const why = 'You do this every week, so it counts toward the week’s load.';
      const slot = fixedSlot(thread, why, commitmentSpec(commitment));
      const effort = hard ? 'hard' : 'moderate';
      return [{ key: keyOf(day.week, thread), day, effort, role: 'commitment', slot, commitment }];
    }),
  );
}
