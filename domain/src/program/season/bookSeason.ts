import { sumOf } from '../../model/arithmetic';
import { type SessionKind } from '../../model/vocabulary';
import { maxHardPerWeek } from '../coachingLimits';
import { simulationWishes } from '../threads/simulationDays';
import { threadCourse } from '../threads/threadCourse';
import { calendarOf, type Day, daysOfWeek } from '../seasonDays';
import { type Booking, type Course, keyOf, type Slot, type WeekSetting } from '../course';
import { commitmentBookings, keptBookings, tuneUpBookings } from './fixtures';
import {
  type Diary,
  diaryOf,
  easeBackFromBreaks,
  type Lesson,
  lessonsOf,
  outsideLoadOf,
} from './lessons';
import { placeWeek } from './placeWeek';
import { bookSimulations } from './simulations';
import { type SeasonChange, type SeasonRequest } from '../seasonTypes';
import { writtenCourse, writtenSimulations } from './writtenCourse';

/** A season with every session on its day, before any is fitted. */
export interface Bookings {
  days: Day[];
  course: Course;
  diary: Diary;
  /** In date order. */
  bookings: Booking[];
  changes: SeasonChange[];
}

interface Context {
  request: SeasonRequest;
  course: Course;
  /** What has its day in any week, and grows as the weeks are booked. */
  booked: Booking[];
  outsideHardDays: readonly number[];
  lessons: readonly Lesson[];
  nextWeek: readonly Day[];
}

/** A session stored by format version 1 has no key, so it uses up the slot of its kind. */
const THREAD_OF_KIND: Partial<Record<SessionKind, string>> = {
  strength: 'strength',
  sled: 'strength',
  station_run: 'stations',
  run_intervals: 'quality',
  functional: 'mixed',
};

const isLongRun = ({ kept, slot }: Booking): boolean =>
  !!(kept ? kept.spec?.long : slot?.isLongRun);

function bookWeek(week: readonly Day[], number: number, context: Context): Booking[] {
  const { request, course, booked, lessons } = context;
  const commitments = commitmentBookings(week, booked, request);
  const own = booked.filter(({ day }) => day.week === number);
  const rehearsals = own.filter(({ role }) => role === 'simulation' || role === 'race');
  // Days off count here too, so that time off takes sessions away and does not reshape the others.
  const trainingDays = week.filter(({ weekday }) => request.trainingDays.includes(weekday));
  const freeOf = (taken: readonly Booking[]): Day[] =>
    trainingDays.filter((day) => !taken.some((booking) => booking.day === day));
  const free = freeOf([...commitments, ...rehearsals]);
  const setting: WeekSetting = {
    week: number,
    dayCount: trainingDays.length,
    freeCount: free.length,
    freshCount: free.filter(({ ceiling, sparesLegs }) => ceiling !== 'easy' && !sparesLegs).length,
    commitments: commitments.map(({ commitment }) => commitment),
    rehearses: rehearsals.length > 0,
    shiftOf: (thread) =>
      sumOf(
        lessons.map((each) =>
          !each.declined && (each.thread ?? thread) === thread ? each.steps : 0,
        ),
      ),
  };

  const keptKeys = new Set(request.kept.map(({ key }) => key));
  const isUsedUp = ({ thread }: Slot): boolean =>
    keptKeys.has(keyOf(number, thread)) ||
    own.some(({ kept }) => kept && !kept.key && THREAD_OF_KIND[kept.kind] === thread);
  const slots = course.slotsOf(setting);
  for (const booking of own) {
    booking.worth = slots.findIndex(({ thread }) => keyOf(number, thread) === booking.key);
    booking.slot ??= slots[booking.worth];
  }

  const fresh = commitments.filter(
    ({ key, day }) => !keptKeys.has(key) && day.date >= request.from,
  );
  const days = freeOf([...own, ...fresh]).filter(
    ({ date, trains }) => trains && date >= request.from,
  );
  const nextWeek = commitmentBookings(context.nextWeek, booked, request);
  const hardDays = [...booked, ...fresh, ...nextWeek]
    .filter(({ effort }) => effort === 'hard')
    .map(({ day }) => day.offset)
    .concat(context.outsideHardDays);
  const hardCount = hardDays.filter((offset) => Math.floor(offset / 7) + 1 === number).length;
  const placings = placeWeek(slots.filter((slot) => !isUsedUp(slot)).slice(0, days.length), {
    days,
    hardDays: new Set(hardDays),
    keptHardDays: own.flatMap(({ role, effort, day }) =>
      role === 'session' && effort === 'hard' ? day.offset : [],
    ),
    hardLeft: maxHardPerWeek(request.template.level) - hardCount,
    lastLongRun: Math.max(
      ...booked
        .filter((each) => each.day.week === number - 1 && isLongRun(each))
        .map(({ day }) => day.offset),
    ),
    longRunDay: request.trainee.longRunDay,
  });
  const sessions = placings.map(({ slot, day, effort }): Booking => ({
    key: keyOf(number, slot.thread),
    day,
    effort: effort ?? 'easy',
    role: 'session',
    worth: slots.indexOf(slot),
    slot: effort ? slot : course.easySlot(setting, slot),
  }));
  return [...fresh, ...sessions];
}

/** Gives every session its day: races and simulations first, then each week's commitments and threads. */
export function bookSeason(request: SeasonRequest): Bookings {
  const { threads } = request.template;
  const days = calendarOf(request);
  const diary = diaryOf(request);
  const waysBack = easeBackFromBreaks(days, diary, request);
  const outside = outsideLoadOf(days, diary, request);

  const keptKeys = new Set(request.kept.map(({ key }) => key));
  const booked = [
    ...keptBookings(days, request),
    ...tuneUpBookings(days, request).filter(({ key }) => !keptKeys.has(key)),
  ];
  const wishes = threads
    ? simulationWishes(threads, days, request)
    : writtenSimulations(days, request);
  booked.push(...bookSimulations(wishes, days, booked, request));
  const course = threads ? threadCourse(threads, days, booked, request) : writtenCourse(request);

  const lessons: Lesson[] = [];
  const outsideHardDays = outside.flatMap(({ declined, offset }) => (declined ? [] : offset));
  for (const { week } of course.weeks) {
    const [own, nextWeek] = [daysOfWeek(days, week), daysOfWeek(days, week + 1)];
    booked.push(
      ...bookWeek(own, week, { request, course, booked, outsideHardDays, lessons, nextWeek }),
    );
    if (course.takesStepsAfter(week))
      lessons.push(
        ...lessonsOf(
          own,
          booked.filter(({ day }) => day.week === week),
          diary,
          request,
        ),
      );
  }
  const changes = [...waysBack, ...outside, ...lessons]
    .map(({ id, week, text, declined }) => ({ id, week, text, ...(declined && { declined }) }))
    .sort((a, b) => a.week - b.week);
  return {
    days,
    course,
    diary,
    changes,
    bookings: booked.sort((a, b) => a.day.offset - b.day.offset),
  };
}
