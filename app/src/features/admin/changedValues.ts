/**
 * Returns the entries of `values` that differ from `original`. A PATCH with only those does not
 * overwrite another administrator's change to a different field.
 */
export function getChangedValues<Values extends object>(
  original: NoInfer<Values>,
  values: Values,
): Partial<Values> {
  const changedEntries = Object.entries(values).filter(
    ([key, value]) => JSON.stringify(value) !== JSON.stringify(original[key as keyof Values]),
  );
  return Object.fromEntries(changedEntries) as Partial<Values>;
}
