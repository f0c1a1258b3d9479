import { z } from 'zod';
import { instantSchema, ownerSchema, syncedFields } from './fields';
import { MAX_TEXT_LENGTH, MAX_TITLE_LENGTH } from './limits';

export const supportMessageSchema = z.object({
  ...syncedFields,
  userId: ownerSchema,
  subject: z
    .string()
    .trim()
    .min(1, 'Give your message a subject.')
    .max(MAX_TITLE_LENGTH, `Keep the subject to ${MAX_TITLE_LENGTH} characters.`),
  body: z
    .string()
    .trim()
    .min(1, 'Write your message.')
    .max(MAX_TEXT_LENGTH, `Keep the message to ${MAX_TEXT_LENGTH} characters.`),
  sentAt: instantSchema,
});
export type SupportMessage = z.infer<typeof supportMessageSchema>;
