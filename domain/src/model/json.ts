/** A list or a map. */
export function isNested(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Scripts write null for "no value", as JSON does for NaN, where the schemas expect no field. */
export function withoutNulls<Value>(value: Value, depthLeft = 12): Value {
  if (!isNested(value) || depthLeft === 0) return value;
  if (Array.isArray(value)) return value.map((each) => withoutNulls(each, depthLeft - 1)) as Value;
  return Object.fromEntries(
    Object.entries(value)
      .filter(([, each]) => each !== null)
      .map(([key, each]) => [key, withoutNulls(each, depthLeft - 1)]),
  ) as Value;
}
