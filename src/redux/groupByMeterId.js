/** Returns a `Map` from `meterId` to that meter's records, in their input order. */
export function groupByMeterId(records = []) {
  const groups = new Map();
  for (const record of records) {
    const group = groups.get(record.meterId);
    if (group) group.push(record);
    else groups.set(record.meterId, [record]);
  }
  return groups;
}
