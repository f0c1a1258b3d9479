import { isNested } from '@hyrox/domain/model/json';
import { z } from 'zod';
import { firstIssue } from './input';

// Checks a record at a cost that its size bounds, whatever is wrong with it.

/** Twice what the longest log or program holds. */
const MAX_VALUES = 120_000;
const MAX_FIELDS = 5000;
const MAX_DEPTH = 16;

/**
 * Removes the nulls that scripts and spreadsheets write for "no value". Gives the limit that the
 * record is past, if any: these also hold for fields that no schema knows.
 */
export function tidy(record: unknown): string | undefined {
  let values = 0;
  function visit(value: unknown, depth: number): string | undefined {
    if (++values > MAX_VALUES) return `A record can hold at most ${MAX_VALUES} values.`;
    if (!isNested(value)) return undefined;
    if (depth > MAX_DEPTH) return `A record can be nested at most ${MAX_DEPTH} deep.`;
    if (!Array.isArray(value)) {
      const fields = Object.keys(value);
      if (fields.length > MAX_FIELDS) return `An object can have at most ${MAX_FIELDS} fields.`;
      for (const field of fields) if (value[field] === null) delete value[field];
    }
    for (const each of Array.isArray(value) ? value : Object.values(value)) {
      const excess = visit(each, depth + 1);
      if (excess) return excess;
    }
    return undefined;
  }
  return visit(record, 0);
}

const compiled = new WeakMap<z.ZodType, z.ZodType>();

function parse(schema: z.ZodType, value: unknown): z.ZodSafeParseResult<unknown> {
  const fast = compiled.get(schema) ?? z.compile(schema);
  compiled.set(schema, fast);
  return fast.safeParse(value);
}

function unwrapped(schema: z.core.$ZodType): z.core.$ZodType {
  const isWrapper = schema instanceof z.ZodOptional || schema instanceof z.ZodDefault;
  return isWrapper ? unwrapped(schema.unwrap()) : schema;
}

/** zod reports every fault in a list or map, so their entries are tried one by one, up to the first. */
function faultInEntries(wrapped: z.core.$ZodType, value: unknown): string | undefined {
  if (!isNested(value)) return undefined;
  const schema = unwrapped(wrapped);
  if (schema instanceof z.ZodObject) {
    for (const field in value) {
      if (!isNested(value[field]) || !Object.hasOwn(schema.shape, field)) continue;
      const fault = faultInEntries(schema.shape[field], value[field]);
      if (fault) return `${field}.${fault}`;
    }
  } else if (schema instanceof z.ZodArray || schema instanceof z.ZodRecord) {
    const entrySchema = schema instanceof z.ZodArray ? schema.element : schema.valueType;
    for (const [key, entry] of Array.isArray(value) ? value.entries() : Object.entries(value)) {
      const inner = faultInEntries(entrySchema, entry);
      if (inner) return `${key}.${inner}`;
      const { error } = parse(entrySchema as z.ZodType, entry);
      if (error) return `${key}${error.issues[0]?.path.length ? '.' : ': '}${firstIssue(error)}`;
    }
  }
  return undefined;
}

/** Puts back what parsing dropped, since a later release of the app may know those fields. */
function keepUnknown(parsed: unknown, sent: unknown): void {
  if (!isNested(parsed) || !isNested(sent)) return;
  if (Array.isArray(sent)) return sent.forEach((each, at) => keepUnknown(parsed[at], each));
  for (const field in sent) {
    if (Object.hasOwn(parsed, field)) keepUnknown(parsed[field], sent[field]);
    else parsed[field] = sent[field];
  }
}

/** The record with its defaults, or the first thing wrong with it. */
export function checkRecord(
  schema: z.ZodType,
  sent: unknown,
): { record: unknown; fault?: undefined } | { record?: undefined; fault: string } {
  const fault = tidy(sent) ?? faultInEntries(schema, sent);
  if (fault) return { fault };
  const parsed = parse(schema, sent);
  if (!parsed.success) return { fault: firstIssue(parsed.error) };
  keepUnknown(parsed.data, sent);
  return { record: parsed.data };
}
