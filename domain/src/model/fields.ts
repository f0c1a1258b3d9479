import { z } from 'zod';
import { MAX_LINE_LENGTH, MAX_TEXT_LENGTH, MAX_TITLE_LENGTH, RPE } from './limits';

export const idSchema = z.string().min(1).max(100);
/** A calendar day, `YYYY-MM-DD`, the same in every time zone. */
export const dateSchema = z.iso.date();
export const instantSchema = z.iso.datetime();
/** 1 is Monday. */
export const weekdaySchema = z.int().min(1).max(7);
export const rpeSchema = z.int().min(RPE.min).max(RPE.max);
export const titleSchema = z.string().max(MAX_TITLE_LENGTH);
export const lineSchema = z.string().max(MAX_LINE_LENGTH);
export const textSchema = z.string().max(MAX_TEXT_LENGTH);

/** Removed list entries keep their stamps, so this is far above what a record holds at one time. */
const MAX_STAMPS = 5000;

const stampsSchema = z
  .record(lineSchema, instantSchema)
  .refine((stamps) => Object.keys(stamps).length <= MAX_STAMPS, `At most ${MAX_STAMPS} stamps.`);

/** What every synced record carries. The local store sets `updatedAt` and `stamps` on each save. */
export const syncedFields = {
  id: idSchema,
  updatedAt: instantSchema,
  /** When each fact last changed. Without it, all date from `updatedAt`. */
  stamps: stampsSchema.optional(),
  deleted: z.boolean().default(false),
};

/** The server replaces this with the token's owner, whatever a record says. */
export const ownerSchema = z.string().max(100).default('');
