/** Returns the fields of `values` that differ from `baseValues`. */
export function pickChangedValues<Values extends object>(
  values: Values,
  baseValues: Record<string, unknown>,
): Partial<Values> {
  const changedEntries = Object.entries(values).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(baseValues[name]),
  );
  return Object.fromEntries(changedEntries) as Partial<Values>;
}
