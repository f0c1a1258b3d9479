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

/** What every synced record carries. The local store stamps `updatedAt` on each save. */
export const syncedFields = {
  id: idSchema,
  updatedAt: instantSchema,
  deleted: z.boolean().default(false),
};

/** The server replaces this with the token's owner, whatever a record says. */
export const ownerSchema = z.string().max(100).default('');
