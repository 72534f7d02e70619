/** Orders records ascending by `field`. `id` breaks a tie, so that every device agrees. */
export function createRecordComparator(field) {
  return function compareRecords(left, right) {
    if (left[field] !== right[field])
      return left[field] < right[field] ? -1 : 1;
    return left.id < right.id ? -1 : 1;
  };
}
