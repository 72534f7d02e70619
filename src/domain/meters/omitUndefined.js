/** An unset optional field of a stored record is absent, not undefined. */
export function omitUndefined(record) {
  return Object.fromEntries(
    Object.entries(record).filter(([, value]) => value !== undefined),
  );
}
