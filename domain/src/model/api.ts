import { z } from 'zod';
import { idSchema } from './fields';
import { templateSummarySchema, programTemplateSchema } from './program';
import { athleteSchema, raceEventSchema, raceResultSchema, startlistEntrySchema } from './race';
import { type Change, recordSchemas } from './records';
import { supportMessageSchema } from './support';
import { RECORD_TYPES } from './vocabulary';

export const errorAnswerSchema = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
});

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email('Enter an email address, like name@example.com.'));

/** `GET /auth/options` */
export const authOptionsSchema = z.object({
  /** `terminal` when no mail is set up, and the server prints the code. */
  codeDelivery: z.enum(['mail', 'terminal']),
  providers: z.array(z.object({ id: z.string(), name: z.string() })),
});
export type AuthOptions = z.infer<typeof authOptionsSchema>;

/** `POST /auth/code/request`, answered with `codeDelivery` alone. */
export const codeRequestSchema = z.object({ email: emailSchema });

/** `POST /auth/code/verify` */
export const codeVerifySchema = z.object({
  email: emailSchema,
  code: z.string(),
  /** A secret of the device's making. With the same one, a request whose reply was lost can be repeated. */
  attempt: z.string().min(32).max(128).optional(),
});
export type CodeGuess = z.infer<typeof codeVerifySchema>;

/**
 * `GET /auth/social/:provider/start`, opened in a browser. After the provider, the API redirects to
 * `returnTo` with `?ticket=`, or with `?error=` and one of `cancelled`, `email_unverified` and
 * `provider_failed`. `challenge` is base64url(SHA-256(verifier)).
 */
export const socialStartSchema = z.object({
  challenge: z.base64url().length(43),
  returnTo: z.string().max(300),
});

/** `POST /auth/social/verify` */
export const socialVerifySchema = z.object({
  ticket: z.string().max(200),
  verifier: z.string().min(43).max(128),
});

export const signInAnswerSchema = z.object({
  token: z.string(),
  userId: z.string(),
  email: z.string(),
});
export type SignInAnswer = z.infer<typeof signInAnswerSchema>;

/** The answer to `POST /sync`, in the order of the request's changes. */
export const pushAnswerSchema = z.object({
  results: z.array(
    z.object({
      id: z.string(),
      status: z.enum(['stored', 'superseded', 'rejected']),
      reason: z.string().optional(),
      /** After `clock_ahead` the device sets its stamps by `serverTime` and sends the record again. */
      code: z.enum(['invalid', 'clock_ahead', 'storage_full']).optional(),
    }),
  ),
  serverTime: z.string(),
});
export type PushAnswer = z.infer<typeof pushAnswerSchema>;
export type PushResult = PushAnswer['results'][number];

const changeSchema = z.union(
  RECORD_TYPES.map((type) => z.object({ type: z.literal(type), record: recordSchemas[type] })),
) as z.ZodType as z.ZodType<Change, Change>;

/** The answer to `GET /sync?since=`. */
export const pullAnswerSchema = z.object({
  changes: z.array(changeSchema),
  cursor: z.string(),
  hasMore: z.boolean(),
  serverTime: z.string(),
  /** The server does not know the cursor, as after a restore. It starts over, and the device uploads what it lacks. */
  reset: z.boolean().optional(),
});
export type PullAnswer = z.infer<typeof pullAnswerSchema>;

/** `POST /support` */
export const supportRequestSchema = supportMessageSchema
  .pick({ subject: true, body: true })
  .extend({ id: idSchema });

/** `GET /templates` */
export const templateListSchema = z.object({ templates: z.array(templateSummarySchema) });
/** `GET /templates/:id` */
export const templateDetailSchema = z.object({ template: programTemplateSchema });
/** `GET /events`: upcoming events, soonest first. */
export const eventListSchema = z.object({ events: z.array(raceEventSchema) });
/** `GET /events/:id` */
export const eventDetailSchema = z.object({ event: raceEventSchema });

export const startlistSortSchema = z.enum(['pb', 'name', 'wave']);
export type StartlistSort = z.infer<typeof startlistSortSchema>;

/** `GET /events/:id/startlist?sort=&offset=` */
export const startlistPageSchema = z.object({
  entries: z.array(startlistEntrySchema),
  total: z.int(),
  nextOffset: z.int().nullable(),
});
export type StartlistPage = z.infer<typeof startlistPageSchema>;

/** `GET /events/:id/results?category=&offset=`, in finishing order. */
export const resultsPageSchema = startlistPageSchema.extend({ entries: z.array(raceResultSchema) });
export type ResultsPage = z.infer<typeof resultsPageSchema>;

/** `GET /athletes/:id` */
export const athleteDetailSchema = z.object({
  athlete: athleteSchema,
  results: z.array(raceResultSchema),
});
export type AthleteDetail = z.infer<typeof athleteDetailSchema>;

/** `GET /search?q=` */
export const searchAnswerSchema = z.object({
  events: z.array(raceEventSchema),
  athletes: z.array(athleteSchema),
  results: z.array(raceResultSchema),
  /** The groups that have more matches than are given. */
  cutShort: z.array(z.enum(['events', 'athletes', 'results'])).optional(),
});
export type SearchAnswer = z.infer<typeof searchAnswerSchema>;
