import { type Trainee } from '../athlete/trainee';
import { type LogSummary } from '../log/logSummary';
import {
  type Division,
  type PlanSession,
  type PlanWeek,
  type TimeOff,
  type TuneUp,
} from '../model/plan';
import { type ProgramTemplate } from '../model/program';
import { type WorkoutBody } from '../model/workout';
import { type WorkoutSpec } from '../model/workoutSpec';

type Scheduled = Pick<
  PlanSession,
  'week' | 'scheduledDate' | 'phase' | 'kind' | 'hard' | 'raceShare' | 'budgetMin'
>;

/** History, or a session that the athlete did, moved, skipped or edited. */
export interface KeptSession
  extends
    Scheduled,
    Pick<PlanSession, 'key' | 'thread' | 'status' | 'plannedDate' | 'tooEasy' | 'spec'> {
  workout: WorkoutBody;
}

/** A session of the season, kept or newly laid out. */
export type AnySession = Omit<KeptSession, 'status'>;

export interface SeasonRequest {
  template: ProgramTemplate;
  trainee: Trainee;
  division: Division;
  startDate: string;
  /** Without a race, the day of the closing test. */
  raceDate: string;
  hasRace: boolean;
  /** 1 is Monday. */
  trainingDays: readonly number[];
  tuneUps: readonly TuneUp[];
  timeOff: readonly TimeOff[];
  /** The first day to lay out. */
  from: string;
  /** A session before this day that was not done is missed. */
  today: string;
  kept: readonly KeptSession[];
  logs: readonly LogSummary[];
  /** Ids of `changes`. */
  declined: readonly string[];
}

export interface LaidSession extends Scheduled, Pick<PlanSession, 'day' | 'dayOffset'> {
  /** Names this thread's session in this week, whatever its day or minutes. */
  key: string;
  thread: string;
  why: string;
  spec: WorkoutSpec;
  workout: WorkoutBody;
}

/** What the scheduler learned from a week, and did about it. */
export interface SeasonChange {
  id: string;
  /** The first week that it changes. */
  week: number;
  text: string;
  declined?: boolean;
}

/** One thread from its first week to its last, for "Why this plan". */
export interface ThreadLine {
  id: string;
  title: string;
  /** "60 kg → 77.5 kg" */
  summary: string;
  /** `value` is for a chart, and compares only within its thread. */
  steps: { week: number; text: string; value: number }[];
  /** The answer that shaped it, or what stands in for a missing one. */
  shapedBy: string;
}

export interface Season {
  weeks: PlanWeek[];
  /** In date order, without those that were kept. */
  sessions: LaidSession[];
  notices: string[];
  threads: ThreadLine[];
  changes: SeasonChange[];
}
