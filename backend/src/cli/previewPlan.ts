import { earliestFirst } from '@hyrox/domain/calendar/days';
import { logDay, summariseLog } from '@hyrox/domain/log/logSummary';
import { type WorkoutLog } from '@hyrox/domain/model/log';
import { type Origin, Refusal } from '@hyrox/domain/model/origin';
import { MAX_TUNE_UPS } from '@hyrox/domain/model/limits';
import { type ProgramTemplate, programTemplateSchema } from '@hyrox/domain/model/program';
import { RACE_CATEGORIES } from '@hyrox/domain/model/vocabulary';
import { type DerivedPlan, derivePlan } from '@hyrox/domain/plan/derivePlan';
import { bareInputs, type PlanInputs } from '@hyrox/domain/plan/inputs';
import { keepSession } from '@hyrox/domain/plan/sessionActs';
import { isCommitment, isOpen } from '@hyrox/domain/plan/sessionStatus';
import { planFor } from '@hyrox/domain/plan/startPlan';
import { leadSession } from '@hyrox/domain/plan/weekSummary';
import { withWrites } from '@hyrox/domain/plan/writes';
import { checkDraft } from '@hyrox/domain/program/checkDraft';
import { checkPlan } from '@hyrox/domain/program/checkPlan';

import { traineeOf } from '@hyrox/domain/athlete/trainee';
import { isMainWork } from '@hyrox/domain/log/splits';
import { type Workout } from '@hyrox/domain/model/workout';
import { plannedRpe } from '@hyrox/domain/workout/effort';
import { isLift } from '@hyrox/domain/workout/plannedSplits';
import { sameContent } from '@hyrox/domain/sync/sameContent';
import { sessionFields } from '@hyrox/domain/workout/logAsPlanned';
import { z } from 'zod';
import { builtInPrograms } from '../../content/programs/catalogue';
import { athleteSchema, daySchema, divisionOf, historySchema, profileOf } from './previewAthlete';

export const planAskSchema = z.strictObject({
  ask: z.literal('plan'),
  athlete: athleteSchema,
  templateId: z.string().optional(),
  template: programTemplateSchema.optional(),
  startDate: daySchema,
  raceDate: daySchema,
  /** A base block, whose closing test is on `raceDate`. */
  noRace: z.boolean().optional(),
  tuneUps: z
    .array(z.strictObject({ date: daySchema, raceCategory: z.enum(RACE_CATEGORIES) }))
    .max(MAX_TUNE_UPS)
    .optional(),
  ...historySchema.shape,
});
type PlanAsk = z.infer<typeof planAskSchema>;

export function builtIn(templateId: string): ProgramTemplate {
  const template = builtInPrograms().find(({ id }) => id === templateId);
  if (!template)
    throw new Refusal(`There is no program "${templateId}". {"ask":"programs"} lists them.`);
  return template;
}

/** As in the database, changing a built-in program's sessions alone clears the threads that would override them. */
function asEdited(template: ProgramTemplate): ProgramTemplate {
  const sources = builtInPrograms().filter(({ threads }) => sameContent(threads, template.threads));
  const isEdited = sources.every(({ sessions }) => !sameContent(sessions, template.sessions));
  return sources.length > 0 && isEdited ? { ...template, threads: undefined } : template;
}

function templateOf({ template, templateId }: PlanAsk): ProgramTemplate {
  if (template) return asEdited(template);
  if (templateId === undefined) throw new Refusal('Give a "templateId" or a whole "template".');
  return builtIn(templateId);
}

function derivedOn(today: string, inputs: PlanInputs): DerivedPlan {
  const [enrollment] = Object.values(inputs.planEnrollment);
  if (!enrollment) throw new Error('The preview has lost its plan.');
  const trainee = traineeOf(inputs.profile, inputs.logs, today);
  return derivePlan({ ...inputs, today, trainee }, enrollment);
}

/** The app's logs hold each target beside what was done, which is how missed reps are seen. */
function withTargets(log: WorkoutLog, workout: Workout): WorkoutLog {
  const lifts = workout.blocks.flatMap((block) =>
    block.items.filter((item) => isLift(block, item)),
  );
  const splits = log.splits.map((split) => {
    const item = lifts.find(({ exerciseId }) => exerciseId === split.exerciseId);
    return item && split.reps !== undefined && isMainWork(split)
      ? { plannedReps: item.reps, plannedLoadKg: item.loadKg, anchor: item.anchor, ...split }
      : split;
  });
  return { plannedRpe: plannedRpe(workout), ...log, splits };
}

/** As the app saves a log on its day: the session is kept as it was shown, and the log names it. */
function withLog(inputs: PlanInputs, log: WorkoutLog, origin: Origin): PlanInputs {
  const day = logDay(log);
  const plan = derivedOn(day, inputs);
  const open = plan.sessions.filter((each) => each.scheduledDate === day && isOpen(each));
  const isOwnSport = log.activity === 'class' || log.activity === 'sport';
  const session = (isOwnSport ? open.find(isCommitment) : undefined) ?? leadSession(open);
  const workout = session && plan.workouts[session.workoutId];
  const record = workout
    ? { ...withTargets(log, workout), ...sessionFields(session) }
    : { ...log, sessionId: undefined };
  return withWrites(plan.inputs, {
    bookkeeping: session ? keepSession(session.id)(plan, origin).bookkeeping : [],
    facts: [{ type: 'workoutLog', record }],
  });
}

/** The plan as it stands on `today`, lived through day by day from its start. */
function livedPlan(ask: PlanAsk, template: ProgramTemplate, origin: Origin): DerivedPlan {
  const { athlete, startDate, raceDate } = ask;
  const logs = ask.logs
    .filter((log) => !log.deleted && logDay(log) <= (ask.today ?? logDay(log)))
    .sort((a, b) => earliestFirst(logDay(a) + a.startedAt, logDay(b) + b.startedAt));
  const isInPlan = (log: WorkoutLog): boolean =>
    startDate <= logDay(log) && logDay(log) <= raceDate;
  const during = logs.filter(isInPlan);
  const others = logs
    .filter((log) => !isInPlan(log))
    .map(summariseLog)
    .reverse();
  const request = {
    ...{ template, startDate, raceDate, noRace: ask.noRace, tuneUps: ask.tuneUps },
    division: divisionOf(athlete, template.raceCategory),
    trainingDays: athlete.trainingDays,
  };
  const started = planFor(request, bareInputs(profileOf(athlete), startDate, others), origin);
  const lastLog = during.at(-1);
  const today = ask.today ?? (lastLog ? logDay(lastLog) : startDate);
  if (today === startDate && !lastLog) return started;
  return derivedOn(
    today,
    during.reduce((inputs, log) => withLog(inputs, log, origin), started.inputs),
  );
}

export function planAnswer(ask: PlanAsk, origin: Origin): object {
  const template = templateOf(ask);
  const plan = livedPlan(ask, template, origin);
  const { enrollment, sessions, workouts, weeks, notices, threads, changes } = plan;
  return {
    sessions: sessions.map((session) => ({ ...session, workout: workouts[session.workoutId] })),
    ...{ startDate: enrollment.startDate, weeks, notices, threads, changes },
    problems: [
      ...(ask.template ? checkDraft(template) : []),
      ...checkPlan(plan, plan.inputs.trainee, template, plan.inputs.today),
    ],
  };
}
