import { earliestFirst, shiftDay } from '../calendar/days';
import { type LogSummary } from '../log/logSummary';
import { type Answers } from './answers';
import { type LearnedLift, learnLifts } from './learning/lifts';
import { learnRaceForm, type RaceForm } from './learning/raceForm';
import { pastRaces } from './learning/races';
import { learnRunSpeed, type RunSpeed } from './learning/runSpeed';
import { learnRunVolume, type RunVolume } from './learning/runVolume';

/** What an athlete can do today. A part with no evidence is absent, and their level stands in for it. */
export interface Ability {
  speed?: RunSpeed;
  volume?: RunVolume;
  /** By exercise id. */
  lifts: Record<string, LearnedLift>;
  form: RaceForm;
  /** The day of each log that it rests on, up to `asOf`. */
  trainedOn: string[];
  asOf: string;
}

/** What is older than this, counted from the latest log, no longer describes the athlete. */
const MEMORY_DAYS = 2 * 365;

/** The logs that still count, oldest first. */
function remembered(logs: readonly LogSummary[], today: string): LogSummary[] {
  const past = logs.filter(({ localDate }) => localDate <= today);
  const latest = past.reduce((day, { localDate }) => (localDate > day ? localDate : day), '');
  const from = latest && shiftDay(latest, -MEMORY_DAYS);
  return past
    .filter(({ localDate }) => localDate >= from)
    .sort(
      (a, b) =>
        earliestFirst(a.localDate, b.localDate) ||
        earliestFirst(a.startedAt, b.startedAt) ||
        earliestFirst(a.id, b.id),
    );
}

/** The only source of paces, loads and working speeds. Nothing it returns is stored. */
export function ability(answers: Answers, logs: readonly LogSummary[], today: string): Ability {
  const history = remembered(logs, today);
  const lastRace = pastRaces(answers, history).at(-1);
  const speeds = learnRunSpeed(answers, history, lastRace);
  return {
    speed: speeds.at(-1),
    volume: learnRunVolume(answers, history, today),
    lifts: learnLifts(answers, history, today),
    form: learnRaceForm(answers, history, lastRace, speeds),
    trainedOn: history.map(({ localDate }) => localDate),
    asOf: today,
  };
}
