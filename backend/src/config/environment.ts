import { type z } from 'zod';
import { SetupError } from './setupError';

export type Environment = Record<string, string | undefined>;

/** Reads the variables that start with `prefix`. A blank one counts as unset, as in an `.env` template. */
export function readVariables<T>(schema: z.ZodType<T>, environment: Environment, prefix = ''): T {
  const given = Object.entries(environment)
    .filter(([name, value]) => name.startsWith(prefix) && value?.trim())
    .map(([name, value]) => [name.slice(prefix.length), value?.trim()]);
  const parsed = schema.safeParse(Object.fromEntries(given));
  if (parsed.success) return parsed.data;
  throw new SetupError(
    parsed.error.issues
      .map(({ path, message }) => `${prefix}${path.join()} ${message}.`)
      .join('\n'),
  );
}
