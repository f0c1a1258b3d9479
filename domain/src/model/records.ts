import { type z } from 'zod';
import { workoutLogSchema } from './log';
import { pacePlanSchema } from './pacePlan';
import { planEnrollmentSchema, planProgramSchema, planSessionSchema } from './plan';
import { profileSchema } from './profile';
import { supportMessageSchema } from './support';
import { type RecordType } from './vocabulary';
import { workoutSchema } from './workout';

export const recordSchemas = {
  profile: profileSchema,
  planEnrollment: planEnrollmentSchema,
  planProgram: planProgramSchema,
  planSession: planSessionSchema,
  workout: workoutSchema,
  workoutLog: workoutLogSchema,
  pacePlan: pacePlanSchema,
  supportMessage: supportMessageSchema,
} satisfies Record<RecordType, z.ZodType>;

export type RecordOf<T extends RecordType> = z.infer<(typeof recordSchemas)[T]>;

/** One record with its type: what is saved, queued and synced. A delete is a record with `deleted` set. */
export type Change = { [T in RecordType]: { type: T; record: RecordOf<T> } }[RecordType];
