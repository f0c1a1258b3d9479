import type { LogSummary } from '../log/logSummary';
import type { Activity, Split, WorkoutLog } from '../model/log';
import type { Origin } from '../model/origin';
import type { DerivedPlan } from '../plan/derivePlan';
import {
  activityOf,
  closing,
  dayOfOuting,
  importedLog,
  isRunning,
  type PlannedWork,
  splitsFor,
} from './importedLog';
import type { Outing } from './outing';
import { hasRuns } from './watchSteps';

/** What the athlete has changed of an offer. */
export interface Choice {
  day?: string;
  activity?: Activity;
  closesSession?: boolean;
  saves?: boolean;
}

export interface Offer extends Required<Omit<Choice, 'day'>> {
  id: string;
  outing: Outing;
  /** Undefined until the athlete says, where the watch's clock was wrong. */
  day?: string;
  asksDay: boolean;
  /** That day's session, if it has no log yet. */
  planned?: PlannedWork;
  /** Present where the laps fit that session. */
  splits?: Split[];
  /** The title of a log made in the app that looks like the same training. */
  loggedAs?: string;
}

const ID_PREFIX = 'watch-';

/** The formats of one recording can begin a few seconds apart, so its minute names it. */
function idOf({ startMs, activeSec, distanceM }: Outing): string {
  if (startMs === undefined)
    return `${ID_PREFIX}${Math.round(activeSec)}s-${Math.round(distanceM)}m`;
  return ID_PREFIX + new Date(startMs).toISOString().slice(0, 16).replace(/\D/g, '');
}

interface Span {
  id: string;
  startMs: number;
  activeSec: number;
}

const isNear = (a: number, b: number, share: number): boolean =>
  Math.abs(a - b) <= share * Math.max(a, b);

/** A site may trim the start of a recording, or wait for the first position. */
const SAME_START_MS = 2 * 60_000;

/** A false start shares a run's minute, but not its length. */
function isSame(a: Span, b: Span): boolean {
  const overlapMs = Math.min(SAME_START_MS, (1000 * Math.min(a.activeSec, b.activeSec)) / 2);
  const beginAlike = a.id === b.id || Math.abs(a.startMs - b.startMs) <= overlapMs;
  return beginAlike && isNear(a.activeSec, b.activeSec, 0.5);
}

const spanOf = ({ id, startedAt, activeSec }: LogSummary): Span => ({
  id,
  startMs: Date.parse(startedAt),
  activeSec,
});

/** FIT has laps and a time zone, TCX only laps, and GPX neither. */
const detailOf = ({ laps, offsetMs }: Outing): number =>
  2 * Math.sign(laps.length) + Number(offsetMs !== undefined);

export interface NewOutings {
  /** In time order. */
  fresh: { id: string; outing: Outing }[];
  /** How many were imported before. */
  heldCount: number;
}

/** Each recording once, from its fullest file, without those that `logs` hold already. */
export function newOutings(outings: readonly Outing[], logs: readonly LogSummary[]): NewOutings {
  const held = logs.filter(({ id }) => id.startsWith(ID_PREFIX)).map(spanOf);
  const seen: Span[] = [];
  const fresh: NewOutings['fresh'] = [];
  for (const outing of [...outings].sort((a, b) => detailOf(b) - detailOf(a))) {
    const span = { id: idOf(outing), startMs: outing.startMs ?? NaN, activeSec: outing.activeSec };
    if (seen.some((other) => isSame(span, other))) continue;
    const isTaken = [...held, ...seen].some(({ id }) => id === span.id);
    seen.push(span);
    if (held.some((other) => isSame(span, other))) continue;
    fresh.push({ id: isTaken ? `${span.id}-${Math.round(span.activeSec)}s` : span.id, outing });
  }
  fresh.sort((a, b) => (a.outing.startMs ?? 0) - (b.outing.startMs ?? 0));
  return { fresh, heldCount: seen.length - fresh.length };
}

/** How near a typed or lapped figure comes to a watch's. */
const SAME_FIGURE = 0.15;

/** For an athlete who timed it in the app as well, or typed it in before she had the file. */
function looksLike(log: LogSummary, { startMs = NaN, activeSec, distanceM }: Outing): boolean {
  if (log.asPlanned || log.id.startsWith(ID_PREFIX)) return false;
  const ranTogether = Math.abs(Date.parse(log.startedAt) - startMs) <= 5 * SAME_START_MS;
  return (
    (ranTogether && !log.activity) ||
    (isNear(log.activeSec, activeSec, SAME_FIGURE) &&
      isNear(log.totalDistanceM, distanceM, SAME_FIGURE))
  );
}

/** A tick gives way to real figures. A race has its own form. */
function unloggedOn(day: string | undefined, plan: DerivedPlan | undefined): PlannedWork[] {
  return (plan?.sessions ?? []).flatMap((session) => {
    const [workout, log] = [plan?.workouts[session.workoutId], plan?.logs.get(session.id)];
    const isFree = session.scheduledDate === day && session.kind !== 'race';
    return isFree && workout && (!log || log.asPlanned) ? { session, workout } : [];
  });
}

/** Less than this of a session's length is a jog to the gym, not the session. */
const LEAST_SHARE = 0.5;

function suits({ session, workout }: PlannedWork, { outing, activity }: Offer): boolean {
  const isLongEnough = outing.activeSec >= LEAST_SHARE * workout.estDurationMin * 60;
  if (!isLongEnough || activity === 'walk' || activity === 'ride') return false;
  const isRun = hasRuns(workout) || session.spec?.family === 'commitment-run';
  return isRunning(activity) === isRun;
}

export interface Offering {
  choices: Readonly<Record<string, Choice>>;
  logs: readonly LogSummary[];
  plan?: DerivedPlan;
  now: string;
}

function offerOf({ id, outing }: NewOutings['fresh'][number], offering: Offering): Offer {
  const { choices, logs, plan, now } = offering;
  const ownDay = dayOfOuting(outing, now);
  const { day = ownDay, activity = activityOf(outing), saves } = choices[id] ?? {};
  const loggedAs = logs.find((log) => log.localDate === day && looksLike(log, outing))?.title;
  const offer: Offer = {
    ...{ id, outing, day, activity, loggedAs },
    asksDay: !ownDay,
    closesSession: false,
    saves: saves ?? loggedAs === undefined,
  };
  const sessions = unloggedOn(day, plan);
  const planned = sessions.find((each) => suits(each, offer)) ?? sessions[0];
  if (!plan || !planned) return offer;
  return { ...offer, planned, splits: splitsFor(offer, planned, plan.inputs.trainee) };
}

/** A session goes to the outing whose laps fit it, or else to the longest that suits it. */
function isBestFor(offer: Offer, offers: readonly Offer[]): boolean {
  const [best] = offers
    .filter(({ saves, planned }) => saves && planned?.session === offer.planned?.session)
    .filter((each) => each.planned && (each.splits ?? suits(each.planned, each)))
    .sort(
      (a, b) => Number(!a.splits) - Number(!b.splits) || b.outing.activeSec - a.outing.activeSec,
    );
  return best === offer;
}

export function offersOf(fresh: NewOutings['fresh'], offering: Offering): Offer[] {
  const offers = fresh.map((each) => offerOf(each, offering));
  return offers.map((offer) => ({
    ...offer,
    closesSession:
      !!offer.planned && (offering.choices[offer.id]?.closesSession ?? isBestFor(offer, offers)),
  }));
}

export function logOfOffer(
  offer: Offer,
  day: string,
  origin: Pick<Origin, 'userId' | 'now'>,
): WorkoutLog {
  const log = importedLog({ ...offer, day }, origin);
  return offer.planned && offer.closesSession ? closing(log, offer.planned, offer.splits) : log;
}
